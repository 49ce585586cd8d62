import {
  addReply,
  fetchThread,
  fetchThreads,
  setResolution,
} from '../../src/api/github/conversation/threads';
import {
  fetchComparison,
  fetchFileLines,
} from '../../src/api/github/review/changedFiles';
import {
  addToPendingReview,
  beginReview,
  deletePendingReview,
  fetchReviewStatus,
  submitPendingReview,
} from '../../src/api/github/review/pendingReview';
import {
  fetchViewedPaths,
  markViewed,
} from '../../src/api/github/review/viewedFiles';
import {setUpScratch} from './support/scratch';
import {onceCaughtUp} from './support/waiting';

const scratch = setUpScratch();
const path = 'laneway-test.txt';

let id;
let commit;
const readStatus = async () =>
  (await fetchReviewStatus(scratch.github, id, scratch.viewer.login)).status;

beforeAll(async () => {
  ({id} = await scratch.addPullRequest());
  commit = (await readStatus()).headCommit;
});

test('a pending review shows its comments at once, takes in a reply, and is submitted', async () => {
  const {github} = scratch;
  const one = {commit, path, side: 'right', line: 1};
  const both = {...one, line: 2, start: {side: 'right', line: 1}};
  await beginReview(github, id, commit, [{place: one, text: 'One'}]);
  const {pending} = await readStatus();
  await addToPendingReview(github, pending.id, {place: both, text: 'Both'});
  const {threads, comments} = await fetchThreads(github, id);
  expect(threads).toMatchObject([
    {...one, start: undefined, excerpt: '+one'},
    both,
  ]);
  expect(comments).toMatchObject([{isPending: true}, {isPending: true}]);

  const threadId = threads[0].id;
  expect((await addReply(github, threadId, 'Also')).isPending).toBe(true);
  await submitPendingReview(github, pending.id, {
    verdict: 'commented',
    body: '',
  });
  expect(await readStatus()).toMatchObject({
    pending: undefined,
    reviewedCommit: commit,
  });
  expect((await addReply(github, threadId, 'Later')).isPending).toBe(false);

  for (const isResolved of [true, false]) {
    await setResolution(github, threadId, isResolved);
    expect((await fetchThread(github, threadId)).thread).toMatchObject({
      isResolved,
      canResolve: true,
    });
  }
});

test('a pending review is deleted', async () => {
  await beginReview(scratch.github, id, commit, []);
  await deletePendingReview(scratch.github, (await readStatus()).pending.id);
  expect((await readStatus()).pending).toBeUndefined();
});

test.each([
  [true, [path]],
  [false, []],
])('a file’s Viewed mark becomes %s', async (isViewed, paths) => {
  await markViewed(scratch.github, id, path, isViewed);
  await onceCaughtUp(async () =>
    expect(await fetchViewedPaths(scratch.github, id)).toEqual(paths),
  );
});

test('a file is read as of a commit, and commits are compared', async () => {
  const {github} = scratch;
  const repository = scratch.repository.nameWithOwner;
  expect(await fetchFileLines(github, {repository, commit, path})).toEqual([
    'one',
    'two',
  ]);
  const since = from => fetchComparison(github, {repository, from, to: commit});
  expect(await since(commit)).toMatchObject({kind: 'compared', files: []});
  expect(await since('1'.repeat(40))).toEqual({kind: 'rewritten'});
});
