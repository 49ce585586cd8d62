import {View} from 'react-native';
import type {Thread} from '../../../domain/conversation/threads';
import {disabledText} from '../../../domain/disabledReason';
import {useIsPending} from '../../../stores/edit';
import {useDisabledReason} from '../../../stores/edit/disabledReasons';
import {openReply, setResolved} from '../../../stores/review/threads';
import {useReplyText} from '../../../stores/review/unsentReplies';
import {useAccount} from '../../../stores/scope';
import {Button} from '../../common';

export function ThreadActions({
  pullRequestId,
  thread,
}: {
  pullRequestId: string;
  thread: Thread;
}) {
  const {id: threadId, isResolved, canReply, canResolve} = thread;
  const account = useAccount();
  const hint = disabledText(useDisabledReason());
  const isResolving = useIsPending(threadId, 'resolution');
  const hasText = useReplyText(threadId) !== '';
  const shared = {
    variant: 'secondary',
    compact: true,
    disabled: Boolean(hint),
    hint,
    className: 'grow basis-24',
  } as const;
  return canReply || canResolve ? (
    <View className="flex-row flex-wrap gap-x-2 border-t border-line px-3 py-2">
      {canReply && (
        <Button
          {...shared}
          label={hasText ? 'Finish reply' : 'Reply'}
          onPress={() => openReply(account, threadId)}
        />
      )}
      {canResolve && (
        <Button
          {...shared}
          label={isResolved ? 'Unresolve' : 'Resolve'}
          busy={isResolving}
          onPress={() =>
            setResolved(account, {pullRequestId, threadId}, !isResolved)
          }
        />
      )}
    </View>
  ) : null;
}
