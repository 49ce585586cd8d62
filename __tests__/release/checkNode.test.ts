import {spawnSync} from 'node:child_process';

const checkAfter = setUp =>
  spawnSync(
    process.execPath,
    ['--import', `data:text/javascript,${setUp}`, 'scripts/checkNode.js'],
    {encoding: 'utf8'},
  );

test('a Node that is too old for Metro gets one line that names the version', () => {
  expect(checkAfter('delete Promise.withResolvers')).toMatchObject({
    status: 1,
    stderr: `Metro needs Node 22.13 or later, and this is ${process.versions.node}.\n`,
  });
  expect(checkAfter('Promise.withResolvers = () => {}')).toMatchObject({
    status: 0,
    stderr: '',
  });
});
