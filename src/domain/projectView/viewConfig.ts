import * as v from 'valibot';
import type {Project, ProjectField} from '../project';
import {nameKey} from '../text';

const ViewScopeSchema = v.variant('kind', [
  v.object({kind: v.literal('project'), projectId: v.string()}),
  v.object({kind: v.literal('followed')}),
]);
export type ViewScope = v.InferOutput<typeof ViewScopeSchema>;

export const scopeKey = (scope: ViewScope): string =>
  scope.kind === 'project' ? scope.projectId : scope.kind;

/**
 * A field, option or iteration as a view remembers it. Ids mean something only
 * within one project, so a view over several goes by the name alone.
 */
const NamedRefSchema = v.object({id: v.optional(v.string()), name: v.string()});
export type NamedRef = v.InferOutput<typeof NamedRefSchema>;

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

/** One value picked in the Filter sheet. */
const ChoiceSchema = v.object({
  ...NamedRefSchema.entries,
  /** Stands for no value, or one that depends on the viewer or the day. */
  keyword: v.optional(
    v.picklist(['none', 'me', 'previous', 'current', 'next']),
  ),
});
export type Choice = v.InferOutput<typeof ChoiceSchema>;

export const FLAGS = ['blocked', 'overdue'] as const;

export const UPDATE_PERIODS = [
  'any',
  'today',
  'week',
  'month',
  'notWeek',
  'notMonth',
] as const;

/** An item must meet every criterion, by any one of its values. */
const FilterSchema = v.object({
  query: v.string(),
  types: v.array(v.picklist(['issue', 'pull_request', 'draft'])),
  states: v.array(v.picklist(['open', 'closed'])),
  ...v.entriesFromList(CRITERIA, v.array(ChoiceSchema)),
  /** The projects' other selects and iterations. */
  fields: v.optional(
    v.array(v.object({field: NamedRefSchema, choices: v.array(ChoiceSchema)})),
    [],
  ),
  flags: v.optional(v.array(v.picklist(FLAGS)), []),
  updated: v.optional(v.picklist(UPDATE_PERIODS), 'any'),
  /** The query is as the person left it, so its last value may be unfinished. */
  isTyped: v.optional(v.boolean()),
  /** Those in the query that came from GitHub, which is asked about any that the app can't evaluate. */
  githubQualifiers: v.optional(v.array(v.string())),
  /** What the view's names stood for when it was saved: see renames.ts. */
  idsByName: v.optional(v.record(v.string(), v.array(v.string()))),
});
export type Filter = v.InferOutput<typeof FilterSchema>;

export const EMPTY_FILTER: Filter = {
  query: '',
  types: [],
  states: [],
  status: [],
  assignee: [],
  label: [],
  milestone: [],
  iteration: [],
  fields: [],
  flags: [],
  updated: 'any',
};

/** Parts of an issue or pull request that items can be grouped and sorted by. */
const CONTENT_PARTS = [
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

const ByFieldSchema = v.object({by: v.literal('field'), field: NamedRefSchema});

export const GroupingSchema = v.union([
  v.object({by: v.picklist(BUILT_IN_GROUPINGS)}),
  ByFieldSchema,
]);
export type Grouping = v.InferOutput<typeof GroupingSchema>;

export const BUILT_IN_SORTS = [
  'updated',
  'title',
  'label',
  ...CONTENT_PARTS,
] as const;

const SortSubjectSchema = v.union([
  v.object({by: v.picklist(BUILT_IN_SORTS)}),
  ByFieldSchema,
]);
export type SortSubject = v.InferOutput<typeof SortSubjectSchema>;

const SortRuleSchema = v.intersect([
  SortSubjectSchema,
  v.object({direction: v.picklist(['asc', 'desc'])}),
]);
export type SortRule = v.InferOutput<typeof SortRuleSchema>;

/** Later rules break ties. With none, items keep their position. */
export type Sort = SortRule[];

export const BUILT_IN_FIELDS = [
  ...CONTENT_PARTS,
  'label',
  'subIssues',
  'pullRequests',
  'updated',
] as const;

/** A fact on a row or card, or a table's column. The title always shows. */
const ShownFieldSchema = v.union([
  v.object({by: v.picklist(BUILT_IN_FIELDS)}),
  ByFieldSchema,
]);
export type ShownField = v.InferOutput<typeof ShownFieldSchema>;

/** The date or iteration fields at which an item starts and ends. */
const DateFieldChoiceSchema = v.object({
  start: NamedRefSchema,
  target: NamedRefSchema,
});

export const ZOOMS = ['week', 'month', 'quarter'] as const;
export type Zoom = (typeof ZOOMS)[number];

/** The number field that groups add up. */
const SumChoiceSchema = v.union([
  v.object({by: v.literal('none')}),
  ByFieldSchema,
]);
export type SumChoice = v.InferOutput<typeof SumChoiceSchema>;

/** What GitHub's API doesn't tell of a view. */
export const LocalSettingsSchema = v.object({
  sum: v.optional(SumChoiceSchema),
  dateFields: v.optional(DateFieldChoiceSchema),
  zoom: v.optional(v.picklist(ZOOMS)),
});
export type LocalSettings = v.InferOutput<typeof LocalSettingsSchema>;

export const LAYOUTS = ['list', 'board', 'table', 'roadmap'] as const;
export type Layout = (typeof LAYOUTS)[number];

/** By the window's width. Where none is chosen, the default applies. */
export const LayoutChoiceSchema = v.object({
  narrow: v.optional(v.picklist(LAYOUTS)),
  wide: v.optional(v.picklist(LAYOUTS)),
});
export type LayoutChoice = v.InferOutput<typeof LayoutChoiceSchema>;

export type WindowSize = keyof LayoutChoice;

export const DEFAULT_LAYOUTS = {narrow: 'list', wide: 'board'} as const;

/** Everything about how items are shown. Saved views store it, so a change needs a migration. */
const ViewConfigSchema = v.object({
  layout: LayoutChoiceSchema,
  filter: FilterSchema,
  /** A list's sections, or a board's columns. */
  grouping: GroupingSchema,
  sort: v.array(SortRuleSchema),
  swimlanes: v.optional(GroupingSchema),
  shownFields: v.optional(v.array(ShownFieldSchema)),
  ...LocalSettingsSchema.entries,
});
export type ViewConfig = v.InferOutput<typeof ViewConfigSchema>;

/** A filter, with as much of an arrangement as has been chosen. */
export type FilteredView = Partial<ViewConfig> & Pick<ViewConfig, 'filter'>;

/** The config alone, out of something that holds more. */
export const viewConfigOf = (view: ViewConfig): ViewConfig =>
  v.parse(ViewConfigSchema, view);

export const SavedViewSchema = v.object({
  ...ViewConfigSchema.entries,
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  scope: ViewScopeSchema,
  createdAt: v.string(),
});
export type SavedView = v.InferOutput<typeof SavedViewSchema>;
