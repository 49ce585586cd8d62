import type {Reactions} from '../conversation/reactions';
import type {FieldValue, OptionColor, ProjectField} from '../project';
import type {Label, Milestone, Person, StateReason} from '.';

/** The parts of an issue, pull request or draft that GitHub guards separately. */
export type Right =
  | 'text'
  | 'state'
  | 'assignees'
  | 'labels'
  | 'milestone'
  | 'issueType'
  | 'issueFields'
  | 'relations';

/** What a row doesn't know of its content. */
export interface Detail {
  body: string;
  bodyHTML: string;
  /** Missing for a deleted account. */
  author?: Omit<Person, 'id'>;
  createdAt: string;
  /** The content's stamp when this was read. */
  updatedAt: string;
  /** A draft takes none. */
  reactions?: Reactions;
  rights: Partial<Record<Right, boolean>>;
  isRepositoryArchived: boolean;
  /** Only an organization's issues have types. */
  takesIssueType: boolean;
  /** Older Enterprise Servers lack these. */
  lacksSubIssues?: boolean;
  lacksBlockers?: boolean;
}

/** `linked` are an issue's pull requests, or the issues that a pull request closes. */
export type Relation =
  'linked' | 'parent' | 'subIssues' | 'blockedBy' | 'blocking';

/** Content ids, in GitHub's order. */
export type Relations = Partial<Record<Relation, string[]>>;

export type CloseReason = Exclude<StateReason, 'reopened'>;

/** An organization's field with its value, read from the issue itself. */
export interface IssueValue {
  field: ProjectField;
  value?: FieldValue;
}

export interface IssueType {
  id: string;
  name: string;
  color: OptionColor;
}

/** What a repository offers for each property. */
export interface Choices {
  assignees: Person & {name?: string | null};
  labels: Label & {description?: string | null};
  milestone: Milestone & {closed?: boolean};
  issueType: IssueType;
}

export type Property = keyof Choices;

export function choiceName(choice: Choices[Property]): string {
  if ('login' in choice) {
    return choice.login;
  }
  return 'title' in choice ? choice.title : choice.name;
}

export interface ChoicePage<Name extends Property = Property> {
  choices: Choices[Name][];
  next?: string;
}

export const MAX_ASSIGNEES = 10;
