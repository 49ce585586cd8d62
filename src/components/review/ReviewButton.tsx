import {useState} from 'react';
import {isClosed, type Content} from '../../domain/content';
import {disabledText} from '../../domain/disabledReason';
import {useConversationDisabledReason} from '../../stores/edit/disabledReasons';
import {useResource} from '../../stores/resource';
import {useCommitRead} from '../../stores/review/commitsRead';
import {reviewSummary} from '../../stores/review/review';
import {useUnsentText} from '../../stores/unsentTextStore';
import {Button} from '../common';
import {ReviewSheet} from './ReviewSheet';

export function ReviewButton({content}: {content: Content}) {
  const summary = useResource(reviewSummary, content.id).data;
  const commitRead = useCommitRead(content.id);
  const isLoaded = useUnsentText(state => state.isLoaded);
  const disabledReason = useConversationDisabledReason(summary?.disabledReason);
  // Fixed as the sheet opens, so that a push can't change what is approved.
  const [commit, setCommit] = useState<string>();
  return (
    <>
      <Button
        label="Review changes"
        variant={summary?.isOwn || isClosed(content) ? 'secondary' : 'primary'}
        disabled={!summary || !isLoaded || Boolean(disabledReason)}
        hint={disabledText(disabledReason)}
        onPress={() => setCommit(commitRead ?? summary?.headCommit)}
      />
      {commit && summary && (
        <ReviewSheet
          content={content}
          summary={summary}
          commit={commit}
          onClose={() => setCommit(undefined)}
        />
      )}
    </>
  );
}
