import {readerWith} from '../../api/github/transport/reader';
import type {Priority} from '../../api/github/transport/readQueue';
import {throwIfCancelled} from '../../api/sleep';
import {Failure, isNoAccess, toFailure} from '../../domain/failure';
import {useDevice} from '../deviceStore';
import {recordsOf} from '../records/recordStore';
import type {Account} from '../scope';
import {restoreRecords, type RecordRefs} from './recordRefs';
import {idOf, stateIn, useResourceStates} from './stateStore';
import type {LoadReason, Resource, ResourceState} from './types';

const FRESH_MS = 30_000;
const SOONEST_RETRY_MS = 5_000;
/** A long read spends many points, so it earns a rest of this many times its length. */
const REST_FACTOR = 8;
const AT_REST = {isLoading: false, isRefreshing: false};

export type Loader<Data> = ReturnType<typeof createLoader<unknown, Data>>;

/** Loads one key of one resource: the cache first, then one fetch at a time. */
export function createLoader<Key, Data>(
  account: Account,
  resource: Resource<Key, Data>,
  key: Key,
) {
  const {cache} = account;
  const {isCached = true, staleAfterMs = FRESH_MS} = resource;
  const id = idOf(resource, key);
  const states = useResourceStates.of(account);
  const records = recordsOf(account);
  const watchers = {mounted: 0, visible: 0};
  let restored: Promise<void> | undefined;
  let running: {life: AbortController; done: Promise<void>} | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let succeededAt: number | undefined;
  let restsUntil = 0;
  let isRestoring = false;
  let isClosed = false;

  const state = () => stateIn<Data>(states.getState(), id);
  const recordRefsOf = (data: Data | undefined): RecordRefs =>
    (data !== undefined && resource.holds?.(data, key)) || {};

  function show(changes: Partial<ResourceState<Data>>): void {
    if (!isClosed) {
      states.setState({[id]: {...state(), ...changes}});
    }
  }

  function store(data: Data, changes: Partial<ResourceState<Data>> = {}): void {
    show({data, fetchedAt: state().fetchedAt ?? Date.now(), ...changes});
    if (isCached) {
      records.refillCache();
      cache.write('resource', {id, data, fetchedAt: state().fetchedAt});
    }
  }

  async function restore(): Promise<void> {
    isRestoring = true;
    const [saved] = isCached ? await cache.read('resource', [id]) : [];
    if (saved) {
      const data = saved.data as Data;
      await restoreRecords(account, recordRefsOf(data), () =>
        show({data, fetchedAt: saved.fetchedAt}),
      );
    }
    isRestoring = false;
  }

  function priority(): Priority {
    if (watchers.visible === 0 || !state().isLoading) {
      return resource.isBulky || watchers.mounted > 0
        ? 'background'
        : 'interactive';
    }
    if (!resource.isBulky) {
      return 'interactive';
    }
    return state().data === undefined ? 'screenful' : 'visible';
  }

  function fail(failure: Failure): void {
    show({...AT_REST, failure});
    if (isNoAccess(failure)) {
      show({data: undefined, fetchedAt: undefined});
      cache.remove('resource', id);
    }
    if (failure.facts.retryAt) {
      retryTimer = setTimeout(
        () => watchers.mounted > 0 && load('open'),
        Math.max(SOONEST_RETRY_MS, failure.facts.retryAt - Date.now()),
      );
    }
  }

  async function fetch(reason: LoadReason, life: AbortController) {
    const {signal} = life;
    const asOf = records.mark();
    const startedAt = Date.now();
    let notice: Failure | undefined;
    const whileWanted =
      <Value>(apply: (value: Value) => void) =>
      (value: Value) => {
        throwIfCancelled(signal);
        apply(value);
      };
    const complete = whileWanted((data: Data) => {
      succeededAt = Date.now();
      // Data that was only confirmed still has the holes that it had.
      const cause =
        notice ?? (data === state().data ? state().notice : undefined);
      store(data, {...AT_REST, fetchedAt: succeededAt, notice: cause});
    });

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
          complete,
          previous: state().data,
          notice: () => notice,
          put: whileWanted(fetched => records.put(fetched, asOf)),
          publish: whileWanted(store),
          github: readerWith(account.github, {signal, priority}, cause => {
            notice = cause;
          }),
        }),
      );
      restsUntil = Date.now() + (Date.now() - startedAt) * REST_FACTOR;
    } catch (error) {
      if (!signal.aborted) {
        succeededAt = undefined;
        fail(toFailure(error));
      }
    } finally {
      // Also ends the requests that ran beside one that failed.
      life.abort();
    }
  }

  const activeRun = () => (running?.life.signal.aborted ? undefined : running);

  function isDue(reason: LoadReason): boolean {
    const isFresh = succeededAt && Date.now() - succeededAt < staleAfterMs;
    if (reason === 'background') {
      return (
        !account.github.isBudgetLow() && !(isFresh && staleAfterMs === Infinity)
      );
    }
    return reason !== 'open' || !isFresh;
  }

  async function load(reason: LoadReason): Promise<ResourceState<Data>> {
    await (restored ??= restore());
    const startsOver =
      reason === 'changed' || (reason === 'pull' && !state().isRefreshing);
    if (!isClosed && (activeRun() ? startsOver : isDue(reason))) {
      clearTimeout(retryTimer);
      running?.life.abort();
      if (useDevice.of(account.app).getState().isOnline) {
        const life = new AbortController();
        running = {life, done: fetch(reason, life)};
      } else {
        succeededAt = undefined;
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
    watchers,
    isBulky: resource.isBulky ?? false,
    state,
    load,
    finished,
    restsUntil: () => restsUntil,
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
