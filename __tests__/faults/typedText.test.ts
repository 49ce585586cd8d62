import {SECOND} from '../../dev/github/world/time';
import {unsentTextsIn} from '../../src/domain/unsentText';
import {createItem, unsavedItems} from '../../src/stores/content/createItem';
import {unsavedEdits} from '../../src/stores/content/unsavedEdits';
import {setStage} from './simulation/stage';
import {finish, pass} from './simulation/time';

test('a keystroke waits for nothing but the disk, also as the app goes to the background', async () => {
  const {phone, device} = await setStage();
  phone.storageMs = () => 5;

  phone.unsent().keep('title', 'Oil');
  phone.unsent().keep('title', 'Oil the hinge');
  device.lifecycle.set(false);
  await pass(11);
  await phone.relaunch();

  expect(phone.unsent().values).toEqual({title: 'Oil the hinge'});
});

test.each([7, 12, 17, 22])(
  'a title that moves from its field to another entry is in one of them, if killed after %i ms',
  async ms => {
    const {phone} = await setStage();
    const {keep} = phone.unsent();
    await finish(keep('field', 'Oil the'));
    phone.storageMs = () => 5;
    keep('field', 'Oil the hing');
    await pass(1);

    keep('field', 'Oil the hinge');
    keep('entered', 'Oil the hinge');
    keep('field', undefined);
    await pass(ms);
    await phone.relaunch();

    expect(Object.values(phone.unsent().values).join()).toMatch('Oil the hing');
  },
);

test('text that the disk refused is stored once the disk works again', async () => {
  const {phone, device} = await setStage();
  device.keyValueStore.fault = name => name === 'setItem';
  await finish(phone.unsent().keep('title', 'Oil the hinge'));

  device.keyValueStore.fault = undefined;
  await pass(5 * SECOND);
  await phone.relaunch();

  expect(phone.unsent().values).toEqual({title: 'Oil the hinge'});
});

test('text that the disk still refuses outlasts signing out and in', async () => {
  const {phone, device} = await setStage();
  device.keyValueStore.fault = (name, key) =>
    name === 'setItem' && key.endsWith('title');
  await finish(phone.unsent().keep('title', 'Oil the hinge'));

  await finish(phone.session().signOut());
  await phone.signIn();

  expect(phone.unsent().values).toEqual({title: 'Oil the hinge'});
});

test('text that fails its schema stays in reach when its field is typed in', async () => {
  const {phone} = await setStage();
  await finish(phone.unsent().keep('edit/I_1', {body: 'An hour’s work'}));
  await phone.relaunch();

  for (const title of ['O', 'Oi', 'Oil']) {
    const base = {title: '', body: ''};
    await finish(
      unsavedEdits.at(phone.account, 'I_1').keep({...base, base, title}),
    );
  }
  await phone.relaunch();

  expect(
    unsentTextsIn(phone.unsent().values)
      .map(({label, text}) => `${label}: ${text}`)
      .sort(),
  ).toEqual(['Edit: Oil', 'Recovered text: An hour’s work']);
});

test('the list of unsent text shows what was left under another template, and no backup of values', () => {
  const bodies = {'bug.md': 'Open the door'};

  expect(
    unsentTextsIn({
      'new/issue/P_1': {title: 'It squeaks', body: '', editor: {bodies}},
      'valueBackup/F_1': {title: 'Sprint'},
    }),
  ).toMatchObject([{label: 'New item', text: 'It squeaks\n\nOpen the door'}]);
});

async function withUnreadableText() {
  const {phone, device} = await setStage();
  await finish(phone.unsent().keep('title', 'An hour’s work'));
  device.keyValueStore.fault = (name, key) =>
    name === 'getItem' && key.endsWith('title');
  return {phone, mend: () => (device.keyValueStore.fault = undefined)};
}

test('text that can’t be read at first is waited for', async () => {
  const {phone, mend} = await withUnreadableText();
  setTimeout(mend, 5 * SECOND);

  await phone.relaunch();

  expect(phone.unsent().values).toEqual({title: 'An hour’s work'});
});

test('text that stays unreadable is not typed over', async () => {
  const {phone, mend} = await withUnreadableText();
  await phone.relaunch();
  mend();

  expect(await finish(phone.unsent().keep('title', 'x'))).toMatchObject({
    ok: false,
  });
  await pass(5 * SECOND);
  await phone.relaunch();

  expect(phone.unsent().values).toEqual({title: 'An hour’s work'});
});

test('finishing a half-made issue doesn’t replace an unsent edit of it', async () => {
  const {phone, github, repository, small} = await setStage();
  const {id, nameWithOwner} = repository;
  const wanted = {
    title: 'Oil',
    projectId: small.id,
    repository: {id, nameWithOwner},
  };
  const save = body =>
    finish(
      createItem(
        phone.account,
        unsavedItems.at(phone.account, 'form'),
        {...wanted, body},
        {firstTry: 'update'},
      ),
    );
  github.fail('AddItem', 'drop');
  await save('');
  const {key} = unsavedEdits.at(
    phone.account,
    repository.issuables.get(repository.lastNumber).id,
  );
  const base = {title: 'Oil', body: ''};
  phone.unsent().keep(key, {...base, body: 'From the issue', base});

  await save('From the form');

  expect(phone.unsent().values).toMatchObject({
    [key]: {body: 'From the issue'},
    'new/form': {body: 'From the form'},
  });
});
