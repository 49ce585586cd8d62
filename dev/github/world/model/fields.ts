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
