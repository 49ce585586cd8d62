import {filesAt, textAt} from '../../world/diffs';
import {sameName} from '../../world/find';
import type * as Model from '../../world/model';
import {collaborators, roleOf} from '../../world/roles';
import {digest} from '../../world/world';
import {may} from '../access';
import type {Call, Resolvers} from '../context';
import {notImplemented} from '../errors';
import {
  filterProjects,
  located,
  mentions,
  orUnresolved,
  type QueryArgs,
} from './shared';
import {objectAtHead} from './trees';

interface IssuableFilter {
  assignee?: string | null;
  createdBy?: string | null;
  labels?: string[] | null;
  since?: string | null;
  states?: string[] | null;
}

interface IssuableArgs {
  baseRefName?: string | null;
  labels?: string[] | null;
  filterBy?: IssuableFilter | null;
}

const listOf =
  (type: Model.Issuable['__typename']) =>
  ({issuables}: Model.Repository, args: IssuableArgs) => {
    const {
      assignee,
      createdBy,
      labels = args.labels,
      since,
      states,
      ...others
    } = args.filterBy ?? {};
    const unknown = Object.entries(others).find(([, value]) => value);
    if (unknown) {
      throw notImplemented(`filterBy.${unknown[0]}`);
    }
    return [...issuables.values()].filter(
      issuable =>
        issuable.__typename === type &&
        (!args.baseRefName ||
          ('baseRefName' in issuable &&
            issuable.baseRefName === args.baseRefName)) &&
        (!assignee ||
          issuable.assignees.some(
            ({login}) => assignee === '*' || sameName(login, assignee),
          )) &&
        (!createdBy || sameName(issuable.author?.login ?? '', createdBy)) &&
        (!labels || issuable.labels.some(({name}) => labels.includes(name))) &&
        (!since || issuable.updatedAt >= Date.parse(since)) &&
        (!states || states.includes(issuable.state)),
    );
  };

const numbered =
  (what: string, ...types: Model.Issuable['__typename'][]) =>
  ({issuables}: Model.Repository, {number}: {number: number}) => {
    const issuable = issuables.get(number);
    return orUnresolved(
      issuable && types.includes(issuable.__typename) && issuable,
      `${what} with the number of ${number}`,
    );
  };

const people = (repository: Model.Repository, args: QueryArgs, {world}: Call) =>
  collaborators(world, repository)
    .filter(({login, name}) => mentions(args, login, name))
    .sort((a, b) => a.login.localeCompare(b.login));

/** A file by "commit:path". */
function blobAt(
  {issuables}: Model.Repository,
  {expression}: {expression: string},
) {
  const [, oid = '', path = ''] = /^([^:]*):(.*)$/.exec(expression) ?? [];
  const pull = [...issuables.values()]
    .filter(one => one.__typename === 'PullRequest')
    .find(one => filesAt(one, oid));
  const text = pull && textAt(pull, oid, path);
  return text ? {__typename: 'Blob', text, isTruncated: false} : null;
}

export const Repository: Resolvers<Model.Repository> = {
  ...located(({nameWithOwner}) => `/${nameWithOwner}`),
  issues: listOf('Issue'),
  pullRequests: listOf('PullRequest'),
  issue: numbered('an Issue', 'Issue'),
  pullRequest: numbered('a PullRequest', 'PullRequest'),
  issueOrPullRequest: numbered(
    'an issue or pull request',
    'Issue',
    'PullRequest',
  ),
  object: (repository, args: {expression: string}) => {
    const [, path] = /^(?:HEAD|main):(.*)$/.exec(args.expression) ?? [];
    return path ? objectAtHead(repository, path) : blobAt(repository, args);
  },
  assignableUsers: people,
  suggestedActors: (repository, args: QueryArgs, call) => [
    ...repository.assignableBots.filter(({login}) => mentions(args, login)),
    ...people(repository, args, call),
  ],
  mentionableUsers: people,
  labels: ({labels}, args: QueryArgs) =>
    labels.filter(({name, description}) => mentions(args, name, description)),
  label: ({labels}, args: {name: string}) =>
    labels.find(({name}) => sameName(name, args.name)),
  milestones: ({milestones}, args: QueryArgs) =>
    milestones.filter(({title}) => mentions(args, title)),
  milestone: ({milestones}, args: {number: number}) =>
    milestones.find(({number}) => number === args.number),
  issueTypes: ({owner}) =>
    owner.__typename === 'Organization' ? owner.issueTypes : null,
  issueFields: ({owner}) =>
    owner.__typename === 'Organization' ? owner.issueFields : null,
  projectsV2: (repository, args: QueryArgs, {world}) =>
    filterProjects(
      world.projects.filter(({repositories}) =>
        repositories.includes(repository),
      ),
      args,
    ),
  visibility: ({isPrivate}) => (isPrivate ? 'PRIVATE' : 'PUBLIC'),
  defaultBranchRef: ({id}) => ({
    name: 'main',
    target: {__typename: 'Commit', oid: digest(id)},
  }),
  mergeCommitAllowed: ({mergeMethods}) => mergeMethods.includes('MERGE'),
  squashMergeAllowed: ({mergeMethods}) => mergeMethods.includes('SQUASH'),
  rebaseMergeAllowed: ({mergeMethods}) => mergeMethods.includes('REBASE'),
  viewerDefaultMergeMethod: ({mergeMethods}) => mergeMethods[0],
  isFork: () => false,
  isInOrganization: ({owner}) => owner.__typename === 'Organization',
  viewerPermission: (repository, _, {viewer}) => roleOf(viewer, repository),
  viewerCanCreateIssues: (repository, _, call) =>
    repository.hasIssuesEnabled && may(call, repository, 'READ'),
};

export const Label = located<Model.Label>(
  ({repository, name}) =>
    `/${repository.nameWithOwner}/labels/${encodeURIComponent(name)}`,
);

export const Milestone: Resolvers<Model.Milestone> = {
  ...located(
    ({repository, number}) =>
      `/${repository.nameWithOwner}/milestone/${number}`,
  ),
  closed: ({state}) => state === 'CLOSED',
  description: () => null,
};
