import clsx from 'clsx';
import {memo, type ComponentProps} from 'react';
import {View} from 'react-native';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {shortDay} from '../../../../domain/calendar';
import type {IterationTrack, Markers} from '../../../../domain/roadmap/markers';
import {
  covers,
  overlaps,
  spanText,
  type Span,
} from '../../../../domain/roadmap/span';
import {
  dayAt,
  extentOf,
  middleOf,
  monthText,
  ticksIn,
  xOf,
} from '../../../../domain/roadmap/timeline';
import {Icon, Text} from '../../../common';
import {Pinned} from './Pinned';
import {useRoadmap} from './roadmapContext';
import {useDrawnDays} from './useDrawnDays';

/** More would leave a phone little room for items. */
const MAX_TRACKS = 3;
/** Under this width, "Sprint 14" is just "14". */
const NARROW_BAND = 64;
const MILESTONE = {iconSize: 12, maxWidth: 180};

/** Its room is set by the dates, so it grows less than other text. */
const Label = (props: ComponentProps<typeof Text>) => (
  <Text
    size="caption"
    tone="ink-faint"
    numberOfLines={1}
    maxFontSizeMultiplier={1.15}
    {...props}
  />
);

function Caption(props: ComponentProps<typeof Text>) {
  return (
    <Pinned isOverlay>
      <View className="grow justify-center bg-page pl-4 pr-2">
        <Label {...props} />
      </View>
    </Pinned>
  );
}

/** The month in view. During a drag, the dates that the finger may be hiding. */
function MonthCaption() {
  const {timeline, scroll, drag} = useRoadmap();
  const month = useStore(scroll.position, ({left}) =>
    dayAt(timeline, left).slice(0, 7),
  );
  const dragged = useStore(drag, ({plan}) => plan?.after);
  return (
    <Caption font="semibold" tone={dragged ? 'brand-ink' : 'ink-soft'}>
      {dragged ? spanText(dragged, timeline.today) : monthText(`${month}-01`)}
    </Caption>
  );
}

function Ticks() {
  const {timeline, titleWidth} = useRoadmap();
  const {zoom, today, dayWidth} = timeline;
  const isDaily = zoom === 'week';
  return (
    <View className="h-6">
      {ticksIn(useDrawnDays(), zoom).map(({day, label}) => (
        <Label
          key={day}
          size={isDaily ? 'micro' : 'caption'}
          tone={isDaily && day === today ? 'brand-ink' : 'ink-faint'}
          className="absolute top-1 text-center"
          style={{left: titleWidth + xOf(timeline, day), minWidth: dayWidth}}>
          {label}
        </Label>
      ))}
      <MonthCaption />
    </View>
  );
}

/** Its title stays in view for as long as it does. */
const IterationBand = memo(function Band({span}: {span: Span}) {
  const {
    timeline,
    titleWidth,
    scroll: {offset},
  } = useRoadmap();
  const {left, width} = extentOf(timeline, span);
  const isCurrent = covers(span, timeline.today);
  const inView = useAnimatedStyle(() => ({
    transform: [{translateX: clamp(offset.value - left, 0, width)}],
  }));
  return (
    <View
      testID="iteration"
      style={{left: titleWidth + left, width: width - 2}}
      className={clsx(
        'absolute top-0.5 h-5 justify-center overflow-hidden rounded-sm',
        isCurrent ? 'bg-brand-tint' : 'bg-pressed',
      )}>
      <Animated.View style={inView}>
        <Label tone={isCurrent ? 'brand-ink' : 'ink-soft'} className="pl-2">
          {width < NARROW_BAND ? span.title?.split(' ').at(-1) : span.title}
        </Label>
      </Animated.View>
    </View>
  );
});

function Iterations({label, iterations}: IterationTrack) {
  const drawn = useDrawnDays();
  return (
    <View className="h-6">
      {iterations
        .filter(span => overlaps(span, drawn))
        .map(span => (
          <IterationBand key={span.start} span={span} />
        ))}
      <Caption>{label}</Caption>
    </View>
  );
}

function Milestones({milestones}: Pick<Markers, 'milestones'>) {
  const {timeline, titleWidth} = useRoadmap();
  const drawn = useDrawnDays();
  return (
    <View className="h-5">
      {milestones
        .filter(({day}) => covers(drawn, day))
        .map(({day, title}, index, marks) => {
          const x = middleOf(timeline, day);
          const next = marks[index + 1];
          const room = next ? middleOf(timeline, next.day) - x : Infinity;
          return (
            <View
              key={day}
              accessible
              role="img"
              aria-label={`${title}, due ${shortDay(day, timeline.today)}`}
              className="absolute inset-y-0 flex-row items-center gap-1"
              style={{
                left: titleWidth + x - MILESTONE.iconSize / 2,
                width: Math.min(room, MILESTONE.maxWidth),
              }}>
              <Icon name="milestone" size={MILESTONE.iconSize} tone="good" />
              <Label tone="good" className="shrink">
                {title}
              </Label>
            </View>
          );
        })}
      <Caption>Milestones</Caption>
    </View>
  );
}

export const TimelineHeader = memo(function Header({
  tracks,
  milestones,
}: Markers) {
  const {width} = useRoadmap();
  return (
    <View role="group" aria-label="Timeline">
      <Ticks />
      {tracks.slice(0, MAX_TRACKS).map(track => (
        <Iterations key={track.projectId} {...track} />
      ))}
      {milestones.length > 0 && <Milestones milestones={milestones} />}
      <Pinned>
        <View className="h-px bg-line" style={{width}} />
      </Pinned>
    </View>
  );
});
