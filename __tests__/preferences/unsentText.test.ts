import {useUnsentText} from '../../src/stores/unsentTextStore';
import {signedIn} from '../support/app';

async function unsentOf({account}) {
  const store = useUnsentText.of(account);
  await store.getState().whenLoaded;
  return store.getState();
}

test('the last of many keystrokes survives a relaunch, until it is discarded', async () => {
  const phone = await signedIn({sample: false});
  const {keep} = await unsentOf(phone);
  await Promise.all(
    ['L', 'La', 'Lamp 🧰\r\n'].map(body => keep('comment/1', {body})),
  );

  const relaunched = await phone.relaunch();
  const kept = await unsentOf(relaunched);
  expect(kept.values).toEqual({'comment/1': {body: 'Lamp 🧰\r\n'}});

  await kept.keep('comment/1', undefined);
  expect((await unsentOf(await relaunched.relaunch())).values).toEqual({});
});

test('text outlives signing out, and returns only to its own account', async () => {
  const phone = await signedIn();
  await (await unsentOf(phone)).keep('comment/1', 'Private');

  await phone.session().signOut();
  await phone.signIn({login: 'ravi'});
  expect((await unsentOf(phone)).values).toEqual({});

  await phone.session().signOut();
  await phone.signIn();
  expect((await unsentOf(phone)).values).toEqual({'comment/1': 'Private'});
});

test('when the disk is full, the text stays on screen and the failure is told', async () => {
  const phone = await signedIn({sample: false});
  const {keep} = await unsentOf(phone);
  phone.device.keyValueStore.fault = method => method === 'setItem';

  expect(await keep('title', 'Oil the hinge')).toMatchObject({ok: false});
  expect((await unsentOf(phone)).values).toEqual({title: 'Oil the hinge'});
  expect(phone.toasts()).toEqual([
    expect.stringContaining('couldn’t be saved'),
  ]);
});
