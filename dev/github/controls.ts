import type {Host} from './host';
import {matches, type Match} from './http/faults';
import {attachmentUrl} from './media/addresses';
import type {TokenFilter} from './oauth/tokens';
import {addLargeProject, fillProject} from './sample/generated';
import * as accounts from './world/accounts';
import {addCheckRun} from './world/checks';
import {
  addComment,
  addReview,
  commentsOf,
  deleteComment,
  editComment,
  reviewsOf,
  submitReview,
} from './world/conversations';
import {
  field,
  issue,
  item,
  organization,
  project,
  pull,
  repository,
  issuable,
  user,
  type Ref,
} from './world/find';
import {
  addIssue,
  close,
  edit,
  mentionInCommit,
  reopen,
  setBlocker,
  setParent,
} from './world/issuables';
import * as items from './world/items';
import {runPendingMerges} from './world/merging';
import type {Issuable, User} from './world/model';
import {addField, addIssueField, deleteOption} from './world/fields';
import {addProject, deleteProject} from './world/projects';
import {addView} from './world/views';
import * as pulls from './world/pulls';
import {addReaction} from './world/reactions';
import * as statusUpdates from './world/statusUpdates';
import {fieldValue, setValue} from './world/values';
import type {World} from './world/world';

const ON_WORLD = {
  user,
  organization,
  repository,
  issue,
  pull,
  issuable,
  project,
  field,
  item,
  fieldValue,
  exists: (world: World, {id}: {id: string}) => world.nodes.has(id),
  comments: (world: World, ref: Ref<Issuable>) =>
    commentsOf(issuable(world, ref)),
  reviews: (world: World, ref: Ref<Issuable>) =>
    reviewsOf(issuable(world, ref)),
  attachmentUrl,
  ...accounts,
  addProject,
  addField,
  addIssueField,
  addView,
  deleteOption,
  deleteProject,
  fillProject,
  addLargeProject,
  ...statusUpdates,
  ...items,
  setValue,
  addIssue,
  edit,
  close,
  reopen,
  setParent,
  setBlocker,
  mentionInCommit,
  addReaction,
  ...pulls,
  addCheckRun,
  runPendingMerges,
  addComment,
  editComment,
  deleteComment,
  addReview,
  submitReview,
};

type Bound<Actions> = {
  [Name in keyof Actions]: Actions[Name] extends (
    world: World,
    ...rest: infer Rest
  ) => infer Result
    ? (...rest: Rest) => Result
    : never;
};

const bindTo = <
  Actions extends Record<string, (world: World, ...rest: never[]) => unknown>,
>(
  world: World,
  actions: Actions,
) =>
  Object.fromEntries(
    Object.entries(actions).map(([name, action]) => [
      name,
      action.bind(null, world),
    ]),
  ) as Bound<Actions>;

/** What a test can read, change and break from inside the process. */
export const createControls = ({
  world,
  requests,
  tokens,
  devices,
  webFlow,
  limits,
  faults,
}: Host) => ({
  ...bindTo(world, ON_WORLD),
  viewer: world.viewer,
  bot: world.workflowBot,
  settings: world.settings,
  now: world.now.bind(world),
  advance: world.clock.advance.bind(world.clock),
  earlier: <Result>(milliseconds: number, action: () => Result) =>
    world.clock.earlier(milliseconds, action),
  catchUp: () => world.lag.catchUp(),

  issueToken: tokens.issue.bind(tokens),
  tokens: tokens.list.bind(tokens),
  revokeTokens: (filter?: TokenFilter) => tokens.revoke(tokens.list(filter)),
  expireTokens: (filter?: TokenFilter) => tokens.expire(tokens.list(filter)),
  approveDevice: devices.approve.bind(devices),
  denyDevice: devices.deny.bind(devices),
  expireDevice: devices.expire.bind(devices),
  authorize: webFlow.answer.bind(webFlow),

  requests,
  requestsFor: (match: Match) =>
    requests.filter(request => matches(match, request)),
  /** The live budget: assign to `remaining` or `resetAt` to change it. */
  budget: (ref: Ref<User> = world.viewer, resource?: 'graphql' | 'core') =>
    limits.budget(user(world, ref), resource),
  fail: faults.add.bind(faults),
  hold: faults.hold.bind(faults),
  clearFaults: faults.clear.bind(faults),
});
