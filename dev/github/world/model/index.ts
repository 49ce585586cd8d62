import type {
  Actor,
  IssueType,
  Label,
  Milestone,
  Organization,
  Repository,
  Team,
} from './accounts';
import type {Content, ReviewComment, TimelineEntry} from './content';
import type {Field, IssueField, Item, Project, View} from './projects';

export type * from './accounts';
export type * from './content';
export type * from './entity';
export type * from './projects';

export type WorldNode =
  | Actor
  | Organization
  | Team
  | Repository
  | Label
  | Milestone
  | IssueType
  | IssueField
  | Content
  | TimelineEntry
  | ReviewComment
  | Project
  | Field
  | Item
  | View;
