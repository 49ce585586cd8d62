import {useEffect, useRef, useState, type ComponentRef} from 'react';
import {View, type ScrollView} from 'react-native';
import type {GitHubView} from '../../../domain/project';
import {isSameFilter} from '../../../domain/projectView/filtering';
import {scopeKey, type SavedView} from '../../../domain/projectView/viewConfig';
import {nameKey} from '../../../domain/text';
import {useViewsByName} from '../../../stores/preferences/savedViewsStore';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {Chip, IconButton, type IconName} from '../../common';
import {ChipRow} from '../filter/ChipRow';
import {ArrangeSheet} from './ArrangeSheet';
import {LayoutSwitch} from './LayoutSwitch';

const ALL_ITEMS = 'All items';
/** How much shows beyond the chosen chip, so that the next one stays in reach. */
const PEEK = 56;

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
    id === shown.savedViewId && isSameFilter(filter, shown.filter);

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
}

/** The layout switch, "Group and sort" and the views. They scroll together, since a phone fits few. */
export function ViewChips({view}: {view: ItemView}) {
  const choices = useViewChoices(view);
  const [isArranging, setIsArranging] = useState(false);

  const row = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(0);
  const [ends, setEnds] = useState<Record<string, number>>({});
  const chosen = choices.find(({selected}) => selected);
  const chosenEnd = chosen?.id === ALL_ITEMS ? 0 : ends[chosen?.id ?? ''];
  useEffect(() => {
    if (chosenEnd !== undefined && width > 0) {
      row.current?.scrollTo({
        x: Math.max(0, chosenEnd + PEEK - width),
        animated: false,
      });
    }
  }, [chosenEnd, width]);

  return (
    <View onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <ChipRow ref={row} label="Views">
        <View className="-mr-[3px] flex-row gap-[5px]">
          <LayoutSwitch view={view} />
          <IconButton
            icon="sliders-horizontal"
            label="Group and sort"
            active={view.sort.length > 0}
            onPress={() => setIsArranging(true)}
          />
        </View>
        {choices.map(({id, ...chip}) => (
          <View
            key={id}
            onLayout={({nativeEvent: {layout}}) =>
              setEnds(known => ({...known, [id]: layout.x + layout.width}))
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
