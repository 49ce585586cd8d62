import {browser} from './browser';
import {clipboard} from './clipboard';
import {connectivity} from './connectivity';
import {openDatabase} from './database';
import {SystemDatePicker} from './datePicker';
import {haptics} from './haptics';
import {keyValueStore} from './keyValueStore';
import {lifecycle} from './lifecycle';
import {links} from './links';
import {secureStore} from './secureStore';
import type {Services} from './services';
import {sharing} from './sharing';

/** What a phone or tablet itself provides. The entry point adds the rest. */
export const deviceServices: Omit<Services, 'addresses' | 'billing'> = {
  secureStore,
  openDatabase,
  keyValueStore,
  connectivity,
  lifecycle,
  links,
  clipboard,
  browser,
  sharing,
  haptics,
  DatePicker: SystemDatePicker,
};
