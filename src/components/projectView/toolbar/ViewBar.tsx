import clsx from 'clsx';
import {useMemo, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {suggest} from '../../../domain/query/suggestions';
import type {ItemView} from '../../../stores/projectView/itemView';
import {IconButton, useFreeHeight, useIsCramped} from '../../common';
import {useScreenWidth} from '../../layout';
import {FilterChips} from '../filter/FilterChips';
import {Suggestions} from '../filter/Suggestions';
import {LAYOUT_PARTS} from '../layouts';
import {ArrangeSheet} from './ArrangeSheet';
import {LayoutSwitch} from './LayoutSwitch';
import {ViewChips} from './ViewChips';
import {ViewNotices} from './ViewNotices';

/** In less room, the views get a line of their own. */
const ONE_LINE_WIDTH = 640;
/** The width from which "Group and sort" can be spelled out beside the switch. */
const LABELLED_WIDTH = 375;
/** In less height, a second line would leave no room for a search's results. */
const TWO_LINE_HEIGHT = 420;

/** Suggestions take the place of the views, so that the list stays where it is. */
function Chips({view}: {view: ItemView}) {
  const {scope, context, entries} = view;
  const {isTyping, filter} = view.state;
  const suggestions = useMemo(
    () => (isTyping ? suggest(filter.query, {...context, entries}) : []),
    [isTyping, filter.query, context, entries],
  );
  return suggestions.length > 0 ? (
    <Suggestions scope={scope} suggestions={suggestions} />
  ) : (
    <ViewChips
      scope={scope}
      projects={view.projects}
      state={view.state}
      githubView={view.githubView}
      isFiltered={view.isFiltered}
    />
  );
}

interface ViewBarProps {
  view: ItemView;
  /** Some of the scope's items have yet to arrive. */
  isLoading: boolean;
}

/** Everything between the toolbar and the items. */
export function ViewBar({view, isLoading}: ViewBarProps) {
  const {Controls} = LAYOUT_PARTS[view.layout];
  const width = useScreenWidth();
  const {fontScale} = useWindowDimensions();
  const isOneLine = width >= ONE_LINE_WIDTH;
  const isShort = useFreeHeight() < TWO_LINE_HEIGHT;
  const hidesSwitch = !isOneLine && isShort && view.state.isTyping;
  const [isArranging, setIsArranging] = useState(false);

  return (
    <View>
      <View className={useIsCramped() ? 'hidden' : 'flex'}>
        {!isOneLine && <Chips view={view} />}
        <View
          className={clsx(
            'flex-row flex-wrap items-center gap-x-0.5 pl-4 pr-[13px]',
            hidesSwitch ? 'hidden' : 'flex',
          )}>
          <LayoutSwitch
            scope={view.scope}
            projects={view.projects}
            grouping={view.grouping}
            layout={view.layout}
          />
          <IconButton
            icon="sliders-horizontal"
            label="Group and sort"
            showLabel={
              !isOneLine && !Controls && width >= LABELLED_WIDTH * fontScale
            }
            active={view.sort.length > 0}
            onPress={() => setIsArranging(true)}
          />
          {isOneLine && (
            <View className="flex-1 overflow-hidden">
              <View className="-ml-3">
                <Chips view={view} />
              </View>
            </View>
          )}
          {Controls && (
            <View className="ml-auto flex-row gap-0.5">
              <Controls view={view} showsLabels={isOneLine} />
            </View>
          )}
        </View>
        <FilterChips view={view} />
      </View>
      <ViewNotices view={view} isLoading={isLoading} />
      {isArranging && (
        <ArrangeSheet view={view} onClose={() => setIsArranging(false)} />
      )}
    </View>
  );
}
