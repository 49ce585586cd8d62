import {memo} from 'react';
import {View} from 'react-native';
import type {Markers} from '../../../../domain/roadmap/markers';
import {covers} from '../../../../domain/roadmap/span';
import {middleOf} from '../../../../domain/roadmap/timeline';
import {Pinned} from './Pinned';
import {useRoadmap} from './roadmapContext';
import {useDrawnDays} from './useDrawnDays';

/** Today and the milestones, behind the rows. */
export const MarkerLines = memo(function Lines({
  milestones,
}: Pick<Markers, 'milestones'>) {
  const {timeline, titleWidth} = useRoadmap();
  const drawn = useDrawnDays();
  return (
    <View aria-hidden className="absolute inset-0">
      {milestones
        .filter(({day}) => covers(drawn, day))
        .map(({day}) => (
          <View
            key={day}
            className="absolute inset-y-0 w-px bg-good opacity-50"
            style={{left: titleWidth + middleOf(timeline, day)}}
          />
        ))}
      <View
        testID="today"
        className="absolute inset-y-0 -ml-px w-0.5 bg-brand"
        style={{left: titleWidth + middleOf(timeline, timeline.today)}}
      />
      <Pinned isOverlay>
        <View className="grow bg-page" />
      </Pinned>
    </View>
  );
});
