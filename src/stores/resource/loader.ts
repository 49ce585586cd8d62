import type {Priority} from '../../api/github/transport/readQueue';
import {monotonicNow} from '../../domain/clock';
import {Failure, isNoAccess, toFailure} from '../../domain/failure';
import {useDevice} from '../deviceStore';
import type {Account} from '../scope';
import {createFetchContext} from './fetchContext';
import {createHeldState} from './heldState';
import {saveProcessing} from './savedProcessing';
import {AT_REST, idOf} from './stateStore';
import {isDue, retryDelay} from './timing';
import type {LoaderPeers, LoadReason, Resource, ResourceState} from './types';

export type Loader<Data> = ReturnType<typeof createLoader<unknown, Data>>;

/** Loads one key of one resource: the cache first, then one fetch at a time. */
export function createLoader<Key, Data>(
  account: Account,
  resource: Resource<Key, Data>,
  key: Key,
  peers: LoaderPeers,
) {
  const {name, isBulky = false, staleAfterMs} = resource;
  const held = createHeldState(account, resource, key, peers);
  const {state, show, store} = held;
  const watchers = {mounted: 0, visible: 0};
  let restored: Promise<void> | undefined;
  let isRestored = false;
  let running: {life: AbortController; done: Promise<void>} | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let triedAt = monotonicNow();
  let succeededAt = -Infinity;
  let changedAt = -Infinity;
  let failuresInARow = 0;

  const hasData = () => state().data !== undefined;
  const isMissing = () => !hasData() || !!state().isPartial;
  const activeRun = () => (running?.life.signal.aborted ? undefined : running);
  const visibleKeys = () => peers.visibleKeysOf(name);
  const restore = () =>
    (restored ??= held.restore().finally(() => (isRestored = true)));

  /** The data loads again when it is next opened. */
  function expire(): void {
    succeededAt = -Infinity;
  }

  function cancel(): void {
    clearTimeout(retryTimer);
    running?.life.abort();
  }

  function priority(isScreenful: boolean): Priority {
    if (watchers.visible === 0 || !state().isLoading) {
      return isBulky || watchers.mounted > 0 ? 'background' : 'interactive';
    }
    if (isBulky) {
      return isScreenful ? 'screenful' : 'visible';
    }
    return 'interactive';
  }

  function onProgress(data: Data, notice?: Failure): void {
    failuresInARow = 0;
    saveProcessing(account);
    store(data, {notice, isPartial: true});
  }

  function onComplete(data: Data, notice?: Failure): void {
    succeededAt = changedAt = monotonicNow();
    store(data, {...AT_REST, fetchedAt: Date.now(), notice, isPartial: false});
  }

  function onFailure(failure: Failure): void {
    expire();
    if (isNoAccess(failure)) {
      changedAt = monotonicNow();
      held.forget();
    }
    show({...AT_REST, failure});
    const canResume = isBulky && !!state().isPartial;
    const delay = retryDelay(failure, canResume, failuresInARow++);
    if (delay) {
      retryTimer = setTimeout(
        () => watchers.mounted > 0 && load('open'),
        delay,
      );
    }
  }

  async function fetch(reason: LoadReason, life: AbortController) {
    const context = createFetchContext({
      account,
      reason,
      signal: life.signal,
      previous: state().data,
      previousNotice: state().notice,
      visibleKeys,
      priority,
      onProgress,
      onComplete,
    });
    const isRefreshing = reason === 'pull';
    show({isLoading: true, isRefreshing, failure: undefined});
    try {
      context.complete(await resource.fetch(key, context));
    } catch (error) {
      if (!life.signal.aborted) {
        onFailure(toFailure(error));
      }
    } finally {
      // Also ends the requests that ran beside one that failed.
      life.abort();
    }
  }

  function begin(reason: LoadReason): void {
    cancel();
    if (useDevice.of(account.app).getState().isOnline) {
      const life = new AbortController();
      running = {life, done: fetch(reason, life)};
    } else {
      expire();
      const failure = hasData() ? undefined : new Failure('offline');
      show({...AT_REST, failure});
    }
  }

  const shouldBegin = (reason: LoadReason) =>
    activeRun()
      ? reason === 'changed' || (reason === 'pull' && !state().isRefreshing)
      : isDue(reason, {
          ageMs: monotonicNow() - succeededAt,
          staleAfterMs,
          isMissing: isMissing(),
          isBudgetLow: account.github.isBudgetLow(),
        });

  async function finished(): Promise<void> {
    for (let run = activeRun(); run; run = activeRun()) {
      await run.done;
    }
  }

  function isLacking() {
    const {data, failure} = state();
    return (
      !held.isClosed() &&
      !failure &&
      data !== undefined &&
      resource.isLacking?.(data, key, {account, visibleKeys})
    );
  }

  async function load(reason: LoadReason): Promise<ResourceState<Data>> {
    await restore();
    if (isBulky && !isMissing()) {
      // Refreshes that start together can share their requests.
      await peers.whenRestored(name);
    }
    const begins = !held.isClosed() && shouldBegin(reason);
    if (begins || reason === 'background') {
      triedAt = monotonicNow();
    }
    if (begins) {
      begin(reason);
    }
    await finished();
    if (reason === 'open' && !begins && isLacking()) {
      expire();
      return load(reason);
    }
    return state();
  }

  return {
    id: idOf(resource, key),
    name,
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
    /** A read of the cache or of GitHub. It counts on records that `recordRefs` may not name yet. */
    readUnderWay: () => (isRestored ? activeRun()?.done : restored),
    recordRefs: () => held.recordRefs(),

    /** Applies what an edit changed. Without data, there is nothing to change. */
    async update(change: (data: Data) => Data): Promise<void> {
      changedAt = monotonicNow();
      if (!hasData()) {
        await restore();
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

    /** The same, for one member of the data. */
    updatePart<Part extends keyof Data>(
      part: Part,
      change: (value: Data[Part]) => Data[Part],
    ): Promise<void> {
      return this.update(data => ({...data, [part]: change(data[part])}));
    },

    /** Takes data that another load asked for, unless it is older or would replace what a screen shows. */
    async prefill(data: Data, askedAt: number): Promise<void> {
      await restore();
      if (changedAt < askedAt && !(watchers.mounted > 0 && hasData())) {
        expire();
        store(data, {fetchedAt: Date.now()});
      }
    },

    close(): void {
      held.close();
      cancel();
    },
  };
}
