import type {ProjectSummary} from '../../../domain/project';
import type {
  NewProject,
  ProjectOwner,
  ProjectSettings,
} from '../../../domain/projectSetup';
import {toProjectSummary} from '../project/projectMapping';
import {
  confirmed,
  nodeOfType,
  required,
  withoutHoles,
} from '../transport/answer';
import type {GitHubClient} from '../transport/client';
import {allPages} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  CopyProjectDocument,
  CreateProjectDocument,
  OwnerProjectsDocument,
  ProjectSettingsDocument,
  UpdateProjectDocument,
  ViewerOrganizationsDocument,
  type SettingsRowFragment,
} from './generated/projects';

const toSettings = (row: SettingsRowFragment): ProjectSettings => ({
  title: row.title,
  description: row.shortDescription ?? '',
  readme: row.readme ?? '',
  closed: row.closed,
  canToggleClosed: row.closed ? row.viewerCanReopen : row.viewerCanClose,
});

export const fetchProjectSettings = async (github: Reader, id: string) =>
  toSettings(
    nodeOfType(await github.query(ProjectSettingsDocument, {id}), 'ProjectV2'),
  );

export async function updateProject(
  github: GitHubClient,
  projectId: string,
  {title, description, readme, closed}: Partial<ProjectSettings>,
): Promise<ProjectSettings> {
  const data = await github.mutate(UpdateProjectDocument, {
    input: {projectId, title, shortDescription: description, readme, closed},
  });
  return toSettings(confirmed(data.updateProjectV2?.projectV2));
}

export async function sendNewProject(
  github: GitHubClient,
  {owner, title, copyOf}: NewProject,
): Promise<ProjectSummary> {
  const input = {ownerId: owner.id, title};
  const {made} = await (copyOf
    ? github.mutate(CopyProjectDocument, {input: {...input, ...copyOf}})
    : github.mutate(CreateProjectDocument, {input}));
  return toProjectSummary(confirmed(made?.projectV2));
}

export async function fetchOwnerProjects(
  github: Reader,
  {id}: ProjectOwner,
): Promise<ProjectSummary[]> {
  const rows = await allPages(async page => {
    const answer = await github.query(OwnerProjectsDocument, {id, ...page});
    const owner = required(withoutHoles(answer).data.node);
    return required('projectsV2' in owner ? owner.projectsV2 : undefined);
  });
  return rows.map(toProjectSummary);
}

export const fetchViewerOrganizations = (
  github: Reader,
): Promise<ProjectOwner[]> =>
  allPages(async page => {
    const {data} = await github.query(ViewerOrganizationsDocument, page);
    return data.viewer.organizations;
  });
