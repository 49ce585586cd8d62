import type {FieldOption} from '../project';

/** In the order in which a pull request progresses. */
export const PULL_EVENTS = [
  'opened',
  'ready_for_review',
  'review_approved',
  'merged',
  'closed',
] as const;

export type PullEvent = (typeof PULL_EVENTS)[number];

export const PULL_EVENT_LABELS: Record<PullEvent, string> = {
  opened: 'Opened',
  ready_for_review: 'Ready for review',
  review_approved: 'Approved',
  merged: 'Merged',
  closed: 'Closed unmerged',
};

export const MAX_AUTOMATED_PROJECTS = 20;
export const TOO_MANY_PROJECTS = `At most ${MAX_AUTOMATED_PROJECTS} projects can be automated.`;

export interface Rule {
  projectId: string;
  event: PullEvent;
  statusOptionId: string;
}

export interface Entitlement {
  automation: boolean;
  /** Missing when it has no end. */
  expiresAt?: string;
}

export const EVENT_OUTCOMES = [
  'moved',
  'already_there',
  'set_by_person',
  'item_closed',
] as const;

export type EventOutcome = (typeof EVENT_OUTCOMES)[number];

/** An event that matched a rule, and what the service did about it. */
export interface HandledEvent {
  id: number;
  itemTitle: string;
  /** The pull request, as owner/name#12. */
  pull: string;
  event: PullEvent;
  outcome: EventOutcome;
  /** The rule's status, whether or not the item went there. */
  statusName: string;
  appliedAt: string;
}

export const PROBLEM_KINDS = [
  'grant_revoked',
  'project_unavailable',
  'option_deleted',
  'organization_restricted',
  'single_sign_on',
] as const;

/** Something that keeps rules from running and that only the user can mend. */
export interface AutomationProblem {
  kind: (typeof PROBLEM_KINDS)[number];
  projectId?: string;
  event?: PullEvent;
  organization?: string;
  /** Not a kind of its own, which version 1.0.0 of the app would reject. */
  byIpAllowList?: boolean;
}

export interface AutomationStatus {
  serviceUserId: string;
  connected: boolean;
  /** An authorization was started and has neither ended nor expired. */
  authorizing: boolean;
  entitlement: Entitlement;
  lastAppliedAt?: string;
  /** Newest first. */
  recentEvents: HandledEvent[];
  problems: AutomationProblem[];
}

export interface AutomationLink extends AutomationStatus {
  rules: Rule[];
}

export const isAuthorized = (status: AutomationStatus): boolean =>
  status.connected &&
  status.problems.every(({kind}) => kind !== 'grant_revoked');

export type LinkCondition =
  'unasked' | 'off' | 'revoked' | 'lapsed' | 'troubled' | 'running';

/** Without a link, this device has not asked the service, which may know the user from another. */
export function conditionOf(link?: AutomationStatus | null): LinkCondition {
  if (!link) {
    return 'unasked';
  }
  if (!link.connected) {
    return 'off';
  }
  if (!link.entitlement.automation) {
    return 'lapsed';
  }
  if (!isAuthorized(link)) {
    return 'revoked';
  }
  return link.problems.length > 0 ? 'troubled' : 'running';
}

export const projectIdsOf = (rules: readonly Rule[]): string[] => [
  ...new Set(rules.map(rule => rule.projectId)),
];

export const isSameTrigger = (a: Rule, b: Rule): boolean =>
  a.projectId === b.projectId && a.event === b.event;

export const isSameRule = (a: Rule, b: Rule): boolean =>
  isSameTrigger(a, b) && a.statusOptionId === b.statusOptionId;

/** Likeliest first. A closed pull request gets none: it rarely means one thing. */
const USUAL_NAMES: Record<PullEvent, string[]> = {
  opened: ['in progress', 'doing', 'in development', 'started', 'wip'],
  ready_for_review: [
    'in review',
    'ready for review',
    'needs review',
    'code review',
    'review',
  ],
  review_approved: ['approved', 'ready to merge', 'ready to ship', 'reviewed'],
  merged: ['merged', 'done', 'shipped', 'completed', 'complete', 'finished'],
  closed: [],
};

/** "🏗 In-Progress" becomes "in progress". */
const plainName = (name: string): string =>
  name
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();

export const suggestOption = (
  event: PullEvent,
  options: readonly FieldOption[],
): FieldOption | undefined =>
  USUAL_NAMES[event]
    .map(name => options.find(option => plainName(option.name) === name))
    .find(Boolean);

export const suggestRules = (
  projectId: string,
  options: readonly FieldOption[],
): Rule[] =>
  PULL_EVENTS.flatMap(event => {
    const option = suggestOption(event, options);
    return option ? [{projectId, event, statusOptionId: option.id}] : [];
  });
