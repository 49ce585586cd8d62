import {
  isClosed,
  type CheckState,
  type Content,
  type ReviewDecision,
} from '../../../domain/content';
import {useCheckState} from '../../../stores/review/checks';
import {Fact, type FactProps} from '../../common';

export const CHECK_FACTS: Record<CheckState, FactProps> = {
  passed: {icon: 'check', tone: 'good', label: 'Checks passed'},
  failed: {icon: 'x', tone: 'bad', label: 'Checks failed'},
  running: {icon: 'clock', tone: 'caution', label: 'Checks running'},
};

const REVIEW_FACTS: Record<ReviewDecision, FactProps> = {
  approved: {icon: 'circle-check', tone: 'good', label: 'Approved'},
  changes_requested: {
    icon: 'file-diff',
    tone: 'bad',
    label: 'Changes requested',
  },
  review_required: {icon: 'eye', label: 'Review required'},
};

/** A row asks first, so as to keep no line for facts that it lacks. */
export const hasPullRequestFacts = (content: Content): boolean =>
  !isClosed(content) && Boolean(content.checks ?? content.reviewDecision);

/** Check and review state, for as long as they can still change anything. */
export function PullRequestFacts({content}: {content: Content}) {
  const {reviewDecision} = content;
  const checks = useCheckState(content);
  return isClosed(content) ? null : (
    <>
      {checks && <Fact {...CHECK_FACTS[checks]} />}
      {reviewDecision && <Fact {...REVIEW_FACTS[reviewDecision]} />}
    </>
  );
}
