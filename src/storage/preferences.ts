import * as v from 'valibot';
import {
  DisplaySettingsSchema,
  FollowedProjectSchema,
} from '../domain/preferences';
import {
  LayoutChoiceSchema,
  SavedViewSchema,
} from '../domain/projectView/viewConfig';
import {migrateFrom} from './format';
import type {StoreFormat} from './versionedStore';

export const forDevice = <Value>(
  format: StoreFormat<Value>,
): StoreFormat<Value> => ({
  ...format,
  name: `preferences/${format.name}`,
});

export const forAccount = <Value>(
  accountKey: string,
  format: StoreFormat<Value>,
): StoreFormat<Value> => ({
  ...format,
  name: `accounts/${encodeURIComponent(accountKey)}/${format.name}`,
});

/** One entry for each setting, by its name. */
export const DISPLAY_FORMAT = {
  name: 'display',
  schema: v.partial(DisplaySettingsSchema),
};

/** By scope key, or the id of a view on GitHub. */
export const LAYOUTS_FORMAT = {
  name: 'layouts',
  schema: LayoutChoiceSchema,
  migrations: {2: migrateFrom(v.string(), narrow => ({narrow}))},
};

/** By project id. */
export const FOLLOWS_FORMAT = {name: 'followed', schema: FollowedProjectSchema};

/** By view id. */
export const SAVED_VIEWS_FORMAT = {
  name: 'views',
  schema: SavedViewSchema,
  migrations: {
    2: migrateFrom(v.looseObject({}), view => ({...view, layout: {}})),
  },
};
