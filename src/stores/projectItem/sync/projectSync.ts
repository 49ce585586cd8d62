import {fetchProject} from '../../../api/github/project/project';
import {LARGEST_PAGE} from '../../../api/github/transport/paging';
import {addDays, today} from '../../../domain/calendar';
import {isInconclusive, toFailure} from '../../../domain/failure';
import type {Project} from '../../../domain/project';
import {projectDirectory, projectIn} from '../../project/projectDirectory';
import {MAX_LAG_MS, recordsOf} from '../../records/recordStore';
import {defineResource, loaderOf, type FetchContext} from '../../resource';
import type {Account} from '../../scope';
import {itemLoadsOf, type ItemLoads} from './itemLoads';
import {proberOf, stampOf} from './probe';

/** How far a project has been read. The project and its items are in the record store. */
export interface ProjectSync {
  /** Every item has arrived at least once. */
  isComplete: boolean;
  /** Where an interrupted first load goes on. */
  resumeAfter?: string;
  /** While GitHub shows this stamp, nothing has changed. */
  stamp?: string;
  /** When the last complete listing began. */
  listedAt?: number;
  readInFullAt?: number;
}

type Context = FetchContext<ProjectSync>;

const FIRST_ROWS = 20;
/** Above this, GitHub's processing limit makes one lane of plain pages the faster way. */
const LARGEST_SWEPT_LOAD = 2_000;
/** Some changes, such as a renamed label, move no timestamp. */
const REREAD_AFTER_MS = 30 * 60_000;

function knownItemCount(account: Account, projectId: string) {
  const directory = loaderOf(account, projectDirectory, null).state().data;
  const held = recordsOf(account).projects.get(projectId);
  return (held ?? projectIn(directory, projectId))?.itemCount;
}

/** False if the cache lost a part of what it once held. */
function isWhole(account: Account, projectId: string): boolean {
  const {projects, orders, items, contents} = recordsOf(account);
  const isHeld = (id: string) => {
    const item = items.get(id);
    return item && (!item.contentId || contents.has(item.contentId));
  };
  return projects.has(projectId) && !!orders.get(projectId)?.every(isHeld);
}

/** Goes ahead of a sweep that takes a while, and that finds the same where a host can't filter. */
const readLatestChanges = (loads: ItemLoads) =>
  loads.readPage({query: `updated:>=${addDays(today(), -1)}`}).catch(() => {});

async function loadForFirstTime(
  loads: ItemLoads,
  count: Promise<number>,
  {previous, publish}: Context,
) {
  const pageOn = (after: string, listedIds: string[]) =>
    loads.pageThrough({listedIds, after}, resumeAfter =>
      publish({isComplete: false, resumeAfter}),
    );
  if (previous?.resumeAfter) {
    const readBefore = loads.order();
    await readLatestChanges(loads);
    try {
      await pageOn(previous.resumeAfter, readBefore);
      // What was read before the interruption may have changed since.
      return await loads.sweep(await count);
    } catch (error) {
      // A cursor that GitHub no longer takes means starting over.
      if (toFailure(error).kind !== 'rejected') {
        throw error;
      }
    }
  }
  const firstRows = loads.readPage({}, FIRST_ROWS);
  const rest = count.then(async total => {
    if (total > FIRST_ROWS + LARGEST_PAGE && total <= LARGEST_SWEPT_LOAD) {
      return loads.sweep(total, {firstRows});
    }
    const {ids, next} = await firstRows;
    return next ? pageOn(next, ids) : loads.reconcile(ids);
  });
  await Promise.all([firstRows, rest]);
}

async function catchUp(
  loads: ItemLoads,
  count: number,
  {listedAt = 0}: ProjectSync,
) {
  if (count > LARGEST_SWEPT_LOAD) {
    await readLatestChanges(loads);
  }
  // A row read just after a change can miss a second one that bears the same stamp.
  await loads.sweep(count, {doubtedFrom: listedAt - MAX_LAG_MS});
}

function completed(
  context: Context,
  project: Project,
  listedAt: number,
  readInFullAt = listedAt,
): ProjectSync {
  // The project's stamp is current while its list lags, so a recent one vouches for nothing.
  const isStampReliable =
    Date.parse(project.updatedAt) <
    context.account.github.toGitHubTime(listedAt) - MAX_LAG_MS;
  const cause = context.notice();
  const hasPassingHoles = cause && isInconclusive(cause);
  return {
    isComplete: true,
    listedAt,
    readInFullAt,
    stamp: isStampReliable && !hasPassingHoles ? stampOf(project) : undefined,
  };
}

/** A project's fields and items, by its id. */
export const projectSync = defineResource<string, ProjectSync>({
  name: 'projectSync',
  isBulky: true,
  holds: (_, wholeProjectId) => ({wholeProjectId}),

  async fetch(projectId, context) {
    const {account, github, reason, previous, put, publish, complete} = context;
    const startedAt = Date.now();
    const knownCount = knownItemCount(account, projectId);
    const loads = itemLoadsOf(projectId, context);
    const readFields = async () => {
      const project = await fetchProject(github, projectId);
      put({projects: [project]});
      return project;
    };

    if (!previous?.isComplete || !isWhole(account, projectId)) {
      const fields = readFields();
      const count = Promise.resolve(
        knownCount ?? fields.then(({itemCount}) => itemCount),
      );
      const [project] = await Promise.all([
        fields,
        count,
        fields.then(() => previous ?? publish({isComplete: false})),
        loadForFirstTime(loads, count, context),
      ]);
      // What was read before an interruption is of unknown age.
      return previous?.resumeAfter
        ? {isComplete: true, listedAt: startedAt, readInFullAt: startedAt}
        : completed(context, project, startedAt);
    }

    const count = knownCount ?? 0;
    const fitsOnePage = count <= LARGEST_PAGE;
    const isOld = startedAt - (previous.readInFullAt ?? 0) > REREAD_AFTER_MS;
    const rereads =
      reason === 'pull' || (reason !== 'background' && (isOld || fitsOnePage));
    if (
      !rereads &&
      previous.stamp &&
      previous.stamp === (await proberOf(account)(projectId))
    ) {
      return previous;
    }
    if (fitsOnePage) {
      const [project] = await Promise.all([readFields(), loads.pageThrough()]);
      return completed(context, project, startedAt);
    }

    const [project] = await Promise.all([
      readFields(),
      catchUp(loads, count, previous),
    ]);
    const caughtUp = completed(
      context,
      project,
      startedAt,
      previous.readInFullAt,
    );
    if (!rereads) {
      return caughtUp;
    }
    complete(caughtUp);
    await loads.pageThrough();
    return completed(context, project, startedAt);
  },
});
