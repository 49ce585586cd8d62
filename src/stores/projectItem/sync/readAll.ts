import {createWalk, type Walk} from '../../../api/github/projectItem/walk';
import type {Position} from '../../../api/github/transport/paging';
import {union} from '../../../domain/lists';
import {
  ONE_LANE,
  type FirstLoadPlan,
} from '../../../domain/projectItem/firstLoadPlan';
import type {ItemStamp} from '../../../domain/projectItem/syncStrategy';
import type {ProjectRows} from './projectRows';
import {sweep} from './sweep';

/** The plan's size may be old. With the latest, a walk would stop a row short after one that it passed was removed. */
const sizeAtStartOf = ({totals}: Walk) => totals[0] ?? Infinity;

interface Options {
  plan?: FirstLoadPlan;
  /** The walk from the top, if it has come some way. */
  head?: Walk;
  /** The head walk goes on once it has these. The others start at once. */
  firstRows?: Promise<unknown>;
  /** The head walk has come to a further cursor. */
  onProgress?(): void;
}

/** Reads every row in full. Each page shows as it arrives, in its place in the order. */
export async function readAll(
  rows: ProjectRows,
  {plan = ONE_LANE, head = createWalk(), firstRows, onProgress}: Options = {},
): Promise<void> {
  const upperMiddle = createWalk();
  const lowerMiddle = createWalk({isBackward: true});
  const tail = createWalk({isBackward: true});
  const walks = [head, upperMiddle, lowerMiddle, tail];
  const skipped: ItemStamp[] = [];
  const listed = () => union(...walks.map(({ids}) => ids));
  const showPage = () => rows.putFirst(listed());

  function headShare(): number {
    if (plan.hasMiddle) {
      return plan.tail;
    }
    return plan.tail > 0 ? sizeAtStartOf(head) - plan.tail : Infinity;
  }

  async function readHead(): Promise<void> {
    await firstRows;
    await head.advance(headShare, rows.readPage, () => {
      showPage();
      if (!head.hasEnded) {
        onProgress?.();
      }
    });
  }

  async function skipPage(from: Position, size: number) {
    const page = await rows.listPage(from, size);
    skipped.push(...page.stamps);
    return page;
  }

  /** Lists its way past an end's rows, and reads on to the middle. */
  async function readMiddle(walk: Walk, round: (half: number) => number) {
    const half = () => round(sizeAtStartOf(walk) / 2);
    await walk.advance(() => plan.tail, skipPage);
    await walk.advance(half, rows.readPage, showPage);
  }

  await Promise.all([
    readHead(),
    plan.hasMiddle && readMiddle(upperMiddle, Math.ceil),
    plan.hasMiddle && readMiddle(lowerMiddle, Math.floor),
    tail.advance(() => plan.tail, rows.readPage, showPage),
  ]);

  // Items that came, went or moved meanwhile can slip past the walks.
  const ids = listed();
  const lastTotals = walks.flatMap(({totals}) => totals.slice(-1));
  if (lastTotals.some(total => total !== ids.length)) {
    return sweep(rows, ids.length);
  }
  await rows.readById(rows.pickChanged(skipped));
  await rows.reconcile(ids);
}
