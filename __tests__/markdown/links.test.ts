import {
  imageAddress,
  readRenderedImages,
} from '../../src/domain/markdown/images';
import {textOf} from '../../src/domain/markdown/nodes';
import {parseMarkdown} from '../../src/domain/markdown/parse';
import {finish} from '../../src/domain/slices';
import {all, GITHUB, shownText} from './fixtures';

const linksOf = body =>
  all('span', body)
    .filter(span => span.marks.link)
    .map(span => ({text: span.content, ...span.marks.link}));

test.each([
  ['see #12.', '#12', 'orbit/app'],
  ['(orbit/api#12)', 'orbit/api#12', 'orbit/api'],
  [`${GITHUB}/orbit/app/pull/12`, '#12', 'orbit/app'],
  [`${GITHUB}/orbit/api/issues/12`, 'orbit/api#12', 'orbit/api'],
  ['[that](../pull/12)', 'that', 'orbit/app'],
])('%j refers to an issue', (body, text, repository) => {
  expect(linksOf(body)).toMatchObject([
    {text, target: {kind: 'item', repository, number: 12}},
  ]);
});

test.each([
  ['thanks @mira-k!', `${GITHUB}/mira-k`],
  ['@orbit/core', `${GITHUB}/orgs/orbit/teams/core`],
  ['(https://example.test/a_b#12).', 'https://example.test/a_b#12'],
  ['www.example.test/a, then', 'https://www.example.test/a'],
  ['www.example.com/a_(b)', 'https://www.example.com/a_(b)'],
  ['(at www.example.com/a_(b)).', 'https://www.example.com/a_(b)'],
  ['~~https://example.test/old~~', 'https://example.test/old'],
  ['_https://example.test_', 'https://example.test'],
  ['https://example.test/__init__.py?', 'https://example.test/__init__.py'],
  ['[https://example.test/a]', 'https://example.test/a'],
  ['write to:mira@example.com.', 'mailto:mira@example.com'],
  ['mira@example.com', 'mailto:mira@example.com'],
  ['<a href=" HTTP://example.test/a b">x</a>', 'http://example.test/a%20b'],
])('%j links to %s', (body, url) => {
  expect(linksOf(body).map(link => link.url)).toEqual([url]);
});

test.each([
  '`#12 @mira`',
  'a#12',
  '#12b',
  '#0',
  'setup.py',
  'defaced',
  '20270108',
  '#ff00aa80',
  '0a1b2c3d-4e5f-4a6b-8c7d-9e0f1a2b3c4d',
  'main.3f9c2ab1.js',
  'react@19.3.0',
  'www.a_b.test',
])('%j holds no link', body => {
  expect(linksOf(body)).toEqual([]);
});

test.each([
  '[x](javascript:alert(1))',
  '[x](tel:555)',
  '[x](intent://scan)',
  '[x](file:///etc/hosts)',
  '<a href="data:text/html,hi">x</a>',
  '<a href=" JaVaScRiPt:alert(1)">x</a>',
])('%j keeps its text and opens nothing', body => {
  expect(linksOf(body)).toEqual([]);
  expect(shownText(body)).toBe('x');
});

const HASH = '3f9c2ab1'.repeat(5);

test.each([
  [`Fixed in ${HASH}.`, '3f9c2ab', `orbit/app/commit/${HASH}`],
  ['(3f9c2ab)', '3f9c2ab', 'orbit/app/commit/3f9c2ab'],
  [`orbit/api@${HASH}`, 'orbit/api@3f9c2ab', `orbit/api/commit/${HASH}`],
  [`${GITHUB}/orbit/app/commit/${HASH}`, '3f9c2ab', `orbit/app/commit/${HASH}`],
])('%j links to a commit as %s', (body, text, path) => {
  expect(linksOf(body)).toEqual([{text, url: `${GITHUB}/${path}`}]);
});

test.each([
  ['[x](#steps)\n\n## Steps', 'Steps'],
  ['[x](#whats-new-in-20)\n\n## What’s `new` in 2.0?', 'What’s new in 2.0?'],
  ['[x](#größe)\n\n# Größe', 'Größe'],
  ['[x](#logs-1)\n\n# Logs\n# LOGS', 'LOGS'],
  ['[x](#user-content-End)\n\n<a name="end"></a>\n\n> Bye', 'Bye'],
  ['[x](#deep)\n\n<details>\n\n# Deep\n</details>', 'Deep'],
  ['[x](#-größe_2-हिन्दी)\n\n# 👩‍💻 Größe_2: «हिन्दी»', '👩‍💻 Größe_2: «हिन्दी»'],
  ['x[^why]\n\n[^why]: Because', 'Because'],
])('the link in %j leads to %j', (body, text) => {
  const [{anchor}] = linksOf(body);
  const targets = all('paragraph', body).filter(({anchors}) =>
    anchors?.includes(anchor),
  );
  expect(targets.map(textOf)).toEqual([text]);
});

test('a number alone means nothing in a draft', () => {
  const [paragraph] = parseMarkdown('#12', {githubUrl: GITHUB}).blocks;
  expect(paragraph.children[0].marks).toEqual({});
});

describe('images', () => {
  const CAMO = 'https://camo.githubusercontent.com';
  const SIGNED = 'https://private-user-images.githubusercontent.com/1';
  const ID = '0a1b2c3d-4e5f-4a6b-8c7d-9e0f1a2b3c4d';
  const addresses = (body, html) =>
    all('picture', body).map(picture =>
      imageAddress(picture, finish(readRenderedImages(html)), GITHUB),
    );

  test('from other hosts load through the proxy, also in a table', () => {
    const body =
      'a|b\n-|-\n![old](https://example.test/a.png)|<img alt="new" src="https://example.test/b.png">';
    const html = ['b', 'a']
      .map(
        n =>
          `<img src="${CAMO}/${n}" data-canonical-src="https://example.test/${n}.png">`,
      )
      .join('');
    expect(addresses(body, html)).toEqual([`${CAMO}/a`, `${CAMO}/b`]);
  });

  test('that are attachments load from their signed address', () => {
    const html = `<img src="${SIGNED}/other.png"><img src="${SIGNED}/7-${ID}.png?jwt=a&amp;v=1">`;
    expect(
      addresses(`![](${GITHUB}/user-attachments/assets/${ID})`, html),
    ).toEqual([`${SIGNED}/7-${ID}.png?jwt=a&v=1`]);
  });

  test('that GitHub moved are matched by their place', () => {
    const html = `<img class="emoji" src="${GITHUB}/e.png"><img src="${SIGNED}/b.png">`;
    expect(addresses('![](../blob/main/a.png)', html)).toEqual([
      `${SIGNED}/b.png`,
    ]);
  });

  test('added in the editor never show as the image that stood there', () => {
    const html = `<img src="${SIGNED}/7-${ID}.png">`;
    expect(addresses('![](https://example.test/new.png)', html)).toEqual([
      undefined,
    ]);
  });

  test('that GitHub serves need no rendering', () => {
    const url = 'https://raw.githubusercontent.com/orbit/app/main/a.png';
    expect(addresses(`![](${url})`)).toEqual([url]);
  });

  test.each([
    'https://example.test/a.png',
    '//example.test/a.png',
    'https://githubusercontent.com.example.test/a.png',
    'https://github.com@example.test/a.png',
    'http://raw.githubusercontent.com/a.png',
    'file:///a.png',
  ])('at %s are never requested directly', url => {
    const tag = `<img src="${url}">`;
    expect(addresses(tag)).toEqual([undefined]);
    expect(addresses(tag, tag)).toEqual([undefined]);
  });
});
