import {SECOND} from '../../dev/github/world/time';
import {positionFor, slotsFor} from '../../src/domain/projectItem/slots';
import {setAssignees} from '../../src/stores/content/listEdits';
import {setItemField} from '../../src/stores/projectItem/fieldEdits';
import {moveEntry} from '../../src/stores/projectItem/itemMoves';
import {finish, pass} from '../faults/simulation/time';
import {HINGE, openShed} from './fixtures';

const loginsOf = ({content}) => content.assignees.map(({login}) => login);

test('a move and straight back ends where it began', async () => {
  const {shed, move} = await openShed();

  await finish(
    Promise.all([
      move('Paint the door', 'Done'),
      move('Paint the door', 'Doing'),
    ]),
  );

  expect(shed.value('Paint the door')).toBe('Doing');
});

test('a field set and set back ends with the last choice, and shows nothing unconfirmed', async () => {
  const {phone, shed, entry, field, choice} = await openShed();
  const {item} = entry(HINGE);
  const set = name =>
    setItemField(phone.account, {
      item,
      field: field('Phase'),
      value: choice('Phase', name),
    });

  const first = set('Build');
  expect(entry(HINGE).item).toBe(item);
  await finish(Promise.all([first, set('Plan')]));

  expect(shed.value(HINGE, 'Phase')).toBe('Plan');
});

test('handing an issue on twice by moves leaves only the last person', async () => {
  const {shed, move} = await openShed();

  await finish(
    Promise.all(['ravi', 'jonas'].map(to => move('Ask mira', to, 'assignee'))),
  );

  expect(loginsOf(shed.item('Ask mira'))).toEqual(['jonas']);
});

test.each(['Ask mira', HINGE])(
  'picking one assignee after another for “%s” leaves only the last',
  async title => {
    const {github, phone, shed, entry} = await openShed();
    const assign = login =>
      setAssignees(phone.account, entry(title).content, [github.user(login)]);

    await finish(Promise.all([assign('ravi'), assign('jonas')]));

    expect(loginsOf(shed.item(title))).toEqual(['jonas']);
  },
);

test('Down twice moves an item two places', async () => {
  const {phone, shed, entry, askedView} = await openShed();
  function down() {
    const view = askedView();
    const slots = slotsFor(entry(HINGE), view.groups[0].entries, view);
    const position = positionFor(slots, slots.natural + 1);
    return moveEntry(phone.account, entry(HINGE), {position});
  }

  await finish(Promise.all([down(), down()]));

  expect(shed.titlesIn('Todo').indexOf(HINGE)).toBe(2);
});

test('the status that the app still shows is written, since GitHub may hold another', async () => {
  const {github, shed, move} = await openShed();
  github.setValue(shed.item(HINGE), 'Status', 'Done');

  await finish(move(HINGE, 'Todo'));

  expect(shed.value(HINGE)).toBe('Todo');
});

test('a multi-select keeps what a colleague added and removed while its sheet was open', async () => {
  const {github, phone, shed, entry, field, choice} = await openShed();
  github.setValue(shed.item(HINGE), 'Tools', ['Hoe']);

  await finish(
    setItemField(phone.account, {
      item: entry(HINGE).item,
      field: field('Tools'),
      base: {value: choice('Tools', 'Saw')},
      value: choice('Tools', 'Saw', 'Rake'),
    }),
  );

  expect(shed.value(HINGE, 'Tools').sort()).toEqual(['Hoe', 'Rake']);
});

test('a lagging refresh that overtakes the read before a merge hides no colleague’s option', async () => {
  const {github, network, phone, shed, entry, field, choice, refresh} =
    await openShed({listLag: Infinity});
  github.setValue(shed.item(HINGE), 'Tools', ['Hoe']);
  network.fateOf = ({data}) =>
    data.includes('query Hydrate') && {downMs: 3 * SECOND};

  const saving = setItemField(phone.account, {
    item: entry(HINGE).item,
    field: field('Tools'),
    base: {},
    value: choice('Tools', 'Rake'),
  });
  await pass(100);
  await refresh();
  await finish(saving);

  expect(shed.value(HINGE, 'Tools').sort()).toEqual(['Hoe', 'Rake']);
});

test('a write still on its way when the connection broke doesn’t land on top of the next', async () => {
  const {network, shed, move} = await openShed();
  const fates = [{upMs: 8 * SECOND, cutMs: 100}];
  network.fateOf = ({data}) => data.includes('mutation') && fates.pop();

  await finish(move(HINGE, 'Done'));
  await finish(move(HINGE, 'Doing'));
  await pass(20 * SECOND);

  expect(shed.value(HINGE)).toBe('Doing');
});
