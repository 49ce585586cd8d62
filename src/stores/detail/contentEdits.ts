import {sendUpdate, type Snapshot} from '../../api/github/detail';
import {
  sendClosing,
  sendIssueType,
  sendListChange,
  sendReopening,
  type ListChange,
} from '../../api/github/triage';
import {isClosed, type Content} from '../../domain/content';
import {
  MOST_ASSIGNEES,
  type CloseReason,
  type IssueType,
  type Right,
} from '../../domain/detail';
import {Failure, type Outcome} from '../../domain/failure';
import {joinIds} from '../../domain/order';
import {runEdit} from '../editStore';
import {knownItemsHolding} from '../itemEdits';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {rereadAfterWorkflows} from '../sync/reread';
import {acceptSnapshot, readPresent} from './contentDetail';
import {placeInMyWork} from './myWorkCorrections';
import {relations} from './relations';

interface ContentEdit {
  aspect: Right;
  send(): Promise<Snapshot>;
  isApplied(content: Content): boolean;
}

async function accept(account: Account, snapshot: Snapshot): Promise<void> {
  await Promise.all([
    acceptSnapshot(account, snapshot),
    placeInMyWork(account, snapshot),
  ]);
}

function editContent(
  account: Account,
  {id}: Content,
  {aspect, send, isApplied}: ContentEdit,
): Promise<Outcome<Snapshot>> {
  /** What GitHub holds is shown even where it falls short of the edit. */
  async function ifApplied(snapshot: Snapshot) {
    if (isApplied(snapshot.content)) {
      return snapshot;
    }
    await accept(account, snapshot);
    return undefined;
  }

  return runEdit(account, {
    targets: [{id, aspect}],
    async send() {
      const applied = await ifApplied(await send());
      if (!applied) {
        // GitHub drops some changes without an error, such as an assignee who lost access.
        throw new Failure('rejected', 'GitHub left out a part of this change.');
      }
      return applied;
    },
    readBack: async () => ifApplied(await readPresent(account, id)),
    apply: snapshot => accept(account, snapshot),
  });
}

/** Sends the difference from `seen`, so that what others added or removed meanwhile stands. */
export async function setListed(
  account: Account,
  seen: Content,
  list: ListChange['list'],
  wantedIds: string[],
): Promise<Outcome<unknown>> {
  const {github} = account;
  const idsIn = (content: Content) => content[list].map(({id}) => id);
  const added = wantedIds.filter(id => !idsIn(seen).includes(id));
  const removed = idsIn(seen).filter(id => !wantedIds.includes(id));
  if (added.length + removed.length === 0) {
    return {ok: true, value: undefined};
  }

  async function send(): Promise<Snapshot> {
    if (list === 'assignees' && wantedIds.length > MOST_ASSIGNEES) {
      throw new Failure(
        'rejected',
        `GitHub allows at most ${MOST_ASSIGNEES} assignees.`,
      );
    }
    if (seen.kind === 'draft') {
      // A draft takes only a whole list.
      const {content} = await readPresent(account, seen.id);
      const kept = idsIn(content).filter(id => !removed.includes(id));
      return sendUpdate(github, seen, {assigneeIds: joinIds(kept, added)});
    }
    // Removals go first, to make room below the limit.
    if (removed.length > 0) {
      const rest = await sendListChange(github, seen, {
        list,
        ids: removed,
        isAdding: false,
      });
      if (added.length === 0) {
        return rest;
      }
      await accept(account, rest);
    }
    return sendListChange(github, seen, {list, ids: added, isAdding: true});
  }

  return editContent(account, seen, {
    aspect: list,
    send,
    isApplied: content =>
      added.every(id => idsIn(content).includes(id)) &&
      !removed.some(id => idsIn(content).includes(id)),
  });
}

export const setMilestone = (
  account: Account,
  content: Content,
  milestoneId: string | undefined,
) =>
  editContent(account, content, {
    aspect: 'milestone',
    send: () =>
      sendUpdate(account.github, content, {milestoneId: milestoneId ?? null}),
    isApplied: ({milestone}) => milestone?.id === milestoneId,
  });

export const setIssueType = (
  account: Account,
  issue: Content,
  type: IssueType | undefined,
) =>
  editContent(account, issue, {
    aspect: 'issueType',
    send: () => sendIssueType(account.github, issue, type?.id ?? null),
    isApplied: ({issueType}) => issueType === type?.name,
  });

async function changeState(
  account: Account,
  content: Content,
  edit: Omit<ContentEdit, 'aspect'>,
) {
  const outcome = await editContent(account, content, {
    ...edit,
    aspect: 'state',
  });
  if (outcome.ok) {
    // Its parent's progress and the rows that it blocked have changed with it.
    loaderOf(account, relations, content.id).load('changed');
    rereadAfterWorkflows(account, await knownItemsHolding(account, content.id));
  }
  return outcome;
}

export const closeContent = (
  account: Account,
  content: Content,
  reason?: CloseReason,
) =>
  changeState(account, content, {
    send: () => sendClosing(account.github, content, reason),
    isApplied: isClosed,
  });

export const reopenContent = (account: Account, content: Content) =>
  changeState(account, content, {
    send: () => sendReopening(account.github, content),
    isApplied: reopened => !isClosed(reopened),
  });
