import {useEffect, useMemo, useRef, useState} from 'react';
import {FlatList, Keyboard} from 'react-native';
import {
  CardSlice,
  EmptyState,
  SectionLabel,
  useFreeHeight,
  useLatest,
} from '../common';
import {COLUMN} from '../layout';
import {ResultRow} from './ResultRow';
import {ON_GITHUB, type Result, type SearchRow} from './searchRows';

const ROW_HEIGHT = 60;
/** The top bar, the search box and the bottom bar. */
const BARS_HEIGHT = 190;
const NEW_ROWS_REVEALED = 2;

const rowsThatFill = (height: number) =>
  Math.ceil(Math.max(ROW_HEIGHT, height - BARS_HEIGHT) / ROW_HEIGHT) + 1;

/** Keyed by place, so that the next answer reuses the rows of this one. */
const placeOf = (_: SearchRow, index: number) => String(index);

interface ResultListProps {
  text: string;
  rows: SearchRow[];
  whenEmpty: {title: string; detail: string};
  onOpen(result: Result): void;
  onEndReached(): void;
}

/**
 * Draws one screenful of an answer, and the rest once it is scrolled.
 * FlashList would measure and draw each answer in several passes.
 */
export function ResultList({
  text,
  rows,
  whenEmpty,
  onOpen,
  onEndReached,
}: ResultListProps) {
  const list = useRef<FlatList<SearchRow>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [text]);

  const screenful = rowsThatFill(useFreeHeight());
  const firstNew = rows.findIndex(({key}) => key === ON_GITHUB) + 1;
  const firstCount = firstNew ? firstNew + NEW_ROWS_REVEALED : screenful;
  const answer = `${firstNew} ${text}`;
  const [unfolded, unfold] = useState<string>();
  const isWhole = unfolded === answer;
  if (unfolded && !isWhole) {
    unfold(undefined);
  }

  // A keystroke redraws the list once, when its answer is there.
  const handlers = useLatest({onOpen, onEndReached});
  return useMemo(
    () => (
      <FlatList
        ref={list}
        data={isWhole ? rows : rows.slice(0, firstCount)}
        keyExtractor={placeOf}
        initialNumToRender={firstCount}
        onScroll={({nativeEvent}) => {
          if (nativeEvent.contentOffset.y > 0) {
            unfold(answer);
          }
        }}
        onScrollBeginDrag={Keyboard.dismiss}
        onContentSizeChange={(_, height) => {
          // GitHub's results come last, where they could arrive unseen.
          if (firstNew && !isWhole) {
            list.current?.scrollToOffset({offset: height, animated: false});
            unfold(answer);
          }
        }}
        onEndReached={() =>
          isWhole || rows.length <= firstCount
            ? handlers.current.onEndReached()
            : unfold(answer)
        }
        onEndReachedThreshold={isWhole ? 0.5 : 0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={rows.length > 0 ? `${COLUMN} pb-6` : 'grow'}
        ListEmptyComponent={<EmptyState icon="search" {...whenEmpty} />}
        renderItem={({item: row}) =>
          row.type === 'label' ? (
            <SectionLabel>{row.key}</SectionLabel>
          ) : (
            <CardSlice first={row.first} last={row.last}>
              <ResultRow
                result={row}
                onPress={() => handlers.current.onOpen(row)}
              />
            </CardSlice>
          )
        }
      />
    ),
    [rows, whenEmpty, answer, isWhole, firstNew, firstCount, handlers],
  );
}
