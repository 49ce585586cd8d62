import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {sliceFrame} from '../../../common';
import {COLUMN} from '../../../layout';
import {EntryButton} from '../../card/EntryButton';
import {GroupedList} from '../GroupedList';
import type {EntryRow} from '../rowModel';
import type {LayoutProps} from '../types';

const Row = memo(function ListRow({
  entry,
  first,
  last,
}: Pick<EntryRow, 'entry' | 'first' | 'last'>) {
  return (
    <View className={COLUMN}>
      <EntryButton entry={entry} className={sliceFrame(first, last)} />
    </View>
  );
});

const renderEntry = ({entry, first, last}: EntryRow) => (
  <Row entry={entry} first={first} last={last} />
);

const renderFrame = (content: ReactElement) => (
  <View className={`${COLUMN} bg-page`}>{content}</View>
);

export function ListLayout({
  view,
  refreshControl,
  revealedId,
  isComplete,
}: LayoutProps) {
  return (
    <GroupedList
      view={view}
      refreshControl={refreshControl}
      revealedId={revealedId}
      isComplete={isComplete}
      renderEntry={renderEntry}
      renderFrame={renderFrame}
    />
  );
}
