import {runStep} from '../../src/stores/edit';
import {itemStep} from '../../src/stores/projectItem/itemEdits';

/** Sets a field, archives or restores. */
export const changeItem = (account, change) =>
  runStep(account, itemStep(change));
