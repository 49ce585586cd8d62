import {useDeferredValue, useEffect} from 'react';
import {View} from 'react-native';
import type {Content} from '../../domain/content';
import {disabledText} from '../../domain/disabledReason';
import type {Changes} from '../../domain/review/diff';
import type {ReviewStatus} from '../../domain/review/reviewStatus';
import {useDisabledReason} from '../../stores/edit/disabledReasons';
import type {LiveResource} from '../../stores/resource';
import {noteCommitRead} from '../../stores/review/commitsRead';
import {useAccount} from '../../stores/scope';
import {EmptyState} from '../common';
import {usePullToRefresh} from '../layout';
import {ChangesNotices} from './ChangesNotices';
import {DiffList} from './diff';
import {EarlierDraftsNotice} from './EarlierDraftsNotice';
import {SinceLastReview, useSinceLastReview} from './SinceLastReview';

interface ChangesViewProps {
  content: Content;
  changes: Changes;
  resource: LiveResource<Changes>;
  status?: ReviewStatus;
  isSplit: boolean;
  /** Given while the file list is open. */
  onCloseFileList?(): void;
}

export function ChangesView({
  changes,
  resource,
  status,
  ...list
}: ChangesViewProps) {
  const {id} = list.content;
  const {commit} = changes;
  const account = useAccount();
  const refreshControl = usePullToRefresh(resource);
  const offline = disabledText(useDisabledReason());
  useEffect(() => {
    noteCommitRead(account, id, commit);
  }, [account, id, commit]);

  const {headCommit = commit, lock} = status ?? {};
  const since = useSinceLastReview(list.content, changes, status);
  const {newFiles} = since;
  const files = newFiles ?? changes.files;
  // The task that brings the diff doesn't also build its thousands of rows.
  const hasTime = useDeferredValue(true, false);

  return (
    <View className="flex-1">
      <ChangesNotices changes={changes} resource={resource} status={status} />
      {headCommit === commit && (
        <EarlierDraftsNotice pullRequestId={id} changes={changes} />
      )}
      <SinceLastReview {...since} />
      {files.length === 0 ? (
        <EmptyState
          icon="file-diff"
          title="No changed files"
          detail={
            newFiles
              ? 'The new commits change none of this pull request’s files.'
              : 'This pull request changes nothing yet.'
          }
        />
      ) : (
        hasTime && (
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
        )
      )}
    </View>
  );
}
