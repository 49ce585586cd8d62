import {useEffect} from 'react';
import {View} from 'react-native';
import type {Changes} from '../../domain/review/diff';
import {countOf, withCommas} from '../../domain/text';
import {useContent} from '../../stores/records/recordStore';
import {useResource, type LiveResource} from '../../stores/resource';
import {noteCommitRead} from '../../stores/review/commitsRead';
import {reviewSummary} from '../../stores/review/review';
import {useAccount} from '../../stores/scope';
import {EmptyState, Notice, ProgressBar} from '../common';
import {usePullToRefresh} from '../layout';
import {DiffList} from './diff';

interface ChangesViewProps {
  contentId: string;
  changes: Changes;
  resource: LiveResource<Changes>;
}

export function ChangesView({contentId, changes, resource}: ChangesViewProps) {
  const {commit, files, fileCount, isComplete} = changes;
  const account = useAccount();
  const url = useContent(contentId)?.url;
  const head = useResource(reviewSummary, contentId).data?.headCommit ?? commit;
  const refreshControl = usePullToRefresh(resource);
  const isAtRest = !resource.isLoading;
  useEffect(
    () => noteCommitRead(account, contentId, commit),
    [account, contentId, commit],
  );

  return (
    <View className="flex-1">
      {!isComplete && !isAtRest && (
        <ProgressBar label="Loading files" value={files.length / fileCount} />
      )}
      {isAtRest && head !== commit && (
        <Notice
          tone="caution"
          title="New commits were pushed"
          detail="These changes are from before them."
          action={{label: 'Load', onPress: resource.refresh}}
          className="m-3"
        />
      )}
      {isAtRest && (!isComplete || files.length < fileCount) && (
        <Notice
          title={
            files.length < fileCount
              ? `Showing ${withCommas(files.length)} of ${countOf(fileCount, 'file')}`
              : `Showing the first ${countOf(fileCount, 'file')}`
          }
          detail={
            isComplete
              ? 'GitHub lists no more than these.'
              : 'The rest haven’t loaded.'
          }
          className="m-3"
        />
      )}
      {fileCount === 0 ? (
        <EmptyState
          icon="file-diff"
          title="No changed files"
          detail="This pull request changes nothing yet."
        />
      ) : (
        <DiffList
          files={files}
          url={url && `${url}/files`}
          refreshControl={refreshControl}
        />
      )}
    </View>
  );
}
