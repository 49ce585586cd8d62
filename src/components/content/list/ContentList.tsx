import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useCallback, useRef} from 'react';
import {View, type ScrollViewProps} from 'react-native';
import {useContent} from '../../../stores/records/recordStore';
import {useRowInView} from '../../../stores/resource';
import {CardSlice} from '../../common';
import {COLUMN, PAGE_LIST, useRouter} from '../../layout';
import {ContentRow} from './ContentRow';

function ListedContent({
  id,
  ...edges
}: {
  id: string;
  first: boolean;
  last: boolean;
}) {
  const {openScreen} = useRouter();
  const content = useContent(id);
  useRowInView({contentId: id});
  const open = useCallback(
    () => openScreen('Item', {contentId: id}),
    [openScreen, id],
  );
  return content ? (
    <View className={COLUMN}>
      <CardSlice {...edges} className={edges.first ? 'mt-3' : undefined}>
        <ContentRow content={content} onPress={open} />
      </CardSlice>
    </View>
  ) : null;
}

interface ContentListProps extends Pick<ScrollViewProps, 'refreshControl'> {
  contentIds: readonly string[];
}

/** A screenful of issues and pull requests in one card. */
export function ContentList({contentIds, refreshControl}: ContentListProps) {
  const list = useRef<FlashListRef<string>>(null);
  useScrollToTop(list);
  return (
    <FlashList
      {...PAGE_LIST}
      ref={list}
      data={contentIds}
      keyExtractor={id => id}
      refreshControl={refreshControl}
      renderItem={({item, index}) => (
        <ListedContent
          id={item}
          first={index === 0}
          last={index === contentIds.length - 1}
        />
      )}
    />
  );
}
