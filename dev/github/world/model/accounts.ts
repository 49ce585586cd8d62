import type {Color, Entity} from './entity';
import type {IssueField} from './fields';

export type Role = 'NONE' | 'READ' | 'TRIAGE' | 'WRITE' | 'ADMIN';
export type AppName = 'phone' | 'automation';

/** An OAuth app, or nobody's: a classic personal token. */
export type TokenHolder = AppName | 'personal';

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
  /** Whether those apps find it and its private data absent, rather than refused. */
  isOmittedWhenRestricted: boolean;
  /** Whether tokens lack the single sign-on that it demands. */
  samlRequired: boolean;
  /** With `samlRequired`: lists leave out what is its, and only a header says so. */
  isOmittedWithoutSignOn?: boolean;
  /** Whether callers are outside its IP allow list. */
  isIpRestricted?: boolean;
}

export type Owner = User | Organization;
export type Actor = User | Bot;

export interface Guarded {
  owner: Owner;
  isPrivate: boolean;
  /** By login; overrides what ownership or membership gives. */
  roles: Record<string, Role>;
}

export interface IssueType extends Entity<'IssueType'> {
  name: string;
  color: Color;
}
