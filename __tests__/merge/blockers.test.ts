import {warningsOf} from '../../src/domain/merge/blockers';
import {openPull} from './fixtures';

describe.each([false, true])('with isRuleset %s', isRuleset => {
  test('each unmet rule is named, and other checks are not', async () => {
    const {blockers, mode, github, pull, refresh} = await openPull({
      seed: {
        reviewers: ['ravi'],
        checks: {unit: 'FAILURE', build: 'IN_PROGRESS', lint: 'FAILURE'},
        files: [{path: 'wick.ts', patch: '@@ -1 +1 @@\n-long\n+short'}],
      },
      settings: {
        protection: {
          isRuleset,
          approvals: 2,
          checks: ['unit', 'build', 'deploy'],
          needsResolvedThreads: true,
        },
      },
    });
    github.addReview(pull, {
      by: 'jonas',
      state: 'COMMENTED',
      comments: [{path: 'wick.ts', line: 1, body: 'Why?'}],
    });
    await refresh();
    expect(blockers()).toEqual([
      'Needs 2 approving reviews.',
      '1 thread must be resolved.',
      'Required checks failed: unit.',
      'Waiting for required checks: build, deploy.',
    ]);
    expect(mode()).toBeUndefined();
  });

  test('a linear history rules out merge commits', async () => {
    const {summary} = await openPull({
      settings: {
        mergeMethods: ['MERGE', 'REBASE'],
        protection: {isRuleset, isLinear: true},
      },
    });
    expect(summary().merge.methods).toEqual(['rebase']);
  });
});

test('a ruleset narrows the repository’s methods, and the usual one comes first', async () => {
  const {summary} = await openPull({
    settings: {protection: {isRuleset: true, methods: ['MERGE', 'SQUASH']}},
  });
  expect(summary().merge.methods).toEqual(['squash', 'merge']);
});

test.each([
  [{state: {hasConflicts: true}}, /^Conflicts with main/, undefined],
  [{state: {isStacked: true}}, /stack.*on GitHub/, undefined],
  [{seed: {isDraft: true}}, /draft/, undefined],
  [{settings: {roles: {mira: 'TRIAGE'}}}, /may not merge/, undefined],
  [
    {state: {isBehind: true}, settings: {protection: {isStrict: true}}},
    /up to date with main/,
    'auto',
  ],
])('%j stands in the way', async (given, words, expectedMode) => {
  const {blockers, mode} = await openPull({
    ...given,
    settings: {autoMergeAllowed: true, ...given.settings},
  });
  expect(blockers()).toEqual([expect.stringMatching(words)]);
  expect(mode()).toBe(expectedMode);
});

test('a failed check that no rule requires is only a warning', async () => {
  const {mode, facts} = await openPull({seed: {checks: {lint: 'FAILURE'}}});
  expect(mode()).toBe('now');
  expect(warningsOf(facts())).toEqual(['1 check failed.']);
});

test('GitHub is asked again while it looks for conflicts', async () => {
  const {github, pull, refresh, mode} = await openPull();
  pull.unknownUntil = github.now() + 3_000;
  const before = github.requestsFor('PullRequestStanding').length;
  await refresh();
  expect(mode()).toBe('now');
  expect(github.requestsFor('PullRequestStanding')).toHaveLength(before + 3);
});

test('when the checks query fails, the rest shows and it can be merged', async () => {
  const {github, refresh, facts, merge} = await openPull({
    seed: {reviewers: ['ravi']},
  });
  github.fail('ChecksOfSeveral', 'badGateway', {times: Infinity});
  const {data, failure} = await refresh();
  expect(failure).toBeUndefined();
  expect(data.reviewers).toHaveLength(1);
  expect(warningsOf(facts())).toEqual(['The checks’ results aren’t known.']);
  expect((await merge()).ok).toBe(true);
});

test('an older Enterprise Server can merge too', async () => {
  const {merge, pull} = await openPull({
    host: {
      absentFromSchema: [
        'PullRequest.stack',
        'PullRequestParameters.allowedMergeMethods',
      ],
    },
  });
  await merge();
  expect(pull.state).toBe('MERGED');
});
