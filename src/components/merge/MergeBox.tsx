import {useState} from 'react';
import {View} from 'react-native';
import {isClosed, type Content} from '../../domain/content';
import {METHOD_LABELS, type MergeStatus} from '../../domain/merge';
import {blockersOf, warningsOf} from '../../domain/merge/blockers';
import type {ReviewSummary} from '../../domain/review';
import {updateBranch} from '../../stores/merge/branchEdits';
import {cancelMerge, setDraft} from '../../stores/merge/merging';
import {useFirstHead, useSeenCommit} from '../../stores/review/seenCommit';
import {useAccount} from '../../stores/scope';
import {Button} from '../common';
import {DeleteBranchButton} from './DeleteBranchButton';
import {MergeButton, type MergeChoice} from './MergeButton';
import {MergeFailure} from './MergeFailure';
import {MergeSheet} from './MergeSheet';
import {StatusLine} from './StatusLine';
import {useOpenOnGitHub} from './useOpenOnGitHub';
import {useWriteFailure} from './useWriteFailure';
import {WriteButton} from './WriteButton';

interface MergeBoxProps extends Pick<ReviewSummary, 'merge' | 'checks'> {
  content: Content;
  /** Something else on the page is the main action. */
  isSecondary?: boolean;
}

/** A merge that GitHub will carry out by itself. */
function scheduledMerge({queuePosition, autoMerge, ...merge}: MergeStatus) {
  if (queuePosition !== undefined) {
    return {
      text: `Number ${queuePosition} in the merge queue of ${merge.baseBranch}.`,
      cancelLabel: merge.rights.merge && 'Remove from queue',
    };
  }
  return (
    autoMerge && {
      text: `${autoMerge.login} enabled auto-merge${merge.hasQueue ? '' : ` (${METHOD_LABELS[autoMerge.method]})`}.`,
      cancelLabel: merge.rights.disableAutoMerge && 'Disable auto-merge',
    }
  );
}

function OpenStatus({
  onMerge,
  ...facts
}: MergeBoxProps & {onMerge(choice: MergeChoice): void}) {
  const {content, merge} = facts;
  const account = useAccount();
  const openOnGitHub = useOpenOnGitHub(content);
  const scheduled = scheduledMerge(merge);
  const blockers = merge.queuePosition === undefined ? blockersOf(facts) : [];
  const isClear = blockers.length === 0 && !scheduled;
  const isDraft = content.state === 'draft';
  return (
    <>
      {scheduled && <StatusLine kind="waiting" text={scheduled.text} />}
      {blockers.map(({text}) => (
        <StatusLine
          key={text}
          kind={merge.state === 'unknown' ? 'waiting' : 'blocker'}
          text={text}
        />
      ))}
      {isClear &&
        warningsOf(facts).map(text => (
          <StatusLine key={text} kind="warning" text={text} />
        ))}
      {isClear && (
        <StatusLine text={`No conflicts with ${merge.baseBranch}.`} />
      )}
      {scheduled?.cancelLabel && (
        <WriteButton
          target={{id: content.id, aspect: 'merge'}}
          label={scheduled.cancelLabel}
          onPress={() => cancelMerge(account, content.id)}
        />
      )}
      {isDraft && merge.rights.setDraft && (
        <WriteButton
          target={{id: content.id, aspect: 'draft'}}
          label="Ready for review"
          icon="eye"
          onPress={() => setDraft(account, content.id, false)}
        />
      )}
      {!isDraft && !scheduled && <MergeButton {...facts} onMerge={onMerge} />}
      {blockers.some(({needsGitHub}) => needsGitHub) && (
        <Button {...openOnGitHub} variant="secondary" icon="external-link" />
      )}
    </>
  );
}

/** Whether a pull request can be merged, and the next step towards that or after it. */
export function MergeBox(facts: MergeBoxProps) {
  const {content, merge} = facts;
  const account = useAccount();
  const firstHead = useFirstHead(content.id) ?? merge.headCommit;
  const seenCommit = useSeenCommit(content.id, merge) ?? firstHead;
  const [choice, setChoice] = useState<MergeChoice>();
  const {failure, watch} = useWriteFailure();
  const mayUpdate =
    !isClosed(content) &&
    merge.rights.updateBranch &&
    merge.state !== 'conflicting' &&
    merge.queuePosition === undefined;

  return (
    <View className="gap-2 p-3.5">
      {isClosed(content) ? (
        <StatusLine
          text={[
            content.state === 'merged'
              ? `Merged into ${merge.baseBranch}.`
              : 'Closed without merging.',
            ...(merge.hasHeadBranch ? [] : ['The branch is deleted.']),
          ].join(' ')}
        />
      ) : (
        <OpenStatus {...facts} onMerge={setChoice} />
      )}
      {mayUpdate && (
        <WriteButton
          target={{id: content.id, aspect: 'branch'}}
          label="Update branch"
          icon="refresh-cw"
          onPress={() =>
            watch(updateBranch(account, content.id, merge.headCommit))
          }
        />
      )}
      {isClosed(content) &&
        merge.hasHeadBranch &&
        merge.rights.deleteBranch && (
          <DeleteBranchButton
            id={content.id}
            name={merge.headBranch}
            onStart={watch}
          />
        )}
      {failure && <MergeFailure content={content} failure={failure} />}
      {choice && (
        <MergeSheet
          {...facts}
          {...choice}
          seenCommit={seenCommit}
          onClose={() => setChoice(undefined)}
        />
      )}
    </View>
  );
}
