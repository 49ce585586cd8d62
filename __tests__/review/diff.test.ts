import {pathsFoldedAtFirst} from '../../src/domain/review/folding';
import {hunksOf} from '../../src/domain/review/hunks';
import {runsOfLine} from '../../src/domain/review/lineRuns';
import {
  findAgain,
  placeOf,
  rangeBetween,
  withSuggestion,
} from '../../src/domain/review/place';

// Colouring has an allowance of time, which a busy machine would use up.
jest.useFakeTimers();

const fileOf = (...lines) => ({
  path: 'lamp.ts',
  patch: ['@@ -1 +1 @@', ...lines].join('\n'),
});

function runsOf(...lines) {
  const [hunk] = hunksOf(fileOf(...lines));
  return hunk.lines.map(line => runsOfLine(hunk, line));
}
const marksIn = runs => runs.filter(run => run.isChanged).map(({text}) => text);

test('changed words are marked among the colours, unless the whole line is new', () => {
  const [old, next] = runsOf(
    '-const limit = 100;',
    '+const limit = asked ?? 100;',
  );
  expect([marksIn(old), marksIn(next)]).toEqual([[], ['asked ?? ']]);
  expect(next[0]).toEqual({text: 'const', role: 'keyword'});
  expect(
    runsOf('-return wick;', '+throw new Error(soot);').flatMap(marksIn),
  ).toEqual([]);
});

test.each([
  [49, ['b']],
  [50, []],
])('after %i words and spaces each, the marks are %j', (count, marks) => {
  const start = 'a '.repeat(count);
  expect(marksIn(runsOf(`-${start}a`, `+${start}b`)[1])).toEqual(marks);
});

test('a hunk that begins inside a comment is coloured as one, to its end', () => {
  const [inside, , after] = runsOf('  * if lit', '  */', '+if (lit) {}');
  expect(inside).toEqual([{text: ' * if lit', role: 'comment'}]);
  expect(after[0]).toEqual({text: 'if', role: 'keyword'});
});

test('a very long line stays plain, and its neighbours don’t', () => {
  const long = 'if(a){}'.repeat(50);
  const [before, plain, after] = runsOf('+if (a) {}', `+${long}`, '+if (b) {}');
  expect([before[0].role, plain, after[0].role]).toEqual([
    'keyword',
    [{text: long}],
    'keyword',
  ]);
});

test('lock files, generated files and the rest of a huge diff start folded', () => {
  const file = (path, additions = 1) => ({
    path,
    patch: '@@',
    additions,
    deletions: 0,
  });
  const files = [
    file('web/package-lock.json', 9_000),
    file('clock.json'),
    file('api/generated/a.ts'),
    file('big.ts', 7_000),
    file('late.ts'),
  ];
  expect([...pathsFoldedAtFirst(files)]).toEqual([
    'web/package-lock.json',
    'api/generated/a.ts',
    'late.ts',
  ]);
});

test('a suggestion’s fence outlasts one in its lines', () => {
  expect(withSuggestion('So:', ['```js'])).toBe(
    'So:\n\n````suggestion\n```js\n````',
  );
});

test('a place is found again in another commit only where that is certain', () => {
  const file = fileOf('+a', '+b');
  const place = placeOf(rangeBetween(file, ...hunksOf(file)[0].lines), 'one');
  expect(
    placeOf(findAgain(fileOf('+new', '+a', '+b'), place), 'two'),
  ).toMatchObject({start: {line: 2}, line: 3});
  expect(findAgain(fileOf('+a', '+b', '+a', '+b'), place)).toBeUndefined();
  expect(findAgain(fileOf('+a', '+c'), place)).toBeUndefined();
});
