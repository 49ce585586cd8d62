import {checkResultsOf, checkRunsOf, workflowRunIdOf} from '../../world/checks';
import type {PullRequest} from '../../world/model';
import type {Resolvers} from '../context';
import {rollupOf, issuablePath} from './shared';

interface PullCommit {
  pull: PullRequest;
  oid: string;
}

const FAILING = ['FAILURE', 'ERROR', 'CANCELLED'];

const countsByState = (states: string[]) =>
  [...new Set(states)].map(state => ({
    state,
    count: states.filter(other => other === state).length,
  }));

export const Commit: Resolvers<PullCommit> = {
  id: ({oid}) => `C_${oid}`,
  abbreviatedOid: ({oid}) => oid.slice(0, 7),
  statusCheckRollup: ({pull, oid}) =>
    oid === pull.headRefOid ? rollupOf(pull) : null,
};

export const StatusCheckRollup: Resolvers<PullCommit> = {
  id: ({oid}) => `SCR_${oid}`,
  commit: commit => commit,
  // Superseded runs count too.
  state: ({pull}) => {
    const results = checkResultsOf(pull);
    if (results.some(result => FAILING.includes(result))) {
      return 'FAILURE';
    }
    return results.includes('IN_PROGRESS') || results.includes('PENDING')
      ? 'PENDING'
      : 'SUCCESS';
  },
  contexts: ({pull, oid}, _, {world}) => {
    const url = `${world.origin}${issuablePath(pull)}/checks`;
    const runs = checkRunsOf(pull).map(({workflow, event, ...run}, index) => ({
      ...run,
      __typename: 'CheckRun',
      id: `CR_${oid}_${index}`,
      databaseId: index + 1,
      status: run.result === 'IN_PROGRESS' ? run.result : 'COMPLETED',
      conclusion: run.result === 'IN_PROGRESS' ? null : run.result,
      url,
      detailsUrl: url,
      checkSuite: {
        id: `CS_${oid}_${index}`,
        workflowRun: {
          databaseId: workflowRunIdOf(pull, {workflow, event}),
          event,
          workflow: {id: `W_${workflow}`, name: workflow},
        },
      },
    }));
    const statuses = Object.entries(pull.commitStatuses).map(
      ([context, state], index) => ({
        __typename: 'StatusContext',
        id: `SC_${oid}_${index}`,
        context,
        state,
        targetUrl: url,
      }),
    );
    return {
      // GitHub promises no order, so the last listed need not be the latest.
      rows: [
        ...runs.toSorted((a, b) => b.startedAt - a.startedAt),
        ...statuses,
      ],
      checkRunCount: runs.length,
      checkRunCountsByState: countsByState(runs.map(({result}) => result)),
      statusContextCount: statuses.length,
      statusContextCountsByState: countsByState(
        Object.values(pull.commitStatuses),
      ),
    };
  },
};
