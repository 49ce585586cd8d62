/** GitHub's eight, by their names in its API. */
export const REACTION_KINDS = [
  'THUMBS_UP',
  'THUMBS_DOWN',
  'LAUGH',
  'HOORAY',
  'CONFUSED',
  'HEART',
  'ROCKET',
  'EYES',
] as const;

export type ReactionKind = (typeof REACTION_KINDS)[number];

export interface ReactionGroup {
  kind: ReactionKind;
  /** Missing for a line comment that was read alone. */
  count?: number;
  isOwn: boolean;
}

export interface Reactions {
  /** Only the kinds that someone has used. */
  groups: ReactionGroup[];
  canReact: boolean;
}

export const hasReacted = ({groups}: Reactions, kind: ReactionKind): boolean =>
  groups.some(group => group.kind === kind && group.isOwn);
