import {useEffect, useRef, useState, type ComponentRef} from 'react';
import {View, type ScrollView} from 'react-native';
import type {GitHubView} from '../../../domain/project';
import {scopeKey, type SavedView} from '../../../domain/projectView/viewConfig';
import {nameKey} from '../../../domain/text';
import {useViewsByName} from '../../../stores/preferences/savedViewsStore';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {Chip, IconButton, type IconName} from '../../common';
import {ChipRow} from '../filter/ChipRow';
import {ArrangeSheet} from './ArrangeSheet';

const ALL_ITEMS = 'All items';
/** Where the chosen chip rests, so that the one before it stays in reach. */
const RESTING_LEFT = 110;

const repeatsAllItems = ({name, filter, sortBy, groupBy}: GitHubView) =>
  nameKey(name) === nameKey(ALL_ITEMS) &&
  !filter &&
  sortBy.length === 0 &&
  nameKey(groupBy?.name ?? 'status') === 'status';

interface ViewChoice {
  id: string;
  label: string;
  icon?: IconName;
  selected: boolean;
  onPress(): void;
}

/** All items, the project's views on GitHub, then the ones saved here. */
function useViewChoices({
  scope,
  projects,
  state: shown,
  githubView,
  isFiltered,
}: ItemView): ViewChoice[] {
  const showGitHubView = useViewStates(state => state.showGitHubView);
  const showSavedView = useViewStates(state => state.showSavedView);
  const savedViews = useViewsByName().filter(
    saved => scopeKey(saved.scope) === scopeKey(scope),
  );
  const githubViews = (scope.kind === 'project' && projects[0]?.views) || [];
  const isShown = ({id, filter}: SavedView) =>
    id === shown.savedViewId &&
    JSON.stringify(filter) === JSON.stringify(shown.filter);

  return [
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
        label: name,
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
}

export function ViewChips({view}: {view: ItemView}) {
  const choices = useViewChoices(view);
  const [isArranging, setIsArranging] = useState(false);

  const row = useRef<ComponentRef<typeof ScrollView>>(null);
  const [lefts, setLefts] = useState<Record<string, number>>({});
  const chosenLeft = lefts[choices.find(({selected}) => selected)?.id ?? ''];
  useEffect(() => {
    if (chosenLeft !== undefined) {
      row.current?.scrollTo({
        x: Math.max(0, chosenLeft - RESTING_LEFT),
        animated: false,
      });
    }
  }, [chosenLeft]);

  return (
    <View className="flex-row items-center gap-[5px] pl-[13px]">
      <IconButton
        icon="sliders-horizontal"
        label="Group and sort"
        active={view.sort.length > 0}
        onPress={() => setIsArranging(true)}
      />
      <ChipRow ref={row} label="Views" followsButton>
        {choices.map(({id, ...chip}) => (
          <View
            key={id}
            onLayout={({nativeEvent: {layout}}) =>
              setLefts(known => ({...known, [id]: layout.x}))
            }>
            <Chip {...chip} />
          </View>
        ))}
      </ChipRow>
      {isArranging && (
        <ArrangeSheet view={view} onClose={() => setIsArranging(false)} />
      )}
    </View>
  );
}
