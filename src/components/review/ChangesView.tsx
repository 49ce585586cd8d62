import {useEffect, useState} from 'react';
import {View} from 'react-native';
import type {Content} from '../../domain/content';
import {disabledText} from '../../domain/disabledReason';
import type {Changes, Comparison} from '../../domain/review/diff';
import type {ReviewStatus} from '../../domain/review/reviewStatus';
import {useDisabledReason} from '../../stores/edit/disabledReasons';
import {useResource, type LiveResource} from '../../stores/resource';
import {comparison} from '../../stores/review/changes';
import {noteCommitRead} from '../../stores/review/commitsRead';
import {useAccount} from '../../stores/scope';
import {Chip, EmptyState, FailureNotice, Notice, Spinner} from '../common';
import {usePullToRefresh} from '../layout';
import {ChangesNotices} from './ChangesNotices';
import {DiffList} from './diff';

interface ChangesViewProps {
  content: Content;
  changes: Changes;
  resource: LiveResource<Changes>;
  status?: ReviewStatus;
  isSplit: boolean;
  /** Given while the file list is open. */
  onCloseFileList?(): void;
}

function ComparisonNotice({data, failure, refresh}: LiveResource<Comparison>) {
  if (data?.kind === 'rewritten') {
    return (
      <Notice
        tone="caution"
        title="Showing all changes"
        detail="A force push replaced the commit that you reviewed, so GitHub can’t tell what is new."
        className="mx-3 mb-3"
      />
    );
  }
  if (data?.isCut) {
    return (
      <Notice
        title="Some new changes may be missing"
        detail={`GitHub compares only ${data.files.length} files.`}
        className="mx-3 mb-3"
      />
    );
  }
  return failure && !data ? (
    <FailureNotice failure={failure} onRetry={refresh} className="mx-3 mb-3" />
  ) : null;
}

export function ChangesView({
  changes,
  resource,
  status,
  ...list
}: ChangesViewProps) {
  const {id, repository} = list.content;
  const {commit} = changes;
  const account = useAccount();
  const refreshControl = usePullToRefresh(resource);
  const offline = disabledText(useDisabledReason());
  useEffect(() => noteCommitRead(account, id, commit), [account, id, commit]);

  const [wantsNew, setWantsNew] = useState(false);
  const {headCommit = commit, lastReviewedCommit: from, lock} = status ?? {};
  const range =
    repository && from && from !== commit && from !== headCommit
      ? {repository: repository.nameWithOwner, from, to: commit}
      : undefined;
  const compared = useResource(comparison, wantsNew ? range : undefined);
  const newFiles =
    compared.data?.kind === 'compared' ? compared.data.files : undefined;
  const files = newFiles ?? changes.files;

  return (
    <View className="flex-1">
      <ChangesNotices changes={changes} resource={resource} status={status} />
      {range && (
        <View className="flex-row px-3 py-1">
          <Chip
            label="Since my last review"
            selected={wantsNew}
            leading={compared.isLoading && <Spinner />}
            onPress={() => setWantsNew(!wantsNew)}
          />
        </View>
      )}
      <ComparisonNotice {...compared} />
      {files.length === 0 ? (
        <EmptyState
          icon="file-diff"
          title="No changed files"
          detail={
            newFiles
              ? 'The new commits change nothing.'
              : 'This pull request changes nothing yet.'
          }
        />
      ) : (
        <DiffList
          {...list}
          key={`${commit} ${Boolean(newFiles)}`}
          commit={commit}
          files={files}
          ownFiles={changes.files}
          whyNoComments={disabledText(lock && {kind: lock})}
          // GitHub marks a file as it is now, which may not be as it is shown.
          whyNotMarkable={
            offline ??
            (headCommit === commit ? undefined : 'Load the new commits first')
          }
          refreshControl={refreshControl}
        />
      )}
    </View>
  );
}
