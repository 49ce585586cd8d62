import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {isClosed, type Content} from '../../domain/content';
import {METHOD_LABELS, type MergeMode} from '../../domain/merge';
import {warningsOf, type MergeFacts} from '../../domain/merge/blockers';
import {shortCommit} from '../../domain/review';
import {mergePullRequest} from '../../stores/merge/merging';
import {useCommitMessage} from '../../stores/merge/message';
import {loaderOf} from '../../stores/resource';
import {loadNewestChanges} from '../../stores/review/changes';
import {reviewSummary} from '../../stores/review/review';
import {useAccount} from '../../stores/scope';
import {
  Card,
  FailureNotice,
  Notice,
  Sheet,
  Spinner,
  SwitchRow,
  TextField,
} from '../common';
import {useRouter} from '../layout';
import type {MergeChoice} from './MergeButton';
import {MergeFailure} from './MergeFailure';
import {StatusLine} from './StatusLine';
import {useWriteFailure} from './useWriteFailure';
import {WriteButton} from './WriteButton';

const EFFECTS: Record<MergeMode, (commit: string, base: string) => string> = {
  now: (commit, base) => `Merges everything up to ${commit} into ${base}.`,
  queue: (commit, base) =>
    `Adds ${commit} to the merge queue of ${base}, which chooses the method and the message.`,
  auto: (commit, base) =>
    `GitHub merges ${commit} into ${base} once nothing stands in the way, with whatever people with write access push until then.`,
};

function MessageFields({
  message,
  isMissing,
  failure,
  refresh,
  change,
}: ReturnType<typeof useCommitMessage>) {
  if (isMissing) {
    return failure ? (
      <FailureNotice failure={failure} onRetry={refresh} />
    ) : (
      <View className="h-48 justify-center">
        <Spinner />
      </View>
    );
  }
  return (
    message && (
      <>
        <TextField
          label="Commit title"
          value={message.title}
          error={message.title.trim() ? undefined : 'Give the commit a title.'}
          onChangeText={title => change({title})}
        />
        <TextField
          label="Commit message"
          multiline
          value={message.body}
          onChangeText={body => change({body})}
        />
      </>
    )
  );
}

interface MergeSheetProps extends MergeFacts, MergeChoice {
  content: Content;
  seenCommit: string;
  onClose(): void;
}

export function MergeSheet({
  mode,
  method,
  seenCommit,
  onClose,
  ...facts
}: MergeSheetProps) {
  const {content, merge} = facts;
  const {id} = content;
  const account = useAccount();
  const {openScreen} = useRouter();
  const draft = useCommitMessage(content, merge, method);
  // Fixed as the sheet opens, so that nothing else is merged without a word.
  const [seen] = useState({commit: seenCommit, baseBranch: merge.baseBranch});
  const [commit, setCommit] = useState(seen.commit);
  const {failure, watch, clear} = useWriteFailure();
  const isHeadAccepted = commit === merge.headCommit;
  const message = draft.message && {
    ...draft.message,
    title: draft.message.title.trim(),
  };

  useEffect(() => {
    loaderOf(account, reviewSummary, id).load('changed');
  }, [account, id]);

  function readNewCommits() {
    onClose();
    loadNewestChanges(account, id);
    openScreen('Files', {contentId: id});
  }

  function acceptHead(isAccepted: boolean) {
    clear();
    setCommit(isAccepted ? merge.headCommit : seen.commit);
  }

  async function confirm() {
    const request = {...seen, mode, method, commit, message};
    if (await watch(mergePullRequest(account, id, request))) {
      onClose();
    }
  }

  return (
    <Sheet
      title={merge.hasQueue ? 'Merge when ready' : METHOD_LABELS[method]}
      subtitle={`${merge.headBranch} → ${seen.baseBranch}`}
      onClose={onClose}
      footer={
        <WriteButton
          target={{id, aspect: 'merge'}}
          label={mode === 'auto' ? 'Confirm auto-merge' : 'Confirm merge'}
          variant="primary"
          disabled={
            !isHeadAccepted ||
            draft.isMissing ||
            message?.title === '' ||
            isClosed(content)
          }
          hint={isHeadAccepted ? undefined : 'New commits were pushed'}
          onPress={confirm}
        />
      }>
      <View className="gap-3">
        {failure && isHeadAccepted && (
          <MergeFailure content={content} failure={failure} />
        )}
        {isClosed(content) && !failure && (
          <Notice title={`This pull request is ${content.state}`} />
        )}
        {seen.commit !== merge.headCommit && (
          <>
            <Notice
              tone="caution"
              title="New commits were pushed"
              detail={`You saw ${shortCommit(seen.commit)}. The branch is now at ${shortCommit(merge.headCommit)}.`}
              action={{label: 'Read them', onPress: readNewCommits}}
            />
            <Card>
              <SwitchRow
                label="Merge the new commits too"
                value={isHeadAccepted}
                onChange={acceptHead}
              />
            </Card>
          </>
        )}
        <MessageFields {...draft} />
        {warningsOf(facts).map(text => (
          <StatusLine key={text} kind="warning" text={text} />
        ))}
        {isHeadAccepted && (
          <StatusLine
            text={EFFECTS[mode](shortCommit(commit), seen.baseBranch)}
          />
        )}
      </View>
    </Sheet>
  );
}
