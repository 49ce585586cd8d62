import type {Content, ContentState} from '../../../domain/content';
import {Icon, type FactProps} from '../../common';

type Subject = Pick<Content, 'kind' | 'state' | 'stateReason'>;

const PULL_REQUESTS: Record<ContentState, FactProps> = {
  open: {icon: 'git-pull-request', tone: 'good', label: 'Open pull request'},
  draft: {
    icon: 'git-pull-request-draft',
    tone: 'ink-faint',
    label: 'Draft pull request',
  },
  merged: {icon: 'git-merge', tone: 'brand-ink', label: 'Merged pull request'},
  closed: {
    icon: 'git-pull-request-closed',
    tone: 'bad',
    label: 'Closed pull request',
  },
};

/** The icon for a kind and state, and the words that say the same. */
export function contentLookOf({kind, state, stateReason}: Subject): FactProps {
  if (kind === 'pull_request') {
    return PULL_REQUESTS[state];
  }
  if (kind === 'draft') {
    return {icon: 'circle-dashed', tone: 'ink-faint', label: 'Draft'};
  }
  if (state === 'open') {
    return {icon: 'circle-dot', tone: 'good', label: 'Open issue'};
  }
  return stateReason === 'not_planned' || stateReason === 'duplicate'
    ? {icon: 'circle-slash', tone: 'ink-faint', label: 'Closed issue'}
    : {icon: 'circle-check', tone: 'brand-ink', label: 'Completed issue'};
}

export function ContentIcon({
  content,
  size = 14,
}: {
  content: Subject;
  size?: number;
}) {
  const {icon, tone} = contentLookOf(content);
  return <Icon name={icon} tone={tone} size={size} />;
}
