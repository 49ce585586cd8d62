import * as v from 'valibot';
import type {KeyValueStore} from '../native/keyValueStore';
import {openVersionedStore, type VersionedStore} from './versionedStore';

const schema = v.object({
  /** Until this is true, the service is called only when someone taps for it. */
  isInUse: v.boolean(),
  /** A purchase that the service has not acknowledged yet. */
  unsentReceipt: v.optional(v.string()),
});

export type ServiceUse = v.InferOutput<typeof schema>;

/** One entry for each account. It outlives signing out, as the automation does. */
export const openServiceUse = (
  store: KeyValueStore,
): VersionedStore<ServiceUse> =>
  openVersionedStore(store, {name: 'automation', schema});
