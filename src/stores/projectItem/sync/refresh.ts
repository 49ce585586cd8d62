import {fetchContentRows} from '../../../api/github/content/contentRows';
import {fetchProjectStamp} from '../../../api/github/project/project';
import {LARGEST_PAGE} from '../../../api/github/transport/paging';
import {isAccessBlocked, isInconclusive} from '../../../domain/failure';
import {union} from '../../../domain/lists';
import {
  checkpointsOf,
  chooseStrategy,
  type ProjectStamp,
  type ProjectSync,
  type Situation,
} from '../../../domain/projectItem/syncStrategy';
import {recordsOf} from '../../records/recordStore';
import {rowsInView, type FetchContext} from '../../resource';
import type {Account} from '../../scope';
import {itemLoadsOf} from './itemLoads';
import {
  applyRecentChanges,
  rereadFrom,
  listRecentChanges,
} from './recentChanges';

type Context = FetchContext<ProjectSync>;

const FEW_PROJECTS = 5;
const PROMINENT_SHARE = 1 / 4;

/** Gives the checkpoints of a read that begins now, once it has ended. */
export function checkpointsFromNow({github}: Account) {
  const at = Date.now();
  return (stamp: ProjectStamp, isStampExplained?: boolean) =>
    checkpointsOf(
      stamp,
      {at, atOnGitHub: github.toGitHubTime(at), tookMs: Date.now() - at},
      isStampExplained,
    );
}

function isProminent(projectId: string, context: Context): boolean {
  const shownIds = context.visibleKeys();
  const rows = rowsInView(context.account);
  const rowCountIn = (ids: unknown[]) =>
    rows.filter(row => ids.includes(row.projectId)).length;
  return (
    shownIds.length <= FEW_PROJECTS ||
    rowCountIn([projectId]) / rowCountIn(shownIds) >= PROMINENT_SHARE
  );
}

async function rereadRowsInView(
  projectId: string,
  {account, screenful, put}: Context,
): Promise<void> {
  const {contents} = recordsOf(account);
  const ids = rowsInView(account)
    .flatMap(row => (row.projectId === projectId && row.contentId) || [])
    .filter(id => contents.get(id)?.kind !== 'draft');
  put(await fetchContentRows(screenful, union(ids)));
}

/** Brings a fully loaded project up to date, in the way that `chooseStrategy` says. */
export async function refreshProject(
  projectId: string,
  previous: ProjectSync,
  context: Context,
): Promise<ProjectSync> {
  const {account, reason, previousNotice: hole} = context;
  const {checked, listed} = previous;
  const loads = itemLoadsOf(projectId, context);
  const checkpointsAt = checkpointsFromNow(account);
  const choose = (learnt?: Pick<Situation, 'stamp' | 'changes'>) =>
    chooseStrategy(previous, {
      ...learnt,
      reason,
      now: Date.now(),
      isProminent: isProminent(projectId, context),
      hasHoles: !!hole && (isInconclusive(hole) || isAccessBlocked(hole)),
    });

  async function readChanges() {
    const recent = await listRecentChanges(projectId, checked, context);
    const [changes] = await Promise.all([
      applyRecentChanges(recent, checked, loads, context),
      rereadRowsInView(projectId, context),
    ]);
    return {stamp: recent.project, changes};
  }

  const count = loads.unarchivedIds().length;
  const sweep = () =>
    Promise.all([
      loads.sweep(count, {
        rereadFrom: rereadFrom(account, listed ?? checked),
      }),
      loads.readFields(),
    ]);

  // Of several projects, one request tells which have changed at all.
  if (reason !== 'pull' && context.visibleKeys().length > 1) {
    const stamp = await fetchProjectStamp(context.screenful, projectId);
    if (choose({stamp}) === 'nothing') {
      await rereadRowsInView(projectId, context);
      context.keepNotice();
      return previous;
    }
  }

  const sweepsAtOnce = reason === 'pull' && choose() === 'reread';
  if (sweepsAtOnce && count <= LARGEST_PAGE) {
    const [stamp] = await Promise.all([
      loads.readFields(),
      loads.pageThrough(),
    ]);
    return {...previous, ...checkpointsAt(stamp), readInFullAt: Date.now()};
  }

  const [learnt] = await Promise.all([readChanges(), sweepsAtOnce && sweep()]);
  const strategy = sweepsAtOnce ? 'reread' : choose(learnt);
  const reached = () =>
    checkpointsAt(learnt.stamp, learnt.changes.explainsStamp);
  if (strategy === 'nothing' || strategy === 'changes') {
    context.keepNotice();
    return {...previous, checked: reached().checked};
  }
  if (!sweepsAtOnce) {
    await sweep();
  }
  const swept = {...previous, ...reached()};
  if (strategy === 'sweep') {
    return swept;
  }
  context.complete(swept);
  await loads.pageThrough();
  return {...swept, readInFullAt: Date.now()};
}
