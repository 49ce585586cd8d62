import {textOf} from '../../src/domain/markdown/nodes';
import {parseMarkdown} from '../../src/domain/markdown/parse';
import {all, GITHUB, shownText} from './fixtures';

function startOf(body) {
  const {blocks, hasMore} = parseMarkdown(body, {githubUrl: GITHUB}, 1_000);
  return {texts: blocks.map(textOf), hasMore};
}

test('the start of a body cites a footnote that is defined at its end', () => {
  const {texts, hasMore} = startOf(`a[^n]\n\n${'b\n\n'.repeat(500)}[^n]: Note`);
  expect([texts[0], texts.at(-1), hasMore]).toEqual(['a¹', 'b', true]);
});

test('a long hidden comment holds back no text, unless text shares its line', () => {
  const hidden = `<!-- ${'QUJD'.repeat(5_000)} -->`;
  expect(startOf(`Before\n\n${hidden}\n\nAfter`)).toEqual({
    texts: ['Before', 'After'],
    hasMore: false,
  });
  expect(startOf(`<!-- a -->${'b '.repeat(900)}<!-- c -->`).hasMore).toBe(true);
});

test('one long line of links or images keeps each whole', () => {
  const lineOf = markup => Array(200).fill(markup).join(' ');
  const links = lineOf('[the long name](https://example.test/a),');
  const images = lineOf('<img src="https://example.test/a.png" alt="a b c">');
  expect(shownText(links)).toBe(lineOf('the long name,'));
  expect(all('picture', images)).toHaveLength(200);
});
