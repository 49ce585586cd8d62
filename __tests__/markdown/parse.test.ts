import fc from 'fast-check';
import {highlight} from '../../src/domain/markdown/highlight';
import {textOf} from '../../src/domain/markdown/nodes';
import {all, flatten, read, shownText} from './fixtures';

// Colouring has an allowance of time, which a busy machine would use up.
jest.useFakeTimers();

test('a template comment is hidden in prose and shown in a fence', () => {
  const body = '<!-- say what broke -->\nLamp flickers';
  expect(shownText(body)).toBe('Lamp flickers');
  expect(shownText('```\n' + body + '\n```')).toBe(body);
});

test('details start closed and hold Markdown', () => {
  const body = '<details><summary>Log</summary>\n\n**Dim**\n\n</details>';
  expect(read(body)).toMatchObject([
    {
      summary: 'Log',
      startsOpen: false,
      body: [{children: [{content: 'Dim', marks: {bold: true}}]}],
    },
  ]);
});

test('an alert loses its marker', () => {
  const body = '> [!WARNING]\n> The kiln is hot';
  expect(read(body)).toMatchObject([{type: 'quote', alert: 'warning'}]);
  expect(shownText(body)).toBe('The kiln is hot');
});

test.each([
  `"quoted" -- it's (c) 1/2... :) +-`,
  'costs $5 or $10',
  'matches ^[a-z]+ at 10:30:15',
  ':constructor: and :no_such_emoji:',
  'a <script>alert(1)</script> and a <textarea> here',
  'one\ntwo',
])('%j is shown as written', body => {
  expect(shownText(body)).toBe(body);
});

test.each([
  [':tada: :+1: `:tada:`', '🎉 👍 :tada:'],
  ['the <table> tag breaks', 'the\ntag breaks'],
  ['<table><caption>Parts</caption><tr><td>wick</table>', 'Parts\nwick'],
  ['H<sub>2</sub>O, x<sup>2</sup>', 'H₂O, x²'],
  ['a<br>b &amp; <blink>c</blink>', 'a\nb & c'],
  ['one\r\ntwo\r\n\r\n<p>\n  three\n  four\n</p>', 'one\ntwo\nthree four'],
  ['Hot[^k] kiln[^k]\n\n[^k]: Very.', 'Hot¹ kiln¹\n\nVery.'],
])('%j reads as %j', (body, text) => {
  expect(shownText(body)).toBe(text);
});

test('marks add up through Markdown and HTML', () => {
  const marks = all('span', '~~*<kbd>Esc</kbd>*~~').map(span => span.marks);
  expect(marks).toEqual([{struck: true, italic: true, code: true, bold: true}]);
});

test('a numbered list counts from its first number', () => {
  expect(all('entry', '9. a\n1. b').map(e => e.marker)).toEqual(['9.', '10.']);
});

test('diagrams and formulas keep their source', () => {
  expect(read('```mermaid\nA-->B\n```\n$$\na_1 * b_1\n$$')).toMatchObject([
    {language: 'mermaid', content: 'A-->B'},
    {language: 'math', content: 'a_1 * b_1'},
  ]);
  expect(all('span', '$a*b*c<d$')).toMatchObject([
    {content: '$a*b*c<d$', marks: {math: true}},
  ]);
});

test('a table keeps its alignment, and its columns line up', () => {
  const body = '| Part | n |\n|---|--:|\n| A long part name | 7 |';
  const [head, row] = all('row', body).map(r => r.children.map(c => c.share));
  expect(head).toEqual(row);
  expect(row[0]).toBeGreaterThan(row[1]);
  expect(all('paragraph', body).at(-1).align).toBe('right');
});

test('cells stay in their columns beside cells that span', () => {
  const [top, middle, bottom] = all(
    'row',
    '<table><tr><td rowspan=2>a<td>b<tr><td>c<tr><td colspan=2>d</table>',
  ).map(row => row.children);
  expect(middle.map(textOf)).toEqual(['', 'c']);
  expect(bottom[0].share).toBe(top[0].share + top[1].share);
});

test('highlighting colours code and changes none of it', () => {
  const code = 'const tag = "<b>&amp;"; // why';
  const runs = highlight(code, 'js');
  expect(runs.map(run => run.text).join('')).toBe(code);
  expect(runs).toContainEqual({text: 'const', role: 'keyword'});
  expect(highlight(code, 'klingon')).toEqual([{text: code}]);
});

test('any mix of syntax is read, and gives each node its own key', () => {
  const piece = fc.constantFrom(
    ...'- |> |\n|\r\n|[ ] |**|`|```|$|$$|[^a]|: |#1|@a|%|\\|//|[|](|)|\0'.split(
      '|',
    ),
    ...'table tr td details summary ul li pre br'.split(' ').map(t => `<${t}>`),
    ...['<a href="', '<img src="', '">', '</td>', '<!--', 'http://', 'x'],
  );
  fc.assert(
    fc.property(fc.array(piece, {maxLength: 40, size: 'max'}), pieces => {
      const keys = flatten(read(pieces.join(''))).map(node => node.key);
      expect(new Set(keys).size).toBe(keys.length);
    }),
    {seed: 7, numRuns: 1000},
  );
});

test.each([
  ['~gone~ and ~~gone too~~', ['gone', 'gone too']],
  ['[~old~](https://example.test)', ['old']],
  ['takes ~5 min to ~10 min', []],
  ['cp ~/a ~/b', []],
  ['an ~uneven~~ pair, and ~~~three~~~', []],
])('%j strikes %j', (body, struck) => {
  const spans = all('span', body).filter(({marks}) => marks.struck);
  expect(spans.map(({content}) => content)).toEqual(struck);
});
