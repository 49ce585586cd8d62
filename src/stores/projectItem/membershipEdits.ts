import {issueFieldWrite} from '../../api/github/projectItem/itemChanges';
import {fetchItemsById} from '../../api/github/projectItem/items';
import {
  fetchMemberships,
  convertDraftToIssue,
  deleteProjectItem,
} from '../../api/github/projectItem/memberships';
import {writeTogether} from '../../api/github/transport/batch';
import type {IssueValue} from '../../domain/content/detail';
import type {Outcome} from '../../domain/outcome';
import type {ProjectItem, ProjectSummary} from '../../domain/project';
import {isSameValue} from '../../domain/project/fieldValues';
import type {FieldChange} from '../../domain/projectItem/itemChange';
import {runEdit} from '../edit/editStore';
import {correctAssigned} from '../myWork/corrections';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';
import {addToProject} from './addToProject';
import {storeAddedItems, storeRemovedItem} from './heldItems';
import {changeItem} from './itemEdits';
import {memberships} from './memberships';

const readAgain = ({github}: Account, {id, projectId}: ProjectItem) =>
  fetchItemsById(github, projectId, [id]);

const acceptIssueValue = (
  account: Account,
  issueId: string,
  {field, value}: IssueValue,
) =>
  loaderOf(account, memberships, issueId).update(known => ({
    ...known,
    issueValues: known.issueValues.map(held =>
      held.field.id === field.issueFieldId ? {...held, value} : held,
    ),
  }));

export async function setItemField(
  account: Account,
  change: FieldChange,
): Promise<Outcome> {
  const outcome = await changeItem(account, change);
  if (outcome.ok && change.field.issueFieldId && change.item.contentId) {
    await acceptIssueValue(account, change.item.contentId, change);
  }
  return outcome;
}

/** Sets an organization's field that none of the issue's projects shows. */
export const setIssueField = (
  account: Account,
  issueId: string,
  wanted: IssueValue,
) =>
  runEdit(account, {
    targets: [{id: issueId, aspect: wanted.field.id}],
    async send() {
      const write = issueFieldWrite(issueId, wanted.field.id, wanted.value);
      const [refusal] = await writeTogether(account.github, [write]);
      if (refusal) {
        throw refusal;
      }
      return wanted;
    },
    async readBack() {
      const {issueValues} = await fetchMemberships(account.github, issueId);
      const found = issueValues.find(({field}) => field.id === wanted.field.id);
      return isSameValue(found?.value, wanted.value) ? wanted : undefined;
    },
    apply: confirmed => acceptIssueValue(account, issueId, confirmed),
  });

/** An issue or pull request lives on outside the project. A draft is deleted. */
export const removeFromProject = (account: Account, item: ProjectItem) =>
  runEdit(account, {
    targets: [{id: item.id, aspect: 'archived'}],
    send: () => deleteProjectItem(account.github, item).then(() => item),
    readBack: async () =>
      (await readAgain(account, item)).goneIds.length > 0 ? item : undefined,
    apply: removed => storeRemovedItem(account, removed),
  });

/** The item keeps its place and values, and gets the new issue as its content. */
export const convertDraft = (
  account: Account,
  item: ProjectItem,
  repositoryId: string,
) =>
  runEdit(account, {
    targets: [{id: item.contentId ?? item.id, aspect: 'state'}],
    send: () => convertDraftToIssue(account.github, item, repositoryId),
    async readBack() {
      const found = await readAgain(account, item);
      return found.items[0]?.type === 'issue' ? found : undefined;
    },
    async apply(converted) {
      await storeAddedItems(account, converted);
      await Promise.all(
        converted.contents.map(issue => correctAssigned(account, issue)),
      );
    },
  });

export async function joinProject(
  account: Account,
  contentId: string,
  project: ProjectSummary,
) {
  const toasts = toastsOf(account.app);
  const outcome = await addToProject(account, project.id, contentId);
  if (outcome.ok) {
    const verdict = outcome.value.wasPresent ? 'Already in' : 'Added to';
    toasts.show({message: `${verdict} ${project.title}`});
    // The new card needs the project's fields.
    await loaderOf(account, memberships, contentId).load('changed');
  } else {
    toasts.showFailure(outcome.failure);
  }
  return outcome;
}
