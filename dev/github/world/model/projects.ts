import type {Actor, Guarded, Repository} from './accounts';
import type {Content} from './content';
import type {Color, Entity} from './entity';

export interface Option {
  id: string;
  name: string;
  color: Color;
  description: string;
}

export interface Iteration {
  id: string;
  title: string;
  startDate: string;
  duration: number;
}

export type IssueFieldKind =
  'TEXT' | 'NUMBER' | 'DATE' | 'SINGLE_SELECT' | 'MULTI_SELECT';
export type WritableKind = IssueFieldKind | 'ITERATION';
export type BuiltInKind =
  | 'TITLE'
  | 'ASSIGNEES'
  | 'LABELS'
  | 'LINKED_PULL_REQUESTS'
  | 'MILESTONE'
  | 'REPOSITORY'
  | 'REVIEWERS'
  | 'PARENT_ISSUE'
  | 'SUB_ISSUES_PROGRESS';

export interface IssueField extends Entity<`IssueField${'Text' | 'Number' | 'Date' | 'SingleSelect' | 'MultiSelect'}`> {
  name: string;
  dataType: IssueFieldKind;
  options: Option[];
}

export interface Field extends Entity<`ProjectV2${'' | 'SingleSelect' | 'MultiSelect' | 'Iteration'}Field`> {
  project: Project;
  name: string;
  dataType: WritableKind | BuiltInKind;
  options: Option[];
  iterations: Iteration[];
  issueField: IssueField | null;
}

/** Text, a number, a day, or the ids of options or an iteration. */
export type Value = string | number | string[];

export interface StoredValue {
  value: Value;
  /** Who set it first: GitHub has no field for who set it last. */
  creator: Actor;
  createdAt: number;
  updatedAt: number;
}

export interface Item extends Entity<'ProjectV2Item'> {
  project: Project;
  content: Content;
  creator: Actor;
  isArchived: boolean;
  /** Serves null content under the item's usual type, as GitHub sometimes does. */
  contentMissing: boolean;
  values: Map<Field, StoredValue>;
}

export interface View extends Entity<'ProjectV2View'> {
  project: Project;
  number: number;
  name: string;
  layout: 'BOARD_LAYOUT' | 'TABLE_LAYOUT' | 'ROADMAP_LAYOUT';
  filter: string | null;
  groupByFields: Field[];
  verticalGroupByFields: Field[];
  sortByFields: {field: Field; direction: 'ASC' | 'DESC'}[];
}

export type WorkflowName =
  | 'Item closed'
  | 'Pull request merged'
  | 'Item added to project'
  | 'Pull request linked to issue'
  | 'Auto-close issue';

export interface Project extends Entity<'ProjectV2'>, Guarded {
  number: number;
  title: string;
  shortDescription: string | null;
  closed: boolean;
  fields: Field[];
  items: Item[];
  views: View[];
  repositories: Repository[];
  enabledWorkflows: WorkflowName[];
}
