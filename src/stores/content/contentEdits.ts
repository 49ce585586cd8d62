import {
  updateContent,
  type ContentSnapshot,
} from '../../api/github/content/detail';
import {
  sendClosing,
  updateIssueType,
  sendListChange,
  sendReopening,
  type ListChange,
} from '../../api/github/content/properties';
import {isClosed, type Content} from '../../domain/content';
import {
  MAX_ASSIGNEES,
  type CloseReason,
  type IssueType,
  type Right,
} from '../../domain/content/detail';
import {Failure} from '../../domain/failure';
import {DONE, type Outcome} from '../../domain/outcome';
import {runEdit} from '../edit/editStore';
import {placeInMyWork} from '../myWork/corrections';
import {knownItemsOfContent} from '../projectItem/heldItems';
import {rereadAfterWorkflows} from '../projectItem/sync/reread';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';
import {storeContentSnapshot, fetchContent} from './contentDetail';
import {relations} from './relations';

interface ContentEdit {
  aspect: Right;
  send(): Promise<ContentSnapshot>;
  isApplied(content: Content): boolean;
}

function editContent(
  account: Account,
  {id}: Content,
  {aspect, send, isApplied}: ContentEdit,
): Promise<Outcome<ContentSnapshot>> {
  async function accept(snapshot: ContentSnapshot) {
    await storeContentSnapshot(account, snapshot);
    if (aspect === 'assignees' || aspect === 'state') {
      await placeInMyWork(account, snapshot);
    }
  }

  /** What GitHub holds is shown even where it falls short of the edit. */
  async function ifApplied(snapshot: ContentSnapshot) {
    if (isApplied(snapshot.content)) {
      return snapshot;
    }
    await accept(snapshot);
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
    readBack: async () => ifApplied(await fetchContent(account, id)),
    apply: accept,
  });
}

const editList = (account: Account, content: Content, change: ListChange) =>
  editContent(account, content, {
    aspect: change.list,
    send: () => sendListChange(account.github, content, change),
    isApplied: edited =>
      change.ids.every(
        id =>
          edited[change.list].some(held => held.id === id) === change.isAdding,
      ),
  });

/** Sends the difference from `seen`, so that what others added or removed meanwhile stands. */
export async function setListed(
  account: Account,
  seen: Content,
  list: ListChange['list'],
  wantedIds: string[],
): Promise<Outcome> {
  if (list === 'assignees' && wantedIds.length > MAX_ASSIGNEES) {
    const failure = new Failure(
      'rejected',
      `GitHub allows at most ${MAX_ASSIGNEES} assignees.`,
    );
    toastsOf(account.app).showFailure(failure);
    return {ok: false, failure};
  }
  const seenIds = seen[list].map(({id}) => id);
  // Removals go first, to make room below the limit.
  const changes = [
    {list, isAdding: false, ids: seenIds.filter(id => !wantedIds.includes(id))},
    {list, isAdding: true, ids: wantedIds.filter(id => !seenIds.includes(id))},
  ];
  for (const change of changes.filter(({ids}) => ids.length > 0)) {
    const outcome = await editList(account, seen, change);
    if (!outcome.ok) {
      return outcome;
    }
  }
  return DONE;
}

export const setMilestone = (
  account: Account,
  content: Content,
  milestoneId: string | undefined,
) =>
  editContent(account, content, {
    aspect: 'milestone',
    send: () =>
      updateContent(account.github, content, {
        milestoneId: milestoneId ?? null,
      }),
    isApplied: ({milestone}) => milestone?.id === milestoneId,
  });

export const setIssueType = (
  account: Account,
  issue: Content,
  type: IssueType | undefined,
) =>
  editContent(account, issue, {
    aspect: 'issueType',
    send: () => updateIssueType(account.github, issue, type?.id ?? null),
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
    rereadAfterWorkflows(
      account,
      await knownItemsOfContent(account, content.id),
    );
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
