import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useRef} from 'react';
import {View, type ScrollViewProps} from 'react-native';
import type {Content} from '../../domain/content';
import {openScreen} from '../../navigation/routes';
import {useContent} from '../../stores/records/recordStore';
import {CardSlice} from '../common';
import {COLUMN, PAGE_LIST} from '../layout';
import {ContentRow} from './ContentRow';

const openContent = ({id}: Content) => openScreen('Item', {contentId: id});

function ListedContent({
  id,
  ...edges
}: {
  id: string;
  first: boolean;
  last: boolean;
}) {
  const content = useContent(id);
  return content ? (
    <View className={COLUMN}>
      <CardSlice {...edges} className={edges.first ? 'mt-3' : undefined}>
        <ContentRow content={content} onPress={openContent} />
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
