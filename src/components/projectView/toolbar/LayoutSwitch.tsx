import clsx from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';
import {groupingFits} from '../../../domain/projectView/grouping';
import {LAYOUTS, type Layout} from '../../../domain/projectView/viewConfig';
import {capitalized} from '../../../domain/text';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {useIsWide} from '../../../theme';
import {Icon, Pressable} from '../../common';
import {LAYOUT_PARTS} from '../layouts';

const BY_STATUS = {by: 'status'} as const;

export const LayoutSwitch = memo(function Tabs({
  scope,
  projects,
  grouping,
  layout: chosen,
}: Pick<ItemView, 'scope' | 'projects' | 'grouping' | 'layout'>) {
  const size = useIsWide() ? 'wide' : 'narrow';
  const update = useViewStates(state => state.update);
  const chooseLayout = useViewStates(state => state.chooseLayout);
  const isUngrouped = grouping.by === 'none';
  const hasBoard = !isUngrouped || groupingFits(BY_STATUS, projects);

  function choose(layout: Layout) {
    if (layout === 'board' && isUngrouped) {
      update(scope, {grouping: BY_STATUS});
    }
    return chooseLayout(scope, {[size]: layout});
  }

  return (
    <View
      role="tablist"
      aria-label="Layout"
      className="mr-[3px] flex-row px-px">
      <View className="absolute inset-x-0 inset-y-[3px] rounded-md border border-line bg-panel" />
      {LAYOUTS.filter(layout => hasBoard || layout !== 'board').map(layout => {
        const isChosen = layout === chosen;
        return (
          <Pressable
            key={layout}
            role="tab"
            aria-label={capitalized(layout)}
            aria-selected={isChosen}
            onPress={() => choose(layout)}
            className="h-11 w-11 rounded-md px-0.5 py-1.5 active:opacity-60">
            <View
              className={clsx(
                'grow items-center justify-center rounded-sm',
                isChosen && 'bg-brand-tint',
              )}>
              <Icon
                name={LAYOUT_PARTS[layout].icon}
                tone={isChosen ? 'brand-ink' : 'ink-faint'}
              />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
});
