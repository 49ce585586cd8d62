import {useState} from 'react';
import {isClosed, type Content} from '../../domain/content';
import {disabledText, unlessOffline} from '../../domain/disabledReason';
import {conversation} from '../../stores/conversation/conversation';
import {useConversationDisabledReason} from '../../stores/edit/disabledReasons';
import {useHeldState, useResource} from '../../stores/resource';
import {loadNewestChanges} from '../../stores/review/changes';
import {isInReview, useDrafts} from '../../stores/review/draftComments';
import {reviewSummary} from '../../stores/review/review';
import {useFirstHead} from '../../stores/review/seenCommit';
import {useAccount} from '../../stores/scope';
import {useUnsentText} from '../../stores/unsentTextStore';
import {Button, Text, type ButtonProps} from '../common';
import {useRouter} from '../layout';
import {ReviewSheet} from './ReviewSheet';

interface ReviewButtonProps extends Pick<ButtonProps, 'variant'> {
  content: Content;
  isUnderDiff?: boolean;
}

export function ReviewButton({
  content,
  variant,
  isUnderDiff,
}: ReviewButtonProps) {
  const account = useAccount();
  const {openScreen} = useRouter();
  const {comments = [], disabledReason: lock} =
    useResource(conversation, content.id).data ?? {};
  const isLoaded = useUnsentText(state => state.isLoaded);
  const disabledReason = useConversationDisabledReason(lock);
  const [isOpen, setIsOpen] = useState(false);
  const count =
    useDrafts(content.id).filter(isInReview).length +
    comments.filter(({isPending}) => isPending).length;
  const isOwn = useHeldState(reviewSummary, content.id).data?.isOwn;
  const firstHead = useFirstHead(content.id);

  function readNewCommits() {
    setIsOpen(false);
    loadNewestChanges(account, content.id);
    if (!isUnderDiff) {
      openScreen('Files', {contentId: content.id});
    }
  }

  return (
    <>
      <Button
        label={count > 0 ? `Review changes (${count})` : 'Review changes'}
        aria-label="Review changes"
        variant={
          variant ?? (isOwn || isClosed(content) ? 'secondary' : 'primary')
        }
        disabled={!isLoaded || Boolean(disabledReason)}
        hint={
          disabledText(disabledReason) ??
          (count > 0 ? `${count} pending` : undefined)
        }
        onPress={() => setIsOpen(true)}
      />
      {unlessOffline(disabledReason) && (
        <Text size="caption" tone="ink-faint" className="pt-1.5 text-center">
          {disabledText(disabledReason)}
        </Text>
      )}
      {isOpen && (
        <ReviewSheet
          content={content}
          firstHead={firstHead}
          onReadNewCommits={readNewCommits}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
