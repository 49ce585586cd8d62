import {
  inEarlierOrder,
  inNewOrder,
  listedItemsOf,
} from '../../src/domain/navigation/stepping';

const listOf = keys => [...keys].map(key => ({key, contentId: key}));

test.each([
  ['an edit moves the open item', 'abcd', 'acdb', 'b', 'abcd'],
  ['an edit takes it out of the view', 'abcd', 'acd', 'b', 'abcd'],
  ['it has been left behind since', 'abcd', 'acd', 'c', 'acd'],
  ['a colleague archives the next one', 'abcd', 'abd', 'b', 'abd'],
  ['more items arrive', 'bd', 'abcde', 'b', 'abcde'],
  ['the list closes', 'abc', '', 'b', 'b'],
  ['the list comes back', 'b', 'abc', 'b', 'abc'],
])('the order when %s', (_, earlier, present, openKey, expected) => {
  expect(inEarlierOrder(listOf(earlier), listOf(present), openKey)).toEqual(
    listOf(expected),
  );
});

test.each([
  ['has the open item', 'dcba', 'dcba'],
  ['lacks it', 'dc', 'bdc'],
])('the order of a rearranged list that %s', (_, present, expected) => {
  expect(inNewOrder(listOf('abcd'), listOf(present), 'b')).toEqual(
    listOf(expected),
  );
});

test('a draft that became an issue keeps its place under its new id', () => {
  const issue = {key: 'a', contentId: 'issue'};
  expect(inEarlierOrder(listOf('ab'), [...listOf('b'), issue], 'a')).toEqual([
    issue,
    ...listOf('b'),
  ]);
});

test('an item in two groups is one stop, and a hidden item is none', () => {
  const entry = id => ({item: {id}, content: {id}});
  const groups = [
    {entries: [entry('a'), {item: {id: 'hidden'}}]},
    {entries: [entry('b'), entry('a')]},
  ];
  expect(listedItemsOf(groups)).toEqual(listOf('ab'));
});
