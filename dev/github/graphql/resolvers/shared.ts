import {renderBody} from '../../media/bodyHtml';
import {checkResultsOf} from '../../world/checks';
import {commentsOf, holdsOnlyReplies} from '../../world/conversations';
import {sameName} from '../../world/find';
import type {
  Actor,
  Project,
  PullRequest,
  Issuable,
  Writing,
} from '../../world/model';
import {REACTION_CONTENTS} from '../../world/reactions';
import {grantedRole} from '../../world/roles';
import {may, roleToChange, roleToClose, roleToReact} from '../access';
import type {Resolvers} from '../context';
import {unresolved} from '../errors';

export interface QueryArgs {
  query?: string | null;
}

export const mentions = ({query}: QueryArgs, ...texts: (string | null)[]) =>
  texts.some(text =>
    text?.toLowerCase().includes((query ?? '').trim().toLowerCase()),
  );

export function orUnresolved<Found>(
  found: Found | undefined | false,
  what: string,
) {
  if (!found) {
    throw unresolved(what);
  }
  return found;
}

export const located = <Source>(
  pathOf: (source: Source) => string,
): Resolvers<Source> => ({
  resourcePath: pathOf,
  url: (source, _, {world}) => world.origin + pathOf(source),
});

export const issuablePath = (issuable: Issuable) =>
  `/${issuable.repository.nameWithOwner}/${issuable.__typename === 'Issue' ? 'issues' : 'pull'}/${issuable.number}`;

export function filterProjects(projects: Project[], {query}: QueryArgs) {
  const words = query?.split(/\s+/) ?? [];
  return projects.filter(({title, closed}) =>
    words.every(word =>
      word.startsWith('is:')
        ? word === (closed ? 'is:closed' : 'is:open')
        : mentions({query: word}, title),
    ),
  );
}

export const writingFields = <Source extends Writing & {createdAt: number}>(
  issuableOf: (source: Source) => Issuable,
): Resolvers<Source> => ({
  bodyHTML: ({body}, _, {world}) => renderBody(world, body),
  publishedAt: ({createdAt}) => createdAt,
  includesCreatedEdit: ({lastEditedAt}) => lastEditedAt !== null,
  repository: source => issuableOf(source).repository,
  authorAssociation: source => {
    const {author} = source;
    const {repository} = issuableOf(source);
    if (
      author?.__typename !== 'User' ||
      grantedRole(author, repository) === 'NONE'
    ) {
      return 'NONE';
    }
    const {owner} = repository;
    if (owner.__typename === 'Organization' && owner.members.includes(author)) {
      return 'MEMBER';
    }
    return owner === author ? 'OWNER' : 'COLLABORATOR';
  },
  // GitHub lists all eight groups, and gives an empty one no date.
  reactionGroups: ({reactions = []}, _, {viewer}) =>
    REACTION_CONTENTS.map(content => {
      const group = reactions.filter(it => it.content === content);
      const reactors = group.map(({user}) => user);
      return {
        content,
        reactors,
        createdAt: group[0]?.createdAt ?? null,
        viewerHasReacted: reactors.includes(viewer),
      };
    }),
  viewerCanReact: (source, _, call) =>
    may(call, issuableOf(source).repository, roleToReact(issuableOf(source))),
  viewerDidAuthor: ({author}, _, {viewer}) => author === viewer,
  viewerCanUpdate: (source, _, call) =>
    may(call, issuableOf(source).repository, roleToChange(call, source)),
});

export const usersAssignedTo = ({assignees}: {assignees: Actor[]}) =>
  assignees.filter(actor => actor.__typename === 'User');

interface TimelineArgs {
  itemTypes?: string[] | null;
  since?: string | null;
  skip?: number | null;
}

export const issuableFields: Resolvers<Issuable> = {
  ...located(issuablePath),
  ...writingFields<Issuable>(issuable => issuable),
  closed: ({state}) => state !== 'OPEN',
  comments: commentsOf,
  assignees: usersAssignedTo,
  assignedActors: ({assignees}) => assignees,
  participants: issuable =>
    [
      ...new Set([
        issuable.author,
        ...issuable.assignees,
        ...commentsOf(issuable).map(({author}) => author),
      ]),
    ].filter(person => person?.__typename === 'User'),
  timelineItems: (
    {entries, updatedAt},
    {itemTypes, since, skip}: TimelineArgs,
  ) => ({
    rows: entries
      .filter(
        entry =>
          itemTypes?.some(type =>
            sameName(type.replaceAll('_', ''), entry.__typename),
          ) ?? true,
      )
      .filter(
        entry =>
          entry.__typename !== 'PullRequestReview' || !holdsOnlyReplies(entry),
      )
      .filter(entry => !since || entry.createdAt >= Date.parse(since))
      .slice(skip ?? 0),
    // GitHub's total ignores the filters; `filteredCount` follows them.
    totalCount: entries.length,
    updatedAt,
  }),
  // GitHub omits projects whose owner is not the repository's.
  projectItems: (
    {items, repository},
    {includeArchived}: {includeArchived: boolean},
  ) =>
    items.filter(
      item =>
        item.project.owner === repository.owner &&
        (includeArchived || !item.isArchived),
    ),
  projectsV2: ({items, repository}, args: QueryArgs) =>
    filterProjects(
      items
        .map(({project}) => project)
        .filter(({owner}) => owner === repository.owner),
      args,
    ),
  viewerCanAssign: ({repository}, _, call) => may(call, repository, 'TRIAGE'),
  viewerCanLabel: ({repository}, _, call) => may(call, repository, 'TRIAGE'),
  viewerCanClose: (issuable, _, call) =>
    may(call, issuable.repository, roleToClose(call, issuable)),
  viewerCanReopen: (issuable, _, call) =>
    issuable.state !== 'MERGED' &&
    may(call, issuable.repository, roleToClose(call, issuable)),
};

/** A commit that nothing checks has no rollup. */
export const rollupOf = (pull: PullRequest) =>
  checkResultsOf(pull).length > 0 ? {pull, oid: pull.headRefOid} : null;
