import {useDisplay} from './displayStore';
import {useCommitsRead} from '../review/commitsRead';
import type {Account} from '../scope';
import {useCapacityStore} from './capacityStore';
import {useClaim} from './claimStore';
import {useDoneChoices} from './doneStatusStore';
import {useLastLayouts} from './layoutsStore';
import {useLastSettings} from './viewSettingsStore';
import {useWeightChoices} from './weightsStore';

/** Reads them as the account opens, so that no screen starts with the defaults and then jumps. */
export function preloadPreferences(account: Account): Promise<void> {
  useDisplay.of(account.app);
  useLastLayouts.of(account.app);
  useLastSettings.of(account);
  useWeightChoices.of(account);
  useDoneChoices.of(account);
  useCapacityStore.of(account);
  useCommitsRead.of(account);
  return useClaim.of(account).getState().claim();
}
