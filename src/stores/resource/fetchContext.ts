import {readerWith} from '../../api/github/transport/reader';
import type {Priority} from '../../api/github/transport/readQueue';
import {throwIfCancelled} from '../../api/sleep';
import {isAccessBlocked, type Failure} from '../../domain/failure';
import {recordsOf} from '../records/recordStore';
import type {FetchContext} from './types';

interface Load<Data> extends Pick<
  FetchContext<Data>,
  | 'account'
  | 'signal'
  | 'reason'
  | 'previous'
  | 'previousNotice'
  | 'visibleKeys'
> {
  priority(isScreenful: boolean): Priority;
  onProgress(data: Data, notice?: Failure): void;
  onComplete(data: Data, notice?: Failure): void;
}

/** What a resource's `fetch` works with. Once the load is cancelled, it stores nothing. */
export function createFetchContext<Data>({
  priority,
  onProgress,
  onComplete,
  ...load
}: Load<Data>): FetchContext<Data> {
  const {account, signal, previousNotice} = load;
  const records = recordsOf(account);
  const asOf = records.mark();
  let notice: Failure | undefined;

  const unlessCancelled =
    <Value>(store: (value: Value) => void) =>
    (value: Value) => {
      throwIfCancelled(signal);
      store(value);
    };
  const readerFor = (isScreenful: boolean) =>
    readerWith(
      account.github,
      {signal, priority: () => priority(isScreenful)},
      cause => (notice = cause),
    );

  return {
    ...load,
    github: readerFor(false),
    screenful: readerFor(true),
    notice: () => notice,
    isAnyWithheld: () => !!notice && isAccessBlocked(notice),
    keepNotice: () => (notice ??= previousNotice),
    put: unlessCancelled(fetched => records.put(fetched, asOf)),
    publish: unlessCancelled(data => onProgress(data, notice)),
    complete: unlessCancelled(data => onComplete(data, notice)),
  };
}
