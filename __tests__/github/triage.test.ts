import {sendClosing} from '../../src/api/github/content/properties';
import {searchContent} from '../../src/api/github/search/search';
import {fetchLinkedRepositories} from '../../src/api/github/triage/linkedRepositories';
import {setUpScratch} from './support/scratch';
import {onceCaughtUp} from './support/waiting';

const scratch = setUpScratch();

test('search can leave out a project’s issues', async () => {
  const {github, repository} = scratch;
  const project = await scratch.addProject();
  const body = scratch.uniqueName();
  await scratch.addItem(project, await scratch.addIssue({body}));
  const {id} = await scratch.addIssue({body});
  const query = `${body} repo:${repository.nameWithOwner} -project:${project.ownerLogin}/${project.number}`;
  await onceCaughtUp(async () =>
    expect(
      (await searchContent(github, query, {first: 5})).nodes,
    ).toMatchObject([{id}]),
  );
  expect(await fetchLinkedRepositories(github, project.id, 5)).toEqual([]);
});

test('an issue closes as a duplicate of another', async () => {
  const {github} = scratch;
  const original = await scratch.addIssue();
  const {content} = await sendClosing(
    github,
    await scratch.addIssue(),
    'duplicate',
    original.id,
  );
  const {data} = await github.query(
    'query Original($id: ID!) { node(id: $id) { ... on Issue { duplicateOf { id } } } }',
    {id: content.id},
  );
  expect([content.stateReason, data.node.duplicateOf.id]).toEqual([
    'duplicate',
    original.id,
  ]);
});
