import {onResume, useDevice} from '../deviceStore';
import {onEnd, type Account} from '../scope';
import type {Loader} from './loader';
import {FRESH_MS, refreshInterval} from './timing';

const TICK_MS = 5_000;

/** Keeps what is on screen current. Screens beneath it wait until they show again. */
export function refreshInBackground(
  account: Account,
  loaders: () => Loader<unknown>[],
): void {
  function tick(): void {
    const interval = refreshInterval(account.github.pointsLeft());
    const stale = loaders().filter(
      ({watchers, readUnderWay, msSinceTried}) =>
        watchers.visible > 0 && !readUnderWay() && msSinceTried() > FRESH_MS,
    );
    if (
      useDevice.of(account.app).getState().isForeground &&
      stale.some(({msSinceTried}) => msSinceTried() > interval - TICK_MS / 2)
    ) {
      // Together, so that they can share requests.
      stale.forEach(loader => loader.load('background'));
    }
  }

  async function resume(loader: Loader<unknown>): Promise<void> {
    const {watchers} = loader;
    await loader.finished();
    if (watchers.visible > 0 || (watchers.mounted > 0 && loader.isMissing())) {
      loader.load('background');
    }
  }

  let timer = setInterval(tick, TICK_MS);
  const stopListening = onResume(account.app, () => {
    // On iOS timers go by the date, so setting the clock back stalls them.
    clearInterval(timer);
    timer = setInterval(tick, TICK_MS);
    loaders().forEach(resume);
  });
  onEnd(account, () => {
    stopListening();
    clearInterval(timer);
  });
}
