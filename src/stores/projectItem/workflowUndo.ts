import {CLOCK_TOLERANCE_MS} from '../../api/github/transport/failures';
import {sleep} from '../../api/sleep';
import {isClosed, type Content} from '../../domain/content';
import {toFailure} from '../../domain/failure';
import {measureOf} from '../../domain/planning/figures';
import type {Entry} from '../../domain/project';
import {choiceIdOf} from '../../domain/project/fieldValues';
import type {FieldChange} from '../../domain/projectItem/itemChange';
import {
  isClosedByWorkflow,
  statusBeforeWorkflow,
} from '../../domain/projectItem/workflows';
import {stateStep} from '../content/contentEdits';
import {confirmedContentOf} from '../content/planContentEdit';
import {fetchTimeline} from '../content/timeline';
import {runStep, type Intent, type IntentResult, type Step} from '../edit';
import {editMark, wasEditedAfter} from '../edit/laterEdits';
import {recordsOf} from '../records/recordStore';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';
import {fieldStep} from './fieldEdits';
import {heldItemsOfContent, knownItemsOfContent} from './heldItems';
import {rereadItems, WORKFLOW_DELAY_MS} from './sync/reread';

// A project's workflows move a closed issue to Done, and may close one that is
// moved to Done. Neither is reversed when its cause is, so Undo does that.

/** Whether the Undo took back a closing or a move to Done. */
function tookBackFinishing({project}: Entry, {steps}: IntentResult) {
  const {statusField, doneOption} = measureOf(project);
  return steps.some(
    ({status, step: {target, data}}) =>
      status === 'done' &&
      (target.aspect === 'state' ||
        (doneOption &&
          target.aspect === statusField?.id &&
          choiceIdOf((data as FieldChange).onlyIf?.value) === doneOption.id)),
  );
}

/** `since` is when the edit was asked for, by GitHub's clock. */
async function undoWorkflows(
  account: Account,
  seen: Entry & {content: Content},
  since: number,
) {
  const undoneAt = editMark();
  const runUnlessEdited = (step: Step) =>
    wasEditedAfter(account, step.target, undoneAt) || runStep(account, step);

  async function readAfterWorkflows() {
    await sleep(WORKFLOW_DELAY_MS, account.signal);
    await rereadItems(
      account,
      await knownItemsOfContent(account, seen.content.id),
    );
    const timeline = await fetchTimeline(account, seen.content.id);
    return {content: confirmedContentOf(account, seen.content), timeline};
  }

  let {content, timeline} = await readAfterWorkflows();
  const statusTarget = {
    id: seen.item.id,
    aspect: measureOf(seen.project).statusField?.id ?? '',
  };
  if (
    isClosedByWorkflow(content, timeline, since) &&
    !wasEditedAfter(account, statusTarget, undoneAt)
  ) {
    await runUnlessEdited(stateStep({content, state: 'open'}));
    // That closing has set off the other workflow.
    ({content, timeline} = await readAfterWorkflows());
  }
  if (isClosed(content)) {
    return;
  }
  for (const item of heldItemsOfContent(account, content.id)) {
    const project = recordsOf(account).projects.get(item.projectId);
    const change =
      project &&
      statusBeforeWorkflow({item, project}, seen.item, timeline, since);
    if (change) {
      await runUnlessEdited(fieldStep(change));
    }
  }
}

/** The `afterUndo` of an edit of an entry, given as it was before. */
export function undoingWorkflows(
  seen: Entry,
  askedAt = Date.now(),
): NonNullable<Intent['afterUndo']> {
  return (account, undone) => {
    const {content} = seen;
    if (
      content &&
      content.kind !== 'draft' &&
      !isClosed(content) &&
      tookBackFinishing(seen, undone)
    ) {
      const since = Math.max(
        account.github.toGitHubTime(askedAt) - CLOCK_TOLERANCE_MS,
        Date.parse(content.updatedAt),
      );
      undoWorkflows(account, {...seen, content}, since).catch(error =>
        toastsOf(account).showFailure(toFailure(error)),
      );
    }
  };
}
