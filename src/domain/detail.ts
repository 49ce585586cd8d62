import type {Person} from './content';

/** The parts of an issue, pull request or draft that GitHub guards separately. */
export type Right =
  | 'text'
  | 'state'
  | 'assignees'
  | 'labels'
  | 'milestone'
  | 'issueType'
  | 'issueFields';

/** What a row doesn't know of its content. */
export interface Detail {
  body: string;
  bodyHTML: string;
  /** Missing for a deleted account. */
  author?: Omit<Person, 'id'>;
  createdAt: string;
  rights: Partial<Record<Right, boolean>>;
  isRepositoryArchived?: boolean;
}
