import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useCallback, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {KIND_LABELS, referenceOf, type Content} from '../../../domain/content';
import {useIsWide} from '../../../theme';
import {CommentBox, ConversationRowView} from '../../conversation';
import {
  BottomBar,
  COLUMN,
  PAGE_LIST,
  ResourceAge,
  ResourceNotice,
  Screen,
  usePullToRefresh,
} from '../../layout';
import {ScrollerContext, type Scroller} from '../../markdown';
import {ReviewSection} from '../../review';
import {Properties} from '../properties';
import {Description} from './Description';
import {Heading} from './Heading';
import {RelationRowView} from './RelationRowView';
import {TopBarActions} from './TopBarActions';
import {useItemDetail, type DetailRow} from './useItemDetail';

const MAX_PHONE_TITLE_LENGTH = 18;

/** A long repository name moves to the second line, or it would push the number out. */
function namesOf(content: Content, isWide: boolean) {
  const reference = referenceOf(content);
  const kind = content.kind === 'draft' ? undefined : KIND_LABELS[content.kind];
  return isWide || reference.length <= MAX_PHONE_TITLE_LENGTH
    ? {title: reference, prefix: kind}
    : {
        title: `${kind} #${content.number}`,
        prefix: content.repository?.nameWithOwner,
      };
}

const DetailRowView = memo(function AnyRow({
  row,
  content,
}: {
  row: DetailRow;
  content: Content;
}) {
  switch (row.type) {
    case 'heading':
      return <Heading content={content} />;
    case 'description':
      return <Description content={content} />;
    case 'review':
      return <ReviewSection content={content} />;
    case 'properties':
      return <Properties content={content} />;
    case 'relationLabel':
    case 'related':
      return <RelationRowView row={row} />;
    default:
      return <ConversationRowView row={row} content={content} />;
  }
});

export function ItemDetail({content}: {content: Content}) {
  const isWide = useIsWide();
  const {rows, whole} = useItemDetail(content, {withProperties: !isWide});
  const {title, prefix} = namesOf(content, isWide);
  const list = useRef<FlashListRef<DetailRow>>(null);
  // FlashList's types give the component where it returns an instance.
  const scrollerOf = useCallback(
    () => list.current?.getNativeScrollRef() as unknown as Scroller | undefined,
    [],
  );
  return (
    <Screen
      title={title}
      subtitle={<ResourceAge resource={whole} prefix={prefix} />}
      actions={<TopBarActions content={content} />}>
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <ResourceNotice resource={whole} />
          <FlashList
            {...PAGE_LIST}
            ref={list}
            data={rows}
            keyExtractor={row => row.key}
            getItemType={row => row.type}
            refreshControl={usePullToRefresh(whole)}
            renderItem={({item}) => (
              <View className={COLUMN}>
                <ScrollerContext value={scrollerOf}>
                  <DetailRowView row={item} content={content} />
                </ScrollerContext>
              </View>
            )}
          />
          {content.kind !== 'draft' && (
            <BottomBar>
              <CommentBox
                content={content}
                onPosted={() => list.current?.scrollToEnd()}
              />
            </BottomBar>
          )}
        </View>
        {isWide && (
          <View className="w-[360px] border-l border-line">
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="px-4 pb-6">
              <Properties content={content} />
            </ScrollView>
          </View>
        )}
      </View>
    </Screen>
  );
}
