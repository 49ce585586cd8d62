import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import type {Content} from '../../domain/content';
import {bodyProblem} from '../../domain/content/itemText';
import type {Verdict} from '../../domain/conversation';
import {disabledText} from '../../domain/disabledReason';
import type {Failure} from '../../domain/failure';
import type {Outcome} from '../../domain/outcome';
import {shortCommit} from '../../domain/review';
import {
  whyOnlyComment,
  type ReviewStatus,
} from '../../domain/review/reviewStatus';
import {
  setPostText,
  useLateArrival,
  usePostText,
} from '../../stores/conversation/unsentPosts';
import {useConversationDisabledReason} from '../../stores/edit/disabledReasons';
import type {LiveResource} from '../../stores/resource';
import {isInReview, useDrafts} from '../../stores/review/draftComments';
import {useCheckedStatus} from '../../stores/review/reviewStatus';
import {useSeenCommit} from '../../stores/review/seenCommit';
import {
  discardReview,
  sendReview,
  summaryOf,
} from '../../stores/review/sendReview';
import {useAccount} from '../../stores/scope';
import {useToasts} from '../../stores/toastStore';
import {Button, FailureNotice, Notice, Sheet} from '../common';
import {SuggestingField} from '../conversation';
import {PendingComments} from './PendingComments';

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
  /** The head when the person came to the page. */
  firstHead?: string;
  onReadNewCommits(): void;
  onClose(): void;
}

/** The head as the sheet opened: a push can't change what is approved. */
function useOpeningHead({data, isLoading}: LiveResource<ReviewStatus>) {
  const [cached] = useState(data);
  const [head, setHead] = useState<string>();
  if (!head && data && data !== cached && !isLoading) {
    setHead(data.headCommit);
  }
  return head ?? data?.headCommit;
}

export function ReviewSheet({
  content,
  firstHead,
  onReadNewCommits,
  onClose,
}: ReviewSheetProps) {
  const account = useAccount();
  const post = summaryOf(content.id);
  const text = usePostText(post);
  const checked = useCheckedStatus(content.id);
  const status = checked.data;
  const openingHead = useOpeningHead(checked);
  const commit = useSeenCommit(content.id, status) ?? firstHead ?? openingHead;
  const drafts = useDrafts(content.id);
  const disabledReason = useConversationDisabledReason(status?.lock);
  const showToast = useToasts(state => state.show);
  const {arrived, dismiss} = useLateArrival(post);
  const [underWay, setUnderWay] = useState<Verdict | 'discard'>();
  const [failure, setFailure] = useState<Failure>();
  const problem = bodyProblem(text, 'A review');
  const limit = status && whyOnlyComment(status);
  const pending = status?.pending;
  const saysAnything =
    text.trim() !== '' ||
    drafts.some(isInReview) ||
    Boolean(pending?.commentCount);

  // A summary begun on the web would be replaced by this one, so it starts here.
  const begun = pending?.body ?? '';
  const addBegun = () =>
    setPostText(account, post, `${begun}\n\n${text}`.trim());
  const onBegun = useEffectEvent(
    () => begun && !text && !underWay && addBegun(),
  );
  useEffect(() => {
    onBegun();
  }, [begun]);

  const isAllowed = (verdict: Verdict) =>
    status &&
    !disabledReason &&
    !problem &&
    (verdict === 'commented' || !limit) &&
    (verdict === 'approved' || saysAnything);

  async function finish(
    action: Verdict | 'discard',
    work: Promise<Outcome<unknown>>,
    message: string,
  ) {
    setUnderWay(action);
    setFailure(undefined);
    const outcome = await work;
    setUnderWay(undefined);
    if (outcome.ok) {
      onClose();
      showToast({message});
    } else {
      setFailure(outcome.failure);
    }
  }

  const submit = (verdict: Verdict, message: string) =>
    status &&
    commit &&
    finish(
      verdict,
      sendReview(account, content, {verdict, commit, seen: status}),
      message,
    );

  if (arrived && !underWay) {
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
      subtitle={
        commit
          ? `As of commit ${shortCommit(commit)}`
          : 'Checking for new commits…'
      }
      // It stays until GitHub answers, so that a refusal is seen.
      onClose={() => underWay || onClose()}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {CHOICES.map(({verdict, label, variant, done}) => (
            <Button
              key={verdict}
              label={label}
              variant={variant}
              busy={verdict === underWay}
              disabled={underWay ? verdict !== underWay : !isAllowed(verdict)}
              hint={disabledText(disabledReason)}
              onPress={() => submit(verdict, done)}
              className="grow"
            />
          ))}
        </View>
      }>
      <View className="gap-2.5">
        {status && commit !== status.headCommit && (
          <Notice
            tone="caution"
            title="New commits were pushed"
            detail="Your review is of the commit that you saw. GitHub may count an approval for the new ones too."
            action={
              underWay ? undefined : {label: 'Read', onPress: onReadNewCommits}
            }
          />
        )}
        {failure ? (
          <FailureNotice failure={failure} />
        ) : (
          checked.failure && (
            <FailureNotice
              failure={checked.failure}
              onRetry={checked.refresh}
            />
          )
        )}
        <PendingComments
          drafts={drafts}
          pending={pending}
          commit={commit}
          disabled={!status || Boolean(underWay || disabledReason)}
          isDiscarding={underWay === 'discard'}
          onDiscard={() =>
            finish(
              'discard',
              discardReview(account, content.id, pending),
              'Review discarded',
            )
          }
        />
        {!underWay && !text.includes(begun.trim()) && (
          <Notice
            title="This replaces the summary that you began on GitHub"
            detail={begun}
            action={{label: 'Keep', onPress: addBegun}}
          />
        )}
        <SuggestingField
          label="Review summary"
          hideLabel
          placeholder="Leave a comment"
          repository={content.repository?.nameWithOwner}
          value={text}
          onChangeText={typed => setPostText(account, post, typed)}
          readOnly={Boolean(underWay)}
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
