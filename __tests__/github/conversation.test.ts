import {sendClosing} from '../../src/api/github/content/properties';
import {
  addComment,
  deleteComment,
  fetchComment,
  updateComment,
} from '../../src/api/github/conversation/comments';
import {fetchCompletions} from '../../src/api/github/conversation/completions';
import {
  fetchConversation,
  fetchNewestComments,
} from '../../src/api/github/conversation/conversation';
import {
  fetchReactions,
  updateReaction,
} from '../../src/api/github/conversation/reactions';
import {commentsOf, groupComments} from '../../src/domain/conversation/threads';
import {setUpScratch} from './support/scratch';

const scratch = setUpScratch();

const read = ({id}) => fetchConversation(scratch.github, id, () => {});
const bodiesIn = async content =>
  groupComments(await read(content)).map(group =>
    group.flatMap(commentsOf).map(({body}) => body),
  );

test('a comment is added, found at once, edited and deleted', async () => {
  const {github} = scratch;
  const issue = await scratch.addIssue();
  const comment = await addComment(github, issue.id, 'First');
  expect(await fetchNewestComments(github, issue.id)).toMatchObject([
    {id: comment.id, isOwn: true},
  ]);

  await updateComment(github, comment, 'Second');
  expect(await bodiesIn(issue)).toEqual([['Second']]);

  await deleteComment(github, comment);
  await expect(fetchComment(github, comment.id)).rejects.toMatchObject({
    kind: 'notFound',
  });
});

test('a reply shows under its thread, and is edited and deleted there', async () => {
  const {github} = scratch;
  const pull = await scratch.addPullRequest();
  const place = {path: 'laneway-test.txt', line: 2};
  await scratch.mutate('addPullRequestReview', {
    pullRequestId: pull.id,
    event: 'COMMENT',
    body: 'One question',
    threads: [{...place, body: 'Why?'}],
  });
  const [thread] = (await read(pull)).threads;
  expect(thread).toMatchObject({
    ...place,
    side: 'right',
    excerpt: '+one\n+two',
  });

  const {comment} = await scratch.mutate(
    'addPullRequestReviewThreadReply',
    {pullRequestReviewThreadId: thread.id, body: 'Because'},
    'comment { id }',
  );
  const reply = await fetchComment(github, comment.id);
  await updateComment(github, reply, 'For balance');
  expect(await bodiesIn(pull)).toEqual([
    ['One question', 'Why?', 'For balance'],
  ]);

  await deleteComment(github, reply);
  expect(await bodiesIn(pull)).toEqual([['One question', 'Why?']]);
});

test('the viewer can be mentioned', async () => {
  const {github, repository, viewer} = scratch;
  const found = await fetchCompletions(github, {
    repository: repository.nameWithOwner,
    sign: '@',
    query: viewer.login,
  });
  expect(found.map(({value}) => value)).toContain(viewer.login);
});

test.each(['addIssue', 'addPullRequest'])(
  'after %s, a closing is an event',
  async maker => {
    const content = await scratch[maker]();
    await sendClosing(scratch.github, content);
    expect((await read(content)).events).toContainEqual(
      expect.objectContaining({type: 'closed', actor: scratch.viewer.login}),
    );
  },
);

test('a reaction is added once however often it is sent, and removed', async () => {
  const {github} = scratch;
  const subjectId = (await scratch.addIssue()).id;
  const send = isOwn =>
    updateReaction(github, {subjectId, content: 'EYES'}, isOwn);
  await send(true);
  expect((await send(true)).groups).toEqual([
    {kind: 'EYES', count: 1, isOwn: true},
  ]);

  await send(false);
  expect(
    (await fetchReactions(github, [subjectId])).get(subjectId).groups,
  ).toEqual([]);
});
