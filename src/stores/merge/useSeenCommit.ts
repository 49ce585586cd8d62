import {useState} from 'react';
import {isRecent} from '../../domain/clock';
import type {MergeStatus} from '../../domain/merge';
import {useHeldState} from '../resource';
import {FRESH_MS} from '../resource/timing';
import {useCommitRead} from '../review/commitsRead';
import {reviewSummary} from '../review/review';

/** The commit that the person read or reviewed, or else the head when they came to this page. */
export function useSeenCommit(
  id: string,
  {headCommit, reviewedCommit}: MergeStatus,
): string {
  const commitRead = useCommitRead(id);
  const {fetchedAt} = useHeldState(reviewSummary, id);
  const [firstShown, setFirstShown] = useState<string>();
  // A stale cached head is about to be replaced, so it doesn't count as seen.
  if (!firstShown && isRecent(fetchedAt, FRESH_MS)) {
    setFirstShown(headCommit);
  }
  return reviewedCommit === headCommit
    ? headCommit
    : (commitRead ?? reviewedCommit ?? firstShown ?? headCommit);
}
