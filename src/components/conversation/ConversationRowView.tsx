import {View} from 'react-native';
import type {Content} from '../../domain/content';
import {commentsOf} from '../../domain/conversation/threads';
import {countOf} from '../../domain/text';
import {conversation} from '../../stores/conversation/conversation';
import {useIsOnline} from '../../stores/deviceStore';
import {loaderOf} from '../../stores/resource';
import {useAccount} from '../../stores/scope';
import {
  CardSlice,
  EmptySection,
  FailureNotice,
  SectionLabel,
  Spinner,
  Text,
} from '../common';
import {ThreadView} from '../review/threads';
import {CommentView} from './CommentView';
import type {ConversationRow} from './conversationRows';
import {EventView} from './EventView';

interface RowProps<Row = ConversationRow> {
  row: Row;
  content: Content;
}

function ConversationEnd({
  row: {failure, isComplete, isEmpty},
  content,
}: RowProps<Extract<ConversationRow, {type: 'conversationEnd'}>>) {
  const account = useAccount();
  const isOnline = useIsOnline();
  if (failure && failure.kind !== 'offline') {
    const retry = () =>
      loaderOf(account, conversation, content.id).load('pull');
    return <FailureNotice failure={failure} tone="caution" onRetry={retry} />;
  }
  if (isComplete && !isEmpty) {
    return null;
  }
  const unsaved = isEmpty
    ? 'Offline — no saved comments'
    : 'Offline — later comments aren’t saved';
  const line = isComplete ? 'No comments yet' : unsaved;
  return (
    <EmptySection>
      {isComplete || !isOnline ? line : <Spinner label="Loading comments" />}
    </EmptySection>
  );
}

export function ConversationRowView({row, content}: RowProps) {
  switch (row.type) {
    case 'conversationLabel':
      return (
        <>
          <SectionLabel>
            {row.count
              ? `Activity · ${countOf(row.count, 'comment')}`
              : 'Activity'}
          </SectionLabel>
          {row.hasEarlierEvents && (
            <Text size="caption" tone="ink-faint" className="px-0.5 pb-2">
              All comments show, with the newest 100 events.
            </Text>
          )}
        </>
      );
    case 'event':
      return (
        <EventView
          event={row.event}
          repository={content.repository?.nameWithOwner}
        />
      );
    case 'comment':
      return (
        <CardSlice
          first={row.first}
          last={row.last}
          className={row.last ? 'mb-2.5' : undefined}>
          {/* The key keeps what was unfolded from passing to a recycled row. */}
          {row.thread ? (
            <ThreadView
              key={row.key}
              content={content}
              thread={row.thread}
              comments={commentsOf(row)}
            />
          ) : (
            <CommentView
              key={row.key}
              comment={row.comment}
              contentId={content.id}
              repository={content.repository?.nameWithOwner}
            />
          )}
        </CardSlice>
      );
    case 'conversationEnd':
      return (
        <View className="pb-1">
          <ConversationEnd row={row} content={content} />
        </View>
      );
  }
}
