import * as v from 'valibot';
import {isClosed, type Content} from '../content';

export type OptionColor =
  'GRAY' | 'BLUE' | 'GREEN' | 'YELLOW' | 'ORANGE' | 'RED' | 'PINK' | 'PURPLE';

export interface FieldOption {
  id: string;
  name: string;
  color: OptionColor;
}

export interface Iteration {
  id: string;
  title: string;
  /** A calendar day, YYYY-MM-DD. */
  startDate: string;
  /** In days. */
  duration: number;
}

export type FieldType =
  'single_select' | 'multi_select' | 'iteration' | 'date' | 'text' | 'number';

/** A field with values of its own. Title, labels and the like are in Content. */
export interface ProjectField {
  id: string;
  name: string;
  type: FieldType;
  /** Empty unless the field is a select. */
  options: FieldOption[];
  /** Past and coming iterations, oldest first. */
  iterations: Iteration[];
  /** Set for an organization's issue field, whose values live on the issue. */
  issueFieldId?: string;
}

/** Its `type` is its field's. */
export const FieldValueSchema = v.variant('type', [
  v.object({type: v.literal('single_select'), optionId: v.string()}),
  v.object({type: v.literal('multi_select'), optionIds: v.array(v.string())}),
  v.object({type: v.literal('iteration'), iterationId: v.string()}),
  v.object({type: v.literal('date'), date: v.string()}),
  v.object({type: v.literal('text'), text: v.string()}),
  v.object({type: v.literal('number'), number: v.number()}),
]);
export type FieldValue = v.InferOutput<typeof FieldValueSchema>;

/** Any field as a view names it, built-in ones (ASSIGNEES, TITLE, …) included. */
export interface ViewField {
  id: string;
  name: string;
  dataType: string;
}

/** One of the views that a project has on GitHub. */
export interface GitHubView {
  id: string;
  number: number;
  name: string;
  layout: 'board' | 'table' | 'roadmap';
  filter: string;
  /** A board's columns, or a table's groups. */
  groupBy?: ViewField;
  swimlanesBy?: ViewField;
  sortBy: {field: ViewField; direction: 'asc' | 'desc'}[];
  /** In the view's order. */
  visibleFields?: ViewField[];
}

export interface ProjectSummary {
  id: string;
  ownerType: 'user' | 'org';
  ownerLogin: string;
  number: number;
  title: string;
  url: string;
  closed: boolean;
  viewerCanUpdate: boolean;
  itemCount: number;
  updatedAt: string;
}

/** The record store renews its `updatedAt` only along with another part. */
export interface Project extends ProjectSummary {
  fields: ProjectField[];
  views: GitHubView[];
}

export interface ProjectItem {
  id: string;
  /** What the address of a project's side pane calls it. */
  databaseId?: string;
  projectId: string;
  /** `redacted` items exist, but the viewer may not see what they hold. */
  type: 'issue' | 'pull_request' | 'draft' | 'redacted';
  /** Missing when the item is redacted or GitHub could not give its content. */
  contentId?: string;
  archived: boolean;
  /** By field id. An unset field may have a key, but has no value. */
  fieldValues: Record<string, FieldValue | undefined>;
  /** By field id, when a single select or an iteration was last set. Issue fields have no such time. */
  setAt?: Record<string, string | undefined>;
  /** When it was added to the project. */
  createdAt: string;
  updatedAt: string;
  /** When GitHub confirmed an edit that `updatedAt` doesn't show yet. */
  amendedAt?: number;
}

/** An item with what it refers to. It keeps its identity until a part changes. */
export interface Entry {
  item: ProjectItem;
  content?: Content;
  project: Project;
}

/** What one answer from GitHub or the cache brings. */
export interface Records {
  projects?: Project[];
  items?: ProjectItem[];
  contents?: Content[];
}

/** A copy of the item with one field set, or cleared by `undefined`. */
export function withFieldValue(
  item: ProjectItem,
  fieldId: string,
  value: FieldValue | undefined,
): ProjectItem {
  const fieldValues = {...item.fieldValues};
  if (value) {
    fieldValues[fieldId] = value;
  } else {
    delete fieldValues[fieldId];
  }
  const isTimed =
    value?.type === 'single_select' || value?.type === 'iteration';
  const setAt = isTimed
    ? {...item.setAt, [fieldId]: new Date().toISOString()}
    : item.setAt;
  return {...item, fieldValues, setAt};
}

/** The later of the item's and its content's stamps. */
export const lastUpdateOf = ({item, content}: Entry): string =>
  content && content.updatedAt > item.updatedAt
    ? content.updatedAt
    : item.updatedAt;

export const closedAtOf = ({content}: Entry) =>
  content && isClosed(content) ? content.closedAt : undefined;

export const titleOf = ({item, content}: Entry): string =>
  content?.title ??
  (item.type === 'redacted' ? 'No access' : 'Item unavailable');
