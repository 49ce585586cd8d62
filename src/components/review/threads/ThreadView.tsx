import clsx from 'clsx';
import {startTransition, useState} from 'react';
import {View} from 'react-native';
import {loginOf, type Content} from '../../../domain/content';
import {
  threadPlaceText,
  type FullThread,
} from '../../../domain/conversation/threads';
import {countOf} from '../../../domain/text';
import {openReply, useOpenReply} from '../../../stores/review/threads';
import {useAccount} from '../../../stores/scope';
import {Badge, Button, Icon, Pressable, Text} from '../../common';
import {CommentView} from '../../conversation/CommentView';
import {DiffExcerpt} from '../diff/DiffExcerpt';
import {ReplySheet} from './ReplySheet';
import {Suggestions} from './Suggestions';
import {ThreadActions} from './ThreadActions';

interface ThreadProps extends FullThread {
  content: Content;
  /** It stands under its line in the diff, so only a range needs to say where it is. */
  isAtLine?: boolean;
}

/** A thread is one row of its list, so a long one starts with only its last replies. */
const REPLIES_AT_FIRST = 5;
const REPLIES_A_TAP = 20;

const isFoldedAtFirst = ({thread, comments}: FullThread) =>
  thread.isResolved || (thread.isOutdated && !comments[0]?.isPending);

function ThreadHeader({
  thread,
  comments,
  isOpen,
  onPress,
}: FullThread & {isOpen: boolean; onPress(): void}) {
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 bg-panel px-3 py-1.5 active:bg-pressed">
      <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} size={16} />
      <View className="flex-1">
        <Text size="caption" font="mono" tone="ink-soft">
          {threadPlaceText(thread)}
        </Text>
        {!isOpen && (
          <Text size="caption" tone="ink-faint">
            {loginOf(comments[0]?.author)} ·{' '}
            {countOf(comments.length, 'comment')}
          </Text>
        )}
      </View>
      <View className="items-end gap-1">
        {thread.isOutdated && <Badge label="Outdated" tone="caution" />}
        {thread.isResolved && <Badge label="Resolved" tone="good" />}
      </View>
    </Pressable>
  );
}

function ThreadComments({content, thread, comments}: ThreadProps) {
  const [replies, setReplies] = useState(REPLIES_AT_FIRST);
  const hiddenCount = Math.max(0, comments.length - 1 - replies);
  const nextCount = Math.min(hiddenCount, REPLIES_A_TAP);
  const shown = comments.filter(
    (_, index) => index === 0 || index > hiddenCount,
  );
  return (
    <Suggestions place={thread}>
      {shown.map((comment, index) => (
        <View
          key={comment.id}
          className={clsx('border-line', index > 0 && 'border-t')}>
          <CommentView
            comment={comment}
            contentId={content.id}
            repository={content.repository?.nameWithOwner}
          />
          {index === 0 && hiddenCount > 0 && (
            <Button
              label={`Show ${countOf(nextCount, 'earlier comment')}`}
              variant="plain"
              compact
              onPress={() =>
                startTransition(() => setReplies(replies + REPLIES_A_TAP))
              }
            />
          )}
        </View>
      ))}
    </Suggestions>
  );
}

/** A thread, in the diff or in the conversation. Resolved and outdated ones start folded. */
export function ThreadView(props: ThreadProps) {
  const {content, thread, comments, isAtLine} = props;
  const account = useAccount();
  const isReplying = useOpenReply(({threadId}) => threadId === thread.id);
  const isPending = comments[0]?.isPending;
  const startsFolded = isFoldedAtFirst(props);
  // A choice lapses when the thread is resolved or unresolved.
  const [choice, setChoice] = useState<{
    isOpen: boolean;
    isResolved: boolean;
  }>();
  const isOpen =
    choice?.isResolved === thread.isResolved ? choice.isOpen : !startsFolded;
  return (
    <View>
      {(startsFolded || !isAtLine || !isOpen || thread.start) && (
        <ThreadHeader
          thread={thread}
          comments={comments}
          isOpen={isOpen}
          onPress={() =>
            setChoice({isOpen: !isOpen, isResolved: thread.isResolved})
          }
        />
      )}
      {isOpen && !isAtLine && (
        <DiffExcerpt path={thread.path} excerpt={thread.excerpt} />
      )}
      {isOpen && <ThreadComments {...props} />}
      {isOpen && !isPending && (
        <ThreadActions pullRequestId={content.id} thread={thread} />
      )}
      {isReplying && (
        <ReplySheet
          content={content}
          thread={thread}
          comments={comments}
          onClose={() => openReply(account, undefined)}
        />
      )}
    </View>
  );
}
