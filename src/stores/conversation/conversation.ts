import {fetchConversation} from '../../api/github/conversation/conversation';
import {
  withComment,
  type Conversation,
  type Comment,
} from '../../domain/conversation';
import {defineResource, loaderOf} from '../resource';
import {dropArrivedDrafts} from '../review/draftComments';
import {dropArrivedReplies} from '../review/unsentReplies';
import type {Account} from '../scope';
import {markArrivedPosts} from './unsentPosts';

/** By the id of an issue or pull request. */
export const conversation = defineResource<string, Conversation>({
  name: 'conversation',

  async fetch(id, {account, github, previous, publish}) {
    const whole = await fetchConversation(github, id, soFar => {
      // What is already on screen must not shrink to its first page.
      if (soFar.comments.length > (previous?.comments.length ?? 0)) {
        publish(soFar);
      }
    });
    await markArrivedPosts(account, id, whole.comments);
    await dropArrivedDrafts(account, id, whole);
    await dropArrivedReplies(account, whole);
    return whole;
  },
});

export const changeComments = (
  account: Account,
  contentId: string,
  change: (comments: Comment[]) => Comment[],
) => loaderOf(account, conversation, contentId).updatePart('comments', change);

export const showComment = (
  account: Account,
  contentId: string,
  comment: Comment,
) =>
  changeComments(account, contentId, comments =>
    withComment(comments, comment),
  );

export const dropComment = (
  account: Account,
  contentId: string,
  commentId: string,
) =>
  changeComments(account, contentId, comments =>
    comments.filter(({id}) => id !== commentId),
  );
