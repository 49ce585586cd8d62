import {rerunFailedJobs} from '../../src/stores/review/reruns';
import {setReviewRequests} from '../../src/stores/review/reviewers';
import {openPull} from '../merge/fixtures';

const requested = pull => pull.reviewers.map(one => one.login ?? one.slug);
const RERUN = ({path}) => path.endsWith('/rerun-failed-jobs');
const REQUEST = ({path}) => path.endsWith('/requested_reviewers');

test('requests and removals leave a colleague’s alone, and a lost reply repeats nothing', async () => {
  const {github, pull, run, content, summary} = await openPull();
  github.addTeam('kiln', 'potters', ['ravi']);
  pull.reviewers.push(github.user('jonas'));
  github.fail(REQUEST, 'drop', {afterApplying: true});

  const names = {logins: ['ravi'], teams: ['potters']};
  expect((await run(setReviewRequests, content(), names, true)).ok).toBe(true);
  expect(requested(pull)).toEqual(['jonas', 'ravi', 'potters']);
  expect(github.requestsFor(REQUEST)).toHaveLength(1);
  expect(summary().requestedTeams).toBe(1);

  await run(setReviewRequests, content(), {logins: ['ravi']}, false);
  expect(requested(pull)).toEqual(['jonas', 'potters']);
  expect(summary().reviewers).toMatchObject([{person: {login: 'jonas'}}]);
});

test('a refused request says why', async () => {
  const {run, content, toasts} = await openPull();
  await run(setReviewRequests, content(), {logins: ['mira']}, true);
  expect(toasts()).toEqual([expect.stringMatching(/pull request author/)]);
});

test('each ended workflow’s failed jobs are rerun once', async () => {
  const {github, pull, run, content, summary, refresh} = await openPull({
    seed: {
      checks: {unit: 'FAILURE', lint: 'CANCELLED', build: 'SUCCESS'},
      commitStatuses: {deploy: 'FAILURE'},
    },
  });
  github.addCheckRun(pull, 'ios', 'FAILURE', {workflow: 'Devices'});
  github.addCheckRun(pull, 'android', 'IN_PROGRESS', {workflow: 'Devices'});
  await refresh();
  github.fail(RERUN, 'drop', {afterApplying: true});

  const {failure} = await run(rerunFailedJobs, content(), summary().checks);
  expect(failure).toBeUndefined();
  expect(github.requestsFor(RERUN)).toHaveLength(1);
  const {checks} = (await refresh()).data;
  expect(Object.fromEntries(checks.map(it => [it.name, it.state]))).toEqual({
    unit: 'running',
    lint: 'running',
    build: 'passed',
    deploy: 'failed',
    ios: 'failed',
    android: 'running',
  });
});

test('an earlier commit’s jobs are not rerun', async () => {
  const {github, pull, run, content, summary} = await openPull({
    seed: {checks: {unit: 'FAILURE'}},
  });
  github.pushCommit(pull);
  await run(rerunFailedJobs, content(), summary().checks);
  expect(github.requestsFor(RERUN)).toEqual([]);
});
