import {fetchProject} from '../../../api/github/project/project';
import {
  fetchRecentChanges,
  type RecentChanges,
} from '../../../api/github/projectItem/recentChanges';
import {isWorthSplitting} from '../../../api/github/transport/paging';
import {toFailure} from '../../../domain/failure';
import {
  explainsStamp,
  MAX_LAG_MS,
  type Checkpoint,
  type ChangesFound,
} from '../../../domain/projectItem/syncStrategy';
import {recordsOf} from '../../records/recordStore';
import type {FetchContext} from '../../resource';
import {perScope, type Account} from '../../scope';
import type {ItemLoads} from './itemLoads';

type Context = Pick<FetchContext<unknown>, 'account' | 'screenful' | 'put'>;

/** Until a host has been seen to do it, its `updated:` isn't trusted to find edits of field values. */
const hostFilterOf = perScope((_: Account) => ({findsValueEdits: false}));

/** By GitHub's clock: what was stamped from then on may have been missed at the checkpoint. */
export const rereadFrom = ({github}: Account, checkpoint?: Checkpoint) =>
  github.toGitHubTime(Math.min(checkpoint?.at ?? Infinity, Date.now())) -
  MAX_LAG_MS;

export async function listRecentChanges(
  projectId: string,
  checked: Checkpoint | undefined,
  {account, screenful}: Context,
): Promise<RecentChanges> {
  try {
    const since = rereadFrom(account, checked);
    return await fetchRecentChanges(screenful, projectId, since);
  } catch (error) {
    const failure = toFailure(error);
    if (failure.kind !== 'rejected' && !isWorthSplitting(failure)) {
      throw error;
    }
    // Older Enterprise Servers can't filter items. A sweep finds the same changes.
    const project = await fetchProject(screenful, projectId);
    return {project, stamps: [], isWhole: false, hasValueOnlyEdit: false};
  }
}

/** Reads the rows that differ, and tells how much that accounts for. */
export async function applyRecentChanges(
  {project, stamps, isWhole, hasValueOnlyEdit}: RecentChanges,
  checked: Checkpoint | undefined,
  loads: ItemLoads,
  {account, put}: Context,
): Promise<ChangesFound> {
  const filter = hostFilterOf(account);
  filter.findsValueEdits ||= hasValueOnlyEdit;
  const views = recordsOf(account).projects.get(project.id)?.views ?? [];
  put({projects: [{...project, views}]});
  await loads.hydrateChanged(stamps, rereadFrom(account, checked));
  return {
    heldCount: loads.unarchivedIds().length,
    isDependable: isWhole && filter.findsValueEdits,
    explainsStamp: explainsStamp(stamps, project),
  };
}
