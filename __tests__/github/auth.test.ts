import {fetchScopes, fetchViewer} from '../../src/api/github/auth/viewer';
import {setUpScratch} from './support/scratch';

const scratch = setUpScratch();

test('a token tells its owner and its scopes', async () => {
  expect(await fetchViewer(scratch.github)).toMatchObject(scratch.viewer);
  expect(await fetchScopes(scratch.github)).toEqual(
    expect.arrayContaining(['repo', 'project']),
  );
});
