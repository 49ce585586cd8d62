import type {CheckState, Person} from '../content';
import type {ConversationLock, Verdict} from '../conversation';

export interface Check {
  id: string;
  name: string;
  state: CheckState | 'skipped';
  url?: string;
}

export interface Reviewer {
  /** Missing for a deleted account. */
  person?: Pick<Person, 'login' | 'avatarUrl'>;
  stance: Verdict | 'dismissed' | 'requested';
}

/** Where a pull request stands, beyond what its row knows. */
export interface ReviewSummary {
  headCommit: string;
  headBranch: string;
  baseBranch: string;
  additions: number;
  deletions: number;
  fileCount: number;
  checks: Check[];
  reviewers: Reviewer[];
  /** Teams go unnamed, since their names need organization scope. */
  requestedTeams: number;
  isOwn: boolean;
  disabledReason?: ConversationLock;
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

export const shortCommit = (commit: string): string => commit.slice(0, 7);
