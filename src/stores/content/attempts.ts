import {
  fetchNewestDrafts,
  fetchNewestIssues,
  addDraftIssue,
  createIssue,
} from '../../api/github/projectItem/creation';
import type {ItemRecords} from '../../api/github/projectItem/itemMapping';
import {fetchItemsById} from '../../api/github/projectItem/items';
import {required} from '../../api/github/transport/answer';
import type {GitHubClient} from '../../api/github/transport/client';
import {cleanTitle} from '../../domain/content/itemText';
import type {Attempt, NewItem} from '../../domain/content/unsaved';
import {toFailure} from '../../domain/failure';
import {entriesOf} from '../records/entries';
import {recordsOf} from '../records/recordStore';
import type {Account} from '../scope';

/** A draft is created in its project. An issue has yet to be added. */
export type Made = {issueId: string} | {draft: ItemRecords};

const CLOCK_DRIFT_MS = 10 * 60_000;

/** If GitHub answers but can't list the issues, those on this device have to do. */
export async function lastNumberIn(account: Account, repositoryId: string) {
  const issues = await fetchNewestIssues(account.github, repositoryId).catch(
    error => {
      if (!toFailure(error).facts.path) {
        throw error;
      }
      const {contents} = recordsOf(account);
      return [...contents.values()].filter(
        ({repository}) => repository?.id === repositoryId,
      );
    },
  );
  return Math.max(0, ...issues.map(({number = 0}) => number));
}

/** Notes what exists now, so that nothing older is ever taken for this attempt. */
export async function prepareAttempt(
  account: Account,
  {editor: _editor, ...item}: NewItem,
): Promise<Attempt> {
  const title = cleanTitle(item.title);
  const afterNumber = item.repository
    ? await lastNumberIn(account, item.repository.id)
    : 0;
  return {
    ...item,
    title,
    sentAt: Date.now(),
    afterNumber,
    namesakeIds: entriesOf(
      recordsOf(account),
      item.projectId ? [item.projectId] : [],
    )
      .filter(({content}) => content?.title === title)
      .map(entry => entry.item.id),
  };
}

export async function sendAttempt(
  github: GitHubClient,
  {projectId, repository, title, body, issueTemplate}: Attempt,
): Promise<Made> {
  return repository
    ? {
        issueId: await createIssue(github, {
          repositoryId: repository.id,
          title,
          body,
          issueTemplate,
        }),
      }
    : {
        draft: await addDraftIssue(github, {
          projectId: required(projectId),
          title,
          body,
        }),
      };
}

/** The id of the issue that the viewer opened with that title, after that number. */
export async function findNewIssue(
  {github, viewer}: Account,
  {
    repositoryId,
    title,
    afterNumber,
  }: {repositoryId: string} & Pick<Attempt, 'title' | 'afterNumber'>,
): Promise<string | undefined> {
  const issues = await fetchNewestIssues(github, repositoryId, afterNumber);
  return issues.find(
    found =>
      found.number > afterNumber &&
      found.firstTitle === title &&
      found.author?.login === viewer.login,
  )?.id;
}

/** What the attempt made, if GitHub shows it. */
export async function findAttempt(
  account: Account,
  attempt: Attempt,
): Promise<Made | undefined> {
  const {github, viewer} = account;
  const {repository, title, afterNumber, issueId} = attempt;
  if (issueId) {
    return {issueId};
  }
  if (repository) {
    const foundId = await findNewIssue(account, {
      repositoryId: repository.id,
      title,
      afterNumber,
    });
    return foundId ? {issueId: foundId} : undefined;
  }
  const projectId = required(attempt.projectId);
  const itemId =
    attempt.itemId ??
    (await fetchNewestDrafts(github, projectId)).find(
      found =>
        found.title === title &&
        found.creator?.login === viewer.login &&
        Date.parse(found.createdAt) >
          github.toGitHubTime(attempt.sentAt) - CLOCK_DRIFT_MS &&
        !attempt.namesakeIds.includes(found.itemId),
    )?.itemId;
  const draft = itemId && (await fetchItemsById(github, projectId, [itemId]));
  return draft && draft.items.length > 0 ? {draft} : undefined;
}
