import type {Topic} from './content';
import type {Color, Entity} from './entity';
import type {IssueField} from './projects';

export type Role = 'NONE' | 'READ' | 'TRIAGE' | 'WRITE' | 'ADMIN';
export type AppName = 'phone' | 'automation';

export interface User extends Entity<'User'> {
  login: string;
  name: string | null;
}

export interface Bot extends Entity<'Bot'> {
  login: string;
}

export interface Team extends Entity<'Team'> {
  organization: Organization;
  name: string;
  slug: string;
  members: User[];
}

export interface Organization extends Entity<'Organization'> {
  login: string;
  name: string | null;
  members: User[];
  teams: Team[];
  issueTypes: IssueType[];
  issueFields: IssueField[];
  /** OAuth apps that no owner has approved. */
  restrictedApps: AppName[];
  /** Whether tokens lack the single sign-on that it demands. */
  samlRequired: boolean;
}

export type Owner = User | Organization;
export type Actor = User | Bot;

export interface Guarded {
  owner: Owner;
  isPrivate: boolean;
  /** By login; overrides what ownership or membership gives. */
  roles: Record<string, Role>;
}

export interface Repository extends Entity<'Repository'>, Guarded {
  name: string;
  nameWithOwner: string;
  description: string | null;
  isArchived: boolean;
  hasIssuesEnabled: boolean;
  labels: Label[];
  milestones: Milestone[];
  topics: Map<number, Topic>;
  lastNumber: number;
}

export interface Label extends Entity<'Label'> {
  repository: Repository;
  name: string;
  color: string;
  description: string | null;
}

export interface Milestone extends Entity<'Milestone'> {
  repository: Repository;
  number: number;
  title: string;
  state: 'OPEN' | 'CLOSED';
  dueOn: number | null;
}

export interface IssueType extends Entity<'IssueType'> {
  name: string;
  color: Color;
}
