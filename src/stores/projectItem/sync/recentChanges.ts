import {fetchProject} from '../../../api/github/project/project';
import {
  fetchRecentChanges,
  type RecentChanges,
} from '../../../api/github/projectItem/recentChanges';
import {
  isWorthSplitting,
  LARGEST_PAGE,
} from '../../../api/github/transport/paging';
import {readerWith} from '../../../api/github/transport/reader';
import {sleep} from '../../../api/sleep';
import {toFailure} from '../../../domain/failure';
import {
  explainsStamp,
  USUAL_LAG_MS,
  type Checkpoint,
  type Findings,
} from '../../../domain/projectItem/syncStrategy';
import {recordsOf} from '../../records/recordStore';
import type {FetchContext} from '../../resource';
import {rereadFrom} from './checkpoints';
import {filterProofOf} from './filterProof';
import {itemIdsInView, rereadRowsInView} from './onScreen';
import type {ProjectRows} from './projectRows';

type Context = Pick<
  FetchContext<unknown>,
  'account' | 'screenful' | 'put' | 'visibleKeys'
>;

async function listRecentChanges(
  projectId: string,
  since: number,
  context: Context,
  mayRetry = context.visibleKeys().length > 1,
): Promise<RecentChanges> {
  const {screenful} = context;
  try {
    return await fetchRecentChanges(screenful, projectId, since);
  } catch (error) {
    const failure = toFailure(error);
    if (failure.kind !== 'rejected' && !isWorthSplitting(failure)) {
      throw error;
    }
    const project = await fetchProject(screenful, projectId);
    // GitHub answers again, and a passing fault shouldn't sweep every project.
    if (mayRetry && failure.kind !== 'rejected') {
      return listRecentChanges(projectId, since, context, false);
    }
    // Older Enterprise Servers can't filter items. A sweep finds the same changes.
    return {project, stamps: [], isWhole: false, hasValueOnlyEdit: false};
  }
}

async function readListedChanges(
  projectId: string,
  checked: Checkpoint | undefined,
  rows: ProjectRows,
  context: Context,
) {
  const {account, screenful, put} = context;
  const since = rereadFrom(account, checked);
  const {project, stamps, isWhole, hasValueOnlyEdit} = await listRecentChanges(
    projectId,
    since,
    context,
  );
  if (hasValueOnlyEdit) {
    filterProofOf(account).renew();
  }
  function putProject() {
    const views = recordsOf(account).projects.get(projectId)?.views ?? [];
    put({projects: [{...project, views}]});
  }

  // The answer has shown how far this device's clock is off.
  const ids = rows.pickChanged(stamps, rereadFrom(account, checked));
  if (ids.length > 0) {
    // A new count of items redraws the whole view, so the request leaves first.
    await Promise.all([
      rows.readById(ids, readerWith(screenful, {shareUpTo: LARGEST_PAGE})),
      sleep(0).then(putProject),
    ]);
    rows.append(ids);
  } else {
    putProject();
  }
  return {project, stamps, isWhole};
}

/** Reads the rows that changed since the checkpoint, and those in view. Tells how much that accounts for. */
export async function readRecentChanges(
  projectId: string,
  checked: Checkpoint | undefined,
  rows: ProjectRows,
  context: Context,
): Promise<Findings> {
  const {account} = context;
  const askedAt = Date.now();
  const filterProof = filterProofOf(account);
  const listed = readListedChanges(projectId, checked, rows, context);
  const rereadInView = () => rereadRowsInView(projectId, rows, context);
  // A screen that is just opening has drawn no rows yet.
  const hasRows = itemIdsInView(account, projectId).length > 0;
  const [{project, stamps, isWhole}] = await Promise.all([
    listed,
    hasRows ? rereadInView() : listed.then(rereadInView),
  ]);
  return {
    stamp: project,
    changes: {
      heldCount: rows.unarchivedIds().length,
      isDependable: isWhole && filterProof.holds(),
      explainsStamp: explainsStamp(stamps, project),
      isStampNew:
        Date.parse(project.updatedAt) >
        account.github.toGitHubTime(askedAt) - USUAL_LAG_MS,
    },
  };
}
