import {Failure, type FailureKind} from '../../../domain/failure';
import type {HttpReply} from '../../http';

export interface GitHubError {
  type?: string;
  message?: string;
  path?: (string | number)[];
  locations?: {line: number}[];
  extensions?: {saml_failure?: boolean};
}

const MINUTE_MS = 60_000;

const KIND_BY_TYPE: Record<string, FailureKind> = {
  NOT_FOUND: 'notFound',
  FORBIDDEN: 'forbidden',
  INSUFFICIENT_SCOPES: 'missingScope',
  RATE_LIMIT: 'rateLimited',
  RATE_LIMITED: 'rateLimited',
  MAX_NODE_LIMIT_EXCEEDED: 'tooHeavy',
  RESOURCE_LIMITS_EXCEEDED: 'tooHeavy',
  INTERNAL: 'server',
  SERVICE_UNAVAILABLE: 'server',
};

const KIND_BY_STATUS: Record<number, FailureKind> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  429: 'throttled',
  502: 'timeout',
  504: 'timeout',
};

const PROXY_STATUSES = [401, 403, 404, 407, 511];

// GitHub tells these apart from a plain refusal only by their wording.
const KIND_BY_WORDING: [RegExp, FailureKind][] = [
  [/secondary rate|abuse detection|submitted too quickly/i, 'throttled'],
  [/API rate limit (already )?exceeded/i, 'rateLimited'],
  [/OAuth App access restrictions/i, 'appRestricted'],
  [/without `workflows?` (scope|permission)/i, 'workflowScope'],
  [/SAML enforcement/i, 'singleSignOn'],
  [/IP allow list/i, 'ipRestricted'],
  [/^Could not resolve to/i, 'notFound'],
  [/^Something went wrong/i, 'server'],
];

/** How far this device's clock is ahead of GitHub's, in whole minutes. Browsers hide the header. */
export function clockErrorOf(reply: HttpReply): number {
  const lead = Date.now() - Date.parse(reply.header('date') ?? '') || 0;
  return Math.round(lead / MINUTE_MS) * MINUTE_MS;
}

/** How far off a corrected time may still be, since `clockErrorOf` rounds to minutes. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS / 2;

/** By this device's clock. */
export function resetTimeOf(reply: HttpReply): number | undefined {
  const seconds = Number(reply.header('x-ratelimit-reset'));
  return seconds ? seconds * 1000 + clockErrorOf(reply) : undefined;
}

function retryTimeOf(kind: FailureKind, reply: HttpReply): number | undefined {
  const seconds = Number(reply.header('retry-after'));
  if (kind === 'throttled' && seconds >= 0) {
    return Date.now() + seconds * 1000;
  }
  return kind === 'rateLimited' ? resetTimeOf(reply) : undefined;
}

function organizationOf(message: string, reply: HttpReply) {
  return (/`([\w-]+)` organization/.exec(message) ??
    /\/orgs\/([\w-]+)\/sso/.exec(reply.header('x-github-sso') ?? ''))?.[1];
}

function failureOf(
  {message = '', path, type, extensions}: GitHubError,
  reply: HttpReply,
  otherwise: FailureKind,
  refusedLine?: number,
): Failure {
  const kind = extensions?.saml_failure
    ? 'singleSignOn'
    : (KIND_BY_WORDING.find(([wording]) => wording.test(message))?.[1] ??
      otherwise);
  return new Failure(kind, message, {
    path,
    refusedLine,
    code: type,
    retryAt: retryTimeOf(kind, reply),
    organization: organizationOf(message, reply),
  });
}

/** One entry of a GraphQL answer's `errors`. */
export function graphqlFailure(
  error: GitHubError,
  reply: HttpReply,
  data: unknown,
): Failure {
  const wasRun = data || (data === null && error.path);
  const refusedLine = wasRun ? undefined : error.locations?.[0]?.line;
  // Invalid operations come without a type, as GitHub's own faults and time-outs do.
  const otherwise = error.type || refusedLine ? 'rejected' : 'server';
  const kind = KIND_BY_TYPE[error.type ?? ''] ?? otherwise;
  return failureOf(error, reply, kind, refusedLine);
}

function kindByStatus({status, header, body}: HttpReply): FailureKind {
  if (status === 403 || status === 429) {
    if (header('retry-after')) {
      return 'throttled';
    }
    if (header('x-ratelimit-remaining') === '0') {
      return 'rateLimited';
    }
  }
  // GitHub's API words its own refusals in JSON.
  if (PROXY_STATUSES.includes(status) && typeof body === 'string') {
    return 'intercepted';
  }
  if (header('x-github-sso')?.startsWith('required')) {
    return 'singleSignOn';
  }
  const isRefusal = status >= 400 && status < 500;
  return KIND_BY_STATUS[status] ?? (isRefusal ? 'rejected' : 'server');
}

/** A lapsed single sign-on can leave results out with no error, and only this header. */
export const omissionIn = ({header}: HttpReply): Failure | undefined =>
  header('x-github-sso')?.startsWith('partial-results')
    ? new Failure('singleSignOn')
    : undefined;

/** A reply that is not the expected success. Its body may be HTML. */
export function httpFailure(reply: HttpReply): Failure {
  const {message} = (reply.body ?? {}) as GitHubError;
  return failureOf({message}, reply, kindByStatus(reply));
}
