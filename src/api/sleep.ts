import {Failure} from '../domain/failure';

export function throwIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new Failure('cancelled');
  }
}

/** Rejects as `cancelled` as soon as the signal aborts. */
export function sleep(ms: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    throwIfCancelled(signal);
    const cancel = () => {
      clearTimeout(timer);
      reject(new Failure('cancelled'));
    };
    const timer = setTimeout(() => {
      signal?.removeEventListener('abort', cancel);
      resolve();
    }, ms);
    signal?.addEventListener('abort', cancel);
  });
}
