import {useState} from 'react';
import {View} from 'react-native';
import {isClosed, type Content} from '../../domain/content';
import {bodyProblem} from '../../domain/content/itemText';
import type {Verdict} from '../../domain/conversation';
import {disabledText} from '../../domain/disabledReason';
import type {Failure} from '../../domain/failure';
import {shortCommit, type ReviewSummary} from '../../domain/review';
import {submitReview} from '../../stores/conversation/posting';
import {
  setPostText,
  useLateArrival,
  usePostText,
} from '../../stores/conversation/unsentPosts';
import {useConversationDisabledReason} from '../../stores/edit/disabledReasons';
import {useIsPending} from '../../stores/edit/editStore';
import {useAccount} from '../../stores/scope';
import {useToasts} from '../../stores/toastStore';
import {Button, FailureNotice, Notice, Sheet} from '../common';
import {SuggestingField} from '../conversation';

const CHOICES = [
  {
    verdict: 'commented',
    label: 'Comment',
    variant: 'secondary',
    done: 'Review submitted',
  },
  {
    verdict: 'changes_requested',
    label: 'Request changes',
    variant: 'danger',
    done: 'Changes requested',
  },
  {
    verdict: 'approved',
    label: 'Approve',
    variant: 'primary',
    done: 'Pull request approved',
  },
] as const;

interface ReviewSheetProps {
  content: Content;
  summary: ReviewSummary;
  commit: string;
  onClose(): void;
}

function whyOnlyComment(content: Content, {isOwn}: ReviewSummary) {
  if (isOwn) {
    return 'On your own pull request, you can only comment.';
  }
  return isClosed(content)
    ? `This pull request is ${content.state}, so you can only comment.`
    : undefined;
}

export function ReviewSheet({
  content,
  summary,
  commit,
  onClose,
}: ReviewSheetProps) {
  const account = useAccount();
  const post = {kind: 'review', contentId: content.id} as const;
  const text = usePostText(post);
  const isSending = useIsPending(content.id, post.kind);
  const disabledReason = useConversationDisabledReason(summary.disabledReason);
  const showToast = useToasts(state => state.show);
  const {arrived, dismiss} = useLateArrival(post);
  const [chosen, setChosen] = useState<Verdict>();
  const [failure, setFailure] = useState<Failure>();
  const problem = bodyProblem(text, 'A review');
  const limit = whyOnlyComment(content, summary);

  const isAllowed = (verdict: Verdict) =>
    !disabledReason &&
    !problem &&
    (verdict === 'commented' || !limit) &&
    (verdict === 'approved' || text.trim() !== '');

  async function submit(verdict: Verdict, message: string) {
    setChosen(verdict);
    setFailure(undefined);
    const outcome = await submitReview(account, content, {verdict, commit});
    if (outcome.ok) {
      onClose();
      showToast({message});
    } else {
      setFailure(outcome.failure);
    }
  }

  if (arrived) {
    const writeAnother = () => {
      setFailure(undefined);
      dismiss();
    };
    const close = () => {
      onClose();
      dismiss();
    };
    return (
      <Sheet
        title="Review changes"
        onClose={close}
        footer={<Button label="Done" onPress={close} />}>
        <Notice
          title="Your review did reach GitHub"
          detail={
            CHOICES.find(({verdict}) => verdict === arrived.verdict)?.done
          }
          action={{label: 'Write another', onPress: writeAnother}}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Review changes"
      subtitle={`As of commit ${shortCommit(commit)}`}
      // It stays until GitHub answers, so that a refusal is seen.
      onClose={() => isSending || onClose()}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {CHOICES.map(({verdict, label, variant, done}) => (
            <Button
              key={verdict}
              label={label}
              variant={variant}
              busy={isSending && verdict === chosen}
              disabled={isSending ? verdict !== chosen : !isAllowed(verdict)}
              hint={disabledText(disabledReason)}
              onPress={() => submit(verdict, done)}
              className="grow"
            />
          ))}
        </View>
      }>
      <View className="gap-2.5">
        {commit !== summary.headCommit && (
          <Notice
            tone="caution"
            title="New commits were pushed"
            detail="Your review covers the changes that you read, and not these."
          />
        )}
        {failure && <FailureNotice failure={failure} />}
        <SuggestingField
          label="Review summary"
          hideLabel
          placeholder="Leave a comment"
          repository={content.repository?.nameWithOwner}
          value={text}
          onChangeText={typed => setPostText(account, post, typed)}
          readOnly={isSending}
          error={problem}
          hint={
            disabledText(disabledReason) ??
            limit ??
            'Optional when you approve.'
          }
          minLines={4}
        />
      </View>
    </Sheet>
  );
}
