import {
  fetchViewedPaths,
  markViewed,
} from '../../api/github/review/viewedFiles';
import {union, without} from '../../domain/lists';
import {defineStep, runStep, useIsPending} from '../edit';
import {defineResource, loaderOf} from '../resource';
import type {Account} from '../scope';

/** By the id of a pull request, the paths that the viewer has marked. */
export const viewedPaths = defineResource<string, string[]>({
  name: 'viewedPaths',
  // It costs a point for every hundred files.
  staleAfterMs: 10 * 60_000,
  fetch: (id, {github}) => fetchViewedPaths(github, id),
});

interface ViewedMark {
  pullRequestId: string;
  path: string;
  isViewed: boolean;
}

const aspectOf = (path: string) => `viewed ${path}`;

const viewedStep = defineStep<ViewedMark, true>({
  target: ({pullRequestId, path}) => ({
    id: pullRequestId,
    aspect: aspectOf(path),
  }),
  plan: (account, {pullRequestId: id, path, isViewed}) => ({
    send: github => markViewed(github, id, path, isViewed).then(() => true),
    async readBack() {
      const paths = await fetchViewedPaths(account.github, id);
      return paths.includes(path) === isViewed || undefined;
    },
    apply: () =>
      loaderOf(account, viewedPaths, id).update(paths =>
        isViewed ? union(paths, [path]) : without(paths, path),
      ),
  }),
});

export const setViewed = (account: Account, mark: ViewedMark) =>
  runStep(account, viewedStep(mark));

export const useIsMarking = (pullRequestId: string, path: string) =>
  useIsPending(pullRequestId, aspectOf(path));
