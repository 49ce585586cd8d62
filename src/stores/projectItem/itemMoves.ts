import {failureLine} from '../../domain/failureText';
import {except, lastOfEach} from '../../domain/lists';
import type {Entry} from '../../domain/project';
import {planMove, type MovePlan} from '../../domain/projectItem/plans';
import type {Position} from '../../domain/projectItem/slots';
import type {Group} from '../../domain/projectView/grouping';
import {issueTypeStep, milestoneStep} from '../content/contentEdits';
import {listChangeSteps} from '../content/listEdits';
import {parentStep} from '../content/parentEdits';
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
import {itemStep, orderOf, positionStep} from './itemEdits';
import {projectSync} from './sync/projectSync';
import {undoingWorkflows} from './workflowUndo';

export interface Move {
  /** Its value is written even if the item already shows there. Leave it out to only reorder. */
  group?: Group;
  /** A swimlane, whose value is written likewise. */
  lane?: Group;
  position?: Position;
}

/** Until a project's first load ends, the last item in view isn't its last. */
export const useIsOrderComplete = (projectId: string): boolean =>
  useHeldState(projectSync, projectId).data?.isComplete ?? false;

/** The steps that put an entry in a group. */
function groupSteps(account: Account, {change, contentMove}: MovePlan): Step[] {
  switch (contentMove?.by) {
    case undefined:
      return change ? [itemStep(change)] : [];
    case 'milestone':
      return [milestoneStep(contentMove)];
    case 'type':
      return [issueTypeStep(contentMove)];
    case 'parent':
      return [parentStep(contentMove)];
    case 'assignee': {
      const content = askedContent(
        pendingStepsOf(account),
        contentMove.content,
      );
      // A pending removal may yet fail, so it is sent again.
      const former = lastOfEach(
        [
          ...confirmedContentOf(account, content).assignees,
          ...content.assignees,
        ],
        ({id}) => id,
      );
      return listChangeSteps(content, 'assignees', {
        added: contentMove.assignees,
        removed: except(former, contentMove.assignees),
      });
    }
  }
}

/** A column or a lane, and the steps that lead there. */
interface Destination {
  title: string;
  steps: Step[];
}

const movedTo = (destinations: Destination[]) =>
  destinations.length > 0
    ? `Moved to ${destinations.map(({title}) => title).join(' · ')}`
    : 'Moved';

function announce(
  account: Account,
  result: IntentResult,
  destinations: Destination[],
) {
  const {failure} = result;
  const done = result.steps.filter(({status}) => status === 'done');
  const reached = destinations.filter(({steps}) =>
    steps.every(step => done.some(ended => ended.step.data === step.data)),
  );
  if (!failure) {
    toastWithUndo(account, result, {
      message: movedTo(destinations),
      slot: 'move',
    });
  } else if (reached.length > 0 && failure.kind !== 'cancelled') {
    const missed = destinations.find(it => !reached.includes(it))?.title;
    const shortfall = failure.facts.isUnconfirmed
      ? `${missed ?? 'its place'} is unconfirmed`
      : `not to ${missed ?? 'that place'}`;
    toastWithUndo(account, result, {
      message: `${movedTo(reached)}, but ${shortfall}`,
      detail: failureLine(failure),
      tone: 'bad',
    });
  } else {
    toastsOf(account).showFailure(failure);
  }
}

/** Gives an item a group's value, a lane's and a position as one intent, and toasts how it went, with Undo. */
export async function moveEntry(
  account: Account,
  entry: Entry,
  {group, lane, position}: Move,
): Promise<void> {
  const plans = [group, lane].flatMap(it =>
    it ? {title: it.title, ...planMove(entry, it)} : [],
  );
  const refusal = plans.find(plan => plan.refusal)?.refusal;
  if (refusal) {
    toastsOf(account).show({message: refusal, tone: 'bad'});
    return;
  }
  const destinations = plans
    .map(plan => ({title: plan.title, steps: groupSteps(account, plan)}))
    .filter(({steps}) => steps.length > 0);
  const steps = destinations.flatMap(destination => destination.steps);
  if (position) {
    const {item} = entry;
    const formerOrder = orderOf(account, item);
    steps.push(positionStep({item, ...position, formerOrder}));
  }
  if (steps.length > 0) {
    const intent = {steps, afterUndo: undoingWorkflows(entry)};
    const result = await runIntent(account, intent, {isQuiet: true});
    announce(account, result, destinations);
  }
}
