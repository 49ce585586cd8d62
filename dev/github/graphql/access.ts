import {hasScope} from '../oauth/tokens';
import {isOfType} from '../world/find';
import type {
  Organization,
  Owner,
  Project,
  Repository,
  Role,
  Issuable,
  WorldNode,
  Writing,
} from '../world/model';
import {hasRole} from '../world/roles';
import type {Caller} from './context';
import {apiError, unknownId} from './errors';

/** The repository or project whose permissions cover a node. */
function placeOf(node: WorldNode): Repository | Project | undefined {
  if (node.__typename === 'Repository' || node.__typename === 'ProjectV2') {
    return node;
  }
  if ('issuable' in node) {
    return node.issuable.repository;
  }
  if ('repository' in node) {
    return node.repository;
  }
  return 'project' in node ? node.project : undefined;
}

const restrictsApp = (owner: Organization, {token}: Caller) =>
  owner.restrictedApps.some(app => app === token.app);

export const isOmitted = (caller: Caller, owner: Owner) =>
  owner.__typename === 'Organization' &&
  owner.isOmittedWhenRestricted &&
  restrictsApp(owner, caller);

export function canSee(caller: Caller, node: WorldNode) {
  const {world, viewer, token} = caller;
  const place = placeOf(node);
  if (!place) {
    return true;
  }
  if (place.isPrivate && isOmitted(caller, place.owner)) {
    return false;
  }
  const lacksScope =
    place.__typename === 'Repository' &&
    place.isPrivate &&
    !hasScope(token, 'repo');
  const isDeleted = node.__typename === 'Issue' && !world.nodes.has(node.id);
  const review = 'pullRequestReview' in node ? node.pullRequestReview : node;
  const isUnsent =
    review.__typename === 'PullRequestReview' &&
    review.state === 'PENDING' &&
    review.author !== viewer;
  return (
    !lacksScope && !isDeleted && !isUnsent && hasRole(viewer, place, 'READ')
  );
}

function policyError(caller: Caller, owner: Owner, isPrivileged: boolean) {
  if (owner.__typename === 'User') {
    return undefined;
  }
  if (owner.isIpRestricted) {
    return apiError(
      'FORBIDDEN',
      `Although you appear to have the correct authorization credentials, the \`${owner.login}\` organization has an IP allow list enabled, and your IP address is not permitted to access this resource.`,
      {saml_failure: false},
    );
  }
  if (owner.samlRequired) {
    return apiError(
      'FORBIDDEN',
      'Resource protected by organization SAML enforcement. You must grant your OAuth token access to this organization.',
      {saml_failure: true},
    );
  }
  if (isPrivileged && restrictsApp(owner, caller)) {
    return apiError(
      'FORBIDDEN',
      `Although you appear to have the correct authorization credentials, the \`${owner.login}\` organization has enabled OAuth App access restrictions, meaning that data access to third-parties is limited. For more information on these restrictions, including how to enable this app, visit https://docs.github.com/articles/restricting-access-to-your-organization-s-data/`,
      {saml_failure: false},
    );
  }
  return undefined;
}

/** The error that an organization's policy puts in place of a node, if any. */
export function disabledReason(caller: Caller, node: WorldNode) {
  if (node.__typename === 'Organization') {
    return policyError(caller, node, false);
  }
  const place = placeOf(node);
  return place && policyError(caller, place.owner, place.isPrivate);
}

/** The organization whose lapsed single sign-on keeps a node out of lists, if any. */
export function omittingOrganization(node: WorldNode) {
  const owner =
    node.__typename === 'Organization' ? node : placeOf(node)?.owner;
  return owner?.__typename === 'Organization' &&
    owner.samlRequired &&
    owner.isOmittedWithoutSignOn
    ? owner
    : undefined;
}

/** A mutation's subject. What is invisible is reported as missing. */
export function load<Node extends WorldNode>(
  caller: Caller,
  id: string,
  ...types: Node['__typename'][]
) {
  const node = caller.world.nodes.get(id);
  if (!isOfType<Node>(node, types) || !canSee(caller, node)) {
    throw unknownId(id);
  }
  const error = disabledReason(caller, node);
  if (error) {
    throw error;
  }
  return node;
}

export const may = (
  {viewer}: Caller,
  place: Repository | Project,
  role: Role,
) =>
  hasRole(viewer, place, role) &&
  !(place.__typename === 'Repository' && place.isArchived);

/** Authors need no role to change what they wrote. */
export const roleToChange = (
  {viewer}: Caller,
  {author}: Writing,
  otherwise: Role = 'WRITE',
) => (author === viewer ? 'READ' : otherwise);

export const roleToClose = (caller: Caller, issuable: Issuable) =>
  roleToChange(caller, issuable, 'TRIAGE');

export const roleToReact = ({locked}: Issuable): Role =>
  locked ? 'WRITE' : 'READ';

/** Throws unless the caller may write here in this role. */
export function demand(
  caller: Caller,
  place: Repository | Project,
  role: Role,
) {
  const error = policyError(caller, place.owner, true);
  if (error) {
    throw error;
  }
  if (place.__typename === 'Repository' && place.isArchived) {
    throw apiError('FORBIDDEN', 'Repository was archived so is read-only.');
  }
  if (!may(caller, place, role)) {
    throw apiError(
      'FORBIDDEN',
      `${caller.viewer.login} does not have the correct permissions to execute this mutation.`,
      {saml_failure: false},
    );
  }
}
