import {DoneChoiceSchema} from '../../domain/planning/figures';
import {defineAccountPreference} from './preference';

/** By project id, the status that counts as finished. */
export const useDoneChoices = defineAccountPreference({
  name: 'doneStatuses',
  schema: DoneChoiceSchema,
});
