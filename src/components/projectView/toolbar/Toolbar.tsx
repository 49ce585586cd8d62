import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {disabledText} from '../../../domain/disabledReason';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useSelection} from '../../../stores/projectView/selectionStore';
import {useIsWide} from '../../../theme';
import {IconButton} from '../../common';
import {FilterSheet} from '../filter/FilterSheet';
import {SearchBox} from '../filter/SearchBox';
import {useItemControls} from '../itemsContext';
import {SaveViewSheet} from '../savedViews/SaveViewSheet';

/** The window width from which the buttons' labels leave room for the title. */
const LABELLED_WIDTH = 1080;

export function Toolbar({view}: {view: ItemView}) {
  const {scopeKey, disabledReason} = useItemControls();
  const select = useSelection(state => state.select);
  const [sheet, setSheet] = useState<'filter' | 'save'>();
  const {width, fontScale} = useWindowDimensions();
  const isWide = useIsWide();
  const showLabel = isWide && width >= LABELLED_WIDTH * fontScale;
  const close = () => setSheet(undefined);

  return (
    <View className="flex-row items-center gap-0.5">
      <View
        className={
          isWide ? 'mr-[3px] w-[280px] flex-row' : 'mr-[3px] flex-1 flex-row'
        }>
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
      {sheet === 'filter' && <FilterSheet view={view} onClose={close} />}
      {sheet === 'save' && <SaveViewSheet view={view} onClose={close} />}
    </View>
  );
}
