import {DAY_MS} from '../../../domain/calendar';
import {isRecent} from '../../../domain/clock';
import {perScope, type Account} from '../../scope';

const CACHE_ID = 'filterProof';
const TRUSTED_MS = 7 * DAY_MS;

/** Until a host has been seen to do it, its `updated:` isn't trusted to find edits of field values. */
export const filterProofOf = perScope(({cache}: Account) => {
  let seenAt: number | undefined;
  cache
    .read('resource', [CACHE_ID])
    .then(([saved]) => (seenAt ??= saved?.fetchedAt));
  return {
    holds: () => isRecent(seenAt, TRUSTED_MS),
    renew(): void {
      if (!isRecent(seenAt, DAY_MS)) {
        seenAt = Date.now();
        cache.write('resource', {id: CACHE_ID, data: null, fetchedAt: seenAt});
      }
    },
  };
});
