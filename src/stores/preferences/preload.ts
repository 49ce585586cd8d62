import {usePreferences} from '../preferencesStore';
import type {Account} from '../scope';
import {useClaim} from './claimStore';
import {useLastLayouts} from './layoutsStore';

/** Reads them as the account opens, so that no screen starts with the defaults and then jumps. */
export function preloadPreferences(account: Account): Promise<void> {
  usePreferences.of(account.app);
  useLastLayouts.of(account.app);
  return useClaim.of(account).getState().claim();
}
