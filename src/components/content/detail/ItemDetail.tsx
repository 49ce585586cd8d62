import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {memo, useCallback, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {KIND_LABELS, referenceOf, type Content} from '../../../domain/content';
import {commentsOf} from '../../../domain/conversation/threads';
import {withCommas} from '../../../domain/text';
import type {Steps} from '../../../stores/navigation/itemLists';
import {useIsWide} from '../../../theme';
import {CommentBox, ConversationRowView} from '../../conversation';
import {
  BottomBar,
  COLUMN,
  READING_LIST,
  ResourceAge,
  ResourceNotice,
  Screen,
  useNewRows,
  usePullToRefresh,
} from '../../layout';
import {useLinkedRow} from '../../links';
import {ScrollerContext, type Scroller} from '../../markdown';
import {ReviewSection} from '../../review';
import {Properties, PropertyChips} from '../properties';
import {RelationRowView, SubIssueForm} from '../relations';
import {Description} from './Description';
import {DescriptionReactions} from './DescriptionReactions';
import {Heading} from './Heading';
import {TopBarActions} from './TopBarActions';
import {useAddingSubIssues} from './useAddingSubIssues';
import {useItemDetail, type DetailRow} from './useItemDetail';

const ROW_ROOM = 112;

/** What fits a narrow top bar, by whether it has previous and next. */
const MAX_TITLE_LENGTH = {alone: 22, stepping: 16};

/** A long repository name moves to the second line, or it would push the number out. */
function namesOf(content: Content, isWide: boolean, steps?: Steps) {
  const reference = referenceOf(content);
  const kind = content.kind === 'draft' ? undefined : KIND_LABELS[content.kind];
  const place =
    steps && `${withCommas(steps.position)} of ${withCommas(steps.count)}`;
  const fits = (title: string) =>
    isWide || title.length <= MAX_TITLE_LENGTH[steps ? 'stepping' : 'alone'];
  if (fits(reference)) {
    return {title: reference, prefix: place ?? kind};
  }
  const numbered = `${kind} #${content.number}`;
  return {
    title: fits(numbered) ? numbered : `#${content.number}`,
    prefix: [place, content.repository?.nameWithOwner]
      .filter(Boolean)
      .join(' · '),
  };
}

const DetailRowView = memo(function AnyRow({
  row,
  content,
  projectId,
  onAddSubIssue,
}: {
  row: DetailRow;
  content: Content;
  projectId?: string;
  onAddSubIssue(): void;
}) {
  switch (row.type) {
    case 'heading':
      return <Heading content={content} />;
    case 'description':
      return (
        <>
          <Description content={content} mayMove={row.mayMove} />
          {!row.mayMove && <DescriptionReactions contentId={content.id} />}
        </>
      );
    case 'review':
      return (
        <ReviewSection
          content={content}
          mayMove={row.mayMove}
          mayGrow={row.mayGrow}
        />
      );
    case 'properties':
      return (
        <PropertyChips
          content={content}
          projectId={projectId}
          mayGrow={row.mayGrow}
        />
      );
    case 'relationLabel':
    case 'related':
    case 'newSubIssues':
    case 'relationButtons':
      return (
        <RelationRowView
          row={row}
          content={content}
          projectId={projectId}
          onAddSubIssue={onAddSubIssue}
        />
      );
    default:
      return <ConversationRowView row={row} content={content} />;
  }
});

interface ItemDetailProps {
  content: Content;
  steps?: Steps;
  /** The project that the person came from. */
  projectId?: string;
  /** The anchor of the comment that a link names. */
  comment?: string;
}

export const ItemDetail = memo(function ItemPage({
  content,
  steps,
  projectId,
  comment,
}: ItemDetailProps) {
  const isWide = useIsWide();
  const {rows, whole} = useItemDetail(content, {withProperties: !isWide});
  const {title, prefix} = namesOf(content, isWide, steps);
  const list = useRef<FlashListRef<DetailRow>>(null);
  const linkedIndex = rows.findIndex(
    row =>
      row.type === 'comment' &&
      commentsOf(row).some(({url}) => url.endsWith(`#${comment}`)),
  );
  const {scrollToEnd, ...linkedRow} = useLinkedRow(list, linkedIndex);
  const adding = useAddingSubIssues(list, rows);
  // FlashList's types give the component where it returns an instance.
  const scrollerOf = useCallback(
    () => list.current?.getNativeScrollRef() as unknown as Scroller | undefined,
    [],
  );
  const refreshControl = usePullToRefresh(whole);
  const renderRow = useCallback<ListRenderItem<DetailRow>>(
    ({item, index}) => (
      <View className={COLUMN}>
        {index === linkedIndex && (
          <View
            testID="linked-comment"
            className="absolute inset-y-3 left-1.5 w-1 rounded-full bg-brand"
          />
        )}
        <ScrollerContext value={scrollerOf}>
          <DetailRowView
            row={item}
            content={content}
            projectId={projectId}
            onAddSubIssue={adding.start}
          />
        </ScrollerContext>
      </View>
    ),
    [linkedIndex, scrollerOf, content, projectId, adding.start],
  );
  const renderItem = useNewRows(renderRow, ROW_ROOM);
  return (
    <Screen
      title={title}
      subtitle={<ResourceAge resource={whole} prefix={prefix} />}
      actions={<TopBarActions content={content} steps={steps} />}>
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <ResourceNotice resource={whole} />
          {rows.length === 0 ? (
            <View className="flex-1" />
          ) : (
            <FlashList
              {...READING_LIST}
              {...linkedRow}
              ref={list}
              testID="item-page"
              onLayout={adding.onListLayout}
              data={rows}
              keyExtractor={row => row.key}
              getItemType={row => row.type}
              refreshControl={refreshControl}
              renderItem={renderItem}
            />
          )}
          {content.kind !== 'draft' && (
            <BottomBar>
              {adding.isOn ? (
                <SubIssueForm
                  parent={content}
                  projectId={projectId}
                  onClose={adding.stop}
                />
              ) : (
                <CommentBox content={content} onPosted={scrollToEnd} />
              )}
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
});
