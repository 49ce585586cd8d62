import type {Content, ParentIssue} from '.';
import type {Relation, Relations} from './detail';

/** The relations between two issues, which can be set from either side. */
export type IssueRelation = Exclude<Relation, 'linked'>;

const LIMITS = {
  subIssues: {most: 100, text: 'An issue can have 100 sub-issues'},
  blockedBy: {most: 50, text: 'An issue can be blocked by 50 others'},
  blocking: {most: 50, text: 'An issue can block 50 others'},
};

/** Why an issue that has so many can't take one more, if it can't. */
export const limitProblem = (relation: IssueRelation, count: number) =>
  relation !== 'parent' && count >= LIMITS[relation].most
    ? LIMITS[relation].text
    : undefined;

const OPPOSITES: Record<IssueRelation, IssueRelation> = {
  parent: 'subIssues',
  subIssues: 'parent',
  blockedBy: 'blocking',
  blocking: 'blockedBy',
};

/** The issues that are related so already, or the other way round. */
export const idsRelatedBy = (relations: Relations, relation: IssueRelation) =>
  [relation, OPPOSITES[relation]].flatMap(name => relations[name] ?? []);

export const asParent = ({
  id,
  title,
  number = 0,
  repository,
}: Content): ParentIssue => ({
  id,
  title,
  number,
  repository: repository?.nameWithOwner ?? '',
});

export type Direction = 'top' | 'up' | 'down' | 'bottom';

/** A way to move, or an earlier order of the list to take its place in again. */
export type Place = Direction | {asIn: readonly string[]};

export type Neighbour = {beforeId: string} | {afterId: string};

/** Where a sub-issue goes. Undefined if it can't go further that way. */
export function neighbourFor(
  order: readonly string[],
  id: string,
  place: Place,
): Neighbour | undefined {
  if (typeof place === 'object') {
    const beforeId = place.asIn
      .slice(place.asIn.indexOf(id) + 1)
      .find(laterId => order.includes(laterId));
    return beforeId ? {beforeId} : undefined;
  }
  const index = order.indexOf(id);
  const to = {top: 0, up: index - 1, down: index + 1, bottom: order.length - 1}[
    place
  ];
  const otherId = order[to];
  if (index < 0 || to === index || !otherId) {
    return undefined;
  }
  return to < index ? {beforeId: otherId} : {afterId: otherId};
}

export const isBeside = (
  order: readonly string[],
  id: string,
  neighbour: Neighbour,
) =>
  'beforeId' in neighbour
    ? order[order.indexOf(id) + 1] === neighbour.beforeId
    : order[order.indexOf(id) - 1] === neighbour.afterId;
