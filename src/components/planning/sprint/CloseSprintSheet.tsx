import {useState} from 'react';
import {View} from 'react-native';
import {sprintsAfter, scheduleText} from '../../../domain/planning/sprints';
import {countOf} from '../../../domain/text';
import {
  archivableIn,
  archiveFinished,
  moveToIteration,
} from '../../../stores/planning/sprintEdits';
import {MAX_SELECTED} from '../../../stores/projectView/selectionStore';
import {useAccount} from '../../../stores/scope';
import {
  Button,
  ButtonRow,
  Card,
  ConfirmDialog,
  Notice,
  Picker,
  Row,
} from '../../common';
import {AddSprint} from '../../projectSetup';
import {BulkProgress} from '../../projectView/actions/BulkProgress';
import {useNewUpdate} from '../../statusUpdate';
import {EntriesSheet} from '../EntryList';
import {PartialNotice} from '../PlanningBody';
import {progressText, unitText} from '../wording';
import type {SprintSheetProps} from './types';
import {useSheetSelection} from './useSheetSelection';
import {useSprintRun} from './useSprintRun';

const BACKLOG = {id: '', label: 'Backlog', detail: 'No sprint'};

/** Moves a sprint's unfinished items on, and offers to archive the finished ones. */
export function CloseSprintSheet({
  planning,
  sprint,
  onClose,
}: SprintSheetProps) {
  const {project, measure, sprints, today, gap} = planning;
  const {iteration, unfinished} = sprint;
  const account = useAccount();
  const selection = useSheetSelection(unfinished, {startsTicked: true});
  const {run, access} = useSprintRun(project);
  const newUpdate = useNewUpdate(project.id, iteration.id);
  const [sheet, setSheet] = useState<'destination' | 'archive'>();
  const [chosenId, setChosenId] = useState<string>();

  const later = sprintsAfter(sprints, sprint).map(other => ({
    id: other.iteration.id,
    label: other.iteration.title,
    detail: scheduleText(other, today),
    iteration: other.iteration,
  }));
  const destinations = [...later, {...BACKLOG, iteration: undefined}];
  const destination = destinations.find(({id}) => id === chosenId) ?? later[0];
  const ticked = selection.entries;
  const archivable = Math.min(MAX_SELECTED, archivableIn(sprint).length);

  async function move() {
    const report = await run(
      moveToIteration(account, sprint, ticked, destination?.iteration),
    );
    if (report && report.updated.length === report.total) {
      selection.tickOnly(unfinished.slice(MAX_SELECTED));
    }
  }

  return (
    <EntriesSheet
      title={`Close ${iteration.title}`}
      subtitle={`${progressText(sprint)} ${unitText(measure)}`}
      sections={[{title: 'Unfinished', data: unfinished}]}
      measure={measure}
      selection={selection}
      emptyText="Nothing is left unfinished"
      onClose={onClose}
      footer={
        <>
          {(gap === 'loading' || gap === 'items') && (
            <PartialNotice gap={gap} />
          )}
          <BulkProgress />
          {unfinished.length > 0 && (
            <Button
              {...access}
              label={`Move ${countOf(ticked.length, 'item')}${destination ? ` to ${destination.label}` : ''}`}
              disabled={access.disabled || !destination || ticked.length === 0}
              onPress={move}
            />
          )}
          <ButtonRow>
            <AddSprint project={project}>
              {control =>
                later.length === 0 && (
                  <Button
                    {...control}
                    variant="secondary"
                    compact
                    className="grow"
                  />
                )
              }
            </AddSprint>
            {archivable > 0 && (
              <Button
                {...access}
                label={`Archive finished (${archivable})`}
                variant="secondary"
                compact
                onPress={() => setSheet('archive')}
                className="grow"
              />
            )}
            <Button
              {...newUpdate}
              label="Post update"
              variant="secondary"
              compact
              className="grow"
            />
          </ButtonRow>
        </>
      }>
      {unfinished.length > 0 && (
        <View className="gap-2 px-4 pt-1">
          <Card>
            <Row
              label="Move to"
              value={destination?.label ?? 'No sprint follows'}
              onPress={() => setSheet('destination')}
            />
          </Card>
          {unfinished.length > MAX_SELECTED && (
            <Notice title={`Up to ${MAX_SELECTED} items move at a time`} />
          )}
        </View>
      )}
      {sheet === 'destination' && (
        <Picker
          title="Move to"
          options={destinations}
          selected={destination ? [destination.id] : []}
          onPick={([id]) => setChosenId(id)}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'archive' && (
        <ConfirmDialog
          title={`Archive ${countOf(archivable, 'finished item')}?`}
          message="Archived items are hidden from the project, and still count in its figures."
          confirmLabel="Archive"
          onConfirm={() => run(archiveFinished(account, sprint))}
          onClose={() => setSheet(undefined)}
        />
      )}
    </EntriesSheet>
  );
}
