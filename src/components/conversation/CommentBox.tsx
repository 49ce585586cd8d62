import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import type {Content} from '../../domain/content';
import {bodyProblem} from '../../domain/content/itemText';
import type {Failure} from '../../domain/failure';
import {
  conversation,
  postComment,
  setPostText,
  usePostText,
  useRevision,
} from '../../stores/conversation';
import {useConversationBarrier} from '../../stores/edits/barriers';
import {useIsPending} from '../../stores/edits/editStore';
import {useResource} from '../../stores/resource';
import {useAccount} from '../../stores/scope';
import {useUnsentText} from '../../stores/unsentTextStore';
import {Button, FailureNotice, Text} from '../common';
import {RevisionBox} from './RevisionBox';
import {SuggestingField} from './SuggestingField';

interface CommentBoxProps {
  content: Content;
  onPosted?(): void;
}

function NewComment({
  content,
  barrier,
  onPosted,
}: CommentBoxProps & {barrier?: string}) {
  const account = useAccount();
  const post = {kind: 'comment', contentId: content.id} as const;
  const text = usePostText(post);
  const isSending = useIsPending(content.id, post.kind);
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
      {failure && text !== '' && <FailureNotice failure={failure} />}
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
        readOnly={isSending || Boolean(barrier && !text)}
        error={problem}
        inputClassName="max-h-44"
        beside={
          <Button
            label="Comment"
            compact
            busy={isSending}
            disabled={Boolean(barrier || problem) || !text.trim()}
            hint={barrier}
            onPress={send}
          />
        }
      />
      {barrier && (
        <Text size="caption" tone="ink-faint">
          {barrier}
        </Text>
      )}
    </View>
  );
}

/** Writes a new comment, or edits the one that was chosen for it. */
export function CommentBox({content, onPosted}: CommentBoxProps) {
  const isLoaded = useUnsentText(state => state.isLoaded);
  const revision = useRevision(content.id);
  const barrier = useConversationBarrier(
    useResource(conversation, content.id).data?.barrier,
  );
  if (!isLoaded) {
    return null;
  }
  return revision ? (
    <RevisionBox
      key={revision.id}
      content={content}
      revision={revision}
      barrier={barrier}
    />
  ) : (
    <NewComment content={content} barrier={barrier} onPosted={onPosted} />
  );
}
