import {startGitHub} from '../../dev/github';
import {myWork} from '../../src/stores/myWork/myWork';
import {setItemField} from '../../src/stores/projectItem/fieldEdits';
import {toastsOf} from '../../src/stores/toastStore';
import {eventually, signedIn, stopAfterTest} from '../support/app';
import {REFUSAL} from '../support/requests';
import {issueSession} from '../support/session';
import {addShed, SHED} from '../support/shed';

const RENEWAL = '/login/oauth/access_token';
const SECOND_FILE = 'cache-2.sqlite';

const others = phone =>
  phone.session().otherAccounts.map(({viewer}) => viewer.login);
const switchOver = phone =>
  phone.session().switchTo(phone.session().otherAccounts[0].key);
const assigned = async phone =>
  (await phone.open(myWork, 'assigned')).data?.contentIds;
const secondTables = ({device}) =>
  device.openDatabase(SECOND_FILE).query('SELECT name FROM sqlite_master');

/** Ravi is on screen, and both have cached their work. */
async function withTwoAccounts() {
  const phone = await signedIn();
  const miras = await assigned(phone);
  await phone.account.cache.flushed();
  await phone.signIn({login: 'ravi'});
  const ravis = await assigned(phone);
  await phone.account.cache.flushed();
  return {phone, miras, ravis};
}

test('each account opens from its own cache offline, and a launch resumes the last', async () => {
  const {phone: first, miras, ravis} = await withTwoAccounts();
  const phone = await first.relaunch({online: false});

  expect(ravis).not.toEqual(miras);
  expect(await assigned(phone)).toEqual(ravis);
  await switchOver(phone);
  expect(await assigned(phone)).toEqual(miras);
  expect((await phone.relaunch()).account.viewer.login).toBe('mira');
});

test('edits sent and queued before a switch arrive, as the account that made them', async () => {
  const phone = await signedIn();
  const shed = addShed(phone.github);
  await phone.signIn({login: 'ravi'});
  await switchOver(phone);
  await phone.openProject(SHED);
  const isWrite = ({fields}) =>
    fields?.includes('updateProjectV2ItemFieldValue');
  const slow = phone.github.hold(isWrite);
  const edits = ['Status', 'Phase'].map(name => {
    const field = phone.field(SHED, name);
    return setItemField(phone.account, {
      field,
      item: phone.entry(SHED, 'Oil the hinge').item,
      value: {type: 'single_select', optionId: field.options[1].id},
    });
  });
  await slow.arrived;

  await switchOver(phone);
  slow.release();

  expect(await Promise.all(edits)).toMatchObject([{ok: true}, {ok: true}]);
  expect(shed.value('Oil the hinge')).toBe('Doing');
  expect(shed.value('Oil the hinge', 'Phase')).toBe('Build');
  expect(phone.github.requests.filter(isWrite)).toMatchObject([
    {login: 'mira'},
    {login: 'mira'},
  ]);
});

test('after a switch, the other account offers no Undo, and its failures bear its name', async () => {
  const phone = await signedIn();
  addShed(phone.github);
  await phone.openProject(SHED);
  const mira = phone.account;
  const field = phone.field(SHED, 'Status');
  const {item} = phone.entry(SHED, 'Oil the hinge');
  const value = {type: 'single_select', optionId: field.options[1].id};
  const offerUndo = () =>
    toastsOf(mira).show({message: 'Moved', action: {label: 'Undo', run() {}}});
  offerUndo();

  await phone.signIn({login: 'ravi'});
  offerUndo();
  phone.github.fail('updateProjectV2ItemFieldValue', REFUSAL);
  await setItemField(mira, {field, item, value});

  expect(toastsOf(phone.account).toasts).toMatchObject([
    {tone: 'bad', detail: expect.stringMatching(/^mira on /)},
  ]);
});

test('renewals on both sides of a switch each keep their new pair', async () => {
  const {phone} = await withTwoAccounts();
  phone.github.expireTokens();
  const slow = phone.github.hold(RENEWAL);
  const ravis = phone.open(myWork, 'authored_pr');
  await slow.arrived;
  await switchOver(phone);
  await phone.open(myWork, 'authored_pr');
  slow.release();
  await ravis;

  const again = await phone.relaunch();

  for (const login of ['mira', 'ravi']) {
    expect(
      (await again.open(myWork, 'review_requested')).failure,
    ).toBeUndefined();
    expect(phone.github.requests.at(-1).login).toBe(login);
    await switchOver(again);
  }
  expect(phone.github.requestsFor(RENEWAL)).toHaveLength(2);
});

test('the same login on another host is another account', async () => {
  const phone = await signedIn();
  const other = stopAfterTest(await startGitHub({sample: false}));

  await phone.session().signIn({...issueSession(other), tokenKind: 'personal'});

  expect(await assigned(phone)).toEqual([]);
  expect(others(phone)).toEqual(['mira']);
  expect(phone.github.requests).toEqual([]);
});

test('signing out erases that account’s token and cache alone', async () => {
  const {phone, miras} = await withTwoAccounts();

  await phone.session().signOut();

  expect(phone.account.viewer.login).toBe('mira');
  expect(await secondTables(phone)).toEqual([]);
  expect(await phone.device.secureStore.read()).not.toContain('"ravi"');
  expect(await assigned(await phone.relaunch({online: false}))).toEqual(miras);
});

test('a sign-out that storage failed is finished at the next launch', async () => {
  const {phone} = await withTwoAccounts();
  const stores = [
    phone.device.secureStore,
    phone.device.openDatabase(SECOND_FILE),
  ];
  stores.forEach(store => (store.fault = () => true));
  await phone.session().signOut();
  stores.forEach(store => (store.fault = undefined));

  const again = await phone.relaunch();

  expect(again.account).toBeUndefined();
  expect(others(again)).toEqual(['mira']);
  expect(await secondTables(again)).toEqual([]);
  expect(await again.device.secureStore.read()).not.toContain('"ravi"');
});

test('a token revoked behind the account on screen ends only its own', async () => {
  const {phone} = await withTwoAccounts();
  const ravis = phone.loader(myWork, 'assigned');
  await switchOver(phone);
  phone.github.revokeTokens();

  await ravis.load('pull');

  expect(phone.account.viewer.login).toBe('mira');
  expect(others(phone)).toEqual([]);
  expect(phone.toasts()).toEqual([
    expect.stringContaining('GitHub ended the session of ravi'),
  ]);
  await eventually(async () => expect(await secondTables(phone)).toEqual([]));
});
