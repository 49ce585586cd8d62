import {useState} from 'react';
import {isRecent} from '../../domain/clock';
import {useHeldState} from '../resource';
import {FRESH_MS} from '../resource/timing';
import {useCommitRead} from './commitsRead';
import {reviewSummary} from './review';

/** The pull request's head when the person came to this page. */
export function useFirstHead(id: string): string | undefined {
  const {data, fetchedAt} = useHeldState(reviewSummary, id);
  const [firstHead, setFirstHead] = useState<string>();
  // A stale cached head is about to be replaced, so it doesn't count as seen.
  if (!firstHead && data && isRecent(fetchedAt, FRESH_MS)) {
    setFirstHead(data.merge.headCommit);
  }
  return firstHead;
}

interface KnownCommits {
  headCommit?: string;
  reviewedCommit?: string;
}

/** The commit that the person read here or reviewed anywhere, if any. */
export function useSeenCommit(
  id: string,
  {headCommit, reviewedCommit}: KnownCommits = {},
): string | undefined {
  const commitRead = useCommitRead(id);
  return reviewedCommit && reviewedCommit === headCommit
    ? reviewedCommit
    : (commitRead ?? reviewedCommit);
}
