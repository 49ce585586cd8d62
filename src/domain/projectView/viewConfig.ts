import type {ContentKind} from '../content';
import type {Project, ProjectField} from '../project';
import {nameKey} from '../text';

export type ViewScope =
  {kind: 'project'; projectId: string} | {kind: 'followed'};

export const scopeKey = (scope: ViewScope): string =>
  scope.kind === 'project' ? scope.projectId : scope.kind;

/**
 * A field, option or iteration as a view remembers it. Ids mean something only
 * within one project, so a view over several goes by the name alone.
 */
export interface NamedRef {
  id?: string;
  name: string;
}

export const refWithin = (scope: ViewScope, {id, name}: NamedRef): NamedRef =>
  scope.kind === 'project' ? {id, name} : {name};

export const isReferredTo = ({id, name}: NamedRef, thing: NamedRef): boolean =>
  id ? thing.id === id : nameKey(thing.name) === nameKey(name);

export const fieldFor = (
  {fields}: Project,
  ref: NamedRef,
): ProjectField | undefined => fields.find(field => isReferredTo(ref, field));

export const CRITERIA = [
  'status',
  'assignee',
  'label',
  'milestone',
  'iteration',
] as const;
export type Criterion = (typeof CRITERIA)[number];

export const KEYWORDS = ['none', 'me', 'previous', 'current', 'next'] as const;

/** One value picked in the Filter sheet. */
export interface Choice extends NamedRef {
  /** Stands for no value, or one that depends on the viewer or the day. */
  keyword?: (typeof KEYWORDS)[number];
}

/** An item must meet every criterion, by any one of its values. */
export interface Filter extends Record<Criterion, Choice[]> {
  query: string;
  types: ContentKind[];
  states: ('open' | 'closed')[];
}

export const EMPTY_FILTER: Filter = {
  query: '',
  types: [],
  states: [],
  status: [],
  assignee: [],
  label: [],
  milestone: [],
  iteration: [],
};

/** Parts of an issue or pull request that items can be grouped and sorted by. */
export const CONTENT_PARTS = [
  'assignee',
  'milestone',
  'repository',
  'type',
  'parent',
] as const;
export type ContentPart = (typeof CONTENT_PARTS)[number];

export const BUILT_IN_GROUPINGS = [
  'status',
  'iteration',
  ...CONTENT_PARTS,
  'project',
  'none',
] as const;

export type Grouping =
  {by: (typeof BUILT_IN_GROUPINGS)[number]} | {by: 'field'; field: NamedRef};

export const BUILT_IN_SORTS = [
  'updated',
  'title',
  'label',
  ...CONTENT_PARTS,
] as const;

export type SortSubject =
  {by: (typeof BUILT_IN_SORTS)[number]} | {by: 'field'; field: NamedRef};

export type SortRule = SortSubject & {direction: 'asc' | 'desc'};

/** Later rules break ties. With none, items keep their position. */
export type Sort = SortRule[];

export interface SavedView {
  id: string;
  name: string;
  scope: ViewScope;
  filter: Filter;
  grouping: Grouping;
  sort: Sort;
  createdAt: string;
}
