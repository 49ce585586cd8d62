import type {Project} from '../../../domain/project';
import type {ItemStamp} from '../../../domain/projectItem/syncStrategy';
import {toProjectWithFields} from '../project/project';
import {nodesOfType, required} from '../transport/answer';
import {nextCursor, nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {RecentChangesDocument} from './generated/recentChanges';

const HOUR_MS = 60 * 60_000;
/** With a full page from each, this many stay well within GitHub's ten seconds. */
const PROJECTS_A_REQUEST = 10;
/** Beyond this share of a project, listing all of it from both ends is as quick. */
const LARGEST_SHARE = 1 / 2;

export interface RecentChanges {
  project: Omit<Project, 'views'>;
  stamps: ItemStamp[];
  /** Every item that GitHub's filter found is listed. */
  isWhole: boolean;
  /** The filter found an item for its field values alone, which GitHub doesn't promise. */
  hasValueOnlyEdit: boolean;
}

/** The stamps of at least the items updated since then, by GitHub's clock. */
export async function fetchRecentChanges(
  github: Reader,
  projectId: string,
  since: number,
): Promise<RecentChanges> {
  // `updated:` takes whole days in an unstated time zone, which may be from UTC−12 to UTC+14.
  const day = new Date(since - 12 * HOUR_MS).toISOString().slice(0, 10);
  const earliestStart = Date.parse(day) - 14 * HOUR_MS;
  const stamps: ItemStamp[] = [];
  for (let after: string | undefined; ;) {
    const answer = await github.query(
      RecentChangesDocument,
      {ids: [projectId], query: `updated:>=${day}`, after},
      {shareUpTo: PROJECTS_A_REQUEST},
    );
    const [found] = nodesOfType(answer.data.nodes, 'ProjectV2');
    const {recent, ...row} = required(found, answer);
    stamps.push(...nodesOf(recent));
    after = nextCursor(recent);
    if (!after || recent.totalCount > row.items.totalCount * LARGEST_SHARE) {
      return {
        project: toProjectWithFields(row),
        stamps,
        isWhole: stamps.length === recent.totalCount,
        hasValueOnlyEdit: stamps.some(
          ({content}) => Date.parse(content?.updatedAt ?? '') < earliestStart,
        ),
      };
    }
  }
}
