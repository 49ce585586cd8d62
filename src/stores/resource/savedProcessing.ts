import type {BookedWork} from '../../api/github/transport/processingMeter';
import type {Account} from '../scope';

// GitHub's count of the last minute outlasts a relaunch, and so must the app's.

const CACHE_ID = 'processing';

export function saveProcessing({cache, github}: Account): void {
  cache.write('resource', {id: CACHE_ID, data: github.processing.list()});
}

export async function restoreProcessing({cache, github}: Account) {
  const [saved] = await cache.read('resource', [CACHE_ID]);
  github.processing.adopt((saved?.data ?? []) as BookedWork[]);
}
