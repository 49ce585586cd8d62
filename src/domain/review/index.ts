import type {CheckState, Person} from '../content';
import type {Verdict} from '../conversation';
import type {MergeStatus} from '../merge';

export interface Check {
  id: string;
  name: string;
  state: CheckState | 'skipped';
  url?: string;
  /** The workflow run, for a job of GitHub Actions. */
  runId?: number;
}

export interface Reviewer {
  /** Missing for a deleted account. */
  person?: Pick<Person, 'login' | 'avatarUrl'>;
  stance: Verdict | 'dismissed' | 'requested';
  isBot?: boolean;
}

export interface ReviewerNames {
  logins: string[];
  /** Slugs. */
  teams: string[];
}

/** Where a pull request stands, beyond what its row knows. */
export interface ReviewSummary {
  merge: MergeStatus;
  additions: number;
  deletions: number;
  fileCount: number;
  /** Missing until they have been read. */
  checks?: Check[];
  reviewers: Reviewer[];
  /** Teams go unnamed, since their names need organization scope. */
  requestedTeams: number;
  isOwn: boolean;
  mayRequestReviews: boolean;
  mayRerun: boolean;
}

const CHECK_ORDER: Check['state'][] = [
  'failed',
  'running',
  'passed',
  'skipped',
];

/** The states that occur, most urgent first, each with its checks. */
export const checksByState = (checks: Check[]) =>
  CHECK_ORDER.map(state => ({
    state,
    checks: checks.filter(check => check.state === state),
  })).filter(group => group.checks.length > 0);

/** The most urgent state among the checks. Skipping counts as passing, as on GitHub. */
export function overallState(checks: Check[]): CheckState | undefined {
  const state = checksByState(checks)[0]?.state;
  return state === 'skipped' ? 'passed' : state;
}

/** The workflow runs with failed jobs. GitHub reruns none while a job of it still runs. */
export function failedRunIds(checks: Check[]): number[] {
  const runsWith = (state: Check['state']) =>
    checks.flatMap(check => (check.state === state && check.runId) || []);
  const running = runsWith('running');
  return [...new Set(runsWith('failed'))].filter(id => !running.includes(id));
}

export const requestedLogins = (reviewers: Reviewer[]): string[] =>
  reviewers.flatMap(({person, stance}) =>
    person && stance === 'requested' ? person.login : [],
  );

const STANCE_ORDER: Reviewer['stance'][] = [
  'changes_requested',
  'approved',
  'requested',
  'commented',
  'dismissed',
];

/** The stance that says most about the whole review. */
export const overallStance = ({reviewers, requestedTeams}: ReviewSummary) =>
  STANCE_ORDER.find(
    stance =>
      reviewers.some(reviewer => reviewer.stance === stance) ||
      (stance === 'requested' && requestedTeams > 0),
  );

export const shortCommit = (commit: string): string => commit.slice(0, 7);
