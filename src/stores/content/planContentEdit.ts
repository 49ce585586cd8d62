import type {ContentSnapshot} from '../../api/github/content/detail';
import type {GitHubClient} from '../../api/github/transport/client';
import type {Content} from '../../domain/content';
import {Failure} from '../../domain/failure';
import type {PlannedStep, Step} from '../edit';
import {recordsOf} from '../records/recordStore';
import type {Account} from '../scope';
import {
  fetchContent,
  replyOrNewer,
  storeContentSnapshot,
} from './contentDetail';

interface ContentEdit {
  send(github: GitHubClient): Promise<ContentSnapshot>;
  isApplied(content: Content): boolean;
  /** Updates whatever else depends on the content. */
  onStored?(snapshot: ContentSnapshot): Promise<void>;
  inverse?: Step;
}

export const confirmedContentOf = (account: Account, content: Content) =>
  recordsOf(account).contents.get(content.id) ?? content;

/** Reads the content by id, and shows it on every screen. */
export async function refreshContent(account: Account, {id}: Content) {
  const snapshot = await fetchContent(account, id);
  await storeContentSnapshot(account, snapshot);
  return snapshot;
}

/** The plan for a mutation that answers with the issue, pull request or draft that it changed. */
export function planContentEdit(
  account: Account,
  {id}: Content,
  {send, isApplied, onStored, inverse}: ContentEdit,
): PlannedStep<ContentSnapshot> {
  async function apply(snapshot: ContentSnapshot) {
    await storeContentSnapshot(account, snapshot);
    await onStored?.(snapshot);
  }

  /** What GitHub holds is shown even where it falls short of the edit. */
  async function ifApplied(snapshot: ContentSnapshot) {
    if (isApplied(snapshot.content)) {
      return snapshot;
    }
    await apply(snapshot);
    return undefined;
  }

  async function sendWhole(github: GitHubClient) {
    const applied = await ifApplied(await send(github));
    if (!applied) {
      // GitHub drops some changes without an error, such as an assignee who lost access.
      throw new Failure('rejected', 'GitHub left out a part of this change.');
    }
    return applied;
  }

  return {
    send: github => replyOrNewer(account, id, sendWhole(github)),
    readBack: async () => ifApplied(await fetchContent(account, id)),
    apply,
    inverse,
  };
}
