import type {ProjectSummary} from '../../../domain/project';
import {required} from '../transport/answer';
import {allPages, withRemainingPages} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  OrganizationProjectsDocument,
  OrganizationsDocument,
  PersonalProjectsDocument,
  ProjectByNumberDocument,
} from './generated/directory';
import {toProjectSummary} from './projectMapping';

export interface OrganizationProjects {
  login: string;
  projects: ProjectSummary[];
}

// Each organization brings twenty projects with their item counts.
const ORGANIZATIONS_A_PAGE = 20;

export async function fetchPersonalProjects(
  github: Reader,
): Promise<ProjectSummary[]> {
  const rows = await allPages(async page => {
    const {data} = await github.query(PersonalProjectsDocument, page);
    return data.viewer.projectsV2;
  });
  return rows.map(toProjectSummary);
}

export async function fetchOrganizationProjects(
  github: Reader,
): Promise<OrganizationProjects[]> {
  const organizations = await allPages(
    async page => {
      const {data} = await github.query(OrganizationsDocument, page);
      return data.viewer.organizations;
    },
    {pageSize: ORGANIZATIONS_A_PAGE},
  );
  return Promise.all(
    organizations.map(async ({login, projectsV2}) => {
      const rows = await withRemainingPages(projectsV2, async page => {
        const answer = await github.query(OrganizationProjectsDocument, {
          login,
          ...page,
        });
        return required(answer.data.organization, answer).projectsV2;
      });
      return {login, projects: rows.map(toProjectSummary)};
    }),
  );
}

/** The project that a person's or organization's address names. */
export async function fetchProjectId(
  github: Reader,
  login: string,
  number: number,
): Promise<string> {
  const answer = await github.query(ProjectByNumberDocument, {login, number});
  return required(answer.data.repositoryOwner?.projectV2, answer).id;
}
