import {useMemo, useState, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {Day} from '../../domain/calendar';
import {projectBurnUp, sprintBurnUp} from '../../domain/planning/burnUp';
import type {Measure, Tally} from '../../domain/planning/figures';
import {withUsefulMeasure, type Sprint} from '../../domain/planning/sprints';
import type {Planning} from '../../stores/planning/usePlanning';
import {Pressable, Text} from '../common';
import {BurnUpChart} from './charts/BurnUpChart';
import {EntriesSheet, sectionsOf} from './EntryList';
import {progressText, unitText, unweightedText} from './wording';

interface ProgressProps extends PropsWithChildren {
  title: string;
  tally: Tally;
  measure: Measure;
}

/** "31 of 52 done" over a chart. A tap on a figure lists its items. */
function Progress({title, tally, measure, children}: ProgressProps) {
  const [listed, setListed] = useState<'all' | 'unweighted'>();
  const summary = `${progressText(tally)} ${unitText(measure)}`;
  const unweighted = unweightedText(tally, measure);
  return (
    <View className="px-3.5 pb-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Pressable
          role="button"
          aria-label={summary}
          onPress={() => setListed('all')}
          className="min-h-11 shrink flex-row flex-wrap content-center items-baseline gap-x-1.5 py-2 active:opacity-60">
          <Text size="title" font="bold">
            {progressText(tally)}
          </Text>
          <Text size="footnote" tone="ink-soft" className="shrink">
            {unitText(measure)}
          </Text>
        </Pressable>
        {unweighted ? (
          <Pressable
            role="button"
            onPress={() => setListed('unweighted')}
            className="min-h-11 shrink justify-center active:opacity-60">
            <Text size="caption" tone="ink-faint">
              {unweighted}
            </Text>
          </Pressable>
        ) : null}
      </View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => setListed('all')}
        className="active:opacity-60">
        {children}
      </Pressable>
      {listed && (
        <EntriesSheet
          title={title}
          subtitle={listed === 'all' ? summary : unweighted}
          sections={
            listed === 'all' ? sectionsOf(tally) : [{data: tally.unweighted}]
          }
          measure={measure}
          onClose={() => setListed(undefined)}
        />
      )}
    </View>
  );
}

export function SprintProgress({
  sprint: given,
  today,
}: {
  sprint: Sprint;
  today: Day;
}) {
  const sprint = useMemo(() => withUsefulMeasure(given), [given]);
  const burnUp = useMemo(() => sprintBurnUp(sprint, today), [sprint, today]);
  const atEnd = burnUp.points.at(-1);
  return (
    <Progress
      title={sprint.iteration.title}
      tally={sprint}
      measure={sprint.measure}>
      {atEnd && <BurnUpChart burnUp={burnUp} today={today} showsPace />}
      {atEnd && progressText(atEnd) !== progressText(sprint) && (
        <Text size="caption" tone="ink-faint" className="pt-2">
          {`It ended at ${progressText(atEnd)}. The rest was finished or added later.`}
        </Text>
      )}
    </Progress>
  );
}

export function ProjectProgress({planning}: {planning: Planning}) {
  const {project, total, measure, today} = planning;
  const burnUp = useMemo(
    () => projectBurnUp(total, measure, today),
    [total, measure, today],
  );
  return (
    <Progress title={project.title} tally={total} measure={measure}>
      <BurnUpChart burnUp={burnUp} today={today} />
    </Progress>
  );
}
