/** By the name that each kind is stored under. */
const KIND_LABELS: Record<string, string> = {
  new: 'New item',
  quickDraft: 'Quick add',
  quickTitle: 'Quick add',
  subIssue: 'Sub-issue',
  subIssueTitle: 'Sub-issue',
  edit: 'Edit',
  comment: 'Comment',
  revision: 'Edit of a comment',
  review: 'Review',
  lineComment: 'Line comment',
  reply: 'Reply',
  mergeMessage: 'Merge message',
  statusUpdate: 'Status update',
  statusUpdateEdit: 'Edit of a status update',
  projectEdit: 'Edit of a project',
  damaged: 'Recovered text',
};

/** Stored like unsent text, but never to be discarded by hand. */
const NOT_TYPED = ['newProject', 'valueBackup'];

const TEXT_MEMBERS = [
  'edited',
  'title',
  'description',
  'readme',
  'body',
  'text',
  'editor',
];

export interface UnsentText {
  key: string;
  label: string;
  text: string;
  /** What it was typed on, which for most kinds is an issue or pull request. */
  subjectId?: string;
}

/** Needs no schema, so that it also reads a damaged entry. */
function textIn(stored: unknown): string {
  if (typeof stored !== 'object' || stored === null) {
    return typeof stored === 'string' ? stored : '';
  }
  const members = TEXT_MEMBERS.map(name => Reflect.get(stored, name));
  const underOtherTemplates = Object.values(
    Reflect.get(stored, 'bodies') ?? {},
  );
  return [...members, ...underOtherTemplates]
    .map(textIn)
    .filter(Boolean)
    .join('\n\n');
}

export const unsentTextsIn = (entries: Record<string, unknown>): UnsentText[] =>
  Object.entries(entries).flatMap(([key, stored]) => {
    const [name = '', subjectId] = key.split('/');
    const label = KIND_LABELS[name] ?? 'Text';
    const text = textIn(stored);
    return text.trim() && !NOT_TYPED.includes(name)
      ? {key, label, text, subjectId}
      : [];
  });
