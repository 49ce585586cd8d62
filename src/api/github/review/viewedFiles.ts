import {nodeOfType} from '../transport/answer';
import type {GitHubClient} from '../transport/client';
import {allPages, NO_NODES} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  MarkViewedDocument,
  UnmarkViewedDocument,
  ViewedFilesDocument,
} from './generated/viewedFiles';

/** A file that has changed since it was marked no longer counts. */
export async function fetchViewedPaths(
  github: Reader,
  id: string,
): Promise<string[]> {
  const files = await allPages(async page => {
    const answer = await github.query(ViewedFilesDocument, {id, ...page});
    return nodeOfType(answer, 'PullRequest').files ?? NO_NODES;
  });
  return files
    .filter(file => file.viewerViewedState === 'VIEWED')
    .map(({path}) => path);
}

export async function markViewed(
  github: GitHubClient,
  id: string,
  path: string,
  isViewed: boolean,
): Promise<void> {
  await github.mutate(isViewed ? MarkViewedDocument : UnmarkViewedDocument, {
    id,
    path,
  });
}
