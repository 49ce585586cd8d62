import {
  fetchMergeSnapshot,
  type MergeSnapshot,
} from '../../api/github/merge/status';
import {confirmed} from '../../api/github/transport/answer';
import type {GitHubClient} from '../../api/github/transport/client';
import {storeContentSnapshot} from '../content/contentDetail';
import {relations} from '../content/relations';
import {nothingToSend, type PlannedStep} from '../edit';
import {placeInMyWork} from '../myWork/corrections';
import {knownItemsOfContent} from '../projectItem/heldItems';
import {rereadAfterWorkflows} from '../projectItem/sync/reread';
import {loaderOf} from '../resource';
import {reviewSummary} from '../review/review';
import type {Account} from '../scope';

interface MergeEdit {
  send(github: GitHubClient): Promise<unknown>;
  isApplied(found: MergeSnapshot): boolean;
}

async function storeMergeSnapshot(account: Account, snapshot: MergeSnapshot) {
  const {content, merge} = snapshot;
  await Promise.all([
    storeContentSnapshot(account, snapshot),
    loaderOf(account, reviewSummary, content.id).updatePart(
      'merge',
      () => merge,
    ),
  ]);
  if (content.state === 'merged') {
    await placeInMyWork(account, snapshot);
    loaderOf(account, relations, content.id).load('changed');
    rereadAfterWorkflows(
      account,
      await knownItemsOfContent(account, content.id),
    );
  }
}

/** Reads where the pull request stands, and shows it on every screen. */
export async function refreshMergeStatus(account: Account, id: string) {
  const snapshot = await fetchMergeSnapshot(account.github, id);
  await storeMergeSnapshot(account, snapshot);
  return snapshot;
}

/** The plan for a write that counts as done only once the pull request shows it. */
export function planMergeEdit(
  account: Account,
  current: MergeSnapshot,
  {send, isApplied}: MergeEdit,
): PlannedStep<MergeSnapshot> {
  if (isApplied(current)) {
    return nothingToSend(current);
  }

  async function readBack() {
    const found = await fetchMergeSnapshot(account.github, current.content.id);
    return isApplied(found) ? found : undefined;
  }

  return {
    async send(github) {
      await send(github);
      // The write was accepted, so a read that fails is no refusal.
      return confirmed(await readBack().catch(() => undefined));
    },
    readBack,
    apply: snapshot => storeMergeSnapshot(account, snapshot),
  };
}
