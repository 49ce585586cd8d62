import {useIsOnline} from '../../../stores/deviceStore';
import type {FilterAnswers} from '../../../stores/projectView/filterAnswers';
import type {Matches} from '../../../stores/projectView/matches';
import {FailureNotice, Notice} from '../../common';

function AnswerNotice({
  remote,
  className,
}: {
  remote: FilterAnswers;
  className?: string;
}) {
  const isOnline = useIsOnline();
  const {questions, isComplete, failure, refresh} = remote;
  const terms = questions.join(' and ');

  if (!terms) {
    return null;
  }
  if (!isOnline) {
    return (
      <Notice
        tone="caution"
        title="This filter needs a connection"
        detail={`Only GitHub can evaluate ${terms}.${isComplete ? ' This is its last answer.' : ''}`}
        className={className}
      />
    );
  }
  if (failure) {
    return (
      <FailureNotice
        failure={failure}
        onRetry={refresh}
        className={className}
      />
    );
  }
  return isComplete ? null : (
    <Notice title={`Asking GitHub about ${terms}…`} className={className} />
  );
}

interface QueryNoticesProps {
  found: Matches;
  /** For each notice. */
  className?: string;
}

/** What is wrong with a query, and what it waits for. */
export function QueryNotices({found, className}: QueryNoticesProps) {
  const [first, ...others] = found.problems;
  return (
    <>
      {first && (
        <Notice
          tone="caution"
          title={first.title}
          detail={[first.detail, ...others.map(({title}) => `${title}.`)].join(
            ' ',
          )}
          className={className}
        />
      )}
      <AnswerNotice remote={found.remote} className={className} />
    </>
  );
}
