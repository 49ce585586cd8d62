import {structuredPatch} from 'diff';
import fc from 'fast-check';
import {diffRows} from '../../src/components/review/diff/diffRows';
import {fullThreads} from '../../src/domain/conversation/threads';
import {runsOfLine} from '../../src/domain/review/lineRuns';
import {
  placeOf,
  rangeBetween,
  replacedLines,
} from '../../src/domain/review/place';
import {conversation} from '../../src/stores/conversation/conversation';
import {changes} from '../../src/stores/review/changes';
import {draftComments, newDraftId} from '../../src/stores/review/draftComments';
import {startReview} from './fixtures';

const recipe = fc.record({
  status: fc.constantFrom(
    'modified',
    'modified',
    'renamed',
    'added',
    'removed',
  ),
  lineEnd: fc.constantFrom('\n', '\r\n'),
  oldEndsLine: fc.boolean(),
  newEndsLine: fc.boolean(),
  stretches: fc.array(
    fc.record({
      sides: fc.constantFrom('old new', 'old new', 'old', 'new'),
      length: fc.integer({min: 1, max: 9}),
      start: fc.constantFrom(
        '',
        '  ',
        '\t',
        '+',
        '--',
        '@@ -1 +1 @@',
        '\\ ',
        '/* ',
        '"',
      ),
    }),
    {minLength: 1, maxLength: 8},
  ),
});

/** A file before and after, in which no two lines read the same, and its patch. */
function fileFrom(
  {status, lineEnd, oldEndsLine, newEndsLine, stretches},
  number,
) {
  const all = stretches.flatMap(({sides, length, start}, stretch) =>
    Array.from({length}, (_, n) => ({
      sides,
      text: `${start}let v${stretch} = ${n};`,
    })),
  );
  const linesOn = side =>
    all.filter(({sides}) => sides.includes(side)).map(({text}) => text);
  const LEFT = status === 'added' ? [] : linesOn('old');
  const RIGHT = status === 'removed' ? [] : linesOn('new');
  const textOf = (lines, endsLine) =>
    lines.join(lineEnd) + (endsLine && lines.length ? lineEnd : '');
  const patch = structuredPatch(
    '',
    '',
    textOf(LEFT, oldEndsLine),
    textOf(RIGHT, newEndsLine),
    '',
    '',
    {context: 3},
  )
    .hunks.flatMap(({oldStart, oldLines, newStart, newLines, lines}) => [
      `@@ -${oldLines && oldStart},${oldLines} +${newLines && newStart},${newLines} @@`,
      ...lines,
    ])
    .join('\n');
  const previousPath = status === 'renamed' ? `old/${number}.ts` : undefined;
  return {
    LEFT,
    RIGHT,
    seed: {path: `src/${number}.ts`, previousPath, status, patch},
  };
}

const FILES = fc
  .sample(recipe, {seed: 16, numRuns: 150})
  .map(fileFrom)
  .filter(({seed}) => seed.patch);

const rowsOf = (files, state) =>
  diffRows({
    files,
    commit: '',
    notes: [],
    isSplit: false,
    isFolded: () => false,
    opened: new Map(),
    ...state,
  });
const linesIn = row =>
  [row.line, row.left, row.right].filter(line => line && line.kind !== 'note');

test('in any patch, a comment lands on the tapped lines and side, and comes back under them', async () => {
  const review = await startReview({files: FILES.map(({seed}) => seed)});
  const {phone, account, pull} = review;
  const {commit, files} = (await phone.open(changes, pull.id)).data;
  const dice = fc.sample(fc.nat(999), {seed: 16, numRuns: files.length * 4});
  const taps = new Map();
  for (const [index, file] of files.entries()) {
    for (const isSplit of [false, true]) {
      const lines = rowsOf([file], {isSplit}).flatMap(linesIn);
      const at = dice.pop() % lines.length;
      const other = lines[at + (dice.pop() % 7) - 3] ?? lines[at];
      const ends = [
        lines[at],
        rangeBetween(file, lines[at], other) ? other : lines[at],
      ];
      const text = `Tap ${taps.size}`;
      taps.set(text, {ends, truth: FILES[index]});
      const place = placeOf(rangeBetween(file, ...ends), commit);
      await draftComments
        .at(account, newDraftId(account, pull.id))
        .keep({place, text, isAdded: true});
    }
  }

  expect(await review.send('commented')).toMatchObject({ok: true});
  expect(pull.threads).toHaveLength(taps.size);
  for (const {
    path,
    side,
    line,
    startSide,
    startLine,
    comments,
  } of pull.threads) {
    const {ends, truth} = taps.get(comments[0].body);
    const landed = [
      startLine ? [startSide, startLine] : [side, line],
      [side, line],
    ].map(([on, number]) => `${on} ${truth[on][number - 1]}`);
    const tapped = ends.map(
      ({kind, text}) => `${kind === 'removed' ? 'LEFT' : 'RIGHT'} ${text}`,
    );
    expect([path, ...landed.sort()]).toEqual([
      truth.seed.path,
      ...tapped.sort(),
    ]);
  }

  const threads = fullThreads(
    (await phone.loader(conversation, pull.id).load('pull')).data,
  );
  const notes = threads.map(full => ({
    type: 'thread',
    key: full.thread.id,
    ...full,
  }));
  for (const isSplit of [false, true]) {
    let above = [];
    for (const row of rowsOf(files, {commit, notes, isSplit})) {
      if (row.type !== 'thread') {
        above = linesIn(row);
        continue;
      }
      const {ends, truth} = taps.get(row.comments[0].body);
      const {line, start = {line}} = row.thread;
      expect(ends.some(end => above.includes(end))).toBe(true);
      expect(replacedLines(row.thread)).toEqual(
        ends.some(({kind}) => kind === 'removed')
          ? undefined
          : truth.RIGHT.slice(start.line - 1, line),
      );
    }
  }
});

test('with every gap open, a diff reads as both whole files, and only the patch’s lines take comments', () => {
  for (const {LEFT, RIGHT, seed: file} of FILES) {
    const own = rowsOf([file]).flatMap(linesIn);
    const opened = new Map([
      [file.path, {lines: RIGHT, reaches: Array(20).fill(100)}],
    ]);
    const lines = rowsOf([file], {opened}).flatMap(linesIn);
    const side = number =>
      lines
        .filter(line => line[number])
        .map(line => [line[number] - 1, line.text]);
    expect(side('oldNumber')).toEqual([...LEFT.entries()]);
    expect(side('newNumber')).toEqual([...RIGHT.entries()]);
    expect(lines.filter(line => rangeBetween(file, line))).toEqual(own);
  }
});

test('colours and marks change no line’s text', () => {
  const rows = rowsOf(FILES.map(({seed}) => seed)).filter(({line}) => line);
  expect(
    rows.map(({hunk, line}) =>
      runsOfLine(hunk, line)
        .map(({text}) => text)
        .join(''),
    ),
  ).toEqual(rows.map(({line}) => line.text));
});
