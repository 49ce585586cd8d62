import {
  fetchBlockerReferences,
  fetchReviewWaits,
  fetchTimelines,
} from '../../api/github/standUp/history';
import {today} from '../../domain/calendar';
import {statusFieldOf} from '../../domain/project/fields';
import {
  historyNeededFor,
  missingFrom,
  NO_HISTORY,
  type History,
} from '../../domain/standUp/history';
import {usualSince} from '../../domain/standUp/since';
import {archivedEntriesOf, entriesOf} from '../records/entries';
import {recordsOf} from '../records/recordStore';
import {defineResource} from '../resource';

interface HistoryKey {
  projectId: string;
  /** Left out for the last working day, so that what one day cached serves the next. */
  since?: number;
}

/** Who changed a project's loaded items, who is to review them and what blocks them. A timeline is read once for each change. */
export const standUpHistory = defineResource<HistoryKey, History>({
  name: 'standUpHistory',

  async fetch(
    {projectId, since = usualSince(today())},
    {account, github, reason, previous = NO_HISTORY, previousNotice},
  ) {
    const records = recordsOf(account);
    const project = records.projects.get(projectId);
    const needed = historyNeededFor(
      [
        ...entriesOf(records, [projectId]),
        ...archivedEntriesOf(records, projectId),
      ],
      project && statusFieldOf(project),
      since,
    );
    // Review requests and blockers change without a sign in the items.
    const known: History =
      reason === 'pull' || previousNotice
        ? NO_HISTORY
        : {...previous, ...(reason !== 'changed' && {waits: {}, blockers: {}})};
    const missing = missingFrom(known, needed);
    const [timelines, waits, blockers] = await Promise.all([
      fetchTimelines(
        github,
        missing.changes.map(({id}) => id),
      ),
      fetchReviewWaits(github, missing.pullIds),
      fetchBlockerReferences(github, missing.blockedIds),
    ]);
    return {
      timelines: Object.fromEntries(
        needed.changes.map(({id, changedAt}) => [
          id,
          {
            statusEvents: [],
            ...(timelines.get(id) ?? known.timelines[id]),
            changedAt,
          },
        ]),
      ),
      waits: Object.fromEntries(
        needed.pullIds.map(id => [
          id,
          waits.get(id) ?? known.waits[id] ?? {reviewers: []},
        ]),
      ),
      blockers: Object.fromEntries(
        needed.blockedIds.map(id => [
          id,
          blockers.get(id) ?? known.blockers[id] ?? [],
        ]),
      ),
    };
  },
});
