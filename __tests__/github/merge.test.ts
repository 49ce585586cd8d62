import {
  fetchHeadBranch,
  sendBranchUpdate,
} from '../../src/api/github/merge/branch';
import {sendDraftState, sendMerge} from '../../src/api/github/merge/merging';
import {
  fetchMergeMessage,
  fetchMergeSnapshot,
} from '../../src/api/github/merge/status';
import {sendReviewRequests} from '../../src/api/github/review/reviewers';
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
