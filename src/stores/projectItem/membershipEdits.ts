import type {ItemRecords} from '../../api/github/projectItem/itemMapping';
import {fetchItemsById} from '../../api/github/projectItem/items';
import {
  convertDraftToIssue,
  deleteProjectItem,
} from '../../api/github/projectItem/memberships';
import type {Entry, ProjectItem} from '../../domain/project';
import {
  defineStep,
  runIntent,
  runStep,
  toastWithUndo,
  type StepMaker,
} from '../edit';
import {correctAssigned} from '../myWork/corrections';
import type {Account} from '../scope';
import {itemTarget, storeAddedItems, storeRemovedItem} from './heldItems';
import {archiveStep} from './itemEdits';

const readAgain = ({github}: Account, {id, projectId}: ProjectItem) =>
  fetchItemsById(github, projectId, [id]);

const setArchived =
  (archived: boolean) =>
  async (account: Account, {item, project}: Entry) => {
    const steps = [archiveStep({item, archived})];
    const result = await runIntent(account, {steps});
    if (!result.failure) {
      toastWithUndo(account, result, {
        message: `${archived ? 'Archived in' : 'Restored to'} ${project.title}`,
      });
    }
  };

export const archiveEntry = setArchived(true);
export const restoreEntry = setArchived(false);

/** An issue or pull request lives on outside the project. A draft is deleted. */
export const removalStep: StepMaker<ProjectItem, true> = defineStep({
  target: item => itemTarget(item, 'archived'),
  plan: (account, item) => ({
    send: github => deleteProjectItem(github, item).then(() => true),
    readBack: async () =>
      (await readAgain(account, item)).goneIds.length > 0 || undefined,
    apply: () => storeRemovedItem(account, item),
  }),
});

export const removeFromProject = (account: Account, item: ProjectItem) =>
  runStep(account, removalStep(item));

type Conversion = {item: ProjectItem; repositoryId: string};

/** The item keeps its place and values, and gets the new issue as its content. */
const conversionStep: StepMaker<Conversion, ItemRecords> = defineStep({
  target: ({item}) => ({
    id: item.contentId ?? item.id,
    aspect: 'state',
    relatedIds: [item.id],
  }),
  plan: (account, {item, repositoryId}) => ({
    send: github => convertDraftToIssue(github, item, repositoryId),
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
  }),
});

export const convertDraft = (
  account: Account,
  item: ProjectItem,
  repositoryId: string,
) => runStep(account, conversionStep({item, repositoryId}));
