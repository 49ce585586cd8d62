import axios from 'axios';
import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import type {Addresses} from '../../src/native/services';
import {
  accountKeyOf,
  createSessionVault,
  type Session,
} from '../../src/storage/sessionVault';
import {aroundCalls} from './aroundCalls';
import {ADDRESSES_PATH} from './paths';
import {browserServices} from './services';
import {createStorage, type Storage} from './storage';

/** A killed app reads and stores nothing more, not even as its screens unmount. */
function storageUntil(killed: AbortSignal, storage: Storage): Storage {
  const untilKilled = <Service extends object>(service: Service) =>
    aroundCalls(service, call =>
      killed.aborted ? new Promise(() => {}) : call(),
    );
  return {
    secureStore: untilKilled(storage.secureStore),
    keyValueStore: untilKilled(storage.keyValueStore),
    openDatabase: name => untilKilled(storage.openDatabase(name)),
  };
}

/** What a phone's system does to an app, without loading the page again. */
export function createDevice(screen: Element) {
  const storage = createStorage();
  let run = new AbortController();

  return {
    async launch() {
      const {data: addresses} = await axios.get<Addresses>(ADDRESSES_PATH);
      const root = createRoot(screen);
      run = new AbortController();
      run.signal.addEventListener('abort', () => root.unmount());
      const services = browserServices(
        addresses,
        storageUntil(run.signal, storage),
      );
      root.render(<App services={services} />);
    },
    kill: () => run.abort(),
    erase: storage.erase,
    storeSession: (session: Session) =>
      createSessionVault(storage).write({
        sessions: [session],
        currentKey: accountKeyOf(session),
      }),
  };
}
