import type {Billing} from './billing';
import type {Browser} from './browser';
import type {Clipboard} from './clipboard';
import type {Connectivity} from './connectivity';
import type {Database} from './database';
import type {DatePicker} from './datePicker';
import type {Haptics} from './haptics';
import type {KeyValueStore} from './keyValueStore';
import type {Lifecycle} from './lifecycle';
import type {Links} from './links';
import type {SecureStore} from './secureStore';
import type {Sharing} from './sharing';

export interface Addresses {
  clientId: string;
  githubUrl: string;
  /** Missing in a build without the automation service. */
  serviceUrl?: string;
}

/** Everything outside the app's own code. Each entry point hands one to App. */
export interface Services {
  addresses: Addresses;
  secureStore: SecureStore;
  openDatabase(fileName: string): Database;
  keyValueStore: KeyValueStore;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  links: Links;
  clipboard: Clipboard;
  browser: Browser;
  sharing: Sharing;
  haptics: Haptics;
  DatePicker: DatePicker;
  billing: Billing;
}
