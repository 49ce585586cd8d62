import {fetchTimelines} from '../../api/github/standUp/history';
import {batchById} from '../batchById';
import {GATHER_MS} from '../projectItem/sync/reread';
import {perScope, type Account} from '../scope';

const readerOf = perScope(({github}: Account) =>
  batchById(
    async ids =>
      [...(await fetchTimelines(github, ids))].map(([id, timeline]) => ({
        id,
        ...timeline,
      })),
    GATHER_MS,
  ),
);

/** Who moved and closed an issue or pull request. Those asked for together share a request. */
export const fetchTimeline = (account: Account, contentId: string) =>
  readerOf(account)(contentId);
