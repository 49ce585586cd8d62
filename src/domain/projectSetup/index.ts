import type {Texts} from '../textEdit/merge';

export type ProjectPart = 'title' | 'description' | 'readme';

export interface ProjectSettings extends Texts<ProjectPart> {
  closed: boolean;
  /** Whether the viewer may close it, or reopen it if it is closed. */
  canToggleClosed: boolean;
}

/** A person or an organization that can have projects. */
export interface ProjectOwner {
  id: string;
  login: string;
}

export interface NewProject {
  owner: ProjectOwner;
  title: string;
  copyOf?: {projectId: string; includeDraftIssues: boolean};
}
