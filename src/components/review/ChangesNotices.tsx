import {isClosed} from '../../domain/content';
import type {Changes} from '../../domain/review/diff';
import type {ReviewStatus} from '../../domain/review/reviewStatus';
import {countOf, withCommas} from '../../domain/text';
import type {LiveResource} from '../../stores/resource';
import {Notice, ProgressBar} from '../common';

interface ChangesNoticesProps {
  changes: Changes;
  resource: LiveResource<Changes>;
  status?: ReviewStatus;
}

/** Says where a diff is unfinished, cut short or overtaken. */
export function ChangesNotices({
  changes,
  resource,
  status,
}: ChangesNoticesProps) {
  const {commit, files, fileCount, isComplete} = changes;
  if (resource.isLoading) {
    return isComplete ? null : (
      <ProgressBar label="Loading files" value={files.length / fileCount} />
    );
  }
  return (
    <>
      {status && status.headCommit !== commit && (
        <Notice
          tone="caution"
          title="New commits were pushed"
          detail="These changes are from before them."
          action={{label: 'Load', onPress: resource.refresh}}
          className="m-3"
        />
      )}
      {status && isClosed(status) && (
        <Notice
          title={`This pull request is ${status.state}`}
          className="m-3"
        />
      )}
      {(!isComplete || files.length < fileCount) && (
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
    </>
  );
}
