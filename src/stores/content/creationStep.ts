import {required} from '../../api/github/transport/answer';
import {isSameText} from '../../domain/content/itemText';
import {hasContentProperties} from '../../domain/content/newProperties';
import type {Attempt, NewItem, UnsavedItem} from '../../domain/content/unsaved';
import {Failure} from '../../domain/failure';
import type {ProjectItem} from '../../domain/project';
import {
  defineStep,
  nothingToSend,
  type PlannedStep,
  type StepMaker,
} from '../edit';
import {lookForWrite, sendNoted} from '../edit/sendOnce';
import {projectFields} from '../project/projectFields';
import {addStep} from '../projectItem/addToProject';
import {storeAddedItems} from '../projectItem/heldItems';
import {recordsOf} from '../records/recordStore';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import type {UnsentSlot} from '../unsentKind';
import {findAttempt, prepareAttempt, sendAttempt, type Made} from './attempts';
import {formProjectStep} from './formProjects';
import {newFieldSteps, newPropertiesStep} from './newProperties';

export interface Creation {
  /** Keeps the text, and the attempt, until everything is done. */
  slot: UnsentSlot<UnsavedItem>;
  wanted: NewItem;
  /** Answers `resend`: send a draft again, although the first may exist unseen. */
  mayResend?: boolean;
  /** Answers `firstTry`: finish what it made, also give that the new text, or leave it and make another. */
  firstTry?: 'finish' | 'update' | 'leave';
}

const QUESTIONS = ['resend', 'firstTry'] as const;
type Question = (typeof QUESTIONS)[number];

const ask = (code: Question, message: string) =>
  new Failure('rejected', message, {code});

/** What only the person can decide, if that is why creating stopped. */
export const questionIn = (failure?: Failure): Question | undefined =>
  QUESTIONS.find(question => question === failure?.facts.code);

async function fetchProjectOnce(account: Account, projectId: string) {
  const {projects} = recordsOf(account);
  if (!projects.has(projectId)) {
    await loaderOf(account, projectFields, projectId).load('open');
  }
  return projects.get(projectId);
}

/** "orbit/app, for Orbit 2.0", or whichever of the two it has. */
async function destinationOf(
  account: Account,
  {projectId, repository}: Attempt,
) {
  const project =
    projectId &&
    ((await fetchProjectOnce(account, projectId))?.title ?? 'another project');
  return [repository?.nameWithOwner, project].filter(Boolean).join(', for ');
}

const isSameItem = (one: NewItem, other: NewItem) =>
  isSameText(one, other) &&
  one.projectId === other.projectId &&
  one.repository?.id === other.repository?.id;

/** What an earlier attempt made. Throws a question where the person has to choose. */
async function findEarlier(
  account: Account,
  earlier: Attempt,
  {wanted, mayResend, firstTry}: Creation,
): Promise<Made | undefined> {
  const made = await lookForWrite(account, () => findAttempt(account, earlier));
  if (made && !firstTry && !isSameItem(earlier, wanted)) {
    const destination = await destinationOf(account, earlier);
    throw ask('firstTry', `“${earlier.title}” was created in ${destination}.`);
  }
  // A repository's list of issues is current. A project's list can lag by minutes.
  if (!made && !earlier.repository && !mayResend) {
    const destination = await destinationOf(account, earlier);
    throw ask(
      'resend',
      earlier.itemId
        ? `The first try made the draft, but it has left ${destination}, perhaps as an issue.`
        : `GitHub never confirmed the first try and doesn’t list the draft in ${destination}, but its lists can lag by minutes.`,
    );
  }
  return made;
}

interface Result {
  attempt: Attempt;
  made: Made;
  contentId: string;
  projectId?: string;
}

/** Makes the issue or draft, unless an earlier attempt did. Adding it and its properties follow. */
export const creationStep: StepMaker<Creation, Result> = defineStep({
  // New items go to the end of their project, in the order entered.
  target: ({slot, wanted}) => ({
    id: slot.key,
    aspect: 'creation',
    relatedIds: [wanted.projectId],
  }),

  async plan(account, creation) {
    const {slot, wanted, firstTry} = creation;
    const earlier = slot.get()?.attempt;
    const found = earlier && (await findEarlier(account, earlier, creation));
    const attempt = found ? earlier : await prepareAttempt(account, wanted);
    // New text is then another item's, and so is the project chosen with it.
    const goal =
      firstTry === 'finish' && !isSameText(attempt, wanted) ? attempt : wanted;
    // A draft can't leave the project that it was made in.
    const {projectId} = attempt.repository ? goal : attempt;
    const {properties, formProjects = []} = goal;
    const stepsFor = (item: ProjectItem) =>
      newFieldSteps(account, item, properties);
    if (projectId && properties) {
      required(await fetchProjectOnce(account, projectId));
    }

    const resultOf = (made: Made): Result => ({
      attempt,
      made,
      projectId,
      contentId:
        'issueId' in made
          ? made.issueId
          : required(made.draft.items[0]?.contentId),
    });
    const writing: Pick<PlannedStep<Result>, 'send' | 'readBack'> = {
      send: github =>
        sendNoted({
          note: () => slot.keep({...wanted, attempt}),
          send: () => sendAttempt(github, attempt),
          withdraw: () => slot.keep({...wanted, attempt: earlier}),
        }).then(resultOf),
      async readBack() {
        const made = await findAttempt(account, attempt);
        return made && resultOf(made);
      },
    };

    return {
      ...(found ? nothingToSend(resultOf(found)) : writing),
      readBackLags: true,
      async apply({made}) {
        const kept = slot.get();
        const ids =
          'issueId' in made ? made : {itemId: made.draft.items[0]?.id};
        // After a late confirmation, the form may have moved on.
        if (kept?.attempt?.sentAt === attempt.sentAt) {
          await slot.keep({...kept, attempt: {...attempt, ...ids}});
        }
        if ('draft' in made) {
          await storeAddedItems(account, made.draft);
        }
      },
      followUps: ({made, contentId}) => [
        ...('draft' in made ? made.draft.items.flatMap(stepsFor) : []),
        ...('issueId' in made && projectId
          ? [addStep({projectId, contentId, isNew: true, stepsFor})]
          : []),
        ...(hasContentProperties(properties)
          ? [newPropertiesStep({contentId, properties})]
          : []),
        ...formProjects.map(name =>
          formProjectStep({contentId, name, chosenId: projectId}),
        ),
      ],
    };
  },
});
