import {
  MAX_COMMITS_READ,
  noteCommitRead,
  useCommitsRead,
} from '../../src/stores/review/commitsRead';
import {startReview} from './fixtures';

test('only the pull requests that were read longest ago are forgotten', async () => {
  const before = await startReview();
  const {save} = useCommitsRead.of(before.account).getState();
  for (let n = 0; n < MAX_COMMITS_READ; n += 1) {
    await save(`pull${n}`, {commit: 'a', readAt: n});
  }
  await noteCommitRead(before.account, 'pull0', 'b');
  await noteCommitRead(before.account, 'another', 'c');

  const store = useCommitsRead.of((await before.relaunch()).account);
  await store.getState().whenLoaded;
  const {values} = store.getState();
  expect(Object.keys(values)).toHaveLength(MAX_COMMITS_READ);
  expect(['pull0', 'pull1', 'another'].map(id => values[id]?.commit)).toEqual([
    'b',
    undefined,
    'c',
  ]);
});
