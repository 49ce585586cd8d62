import {clipboard} from '../../src/native/clipboard';
import {connectivity} from '../../src/native/connectivity';
import {keyValueStore} from '../../src/native/keyValueStore';
import {lifecycle} from '../../src/native/lifecycle';
import type {Addresses, Services} from '../../src/native/services';
import {createFakeBilling} from '../billing/fakeBilling';
import {database} from './database';
import {DateInput} from './DateInput';

const SECRET_KEY = 'laneway-keychain';

const secureStore: Services['secureStore'] = {
  read: async () => localStorage.getItem(SECRET_KEY),
  write: async secret => localStorage.setItem(SECRET_KEY, secret),
  clear: async () => localStorage.removeItem(SECRET_KEY),
};

const browser: Services['browser'] = {
  async open(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  },
  // A tab that cannot reach this page cannot be closed from it either.
  close() {},
};

const sharing: Services['sharing'] = {
  share: async link =>
    'share' in navigator ? navigator.share(link) : clipboard.copy(link.url),
};

export const browserServices = (addresses: Addresses): Services => ({
  addresses,
  secureStore,
  database,
  keyValueStore,
  connectivity,
  lifecycle,
  clipboard,
  browser,
  sharing,
  haptics: {play() {}},
  DatePicker: DateInput,
  billing: createFakeBilling(
    keyValueStore,
    new URLSearchParams(location.search).get('store'),
  ),
});
