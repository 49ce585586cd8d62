import {
  conversation,
  postComment,
  setPostText,
  unsentPost,
} from '../../src/stores/conversation';
import {signedIn} from '../support/app';

/** An issue or pull request on the stand-in, as one phone sees and writes to it. */
export function threadOn(phone, topic) {
  const post = kind => ({kind, contentId: topic.id});
  const thread = {
    phone,
    topic,
    github: phone.github,
    account: phone.account,
    content: () => ({
      id: topic.id,
      updatedAt: new Date(
        topic.updatedAt - (topic.updatedAt % 1000),
      ).toISOString(),
    }),
    open: () => phone.open(conversation, topic.id),
    remarks: () =>
      phone.loader(conversation, topic.id).state().data?.remarks ?? [],
    shown: () => thread.remarks().map(({body}) => body),
    onGitHub: () => phone.github.comments(topic).map(({body}) => body),
    type: (text, kind = 'comment') =>
      setPostText(phone.account, post(kind), text),
    unsent: (kind = 'comment') => unsentPost(phone.account, post(kind)).text,
    send: () => postComment(phone.account, thread.content()),
    async relaunch(options) {
      const next = threadOn(await phone.relaunch(options), topic);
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
