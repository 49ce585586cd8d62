import {
  sendAutoMergeOff,
  sendDequeue,
  sendDraftState,
  sendMerge,
} from '../../api/github/merge/merging';
import type {MergeSnapshot} from '../../api/github/merge/status';
import {sleep} from '../../api/sleep';
import {isClosed} from '../../domain/content';
import {Failure} from '../../domain/failure';
import {
  isBeingChecked,
  type MergeMode,
  type MergeRequest,
} from '../../domain/merge';
import {availableMode, blockersOf} from '../../domain/merge/blockers';
import {defineStep, runStep, type StepMaker} from '../edit';
import {RECHECK_DELAYS_MS} from '../review/review';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';
import {discardMessage} from './message';
import {planMergeEdit, refreshMergeStatus} from './planMergeEdit';

type MergeStep<Data = unknown> = StepMaker<{id: string} & Data, MergeSnapshot>;

const isWaitingToMerge = ({merge}: MergeSnapshot) =>
  merge.autoMerge !== undefined || merge.queuePosition !== undefined;

async function checkedStatus(account: Account, id: string) {
  let current = await refreshMergeStatus(account, id);
  for (const delay of RECHECK_DELAYS_MS) {
    if (isBeingChecked(current.content, current.merge)) {
      await sleep(delay, account.signal);
      current = await refreshMergeStatus(account, id);
    }
  }
  return current;
}

function whatChanged({content, merge}: MergeSnapshot, seen: MergeRequest) {
  if (isClosed(content)) {
    return `It has been ${content.state} meanwhile.`;
  }
  if (merge.baseBranch !== seen.baseBranch) {
    return `Its base branch is now ${merge.baseBranch}.`;
  }
  return merge.headCommit === seen.commit
    ? undefined
    : 'The branch has changed, so nothing was merged.';
}

/** GitHub's API lets an administrator past the rules without a word, so they are checked here. */
function allowedMode(current: MergeSnapshot, request: MergeRequest): MergeMode {
  const change = whatChanged(current, request);
  const mode = availableMode(current);
  if (!change && mode && [mode, 'auto'].includes(request.mode)) {
    // GitHub refuses auto-merge where nothing is left to wait for.
    return current.merge.state === 'ready' ? mode : request.mode;
  }
  const blockers = blockersOf(current).map(({text}) => text);
  throw new Failure(
    'rejected',
    change ?? (blockers.join(' ') || 'The base branch’s rules have changed.'),
  );
}

const mergeStep: MergeStep<MergeRequest> = defineStep({
  target: ({id}) => ({id, aspect: 'merge'}),

  async plan(account, {id, ...request}) {
    const current = await checkedStatus(account, id);
    const mode = allowedMode(current, request);
    const planned = planMergeEdit(account, current, {
      send: github => sendMerge(github, id, {...request, mode}),
      isApplied: found =>
        found.content.state === 'merged' ||
        (mode !== 'now' && isWaitingToMerge(found)),
    });
    return {
      ...planned,
      async apply(found) {
        await planned.apply(found);
        await discardMessage(account, id, request.method);
      },
    };
  },
});

function resultText({content, merge}: MergeSnapshot): string {
  if (content.state === 'merged') {
    return 'Pull request merged';
  }
  return merge.queuePosition === undefined
    ? 'Auto-merge enabled'
    : 'Added to the merge queue';
}

/** The caller shows a failure. */
export async function mergePullRequest(
  account: Account,
  id: string,
  request: MergeRequest,
) {
  const step = mergeStep({id, ...request});
  const outcome = await runStep(account, step, {isQuiet: true});
  if (outcome.ok) {
    toastsOf(account).show({message: resultText(outcome.value)});
  }
  return outcome;
}

async function openStatus(account: Account, id: string) {
  const current = await refreshMergeStatus(account, id);
  if (isClosed(current.content)) {
    throw new Failure('rejected', `It is already ${current.content.state}.`);
  }
  return current;
}

const cancelStep: MergeStep = defineStep({
  target: ({id}) => ({id, aspect: 'merge'}),

  async plan(account, {id}) {
    const current = await openStatus(account, id);
    const isQueued = current.merge.queuePosition !== undefined;
    return planMergeEdit(account, current, {
      send: github => (isQueued ? sendDequeue : sendAutoMergeOff)(github, id),
      isApplied: found =>
        found.content.state !== 'merged' && !isWaitingToMerge(found),
    });
  },
});

/** Takes it out of the merge queue, or turns auto-merge off. */
export const cancelMerge = (account: Account, id: string) =>
  runStep(account, cancelStep({id}));

const draftStep: MergeStep<{isDraft: boolean}> = defineStep({
  target: ({id}) => ({id, aspect: 'draft'}),

  plan: async (account, {id, isDraft}) =>
    planMergeEdit(account, await openStatus(account, id), {
      send: github => sendDraftState(github, id, isDraft),
      isApplied: ({content}) => (content.state === 'draft') === isDraft,
    }),
});

export const setDraft = (account: Account, id: string, isDraft: boolean) =>
  runStep(account, draftStep({id, isDraft}));
