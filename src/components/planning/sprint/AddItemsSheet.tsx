import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {excessOf} from '../../../domain/planning/capacity';
import {totalWeightOf} from '../../../domain/planning/figures';
import {backlogOf, velocityOf} from '../../../domain/planning/sprints';
import {countOf} from '../../../domain/text';
import {moveToIteration} from '../../../stores/planning/sprintEdits';
import {useTypedMatches} from '../../../stores/projectView/matches';
import {useAccount} from '../../../stores/scope';
import {Button, SearchField, Sheet, Text} from '../../common';
import {BulkProgress} from '../../projectView/actions/BulkProgress';
import {QueryNotices} from '../../projectView/filter/QueryNotices';
import {EntryList} from '../EntryList';
import {LoadBar} from '../LoadBar';
import {figureText, loadText} from '../wording';
import type {SprintProps, SprintSheetProps} from './types';
import {useLoads} from './useLoads';
import {useSheetSelection} from './useSheetSelection';
import {useSprintRun} from './useSprintRun';

/** The sprint's scope with the ticked items, against the team's capacity and velocity. */
function RunningTotal({added, ...props}: SprintProps & {added: number}) {
  const {planning, sprint} = props;
  const people = useLoads(props).filter(({person}) => person);
  const known = people.flatMap(({capacity}) => capacity ?? []);
  const capacity =
    known.length > 0 && known.length === people.length
      ? known.reduce((sum, own) => sum + own)
      : undefined;
  const velocity = velocityOf(planning.sprints)?.average;
  const scope = sprint.scope + added;
  const limit = capacity ?? velocity;
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text
          font="semibold"
          tone={excessOf(scope, capacity) > 0 ? 'bad' : 'ink'}
          aria-live="polite"
          className="shrink">
          {`Total ${loadText(scope, capacity)}`}
        </Text>
        {velocity ? (
          <Text size="footnote" tone="ink-soft">
            {`Velocity ${figureText(velocity)}`}
          </Text>
        ) : null}
      </View>
      {limit ? (
        <LoadBar done={sprint.scope} scope={scope} limit={limit} />
      ) : null}
    </View>
  );
}

export function AddItemsSheet({planning, sprint, onClose}: SprintSheetProps) {
  const {project, measure, total, sprints} = planning;
  const account = useAccount();
  const [query, setQuery] = useState('');
  const backlog = useMemo(() => backlogOf(total, sprints), [total, sprints]);
  const found = useTypedMatches(project, backlog, query);
  const selection = useSheetSelection(backlog);
  const {run, isRunning, access} = useSprintRun(project);
  const ticked = selection.entries;

  async function add() {
    const report = await run(
      moveToIteration(account, sprint, ticked, sprint.iteration),
    );
    if (report && report.updated.length === report.total) {
      onClose();
    }
  }

  return (
    <Sheet
      title={`Add to ${sprint.iteration.title}`}
      subtitle={`${countOf(backlog.length, 'item')} in the backlog`}
      scroll={false}
      onClose={onClose}
      footer={
        <>
          <RunningTotal
            planning={planning}
            sprint={sprint}
            added={totalWeightOf(ticked, measure)}
          />
          <BulkProgress />
          <Button
            {...access}
            label={`Add ${countOf(ticked.length, 'item')}`}
            busy={isRunning}
            disabled={access.disabled || ticked.length === 0}
            onPress={add}
          />
        </>
      }>
      <View className="gap-2 px-4 pb-2">
        <SearchField
          label="Search the backlog"
          value={query}
          onChangeText={setQuery}
        />
        <QueryNotices found={found} />
      </View>
      {/* A steady height keeps the search box still while results come and go. */}
      <View className="h-[480px] shrink">
        <EntryList
          sections={[{data: found.matches}]}
          measure={measure}
          selection={selection}
          emptyText={
            backlog.length > 0
              ? 'No matches'
              : 'Every unfinished item is in a sprint'
          }
        />
      </View>
    </Sheet>
  );
}
