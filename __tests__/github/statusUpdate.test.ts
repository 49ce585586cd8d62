import {fetchPublicIds} from '../../src/api/github/repository/privacy';
import {
  createStatusUpdate,
  deleteStatusUpdate,
  editStatusUpdate,
  fetchNewestUpdates,
  fetchStatusUpdate,
  fetchStatusUpdates,
} from '../../src/api/github/statusUpdate/updates';
import {setUpScratch} from './support/scratch';

const scratch = setUpScratch();

test('a status update is listed at once, newest first, and can be edited and deleted', async () => {
  const {github, viewer} = scratch;
  const project = await scratch.addProject();
  const text = {
    status: 'At risk',
    startDate: '',
    targetDate: '2031-01-31',
    body: 'Late',
  };
  const first = await createStatusUpdate(github, project.id, text);
  const second = await createStatusUpdate(github, project.id, {
    ...text,
    status: '',
  });
  expect(first).toMatchObject({text, author: {login: viewer.login}});
  expect(await fetchNewestUpdates(github, project.id)).toEqual([second, first]);

  const cleared = {...text, status: 'Complete', targetDate: '', body: ''};
  await editStatusUpdate(github, first.id, cleared);
  expect((await fetchStatusUpdate(github, first.id)).text).toEqual(cleared);

  await deleteStatusUpdate(github, first.id);
  await expect(fetchStatusUpdate(github, first.id)).rejects.toMatchObject({
    kind: 'notFound',
  });
  expect(await fetchStatusUpdates(github, project.id)).toEqual([second]);
});

test('a repository counts as public only if its visibility is', async () => {
  const {
    github,
    repository: {id},
  } = scratch;
  const {data} = await github.query(
    'query Visibility($id: ID!) { node(id: $id) { ... on Repository { visibility } } }',
    {id},
  );
  expect(await fetchPublicIds(github, [id])).toEqual(
    data.node.visibility === 'PUBLIC' ? [id] : [],
  );
});
