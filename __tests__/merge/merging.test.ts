import {sendMerge} from '../../src/api/github/merge/merging';
import {failureLine} from '../../src/domain/failureText';
import {deleteBranch, updateBranch} from '../../src/stores/merge/branchEdits';
import {cancelMerge, setDraft} from '../../src/stores/merge/merging';
import {myWork} from '../../src/stores/myWork/myWork';
import {finish, pass} from '../faults/simulation/time';
import {openPull} from './fixtures';

const AWAITING_APPROVAL = {
  seed: {reviewers: ['ravi']},
  settings: {autoMergeAllowed: true, protection: {approvals: 1}},
};
const WORKFLOW = {seed: {files: [{path: '.github/workflows/ci.yml'}]}};
const QUEUE = {settings: {protection: {hasQueue: true}}};
const LOST = {afterApplying: true};

describe('merging', () => {
  test('uses the method and message, and leaves My Work while search lags', async () => {
    const {github, pull, merge, load, content, toasts} = await openPull();
    const mine = async () =>
      (await load(myWork, 'authored_pr')).data.contentIds;
    expect(await mine()).toContain(pull.id);
    github.settings.searchLag = Infinity;
    await merge({message: {title: 'Trim it', body: ''}});
    expect(pull.mergedWith).toMatchObject({
      mergeMethod: 'SQUASH',
      commitHeadline: 'Trim it',
      commitBody: '',
    });
    expect(content().state).toBe('merged');
    expect(toasts()).toEqual(['Pull request merged']);
    expect(await mine()).not.toContain(pull.id);
  });

  test.each([
    ['a push', (github, pull) => github.pushCommit(pull), /branch has changed/],
    ['a new base', (_, pull) => (pull.baseRefName = 'v1'), /is now v1/],
    ['a merge', (github, pull) => github.merge(pull, 'ravi'), /been merged/],
  ])('sends nothing after %s', async (_, change, words) => {
    const {github, pull, merge} = await openPull();
    change(github, pull);
    expect(failureLine((await merge()).failure)).toMatch(words);
    expect(github.requestsFor('mergePullRequest')).toEqual([]);
  });

  test('loses to a push in the last moment', async () => {
    const {github, pull, merge} = await openPull();
    const held = github.hold('mergePullRequest', {beforeApplying: true});
    held.arrived.then(() => {
      github.pushCommit(pull);
      held.release();
    });
    expect((await merge()).failure.message).toMatch(/Head branch was modified/);
    expect(pull.state).toBe('OPEN');
  });

  test('doesn’t take an administrator past a check that has failed since', async () => {
    const {github, pull, merge, mode} = await openPull({
      settings: {roles: {mira: 'ADMIN'}, protection: {checks: ['unit']}},
    });
    expect(mode()).toBe('now');
    github.addCheckRun(pull, 'unit', 'FAILURE');
    expect((await merge()).ok).toBe(false);
    expect(pull.state).toBe('OPEN');
  });

  test('finds out about a lost reply, and sends once', async () => {
    const {github, merge, content} = await openPull();
    github.fail('mergePullRequest', 'drop', LOST);
    expect((await merge()).ok).toBe(true);
    expect(content().state).toBe('merged');
    expect(github.requestsFor('mergePullRequest')).toHaveLength(1);
  });

  test.each([
    ['is lost', 'drop'],
    [
      'is accepted to no effect',
      {status: 200, body: {data: {mergePullRequest: {clientMutationId: null}}}},
    ],
  ])('isn’t called done when the request %s', async (_, fault) => {
    const {github, merge, content, toasts} = await openPull();
    github.fail('mergePullRequest', fault);
    expect((await merge()).ok).toBe(false);
    expect(content().state).toBe('open');
    expect(toasts()).toEqual([]);
  });

  test('names the workflow scope when that is missing', async () => {
    const {merge} = await openPull(WORKFLOW);
    expect(failureLine((await merge()).failure)).toMatch(
      /workflow scope.*on GitHub/,
    );
  });
});

describe('auto-merge and the queue', () => {
  test('auto-merge waits, can be turned off, and merges as asked', async () => {
    const page = await openPull(AWAITING_APPROVAL);
    const {github, pull, merge, run} = page;
    await merge({mode: page.mode()});
    expect(page.toasts()).toEqual(['Auto-merge enabled']);
    await run(cancelMerge, pull.id);
    expect(pull.autoMerge).toBeUndefined();

    await merge({mode: 'auto', method: 'rebase'});
    expect(page.content().state).toBe('open');
    github.addReview(pull, {by: 'ravi'});
    github.runPendingMerges(page.repository);
    expect(pull.mergedWith.mergeMethod).toBe('REBASE');
    const {failure} = await run(cancelMerge, pull.id);
    expect(failure.message).toBe('It is already merged.');
  });

  test('auto-merge merges at once if the wait is over', async () => {
    const {github, pull, merge, toasts} = await openPull(AWAITING_APPROVAL);
    github.addReview(pull, {by: 'ravi'});
    await merge({mode: 'auto'});
    expect(toasts()).toEqual(['Pull request merged']);
  });

  test('queued is not merged, and it can be taken out', async () => {
    const {github, pull, merge, mode, toasts, summary, run} =
      await openPull(QUEUE);
    github.fail('enqueuePullRequest', 'drop', LOST);
    await merge({mode: mode()});
    expect(toasts()).toEqual(['Added to the merge queue']);
    expect(summary().merge.queuePosition).toBe(1);
    await run(cancelMerge, pull.id);
    expect(pull).toMatchObject({state: 'OPEN', queued: undefined});
  });
});

test('it goes to draft and back, also with a lost reply', async () => {
  const {github, pull, run, content} = await openPull();
  github.fail('convertPullRequestToDraft', 'drop', LOST);
  await run(setDraft, pull.id, true);
  expect([pull.isDraft, content().state]).toEqual([true, 'draft']);
  await run(setDraft, pull.id, false);
  expect([pull.isDraft, content().state]).toEqual([false, 'open']);
});

describe('the branch', () => {
  test('is updated from the commit that was shown, and no other', async () => {
    const {github, pull, run, mode} = await openPull({
      state: {isBehind: true},
      settings: {protection: {isStrict: true}},
    });
    const shown = pull.headRefOid;
    const pushed = github.pushCommit(pull);
    expect((await run(updateBranch, pull.id, shown)).ok).toBe(false);
    await run(updateBranch, pull.id, pushed);
    await pass(10_000);
    expect(mode()).toBe('now');
  });

  test('is deleted after the merge, also with a lost reply', async () => {
    const {github, repository, pull, merge, run, summary} = await openPull();
    await merge();
    github.fail('deleteRef', 'drop', LOST);
    await run(deleteBranch, pull.id, pull.headRefName);
    expect(repository.branches).toHaveLength(0);
    expect(summary().merge.hasHeadBranch).toBe(false);
  });

  test('stays while it has later commits, or another pull request needs it', async () => {
    const {github, repository, pull, merge, run} = await openPull();
    const refusal = async () =>
      (await run(deleteBranch, pull.id, pull.headRefName)).failure.message;
    await merge();
    const next = github.addPullRequest(repository, {title: 'Light it'});
    next.baseRefName = pull.headRefName;
    expect(await refusal()).toContain(`would close #${next.number}`);
    pull.laterHeadOid = next.headRefOid;
    expect(await refusal()).toMatch(/has commits/);
    expect(github.requestsFor('deleteRef')).toEqual([]);
  });
});

test.each([
  [{seed: {isDraft: true}}, 'now', /draft/],
  [{seed: {state: 'CLOSED'}}, 'now', /closed/],
  [{state: {hasConflicts: true}}, 'now', /not mergeable/],
  [{state: {isStacked: true}}, 'now', /stack/],
  [{settings: {mergeMethods: ['MERGE']}}, 'now', /not allowed/],
  [{settings: {roles: {mira: 'TRIAGE'}}}, 'now', /permissions/],
  [AWAITING_APPROVAL, 'now', /approving review/],
  [QUEUE, 'now', /merge queue/],
  [{}, 'queue', /No merge queue/],
  [{}, 'auto', /not allowed/],
  [{settings: {autoMergeAllowed: true}}, 'auto', /clean status/],
])('the stand-in refuses %j (%s)', async (given, mode, words) => {
  const {phone, pull} = await openPull(given);
  const request = {mode, method: 'squash', commit: pull.headRefOid};
  await expect(
    finish(sendMerge(phone.account.github, pull.id, request)),
  ).rejects.toThrow(words);
});
