import {expect, test} from '../support/browser';

const TITLE = 'Oil the hinge';

const box = page => page.getByRole('textbox', {name: 'Add a comment'});
const comment = (page, text) =>
  page.getByRole('article').filter({hasText: text});

let issue;
let bodiesOnGitHub;
test.beforeEach(({github}) => {
  issue = github.addIssue('orbit/app', {
    title: TITLE,
    author: null,
    assignees: ['mira'],
  });
  bodiesOnGitHub = () => github.comments(issue).map(({body}) => body);
});

async function open(app) {
  await app.signIn();
  await app.text(TITLE).click();
}

test('a comment is written with suggestions, edited and deleted', async ({
  app,
  page,
}) => {
  await open(app);
  await expect(app.text('No comments yet')).toBeVisible();
  await expect(app.button('Comment')).toBeDisabled();
  await box(page).pressSequentially('@ra');
  await page.getByRole('button', {name: /^@ravi/}).tap();
  await page.keyboard.type('like #stal');
  await page.getByRole('button', {name: /^#412/}).tap();
  await page.keyboard.type('I think');
  await app.button('Comment').click();
  await expect(comment(page, 'I think')).toBeVisible();
  await expect(box(page)).toHaveValue('');
  expect(bodiesOnGitHub()).toEqual(['@ravi like #412 I think']);
  await app.expectAccessible();

  await app.button('Actions for mira’s comment').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Edit'}).click();
  await page.getByRole('textbox', {name: 'Edit comment'}).fill('Not alike');
  await app.button('Save').click();
  await expect(comment(page, 'Not alike')).toContainText('edited');
  expect(bodiesOnGitHub()).toEqual(['Not alike']);

  await app.button('Actions for mira’s comment').click();
  await app.button('Delete').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Delete'})
    .click();
  await expect(app.text('No comments yet')).toBeVisible();
  expect(bodiesOnGitHub()).toEqual([]);
});

test('a suggestion picked mid-text leaves the cursor behind it', async ({
  app,
  page,
}) => {
  await open(app);
  await box(page).fill(' knows');
  await page.keyboard.press('Home');
  await page.keyboard.type('@jon');
  await page.getByRole('button', {name: /^@jonas/}).click();
  await page.keyboard.type('surely ');
  await expect(box(page)).toHaveValue('@jonas surely knows');
});

test('a ghost’s comment can be quoted, but not edited or deleted', async ({
  app,
  github,
  page,
}) => {
  github.addComment(issue, 'It squeaks\nat night', null);
  await open(app);
  await expect(
    comment(page, 'squeaks').getByRole('img', {name: 'ghost'}),
  ).toBeVisible();
  await app.button('Actions for ghost’s comment').click();
  await expect(app.button('Quote reply')).toBeVisible();
  await expect(
    page.getByRole('dialog').getByRole('button', {name: /Edit|Delete/}),
  ).toHaveCount(0);
  await app.button('Quote reply').click();
  await expect(box(page)).toHaveValue('> It squeaks\n> at night\n\n');
});

test('a task in a comment is ticked on GitHub', async ({app, github, page}) => {
  github.addComment(issue, '- [ ] saw\r\n- [ ] saw', 'mira');
  await open(app);
  const second = page.getByRole('checkbox', {name: 'saw'}).nth(1);
  await second.click();
  await expect(second).toBeChecked();
  expect(bodiesOnGitHub()).toEqual(['- [ ] saw\r\n- [x] saw']);
});

test('a refused comment outlasts a relaunch offline, where nothing can be changed', async ({
  app,
  github,
  page,
}) => {
  github.addComment(issue, '- [ ] buy oil', 'mira');
  github.fail('addComment', {type: 'FORBIDDEN', message: 'Not today.'});
  await open(app);
  await expect(comment(page, 'buy oil')).toBeVisible();
  await box(page).fill('Bought it');
  await app.button('Comment').click();
  await expect(app.text('Not today.')).toBeVisible();

  await app.goOffline();
  await app.relaunch();
  await app.text(TITLE).click();
  await expect(page.getByRole('checkbox', {name: 'buy oil'})).toBeDisabled();
  await expect(box(page)).toHaveValue('Bought it');
  await expect(app.button('Comment')).toBeDisabled();
  await app.button('Actions for mira’s comment').click();
  await expect(app.button('Edit Editing needs a connection')).toBeDisabled();
  await expect(app.button('Delete Editing needs a connection')).toBeDisabled();
  await app.button('Close').click();

  await app.goOnline();
  await app.button('Comment').click();
  await expect.poll(bodiesOnGitHub).toEqual(['- [ ] buy oil', 'Bought it']);
});

test('a reader can’t comment or tick in a locked conversation', async ({
  app,
  github,
  page,
}) => {
  github.addComment(issue, '- [ ] buy oil', 'ravi');
  issue.locked = true;
  issue.repository.roles.mira = 'READ';
  await open(app);
  await expect(app.text('This conversation is locked')).toBeVisible();
  await expect(box(page)).not.toBeEditable();
  await expect(page.getByRole('checkbox', {name: 'buy oil'})).toBeDisabled();
});

test('among 300 comments, few are mounted and a new one comes into view', async ({
  app,
  github,
  page,
}) => {
  for (let n = 0; n < 300; n += 1) {
    github.addComment(issue, `Squeak ${n}`, 'ravi');
  }
  await open(app);
  await expect(app.text('Activity · 300 comments')).toBeVisible();
  await box(page).fill('Silence');
  await app.button('Comment').click();
  await expect(comment(page, 'Silence')).toBeInViewport();
  expect(await page.getByRole('article').count()).toBeLessThan(60);
});

test('a comment posted below others with images ends up in view', async ({
  app,
  github,
  page,
}) => {
  for (let n = 0; n < 12; n += 1) {
    const image = github.attachmentUrl(
      `c2f4a8d0-3b67-4e19-a5d2-71e09f6b8c${n + 10}`,
    );
    github.addComment(issue, `![Hinge ${n}](${image})`, 'ravi');
  }
  await open(app);
  await box(page).fill('Oiled');
  await app.button('Comment').click();
  await expect(page.getByRole('img', {name: 'Hinge 11'}).first()).toBeVisible();
  await expect(comment(page, 'Oiled')).toBeInViewport({ratio: 1});
});

test('a colleague’s edit further up leaves the comment that is being read in place', async ({
  app,
  detail,
  github,
  page,
}) => {
  for (let n = 0; n < 30; n += 1) {
    github.addComment(issue, `Squeak ${n}.`, 'ravi');
  }
  await open(app);
  const read = comment(page, 'Squeak 15.');
  await detail.scrollTo(read);
  await read.scrollIntoViewIfNeeded();
  await app.whenIdle();
  const {y} = await read.boundingBox();

  github.edit(issue, {body: 'It got worse.\n\n'.repeat(30)}, 'ravi');
  github.editComment(github.comments(issue)[15], 'Squeak 15. Creak.');
  await app.refresh();
  await expect(read).toContainText('Creak.');
  await app.whenIdle();
  await expect(read).toBeInViewport();
  expect(Math.abs((await read.boundingBox()).y - y)).toBeLessThan(2);
});
