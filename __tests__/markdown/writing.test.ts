import fc from 'fast-check';
import {textOf} from '../../src/domain/markdown/nodes';
import {parseMarkdown} from '../../src/domain/markdown/parse';
import {markdownLink} from '../../src/domain/markdown/writing';

const ORIGIN = {githubUrl: 'https://github.test', repository: 'kiln/pots'};
const ADDRESS = 'https://github.test/kiln/pots/issues/7';
const PIECES = [
  ...'\\`*_~^[]()<>&#|!$-+= \n',
  ...['a', '1.', '@ravi', '#12', 'GH-3', ':+1:', '&amp;', '[ ]', '---', '```'],
  ...['<b>', '<!--', 'www.pots.test', 'https://pots.test', '![a](b)', '[^1]'],
];

const spansIn = node =>
  node.type === 'span' ? [node] : node.children.flatMap(spansIn);

test('a title reads back as itself, and links nowhere but to its item', () => {
  const titles = fc
    .array(fc.constantFrom(...PIECES), {maxLength: 8})
    .map(pieces => pieces.join(''))
    .filter(title => title.trim() !== '');
  fc.assert(
    fc.property(titles, fc.constantFrom(ADDRESS, undefined), (title, url) => {
      const {blocks} = parseMarkdown(`- ${markdownLink({title, url})}`, ORIGIN);
      expect(blocks.map(textOf)).toEqual([title.trim().replace(/\s+/g, ' ')]);
      for (const {marks} of spansIn(blocks[0])) {
        expect(marks.link?.url).toBe(url);
      }
    }),
    {seed: 15, numRuns: 1000},
  );
});
