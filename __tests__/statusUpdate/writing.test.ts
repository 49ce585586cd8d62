import {conflictOf, rebaseEdit} from '../../src/domain/textEdit/merge';
import {loaderOf} from '../../src/stores/resource';
import {postUpdate} from '../../src/stores/statusUpdate/postUpdate';
import {statusUpdates} from '../../src/stores/statusUpdate/statusUpdates';
import {
  unsavedUpdateEdits,
  unsentUpdates,
} from '../../src/stores/statusUpdate/unsentUpdates';
import {
  removeUpdate,
  saveUpdateEdit,
} from '../../src/stores/statusUpdate/updateEdits';
import {openShed} from '../edit/fixtures';
import {finish, pass} from '../faults/simulation/time';
import {isWrite} from '../support/requests';

const TEXT = {
  status: 'On track',
  startDate: '',
  targetDate: '2030-04-01',
  body: 'The roof is on.',
};

async function setUp() {
  const stage = await openShed();
  const {
    phone,
    shed: {project},
  } = stage;
  const load = async () =>
    (
      await finish(
        loaderOf(phone.account, statusUpdates, project.id).load('pull'),
      )
    ).data;
  await load();
  return {
    ...stage,
    project,
    load,
    post: (text = TEXT) => postUpdate(phone.account, project.id, text),
    edit: edit =>
      finish(
        saveUpdateEdit(
          phone.account,
          project.id,
          project.statusUpdates[0].id,
          edit,
        ),
      ),
    unsent: () => unsentUpdates.at(phone.account, project.id),
    bodies: () => project.statusUpdates.map(({body}) => body),
    shown: () =>
      phone.data(statusUpdates, project.id).updates.map(({text}) => text),
  };
}

test('a double tap and a lost reply post once', async () => {
  const {github, post, bodies, shown, unsent} = await setUp();
  github.fail(isWrite, 'drop', {afterApplying: true});
  expect(await finish(Promise.all([post(), post()]))).toMatchObject([
    {ok: true},
    {ok: true},
  ]);
  expect(bodies()).toEqual([TEXT.body]);
  expect(shown()).toEqual([TEXT]);
  expect(unsent().get()).toBeUndefined();
});

test('an earlier update with the same words isn’t taken for one that was lost', async () => {
  const {github, post, bodies, unsent} = await setUp();
  await finish(post());
  github.fail(isWrite, 'drop');
  expect((await finish(post())).ok).toBe(false);
  expect(unsent().get().text).toEqual(TEXT);
  await finish(post());
  expect(bodies()).toHaveLength(2);
});

test.each([
  ['more words', TEXT.body, {body: `${TEXT.body} So is the door.`}],
  ['words where it had none', '', {body: TEXT.body}],
  ['another status', TEXT.body, {body: TEXT.body, status: 'AT_RISK'}],
])(
  'an update from elsewhere with %s isn’t taken for one that was lost',
  async (_, body, elsewhere) => {
    const {github, project, post, bodies} = await setUp();
    github.fail(isWrite, 'drop');
    expect((await finish(post({...TEXT, body}))).ok).toBe(false);
    github.addStatusUpdate(project, {
      status: 'ON_TRACK',
      targetDate: TEXT.targetDate,
      ...elsewhere,
    });

    expect((await finish(post({...TEXT, body}))).ok).toBe(true);

    expect(bodies().map(text => text ?? '')).toEqual([elsewhere.body, body]);
  },
);

async function setUpAfterCut() {
  const stage = await setUp();
  const {phone, post, cutAfterWrite, unsent} = stage;
  const retyped = {...TEXT, body: 'The roof leaks.'};
  expect((await cutAfterWrite(post())).ok).toBe(false);
  await finish(unsent().keep({...unsent().get(), text: retyped}));
  await finish(phone.relaunch());
  await finish(phone.whenLoaded());
  phone.setOnline(true);
  return {...stage, retyped};
}

test('after a cut and a relaunch, saving other words changes the update that arrived', async () => {
  const {post, bodies, retyped, unsent, phone} = await setUpAfterCut();
  expect((await finish(post(retyped))).ok).toBe(true);
  await pass(60_000);
  expect(bodies()).toEqual([retyped.body]);
  expect(unsent().get()).toBeUndefined();
  expect(unsavedUpdateEdits.list(phone.account)).toEqual([]);
});

test('reading the list finds the update that arrived, and keeps later words as an edit of it', async () => {
  const {load, retyped, unsent, phone} = await setUpAfterCut();
  const {updates} = await load();
  expect(unsent().get()).toBeUndefined();
  expect(unsavedUpdateEdits.list(phone.account)).toEqual([
    {id: updates[0].id, value: {base: TEXT, edited: retyped}},
  ]);
});

describe('when a colleague has added to an update whose reply was lost', () => {
  const THEIRS = `${TEXT.body} The door is next.`;

  async function addTo(github, project) {
    await pass(1_000);
    github.editStatusUpdate(project.statusUpdates[0], {body: THEIRS});
  }

  test('it is not posted again, and their words stay', async () => {
    const {github, project, phone, post, cutAfterWrite, bodies, unsent} =
      await setUp();
    await cutAfterWrite(post());
    await finish(phone.relaunch());
    await finish(phone.whenLoaded());
    await addTo(github, project);
    phone.setOnline(true);

    expect((await finish(post())).ok).toBe(true);

    expect([bodies(), unsent().get()]).toEqual([[THEIRS], undefined]);
  });

  test('nor is one that had only a status', async () => {
    const {github, project, phone, post, cutAfterWrite, bodies} = await setUp();
    const wordless = {...TEXT, body: ''};
    await cutAfterWrite(post(wordless));
    await addTo(github, project);
    phone.setOnline(true);

    expect((await finish(post(wordless))).ok).toBe(true);

    expect(bodies()).toEqual([THEIRS]);
  });

  test('words typed since then ask before they replace theirs', async () => {
    const {github, project, post, bodies, retyped} = await setUpAfterCut();
    await addTo(github, project);

    const {failure} = await finish(post(retyped));

    expect(conflictOf(failure).theirs.body).toBe(THEIRS);
    expect(bodies()).toEqual([THEIRS]);
  });
});

test('an edit keeps a colleague’s change to another part, and asks about the same part', async () => {
  const {github, project, post, edit} = await setUp();
  await finish(post());
  const [held] = project.statusUpdates;
  github.editStatusUpdate(held, {body: 'Theirs'});
  await edit({
    base: TEXT,
    edited: {...TEXT, status: 'At risk', targetDate: ''},
  });
  expect(held).toMatchObject({
    body: 'Theirs',
    status: 'AT_RISK',
    targetDate: null,
  });

  const mine = {base: TEXT, edited: {...TEXT, body: 'Mine'}};
  const conflict = conflictOf((await edit(mine)).failure);
  expect([conflict.theirs.body, held.body]).toEqual(['Theirs', 'Theirs']);
  await edit(rebaseEdit(mine, conflict));
  expect(held).toMatchObject({
    body: 'Mine',
    status: 'AT_RISK',
    targetDate: null,
  });
});

test('a deletion survives a lost reply', async () => {
  const {github, phone, project, post, bodies, shown} = await setUp();
  const {value} = await finish(post());
  github.fail(isWrite, 'drop', {afterApplying: true});
  expect(
    (await finish(removeUpdate(phone.account, project.id, value.id))).ok,
  ).toBe(true);
  expect([bodies(), shown()]).toEqual([[], []]);
});

test('a refusal keeps the text', async () => {
  const {project, post, unsent} = await setUp();
  project.roles.mira = 'READ';
  expect((await finish(post())).failure.kind).toBe('forbidden');
  expect(unsent().get()).toEqual({text: TEXT});
});

test('a server without status updates says so', async () => {
  const {github, load} = await setUp();
  github.settings.absentFromSchema = [
    'ProjectV2.statusUpdates',
    'ProjectV2StatusUpdate',
  ];
  expect(await load()).toEqual({updates: [], isUnsupported: true});
});
