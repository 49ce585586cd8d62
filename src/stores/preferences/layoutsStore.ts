import {scopeKey, type ViewScope} from '../../domain/projectView/viewConfig';
import {LAYOUTS_FORMAT} from '../../storage/preferences';
import {defineDevicePreference} from './preference';

/** By `layoutKey`, the layout last chosen at each width. */
export const useLastLayouts = defineDevicePreference(LAYOUTS_FORMAT);

/** Each view from GitHub has a layout of its own. */
export const layoutKey = (scope: ViewScope, githubViewId?: string): string =>
  githubViewId ?? scopeKey(scope);
