import {
  isClosed,
  type CheckState,
  type Content,
  type ReviewDecision,
} from '../../domain/content';
import {Fact, type FactProps} from '../common';

export const CHECK_FACTS: Record<CheckState, FactProps> = {
  passed: {icon: 'check', tone: 'good', label: 'Checks passed'},
  failed: {icon: 'x', tone: 'bad', label: 'Checks failed'},
  running: {icon: 'clock', tone: 'caution', label: 'Checks running'},
};

export const REVIEW_FACTS: Record<ReviewDecision, FactProps> = {
  approved: {icon: 'circle-check', tone: 'good', label: 'Approved'},
  changes_requested: {
    icon: 'file-diff',
    tone: 'bad',
    label: 'Changes requested',
  },
  review_required: {icon: 'eye', label: 'Review required'},
};

/** Check and review state, for as long as they can still change anything. */
export function PullRequestFacts({content}: {content: Content}) {
  const {checks, reviewDecision} = content;
  return isClosed(content) ? null : (
    <>
      {checks && <Fact {...CHECK_FACTS[checks]} />}
      {reviewDecision && <Fact {...REVIEW_FACTS[reviewDecision]} />}
    </>
  );
}
