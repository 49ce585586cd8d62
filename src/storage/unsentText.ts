import * as v from 'valibot';
import type {KeyValueStore} from '../native/keyValueStore';
import {openShelf, type Shelf} from './shelf';

/** Raise it when any writer changes the shape of what it keeps. */
const FORMAT_VERSION = 1;

export const openUnsentText = (
  store: KeyValueStore,
  accountKey: string,
): Shelf<unknown> =>
  openShelf(store, {
    name: `unsent/${encodeURIComponent(accountKey)}`,
    version: FORMAT_VERSION,
    schema: v.unknown(),
  });
