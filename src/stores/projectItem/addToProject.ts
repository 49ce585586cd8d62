import {addProjectItem} from '../../api/github/projectItem/creation';
import type {ItemRecords} from '../../api/github/projectItem/itemMapping';
import {fetchItemsById} from '../../api/github/projectItem/items';
import {
  fetchMemberships,
  searchMemberships,
} from '../../api/github/projectItem/memberships';
import {CLOCK_TOLERANCE_MS} from '../../api/github/transport/failures';
import type {Content} from '../../domain/content';
import {toFailure} from '../../domain/failure';
import type {ProjectItem, ProjectSummary} from '../../domain/project';
import {isSince} from '../../domain/standUp/history';
import {fetchContent} from '../content/contentDetail';
import {defineStep, runStep, type Step, type StepMaker} from '../edit';
import type {BulkReport, BulkRow} from '../edit/bulkRun';
import {runBulk} from '../edit/bulkStore';
import {recordsOf} from '../records/recordStore';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';
import {storeAddedItems} from './heldItems';
import {archiveStep} from './itemEdits';
import {undoAddStep} from './membershipEdits';
import {memberships} from './memberships';
import {projectSync} from './sync/projectSync';

interface Addition {
  projectId: string;
  contentId: string;
  /** It was just created, and so is in no project. */
  isNew?: boolean;
  /** What to do with the item once it is there. */
  stepsFor?(item: ProjectItem): Step[];
}

/** It has no item if GitHub says that the content is there, but not yet where. */
type Added = Partial<ItemRecords> & {wasPresent: boolean};

/** Adds an issue or pull request to a project, or brings it back from the archive. */
export const addStep: StepMaker<Addition, Added> = defineStep({
  target: ({contentId}) => ({
    id: contentId,
    aspect: 'projects',
    isAddition: true,
  }),

  async plan(account, {projectId, contentId, isNew, stepsFor}) {
    const {github} = account;
    const records = recordsOf(account);
    const isHere = (item: {projectId: string}) => item.projectId === projectId;

    // GitHub lists only the projects of the repository's owner.
    const findListed = async () =>
      (await fetchMemberships(github, contentId)).items.find(isHere);

    async function search() {
      const content =
        records.contents.get(contentId) ??
        (await fetchContent(account, contentId)).content;
      return (await searchMemberships(github, content, [projectId])).find(
        isHere,
      );
    }

    async function findExisting(): Promise<ItemRecords | undefined> {
      const address = (await findListed()) ?? (await search());
      const found =
        address && (await fetchItemsById(github, projectId, [address.id]));
      return found?.items.length ? found : undefined;
    }

    // A repeat answers just like an addition, so it is asked about beforehand.
    const listed = !isNew && (await findListed().catch(() => undefined));
    const added = (found?: ItemRecords, isKnown = false): Added => ({
      ...found,
      wasPresent: (!!listed || isKnown) && !found?.items[0]?.archived,
    });

    const plannedAt = github.toGitHubTime(Date.now()) - CLOCK_TOLERANCE_MS;

    return {
      async send(client) {
        try {
          const reply = await addProjectItem(client, {projectId, contentId});
          return added(
            reply,
            reply.items.some(({id}) => records.items.has(id)),
          );
        } catch (error) {
          if (/already exists/i.test(toFailure(error).message)) {
            return added(await findExisting(), true);
          }
          throw error;
        }
      },
      async readBack() {
        const found = await findExisting();
        return found && added(found);
      },
      readBackLags: true,
      async apply(reply) {
        await storeAddedItems(account, reply);
        if (!reply.items) {
          loaderOf(account, projectSync, projectId).load('changed');
        }
      },
      followUps: ({items = []}) =>
        items
          // A retry leaves alone a new item that someone has archived since the first try.
          .filter(item => !(isNew && item.archived))
          .flatMap(item => [
            ...(item.archived ? [archiveStep({item, archived: false})] : []),
            ...(stepsFor?.(item) ?? []),
          ]),
      // Undo of the follow-up puts a restored item back in the archive.
      inverseOf: ({wasPresent, items: [item] = []}: Added) =>
        item &&
        !wasPresent &&
        !item.archived &&
        isSince(item.createdAt, plannedAt)
          ? undoAddStep(item)
          : undefined,
    };
  },
});

export async function addToProject(
  account: Account,
  {id: projectId, title}: ProjectSummary,
  contentId: string,
) {
  const outcome = await runStep(account, addStep({projectId, contentId}));
  if (outcome.ok) {
    const verdict = outcome.value.wasPresent ? 'Already in' : 'Added to';
    toastsOf(account).show({message: `${verdict} ${title}`});
    // The new card needs the project's fields.
    await loaderOf(account, memberships, contentId).load('changed');
  }
  return outcome;
}

const isRepeat = ({
  result: {
    steps: [first],
  },
}: BulkRow) => first?.status === 'done' && (first.value as Added).wasPresent;

/** `onDone` gets the ids of the contents that are in the project now. */
export function addAllToProject(
  account: Account,
  {id: projectId, title: projectTitle}: ProjectSummary,
  contents: Content[],
  onDone?: (contentIds: string[]) => void,
): Promise<BulkReport> {
  function summarize({updated, total}: BulkReport): string {
    const present = contents.filter(({id}) =>
      updated.some(row => row.intent.id === id && isRepeat(row)),
    );
    const numbers = present.map(({number}) => `#${number}`).join(', ');
    const repeats = `. ${numbers} ${present.length === 1 ? 'was' : 'were'} already in the project`;
    return `${updated.length - present.length} of ${total} added${numbers && repeats}`;
  }
  const intents = contents.map(({id, title}) => ({
    id,
    title,
    projectTitle,
    steps: [addStep({projectId, contentId: id})],
  }));
  return runBulk(account, intents, {summarize, onDone, undoDetail: 'Removed'});
}
