import type {Preset} from './content/newProperties';
import type {FilesTarget, ProjectTarget, SideItem} from './links/linkTarget';
import type {ViewScope} from './projectView/viewConfig';

/** A row of one of the lists that previous and next step through. */
export type ListRow = {list: string; key: string};

export type ItemParams = (
  {contentId: string} | {repository: string; number: number}
) & {
  /** The project that the person came from. */
  projectId?: string;
  row?: ListRow;
  /** The anchor of a comment to scroll to. */
  comment?: string;
};

/** `projectId` is the project that the editor is opened from. An issue needs none. */
export type NewItemParams = (
  {mode: 'issue'; projectId?: string} | {mode: 'draft'; projectId: string}
) & {preset?: Preset};

/** Screens that cover the tabs. */
export type StackRoutes = {
  Search: {text?: string};
  Link: ProjectTarget | FilesTarget;
  SavedViews: undefined;
  Mentions: undefined;
  Item: ItemParams;
  Editor: NewItemParams | {mode: 'edit'; contentId: string};
  AddExisting: {projectId: string};
  Files: {contentId: string};
  Overview: {projectId: string};
  Sprint: {projectId: string; iterationId: string};
  StandUp: {projectId: string};
  StatusUpdates: {projectId: string};
  /** Without `updateId` it writes a new one, about the closed sprint if there is one. */
  UpdateEditor: {projectId: string; updateId?: string; closedSprintId?: string};
  Triage: {projectId: string};
  ArchivedItems: {projectId: string};
  ProjectSettings: {projectId: string};
  Settings: undefined;
  Licences: undefined;
  Privacy: undefined;
  Automation: undefined;
  Paywall: undefined;
};

/** Every screen and its parameters, whichever navigator holds it. */
export type Routes = StackRoutes & {
  MyWork: undefined;
  Projects: undefined;
  Project: {projectId: string; item?: SideItem};
  Followed: undefined;
};

export type Destination<Names extends keyof Routes = keyof Routes> = {
  [Name in Names]: undefined extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[Names];

export const destinationOf = (scope: ViewScope): Destination =>
  scope.kind === 'project'
    ? ['Project', {projectId: scope.projectId}]
    : ['Followed'];
