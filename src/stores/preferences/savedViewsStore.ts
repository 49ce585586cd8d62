import {useMemo} from 'react';
import {Failure} from '../../domain/failure';
import type {Outcome} from '../../domain/outcome';
import {
  cleanViewName,
  freeViewName,
  viewNameProblem,
} from '../../domain/projectView/names';
import {scopeKey, type SavedView} from '../../domain/projectView/viewConfig';
import {sortedByName} from '../../domain/text';
import {SAVED_VIEWS_FORMAT} from '../../storage/preferences';
import type {Account} from '../scope';
import {defineAccountPreference} from './preference';

export type NewView = Omit<SavedView, 'id' | 'createdAt'>;

export const useSavedViews = defineAccountPreference(SAVED_VIEWS_FORMAT);

export const savedViewsOf = (account: Account) =>
  useSavedViews.of(account).getState();

export function useViewsByName(): SavedView[] {
  const views = useSavedViews(({values}) => values);
  return useMemo(
    () => sortedByName(Object.values(views), ({name}) => name),
    [views],
  );
}

// Hermes has no crypto, and these ids need only differ on one device.
const randomUuid = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );

/** A name that another view of its scope has gets a number. */
export async function saveView(
  account: Account,
  draft: NewView | SavedView,
): Promise<Outcome<SavedView>> {
  const problem = viewNameProblem(draft.name);
  if (problem) {
    return {ok: false, failure: new Failure('rejected', problem)};
  }
  const taken = Object.values(savedViewsOf(account).values)
    .filter(({id}) => !('id' in draft && id === draft.id))
    .filter(({scope}) => scopeKey(scope) === scopeKey(draft.scope))
    .map(({name}) => name);
  const view = {
    id: randomUuid(),
    createdAt: new Date().toISOString(),
    ...draft,
    name: freeViewName(cleanViewName(draft.name), taken),
  };
  const outcome = await savedViewsOf(account).save(view.id, view);
  return outcome.ok ? {ok: true, value: view} : outcome;
}

export const deleteView = (account: Account, id: string) =>
  savedViewsOf(account).save(id, undefined);
