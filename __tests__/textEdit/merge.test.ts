import {compareTexts} from '../../src/domain/textEdit/comparison';
import {
  mergeEdit,
  rebaseEdit,
  TextConflict,
} from '../../src/domain/textEdit/merge';

const merge = (base, mine, theirs) =>
  mergeEdit({base: {body: base}, edited: {body: mine}}, {body: theirs}).body;

const KIT = '- [ ] saw\n- [ ] drill';
const TICKED = '- [ ] saw\r\n- [x] drill';

test.each([
  ['more text', `Kit\n\n${KIT}`, 'Kit\n\n- [ ] saw\n- [x] drill'],
  ['a new task', `- [ ] axe\n${KIT}`, '- [ ] axe\n- [ ] saw\n- [x] drill'],
  ['the task moved', '- [ ] drill\n- [ ] saw', '- [x] drill\n- [ ] saw'],
  [
    'the task reworded',
    '- [ ] saw\n- [ ] big drill',
    '- [ ] saw\n- [x] big drill',
  ],
  ['the task deleted', '- [ ] saw', '- [ ] saw'],
  ['another tick', '- [x] saw\n- [ ] drill', '- [x] saw\n- [x] drill'],
])('a tick made since an edit began is merged with %s', (_, mine, merged) => {
  expect(merge(KIT, mine, TICKED)).toBe(merged);
});

test.each([
  ['it came with other changes', `Kit\n\n${KIT}`, `${TICKED}\n- [ ] axe`],
  ['its task was split in two', '- [ ] saw\n- [ ] bits\n- [ ] brace', TICKED],
])('a tick is a conflict if %s', (_, mine, theirs) => {
  expect(() => merge(KIT, mine, theirs)).toThrow(TextConflict);
});

test('overwriting keeps what others did to the part that wasn’t edited', () => {
  const theirs = {title: 'Their title', body: 'Their body'};
  const edit = {
    base: {title: 'Title', body: 'Body'},
    edited: {title: 'Title', body: 'My body'},
  };
  expect(mergeEdit(rebaseEdit(edit, new TextConflict(theirs)), theirs)).toEqual(
    {
      title: 'Their title',
      body: 'My body',
    },
  );
});

const compared = (theirs, mine) =>
  compareTexts(theirs, mine).map(
    ({side, spans}) =>
      `${side}: ${spans.map(({text, isMarked}) => (isMarked ? `[${text}]` : text)).join('')}`,
  );

test('a comparison marks the words that differ, and shortens what both have', () => {
  expect(
    compared(
      'a\r\nb\r\nc\r\nd\r\nShip on Monday\r\ne\r\nTheir note',
      'a\nb\nc\nd\nShip on Friday\ne',
    ),
  ).toEqual([
    'both: a\n…\nd',
    'theirs: Ship on [Monday]',
    'mine: Ship on [Friday]',
    'both: e',
    'theirs: Their note',
  ]);
});

test('texts with little in common are shown whole', () => {
  const [theirs, mine] = ['a', 'b'].map(letter =>
    Array.from({length: 5_000}, (_, line) => letter + line).join('\n'),
  );
  expect(compared(theirs, mine)).toEqual([
    `theirs: ${theirs}`,
    `mine: ${mine}`,
  ]);
});
