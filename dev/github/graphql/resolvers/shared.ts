import {renderBody} from '../../media/bodyHtml';
import {commentsOf} from '../../world/conversations';
import {sameName} from '../../world/find';
import type {Project, PullRequest, Topic, Writing} from '../../world/model';
import {grantedRole} from '../../world/roles';
import {may, roleToChange, roleToClose} from '../access';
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

export const topicPath = (topic: Topic) =>
  `/${topic.repository.nameWithOwner}/${topic.__typename === 'Issue' ? 'issues' : 'pull'}/${topic.number}`;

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
  topicOf: (source: Source) => Topic,
): Resolvers<Source> => ({
  bodyHTML: ({body}, _, {world}) => renderBody(world, body),
  publishedAt: ({createdAt}) => createdAt,
  includesCreatedEdit: ({lastEditedAt}) => lastEditedAt !== null,
  repository: source => topicOf(source).repository,
  authorAssociation: source => {
    const {author} = source;
    const {repository} = topicOf(source);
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
  viewerDidAuthor: ({author}, _, {viewer}) => author === viewer,
  viewerCanUpdate: (source, _, call) =>
    may(call, topicOf(source).repository, roleToChange(call, source)),
});

interface TimelineArgs {
  itemTypes?: string[] | null;
  since?: string | null;
  skip?: number | null;
}

export const topicFields: Resolvers<Topic> = {
  ...located(topicPath),
  ...writingFields<Topic>(topic => topic),
  closed: ({state}) => state !== 'OPEN',
  comments: commentsOf,
  assignedActors: ({assignees}) => assignees,
  participants: topic =>
    [
      ...new Set([
        topic.author,
        ...topic.assignees,
        ...commentsOf(topic).map(({author}) => author),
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
  viewerCanClose: (topic, _, call) =>
    may(call, topic.repository, roleToClose(call, topic)),
  viewerCanReopen: (topic, _, call) =>
    topic.state !== 'MERGED' &&
    may(call, topic.repository, roleToClose(call, topic)),
};

/** A commit that nothing checks has no rollup. */
export const rollupOf = (pull: PullRequest) =>
  Object.keys({...pull.checks, ...pull.commitStatuses}).length > 0
    ? {pull, oid: pull.headRefOid}
    : null;
