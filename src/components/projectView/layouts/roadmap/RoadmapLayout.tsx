import {useMemo, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {weakMemoize} from '../../../../domain/memo';
import type {Entry, Project} from '../../../../domain/project';
import type {ViewScope} from '../../../../domain/projectView/viewConfig';
import {dateFieldsOf} from '../../../../domain/roadmap/dateFields';
import {
  iterationTracksOf,
  milestoneMarksOf,
} from '../../../../domain/roadmap/markers';
import {TIMELINE_WIDTH, timelineOf} from '../../../../domain/roadmap/timeline';
import {
  useRoadmapSettings,
  useTodayRequests,
} from '../../../../stores/roadmap/roadmapSettings';
import {Notice} from '../../../common';
import {DatesSheet, ShiftSheet} from '../../../roadmap';
import {useItemControls} from '../../itemsContext';
import {GroupedList} from '../GroupedList';
import {Measured} from '../Measured';
import type {LayoutProps} from '../types';
import {MarkerLines} from './MarkerLines';
import {RoadmapContext, useRoadmap, type Roadmap} from './roadmapContext';
import {RoadmapRow} from './RoadmapRow';
import {TimelineHeader} from './TimelineHeader';
import {createBarDrag} from './barDrag';
import {useTimelineScroll} from './useTimelineScroll';

/** Two fifths of a phone, and less of anything wider. */
const titleWidthIn = (width: number) =>
  Math.round(Math.min(width * 0.4, 80 + width * 0.2));

const renderEntry = (entry: Entry) => <RoadmapRow entry={entry} />;

interface DatesEditorProps {
  scope: ViewScope;
  entry: Entry;
  onClose(): void;
}

function DatesEditor({scope, entry, onClose}: DatesEditorProps) {
  const fields = useRoadmap().fieldsOf(entry.project);
  const [isShifting, setIsShifting] = useState(false);
  const entries = useMemo(() => [entry], [entry]);
  if (isShifting) {
    return <ShiftSheet scope={scope} entries={entries} onClose={onClose} />;
  }
  return fields ? (
    <DatesSheet
      entry={entry}
      fields={fields}
      hasBar
      onShift={() => setIsShifting(true)}
      onClose={onClose}
    />
  ) : null;
}

function Chart({width, ...layout}: LayoutProps & {width: number}) {
  const {view} = layout;
  const {scope, projects, entries} = view;
  const {today} = view.context;
  const {scopeKey} = useItemControls();
  const {zoom, dateFields} = useRoadmapSettings(scope);
  const titleWidth = titleWidthIn(width);
  const timeline = useMemo(() => timelineOf(zoom, today), [zoom, today]);
  const scroll = useTimelineScroll(
    timeline.dayWidth,
    width - titleWidth,
    useTodayRequests(({counts}) => counts[scopeKey]),
  );
  const [drag] = useState(createBarDrag);
  const [editedId, editDates] = useState<string>();
  const edited = editedId && entries.find(({item}) => item.id === editedId);

  const roadmap = useMemo<Roadmap>(() => {
    const fieldsOf = weakMemoize((it: Project) => dateFieldsOf(it, dateFields));
    return {timeline, width, titleWidth, scroll, drag, fieldsOf, editDates};
  }, [timeline, width, titleWidth, scroll, drag, dateFields]);
  const tracks = useMemo(
    () => iterationTracksOf(projects, dateFields),
    [projects, dateFields],
  );
  const milestones = useMemo(() => milestoneMarksOf(entries), [entries]);
  const windowStyle = useMemo(
    () => [{width}, scroll.pinned],
    [width, scroll.pinned],
  );

  return (
    <RoadmapContext value={roadmap}>
      {!projects.some(roadmap.fieldsOf) && (
        <Notice
          title="No dates to show"
          detail="A roadmap needs a date or iteration field. Add one in the project’s settings."
          className="mx-4 mb-2"
        />
      )}
      <ScrollView
        ref={scroll.scroller}
        testID="roadmap"
        horizontal
        contentOffset={scroll.start}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) =>
          scroll.onScroll(nativeEvent.contentOffset.x)
        }>
        <View className="h-full" style={{width: titleWidth + TIMELINE_WIDTH}}>
          <TimelineHeader tracks={tracks} milestones={milestones} />
          <View className="flex-1">
            {entries.length > 0 && <MarkerLines milestones={milestones} />}
            <GroupedList
              {...layout}
              renderEntry={renderEntry}
              windowStyle={windowStyle}
            />
          </View>
        </View>
      </ScrollView>
      {edited ? (
        <DatesEditor
          scope={scope}
          entry={edited}
          onClose={() => editDates(undefined)}
        />
      ) : null}
    </RoadmapContext>
  );
}

/** Items as bars on a timeline. Only the rows and dates in or near view are mounted. */
export const RoadmapLayout = (props: LayoutProps) => (
  <Measured testID="roadmap-window">
    {width => <Chart {...props} width={width} />}
  </Measured>
);
