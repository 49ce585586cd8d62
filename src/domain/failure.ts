export type FailureKind =
  /** The device has no network, so nothing was sent. */
  | 'offline'
  /** The request may have been sent, but no answer came. */
  | 'unreachable'
  | 'timeout'
  | 'unauthorized'
  | 'forbidden'
  | 'notFound'
  | 'missingScope'
  /** A write would change a workflow, which needs a scope that the app doesn't ask for. */
  | 'workflowScope'
  | 'appRestricted'
  | 'singleSignOn'
  | 'ipRestricted'
  /** A proxy or a network's sign-in page answered in GitHub's place. */
  | 'intercepted'
  /** The hourly budget is spent. */
  | 'rateLimited'
  /** A secondary limit: too much, too fast. */
  | 'throttled'
  | 'tooHeavy'
  /** An answer lacks secondary details; the message lists them. */
  | 'incomplete'
  /** The input was refused; the message says why. */
  | 'rejected'
  | 'server'
  | 'storage'
  /** Undo found a newer change, and left it alone. */
  | 'changedSince'
  /** Nobody waits for the answer any more. Never shown. */
  | 'cancelled'
  | 'unexpected';

export interface FailureFacts {
  /** Who failed. GitHub, unless given. */
  source?: 'github' | 'service';
  /** When a limit lifts, in epoch milliseconds. */
  retryAt?: number;
  organization?: string;
  /** The time-out is this device's: the other side said nothing at all. */
  isUnanswered?: boolean;
  /** Where in a GraphQL answer the failure belongs. */
  path?: readonly (string | number)[];
  /** The line for which a GraphQL operation was refused without being run. */
  refusedLine?: number;
  /** A write may have happened all the same, and is still being looked for. */
  isUnconfirmed?: boolean;
  /** The other side's own name for it. */
  code?: string;
}

/** The one error that leaves the API and storage layers. */
export class Failure extends Error {
  readonly kind: FailureKind;
  readonly facts: FailureFacts;

  constructor(kind: FailureKind, message = '', facts: FailureFacts = {}) {
    super(message);
    this.name = 'Failure';
    this.kind = kind;
    this.facts = facts;
  }
}

export const toFailure = (error: unknown): Failure =>
  error instanceof Failure
    ? error
    : new Failure(
        'unexpected',
        error instanceof Error ? error.message : String(error),
      );

export const isNoAccess = ({kind}: Failure): boolean =>
  kind === 'forbidden' || kind === 'notFound';

/** Refused by a proxy, an IP allow list or single sign-on. That is temporary, so saved copies stay. */
export const isAccessBlocked = ({kind}: Failure): boolean =>
  ['singleSignOn', 'ipRestricted', 'intercepted'].includes(kind);

/** Nothing gets through, so the next request would fail the same way. */
export const isDisconnected = ({kind, facts}: Failure): boolean =>
  ['offline', 'unreachable', 'intercepted'].includes(kind) ||
  facts.isUnanswered === true;

/** Whether a write that failed this way may have been applied all the same. */
export const isInconclusive = ({kind}: Failure): boolean =>
  ['unreachable', 'timeout', 'server', 'tooHeavy'].includes(kind);

/** Whether a write that failed this way was certainly not applied. */
export const isRefusal = (failure: Failure): boolean =>
  !isInconclusive(failure) && failure.kind !== 'cancelled';
