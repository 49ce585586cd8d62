import {startGitHub} from '../../dev/github';
import {createSessionVault} from '../../src/storage/sessionVault';
import {useServiceUse} from '../../src/stores/automation/link';
import {unsavedItems} from '../../src/stores/content/createItem';
import {unsavedEdits} from '../../src/stores/content/unsavedEdits';
import {unsavedCommentEdits} from '../../src/stores/conversation/unsavedCommentEdit';
import {unsentPost} from '../../src/stores/conversation/unsentPosts';
import {useClaim} from '../../src/stores/preferences/claimStore';
import {preloadPreferences} from '../../src/stores/preferences/preload';
import {
  quickDrafts,
  quickTitles,
} from '../../src/stores/projectView/quickAddStore';
import {unsentTextOf} from '../../src/stores/unsentTextStore';
import {eventually, launch, stopAfterTest} from '../support/app';
import {createDevice} from '../support/device';
import {preferencesOf} from '../support/preferences';
import {storedByRelease} from './fixtures';

const EVERYTHING = {
  follows: ['Orbit 2.0', 'Side projects'],
  views: ['Bugs', 'Up next', 'Weekend'],
};
const NOTHING = {follows: [], views: []};

async function updatedPhone() {
  const github = stopAfterTest(await startGitHub());
  const device = createDevice(github);
  const stored = storedByRelease(github);
  const entries = Object.entries(stored.keyValueStore).sort();
  entries.forEach(entry => device.keyValueStore.values.set(...entry));
  await device.secureStore.write(stored.secureStore);
  return Object.assign(await launch(github, device), {
    stored,
    /** What 1.0.0 kept of one kind. */
    released: name =>
      entries.flatMap(([key, text]) => {
        const [, id] = key.split(`/${name}/`);
        return id ? {id, value: JSON.parse(text).value} : [];
      }),
  });
}

async function ownedOn(phone) {
  const {followed, savedViews} = await preferencesOf(phone);
  return {
    follows: followed
      .map(({projectId}) => phone.github.project(projectId).title)
      .sort(),
    views: savedViews.map(({name}) => name),
  };
}

async function openAs(phone, login) {
  await phone.signIn({login});
  await preloadPreferences(phone.account);
  return ownedOn(phone);
}

describe('what 1.0.0 stored opens whole', () => {
  test('the session', async () => {
    const {device, stored, account} = await updatedPhone();
    const {format, ...session} = JSON.parse(stored.secureStore);

    expect([format, account.viewer.login]).toEqual([1, 'mira']);
    expect(await createSessionVault(device).read()).toMatchObject({
      sessions: [session],
    });
  });

  test('each preference', async () => {
    const phone = await updatedPhone();
    await preloadPreferences(phone.account);
    const valuesOf = name => phone.released(name).map(({value}) => value);

    const {display, layouts, followed, savedViews, failure} =
      await preferencesOf(await phone.relaunch());

    expect(display).toEqual({
      grouping: {by: 'assignee'},
      density: 'compact',
      showClosed: false,
      boardColumnWidth: 280,
    });
    expect(layouts).toEqual({
      [phone.github.project('Side projects').id]: {narrow: 'board'},
    });
    expect(new Set(followed)).toEqual(new Set(valuesOf('followed')));
    expect(savedViews).toMatchObject(valuesOf('views'));
    expect([failure, phone.toasts()]).toEqual([undefined, []]);
  });

  test.each([
    unsavedItems,
    unsavedEdits,
    unsavedCommentEdits,
    quickDrafts,
    quickTitles,
  ])('unsent text: $name', async kind => {
    const {account, released} = await updatedPhone();
    await unsentTextOf(account).whenLoaded;

    expect(released(kind.name)).not.toEqual([]);
    expect(kind.list(account)).toMatchObject(released(kind.name));
  });

  test.each(['comment', 'review'])('unsent text: %s', async kind => {
    const {account, released} = await updatedPhone();
    await unsentTextOf(account).whenLoaded;

    expect.hasAssertions();
    for (const {id, value} of released(kind)) {
      expect(unsentPost(account, {kind, contentId: id})).toMatchObject(value);
    }
  });

  test('the receipt that the service has yet to acknowledge', async () => {
    const store = useServiceUse.of((await updatedPhone()).account);
    await store.getState().whenLoaded;

    expect(store.getState().unsentReceipt).toMatch(/^fake-store\./);
  });
});

describe('follows and views from 1.0.0', () => {
  test('stay unseen by an account that can’t read their projects, and wait for one that can', async () => {
    const phone = await updatedPhone();
    phone.github.addUser('stranger');

    expect(await openAs(phone, 'stranger')).toEqual(NOTHING);
    expect(useClaim.of(phone.account).getState().failure).toBeUndefined();
    expect(await openAs(phone, 'mira')).toEqual(EVERYTHING);
    expect(await openAs(phone, 'ravi')).toEqual(NOTHING);
  });

  test('are claimed one by one, the views of Followed with the first follow', async () => {
    const phone = await updatedPhone();

    expect(await openAs(phone, 'ravi')).toEqual({
      follows: ['Orbit 2.0'],
      views: ['Bugs', 'Up next'],
    });
    expect(await openAs(phone, 'mira')).toEqual({
      follows: ['Side projects'],
      views: ['Weekend'],
    });
  });

  test('arrive when GitHub is back in reach, and cost no request after that', async () => {
    const phone = await updatedPhone();
    const {github, device} = phone;
    github.fail('Probe', 'drop', {times: Infinity});
    expect(await openAs(phone, 'mira')).toEqual(NOTHING);

    github.clearFaults();
    device.connectivity.set(false);
    device.connectivity.set(true);
    await eventually(async () =>
      expect(await ownedOn(phone)).toEqual(EVERYTHING),
    );

    const asked = github.requestsFor('Probe').length;
    await preloadPreferences((await phone.relaunch()).account);
    expect(github.requestsFor('Probe')).toHaveLength(asked);
  });

  test.each(['setItem', 'removeItem'])(
    'survive a claim cut short at any %s',
    async method => {
      for (let allowed = 0; allowed < 5; allowed += 1) {
        const phone = await updatedPhone();
        let calls = 0;
        phone.device.keyValueStore.fault = name =>
          name === method && (calls += 1) > allowed;
        await preloadPreferences(phone.account);
        expect(useClaim.of(phone.account).getState().failure.kind).toBe(
          'storage',
        );

        phone.device.keyValueStore.fault = undefined;
        expect(await openAs(await phone.relaunch(), 'mira')).toEqual(
          EVERYTHING,
        );
      }
    },
  );
});
