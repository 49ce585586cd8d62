import {View} from 'react-native';
import {sliceFrame} from '../../../common';
import {COLUMN} from '../../../layout';
import {EntryButton} from '../../card/EntryButton';
import {GroupedList} from '../GroupedList';
import {CARD_ROOM, paced} from '../pacing';
import type {EntryRow} from '../rowModel';
import type {LayoutProps} from '../types';

const Row = paced(function ListRow({
  entry,
  first,
  last,
}: Pick<EntryRow, 'entry' | 'first' | 'last'>) {
  return (
    <View className={COLUMN}>
      <EntryButton entry={entry} className={sliceFrame(first, last)} />
    </View>
  );
}, CARD_ROOM);

const renderEntry = ({entry, first, last}: EntryRow) => (
  <Row entry={entry} first={first} last={last} />
);

export const ListLayout = (props: LayoutProps) => (
  <GroupedList {...props} renderEntry={renderEntry} />
);
