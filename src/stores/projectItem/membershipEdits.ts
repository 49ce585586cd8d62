import type {ItemRecords} from '../../api/github/projectItem/itemMapping';
import {fetchItemsById} from '../../api/github/projectItem/items';
import {
  convertDraftToIssue,
  deleteProjectItem,
} from '../../api/github/projectItem/memberships';
import {WORKFLOW_LOGIN} from '../../domain/content';
import {Failure} from '../../domain/failure';
import type {Entry, ProjectItem} from '../../domain/project';
import {statusFieldOf} from '../../domain/project/fields';
import {fetchTimeline} from '../content/timeline';
import {
  defineStep,
  runIntent,
  runStep,
  toastWithUndo,
  type StepMaker,
} from '../edit';
import {correctAssigned} from '../myWork/corrections';
import {recordsOf} from '../records/recordStore';
import type {Account} from '../scope';
import {itemTarget, storeAddedItems, storeRemovedItem} from './heldItems';
import {archiveStep} from './itemEdits';
import {fetchItem} from './sync/reread';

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
const removalStep: StepMaker<ProjectItem, true> = defineStep({
  target: item => itemTarget(item, 'archived'),
  expected: ({projectId}) => ({of: 'membership', projectId, value: 'removed'}),
  plan: (account, item) => ({
    send: github => deleteProjectItem(github, item).then(() => true),
    readBack: async () =>
      (await readAgain(account, item)).goneIds.length > 0 || undefined,
    apply: () => storeRemovedItem(account, item),
  }),
});

/** Whether someone has given a new item a value, which removing it would erase. */
async function isInUse(account: Account, item: ProjectItem) {
  const {
    fieldValues,
    contentId = '',
    projectId,
  } = await fetchItem(account, item);
  const project = recordsOf(account).projects.get(projectId);
  if (!project) {
    return true;
  }
  const filled = project.fields.filter(
    ({id, issueFieldId}) => fieldValues[id] && !issueFieldId,
  );
  if (filled.length !== 1 || filled[0] !== statusFieldOf(project)) {
    return filled.length > 0;
  }
  // A workflow may give every new item a status.
  const mover = (await fetchTimeline(account, contentId))?.statusEvents
    .filter(event => event.projectId === projectId)
    .at(-1)?.by;
  return ![undefined, WORKFLOW_LOGIN, account.viewer.login].includes(mover);
}

export const undoAddStep: StepMaker<ProjectItem, true> = defineStep({
  target: item => removalStep(item).target,
  async plan(account, item) {
    if (await isInUse(account, item)) {
      throw new Failure('changedSince');
    }
    return removalStep(item).kind.plan(account, item);
  },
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
