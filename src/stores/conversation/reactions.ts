import {
  fetchReactions,
  updateReaction,
} from '../../api/github/conversation/reactions';
import {
  hasReacted,
  type ReactionKind,
  type Reactions,
} from '../../domain/conversation/reactions';
import {isRefusal, toFailure} from '../../domain/failure';
import {contentDetail} from '../content/contentDetail';
import {defineStep, pendingStepsOf, runStep} from '../edit';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {changeComments} from './conversation';

/** The content's own description if the ids are the same, or else one of its comments. */
export interface ReactionSubject {
  contentId: string;
  subjectId: string;
}

type ReactionEdit = ReactionSubject & {kind: ReactionKind; isOwn: boolean};

const storeReactions = (
  account: Account,
  {contentId, subjectId}: ReactionSubject,
  reactions: Reactions,
) =>
  subjectId === contentId
    ? loaderOf(account, contentDetail, contentId).updatePart(
        'reactions',
        () => reactions,
      )
    : changeComments(account, contentId, comments =>
        comments.map(comment =>
          comment.id === subjectId ? {...comment, reactions} : comment,
        ),
      );

const reactionStep = defineStep<ReactionEdit, Reactions>({
  target: ({subjectId, kind}) => ({id: subjectId, aspect: kind}),

  plan(account, edit) {
    const {subjectId, kind, isOwn} = edit;
    async function readBack() {
      const found = (await fetchReactions(account.github, [subjectId])).get(
        subjectId,
      );
      return found && hasReacted(found, kind) === isOwn ? found : undefined;
    }
    return {
      send: github =>
        updateReaction(github, {subjectId, content: kind}, isOwn).catch(
          async error => {
            // A reaction that was taken back on another device can't be removed again.
            const found =
              !isOwn && isRefusal(toFailure(error)) && (await readBack());
            return found || Promise.reject(error);
          },
        ),
      readBack,
      apply: reactions => storeReactions(account, edit, reactions),
    };
  },
});

/** Reverses what the person last asked for, or else what is shown. */
export function toggleReaction(
  account: Account,
  subject: ReactionSubject,
  shown: Reactions,
  kind: ReactionKind,
) {
  const asked = pendingStepsOf(account)
    .filter(
      ({target}) => target.id === subject.subjectId && target.aspect === kind,
    )
    .at(-1)?.data as ReactionEdit | undefined;
  const isOwn = !(asked?.isOwn ?? hasReacted(shown, kind));
  return runStep(account, reactionStep({...subject, kind, isOwn}));
}
