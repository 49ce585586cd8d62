import type {Content} from '../../world/model';

/** The values of `is:` that hold. */
export function traitsOf(content: Content) {
  if (content.__typename === 'DraftIssue') {
    return ['draft', 'open'];
  }
  const state = content.state === 'OPEN' ? 'open' : 'closed';
  if (content.__typename === 'Issue') {
    return ['issue', state];
  }
  return [
    'pr',
    state,
    content.state === 'MERGED' ? 'merged' : 'unmerged',
    ...(content.isDraft ? ['draft'] : []),
  ];
}

/** The spellings of `reason:` that hold. */
export function reasonOf(content: Content) {
  const reason =
    content.__typename === 'Issue' && content.stateReason?.toLowerCase();
  return reason ? [' ', '-'].map(gap => reason.replace('_', gap)) : [];
}
