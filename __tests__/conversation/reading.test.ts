import {commentsOf, groupComments} from '../../src/domain/conversation/threads';
import {conversation} from '../../src/stores/conversation/conversation';
import {eventually} from '../support/app';
import {issueThread, pullThread} from './fixtures';

const numbers = count => Array.from({length: count}, (_, n) => String(n));
const reload = ({phone, issuable}) =>
  phone.loader(conversation, issuable.id).load('pull');
const onLine = (body, replyTo) => ({path: 'wick.ts', line: 1, body, replyTo});
const groupedBodies = ({data}) =>
  groupComments(data).map(group =>
    group.flatMap(commentsOf).map(({body}) => body),
  );
const laterPage = request =>
  request.operation === 'ConversationPage' && Boolean(request.variables.after);

test('a long conversation shows its first page early, and ends whole and in order', async () => {
  const thread = await issueThread();
  numbers(300).forEach(n =>
    thread.github.addComment(thread.issuable, n, 'ravi'),
  );
  const rest = thread.github.hold(laterPage);
  const loading = reload(thread);
  await eventually(() => expect(thread.shown()).toEqual(numbers(50)));
  rest.release();
  expect((await loading).data.isComplete).toBe(true);
  expect(thread.shown()).toEqual(numbers(300));
});

test('a page that fails leaves the conversation marked as incomplete', async () => {
  const thread = await issueThread();
  numbers(60).forEach(n =>
    thread.github.addComment(thread.issuable, n, 'ravi'),
  );
  thread.github.fail(laterPage, 'drop', {times: Infinity});
  expect(await reload(thread)).toMatchObject({
    data: {isComplete: false},
    failure: {kind: 'unreachable'},
  });
});

test('a conversation and a new comment read offline after a relaunch', async () => {
  const thread = await issueThread('first');
  await thread.type('second');
  await thread.send();
  expect((await thread.relaunch({online: false})).shown()).toEqual([
    'first',
    'second',
  ]);
});

test('a comment of a deleted account has no author', async () => {
  const thread = await issueThread();
  thread.github.addComment(thread.issuable, 'Boo', null);
  await reload(thread);
  expect(thread.comments()).toMatchObject([
    {body: 'Boo', author: undefined, isOwn: false},
  ]);
});

test('reviews stand among the comments, with each reply under its thread', async () => {
  const {github, issuable, open} = await pullThread();
  github.addComment(issuable, 'Ready', 'ravi');
  const review = github.addReview(issuable, {
    by: 'jonas',
    state: 'CHANGES_REQUESTED',
    body: 'Not yet',
    comments: [onLine('Why?'), onLine('Typo')],
  });
  github.addComment(issuable, 'On it', 'ravi');
  github.addReview(issuable, {
    by: 'ravi',
    state: 'COMMENTED',
    comments: [onLine('Soot', review.comments[0])],
  });
  github.addReview(issuable, {
    by: 'mira',
    state: 'PENDING',
    body: 'Unfinished',
    comments: [onLine('Unsent'), onLine('Unsent reply', review.comments[1])],
  });
  expect(groupedBodies(await open())).toEqual([
    ['Ready'],
    ['Not yet', 'Why?', 'Soot', 'Typo', 'Unsent reply'],
    ['On it'],
  ]);
});

test('a review with many line comments loses none', async () => {
  const {github, issuable, open, shown} = await pullThread();
  const comments = numbers(130).map(body => ({path: 'wick.ts', line: 1, body}));
  github.addReview(issuable, {by: 'jonas', comments});
  await open();
  expect(shown()).toEqual(['', ...numbers(130)]);
});

test('a long thread keeps its replies and its place when it is outdated, resolved and its first comment deleted', async () => {
  const {github, issuable, open} = await pullThread();
  const say = comment =>
    github.addReview(issuable, {
      by: 'jonas',
      state: 'COMMENTED',
      comments: [comment],
    }).comments[0];
  const first = say(onLine('Why?'));
  numbers(30).forEach(n => say(onLine(n, first)));
  github.deleteComment(first);
  github.pushCommit(issuable, [
    {path: 'wick.ts', patch: '@@ -1 +1 @@\n-long\n+shorter'},
  ]);
  issuable.threads[0].isResolved = true;
  const state = await open();
  expect(groupedBodies(state)).toEqual([numbers(30)]);
  expect(state.data.threads).toMatchObject([
    {
      path: 'wick.ts',
      line: 1,
      excerpt: '-long\n+short',
      isOutdated: true,
      isResolved: true,
    },
  ]);
});

test.each([
  [{locked: true, role: 'READ'}, 'locked'],
  [{locked: true, role: 'WRITE'}, undefined],
  [{locked: false, role: 'READ'}, undefined],
  [{isArchived: true, role: 'WRITE'}, 'archived'],
])(
  'with %j, what bars commenting is %s',
  async ({locked = false, isArchived = false, role}, disabledReason) => {
    const {github, phone} = await issueThread();
    const repository = github.addRepository('jonas/lamp', {
      isArchived,
      roles: {mira: role},
    });
    const issue = Object.assign(
      github.addIssue(repository, {title: 'Dim', author: 'jonas'}),
      {locked},
    );
    expect((await phone.open(conversation, issue.id)).data.disabledReason).toBe(
      disabledReason,
    );
  },
);
