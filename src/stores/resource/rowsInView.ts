import {useEffect} from 'react';
import {perScope, useAccount, type Account} from '../scope';

/** A mounted row. A `ProjectItem` can be passed as it is. */
export interface RowInView {
  /** Its project item's. */
  id?: string;
  contentId?: string;
  projectId?: string;
}

const rowsOf = perScope((_: Account) => new Set<RowInView>());

export const rowsInView = (account: Account) => [...rowsOf(account)];

/** Counts a row as in view until the returned function is called. */
export function watchRow(account: Account, shown: RowInView) {
  // A copy, as one item may be mounted twice.
  const row = {...shown};
  rowsOf(account).add(row);
  return () => {
    rowsOf(account).delete(row);
  };
}

/**
 * For each row or card of a virtualized layout. Checks, blockers and linked pull
 * requests change without a timestamp, so every refresh rereads the mounted rows.
 */
export function useRowInView({id, contentId, projectId}: RowInView): void {
  const account = useAccount();
  useEffect(
    () => watchRow(account, {id, contentId, projectId}),
    [account, id, contentId, projectId],
  );
}
