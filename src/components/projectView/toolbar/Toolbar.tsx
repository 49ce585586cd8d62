import clsx from 'clsx';
import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {disabledText} from '../../../domain/disabledReason';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useSelection} from '../../../stores/projectView/selectionStore';
import {
  useViewStates,
  viewStateIn,
} from '../../../stores/projectView/viewStateStore';
import {useIsWide} from '../../../theme';
import {IconButton} from '../../common';
import {useScreenWidth} from '../../layout';
import {FilterSheet} from '../filter/FilterSheet';
import {SearchBox} from '../filter/SearchBox';
import {useItemControls} from '../itemsContext';
import {SaveViewSheet} from '../savedViews/SaveViewSheet';

/** The width from which the buttons' labels leave room for the title. */
const LABELLED_WIDTH = 1080;
/** Beside a pane, the search box first shortens and then leaves the top bar. */
const FULL_BOX_WIDTH = 900;
const TOP_BAR_WIDTH = 750;

export function useIsToolbarOnTop(): boolean {
  const width = useScreenWidth();
  return useIsWide() && width >= TOP_BAR_WIDTH;
}

function ViewFilterSheet({view, onClose}: {view: ItemView; onClose(): void}) {
  const changeFilter = useViewStates(state => state.changeFilter);
  return (
    <FilterSheet
      view={view}
      filter={useViewStates(all => viewStateIn(all, view.scope).filter)}
      onApply={filter => changeFilter(view.scope, filter)}
      onClose={onClose}
    />
  );
}

export function Toolbar({view}: {view: ItemView}) {
  const {scopeKey, disabledReason} = useItemControls();
  const select = useSelection(state => state.select);
  const [sheet, setSheet] = useState<'filter' | 'save'>();
  const {fontScale} = useWindowDimensions();
  const width = useScreenWidth();
  const isOnTop = useIsToolbarOnTop();
  const boxWidth = width < FULL_BOX_WIDTH ? 'w-[170px]' : 'w-[280px]';
  const showLabel = isOnTop && width >= LABELLED_WIDTH * fontScale;
  const close = () => setSheet(undefined);

  return (
    <View className="flex-row items-center gap-0.5">
      <View
        className={clsx('mr-[3px] flex-row', isOnTop ? boxWidth : 'flex-1')}>
        <SearchBox view={view} />
      </View>
      <IconButton
        icon="list-filter"
        label="Filter"
        showLabel={showLabel}
        active={view.criteriaCount > 0}
        onPress={() => setSheet('filter')}
      />
      <IconButton
        icon="bookmark-plus"
        label="Save view"
        showLabel={showLabel}
        onPress={() => setSheet('save')}
      />
      <IconButton
        icon="list-checks"
        label="Select"
        showLabel={showLabel}
        disabled={Boolean(disabledReason) || view.matchCount === 0}
        hint={disabledText(disabledReason)}
        onPress={() => select(scopeKey, [])}
      />
      {sheet === 'filter' && <ViewFilterSheet view={view} onClose={close} />}
      {sheet === 'save' && <SaveViewSheet view={view} onClose={close} />}
    </View>
  );
}
