import {setMaxListeners} from 'node:events';
import {useSession} from '../../../src/stores/auth/sessionStore';
import {entriesOf} from '../../../src/stores/records/entries';
import {useRecords} from '../../../src/stores/records/recordStore';
import {watchResource} from '../../../src/stores/resource';
import {
  idOf,
  stateIn,
  useResourceStates,
} from '../../../src/stores/resource/stateStore';
import {createApp} from '../../../src/stores/scope';
import {useUnsentText} from '../../../src/stores/unsentTextStore';
import {preferencesOn} from '../../support/preferences';
import {issueSession} from '../../support/session';
import {delay, finish} from './time';

export const STORES = ['keyValueStore', 'secureStore', 'database'];

const never = () => new Promise(() => {});

/** A store as one process sees it: calls take time, in order, and die with the process. */
function forProcess(store, life, timeTaken) {
  let last = Promise.resolve();
  const call =
    name =>
    (...args) => {
      const turn = Promise.all([last, delay(timeTaken())]);
      const result = turn.then(() =>
        life.isAlive ? store[name](...args) : never(),
      );
      last = result.catch(() => {});
      return result;
    };
  return new Proxy({}, {get: (_, name) => call(name)});
}

/** The app's stores on a device, with a stack of screens that watch them. */
export function createPhone(github, device, network) {
  let life;
  let stopWatching = [];

  const phone = {
    device,
    app: undefined,
    screens: [],
    storageMs: () => 2,
    session: () => useSession.of(phone.app).getState(),
    get account() {
      return phone.session().account;
    },
    get login() {
      return phone.account.viewer.login;
    },
    get screen() {
      return phone.screens.at(-1);
    },
    records: () => useRecords.of(phone.account).getState(),
    unsent: () => useUnsentText.of(phone.account).getState(),
    preferences: () => preferencesOn(phone),
    whenLoaded: () =>
      Promise.all([phone.unsent().whenLoaded, phone.preferences().whenLoaded]),
    state: (resource, key) =>
      stateIn(
        useResourceStates.of(phone.account).getState(),
        idOf(resource, key),
      ),
    data: (resource, key) => phone.state(resource, key).data,
    entries: () =>
      entriesOf(
        phone.records(),
        (phone.screen?.projects ?? []).map(({id}) => id),
      ),

    /** The last is in view. The others stay mounted beneath it. */
    show(...screens) {
      stopWatching.forEach(stop => stop());
      phone.screens = screens;
      stopWatching = screens.flatMap(screen =>
        screen.loads.map(([resource, key]) =>
          watchResource(phone.account, resource, key, {
            isVisible: screen === phone.screen,
          }),
        ),
      );
    },

    setOnline(isOnline) {
      network.isUp = isOnline;
      if (!isOnline) {
        network.cut();
      }
      device.connectivity.set(isOnline);
    },

    async launch() {
      const own = (life = {isAlive: true});
      const slowed = store => forProcess(store, own, () => phone.storageMs());
      phone.app = createApp({
        ...device,
        keyValueStore: slowed(device.keyValueStore),
        secureStore: slowed(device.secureStore),
        openDatabase: name => slowed(device.openDatabase(name)),
      });
      // Node takes more than ten waits on one signal for a leak.
      useSession
        .of(phone.app)
        .subscribe(
          ({account}) => account && setMaxListeners(100, account.signal),
        );
      await finish(phone.session().restore());
    },

    /** Storage and replies are cut off first, so that stopping can't tidy up. */
    kill() {
      life.isAlive = false;
      network.abandon();
      phone.app.stop();
      phone.screens = [];
      stopWatching = [];
    },

    async relaunch() {
      phone.kill();
      await phone.launch();
      await finish(phone.account && phone.whenLoaded());
    },

    async signIn(login) {
      phone.show();
      await finish(phone.session().signIn(issueSession(github, {login})));
      await finish(phone.whenLoaded());
    },
  };
  return phone;
}
