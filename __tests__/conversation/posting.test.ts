import {REFUSAL} from '../support/requests';
import {test} from '../support/virtualTime';
import {issueThread} from './fixtures';

/** The comment arrives, but neither its reply nor the check for it does. */
async function sendUnconfirmed(thread, text) {
  thread.github.fail('addComment', 'drop', {afterApplying: true});
  const mend = thread.github.fail('NewestComments', 'drop', {times: Infinity});
  await thread.type(text);
  expect((await thread.send()).ok).toBe(false);
  expect(thread.unsent()).toBe(text);
  return mend;
}

test('a comment reaches GitHub and the conversation, and empties the box', async () => {
  const thread = await issueThread();
  await thread.type('\n\n    make "oil" 🧰\n\n');
  await thread.send();
  expect(thread.onGitHub()).toEqual(['    make "oil" 🧰']);
  expect(thread.shown()).toEqual(thread.onGitHub());
  expect(thread.unsent()).toBe('');
});

test('a refused comment is kept, also through a relaunch', async () => {
  const thread = await issueThread();
  thread.github.fail('addComment', REFUSAL);
  await thread.type('Still squeaks');
  expect((await thread.send()).failure.kind).toBe('forbidden');
  expect(thread.onGitHub()).toEqual([]);
  expect((await thread.relaunch()).unsent()).toBe('Still squeaks');
});

test('offline, nothing is sent and the text is kept', async () => {
  const thread = await issueThread();
  await thread.type('Later');
  thread.phone.device.connectivity.set(false);
  expect((await thread.send()).failure.kind).toBe('offline');
  expect(thread.github.requestsFor('addComment')).toEqual([]);
  expect(thread.unsent()).toBe('Later');
});

test('a double tap posts once', async () => {
  const thread = await issueThread();
  await thread.type('Once');
  await Promise.all([thread.send(), thread.send()]);
  expect(thread.onGitHub()).toEqual(['Once']);
});

test.each(['drop', 'badGateway', 'internal'])(
  'a comment whose reply is lost (%s) counts as posted',
  async fault => {
    const thread = await issueThread();
    thread.github.fail('addComment', fault, {afterApplying: true});
    await thread.type('Once');
    expect((await thread.send()).ok).toBe(true);
    expect([thread.onGitHub(), thread.shown()]).toEqual([['Once'], ['Once']]);
  },
);

describe('when it is unknown whether a comment arrived', () => {
  test('sending again waits until that is known, and posts no second', async () => {
    const thread = await issueThread();
    const mend = await sendUnconfirmed(thread, 'Once');
    expect((await thread.send()).ok).toBe(false);
    mend();
    expect((await thread.send()).ok).toBe(true);
    expect([thread.onGitHub(), thread.unsent()]).toEqual([['Once'], '']);
  });

  test('one that a colleague has added to since is not posted again', async () => {
    const thread = await issueThread();
    (await sendUnconfirmed(thread, 'Once'))();
    const [posted] = thread.github.comments(thread.issuable);
    thread.github.editComment(posted, 'Once\r\n\r\nEdit: see the log');
    expect((await thread.send()).ok).toBe(true);
    expect([thread.onGitHub().length, thread.unsent()]).toEqual([1, '']);
  });

  test('a longer one written elsewhere is not taken for it', async () => {
    const thread = await issueThread();
    thread.github.fail('addComment', 'drop');
    await thread.type('Once');
    expect((await thread.send()).ok).toBe(false);
    thread.github.addComment(thread.issuable, 'Once more', 'mira');
    expect((await thread.send()).ok).toBe(true);
    expect(thread.onGitHub()).toEqual(['Once more', 'Once']);
  });

  test('text that was changed since is neither sent unasked nor lost', async () => {
    const thread = await issueThread();
    (await sendUnconfirmed(thread, 'Teh hinge'))();
    await thread.type('The hinge');
    expect((await thread.send()).failure.message).toMatch(/did reach GitHub/);
    expect([thread.onGitHub(), thread.shown()]).toEqual([
      ['Teh hinge'],
      ['Teh hinge'],
    ]);
    expect(thread.unsent()).toBe('The hinge');
  });
});

test('after the app is killed mid-send, the posted comment leaves the box', async () => {
  const thread = await issueThread();
  const reply = thread.github.hold('addComment');
  await thread.type('Once');
  thread.send();
  await reply.arrived;
  const next = await thread.relaunch();
  reply.release();
  expect([next.shown(), next.unsent()]).toEqual([['Once'], '']);
});
