import {sendClosing} from '../../src/api/github/content/properties';
import {
  fetchHeadBranch,
  sendBranchDeletion,
  sendBranchUpdate,
} from '../../src/api/github/merge/branch';
import {
  sendAutoMergeOff,
  sendDequeue,
  sendDraftState,
  sendMerge,
} from '../../src/api/github/merge/merging';
import {
  fetchMergeMessage,
  fetchMergeSnapshot,
} from '../../src/api/github/merge/status';
import {sendRerun} from '../../src/api/github/review/checks';
import {sendReviewRequests} from '../../src/api/github/review/reviewers';
import {isRefusal} from '../../src/domain/failure';
import {availableMode} from '../../src/domain/merge/blockers';
import {setUpScratch} from './support/scratch';
import {onceCaughtUp} from './support/waiting';

const OTHER_COMMIT = '1'.repeat(40);
const scratch = setUpScratch();

let pull;
beforeAll(async () => {
  pull = await scratch.addPullRequest();
});

const read = () => fetchMergeSnapshot(scratch.github, pull.id);

test('its author can’t be asked for a review', async () => {
  const names = {logins: [(await read()).detail.author.login], teams: []};
  await expect(
    sendReviewRequests(scratch.github, pull, names, true),
  ).rejects.toMatchObject({kind: 'rejected'});
});

test('its branch isn’t updated from another head than the named one', async () => {
  await expect(
    sendBranchUpdate(scratch.github, pull.id, OTHER_COMMIT),
  ).rejects.toMatchObject({kind: 'rejected'});
});

test('with nothing to wait for and no queue, auto-merge and the queue are refused', async () => {
  const {github} = scratch;
  await onceCaughtUp(async () =>
    expect(availableMode(await read())).toBe('now'),
  );
  const {methods, headCommit: commit} = (await read()).merge;
  for (const send of [
    () =>
      sendMerge(github, pull.id, {mode: 'auto', method: methods[0], commit}),
    () => sendMerge(github, pull.id, {mode: 'queue', commit}),
    () => sendAutoMergeOff(github, pull.id),
    () => sendDequeue(github, pull.id),
  ]) {
    expect(await send().catch(isRefusal)).toBe(true);
  }
  expect(await read()).toMatchObject({
    content: {state: 'open'},
    merge: {autoMerge: undefined, queuePosition: undefined},
  });
});

test('a workflow run that the repository lacks isn’t rerun', async () => {
  await expect(
    sendRerun(scratch.github, pull.repository, 1),
  ).rejects.toMatchObject({kind: 'notFound'});
});

test('a branch shows who uses it and what was pushed after closing, and can be deleted', async () => {
  const {github} = scratch;
  const other = await scratch.addPullRequest();
  const {headBranch, headCommit} = (await fetchMergeSnapshot(github, other.id))
    .merge;
  const readBranch = () => fetchHeadBranch(github, other.id, headBranch);
  const branch = await readBranch();
  expect(branch).toMatchObject({usedBy: other.number, hasLaterCommits: false});

  await sendClosing(github, other);
  await scratch.mutate('createCommitOnBranch', {
    branch: {id: branch.id},
    expectedHeadOid: headCommit,
    message: {headline: headBranch},
    fileChanges: {
      additions: [{path: 'laneway-later.txt', contents: btoa('later\n')}],
    },
  });
  await onceCaughtUp(async () =>
    expect(await readBranch()).toEqual({id: branch.id, hasLaterCommits: true}),
  );
  await sendBranchDeletion(github, branch.id);
  expect(await readBranch()).toBeUndefined();
});

test('it merges only when ready and at the named head, and a read shows that at once', async () => {
  const {github} = scratch;
  const {methods, headCommit, headBranch} = (await read()).merge;
  const request = {mode: 'now', method: methods[0], commit: headCommit};
  const merge = change => sendMerge(github, pull.id, {...request, ...change});

  await sendDraftState(github, pull.id, true);
  await expect(merge()).rejects.toMatchObject({kind: 'rejected'});
  await sendDraftState(github, pull.id, false);
  await onceCaughtUp(async () =>
    expect(availableMode(await read())).toBe('now'),
  );
  await expect(merge({commit: OTHER_COMMIT})).rejects.toMatchObject({
    kind: 'rejected',
  });

  const message = await fetchMergeMessage(github, pull.id, 'squash');
  expect(message.title).toContain(`#${pull.number}`);
  await merge({message});
  expect((await read()).content.state).toBe('merged');
  // The repository may delete merged branches by itself.
  const branch = await fetchHeadBranch(github, pull.id, headBranch);
  expect(branch?.hasLaterCommits || branch?.usedBy).toBeFalsy();
});
