import type {Actor, Guarded} from './accounts';
import type {Content, Repository} from './content';
import type {Entity} from './entity';
import type {
  BuiltInKind,
  IssueField,
  Iteration,
  Option,
  WritableKind,
} from './fields';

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
  visibleFields: Field[];
}

export interface StatusUpdate extends Entity<'ProjectV2StatusUpdate'> {
  project: Project;
  creator: Actor;
  status: 'ON_TRACK' | 'AT_RISK' | 'OFF_TRACK' | 'COMPLETE' | 'INACTIVE' | null;
  body: string | null;
  startDate: string | null;
  targetDate: string | null;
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
  readme: string | null;
  closed: boolean;
  fields: Field[];
  items: Item[];
  views: View[];
  statusUpdates: StatusUpdate[];
  repositories: Repository[];
  enabledWorkflows: WorkflowName[];
  /** How many more writes to its order collide with someone else's. */
  conflicts?: number;
}
