import {readerWith} from '../../api/github/transport/reader';
import type {Priority} from '../../api/github/transport/readQueue';
import {throwIfCancelled} from '../../api/sleep';
import {monotonicNow} from '../../domain/clock';
import {
  Failure,
  isAccessBlocked,
  isNoAccess,
  toFailure,
} from '../../domain/failure';
import {useDevice} from '../deviceStore';
import {recordsOf} from '../records/recordStore';
import type {Account} from '../scope';
import {restoreRecords, type RecordRefs} from './recordRefs';
import {saveProcessing} from './savedProcessing';
import {fromSaved, toSaved} from './savedState';
import {idOf, stateIn, useResourceStates} from './stateStore';
import {FRESH_MS, REFRESH_MS, retryDelay} from './timing';
import type {LoadReason, Resource, ResourceState} from './types';

const AT_REST = {isLoading: false, isRefreshing: false};

export type Loader<Data> = ReturnType<typeof createLoader<unknown, Data>>;

/** What a loader needs from the account's other loaders. */
export interface LoaderPeers {
  visibleKeysOf(resourceName: string): unknown[];
  whenRestored(resourceName: string): Promise<unknown>;
  /** Frees those of the records that no loader holds. */
  release(recordRefs: RecordRefs): void;
}

/** Loads one key of one resource: the cache first, then one fetch at a time. */
export function createLoader<Key, Data>(
  account: Account,
  resource: Resource<Key, Data>,
  key: Key,
  peers: LoaderPeers,
) {
  const {cache} = account;
  const {
    isCached = true,
    isBulky = false,
    isPinned,
    staleAfterMs = FRESH_MS,
  } = resource;
  const id = idOf(resource, key);
  const states = useResourceStates.of(account);
  const records = recordsOf(account);
  const watchers = {mounted: 0, visible: 0};
  let restored: Promise<void> | undefined;
  let running: {life: AbortController; done: Promise<void>} | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let succeededAt = -Infinity;
  let triedAt = monotonicNow();
  let fruitlessTries = 0;
  let isRestoring = false;
  let isClosed = false;

  const state = () => stateIn<Data>(states.getState(), id);
  const isMissing = () => state().data === undefined || !!state().isPartial;
  const recordRefsOf = (data: Data | undefined): RecordRefs =>
    (data !== undefined && resource.holds?.(data, key)) || {};

  function show(changes: Partial<ResourceState<Data>>): void {
    if (!isClosed) {
      states.setState({[id]: {...state(), ...changes}});
    }
  }

  function store(data: Data, changes: Partial<ResourceState<Data>> = {}): void {
    const next = {fetchedAt: Date.now(), ...state(), data, ...changes};
    const isWholeAndNew = !next.isPartial && data !== state().data;
    show(next);
    if (isCached && (isWholeAndNew || !resource.isCachedOnce)) {
      const holds = recordRefsOf(data);
      records.refillCache();
      cache.write('resource', {id, holds, isPinned, ...toSaved(next)});
    }
  }

  async function restore(): Promise<void> {
    isRestoring = true;
    const [saved] = isCached ? await cache.read('resource', [id]) : [];
    if (saved) {
      const kept = fromSaved<Data>(saved);
      await restoreRecords(account, recordRefsOf(kept.data), () => show(kept));
    }
    isRestoring = false;
  }

  function priority(ifBulky: Priority): Priority {
    if (watchers.visible > 0 && state().isLoading) {
      return isBulky ? ifBulky : 'interactive';
    }
    return isBulky || watchers.mounted > 0 ? 'background' : 'interactive';
  }

  function forget(): void {
    const held = recordRefsOf(state().data);
    states.setState({[id]: AT_REST});
    cache.remove('resource', id);
    if (held.wholeProjectId) {
      peers.release(held);
      cache.removeItemsOf(held.wholeProjectId);
    }
  }

  function fail(failure: Failure): void {
    if (isNoAccess(failure)) {
      forget();
    }
    show({...AT_REST, failure});
    const canResume = isBulky && !!state().isPartial;
    const delay = retryDelay(failure, canResume, fruitlessTries++);
    if (delay) {
      retryTimer = setTimeout(
        () => watchers.mounted > 0 && load('open'),
        delay,
      );
    }
  }

  async function fetch(reason: LoadReason, life: AbortController) {
    const {signal} = life;
    const asOf = records.mark();
    const {data: previous, notice: previousNotice} = state();
    let notice: Failure | undefined;
    const whileWanted =
      <Value>(apply: (value: Value) => void) =>
      (value: Value) => {
        throwIfCancelled(signal);
        apply(value);
      };
    const publish = whileWanted((data: Data) => {
      fruitlessTries = 0;
      saveProcessing(account);
      store(data, {notice, isPartial: true});
    });
    const complete = whileWanted((data: Data) => {
      succeededAt = monotonicNow();
      const fetchedAt = Date.now();
      store(data, {...AT_REST, fetchedAt, notice, isPartial: false});
    });
    const readerAt = (ifBulky: Priority) =>
      readerWith(
        account.github,
        {signal, priority: () => priority(ifBulky)},
        cause => (notice = cause),
      );

    show({
      isLoading: true,
      isRefreshing: reason === 'pull',
      failure: undefined,
    });
    try {
      complete(
        await resource.fetch(key, {
          account,
          signal,
          reason,
          previous,
          previousNotice,
          publish,
          complete,
          visibleKeys: () => peers.visibleKeysOf(resource.name),
          notice: () => notice,
          isAnyWithheld: () => !!notice && isAccessBlocked(notice),
          keepNotice: () => (notice ??= previousNotice),
          put: whileWanted(fetched => records.put(fetched, asOf)),
          github: readerAt('visible'),
          screenful: readerAt('screenful'),
        }),
      );
    } catch (error) {
      if (!signal.aborted) {
        expire();
        fail(toFailure(error));
      }
    } finally {
      // Also ends the requests that ran beside one that failed.
      life.abort();
    }
  }

  const activeRun = () => (running?.life.signal.aborted ? undefined : running);

  /** The data loads again when it is next opened. */
  function expire(): void {
    succeededAt = -Infinity;
  }

  function isDue(reason: LoadReason): boolean {
    const age = monotonicNow() - succeededAt;
    if (reason !== 'background') {
      return reason !== 'open' || age >= staleAfterMs;
    }
    const lastsUntilNextRefresh = age + REFRESH_MS < staleAfterMs;
    return (
      isMissing() || !(account.github.isBudgetLow() || lastsUntilNextRefresh)
    );
  }

  async function load(reason: LoadReason): Promise<ResourceState<Data>> {
    await (restored ??= restore());
    if (isBulky && !isMissing()) {
      // Refreshes that start together can share their requests.
      await peers.whenRestored(resource.name);
    }
    const startsOver =
      reason === 'changed' || (reason === 'pull' && !state().isRefreshing);
    const begins = !isClosed && (activeRun() ? startsOver : isDue(reason));
    if (begins || reason === 'background') {
      triedAt = monotonicNow();
    }
    if (begins) {
      clearTimeout(retryTimer);
      running?.life.abort();
      if (useDevice.of(account.app).getState().isOnline) {
        const life = new AbortController();
        running = {life, done: fetch(reason, life)};
      } else {
        expire();
        const hasData = state().data !== undefined;
        show({
          ...AT_REST,
          failure: hasData ? undefined : new Failure('offline'),
        });
      }
    }
    await finished();
    return state();
  }

  async function finished(): Promise<void> {
    for (let run = activeRun(); run; run = activeRun()) {
      await run.done;
    }
  }

  return {
    id,
    name: resource.name,
    key,
    watchers,
    isBulky,
    state,
    isMissing,
    load,
    expire,
    finished,
    whenRestored: () => restored,
    msSinceTried: () => monotonicNow() - triedAt,
    /** A read under way, which counts on records that `recordRefs` may not name yet. */
    work: () => (isRestoring ? restored : activeRun()?.done),
    recordRefs: () => recordRefsOf(state().data),

    async update(change: (data: Data) => Data): Promise<void> {
      if (state().data === undefined) {
        await (restored ??= restore());
      }
      const {data} = state();
      if (data !== undefined) {
        store(change(data));
      }
      // A read under way began before the change, and would undo it.
      if (activeRun()) {
        load('changed');
      }
    },

    close(): void {
      isClosed = true;
      clearTimeout(retryTimer);
      running?.life.abort();
    },
  };
}
