import {
  fetchBlockers,
  updateBlocker,
  type BlockedIssue,
} from '../../api/github/content/blockers';
import type {Content} from '../../domain/content';
import {asParent, type IssueRelation} from '../../domain/content/relations';
import {union, without} from '../../domain/lists';
import {
  defineStep,
  nothingToSend,
  runIntent,
  toastWithUndo,
  usePendingSteps,
  type StepMaker,
} from '../edit';
import {recordsOf} from '../records/recordStore';
import type {Account} from '../scope';
import {parentStep} from './parentEdits';
import {storeRelated} from './relations';

interface BlockerEdit {
  issueId: string;
  blockingIssueId: string;
  blocks: boolean;
}

const blockerStep: StepMaker<BlockerEdit, BlockedIssue> = defineStep({
  target: ({issueId, blockingIssueId}) => ({
    id: issueId,
    aspect: `blocker ${blockingIssueId}`,
    relatedIds: [blockingIssueId],
  }),

  async plan(account, {blocks, ...pair}) {
    const {issueId, blockingIssueId} = pair;
    const fetch = () => fetchBlockers(account.github, issueId);
    const ifApplied = (found: BlockedIssue) =>
      found.blockerIds.includes(blockingIssueId) === blocks ? found : undefined;
    const withChanged = (id: string) => (ids: string[]) =>
      blocks ? union(ids, [id]) : without(ids, id);
    async function apply({content}: BlockedIssue) {
      recordsOf(account).put({contents: [content]});
      await storeRelated(
        account,
        issueId,
        'blockedBy',
        withChanged(blockingIssueId),
      );
      await storeRelated(
        account,
        blockingIssueId,
        'blocking',
        withChanged(issueId),
      );
    }

    // GitHub refuses a blocker that it has already.
    const present = await fetch();
    return ifApplied(present)
      ? nothingToSend(present, apply)
      : {
          send: github => updateBlocker(github, pair, blocks),
          readBack: () => fetch().then(ifApplied),
          apply,
          inverse: blockerStep({...pair, blocks: !blocks}),
        };
  },
});

function planParenting(parent: Content, child: Content, isRelated: boolean) {
  const former = child.parent;
  return isRelated
    ? {
        step: parentStep({content: child, parent: asParent(parent)}),
        message: `#${child.number} is a sub-issue of #${parent.number}`,
        detail: former && `It was under “${former.title}”`,
      }
    : {
        step: parentStep({content: child, leavesOnlyId: parent.id}),
        message: `#${child.number} is no longer a sub-issue of #${parent.number}`,
      };
}

const planBlocking = (blocked: Content, blocker: Content, blocks: boolean) => ({
  step: blockerStep({issueId: blocked.id, blockingIssueId: blocker.id, blocks}),
  message: `#${blocked.number} is ${blocks ? '' : 'no longer '}blocked by #${blocker.number}`,
});

/** Adds `other` to one of the issue's lists, or takes it out, and offers Undo. */
export async function setRelated(
  account: Account,
  {
    issue,
    relation,
    other,
  }: {issue: Content; relation: IssueRelation; other: Content},
  isRelated: boolean,
) {
  const {step, ...toast} = {
    subIssues: () => planParenting(issue, other, isRelated),
    parent: () => planParenting(other, issue, isRelated),
    blockedBy: () => planBlocking(issue, other, isRelated),
    blocking: () => planBlocking(other, issue, isRelated),
  }[relation]();
  const result = await runIntent(account, {steps: [step]});
  if (!result.failure) {
    toastWithUndo(account, result, toast);
  }
  return result;
}

/** Whether a parent or a blocker is being set for the issue, or the issue as one. */
export const useIsRelating = (issueId: string): boolean =>
  usePendingSteps().some(
    ({target: {id, aspect, relatedIds = []}}) =>
      (aspect === 'parent' || aspect.startsWith('blocker ')) &&
      [id, ...relatedIds].includes(issueId),
  );
