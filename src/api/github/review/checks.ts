import {parseWebAddress} from '../../../domain/address';
import type {CheckState, Repository} from '../../../domain/content';
import {chunksOf, lastOfEach} from '../../../domain/lists';
import {overallState, type Check} from '../../../domain/review';
import {CHECK_STATES} from '../content/content';
import {nodeOfType, nodesOfType} from '../transport/answer';
import type {GitHubClient} from '../transport/client';
import {LARGEST_PAGE, NO_NODES, withRemainingPages} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  ChecksOfSeveralDocument,
  ChecksPageDocument,
  type CheckConclusionState,
  type CheckRowFragment,
  type CheckRowsFragment,
} from './generated/checks';

/** Checks are slow to read, and a request that times out costs extra points. */
const PULL_REQUESTS_A_REQUEST = 10;

const CONCLUSIONS: Record<CheckConclusionState, Check['state']> = {
  SUCCESS: 'passed',
  NEUTRAL: 'skipped',
  SKIPPED: 'skipped',
  STALE: 'skipped',
  ACTION_REQUIRED: 'failed',
  CANCELLED: 'failed',
  FAILURE: 'failed',
  STARTUP_FAILURE: 'failed',
  TIMED_OUT: 'failed',
};

/** A check's address comes from a third party, so it is validated first. */
const openable = (url: string | null) =>
  url && parseWebAddress(url) ? url : undefined;

const toCheck = (row: CheckRowFragment): Check =>
  row.__typename === 'CheckRun'
    ? {
        id: row.id,
        name: row.name,
        state: row.conclusion ? CONCLUSIONS[row.conclusion] : 'running',
        url: openable(row.detailsUrl),
        runId: row.checkSuite.workflowRun?.databaseId ?? undefined,
      }
    : {
        id: row.id,
        name: row.context,
        state: CHECK_STATES[row.state],
        url: openable(row.targetUrl),
      };

/** What all runs of one check share. Outside Actions, an app has one suite a commit. */
function identityOf(row: CheckRowFragment): string {
  if (row.__typename === 'StatusContext') {
    return row.context;
  }
  const {id, workflowRun: run} = row.checkSuite;
  return JSON.stringify([row.name, run?.workflow.id ?? id, run?.event]);
}

/** Ids rise with each run, and unlike a start time, a queued run has one. */
const runOrderOf = (row: CheckRowFragment) =>
  (row.__typename === 'CheckRun' && row.databaseId) || Number.MAX_SAFE_INTEGER;

interface LatestChecks {
  /** The pull request's. */
  id: string;
  checks: Check[];
  /** Missing if there are none, or some could not be read. */
  state?: CheckState;
}

async function readLatestChecks(
  github: Reader,
  {id, statusCheckRollup: rollup}: CheckRowsFragment,
): Promise<LatestChecks> {
  const rows = await withRemainingPages(
    rollup?.contexts ?? NO_NODES,
    async page => {
      const answer = await github.query(ChecksPageDocument, {id, ...page});
      return (
        nodeOfType(answer, 'PullRequest').statusCheckRollup?.contexts ??
        NO_NODES
      );
    },
  );
  rows.sort((a, b) => runOrderOf(a) - runOrderOf(b));
  const checks = lastOfEach(rows, identityOf).map(toCheck);
  const isWhole = rollup && rows.length >= rollup.contexts.totalCount;
  return {id, checks, state: isWhole ? overallState(checks) : undefined};
}

/** The latest run of each check. GitHub's rollup also lists and counts superseded ones. */
export async function fetchLatestChecks(
  github: Reader,
  pullRequestIds: string[],
): Promise<LatestChecks[]> {
  const answers = await Promise.all(
    chunksOf(pullRequestIds, PULL_REQUESTS_A_REQUEST).map(ids =>
      github.query(
        ChecksOfSeveralDocument,
        {ids, first: LARGEST_PAGE},
        {shareUpTo: PULL_REQUESTS_A_REQUEST},
      ),
    ),
  );
  return Promise.all(
    answers
      .flatMap(({data}) => nodesOfType(data.nodes, 'PullRequest'))
      .map(pull => readLatestChecks(github, pull)),
  );
}

export const sendRerun = (
  github: GitHubClient,
  {nameWithOwner}: Repository,
  runId: number,
) =>
  github.restWrite(
    'POST',
    `/repos/${nameWithOwner}/actions/runs/${runId}/rerun-failed-jobs`,
  );
