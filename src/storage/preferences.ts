import * as v from 'valibot';
import {
  COLUMN_WIDTH,
  type DisplaySettings,
  type FollowedProject,
  type PhoneLayout,
} from '../domain/preferences';
import {
  BUILT_IN_GROUPINGS,
  BUILT_IN_SORTS,
  KEYWORDS,
  type SavedView,
} from '../domain/projectView/viewConfig';
import type {KeyValueStore} from '../native/keyValueStore';
import {openVersionedStore, type StoreFormat} from './versionedStore';

const namedRef = v.object({id: v.optional(v.string()), name: v.string()});
const byField = v.object({by: v.literal('field'), field: namedRef});
const choices = v.array(
  v.object({...namedRef.entries, keyword: v.optional(v.picklist(KEYWORDS))}),
);
const grouping = v.union([
  v.object({by: v.picklist(BUILT_IN_GROUPINGS)}),
  byField,
]);
const direction = v.picklist(['asc', 'desc']);

const savedView = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  scope: v.variant('kind', [
    v.object({kind: v.literal('project'), projectId: v.string()}),
    v.object({kind: v.literal('followed')}),
  ]),
  filter: v.object({
    query: v.string(),
    types: v.array(v.picklist(['issue', 'pull_request', 'draft'])),
    states: v.array(v.picklist(['open', 'closed'])),
    status: choices,
    assignee: choices,
    label: choices,
    milestone: choices,
    iteration: choices,
  }),
  grouping,
  sort: v.array(
    v.union([
      v.object({by: v.picklist(BUILT_IN_SORTS), direction}),
      v.object({...byField.entries, direction}),
    ]),
  ),
  createdAt: v.string(),
});

const displaySetting = v.partial(
  v.object({
    grouping,
    density: v.picklist(['compact', 'comfortable']),
    showClosed: v.boolean(),
    boardColumnWidth: v.pipe(
      v.number(),
      v.minValue(COLUMN_WIDTH.min),
      v.maxValue(COLUMN_WIDTH.max),
    ),
  }),
);

/** Each followed project, saved view and single setting is its own entry. */
export function openPreferences(store: KeyValueStore) {
  const versionedStore = <Value>(
    name: string,
    schema: StoreFormat<Value>['schema'],
  ) =>
    openVersionedStore(store, {
      name: `preferences/${name}`,
      schema,
    });

  return {
    followed: versionedStore<FollowedProject>(
      'followed',
      v.object({projectId: v.string(), followedAt: v.string()}),
    ),
    views: versionedStore<SavedView>('views', savedView),
    display: versionedStore<Partial<DisplaySettings>>(
      'display',
      displaySetting,
    ),
    layouts: versionedStore<PhoneLayout>(
      'layouts',
      v.picklist(['list', 'board']),
    ),
  };
}
