import {
  fetchOrganizationProjects,
  fetchPersonalProjects,
  type OrganizationProjects,
} from '../../api/github/project/directory';
import {Failure, isNoAccess, toFailure} from '../../domain/failure';
import {outcomeOf, valueOrThrow} from '../../domain/outcome';
import type {ProjectSummary} from '../../domain/project';
import {defineResource, loaderOf} from '../resource';
import type {Account} from '../scope';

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

/** Fills in the organizations that are missing, or came without projects. */
function withSaved(
  listed: OrganizationProjects[],
  saved: OrganizationProjects[],
) {
  const byLogin = new Map(listed.map(one => [one.login, one]));
  for (const one of saved) {
    if (!byLogin.get(one.login)?.projects.length) {
      byLogin.set(one.login, one);
    }
  }
  return [...byLogin.values()];
}

export const projectIn = (
  directory: ProjectDirectory | undefined,
  projectId: string,
) => directory && allProjectsIn(directory).find(({id}) => id === projectId);

/** Every project that the viewer can browse. Its only key is null. */
export const projectDirectory = defineResource<null, ProjectDirectory>({
  name: 'projectDirectory',
  isPinned: true,
  async fetch(
    _,
    {account: {access}, github, isAnyWithheld, previous, publish},
  ) {
    if (!access.readProjects) {
      throw new Failure('missingScope');
    }
    let directory = previous ?? {personal: [], organizations: []};
    function take(part: Partial<ProjectDirectory>): void {
      directory = {...directory, ...part};
      // Showing only an empty first part would read as "No projects yet".
      if (allProjectsIn(directory).length > 0) {
        publish(directory);
      }
    }
    /** One that single sign-on or an IP allow list hides for now keeps its saved projects. */
    function takeOrganizations(listed: OrganizationProjects[]): void {
      const saved = isAnyWithheld() ? directory.organizations : [];
      take({organizations: withSaved(listed, saved)});
    }
    const halves = await Promise.all([
      outcomeOf(
        fetchPersonalProjects(github).then(personal => take({personal})),
      ),
      outcomeOf(
        fetchOrganizationProjects(github)
          .catch(noneWithoutScope)
          .then(takeOrganizations),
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

/** Shows a project that was just made, renamed, closed or reopened, without waiting for GitHub's list. */
export function listInDirectory(account: Account, project: ProjectSummary) {
  const {id, title, closed, ownerType, ownerLogin} = project;
  const withIt = (projects: ProjectSummary[]) =>
    projects.some(other => other.id === id)
      ? projects.map(it => (it.id === id ? {...it, title, closed} : it))
      : [project, ...projects];
  const isOwn = ownerType === 'user' && ownerLogin === account.viewer.login;
  return loaderOf(account, projectDirectory, null).update(known => ({
    personal: isOwn ? withIt(known.personal) : known.personal,
    organizations: known.organizations.map(it =>
      it.login === ownerLogin ? {...it, projects: withIt(it.projects)} : it,
    ),
  }));
}
