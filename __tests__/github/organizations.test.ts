import {fetchOrganizationProjects} from '../../src/api/github/project/directory';
import {fetchViewerOrganizations} from '../../src/api/github/projectSetup/projects';
import {
  fetchRequestedTeams,
  fetchTeamChoices,
} from '../../src/api/github/review/reviewers';
import {setUpScratch} from './support/scratch';
import {onceCaughtUp} from './support/waiting';

const scratch = setUpScratch({standInScopes: ['read:org']});

/** Without the scope, the app counts on a refusal that it can tell apart. */
async function withOrganizationScope(check) {
  if (await scratch.readsOrganizations()) {
    await onceCaughtUp(check);
  } else {
    await expect(check()).rejects.toMatchObject({kind: 'missingScope'});
  }
}

test('the repository’s owner is listed with its new project, if it is an organization', async () => {
  const {github, repository} = scratch;
  const project = await scratch.addProject();
  await withOrganizationScope(async () => {
    const owners = await fetchViewerOrganizations(github);
    const listed = await fetchOrganizationProjects(github);
    const projects = listed.flatMap(organization => organization.projects);
    expect([
      owners.some(({id}) => id === repository.owner.id),
      projects.some(({id}) => id === project.id),
    ]).toEqual([repository.isInOrganization, repository.isInOrganization]);
  });
});

test('teams are searched by name, and a new pull request asks none', async () => {
  const {github, repository} = scratch;
  const pull = await scratch.addPullRequest();
  await withOrganizationScope(async () => {
    expect(
      await fetchTeamChoices(github, repository.id, scratch.uniqueName()),
    ).toEqual([]);
    expect(await fetchRequestedTeams(github, pull.id)).toEqual([]);
  });
});
