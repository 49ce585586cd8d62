import {memo} from 'react';
import type {GitHubView} from '../../../domain/project';
import {isSameFilter} from '../../../domain/projectView/filtering';
import {scopeKey, type SavedView} from '../../../domain/projectView/viewConfig';
import {nameKey} from '../../../domain/text';
import {useViewsByName} from '../../../stores/preferences/savedViewsStore';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {ChoiceChips, type ChipChoice} from '../../common';

const ALL_ITEMS = 'All items';

const isNamedAllItems = (name: string) => nameKey(name) === nameKey(ALL_ITEMS);

/** The fields of a new view on GitHub, which all show by default here. */
const USUAL_FIELDS =
  /^(title|assignees|status|linked pull requests|sub-issues progress)$/i;

const repeatsAllItems = (view: GitHubView) =>
  isNamedAllItems(view.name) &&
  (view.visibleFields ?? []).every(({name}) => USUAL_FIELDS.test(name)) &&
  view.layout !== 'roadmap' &&
  !view.filter &&
  !view.swimlanesBy &&
  view.sortBy.length === 0 &&
  nameKey(view.groupBy?.name ?? 'status') === 'status';

/** All items, the project's views on GitHub, then the ones saved here. */
export const ViewChips = memo(function Views({
  scope,
  projects,
  state: shown,
  githubView,
  isFiltered,
}: Pick<
  ItemView,
  'scope' | 'projects' | 'state' | 'githubView' | 'isFiltered'
>) {
  const showGitHubView = useViewStates(state => state.showGitHubView);
  const showSavedView = useViewStates(state => state.showSavedView);
  const savedViews = useViewsByName().filter(
    saved => scopeKey(saved.scope) === scopeKey(scope),
  );
  const githubViews = (scope.kind === 'project' && projects[0]?.views) || [];
  const isShown = ({id, filter}: SavedView) =>
    id === shown.savedViewId && isSameFilter(filter, shown.filter);

  const choices: ChipChoice[] = [
    {
      id: ALL_ITEMS,
      label: ALL_ITEMS,
      selected: !isFiltered && !githubView && !savedViews.some(isShown),
      onPress: () => showGitHubView(scope, undefined),
    },
    ...githubViews
      .filter(it => !repeatsAllItems(it))
      .map(({id, name}) => ({
        id,
        label: isNamedAllItems(name) ? `${name} on GitHub` : name,
        selected: id === githubView?.id,
        onPress: () => showGitHubView(scope, id),
      })),
    ...savedViews.map(saved => ({
      id: saved.id,
      label: saved.name,
      icon: 'bookmark' as const,
      selected: isShown(saved),
      onPress: () => showSavedView(saved),
    })),
  ];
  return <ChoiceChips label="Views" choices={choices} />;
});
