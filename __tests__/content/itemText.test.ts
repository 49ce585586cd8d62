import {
  bodyProblem,
  cleanTitle,
  isSameBody,
  titleProblem,
} from '../../src/domain/content/itemText';

test.each([
  ['a', undefined],
  [` ${'a'.repeat(256)} `, undefined],
  ['🧰'.repeat(256), undefined],
  [' \u00a0\n', 'A title is required.'],
  ['\u200b \u2060', 'A title is required.'],
  ['a'.repeat(258), 'A title can have 256 characters. This has 2 more.'],
])('title %# gives %s', (title, problem) => {
  expect(titleProblem(title)).toBe(problem);
});

test('a pasted title becomes one line', () => {
  expect(cleanTitle(' Oil \r\n\r\n the hinge\n')).toBe('Oil the hinge');
});

test('a body may be empty, and has GitHub’s limit', () => {
  expect([bodyProblem(''), bodyProblem('a'.repeat(65_536))]).toEqual([
    undefined,
    undefined,
  ]);
  expect(bodyProblem('a'.repeat(65_537))).toMatch('65,536');
});

test('changed line endings are no edit', () => {
  expect(isSameBody('a\r\nb', 'a\nb')).toBe(true);
});
