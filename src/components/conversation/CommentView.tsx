import {memo} from 'react';
import {View} from 'react-native';
import {loginOf} from '../../domain/content';
import type {Comment} from '../../domain/conversation';
import {shortTimeAgo} from '../../domain/timeAgo';
import {
  refreshComment,
  toggleCommentTask,
} from '../../stores/conversation/commentEdits';
import {useIsOnline} from '../../stores/deviceStore';
import {useAccount} from '../../stores/scope';
import {Avatar, Badge, Fact, Text, useNow} from '../common';
import {Disclosure, Markdown} from '../markdown';
import {CommentMenu} from './CommentMenu';
import {ReactButton, ReactionChips} from './Reactions';
import {VERDICT_STYLES} from './verdictStyles';

interface CommentProps {
  comment: Comment;
  contentId: string;
  repository?: string;
}

function Byline({
  comment: {author, createdAt, isEdited, isPending, verdict},
}: {
  comment: Comment;
}) {
  const age = shortTimeAgo(createdAt, useNow());
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1.5">
      <Text size="footnote" font="semibold" numberOfLines={1}>
        {loginOf(author)}
      </Text>
      {isPending && <Badge label="Pending" tone="caution" />}
      {verdict && <Fact {...VERDICT_STYLES[verdict]} />}
      <Text size="caption" tone="ink-faint">
        {isEdited ? `${age} · edited` : age}
      </Text>
    </View>
  );
}

function CommentBody({comment, contentId, repository}: CommentProps) {
  const account = useAccount();
  const mayTick = useIsOnline() && comment.canUpdate;
  return (
    <Markdown
      source={comment.body}
      bodyHTML={comment.bodyHTML}
      repository={repository}
      url={comment.url}
      onImageExpired={() => refreshComment(account, contentId, comment)}
      onToggleTask={
        mayTick
          ? task => toggleCommentTask(account, contentId, comment, task)
          : undefined
      }
    />
  );
}

export const CommentView = memo(function CommentCard(props: CommentProps) {
  const {comment, contentId} = props;
  const {id, author, hiddenAs, isPending, reactions} = comment;
  const reacting = reactions &&
    comment.body !== '' &&
    !hiddenAs &&
    !isPending && {subject: {contentId, subjectId: id}, reactions};
  return (
    <View role="article">
      <View className="flex-row items-center gap-2 pl-3.5 pr-1">
        <Avatar person={author} size={22} />
        <Byline comment={comment} />
        <View className="flex-row">
          {reacting && (
            <ReactButton {...reacting} label={`React to ${loginOf(author)}`} />
          )}
          <CommentMenu comment={comment} contentId={contentId} />
        </View>
      </View>
      {comment.body ? (
        <View className="px-3.5 pb-3">
          {hiddenAs ? (
            <Disclosure summary={`Hidden as ${hiddenAs}`}>
              <CommentBody {...props} />
            </Disclosure>
          ) : (
            <CommentBody {...props} />
          )}
        </View>
      ) : null}
      {reacting && (
        <ReactionChips {...reacting} className="-mt-2 px-3.5 pb-2" />
      )}
    </View>
  );
});
