import {conversationRows} from '../../src/components/conversation/conversationRows';
import {eventText} from '../../src/domain/conversation/activity';
import {conversation} from '../../src/stores/conversation/conversation';
import {toggleReaction} from '../../src/stores/conversation/reactions';
import {memberships} from '../../src/stores/projectItem/memberships';
import {issueThread, pullThread} from './fixtures';

const reload = ({phone, issuable}, resource = conversation) =>
  phone.loader(resource, issuable.id).load('pull');

const linesOf = (data, statusEvents) =>
  conversationRows(data, undefined, statusEvents).flatMap(({event, comment}) =>
    event
      ? [event.actor, eventText(event), event.link?.text].join(' ').trim()
      : (comment?.body ?? []),
  );

test('pushes, references and the merge stand among the comments, from one request and without project scope', async () => {
  const thread = await pullThread();
  const {github, issuable} = thread;
  for (const happen of [
    () => github.pushCommit(issuable),
    () => github.addComment(issuable, 'Shorter, please', 'lena'),
    () => github.pushCommit(issuable, undefined, {isForced: true}),
    () => github.mentionInCommit(issuable, '1a2b3c4d5e', 'jonas'),
    () => github.merge(issuable, 'lena'),
  ]) {
    github.advance(2_000);
    happen();
  }

  const {data, notice} = await reload(thread);

  expect(linesOf(data)).toEqual([
    'ravi pushed 2 commits',
    'Shorter, please',
    'ravi pushed 1 commit',
    'ravi force-pushed the branch',
    'jonas mentioned this in commit 1a2b3c4',
    'lena merged this',
  ]);
  expect(notice).toBeUndefined();
  expect(github.requestsFor('ConversationPage')).toHaveLength(1);
});

test('status changes name their project once there are two, and a workflow is called one', async () => {
  const thread = await issueThread();
  const {github, issuable} = thread;
  const lines = async () =>
    linesOf(
      (await reload(thread)).data,
      (await reload(thread, memberships)).data.statusEvents,
    );
  github.addItem('Orbit 2.0', issuable, {Status: 'Todo'});
  github.advance(2_000);
  github.close(issuable, {
    by: 'ravi',
    reason: 'DUPLICATE',
    duplicateOf: github.issue('orbit/app#398'),
  });
  github.advance(5_000);

  expect(await lines()).toEqual([
    'mira moved this to Todo',
    'ravi closed this as a duplicate of #398 Tablet split view',
    'A workflow moved this from Todo to Done',
  ]);
  github.addItem('Side projects', issuable, {Status: 'Todo'});
  expect(await lines()).toContain('mira moved this to Todo in Side projects');
});

test('a host without status events still gives the projects', async () => {
  const thread = await issueThread();
  thread.github.addItem('Orbit 2.0', thread.issuable, {Status: 'Todo'});
  thread.github.settings.absentFromSchema = ['ProjectV2ItemStatusChangedEvent'];

  const {data, notice} = await reload(thread, memberships);

  expect([data.itemIds.length, data.statusEvents, notice]).toEqual([
    1,
    [],
    undefined,
  ]);
});

describe('a reaction', () => {
  async function onComment() {
    const thread = await issueThread('Done');
    const [comment] = thread.github.comments(thread.issuable);
    const subject = {contentId: thread.issuable.id, subjectId: comment.id};
    const shown = () => thread.comments()[0].reactions;
    const toggle = () =>
      toggleReaction(thread.account, subject, shown(), 'HEART');
    return {...thread, comment, shown, toggle};
  }

  test('tapped twice at once ends as it began', async () => {
    const {comment, shown, toggle} = await onComment();
    await Promise.all([toggle(), toggle()]);
    expect([comment.reactions, shown().groups]).toEqual([[], []]);
  });

  test('shows after a lost reply, and goes without an error if it was taken back elsewhere', async () => {
    const {github, comment, shown, toggle} = await onComment();
    github.fail('AddReaction', 'badGateway', {afterApplying: true});
    await toggle();
    expect(shown().groups).toEqual([{kind: 'HEART', count: 1, isOwn: true}]);

    comment.reactions = [];
    expect((await toggle()).ok).toBe(true);
    expect(shown().groups).toEqual([]);
  });

  test('on a line comment is counted by a request that others are spared', async () => {
    const thread = await pullThread();
    const {github, issuable} = thread;
    const {comments} = github.addReview(issuable, {
      by: 'lena',
      state: 'COMMENTED',
      comments: [{path: 'wick.ts', line: 1, body: 'Why?'}],
    });
    await reload(thread);
    expect(github.requestsFor('ReadReactions')).toEqual([]);

    ['ravi', 'jonas'].forEach(by =>
      github.addReaction(comments[0], 'EYES', by),
    );
    await reload(thread);
    expect(thread.comments().at(-1).reactions.groups).toEqual([
      {kind: 'EYES', count: 2, isOwn: false},
    ]);
  });
});
