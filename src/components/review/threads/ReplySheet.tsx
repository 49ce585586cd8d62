import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {loginOf, type Content} from '../../../domain/content';
import {bodyProblem} from '../../../domain/content/itemText';
import {
  threadPlaceText,
  type FullThread,
} from '../../../domain/conversation/threads';
import {disabledText} from '../../../domain/disabledReason';
import type {Failure} from '../../../domain/failure';
import {openingOf} from '../../../domain/markdown/opening';
import {useIsPending} from '../../../stores/edit';
import {useDisabledReason} from '../../../stores/edit/disabledReasons';
import {sendReply} from '../../../stores/review/threads';
import {changeReply, useReplyText} from '../../../stores/review/unsentReplies';
import {useAccount} from '../../../stores/scope';
import {useToasts} from '../../../stores/toastStore';
import {Button, FailureNotice, Sheet, Text} from '../../common';
import {SuggestingField} from '../../conversation/SuggestingField';

interface ReplySheetProps extends FullThread {
  content: Content;
  onClose(): void;
}

export function ReplySheet({
  content,
  thread,
  comments,
  onClose,
}: ReplySheetProps) {
  const account = useAccount();
  const text = useReplyText(thread.id);
  const isSending = useIsPending(thread.id, 'reply');
  const hint = disabledText(useDisabledReason());
  const showToast = useToasts(state => state.show);
  const [failure, setFailure] = useState<Failure>();
  const problem = bodyProblem(text, 'A reply');
  const last = comments.at(-1);
  const opening = useMemo(
    () => last && openingOf(last.body, account.webUrl),
    [last, account.webUrl],
  );

  async function send() {
    setFailure(undefined);
    const outcome = await sendReply(account, {
      pullRequestId: content.id,
      threadId: thread.id,
    });
    if (!outcome.ok) {
      return setFailure(outcome.failure);
    }
    onClose();
    if (outcome.value.isPending) {
      showToast({message: 'Your reply will be sent with your pending review'});
    }
  }

  return (
    <Sheet
      title="Reply"
      subtitle={threadPlaceText(thread)}
      // It stays until GitHub answers, so that a refusal is seen.
      onClose={() => isSending || onClose()}
      footer={
        <Button
          label="Send reply"
          busy={isSending}
          disabled={Boolean(hint || problem) || !text.trim()}
          hint={hint}
          onPress={send}
        />
      }>
      <View className="gap-2.5">
        <Text
          size="footnote"
          tone="ink-soft"
          numberOfLines={3}
          className="border-l-2 border-line-bold pl-2.5">
          {loginOf(last?.author)}: {opening}
        </Text>
        {failure && text !== '' && <FailureNotice failure={failure} />}
        <SuggestingField
          label="Your reply"
          hideLabel
          placeholder="Write a reply"
          autoFocus
          repository={content.repository?.nameWithOwner}
          value={text}
          onChangeText={typed => changeReply(account, thread.id, {text: typed})}
          readOnly={isSending}
          error={problem}
          hint={hint}
          minLines={3}
        />
      </View>
    </Sheet>
  );
}
