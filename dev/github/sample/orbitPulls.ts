import * as find from '../world/find';
import {addPullRequest, type PullSeed} from '../world/pulls';
import {DAY} from '../world/time';
import type {World} from '../world/world';
import * as diffs from './diffs';

export const PASSING = {
  build: 'SUCCESS',
  lint: 'SUCCESS',
  test: 'SUCCESS',
} as const;

export function addOrbitPulls(world: World) {
  const add = (
    repository: string,
    number: number,
    daysAgo: number,
    seed: PullSeed,
  ) =>
    world.clock.earlier(daysAgo * DAY, () =>
      addPullRequest(world, `orbit/${repository}`, {number, ...seed}),
    );

  Object.assign(find.repository(world, 'orbit/app'), {
    autoMergeAllowed: true,
    protection: {approvals: 1, checks: ['build', 'test']},
  });
  find.repository(world, 'orbit/infra').protection = {
    isRuleset: true,
    hasQueue: true,
  };

  add('app', 409, 6, {
    title: 'Thumbnail cache with a size cap',
    body: 'Caps the cache at 200 MB and drops the least recently seen first.',
    state: 'MERGED',
    assignees: ['mira'],
    checks: PASSING,
    files: diffs.THUMBNAIL_CAP,
  });
  add('api', 88, 4, {
    title: 'Retry webhook deliveries with back-off',
    body: 'A failed delivery is tried again up to twelve times, over about an hour.',
    author: 'jonas',
    assignees: ['jonas'],
    labels: ['backend'],
    reviewers: ['tomas'],
    checks: PASSING,
    files: diffs.WEBHOOK_RETRIES,
  }).isBehind = true;
  add('infra', 203, 3, {
    title: 'Move nightly builds to the larger runners',
    body: 'A trial run took 19 minutes instead of 74.',
    author: 'tomas',
    reviewers: find.organization(world, 'orbit').teams,
    checks: {lint: 'SUCCESS', nightly: 'IN_PROGRESS'},
    files: diffs.LARGER_RUNNERS,
  });
  add('api', 91, 2, {
    title: 'Paginate the audit log endpoint',
    body: '## What\n\n`GET /audit-log` returns 100 events and a `next` cursor.\n\n## Why\n\nOur largest workspace has 2.4 million events, and the request timed out.\n\n- [x] Tests\n- [x] Docs\n- [ ] Tell the integrations team',
    author: 'jonas',
    reviewers: ['mira', 'tomas'],
    checks: PASSING,
    commitStatuses: {'deploy/preview': 'SUCCESS'},
    files: diffs.AUDIT_LOG,
  });
  add('app', 431, 1.4, {
    title: 'Two-pane layout for wide windows',
    body: 'Closes #398.\n\nThe layout follows the window, so it also works in split screen.',
    author: 'ravi',
    closes: ['orbit/app#398'],
    reviewers: ['mira'],
    checks: {...PASSING, test: 'FAILURE'},
    files: diffs.TWO_PANES,
  });
  add('docs', 57, 1, {
    title: 'Rewrite the quick start around the new sign-in flow',
    body: 'Still needs screenshots, but the words are ready for a look.',
    author: 'lena',
    isDraft: true,
    reviewers: ['mira'],
    files: diffs.QUICK_START,
  });
  add('app', 433, 0.6, {
    title: 'Resume uploads after a network change',
    body: 'Fixes #412.\n\nAborts the chunk in flight, then goes on from the last one that the server confirmed.',
    closes: ['orbit/app#412'],
    reviewers: ['ravi', 'jonas'],
    checks: PASSING,
    files: diffs.RESUME_UPLOADS,
  });
}
