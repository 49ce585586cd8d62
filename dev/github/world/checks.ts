import * as find from './find';
import type {Ref} from './find';
import type {CheckResult, CheckRun, PullRequest} from './model';
import {digest, type World} from './world';

const USUAL_TRIGGER = {workflow: 'CI', event: 'pull_request'};

/** Oldest first, superseded runs included. */
export const checkRunsOf = (pull: PullRequest): CheckRun[] => [
  ...Object.entries(pull.checks).map(([name, result]) => ({
    ...USUAL_TRIGGER,
    name,
    result,
    startedAt: pull.createdAt,
  })),
  ...pull.laterCheckRuns,
];

/** A rerun keeps its run's id, and a push starts a new run. */
export const workflowRunIdOf = (
  {headRefOid}: PullRequest,
  {workflow, event}: typeof USUAL_TRIGGER,
) => parseInt(digest(headRefOid + workflow + event).slice(0, 7), 16);

export const checkResultsOf = (pull: PullRequest) => [
  ...checkRunsOf(pull).map(({result}) => result),
  ...Object.values(pull.commitStatuses),
];

/** Runs a check, anew or again. Earlier runs stay, and no stamp moves. */
export function addCheckRun(
  world: World,
  ref: Ref<PullRequest>,
  name: string,
  result: CheckResult,
  trigger: Partial<typeof USUAL_TRIGGER> = {},
) {
  const run = {
    ...USUAL_TRIGGER,
    ...trigger,
    name,
    result,
    startedAt: world.now(),
  };
  find.pull(world, ref).laterCheckRuns.push(run);
  return run;
}
