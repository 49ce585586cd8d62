import {isSameText, type ItemText} from '../../domain/content/itemText';
import {
  UnsavedItemSchema,
  type Attempt,
  type NewItem,
} from '../../domain/content/unsaved';
import {Failure} from '../../domain/failure';
import {outcomeOf, valueOrThrow, type Outcome} from '../../domain/outcome';
import type {ProjectItem} from '../../domain/project';
import {unchanged} from '../../storage/format';
import {runStep} from '../edit';
import {singleFlight} from '../edit/sendOnce';
import {heldItemsOfContent} from '../projectItem/heldItems';
import type {Account} from '../scope';
import {defineUnsent} from '../unsentKind';
import {unsentTextOf} from '../unsentTextStore';
import {creationStep, type Creation} from './creationStep';
import {unsavedEditOf} from './unsavedEdits';

export const UNSAVED_ITEM_FORMAT = {
  schema: UnsavedItemSchema,
  migrations: {2: unchanged},
};

/** What stands in New issue and New draft, by `<mode>/<project id>`. */
export const unsavedItems = defineUnsent({name: 'new', ...UNSAVED_ITEM_FORMAT});

export type CreationAnswers = Pick<Creation, 'mayResend' | 'firstTry'>;

export interface Created {
  contentId: string;
  /** Missing without a project, or if something else added the new issue to it first. */
  item?: ProjectItem;
  /** An earlier try made it, and what was typed since is kept: as an edit of it, or in the form. */
  laterText?: 'inEdit' | 'inForm';
}

async function keepAsEdit(
  account: Account,
  {contentId, item}: Created,
  attempt: Attempt,
  {title, body}: ItemText,
) {
  const slot = unsavedEditOf(account, contentId);
  const begun = slot.get();
  if (begun && !isSameText(begun, {title, body})) {
    throw new Failure(
      'rejected',
      'The first try did go through, and you have begun to edit it. Save or discard that edit first.',
    );
  }
  const base = {title: attempt.title, body: attempt.body};
  const draftItemId = attempt.repository ? undefined : item?.id;
  valueOrThrow(await slot.keep({title, body, base, draftItemId}));
}

async function create(account: Account, creation: Creation): Promise<Created> {
  const {slot, wanted, firstTry} = creation;
  await unsentTextOf(account).whenLoaded;
  const earlier = firstTry === 'leave' ? undefined : slot.get()?.attempt;
  slot.keep({...wanted, attempt: earlier});

  const {attempt, contentId, projectId} = valueOrThrow(
    await runStep(account, creationStep(creation), {isQuiet: true}),
  );
  const item = heldItemsOfContent(account, contentId).find(
    held => held.projectId === projectId,
  );
  if (isSameText(attempt, wanted)) {
    await slot.discard();
    return {contentId, item};
  }
  if (firstTry === 'finish') {
    await slot.keep({...wanted, attempt: undefined});
    return {contentId, item, laterText: 'inForm'};
  }
  await keepAsEdit(account, {contentId, item}, attempt, wanted);
  await slot.discard();
  return {contentId, item, laterText: 'inEdit'};
}

const startOrJoin = singleFlight<Outcome<Created>>();

/**
 * Creates an issue, or without a repository a draft, and gives it its project
 * and properties. However often it is called with one slot, across restarts too,
 * it makes one, and finishes what is left. No toast. It may fail with a question:
 * see `questionIn`.
 */
export const createItem = (
  account: Account,
  slot: Creation['slot'],
  wanted: NewItem,
  answers?: CreationAnswers,
): Promise<Outcome<Created>> =>
  startOrJoin(account, slot.key, () =>
    outcomeOf(create(account, {slot, wanted, ...answers})),
  );
