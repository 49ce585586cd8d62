import {clipboard} from '../../src/native/clipboard';
import {lifecycle} from '../../src/native/lifecycle';
import type {Addresses, Services} from '../../src/native/services';
import {createFakeBilling} from '../billing/fakeBilling';
import {DateInput} from './DateInput';
import type {Storage} from './storage';

const browser: Services['browser'] = {
  async open(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  },
  // A tab that cannot reach this page cannot be closed from it either.
  close() {},
};

// NetInfo's web build waits for an event that the headless shell never sends.
const connectivity: Services['connectivity'] = {
  subscribe(listener) {
    const subscription = new AbortController();
    const report = () => listener(navigator.onLine);
    window.addEventListener('online', report, {signal: subscription.signal});
    window.addEventListener('offline', report, {signal: subscription.signal});
    queueMicrotask(report);
    return () => subscription.abort();
  },
};

const sharing: Services['sharing'] = {
  share: async shared =>
    'share' in navigator
      ? navigator.share(shared)
      : clipboard.copy('url' in shared ? shared.url : shared.text),
};

/** An address after the page's `#` stands in for one that another app sent. */
const links: Services['links'] = {
  subscribe(listener) {
    function take() {
      const url = location.hash.slice(1);
      if (url) {
        history.replaceState(null, '', location.pathname + location.search);
        listener(url);
      }
    }
    take();
    window.addEventListener('hashchange', take);
    return () => window.removeEventListener('hashchange', take);
  },
};

export const browserServices = (
  addresses: Addresses,
  storage: Storage,
): Services => ({
  addresses,
  ...storage,
  connectivity,
  lifecycle,
  links,
  clipboard,
  browser,
  sharing,
  haptics: {play() {}},
  DatePicker: DateInput,
  billing: createFakeBilling(
    storage.keyValueStore,
    new URLSearchParams(location.search).get('store'),
  ),
});
