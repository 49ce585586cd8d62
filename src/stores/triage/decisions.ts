import {sleep} from '../../api/sleep';
import type {Content, Label} from '../../domain/content';
import {toFailure} from '../../domain/failure';
import {measureOf} from '../../domain/planning/figures';
import type {Project, ProjectItem} from '../../domain/project';
import {choiceIdOf, isSameValue} from '../../domain/project/fieldValues';
import {triageFieldsOf, type Candidate} from '../../domain/triage';
import type {Picks} from '../../domain/triage/picks';
import {stateStep, type StateChange} from '../content/contentEdits';
import {listChangeSteps} from '../content/listEdits';
import {runIntent, runStep, type IntentResult, type Step} from '../edit';
import {undoOf} from '../edit/undo';
import {addStep, itemAddedBy} from '../projectItem/addToProject';
import {fieldStep} from '../projectItem/fieldEdits';
import {removalStep} from '../projectItem/membershipEdits';
import {fetchItem, WORKFLOW_DELAY_MS} from '../projectItem/sync/reread';
import {recordsOf} from '../records/recordStore';
import {lookUpChoice} from '../repository/choices';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';

export type Decision =
  | {kind: 'skip'}
  | {kind: 'save'; picks: Picks}
  | {kind: 'close'; change: StateChange};

export interface Decided extends Candidate {
  project: Project;
  decision: Decision;
}

/** A label repeated from another repository has no id. One that this repository lacks is left out. */
async function ownLabels(account: Account, content: Content, labels: Label[]) {
  const found = await Promise.all(
    labels.map(label =>
      label.id ? label : lookUpChoice(account, content, 'labels', label.name),
    ),
  );
  labels
    .filter((_, index) => !found[index])
    .forEach(({name}) =>
      toastsOf(account.app).show({
        message: `${content.repository?.nameWithOwner} has no label “${name}”`,
      }),
    );
  return found.filter(label => label !== undefined);
}

export async function stepsOf(
  account: Account,
  {project, content, item: seen, decision}: Decided,
): Promise<Step[]> {
  if (decision.kind !== 'save') {
    return decision.kind === 'close'
      ? [stateStep({content, ...decision.change})]
      : [];
  }
  const {fields, lists} = decision.picks;
  const stepsFor = (item: ProjectItem) =>
    triageFieldsOf(project)
      .reverse()
      .filter(({id}) => id in fields)
      .map(field =>
        fieldStep({
          item,
          field,
          value: fields[field.id],
          base: {value: seen?.fieldValues[field.id]},
        }),
      );
  // Undo may have taken it out of the project since it was shown.
  const item = seen && recordsOf(account).confirmedItem(seen.id);
  const added = await ownLabels(account, content, lists.labels.added);
  // The status goes last, so an item that was cut off halfway is still untriaged at the next launch.
  return [
    ...listChangeSteps(content, 'labels', {...lists.labels, added}),
    ...listChangeSteps(content, 'assignees', lists.assignees),
    ...(item
      ? stepsFor(item)
      : [addStep({projectId: project.id, contentId: content.id, stepsFor})]),
  ];
}

/** GitHub's workflow moves a closed issue to Done, and leaves it there when it reopens. */
async function undoClosingWorkflow(
  account: Account,
  project: Project,
  item: ProjectItem,
) {
  const {statusField: field, doneOption} = measureOf(project);
  if (!field || !doneOption) {
    return;
  }
  await sleep(WORKFLOW_DELAY_MS, account.signal);
  const before = item.fieldValues[field.id];
  const now = (await fetchItem(account, item)).fieldValues[field.id];
  if (choiceIdOf(now) === doneOption.id && !isSameValue(now, before)) {
    await runStep(
      account,
      fieldStep({item, field, value: before, onlyIf: {value: now}}),
    );
  }
}

/** An issue that was added leaves the project again, unless someone has changed what was set. */
export async function takeBack(
  account: Account,
  {project, item, decision}: Decided,
  result: IntentResult,
) {
  const added = itemAddedBy(result);
  const undo = undoOf(result);
  if ((await runIntent(account, undo)).failure) {
    return;
  }
  if (added) {
    await runStep(account, removalStep(added));
  } else if (item && decision.kind === 'close' && undo.steps.length > 0) {
    await undoClosingWorkflow(account, project, item).catch(error =>
      toastsOf(account.app).showFailure(toFailure(error)),
    );
  }
}
