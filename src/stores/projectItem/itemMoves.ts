import {failureLine} from '../../domain/failureText';
import {except, lastOfEach} from '../../domain/lists';
import type {Entry} from '../../domain/project';
import {planMove, type MovePlan} from '../../domain/projectItem/plans';
import type {Position} from '../../domain/projectItem/slots';
import type {Group} from '../../domain/projectView/grouping';
import {milestoneStep} from '../content/contentEdits';
import {listChangeSteps} from '../content/listEdits';
import {confirmedContentOf} from '../content/planContentEdit';
import {
  askedContent,
  pendingStepsOf,
  runIntent,
  toastWithUndo,
  type IntentResult,
  type Step,
} from '../edit';
import {useHeldState} from '../resource';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';
import {itemStep, positionStep} from './itemEdits';
import {projectSync} from './sync/projectSync';

export interface Move {
  /** Its value is written even if the item already shows there. Leave it out to only reorder. */
  group?: Group;
  position?: Position;
}

/** Until a project's first load ends, the last item in view isn't its last. */
export const useIsOrderComplete = (projectId: string): boolean =>
  useHeldState(projectSync, projectId).data?.isComplete ?? false;

/** The steps that put an entry in a group. */
export function groupSteps(
  account: Account,
  {change, contentMove}: MovePlan,
): Step[] {
  if (!contentMove) {
    return change ? [itemStep(change)] : [];
  }
  if (!('assignees' in contentMove)) {
    return [milestoneStep(contentMove)];
  }
  const content = askedContent(pendingStepsOf(account), contentMove.content);
  // A pending removal may yet fail, so it is sent again.
  const former = lastOfEach(
    [...confirmedContentOf(account, content).assignees, ...content.assignees],
    ({id}) => id,
  );
  return listChangeSteps(content, 'assignees', {
    added: contentMove.assignees,
    removed: except(former, contentMove.assignees),
  });
}

function announce(account: Account, result: IntentResult, group?: Group) {
  const {failure, steps} = result;
  const moved = group ? `Moved to ${group.title}` : 'Moved';
  const isInGroup = group && steps.at(-1)?.step.target.aspect === 'position';
  if (!failure) {
    toastWithUndo(account, result, {message: moved, slot: 'move'});
  } else if (isInGroup && failure.kind !== 'cancelled') {
    const place = failure.facts.isUnconfirmed
      ? 'its place is unconfirmed'
      : 'not to that place';
    toastWithUndo(account, result, {
      message: `${moved}, but ${place}`,
      detail: failureLine(failure),
      tone: 'bad',
    });
  } else {
    toastsOf(account.app).showFailure(failure);
  }
}

/** Gives an item a group's value, then a position, and toasts how it went, with Undo. */
export async function moveEntry(
  account: Account,
  entry: Entry,
  {group, position}: Move,
): Promise<void> {
  const plan = group ? planMove(entry, group) : {entry};
  if (plan.refusal) {
    toastsOf(account.app).show({message: plan.refusal, tone: 'bad'});
    return;
  }
  const steps = groupSteps(account, plan);
  if (position) {
    steps.push(positionStep({item: entry.item, ...position}));
  }
  if (steps.length > 0) {
    const result = await runIntent(account, {steps}, {isQuiet: true});
    announce(account, result, group);
  }
}
