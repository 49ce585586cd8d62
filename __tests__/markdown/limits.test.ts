import {textOf} from '../../src/domain/markdown/nodes';
import {
  parseIfShort,
  parseMarkdown,
  readMarkdown,
} from '../../src/domain/markdown/parse';
import {toggleTask} from '../../src/domain/markdown/tasks';
import {runInSlices} from '../../src/domain/slices';
import {all, flatten, GITHUB, read, shownText} from './fixtures';

const origin = {githubUrl: GITHUB};

describe('a body with too many blocks', () => {
  test.each([
    ['list items', '- a\n'.repeat(16_000), 16_000],
    ['table cells', `b|c\n-|-\n${'a|a\n'.repeat(16_000)}`, 32_000],
    ['quoted lines', `> > a\n${'a\n'.repeat(29_999)}`, 30_000],
    ['items in a note', `[^n]:\n${'    - b\n'.repeat(8_000)}\na`, 1],
  ])('of %s ends in plain text, and loses none', (_, body, count) => {
    const blocks = read(body);
    expect(blocks.at(-1).type).toBe('code');
    expect(blocks.map(textOf).join('').match(/a/g)).toHaveLength(count);
  });

  test('still has boxes that tick their own line', () => {
    const body = '- [ ] a\n'.repeat(8_000);
    const entries = all('entry', body).filter(({task}) => task);
    expect(entries.length).toBeGreaterThan(1_500);
    expect(toggleTask(body, entries[1_500].task).indexOf('- [x]')).toBe(12_000);
  });
});

describe('a long paragraph', () => {
  test('keeps its lines, marks and references to its end', () => {
    const body = 'A **bold** step, see #7\n'.repeat(1_000);
    const spans = all('span', body);
    expect(spans.filter(({marks}) => marks.bold)).toHaveLength(1_000);
    expect(spans.filter(({marks}) => marks.link)).toHaveLength(1_000);
    expect(shownText(body)).toBe(body.replaceAll('**', '').trim());
  });

  test('keeps a link whose address is 10,000 characters', () => {
    const url = `https://example.test/#${'aB_-9'.repeat(2_000)}`;
    expect(all('span', `[Try it](${url})`)).toMatchObject([
      {content: 'Try it', marks: {link: {url}}},
    ]);
  });
});

test('footnotes are numbered as they are cited, however far apart', () => {
  const body = `a[^y]\n\n${'filler\n\n'.repeat(500)}b[^x][^y][^none]\n\n[^x]: X[^z]\n[^y]: Y\n[^z]: Z\n[^w]: W`;
  expect(shownText(body).replaceAll('filler\n', '')).toBe(
    'a¹\nb²¹[^none]\n\nY\nX³\nZ',
  );
});

test('only a short body is read at once', () => {
  const short = '[a][b]\n\n[b]: https://example.test';
  const wide = `${'|a'.repeat(200)}\n${'|-'.repeat(200)}\n${'a\n'.repeat(200)}`;
  expect(parseIfShort(short, origin)).toEqual(parseMarkdown(short, origin));
  expect(parseIfShort('a'.repeat(5_000), origin)).toBeUndefined();
  expect(parseIfShort(wide, origin)).toBeUndefined();
});

test.each([
  ['list', '> - **a** b\n'.repeat(500)],
  ['table', `a|b\n-|-\n${'c|d\n'.repeat(500)}`],
])('a %s keeps its keys as more of it is read', (_, body) => {
  const keysOf = ({blocks}) =>
    flatten(blocks)
      .slice(0, 50)
      .map(({key}) => key);
  expect(keysOf(parseMarkdown(body, origin, 1_000))).toEqual(
    keysOf(parseMarkdown(body, origin)),
  );
});

test('reading in slices gives the same blocks, unless it is cancelled', async () => {
  const body = '- [a](https://example.test) &amp; `b`\n'.repeat(1_500);
  const controller = new AbortController();
  const cancelled = runInSlices(readMarkdown(body, origin), controller.signal);
  controller.abort();
  await expect(cancelled).rejects.toThrow('cancelled');
  expect(await runInSlices(readMarkdown(body, origin))).toEqual(
    parseMarkdown(body, origin),
  );
});
