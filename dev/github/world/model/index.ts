import type {Actor, IssueType, Organization, Team} from './accounts';
import type {
  Branch,
  Content,
  Field,
  Item,
  Label,
  Milestone,
  Project,
  Repository,
  ReviewComment,
  ReviewThread,
  StatusUpdate,
  TimelineEntry,
  View,
} from './content';
import type {IssueField} from './fields';

export type * from './accounts';
export type * from './content';
export type * from './entity';
export type * from './fields';
export type * from './merging';

export type WorldNode =
  | Actor
  | Organization
  | Team
  | Repository
  | Branch
  | Label
  | Milestone
  | IssueType
  | IssueField
  | Content
  | TimelineEntry
  | ReviewComment
  | ReviewThread
  | Project
  | Field
  | Item
  | StatusUpdate
  | View;
