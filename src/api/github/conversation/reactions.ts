import type {Comment} from '../../../domain/conversation';
import type {
  ReactionKind,
  Reactions,
} from '../../../domain/conversation/reactions';
import {confirmed} from '../transport/answer';
import type {GitHubClient} from '../transport/client';
import {fetchNodes} from '../transport/nodes';
import type {Reader} from '../transport/reader';
import {
  AddReactionDocument,
  ReadReactionsDocument,
  RemoveReactionDocument,
  type CountedReactionsFragment,
  type UncountedReactionsFragment,
} from './generated/reactions';

export const toReactions = ({
  reactionGroups,
  viewerCanReact = true,
}: CountedReactionsFragment | UncountedReactionsFragment): Reactions => ({
  canReact: viewerCanReact,
  groups: (reactionGroups ?? []).flatMap(group => {
    const count = 'reactors' in group ? group.reactors.totalCount : undefined;
    const isUsed = 'reactors' in group ? count : group.createdAt;
    return isUsed
      ? {kind: group.content, count, isOwn: group.viewerHasReacted}
      : [];
  }),
});

/** By the id of an issue, a pull request or any comment. */
export async function fetchReactions(
  github: Reader,
  ids: string[],
): Promise<Map<string, Reactions>> {
  const nodes = await fetchNodes(github, ReadReactionsDocument, {ids});
  return new Map(
    nodes.flatMap(node =>
      node && 'reactionGroups' in node ? [[node.id, toReactions(node)]] : [],
    ),
  );
}

/** Counts the reactions of those line comments that have any. */
export async function withReactionCounts(github: Reader, comments: Comment[]) {
  const counted = await fetchReactions(
    github,
    comments
      .filter(({reactions}) => reactions?.groups.length)
      .map(({id}) => id),
  );
  return comments.map(comment => ({
    ...comment,
    reactions: counted.get(comment.id) ?? comment.reactions,
  }));
}

export async function updateReaction(
  github: GitHubClient,
  input: {subjectId: string; content: ReactionKind},
  isOwn: boolean,
): Promise<Reactions> {
  const {change} = await github.mutate(
    isOwn ? AddReactionDocument : RemoveReactionDocument,
    {input},
  );
  return toReactions(confirmed(change?.subject));
}
