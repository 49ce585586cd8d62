import {
  complete,
  cursorAfterEdit,
  rankCompletions,
  prefixAt,
} from '../../src/domain/conversation/completion';
import {completions} from '../../src/stores/conversation/completions';
import {signedIn} from '../support/app';

// A bar stands for the cursor.
const prefixIn = typed => prefixAt(typed.replace('|', ''), typed.indexOf('|'));

test.each([
  ['@|', 'ravi', '@ravi |'],
  ['ask @Ra| today', 'ravi', 'ask @ravi |today'],
  ['ask @r|avo', 'ravi', 'ask @ravi |'],
  ['🧰\n(#übel|)', '12', '🧰\n(#12 |)'],
])('in %j, picking %s gives %j', (typed, value, result) => {
  expect(complete(typed.replace('|', ''), prefixIn(typed), value)).toEqual({
    text: result.replace('|', ''),
    cursor: result.indexOf('|'),
  });
});

test.each(['mira@exa|', '# |', '##|', 'page#top|', '|@ra', '@ravi |'])(
  '%j asks for no suggestions',
  typed => {
    expect(prefixIn(typed)).toBeUndefined();
  },
);

test('the cursor follows typing and deleting in the middle of a text', () => {
  expect(cursorAfterEdit('a @ b', 'a @r b')).toBe(4);
  expect(cursorAfterEdit('a @r b', 'a @ b')).toBe(3);
});

test('an exact number comes first, then prefixes, then titles', () => {
  const offers = [
    {value: '7', detail: 'Error 41'},
    {value: '412', detail: 'Stall'},
    {value: '9', detail: 'Other'},
    {value: '41', detail: 'Old'},
    {value: '412', detail: 'Stall'},
  ];
  expect(rankCompletions(offers, '41').map(({value}) => value)).toEqual([
    '41',
    '412',
    '7',
  ]);
});

test('GitHub is asked for people, and for issues by word or number', async () => {
  const phone = await signedIn();
  const valuesFor = async (sign, query) =>
    (
      await phone.open(completions, {repository: 'orbit/app', sign, query})
    ).data.map(({value}) => value);
  expect(await valuesFor('@', 'rav')).toEqual(['ravi']);
  expect(await valuesFor('#', 'stall')).toContain('412');
  expect(await valuesFor('#', '412')).toEqual(['412']);
  expect(await valuesFor('#', '99999')).toEqual([]);
});
