import {Hono, type Context} from 'hono';
import {may} from '../graphql/access';
import type {Host, HostEnv} from '../host';
import {changeContent, recordEvent} from '../world/changes';
import {addCheckRun, checkRunsOf, workflowRunIdOf} from '../world/checks';
import {sameName} from '../world/find';
import {pullsOf} from '../world/merging';
import type {PullRequest, Repository, Role} from '../world/model';
import {collaborators} from '../world/roles';
import {notFound, restError} from './replies';
import {callerOf, inRepository, type RepositoryHandler} from './restAccess';

const namesIn = (list: unknown) =>
  Array.isArray(list) ? list.map(String) : [];

/** The latest attempt at each job of a workflow run. */
const jobsOf = (pull: PullRequest, runId: number) => [
  ...new Map(
    checkRunsOf(pull)
      .filter(run => workflowRunIdOf(pull, run) === runId)
      .map(run => [run.name, run]),
  ).values(),
];

/** Review requests and reruns, under /repos/:owner/:name. */
export function reviewRoutes({world}: Host) {
  const asAtLeast = (role: Role, answer: RepositoryHandler) =>
    inRepository(world, (c, repository) =>
      may(callerOf(world, c), repository, role)
        ? answer(c, repository)
        : restError(403, 'Must have push access.'),
    );

  function changeRequests(c: Context<HostEnv>, repository: Repository) {
    const pull = repository.issuables.get(Number(c.req.param('number')));
    if (pull?.__typename !== 'PullRequest') {
      return notFound();
    }
    const {owner} = repository;
    const {variables} = c.get('logged');
    const people = collaborators(world, repository);
    const teams = owner.__typename === 'Organization' ? owner.teams : [];
    const named = [
      ...namesIn(variables.reviewers).map(name =>
        people.find(({login}) => sameName(login, name)),
      ),
      ...namesIn(variables.team_reviewers).map(name =>
        teams.find(({slug}) => slug === name),
      ),
    ];
    if (!named.every(one => one !== undefined)) {
      return restError(
        422,
        'Reviews may only be requested from collaborators.',
      );
    }
    const others = pull.reviewers.filter(one => !named.some(it => it === one));
    if (c.req.method === 'DELETE') {
      changeContent(world, pull, {reviewers: others});
      return c.json({number: pull.number});
    }
    if (named.some(one => one === pull.author)) {
      return restError(
        422,
        'Review cannot be requested from pull request author.',
      );
    }
    changeContent(world, pull, {reviewers: [...others, ...named]});
    for (const requestedReviewer of named) {
      recordEvent(world, pull, 'ReviewRequestedEvent', c.get('token').user, {
        requestedReviewer,
      });
    }
    return c.json({number: pull.number}, 201);
  }

  function rerun(c: Context<HostEnv>, repository: Repository) {
    const runId = Number(c.req.param('id'));
    const pull = pullsOf(repository).find(one => jobsOf(one, runId)[0]);
    if (!pull) {
      return notFound();
    }
    const jobs = jobsOf(pull, runId);
    const failed = jobs.filter(({result}) =>
      ['FAILURE', 'CANCELLED'].includes(result),
    );
    if (jobs.some(({result}) => result === 'IN_PROGRESS')) {
      return restError(403, 'This workflow is already running');
    }
    if (failed.length === 0) {
      return restError(403, 'This workflow run cannot be retried');
    }
    for (const {name, workflow, event} of failed) {
      addCheckRun(world, pull, name, 'IN_PROGRESS', {workflow, event});
    }
    return c.json({}, 201);
  }

  return new Hono<HostEnv>()
    .on(
      ['POST', 'DELETE'],
      '/pulls/:number/requested_reviewers',
      asAtLeast('TRIAGE', changeRequests),
    )
    .post('/actions/runs/:id/rerun-failed-jobs', asAtLeast('WRITE', rerun));
}
