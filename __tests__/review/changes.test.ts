import {parsePatch, whyNoPatch} from '../../src/domain/review/diff';
import {changes, comparison} from '../../src/stores/review/changes';
import {setViewed, viewedPaths} from '../../src/stores/review/viewedFiles';
import {pullThread} from '../conversation/fixtures';

const FILES = /\/files$/;
const added = path => ({path, patch: '@@ -0,0 +1 @@\n+new'});

test('a patch is numbered on both sides, hunk by hunk', () => {
  const patch =
    '@@ -7,2 +7,2 @@ lamp\n same\r\n--- old\n+++ new\n@@ -40 +41 @@\n-a\n\\ No newline at end of file\n+@@ b';
  expect(parsePatch(patch)).toEqual([
    {kind: 'hunk', text: '@@ -7,2 +7,2 @@ lamp'},
    {kind: 'context', text: 'same', oldNumber: 7, newNumber: 7},
    {kind: 'removed', text: '-- old', oldNumber: 8},
    {kind: 'added', text: '++ new', newNumber: 8},
    {kind: 'hunk', text: '@@ -40 +41 @@'},
    {kind: 'removed', text: 'a', oldNumber: 40},
    {kind: 'note', text: 'No newline at end of file'},
    {kind: 'added', text: '@@ b', newNumber: 41},
  ]);
});

test('all files are read, page by page, and are there offline', async () => {
  const files = Array.from({length: 230}, (_, n) => added(`file${n}.ts`));
  const {phone, issuable} = await pullThread({files});
  await phone.open(changes, issuable.id);
  const offline = await phone.relaunch({online: false});
  expect((await offline.open(changes, issuable.id)).data).toMatchObject({
    files,
    commit: issuable.headRefOid,
    isComplete: true,
  });
});

test('binary, oversized and renamed files say why they have no lines', async () => {
  const {phone, issuable} = await pullThread({
    files: [
      {path: 'a.png'},
      {path: 'b.lock', additions: 40_000},
      {path: 'c.ts', status: 'renamed'},
    ],
  });
  expect(
    (await phone.open(changes, issuable.id)).data.files.map(whyNoPatch),
  ).toEqual(
    [/Binary/, /too large/, /Renamed/].map(words =>
      expect.stringMatching(words),
    ),
  );
});

test('a push during the read never pairs one commit with another’s diff', async () => {
  const {github, phone, issuable} = await pullThread();
  const reply = github.hold(FILES, {beforeApplying: true});
  const loading = phone.open(changes, issuable.id);
  await reply.arrived;
  const commit = github.pushCommit(issuable, [added('later.ts')]);
  reply.release();
  expect((await loading).data).toMatchObject({
    commit,
    files: [{path: 'later.ts'}],
  });
});

test('a diff on screen changes only when asked to', async () => {
  const {github, phone, issuable} = await pullThread();
  const read = (await phone.open(changes, issuable.id)).data.commit;
  const pushed = github.pushCommit(issuable, [added('later.ts')]);
  const loader = phone.loader(changes, issuable.id);
  expect((await loader.load('background')).data.commit).toBe(read);
  expect((await loader.load('pull')).data.commit).toBe(pushed);
});

test.each([0, 100])(
  'all 230 files show although GitHub counts %i',
  async reportedFileCount => {
    const files = Array.from({length: 230}, (_, n) => added(`file${n}.ts`));
    const {phone, issuable} = await pullThread({files});
    Object.assign(issuable, {reportedFileCount});
    expect((await phone.open(changes, issuable.id)).data).toMatchObject({
      files,
      fileCount: 230,
    });
  },
);

test('3,000 files are written to the cache once, and not read again after a relaunch', async () => {
  const files = Array.from({length: 3_000}, (_, n) => added(`file${n}.ts`));
  const {github, phone, issuable} = await pullThread({files});
  const writes = jest.spyOn(phone.device.database, 'transact');
  await phone.open(changes, issuable.id);
  const pagesRead = github.requestsFor(FILES).length;
  const next = await phone.relaunch();
  expect((await next.open(changes, issuable.id)).data.files).toHaveLength(
    3_000,
  );
  await next.account.cache.flushed();
  expect(JSON.stringify(writes.mock.calls).match(/file0\.ts/g)).toHaveLength(1);
  expect(github.requestsFor(FILES).length).toBe(pagesRead);
});

test('a comparison holds only what is new, unless a force push came between', async () => {
  const {github, phone, issuable} = await pullThread({files: [added('a.ts')]});
  const from = issuable.headRefOid;
  const since = async to =>
    (await phone.open(comparison, {repository: 'orbit/app', from, to})).data;
  const files = [added('a.ts'), added('b.ts')];
  expect((await since(github.pushCommit(issuable, files))).files).toMatchObject(
    [{path: 'b.ts'}],
  );
  expect(
    await since(github.pushCommit(issuable, files, {isForced: true})),
  ).toEqual({kind: 'rewritten'});
});

test('a Viewed mark survives a lost reply, and lapses when its file changes', async () => {
  const {github, phone, issuable} = await pullThread({
    files: [added('a.ts'), added('b.ts')],
  });
  const loader = phone.loader(viewedPaths, issuable.id);
  await loader.load('open');
  github.fail('markFileAsViewed', 'drop', {afterApplying: true});
  for (const path of ['a.ts', 'b.ts']) {
    await setViewed(phone.account, {
      pullRequestId: issuable.id,
      path,
      isViewed: true,
    });
  }
  expect(loader.state().data).toEqual(['a.ts', 'b.ts']);
  github.pushCommit(issuable, [
    added('a.ts'),
    {path: 'b.ts', patch: '@@ -0,0 +1 @@\n+newer'},
  ]);
  expect((await loader.load('pull')).data).toEqual(['a.ts']);
});
