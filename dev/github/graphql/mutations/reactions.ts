import type {Reactable} from '../../world/model';
import {addReaction, reactionBy} from '../../world/reactions';
import {demand, load, roleToReact} from '../access';
import type {Call, Mutations} from '../context';
import {apiError} from '../errors';

interface ReactionInput {
  subjectId: string;
  content: string;
}

function loadSubject(call: Call, id: string) {
  const subject = load<Reactable>(
    call,
    id,
    'Issue',
    'PullRequest',
    'IssueComment',
    'PullRequestReview',
    'PullRequestReviewComment',
  );
  const issuable = 'issuable' in subject ? subject.issuable : subject;
  demand(call, issuable.repository, roleToReact(issuable));
  return subject;
}

export const reactionMutations: Mutations = {
  addReaction: ({subjectId, content}: ReactionInput, call) => {
    const subject = loadSubject(call, subjectId);
    addReaction(call.world, subject, content, call.viewer);
    return {subject};
  },

  removeReaction: ({subjectId, content}: ReactionInput, call) => {
    const subject = loadSubject(call, subjectId);
    const own = reactionBy(subject, content, call.viewer);
    if (!own) {
      throw apiError(
        'FORBIDDEN',
        `${call.viewer.login} does not have the correct permissions to execute \`RemoveReaction\``,
      );
    }
    subject.reactions = subject.reactions?.filter(other => other !== own);
    return {subject};
  },
};
