import {conversation} from '../../src/stores/conversation/conversation';
import {postComment} from '../../src/stores/conversation/posting';
import {
  setPostText,
  unsentPost,
} from '../../src/stores/conversation/unsentPosts';
import {signedIn} from '../support/app';

/** An issue or pull request on the stand-in, as one phone sees and writes to it. */
function threadOn(phone, issuable) {
  const post = kind => ({kind, contentId: issuable.id});
  const thread = {
    phone,
    issuable,
    github: phone.github,
    account: phone.account,
    content: () => ({
      id: issuable.id,
      repository: {nameWithOwner: issuable.repository.nameWithOwner},
      updatedAt: new Date(
        issuable.updatedAt - (issuable.updatedAt % 1000),
      ).toISOString(),
    }),
    open: () => phone.open(conversation, issuable.id),
    comments: () =>
      phone.loader(conversation, issuable.id).state().data?.comments ?? [],
    shown: () => thread.comments().map(({body}) => body),
    onGitHub: () => phone.github.comments(issuable).map(({body}) => body),
    type: (text, kind = 'comment') =>
      setPostText(phone.account, post(kind), text),
    unsent: (kind = 'comment') => unsentPost(phone.account, post(kind)).text,
    send: () => postComment(phone.account, thread.content()),
    async relaunch(options) {
      const next = threadOn(await phone.relaunch(options), issuable);
      await next.open();
      return next;
    },
  };
  return thread;
}

/** An open conversation, with these comments of the viewer's in it. */
export async function issueThread(...ownComments) {
  const phone = await signedIn();
  const issue = phone.github.addIssue('orbit/app', {
    title: 'Oil the hinge',
    author: 'ravi',
  });
  ownComments.forEach(body => phone.github.addComment(issue, body, 'mira'));
  const thread = threadOn(phone, issue);
  await thread.open();
  return thread;
}

/** A pull request that waits for the viewer's review. */
export async function pullThread(seed = {}) {
  const phone = await signedIn({scopes: ['repo']});
  return threadOn(
    phone,
    phone.github.addPullRequest('orbit/app', {
      title: 'Trim the wick',
      author: 'ravi',
      reviewers: ['mira'],
      files: [{path: 'wick.ts', patch: '@@ -1 +1 @@\n-long\n+short'}],
      ...seed,
    }),
  );
}
