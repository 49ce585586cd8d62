import {fetchChoices} from '../../src/api/github/repository/choices';
import {
  fetchRepositoryByName,
  fetchViewerRepositories,
} from '../../src/api/github/repository/repositories';
import {setUpScratch} from './support/scratch';
import {onceCaughtUp} from './support/waiting';

const scratch = setUpScratch();

test('REST and GraphQL name the same repository', async () => {
  const {github, repository} = scratch;
  const {nameWithOwner, isInOrganization} = repository;
  const expected = expect.objectContaining({
    nameWithOwner,
    isInOrganization,
    takesIssues: true,
  });
  expect(await fetchViewerRepositories(github)).toContainEqual(expected);
  expect(
    await fetchRepositoryByName(github, nameWithOwner.toUpperCase()),
  ).toEqual([expected]);
  expect(
    await fetchRepositoryByName(github, nameWithOwner + scratch.uniqueName()),
  ).toEqual([]);
});

test('people, labels and milestones are searched by name', async () => {
  const {github, repository, viewer} = scratch;
  const search = async (property, query) =>
    (await fetchChoices(github, {property, query, repositoryId: repository.id}))
      .choices;
  const label = await scratch.addLabel();
  expect(await search('assignees', viewer.login)).toContainEqual(
    expect.objectContaining(viewer),
  );
  expect(await search('milestone', label.name)).toEqual([]);
  await onceCaughtUp(async () =>
    expect(await search('labels', label.name)).toMatchObject([label]),
  );
});
