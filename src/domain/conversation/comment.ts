import type {Person} from '../content';
import type {Reactions} from './reactions';

export const VERDICTS = ['approved', 'changes_requested', 'commented'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** Anything said under an issue or pull request. */
export interface Comment {
  id: string;
  kind: 'comment' | 'review' | 'line_comment';
  /** Missing for a deleted account. */
  author?: Pick<Person, 'login' | 'avatarUrl'>;
  body: string;
  /** Kept only where it has image addresses. */
  bodyHTML?: string;
  url: string;
  createdAt: string;
  isEdited: boolean;
  isOwn: boolean;
  canUpdate: boolean;
  canDelete: boolean;
  reactions?: Reactions;
  /** Why a moderator hid it, such as "off-topic". */
  hiddenAs?: string;
  verdict?: Verdict | 'dismissed';
  /** Part of the viewer's unsubmitted review, so nobody else sees it. */
  isPending?: boolean;
  /** The commit that a review is about. */
  commit?: string;
}

export type CommentRef = Pick<Comment, 'id' | 'kind'>;
