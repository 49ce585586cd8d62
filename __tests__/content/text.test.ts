import {rebaseEdit} from '../../src/domain/textEdit/merge';
import {
  saveEdit,
  saveText,
  toggleContentTask,
} from '../../src/stores/content/textEdits';
import {unsavedEditOf} from '../../src/stores/content/unsavedEdits';
import {signedIn} from '../support/app';
import {inputsSent, REFUSAL} from '../support/requests';
import {RESUME, SKETCH, STALL} from '../support/sample';
import {openDetail} from './fixtures';

async function editing(name = STALL) {
  const phone = await signedIn();
  const page = await openDetail(phone, name);
  const original = {title: page.content().title, body: page.detail().body};
  const save = (parts, shownConflict) =>
    saveText(
      phone.account,
      page.id,
      rebaseEdit(
        {base: original, edited: {...original, ...parts}},
        shownConflict,
      ),
    );
  return {phone, github: phone.github, page, original, save};
}

describe.each([
  ['an issue', STALL],
  ['a pull request', RESUME],
  ['a draft', SKETCH],
])('the text of %s', (_, name) => {
  test('is sent only where it changed, and is there after a relaunch offline', async () => {
    const {phone, github, page, save} = await editing(name);
    await save({body: 'New words'});
    await save({title: 'New name'});

    const [first, second] = inputsSent(github);
    expect(first).not.toHaveProperty('title');
    expect(second).not.toHaveProperty('body');
    expect(page.onGitHub).toMatchObject({title: 'New name', body: 'New words'});
    const offline = await openDetail(
      await phone.relaunch({online: false}),
      name === SKETCH ? 'New name' : name,
    );
    expect(offline.content().title).toBe('New name');
    expect(offline.detail().body).toBe('New words');
  });

  test('stays as it was when GitHub refuses', async () => {
    const {github, page, original, save} = await editing(name);
    github.fail(/^update/, REFUSAL);
    expect((await save({title: 'New name'})).failure.kind).toBe('forbidden');
    expect(page.content().title).toBe(original.title);
  });
});

test('someone else’s change to the same text is overwritten only when asked', async () => {
  const {github, page, save} = await editing();
  github.edit(STALL, {body: 'Theirs'});

  const first = (await save({body: 'Mine'})).failure;
  expect(first.theirs.body).toBe('Theirs');
  github.edit(STALL, {body: 'Theirs again'});
  const second = (await save({body: 'Mine'}, first)).failure;
  expect(second.theirs.body).toBe('Theirs again');
  expect(inputsSent(github)).toEqual([]);

  expect((await save({body: 'Mine'}, second)).ok).toBe(true);
  expect(page.onGitHub.body).toBe('Mine');
});

test('the unsaved text of a draft that someone converts is found and saved under the issue', async () => {
  const {phone, github, page, original} = await editing(SKETCH);
  const edited = {...original, body: 'Mine'};
  const item = github.item('Orbit 2.0', SKETCH);
  await unsavedEditOf(phone.account, page.id).keep({
    ...edited,
    base: original,
    draftItemId: item.id,
  });
  const issue = github.convertDraft(item, 'orbit/app', 'ravi');
  const save = () => saveEdit(phone.account, page.id, {base: original, edited});

  github.fail('updateIssue', REFUSAL);
  expect((await save()).failure.kind).toBe('forbidden');
  expect(unsavedEditOf(phone.account, issue.id).get().body).toBe('Mine');

  await save();
  expect(issue.body).toBe('Mine');
  expect(unsavedEditOf(phone.account, issue.id).get()).toBeUndefined();
});

test('someone else’s change to the other part is kept without a question', async () => {
  const {github, page, save} = await editing();
  github.edit(STALL, {title: 'Theirs'});
  expect((await save({body: 'Mine'})).ok).toBe(true);
  expect(page.onGitHub).toMatchObject({title: 'Theirs', body: 'Mine'});
  expect(page.content().title).toBe('Theirs');
});

test('text that GitHub already has, whatever its line ends, is not sent', async () => {
  const {github, save} = await editing();
  github.edit(STALL, {body: 'Same\r\nwords'});
  expect((await save({body: 'Same\nwords'})).ok).toBe(true);
  expect(inputsSent(github)).toEqual([]);
});

test.each([true, false])(
  'after a lost reply, GitHub is asked whether the save happened (%s)',
  async afterApplying => {
    const {github, page, save} = await editing();
    github.fail('updateIssue', 'drop', {afterApplying});
    expect((await save({title: 'New name'})).ok).toBe(afterApplying);
    expect(page.content().title).toBe(page.onGitHub.title);
    expect(inputsSent(github)).toHaveLength(1);
  },
);

describe('ticking a task', () => {
  const KIT = 'Kit 🧰\r\n\r\n- [ ] saw\r\n- [ ] saw';
  async function withKit() {
    const {phone, github, page} = await editing();
    github.edit(STALL, {body: KIT});
    const tick = occurrence =>
      toggleContentTask(phone.account, page.id, {
        text: 'saw',
        checked: false,
        occurrence,
        occurrences: 2,
      });
    return {phone, github, page, tick};
  }

  test('changes one character and keeps the line ends', async () => {
    const {page, tick} = await withKit();
    await tick(1);
    expect(page.onGitHub.body).toBe('Kit 🧰\r\n\r\n- [ ] saw\r\n- [x] saw');
    expect(page.detail().body).toBe(page.onGitHub.body);
  });

  test('keeps another tick made at the same time, and what others wrote since', async () => {
    const {github, page, tick} = await withKit();
    github.edit(STALL, {body: `News\n\n${KIT}`});
    await Promise.all([tick(0), tick(1)]);
    expect(page.onGitHub.body).toBe(
      'News\n\nKit 🧰\r\n\r\n- [x] saw\r\n- [x] saw',
    );
  });

  test('says so and shows the new text when the task is gone', async () => {
    const {phone, github, page, tick} = await withKit();
    github.edit(STALL, {body: '- [ ] drill'});
    expect((await tick(1)).ok).toBe(false);
    expect(phone.toasts()).toEqual([
      expect.stringMatching(/changed on GitHub/),
    ]);
    expect(page.onGitHub.body).toBe('- [ ] drill');
    expect(page.detail().body).toBe('- [ ] drill');
  });

  test('reports a refusal', async () => {
    const {phone, github, page, tick} = await withKit();
    github.fail('updateIssue', REFUSAL);
    await tick(1);
    expect(phone.toasts()).toEqual(['No access. Not today.']);
    expect(page.onGitHub.body).toBe(KIT);
  });
});
