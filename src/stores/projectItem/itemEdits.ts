import {
  updateArchived,
  updateItemPosition,
} from '../../api/github/projectItem/itemChanges';
import {fetchPredecessor} from '../../api/github/projectItem/position';
import {monotonicNow} from '../../domain/clock';
import {Failure} from '../../domain/failure';
import {placeAfter, predecessorIn, reinsert} from '../../domain/lists';
import type {ProjectItem} from '../../domain/project';
import type {
  ArchiveChange,
  ItemChange,
} from '../../domain/projectItem/itemChange';
import type {Position} from '../../domain/projectItem/slots';
import {MAX_LAG_MS} from '../../domain/projectItem/syncStrategy';
import {defineStep, type Step, type StepMaker} from '../edit';
import {recordsOf} from '../records/recordStore';
import {perScope, type Account} from '../scope';
import {fieldStep} from './fieldEdits';
import {confirmedItemOf, itemTarget} from './heldItems';
import {changeOrder} from './sync/localOrder';
import {fetchItem} from './sync/reread';

export const orderOf = (account: Account, {projectId}: ProjectItem) =>
  recordsOf(account).orders.get(projectId) ?? [];

interface Archiving extends ArchiveChange {
  /** The project's order before the item was archived, since a refresh drops it from there. */
  formerOrder?: readonly string[];
}

export const archiveStep: StepMaker<Archiving, true> = defineStep({
  target: ({item}) => itemTarget(item, 'archived'),

  expected: ({item: {projectId}, archived}) => ({
    of: 'membership',
    projectId,
    value: archived ? 'archived' : 'listed',
  }),

  plan: (account, {item, archived, formerOrder = []}) => ({
    send: github => updateArchived(github, item, archived).then(() => true),
    readBack: async () =>
      (await fetchItem(account, item)).archived === archived || undefined,
    async apply() {
      recordsOf(account).amendItem(item, held => ({...held, archived}));
      if (!archived) {
        await changeOrder(account, item.projectId, ids =>
          reinsert(ids, item.id, formerOrder),
        );
      }
    },
    inverse:
      confirmedItemOf(account, item).archived === archived
        ? undefined
        : archiveStep({
            item,
            archived: !archived,
            formerOrder: orderOf(account, item),
          }),
  }),
});

interface Placing extends Position {
  item: ProjectItem;
  /** For Undo: where the move to take back put the item. */
  onlyIf?: Position;
  /** The project's order when the move was asked for, since an item archived meanwhile drops out of it. */
  formerOrder?: readonly string[];
}

/** When this device moved items away from places, where a lagging list may still show them. */
const formerPlacesOf = perScope((_: Account) => new Map<string, number>());

/** By item id, the place that this device last sent. */
const sentPlacesOf = perScope((_: Account) => new Map<string, string | null>());

/** Moves an item behind another, or to the top by null. */
export const positionStep: StepMaker<Placing, true> = defineStep({
  // A position refers to other items, so a project's moves keep their order.
  target: ({item}) => ({
    ...itemTarget(item, 'position', item.projectId),
    sharedValue: `${item.projectId} order`,
  }),

  expected: () => ({of: 'unverifiable', name: 'place'}),

  expectPosition: ({afterId}) => ({afterId}),

  async plan(account, {item, afterId, onlyIf, formerOrder}) {
    const formerPlaces = formerPlacesOf(account);
    const placeKey = (id: string | null) => `${item.id} ${id}`;
    const wasJustLeft = (id: string | null) =>
      monotonicNow() - (formerPlaces.get(placeKey(id)) ?? -Infinity) <
      MAX_LAG_MS;
    const fetchPlace = () =>
      fetchPredecessor(
        account.github,
        item,
        placeAfter(orderOf(account, item), item.id, afterId),
      );
    const order = orderOf(account, item);
    const former = predecessorIn(
      formerOrder?.includes(item.id)
        ? reinsert(order, item.id, formerOrder)
        : order,
      item.id,
    );
    if (onlyIf) {
      const listed = await fetchPredecessor(
        account.github,
        item,
        orderOf(account, item),
      );
      const isUntouched =
        listed === undefined ||
        listed === onlyIf.afterId ||
        wasJustLeft(listed);
      if (
        !isUntouched ||
        sentPlacesOf(account).get(item.id) !== onlyIf.afterId
      ) {
        throw new Failure('changedSince');
      }
    }
    return {
      async send(github): Promise<true> {
        sentPlacesOf(account).set(item.id, afterId);
        await updateItemPosition(github, item, afterId);
        return true;
      },
      readBack: async () =>
        (!wasJustLeft(afterId) && (await fetchPlace()) === afterId) ||
        undefined,
      readBackLags: true,
      apply() {
        formerPlaces.set(placeKey(former ?? null), monotonicNow());
        return changeOrder(account, item.projectId, ids =>
          placeAfter(ids, item.id, afterId),
        );
      },
      inverse:
        former === undefined || former === afterId
          ? undefined
          : positionStep({item, afterId: former, onlyIf: {afterId}}),
    };
  },
});

export const itemStep = (change: ItemChange): Step =>
  'field' in change ? fieldStep(change) : archiveStep(change);
