import {LAYOUTS_FORMAT} from '../../storage/preferences';
import {defineDevicePreference} from './preference';

/** By scope key, the layout last chosen at each width. */
export const useLastLayouts = defineDevicePreference(LAYOUTS_FORMAT);
