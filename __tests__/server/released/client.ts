/*
 * What version 1.0.0 of the app sends and accepts. It is installed on phones,
 * so this file follows no change to the contract.
 */
import axios from 'axios';
import * as v from 'valibot';

const id = v.pipe(v.string(), v.regex(/^[\w=+/-]{1,128}$/));
const instant = v.pipe(v.string(), v.isoTimestamp());
const event = v.picklist([
  'opened',
  'ready_for_review',
  'review_approved',
  'merged',
  'closed',
]);
const rules = v.object({
  rules: v.array(v.object({projectId: id, event, statusOptionId: id})),
});
const entitlement = v.object({
  automation: v.boolean(),
  expiresAt: v.optional(instant),
});
const move = v.object({
  id: v.number(),
  itemTitle: v.string(),
  pull: v.string(),
  event,
  statusName: v.string(),
  appliedAt: instant,
});
const problem = v.object({
  kind: v.picklist([
    'grant_revoked',
    'project_unavailable',
    'option_deleted',
    'organization_restricted',
    'single_sign_on',
  ]),
  projectId: v.optional(v.string()),
  event: v.optional(event),
  organization: v.optional(v.string()),
});
const status = v.object({
  serviceUserId: v.string(),
  connected: v.boolean(),
  authorizing: v.boolean(),
  entitlement,
  lastAppliedAt: v.optional(instant),
  recentMoves: v.array(move),
  problems: v.array(problem),
});

const REPLIES = {
  'GET /v1/status': status,
  'GET /v1/entitlement': entitlement,
  'POST /v1/entitlement': entitlement,
  'POST /v1/connect': v.object({authorizeUrl: v.string()}),
  'POST /v1/disconnect': status,
  'GET /v1/rules': rules,
  'PUT /v1/rules': rules,
};

export const releasedClient = (serviceUrl, token) => async (route, data) => {
  const [method, path] = route.split(' ');
  const reply = await axios.request({
    method,
    url: serviceUrl + path,
    data,
    headers: {Accept: 'application/json', Authorization: `Bearer ${token}`},
  });
  return v.parse(REPLIES[route], reply.data);
};
