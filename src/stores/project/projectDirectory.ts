import {
  fetchOrganizationProjects,
  fetchPersonalProjects,
  type OrganizationProjects,
} from '../../api/github/project/directory';
import {Failure, toFailure} from '../../domain/failure';
import type {ProjectSummary} from '../../domain/project';
import {defineResource} from '../resource';

export interface ProjectDirectory {
  personal: ProjectSummary[];
  /** Empty without organization scope. */
  organizations: OrganizationProjects[];
}

export const allProjectsIn = ({personal, organizations}: ProjectDirectory) => [
  ...personal,
  ...organizations.flatMap(({projects}) => projects),
];

function noneWithoutScope(error: unknown): [] {
  if (toFailure(error).kind !== 'missingScope') {
    throw error;
  }
  return [];
}

export const projectIn = (
  directory: ProjectDirectory | undefined,
  projectId: string,
) => directory && allProjectsIn(directory).find(({id}) => id === projectId);

/** Every project that the viewer can browse. Its only key is null. */
export const projectDirectory = defineResource<null, ProjectDirectory>({
  name: 'projectDirectory',
  async fetch(_, {account: {access}, github}) {
    if (!access.readProjects) {
      throw new Failure('missingScope');
    }
    const [personal, organizations] = await Promise.all([
      fetchPersonalProjects(github),
      fetchOrganizationProjects(github).catch(noneWithoutScope),
    ]);
    return {personal, organizations};
  },
});
