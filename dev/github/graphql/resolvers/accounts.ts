import {repositoryByName, allIssuables} from '../../world/find';
import type * as Model from '../../world/model';
import {grantedRole} from '../../world/roles';
import {canSee, isOmitted} from '../access';
import type {Call, Resolvers} from '../context';
import {filterProjects, located, orUnresolved, type QueryArgs} from './shared';

interface RepositoryArgs {
  affiliations?: string[] | null;
  ownerAffiliations?: string[] | null;
  hasIssuesEnabled?: boolean | null;
  isArchived?: boolean | null;
  isFork?: boolean | null;
  privacy?: 'PUBLIC' | 'PRIVATE' | null;
}

function affiliation(owner: Model.Owner, repository: Model.Repository) {
  if (repository.owner === owner) {
    return 'OWNER';
  }
  if (
    owner.__typename !== 'User' ||
    grantedRole(owner, repository) === 'NONE'
  ) {
    return 'NONE';
  }
  return repository.owner.__typename === 'Organization' &&
    repository.owner.members.includes(owner)
    ? 'ORGANIZATION_MEMBER'
    : 'COLLABORATOR';
}

const actorFields: Resolvers<Model.Owner | Model.Bot> = {
  ...located(({login}) => `/${login}`),
  avatarUrl: ({login}, {size}: {size?: number}, {world}) =>
    `${world.origin}/avatars/${login}${size ? `?s=${size}` : ''}`,
};

const projectsOf = (owner: Model.Owner, call: Call) =>
  call.world.projects.filter(
    project => project.owner === owner && canSee(call, project),
  );

const ownerFields: Resolvers<Model.Owner> = {
  ...actorFields,
  projectsV2: (owner, args: QueryArgs, call) =>
    filterProjects(projectsOf(owner, call), args),
  projectV2: (owner, {number}: {number: number}, call) =>
    orUnresolved(
      projectsOf(owner, call).find(project => project.number === number),
      `a ProjectV2 with the number ${number}`,
    ),
  repository: ({login}, {name}: {name: string}, {world}) =>
    repositoryByName(world, `${login}/${name}`),
  repositories: (owner, args: RepositoryArgs, {world, viewer}) =>
    [...world.repositories.values()].filter(
      repository =>
        (args.ownerAffiliations ?? ['OWNER', 'COLLABORATOR']).includes(
          affiliation(owner, repository),
        ) &&
        (args.affiliations?.includes(affiliation(viewer, repository)) ??
          true) &&
        args.hasIssuesEnabled !== !repository.hasIssuesEnabled &&
        args.isArchived !== !repository.isArchived &&
        args.privacy !== (repository.isPrivate ? 'PUBLIC' : 'PRIVATE') &&
        !args.isFork &&
        !(repository.isUnlisted && owner !== repository.owner),
    ),
};

const contributedTo = (user: Model.User, {world}: Call) => [
  ...new Set(
    allIssuables(world)
      .filter(({author}) => author === user)
      .map(({repository}) => repository),
  ),
];

export const User: Resolvers<Model.User> = {
  ...ownerFields,
  isViewer: (user, _, {viewer}) => user === viewer,
  organizations: (user, _, call) =>
    [...call.world.owners.values()].filter(
      owner =>
        owner.__typename === 'Organization' &&
        owner.members.includes(user) &&
        !isOmitted(call, owner),
    ),
  topRepositories: (user, _, call) => [
    ...new Set([
      ...contributedTo(user, call),
      ...[...call.world.repositories.values()].filter(
        ({owner}) => owner === user,
      ),
    ]),
  ],
  repositoriesContributedTo: (
    user,
    args: {includeUserRepositories?: boolean},
    call,
  ) =>
    contributedTo(user, call).filter(
      ({owner}) => args.includeUserRepositories || owner !== user,
    ),
};

export const Organization: Resolvers<Model.Organization> = {
  ...ownerFields,
  membersWithRole: ({members}) => members,
  viewerIsAMember: ({members}, _, {viewer}) => members.includes(viewer),
};

export const Bot = actorFields;

export const Team: Resolvers<Model.Team> = {
  ...located(
    ({organization, slug}) => `/orgs/${organization.login}/teams/${slug}`,
  ),
  combinedSlug: ({organization, slug}) => `${organization.login}/${slug}`,
};
