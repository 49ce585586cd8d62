import * as v from 'valibot';
import {
  EVENT_OUTCOMES,
  isSameTrigger,
  MAX_AUTOMATED_PROJECTS,
  PROBLEM_KINDS,
  projectIdsOf,
  PULL_EVENTS,
  TOO_MANY_PROJECTS,
} from '../../domain/automation';

const MAX_RECEIPT_LENGTH = 50_000;

const id = v.pipe(
  v.string(),
  v.regex(/^[\w=+/-]{1,128}$/, 'That is not a GitHub id.'),
);
const instant = v.pipe(v.string(), v.isoTimestamp());
const event = v.picklist(PULL_EVENTS);

const ruleList = v.object({
  rules: v.pipe(
    v.array(v.object({projectId: id, event, statusOptionId: id})),
    v.check(
      rules => projectIdsOf(rules).length <= MAX_AUTOMATED_PROJECTS,
      TOO_MANY_PROJECTS,
    ),
    v.checkItems(
      (rule, index, rules) =>
        rules.findIndex(other => isSameTrigger(rule, other)) === index,
      'An event can have only one status in a project.',
    ),
  ),
});

const receipt = v.object({
  receipt: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_RECEIPT_LENGTH)),
});

const entitlement = v.object({
  automation: v.boolean(),
  expiresAt: v.optional(instant),
});

const status = v.object({
  serviceUserId: v.string(),
  connected: v.boolean(),
  authorizing: v.boolean(),
  entitlement,
  lastAppliedAt: v.optional(instant),
  recentEvents: v.array(
    v.object({
      id: v.number(),
      itemTitle: v.string(),
      pull: v.string(),
      event,
      outcome: v.picklist(EVENT_OUTCOMES),
      statusName: v.string(),
      appliedAt: instant,
    }),
  ),
  problems: v.array(
    v.object({
      kind: v.picklist(PROBLEM_KINDS),
      projectId: v.optional(v.string()),
      event: v.optional(event),
      organization: v.optional(v.string()),
      byIpAllowList: v.optional(v.boolean()),
    }),
  ),
});

const authorization = v.object({authorizeUrl: v.string()});

/**
 * The calls that the app makes. Each carries its GitHub token as a bearer token.
 * Released apps ignore a new key in a reply, but reject a new value in a picklist.
 */
export const ROUTES = {
  getStatus: {method: 'GET', path: '/v1/status', reply: status},
  getEntitlement: {method: 'GET', path: '/v1/entitlement', reply: entitlement},
  redeemReceipt: {
    method: 'POST',
    path: '/v1/entitlement',
    body: receipt,
    reply: entitlement,
  },
  connect: {method: 'POST', path: '/v1/connect', reply: authorization},
  cancelConnect: {method: 'POST', path: '/v1/connect/cancel', reply: status},
  disconnect: {method: 'POST', path: '/v1/disconnect', reply: status},
  getRules: {method: 'GET', path: '/v1/rules', reply: ruleList},
  putRules: {method: 'PUT', path: '/v1/rules', body: ruleList, reply: ruleList},
} as const;

type Routes = typeof ROUTES;
export type RouteName = keyof Routes;

export type Reply<Name extends RouteName> = v.InferOutput<
  Routes[Name]['reply']
>;

export type Body<Name extends RouteName> = Routes[Name] extends {
  body: infer Schema extends v.GenericSchema;
}
  ? v.InferOutput<Schema>
  : never;

/** The service's error codes, each with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  not_entitled: 402,
  not_found: 404,
  not_connected: 409,
  receipt_taken: 409,
  too_large: 413,
  invalid_receipt: 422,
  invalid_rule: 422,
  too_many_requests: 429,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** The body of every refusal. The message is written for people. */
export const refusalBody = v.object({error: v.string(), message: v.string()});
