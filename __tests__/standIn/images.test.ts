import {start} from './fixtures';

async function render(bodyFor) {
  const {github, read} = await start();
  const issue = github.addIssue('orbit/app', {
    title: 'Pictures',
    body: bodyFor(github),
  });
  const sources = async () =>
    [
      ...(await read(issue, 'bodyHTML')).bodyHTML.matchAll(/ src="([^"]+)"/g),
    ].map(([, source]) => source);
  return {github, sources};
}

const statusOf = async url => (await fetch(url)).status;

test('images from elsewhere are served by the stand-in itself', async () => {
  const {github, sources} = await render(
    () =>
      "![a](https://example.test/a.png) <img src='https://example.test/missing.png'> `![c](https://example.test/c.png)`",
  );
  const urls = await sources();
  expect(urls.map(url => new URL(url).origin)).toEqual([
    github.url,
    github.url,
  ]);
  expect(await Promise.all(urls.map(statusOf))).toEqual([200, 404]);
});

test('badges are SVG, and animations GIF', async () => {
  const {sources} = await render(
    () =>
      '![a](https://example.test/badge/ci) ![b](https://example.test/demo.gif)',
  );
  const replies = await Promise.all((await sources()).map(url => fetch(url)));
  expect(replies.map(({headers}) => headers.get('content-type'))).toEqual([
    'image/svg+xml',
    'image/gif',
  ]);
  expect(await replies[1].text()).toMatch(/^GIF89a/);
});

test('an upload loads only by a signed address, for five minutes', async () => {
  const {github, sources} = await render(
    ({attachmentUrl}) => `![a](${attachmentUrl('0a1b')})`,
  );
  const [signed] = await sources();
  expect(await statusOf(github.attachmentUrl('0a1b'))).toBe(404);
  expect(await statusOf(signed)).toBe(200);
  github.advance(300_000);
  expect(await statusOf(signed)).toBe(404);
  expect(await statusOf((await sources())[0])).toBe(200);
});

test('an avatar is a PNG of the size asked for', async () => {
  const {github, read} = await start();
  const {avatarUrl} = await read(github.viewer, 'avatarUrl(size: 96)');
  const bytes = Buffer.from(await (await fetch(avatarUrl)).arrayBuffer());
  expect([bytes.toString('latin1', 1, 4), bytes.readUInt32BE(16)]).toEqual([
    'PNG',
    96,
  ]);
});
