import {
  fetchPlainSnapshots,
  SNAPSHOTS_A_REQUEST,
} from '../../api/github/content/detail';
import {createPageSizer, inChunks} from '../../api/github/transport/paging';
import {monotonicNow} from '../../domain/clock';
import {union} from '../../domain/lists';
import {BUCKETS} from '../../domain/myWork';
import {contentDetail} from '../content/contentDetail';
import {recordsOf} from '../records/recordStore';
import {
  defineResource,
  idOf,
  loaderOf,
  onLoaded,
  prefillResource,
  watchResource,
} from '../resource';
import {perScope, type Account} from '../scope';
import {myWork} from './myWork';

const ROWS_A_SEGMENT = 50;

/** Long descriptions on a slow network fail as a whole, and the next try asks for fewer. */
const pageSizerOf = perScope((_: Account) =>
  createPageSizer(SNAPSHOTS_A_REQUEST),
);

const cacheIdOf = (contentId: string) => idOf(contentDetail, contentId);

/** Waits for the lists, which thus come first, and whose changes share a request. */
async function firstRowsOf(account: Account): Promise<string[]> {
  const lists = BUCKETS.map(bucket => loaderOf(account, myWork, bucket));
  await Promise.all(lists.map(list => list.finished()));
  return union(
    ...lists.map(
      list => list.state().data?.contentIds.slice(0, ROWS_A_SEGMENT) ?? [],
    ),
  );
}

/** Those whose saved description is missing, or older than their row. */
async function outdatedAmong(account: Account, contentIds: string[]) {
  const saved = await account.cache.readStamps(
    'resource',
    contentIds.map(cacheIdOf),
  );
  const savedStamps = new Map(saved.map(it => [it.id, it.updatedAt]));
  const {contents} = recordsOf(account);
  return contentIds.filter(
    id =>
      (savedStamps.get(cacheIdOf(id)) ?? '') <
      (contents.get(id)?.updatedAt ?? ''),
  );
}

/** Saves the descriptions of each segment's first rows in the cache, not in memory. Its data is those rows' ids. */
const workDescriptions = defineResource<null, string[]>({
  name: 'workDescriptions',
  isPinned: true,
  holds: contentIds => ({resourceIds: contentIds.map(cacheIdOf)}),

  async fetch(_, {account, github, put}) {
    async function save(ids: string[]): Promise<void> {
      const askedAt = monotonicNow();
      const snapshots = await fetchPlainSnapshots(github, ids);
      put({contents: snapshots.map(({content}) => content)});
      for (const {content, detail} of snapshots) {
        prefillResource(account, contentDetail, content.id, detail, askedAt);
      }
    }

    const contentIds = await firstRowsOf(account);
    if (!account.github.isBudgetLow()) {
      const outdatedIds = await outdatedAmong(account, contentIds);
      await inChunks(outdatedIds, pageSizerOf(account), save);
    }
    return contentIds;
  },
});

/** Brings the saved descriptions up to date after each load of a segment, until the returned function is called. */
export function keepDescriptionsSaved(account: Account): () => void {
  const unwatch = watchResource(account, workDescriptions, null, {
    isVisible: false,
  });
  const {finished, load} = loaderOf(account, workDescriptions, null);
  const unsubscribe = onLoaded(account, myWork, BUCKETS, () =>
    finished().then(() => load('background')),
  );
  return () => {
    unsubscribe();
    unwatch();
  };
}
