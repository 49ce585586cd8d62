/** GitHub's eight, by their names in its API. */
export const REACTIONS = {
  THUMBS_UP: {emoji: '👍', name: 'Thumbs up'},
  THUMBS_DOWN: {emoji: '👎', name: 'Thumbs down'},
  LAUGH: {emoji: '😄', name: 'Laugh'},
  HOORAY: {emoji: '🎉', name: 'Hooray'},
  CONFUSED: {emoji: '😕', name: 'Confused'},
  HEART: {emoji: '❤️', name: 'Heart'},
  ROCKET: {emoji: '🚀', name: 'Rocket'},
  EYES: {emoji: '👀', name: 'Eyes'},
};

export type ReactionKind = keyof typeof REACTIONS;

export const REACTION_KINDS = Object.keys(REACTIONS) as ReactionKind[];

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
