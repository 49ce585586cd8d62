import {textOf} from '../../src/domain/markdown/nodes';
import {parseMarkdown} from '../../src/domain/markdown/parse';
import {takePortion} from '../../src/domain/markdown/portion';
import {toggleTask} from '../../src/domain/markdown/tasks';
import {flatten, GITHUB, read, shownText} from './fixtures';

describe('a huge body', () => {
  const depthOf = nodes =>
    Math.max(0, ...nodes.map(n => 1 + depthOf(n.body ?? n.children)));
  const stairs = Array.from({length: 100}, (_, n) => '  '.repeat(n) + '- a');

  test.each([
    ['quotes', '> '.repeat(100) + 'core'],
    ['lists', stairs.join('\n') + ' core'],
    ['HTML', '<blockquote>'.repeat(100) + 'core'],
    ['tables', '<table><tr><td>'.repeat(100) + 'core'],
    ['stray tables', '<table><tr><b>'.repeat(100) + 'core'],
    ['endless HTML', '<b>'.repeat(20_000) + 'core'],
  ])('of nested %s stays shallow and loses no text', (_, body) => {
    const source = `${body}\n\nafter`;
    expect(depthOf(read(source))).toBeLessThan(40);
    expect(shownText(source)).toMatch(/core\s+after/);
  });

  test.each([
    ['list', '- a\n'.repeat(16_000)],
    ['paragraph', '**a** b '.repeat(8_000)],
    ['word', 'a'.repeat(65_536)],
    ['fence', '```\n' + 'line\n'.repeat(13_000)],
    ['table', 'a|b\n-|-\n' + 'c|d\n'.repeat(16_000)],
  ])('that is one %s comes in portions that add up', (_, body) => {
    const blocks = read(body);
    const first = takePortion(blocks, 500);
    expect(first.hasMore).toBe(true);
    expect(flatten(first.blocks).length).toBeLessThan(520);
    expect(textOf(blocks[0]).startsWith(textOf(first.blocks[0]))).toBe(true);
    const whole = takePortion(blocks, 1e6);
    expect(whole.hasMore).toBe(false);
    expect(whole.blocks[0]).toBe(blocks[0]);
  });

  test('of pictures shows some dozens in a portion', () => {
    const blocks = read('![Shot](https://example.test/a.png)\n\n'.repeat(500));
    const shown = flatten(takePortion(blocks, 400).blocks);
    expect(shown.filter(({type}) => type === 'picture')).toHaveLength(45);
  });
});

test('cells span no further than a table’s first 50 columns, and none is lost', () => {
  const row = '<tr><td colspan=50 rowspan=9999>a';
  const [table] = read(`<table>${row.repeat(1_900)}`);
  const [plain] = read(`<table><tr>${'<td>a'.repeat(51)}`);
  expect(table.width).toBe(plain.width);
  expect(textOf(table).match(/a/g)).toHaveLength(1_900);
});

test('list items too deep to indent keep a line each', () => {
  const body = Array.from({length: 11}, (_, n) => `${'  '.repeat(n)}- ${n}`);
  expect(shownText(body.join('\n'))).toMatch(/\n7\n8\n- 9\n- 10$/);
});

describe('reading only the start of a body', () => {
  const startOf = body => parseMarkdown(body, {githubUrl: GITHUB}, 1_000);

  test('still knows the links and tasks that come later', () => {
    const body = `- [ ] saw\n\n[docs][d][^n]\n\n${'filler\n\n'.repeat(500)}- [ ] saw\n\n[d]: https://example.test\n[^n]: Note`;
    const {blocks, hasMore} = startOf(body);
    const nodes = flatten(blocks);
    expect(hasMore).toBe(true);
    expect(textOf(blocks.at(-1))).toBe('filler');
    expect(nodes.find(node => node.content === 'docs').marks.link.url).toBe(
      'https://example.test',
    );
    expect(toggleTask(body, nodes.find(node => node.task).task)).toBe(
      body.replace('[ ]', '[x]'),
    );
  });

  test('cuts one endless paragraph', () => {
    const {blocks, hasMore} = startOf('a'.repeat(65_536));
    expect([textOf(blocks[0]).length, hasMore]).toEqual([1_000, true]);
  });

  test('cuts code that is thick with markup', () => {
    const {blocks, hasMore} = startOf('```\n' + 'a<'.repeat(30_000));
    expect([textOf(blocks[0]).length, hasMore]).toEqual([2_000, true]);
  });

  test('goes past a long log', () => {
    const log = '```\n' + 'line\n'.repeat(10_000) + '```';
    const {blocks, hasMore} = startOf(
      `<details>\n\n${log}\n</details>\n\nIdeas?`,
    );
    expect([textOf(blocks.at(-1)), hasMore]).toEqual(['Ideas?', false]);
  });
});
