import clsx from 'clsx';
import {useEffect, useRef} from 'react';
import {FlatList, View} from 'react-native';
import type {Group} from '../../../../domain/projectView/grouping';
import {Pressable} from '../../../common';
import {
  GroupAction,
  GroupTitle,
  spokenTitleOf,
  useSumText,
} from '../GroupHeader';

interface ColumnTabProps {
  group: Group;
  isShown: boolean;
  onPress(): void;
}

function ColumnTab({group, isShown, onPress}: ColumnTabProps) {
  return (
    <Pressable
      role="tab"
      aria-label={spokenTitleOf(group)}
      aria-selected={isShown}
      accessibilityHint={useSumText(group)}
      onPress={onPress}
      className={clsx(
        'mx-2 min-h-11 max-w-64 flex-row border-b-2 px-0.5 active:opacity-60',
        isShown ? 'border-brand' : 'border-transparent',
      )}>
      <GroupTitle group={group} />
    </Pressable>
  );
}

interface ColumnTabsProps {
  groups: Group[];
  page: number;
  onTurn(page: number): void;
}

/** The header of a paged board: every column's name, and the shown one's action. */
export function ColumnTabs({groups, page, onTurn}: ColumnTabsProps) {
  const strip = useRef<FlatList<Group>>(null);
  const shown = groups[page];
  useEffect(
    () => strip.current?.scrollToIndex({index: page, viewPosition: 0.5}),
    [page],
  );

  return (
    <View className="mb-1.5 flex-row items-center pr-3">
      <FlatList
        ref={strip}
        role="tablist"
        aria-label="Columns"
        horizontal
        data={groups}
        extraData={page}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-2"
        onScrollToIndexFailed={({index, averageItemLength}) =>
          strip.current?.scrollToOffset({offset: index * averageItemLength})
        }
        renderItem={({item: group, index}) => (
          <ColumnTab
            group={group}
            isShown={index === page}
            onPress={() => onTurn(index)}
          />
        )}
      />
      {shown && <GroupAction group={shown} />}
    </View>
  );
}
