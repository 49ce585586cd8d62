import type {Content, Label} from '../../domain/content';
import type {Project, ProjectItem} from '../../domain/project';
import {triageFieldsOf, type Candidate} from '../../domain/triage';
import type {Picks} from '../../domain/triage/picks';
import {stateStep, type StateChange} from '../content/contentEdits';
import {listChangeSteps} from '../content/listEdits';
import {runIntent, type IntentResult, type Step} from '../edit';
import {undoOf} from '../edit/undo';
import {addStep} from '../projectItem/addToProject';
import {fieldStep} from '../projectItem/fieldEdits';
import {undoingWorkflows} from '../projectItem/workflowUndo';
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
  decidedAt: number;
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
      toastsOf(account).show({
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

/** An issue that was added leaves the project again, unless someone has changed what was set. */
export async function takeBack(
  account: Account,
  {project, item, content, decidedAt}: Decided,
  result: IntentResult,
) {
  const undone = await runIntent(account, undoOf(result));
  if (item) {
    undoingWorkflows({project, item, content}, decidedAt)(account, undone);
  }
}
