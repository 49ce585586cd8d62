import {View} from 'react-native';
import type {Entry} from '../../../../domain/project';
import {sliceFrame} from '../../../common';
import {COLUMN} from '../../../layout';
import {EntryButton} from '../../card/EntryButton';
import {GroupedList} from '../GroupedList';
import {CARD_ROOM, paced} from '../pacing';
import type {RowEdges} from '../rowModel';
import type {LayoutProps} from '../types';

const Row = paced(function ListRow({
  entry,
  first,
  last,
}: RowEdges & {entry: Entry}) {
  return (
    <View className={COLUMN}>
      <EntryButton entry={entry} className={sliceFrame(first, last)} />
    </View>
  );
}, CARD_ROOM);

const renderEntry = (entry: Entry, edges: RowEdges) => (
  <Row entry={entry} {...edges} />
);

export const ListLayout = (props: LayoutProps) => (
  <GroupedList {...props} renderEntry={renderEntry} />
);
