import {
  fetchNumberInRepositories,
  fetchNumberInRepository,
  searchContent,
  searchWithin,
} from '../../src/api/github/search/search';
import {setUpScratch} from './support/scratch';
import {onceCaughtUp} from './support/waiting';

const scratch = setUpScratch();

test('an issue is found by its number at once, and by its words soon', async () => {
  const {github, repository} = scratch;
  const {id, number, title} = await scratch.addIssue();
  expect(
    await fetchNumberInRepository(github, repository.nameWithOwner, number),
  ).toMatchObject([{id}]);
  expect(
    await fetchNumberInRepositories(github, [repository.id], number),
  ).toMatchObject([{id}]);
  expect(
    await fetchNumberInRepository(
      github,
      repository.nameWithOwner,
      number + 1_000,
    ),
  ).toEqual([]);

  const scopes = [`repo:${repository.nameWithOwner}`];
  await onceCaughtUp(async () =>
    expect(
      (await searchWithin(github, scopes, title, {first: 5})).nodes,
    ).toMatchObject([{id}]),
  );
  const others = ['is:issue', 'is:pr'].map(it => `${scopes} ${title} ${it}`);
  expect(
    (await searchContent(github, others[1], {first: 1}, others)).others,
  ).toEqual([
    {total: 1, newestUpdate: expect.stringMatching(/^\d{4}-/)},
    {total: 0, newestUpdate: ''},
  ]);
});
