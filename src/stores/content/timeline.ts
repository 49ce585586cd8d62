import {fetchTimelines} from '../../api/github/standUp/history';
import {stepReaderOf} from '../projectItem/sync/reread';
import type {Account} from '../scope';

/** Who moved and closed an issue or pull request. */
export const fetchTimeline = async (account: Account, contentId: string) =>
  (await fetchTimelines(stepReaderOf(account), [contentId])).get(contentId);
