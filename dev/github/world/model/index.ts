import type {Actor, IssueType, Organization, Team} from './accounts';
import type {Branch, Content, Label, Milestone, Repository} from './content';
import type {ReviewComment, ReviewThread, TimelineEntry} from './conversations';
import type {IssueField} from './fields';
import type {Field, Item, Project, StatusUpdate, View} from './projects';

export type * from './accounts';
export type * from './content';
export type * from './conversations';
export type * from './entity';
export type * from './fields';
export type * from './merging';
export type * from './projects';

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
