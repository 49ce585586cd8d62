import type {Reader} from '../../api/github/transport/reader';
import type {Failure} from '../../domain/failure';
import type {Records} from '../../domain/project';
import type {Account} from '../scope';
import type {RecordRefs} from './recordRefs';

/**
 * `open`: a screen came into view; skipped while the data is fresh.
 * `pull`: the person asked.
 * `changed`: an edit outdated the data, and any read under way.
 * `background`: time passed, or the app resumed; on a low rate budget, only what is missing loads.
 */
export type LoadReason = 'open' | 'pull' | 'changed' | 'background';

export interface ResourceState<Data> {
  data?: Data;
  /** When GitHub last confirmed the data, in epoch milliseconds. */
  fetchedAt?: number;
  /** Why the last load failed. `offline` is set only when there is no data. */
  failure?: Failure;
  /** Why the data has holes. */
  notice?: Failure;
  /** The data is the start of a list whose other pages haven't arrived. */
  isPartial?: boolean;
  /** Reading the cache or GitHub. */
  isLoading: boolean;
  /** The load is one that the person asked for. */
  isRefreshing: boolean;
}

export interface FetchContext<Data> {
  account: Account;
  /** Bound to this load: cancelled with it, queued by its visibility, holes reported. */
  github: Reader;
  /** The same, for the few reads of a bulky load that fill the screen. */
  screenful: Reader;
  signal: AbortSignal;
  reason: LoadReason;
  previous?: Data;
  previousNotice?: Failure;
  /** All keys of this resource that are on screen. */
  visibleKeys(): unknown[];
  /** Why this load's answers have had holes so far. */
  notice(): Failure | undefined;
  /** Whether those holes come from blocked access, which is temporary, so that saved data should fill them. */
  isAnyWithheld(): boolean;
  /** For a load that leaves most of the data unread, holes and all. */
  keepNotice(): void;
  /** Stores records, except where an edit or a later read has overtaken this load. */
  put(records: Records): void;
  /** Shows and caches data, marked as partial, while more is on its way. */
  publish(data: Data): void;
  /** Ends the load as people see it. The fetch goes on behind the scenes. */
  complete(data: Data): void;
}

/** Something read from the network. Keys and cached data must survive JSON. */
export interface Resource<Key, Data> {
  name: string;
  fetch(key: Key, context: FetchContext<Data>): Promise<Data>;
  /** Held records are restored with the data, and stay in memory while it does. */
  holds?(data: Data, key: Key): RecordRefs;
  /** GitHub's stamp on the data, for `cache.readStamps`. */
  updatedAt?(data: Data): string;
  /** Default true. */
  isCached?: boolean;
  /** For megabytes in one entry: it is cached only when it is whole and new. */
  isCachedOnce?: boolean;
  /** The cache's cap never evicts it. */
  isPinned?: boolean;
  /** Default 30 s. With Infinity, only a failure or a request loads it again. */
  staleAfterMs?: number;
  /** Whether a load for another screen left out what this one needs. Opening then loads again, however fresh. */
  isLacking?(
    data: Data,
    key: Key,
    screen: Pick<FetchContext<Data>, 'account' | 'visibleKeys'>,
  ): boolean;
  /** It takes many pages: they queue behind small reads, and fewer stay in memory. */
  isBulky?: boolean;
}

/** What a loader needs from the account's other loaders. */
export interface LoaderPeers {
  visibleKeysOf(resourceName: string): unknown[];
  whenRestored(resourceName: string): Promise<unknown>;
  /** Frees those of the records that no loader holds. */
  release(recordRefs: RecordRefs): void;
}
