import {memo, useState} from 'react';
import {Keyboard, View} from 'react-native';
import type {Content} from '../../domain/content';
import {bodyProblem} from '../../domain/content/itemText';
import {disabledText, type DisabledReason} from '../../domain/disabledReason';
import type {Failure} from '../../domain/failure';
import {conversation} from '../../stores/conversation/conversation';
import {postComment} from '../../stores/conversation/posting';
import {useCommentEdit} from '../../stores/conversation/unsavedCommentEdit';
import {
  setPostText,
  useLateArrival,
  usePostText,
} from '../../stores/conversation/unsentPosts';
import {useConversationDisabledReason} from '../../stores/edit/disabledReasons';
import {useIsPending} from '../../stores/edit/editStore';
import {useResource} from '../../stores/resource';
import {useAccount} from '../../stores/scope';
import {useUnsentText} from '../../stores/unsentTextStore';
import {Button, FailureNotice, Notice, Text} from '../common';
import {EditCommentBox} from './EditCommentBox';
import {SuggestingField} from './SuggestingField';

interface CommentBoxProps {
  content: Content;
  onPosted?(): void;
}

function NewComment({
  content,
  disabledReason,
  onPosted,
}: CommentBoxProps & {disabledReason?: DisabledReason}) {
  const account = useAccount();
  const post = {kind: 'comment', contentId: content.id} as const;
  const text = usePostText(post);
  const isSending = useIsPending(content.id, post.kind);
  const {arrived, dismiss} = useLateArrival(post);
  const [failure, setFailure] = useState<Failure>();
  const problem = bodyProblem(text, 'A comment');

  async function send() {
    setFailure(undefined);
    const outcome = await postComment(account, content);
    if (outcome.ok) {
      Keyboard.dismiss();
      onPosted?.();
    } else {
      setFailure(outcome.failure);
    }
  }

  return (
    <View className="gap-1.5">
      {arrived ? (
        <Notice
          title="Your comment did reach GitHub"
          action={{
            label: 'Dismiss',
            onPress() {
              setFailure(undefined);
              dismiss();
            },
          }}
        />
      ) : (
        failure && text !== '' && <FailureNotice failure={failure} />
      )}
      <SuggestingField
        label="Add a comment"
        hideLabel
        placeholder="Add a comment"
        repository={content.repository?.nameWithOwner}
        value={text}
        onChangeText={typed => {
          setFailure(undefined);
          setPostText(account, post, typed);
        }}
        // Someone who is mid-sentence when the network drops can finish it.
        readOnly={isSending || Boolean(disabledReason && !text)}
        error={problem}
        maxLines={7}
        beside={
          <Button
            label="Comment"
            compact
            busy={isSending}
            disabled={Boolean(disabledReason || problem) || !text.trim()}
            hint={disabledText(disabledReason)}
            onPress={send}
          />
        }
      />
      {disabledReason && (
        <Text size="caption" tone="ink-faint">
          {disabledText(disabledReason)}
        </Text>
      )}
    </View>
  );
}

/** Writes a new comment, or edits the one that was chosen for it. */
export const CommentBox = memo(function NewOrEdited({
  content,
  onPosted,
}: CommentBoxProps) {
  const isLoaded = useUnsentText(state => state.isLoaded);
  const unsavedEdit = useCommentEdit(content.id);
  const disabledReason = useConversationDisabledReason(
    useResource(conversation, content.id).data?.disabledReason,
  );
  if (!isLoaded) {
    return null;
  }
  return unsavedEdit ? (
    <EditCommentBox
      key={unsavedEdit.id}
      content={content}
      unsavedEdit={unsavedEdit}
      disabledReason={disabledReason}
    />
  ) : (
    <NewComment
      content={content}
      disabledReason={disabledReason}
      onPosted={onPosted}
    />
  );
});
