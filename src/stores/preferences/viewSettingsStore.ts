import {LocalSettingsSchema} from '../../domain/projectView/viewConfig';
import {defineAccountPreference} from './preference';

/** By `layoutKey`, the sum, date fields and zoom that were last chosen. */
export const useLastSettings = defineAccountPreference({
  name: 'viewSettings',
  schema: LocalSettingsSchema,
});
