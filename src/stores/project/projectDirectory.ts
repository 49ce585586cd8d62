import {
  fetchOrganizationProjects,
  fetchPersonalProjects,
  type OrganizationProjects,
} from '../../api/github/project/directory';
import {Failure, isNoAccess, toFailure} from '../../domain/failure';
import {outcomeOf, valueOrThrow} from '../../domain/outcome';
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
  async fetch(_, {account: {access}, github, previous, publish}) {
    if (!access.readProjects) {
      throw new Failure('missingScope');
    }
    let directory = previous ?? {personal: [], organizations: []};
    function take(part: Partial<ProjectDirectory>): void {
      directory = {...directory, ...part};
      // An empty half would read as "No projects yet".
      if (allProjectsIn(directory).length > 0) {
        publish(directory);
      }
    }
    const halves = await Promise.all([
      outcomeOf(
        fetchPersonalProjects(github).then(personal => take({personal})),
      ),
      outcomeOf(
        fetchOrganizationProjects(github)
          .catch(noneWithoutScope)
          .then(organizations => take({organizations})),
      ),
    ]);
    const [personal, organizations] = halves;
    // "No access" would take the personal projects off the screen too.
    if (personal.ok && !organizations.ok && isNoAccess(organizations.failure)) {
      throw new Failure('incomplete', 'your organizations’ projects');
    }
    halves.forEach(valueOrThrow);
    return directory;
  },
});
