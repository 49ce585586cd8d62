import type {PullRequest} from '../../world/model';
import type {Resolvers} from '../context';
import {rollupOf, issuablePath} from './shared';

interface PullCommit {
  pull: PullRequest;
  oid: string;
}

const countsByState = (results: Record<string, string>) => {
  const states = Object.values(results);
  return [...new Set(states)].map(state => ({
    state,
    count: states.filter(other => other === state).length,
  }));
};

export const Commit: Resolvers<PullCommit> = {
  id: ({oid}) => `C_${oid}`,
  abbreviatedOid: ({oid}) => oid.slice(0, 7),
  statusCheckRollup: ({pull, oid}) =>
    oid === pull.headRefOid ? rollupOf(pull) : null,
};

export const StatusCheckRollup: Resolvers<PullCommit> = {
  id: ({oid}) => `SCR_${oid}`,
  commit: commit => commit,
  state: ({pull}) => {
    const results = Object.values({...pull.checks, ...pull.commitStatuses});
    if (results.includes('FAILURE') || results.includes('ERROR')) {
      return 'FAILURE';
    }
    return results.includes('IN_PROGRESS') || results.includes('PENDING')
      ? 'PENDING'
      : 'SUCCESS';
  },
  contexts: ({pull, oid}, _, {world}) => {
    const url = `${world.origin}${issuablePath(pull)}/checks`;
    const runs = Object.entries(pull.checks).map(([name, result], index) => ({
      __typename: 'CheckRun',
      id: `CR_${oid}_${index}`,
      name,
      status: result === 'IN_PROGRESS' ? result : 'COMPLETED',
      conclusion: result === 'IN_PROGRESS' ? null : result,
      url,
      detailsUrl: url,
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
      rows: [...runs, ...statuses],
      checkRunCount: runs.length,
      checkRunCountsByState: countsByState(pull.checks),
      statusContextCount: statuses.length,
      statusContextCountsByState: countsByState(pull.commitStatuses),
    };
  },
};
