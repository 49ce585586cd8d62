import {rebaseEdit} from '../../src/domain/textEdit/merge';
import {
  removeComment,
  saveCommentEdit,
  toggleCommentTask,
} from '../../src/stores/conversation/commentEdits';
import {unsavedCommentEdits} from '../../src/stores/conversation/unsavedCommentEdit';
import {useUnsentText} from '../../src/stores/unsentTextStore';
import {all} from '../markdown/fixtures';
import {REFUSAL} from '../support/requests';
import {issueThread, pullThread} from './fixtures';

const keptTexts = ({account}) =>
  Object.values(useUnsentText.of(account).getState().values).map(
    ({text}) => text,
  );

async function edit(
  {account, issuable},
  {id, kind, body},
  text,
  shownConflict,
) {
  await unsavedCommentEdits
    .at(account, issuable.id)
    .keep({id, kind, base: body, text});
  return saveCommentEdit(
    account,
    issuable.id,
    {id, kind},
    rebaseEdit({base: {body}, edited: {body: text}}, shownConflict),
  );
}

describe('editing', () => {
  test('changes the comment on GitHub and on screen', async () => {
    const thread = await issueThread('Teh hinge');
    await edit(thread, thread.comments()[0], '<!-- kept -->\nThe hinge');
    expect(thread.onGitHub()).toEqual(['<!-- kept -->\nThe hinge']);
    expect(thread.comments()).toMatchObject([
      {body: '<!-- kept -->\nThe hinge', isEdited: true},
    ]);
    expect(keptTexts(thread)).toEqual([]);
  });

  test('keeps the text when GitHub refuses', async () => {
    const thread = await issueThread('Old');
    thread.github.fail('updateIssueComment', REFUSAL);
    expect((await edit(thread, thread.comments()[0], 'New')).ok).toBe(false);
    expect([thread.shown(), keptTexts(thread)]).toEqual([['Old'], ['New']]);
  });

  test('succeeds when only the reply is lost', async () => {
    const thread = await issueThread('Old');
    thread.github.fail('updateIssueComment', 'drop', {afterApplying: true});
    expect((await edit(thread, thread.comments()[0], 'New')).ok).toBe(true);
    expect(thread.shown()).toEqual(['New']);
  });

  test('overwrites a change made elsewhere only when told to', async () => {
    const thread = await issueThread('Old');
    const {github, issuable} = thread;
    const [seen] = thread.comments();
    github.editComment(github.comments(issuable)[0], 'From the laptop');
    const {failure} = await edit(thread, seen, 'New');
    expect(failure.theirs).toEqual({body: 'From the laptop'});
    expect([thread.onGitHub(), thread.shown()]).toEqual([
      ['From the laptop'],
      ['From the laptop'],
    ]);
    await edit(thread, seen, 'New', failure);
    expect(thread.onGitHub()).toEqual(['New']);
  });
});

test('a review and its line comments can be edited, and the latter deleted', async () => {
  const thread = await pullThread();
  const comments = ['a', 'b'].map(body => ({path: 'wick.ts', line: 1, body}));
  const review = thread.github.addReview(thread.issuable, {
    by: 'mira',
    body: 'Fine',
    comments,
  });
  await thread.open();
  const [summary, first, second] = thread.comments();
  await edit(thread, summary, 'Great');
  await edit(thread, first, 'A');
  await removeComment(thread.account, thread.issuable.id, second);
  expect([review, ...review.comments].map(({body}) => body)).toEqual([
    'Great',
    'A',
  ]);
  expect(thread.shown()).toEqual(['Great', 'A']);
});

describe('deleting', () => {
  const removeFirst = ({account, issuable, comments}) =>
    removeComment(account, issuable.id, comments()[0]);

  test.each([
    ['all goes well', () => {}],
    [
      'the reply is lost',
      github =>
        github.fail('deleteIssueComment', 'drop', {afterApplying: true}),
    ],
    [
      'it is already gone',
      (github, issuable) => github.deleteComment(github.comments(issuable)[0]),
    ],
  ])('removes the comment when %s', async (_, arrange) => {
    const thread = await issueThread('Oops', 'Stays');
    arrange(thread.github, thread.issuable);
    expect((await removeFirst(thread)).ok).toBe(true);
    expect([thread.onGitHub(), thread.shown()]).toEqual([['Stays'], ['Stays']]);
  });

  test('leaves the comment and says why when GitHub refuses', async () => {
    const thread = await issueThread('Oops');
    thread.github.fail('deleteIssueComment', REFUSAL);
    await removeFirst(thread);
    expect(thread.shown()).toEqual(['Oops']);
    expect(thread.phone.toasts()).toEqual(['No access. Not today.']);
  });
});

describe('ticking a task in a comment', () => {
  const BODY = '- [ ] oil\r\n- [ ] wick';
  const [oil, wick] = all('entry', BODY).map(({task}) => task);
  const tick = ({account, issuable, comments}, task) =>
    toggleCommentTask(account, issuable.id, comments()[0], task);

  test('keeps what was written there meanwhile', async () => {
    const thread = await issueThread(BODY);
    thread.github.editComment(
      thread.github.comments(thread.issuable)[0],
      `- [ ] new\r\n${BODY}`,
    );
    await tick(thread, oil);
    expect(thread.onGitHub()).toEqual(['- [ ] new\r\n- [x] oil\r\n- [ ] wick']);
    expect(thread.shown()).toEqual(thread.onGitHub());
  });

  test('keeps a second tick that follows at once', async () => {
    const thread = await issueThread(BODY);
    await Promise.all([tick(thread, oil), tick(thread, wick)]);
    expect(thread.onGitHub()).toEqual(['- [x] oil\r\n- [x] wick']);
    expect(thread.shown()).toEqual(thread.onGitHub());
  });

  test('leaves the box empty when GitHub refuses', async () => {
    const thread = await issueThread(BODY);
    thread.github.fail('updateIssueComment', REFUSAL);
    await tick(thread, oil);
    expect(thread.shown()).toEqual([BODY]);
    expect(thread.phone.toasts()).toHaveLength(1);
  });
});
