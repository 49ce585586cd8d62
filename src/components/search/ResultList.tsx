import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef} from 'react';
import {Keyboard, View} from 'react-native';
import {CardSlice, SectionLabel, useLatest} from '../common';
import {COLUMN, PAGE_LIST, revealRow} from '../layout';
import {ResultRow} from './ResultRow';
import {ON_GITHUB, type Result, type SearchRow} from './searchRows';

/** Each keystroke redraws every mounted row. */
const DRAW_DISTANCE = 60;

interface ResultListProps {
  text: string;
  rows: SearchRow[];
  onOpen(result: Result): void;
  onEndReached(): void;
}

export function ResultList({
  text,
  rows,
  onOpen,
  onEndReached,
}: ResultListProps) {
  const list = useRef<FlashListRef<SearchRow>>(null);
  // GitHub's results come last, where they could arrive unseen.
  const firstNew = rows.findIndex(({key}) => key === ON_GITHUB) + 1;
  useEffect(() => {
    if (list.current) {
      revealRow(list.current, firstNew);
    }
  }, [text, firstNew]);

  // A keystroke redraws the list once, when its answer is there.
  const handlers = useLatest({onOpen, onEndReached});
  return useMemo(
    () => (
      <FlashList
        {...PAGE_LIST}
        ref={list}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        onScrollBeginDrag={Keyboard.dismiss}
        onEndReached={() => handlers.current.onEndReached()}
        drawDistance={DRAW_DISTANCE}
        renderItem={({item: row}) => (
          <View className={COLUMN}>
            {row.type === 'label' ? (
              <SectionLabel>{row.key}</SectionLabel>
            ) : (
              <CardSlice first={row.first} last={row.last}>
                <ResultRow
                  result={row}
                  onPress={() => handlers.current.onOpen(row)}
                />
              </CardSlice>
            )}
          </View>
        )}
      />
    ),
    [rows, handlers],
  );
}
