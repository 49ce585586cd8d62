import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import clsx from 'clsx';
import {memo, useCallback, useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';
import {itemParamsOf, useItemList} from '../../../stores/navigation/itemLists';
import {useIsRowOpen, usePane} from '../../../stores/navigation/paneStore';
import {useContent} from '../../../stores/records/recordStore';
import {useRowInView} from '../../../stores/resource';
import {CardSlice} from '../../common';
import {
  COLUMN,
  PAGE_LIST,
  revealRow,
  useNewRows,
  useRouter,
} from '../../layout';
import {ContentRow, type ContentRowProps} from './ContentRow';

type RowFacts = Pick<ContentRowProps, 'renderFacts'>;

const ROW_ROOM = 120;

const ListedContent = memo(function RowInCard({
  id,
  listKey,
  renderFacts,
  ...edges
}: RowFacts & {
  id: string;
  listKey: string;
  first: boolean;
  last: boolean;
}) {
  const {openScreen} = useRouter();
  const content = useContent(id);
  useRowInView({contentId: id});
  const isOpen = useIsRowOpen(id);
  const open = useCallback(
    () => openScreen('Item', itemParamsOf(listKey, {key: id, contentId: id})),
    [openScreen, listKey, id],
  );
  return content ? (
    <View className={clsx(COLUMN, edges.first && 'pt-3')}>
      <CardSlice {...edges}>
        <ContentRow
          content={content}
          isOpen={isOpen}
          renderFacts={renderFacts}
          onPress={open}
        />
      </CardSlice>
    </View>
  ) : null;
});

interface ContentListProps
  extends
    RowFacts,
    Pick<
      FlashListProps<string>,
      | 'refreshControl'
      | 'contentContainerStyle'
      | 'onEndReached'
      | 'ListHeaderComponent'
    > {
  /** Tells it from the other lists that previous and next step through. */
  listKey: string;
  contentIds: readonly string[];
}

/** A screenful of issues and pull requests in one card. */
export function ContentList({
  listKey,
  contentIds,
  renderFacts,
  ...listProps
}: ContentListProps) {
  const list = useRef<FlashListRef<string>>(null);
  useScrollToTop(list);
  useItemList(
    listKey,
    useCallback(
      () => contentIds.map(id => ({key: id, contentId: id})),
      [contentIds],
    ),
  );

  const steppedKey = usePane(pane => pane.steppedKey);
  const reveal = useEffectEvent((id = '') => {
    if (list.current && contentIds.includes(id)) {
      revealRow(list.current, contentIds.indexOf(id));
    }
  });
  useEffect(() => reveal(steppedKey), [steppedKey]);

  const lastId = contentIds.at(-1);
  const renderRow = useCallback<ListRenderItem<string>>(
    ({item, index}) => (
      <ListedContent
        id={item}
        listKey={listKey}
        renderFacts={renderFacts}
        first={index === 0}
        last={item === lastId}
      />
    ),
    [listKey, renderFacts, lastId],
  );
  const renderItem = useNewRows(renderRow, ROW_ROOM);

  return (
    <FlashList
      {...PAGE_LIST}
      {...listProps}
      ref={list}
      data={contentIds}
      keyExtractor={id => id}
      renderItem={renderItem}
    />
  );
}
