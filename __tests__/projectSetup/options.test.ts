import {
  describeOptionsEdit,
  mergeOptions,
} from '../../src/domain/projectSetup/options';
import {finish} from '../faults/simulation/time';
import {isWrite} from '../support/requests';
import {openFiring} from './fixtures';

/** A letter an option. "b:Bee" is renamed, and "+n" new. */
const optionsOf = text =>
  text.split(' ').map(word => {
    const [id, name = id.replace('+', '')] = word.split(':');
    return {id, name, color: 'GRAY', description: '', isNew: id[0] === '+'};
  });
const editOf = edited => ({
  base: optionsOf('a b c'),
  edited: optionsOf(edited),
});

test.each([
  ['a +n b c', 'a b c x', 'a n b c x'],
  ['a b:Bee c', 'c b a:Ay', 'c Bee Ay'],
  ['c a b', 'a x b c', 'c a x b'],
  ['c b a +n', 'a c', 'c a n'],
])(
  'the edit “%s” meets “%s” on GitHub, and sends “%s”',
  (edited, present, sent) => {
    const merged = mergeOptions(editOf(edited), optionsOf(present));
    expect(merged.map(({name}) => name).join(' ')).toBe(sent);
    expect(merged.flatMap(({id}) => id ?? []).sort()).toEqual(
      optionsOf(present)
        .map(({id}) => id)
        .sort(),
    );
  },
);

test.each([
  ['a b:Bee c', 'a c', 'Someone has deleted “b”.'],
  ['a b c +n', 'a b c x:N', 'There is already an option'],
])(
  'the edit “%s” is refused where GitHub has “%s”',
  (edited, present, message) => {
    expect(() => mergeOptions(editOf(edited), optionsOf(present))).toThrow(
      message,
    );
  },
);

test('the confirmation names each change', () => {
  expect(describeOptionsEdit(editOf('a b c'))).toEqual([]);
  expect(describeOptionsEdit(editOf('b:Bee a c +n'))).toEqual([
    'Rename “b” to “Bee”',
    'Add “n”',
    'Change the order',
  ]);
});

describe.each(['keepsValues', 'dropsValues', 'ignoresIds'])(
  'on a GitHub that %s',
  listReplacement => {
    test.each([
      ['Status', 'Next'],
      ['Tools', expect.arrayContaining(['Next', 'Rake'])],
    ])('%s keeps its descriptions and values', async (name, value) => {
      const {github, held, field, edit, values} = await openFiring({
        listReplacement,
      });
      const [first, second, ...rest] = field(name).options;
      const onGitHub = github.field(held, name);
      onGitHub.options[0].description = 'Written on the web';
      const edited = [
        {...second, color: 'PINK'},
        {...first, name: ' Next '},
        {id: 'new', isNew: true, name: 'Kiln', color: 'RED'},
        ...rest,
      ];
      expect(
        (await finish(edit(name, {base: field(name).options, edited}))).ok,
      ).toBe(true);
      expect(onGitHub.options.slice(0, 3)).toMatchObject([
        {name: second.name, color: 'PINK'},
        {name: 'Next', description: 'Written on the web'},
        {name: 'Kiln', color: 'RED'},
      ]);
      expect(values(name)).toEqual([
        ...Array.from({length: 8}, (_, index) => [value, index < 2]),
        [null, false],
      ]);
    });
  },
);

test('a host that takes no ids for options gets no write', async () => {
  const {github, field, edit} = await openFiring({
    absentFromSchema: ['ProjectV2SingleSelectFieldOptionInput.id'],
  });
  const base = field('Status').options;
  const {failure} = await finish(
    edit('Status', {base, edited: base.toReversed()}),
  );
  expect(failure.message).toMatch(/would clear every item’s value/);
  expect(github.requestsFor(isWrite)).toEqual([]);
});
