import {DEFAULT_DISPLAY} from '../../src/domain/preferences';
import {EMPTY_FILTER} from '../../src/domain/projectView/viewConfig';
import {useViewStates} from '../../src/stores/projectView/viewStateStore';
import {signedIn} from '../support/app';
import {preferencesOf, preferencesOn} from '../support/preferences';

const BUGS = {
  name: 'Bugs',
  scope: {kind: 'project', projectId: 'orbit'},
  layout: {wide: 'list'},
  filter: {
    ...EMPTY_FILTER,
    query: 'crash',
    types: ['issue'],
    status: [{id: 'todo', name: 'Todo'}],
    iteration: [{keyword: 'current', name: 'Current'}],
  },
  grouping: {by: 'field', field: {id: 'phase', name: 'Phase'}},
  sort: [{by: 'updated', direction: 'desc'}],
  swimlanes: {by: 'assignee'},
  shownFields: [{by: 'label'}, {by: 'field', field: {name: 'Cost'}}],
  dateFields: {start: {name: 'Lap'}, target: {name: 'Due'}},
};

async function usedPhone() {
  const phone = await signedIn({sample: false});
  const {saveView, setFollowed, setDisplay} = await preferencesOf(phone);
  await saveView(BUGS);
  await saveView({...BUGS, name: 'Chores'});
  await setFollowed('orbit', true);
  await setDisplay('density', 'compact');
  await setDisplay('showClosed', false);
  await useViewStates
    .of(phone.account)
    .getState()
    .chooseLayout(BUGS.scope, {narrow: 'board'});
  const disk = phone.device.keyValueStore;
  const keyHolding = text =>
    [...disk.values].find(([, value]) => value.includes(text))[0];
  return {phone, disk, keyHolding};
}

test('preferences come back whole after signing out and relaunching', async () => {
  const {phone} = await usedPhone();
  await phone.session().signOut();
  const relaunched = await phone.relaunch();
  await relaunched.signIn();

  expect(await preferencesOf(relaunched)).toMatchObject({
    savedViews: [BUGS, {name: 'Chores'}],
    followed: [{projectId: 'orbit'}],
    display: {...DEFAULT_DISPLAY, density: 'compact', showClosed: false},
    layouts: {orbit: {narrow: 'board'}},
    failure: undefined,
  });
});

test('a second account shares the display settings, and neither sees nor changes the first one’s follows and views', async () => {
  const {phone} = await usedPhone();
  phone.github.addUser('ravi');
  await phone.signIn({login: 'ravi'});

  const second = await preferencesOf(phone);
  expect(second).toMatchObject({
    savedViews: [],
    followed: [],
    display: {density: 'compact'},
  });
  await second.setFollowed('orbit', true);
  await second.setFollowed('orbit', false);

  await phone.signIn();
  expect(await preferencesOf(phone)).toMatchObject({
    savedViews: [BUGS, {name: 'Chores'}],
    followed: [{projectId: 'orbit'}],
  });
});

test('changes made in a rush, before the first read has ended, all count in order', async () => {
  const phone = await (await usedPhone()).phone.relaunch();
  const {setFollowed} = preferencesOn(phone);
  await Promise.all([
    setFollowed('a', true),
    setFollowed('b', true),
    setFollowed('a', false),
  ]);

  const followed = [{projectId: 'orbit'}, {projectId: 'b'}];
  expect(await preferencesOf(phone)).toMatchObject({followed});
  const stored = (await preferencesOf(await phone.relaunch())).followed;
  expect(stored.map(({projectId}) => projectId).sort()).toEqual(['b', 'orbit']);
});

test.each([
  ['   ', false],
  ['x'.repeat(41), false],
  [` ${'x'.repeat(40)} `, true],
  ['🐞'.repeat(40), true],
])('whether %j can name a view: %s', async (name, ok) => {
  const {saveView} = await preferencesOf(await signedIn({sample: false}));
  expect(await saveView({...BUGS, name})).toMatchObject({ok});
});

test.each([
  '{"version":1,"val',
  '{"version":1,"value":{"name":7,"density":7}}',
])('an entry damaged to %s costs no other, and is set aside', async damaged => {
  const {phone, disk, keyHolding} = await usedPhone();
  disk.values.set(keyHolding('Bugs'), damaged);
  disk.values.set(keyHolding('compact'), damaged);

  const relaunched = await phone.relaunch();
  const preferences = await preferencesOf(relaunched);
  expect(preferences).toMatchObject({
    savedViews: [{name: 'Chores'}],
    display: {density: 'comfortable', showClosed: false},
  });
  expect(relaunched.toasts()).toEqual([expect.stringContaining('damaged')]);
  expect(await preferences.setDisplay('density', 'compact')).toMatchObject({
    ok: true,
  });
  expect([...disk.values.values()].filter(it => it === damaged)).toHaveLength(
    2,
  );
});

test('an entry from a newer version is never replaced', async () => {
  const {phone, disk, keyHolding} = await usedPhone();
  const key = keyHolding('compact');
  const newer = '{"version":2,"value":{"density":"roomy"}}';
  disk.values.set(key, newer);

  const {setDisplay} = await preferencesOf(await phone.relaunch());
  const {failure} = await setDisplay('density', 'compact');
  expect(failure.message).toContain('newer version');
  expect(disk.values.get(key)).toBe(newer);
});

test.each(['getAllKeys', 'getItem'])(
  'nothing is overwritten while %s fails',
  async broken => {
    const {phone, disk} = await usedPhone();
    const relaunched = await phone.relaunch();
    const before = new Map(disk.values);
    disk.fault = method => method === broken;

    const {setDisplay} = await preferencesOf(relaunched);
    expect(await setDisplay('density', 'comfortable')).toMatchObject({
      ok: false,
    });
    expect(disk.values).toEqual(before);

    disk.fault = undefined;
    expect(await setDisplay('density', 'comfortable')).toMatchObject({
      ok: true,
    });
    expect((await preferencesOf(relaunched)).savedViews).toHaveLength(2);
  },
);

test('a failed write is reported, and shows nothing that wasn’t kept', async () => {
  const {phone, disk} = await usedPhone();
  disk.fault = method => method === 'setItem';
  await (await preferencesOf(phone)).saveView({...BUGS, name: 'Lost'});

  expect(phone.toasts()).toEqual([
    expect.stringContaining('couldn’t be saved'),
  ]);
  expect((await preferencesOf(phone)).savedViews).toHaveLength(2);
});

test('a deleted view comes back under another name if its own was reused', async () => {
  const phone = await signedIn({sample: false});
  const {saveView, deleteView} = await preferencesOf(phone);
  const {value: first} = await saveView(BUGS);
  await deleteView(first.id);
  await saveView(BUGS);
  await saveView({...BUGS, scope: {kind: 'followed'}});

  await saveView(first);

  const {savedViews} = await preferencesOf(phone);
  expect(savedViews.map(({name}) => name)).toEqual([
    'Bugs',
    'Bugs',
    'Bugs (2)',
  ]);
});
