import {useState} from 'react';
import {View} from 'react-native';
import type {GitHubView} from '../../domain/project';
import {nameKey} from '../../domain/text';
import {scopeKey, type SavedView} from '../../domain/view';
import type {ItemView} from '../../stores/itemView';
import {usePreferences} from '../../stores/preferencesStore';
import {useViewStates} from '../../stores/viewStateStore';
import {Chip, IconButton} from '../common';
import {ChipRow} from '../filter';
import {ArrangeSheet} from './ArrangeSheet';

const ALL_ITEMS = 'All items';

const repeatsAllItems = ({name, filter, sortBy, groupBy}: GitHubView) =>
  nameKey(name) === nameKey(ALL_ITEMS) &&
  !filter &&
  sortBy.length === 0 &&
  nameKey(groupBy?.name ?? 'status') === 'status';

/** The project's views on GitHub, then the ones saved here. */
export function ViewChips({view}: {view: ItemView}) {
  const {scope, projects, state, githubView} = view;
  const [isArranging, setArranging] = useState(false);
  const showGitHubView = useViewStates(all => all.showGitHubView);
  const showSavedView = useViewStates(all => all.showSavedView);
  const savedViews = usePreferences(it => it.savedViews).filter(
    saved => scopeKey(saved.scope) === scopeKey(scope),
  );
  const githubViews = (scope.kind === 'project' && projects[0]?.views) || [];

  const isShown = ({id, filter}: SavedView) =>
    id === state.savedViewId &&
    JSON.stringify(filter) === JSON.stringify(state.filter);
  const showAll = () => showGitHubView(scope, undefined);

  return (
    <>
      <ChipRow label="Views">
        <View className="-mx-[3px]">
          <IconButton
            icon="sliders-horizontal"
            label="Group and sort"
            active={view.sort.length > 0}
            onPress={() => setArranging(true)}
          />
        </View>
        <Chip
          label={ALL_ITEMS}
          selected={!githubView && !savedViews.some(isShown)}
          onPress={showAll}
        />
        {githubViews
          .filter(it => !repeatsAllItems(it))
          .map(({id, name}) => (
            <Chip
              key={id}
              label={name}
              selected={id === githubView?.id}
              onPress={
                id === githubView?.id
                  ? showAll
                  : () => showGitHubView(scope, id)
              }
            />
          ))}
        {savedViews.map(saved => (
          <Chip
            key={saved.id}
            icon="bookmark"
            label={saved.name}
            selected={isShown(saved)}
            onPress={isShown(saved) ? showAll : () => showSavedView(saved)}
          />
        ))}
      </ChipRow>
      {isArranging && (
        <ArrangeSheet view={view} onClose={() => setArranging(false)} />
      )}
    </>
  );
}
