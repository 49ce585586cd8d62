import {expect, test} from '../support/browser';

test('a check that passes on a rerun turns its row green, and a thread shows its reply', async ({
  app,
  github,
  page,
  detail,
}) => {
  const pull = github.addPullRequest('orbit/app', {
    title: 'Trim the wick',
    author: 'ravi',
    reviewers: ['mira'],
    checks: {unit: 'CANCELLED'},
    files: [{path: 'wick.ts', patch: '@@ -1 +1 @@\n-long wick\n+short wick'}],
  });
  const say = (by, body, replyTo) =>
    github.addReview(pull, {
      by,
      state: 'COMMENTED',
      comments: [{path: 'wick.ts', line: 1, body, replyTo}],
    }).comments[0];
  say('ravi', 'It smoked', say('jonas', 'Why shorter?'));
  pull.threads[0].isResolved = true;

  await app.signIn();
  await app.openTab('Review requests');
  const row = page.getByRole('button').filter({hasText: pull.title});
  await expect(row).toContainText('Checks failed');
  github.addCheckRun(pull, 'unit', 'SUCCESS');
  await page
    .getByRole('button', {name: /Updated/})
    .first()
    .click();
  await expect(row).toContainText('Checks passed');

  await detail.open(pull.title);
  await expect(app.button('Checks 1 passed')).toBeVisible();
  await detail.scrollTo(app.text('Resolved'));
  await app.text('Resolved').click();
  await expect(app.text('It smoked')).toBeVisible();
});

test('a file count that GitHub gives too low is put right by the diff', async ({
  app,
  github,
  page,
  detail,
}) => {
  const pull = github.addPullRequest('orbit/app', {
    title: 'Polish the glass',
    files: ['a.ts', 'b.ts', 'c.ts'].map(path => ({
      path,
      patch: '@@ -1 +1 @@\n-dull\n+clear',
    })),
  });
  pull.reportedFileCount = 1;
  await app.signIn();
  await app.openTab('My pull requests');
  await detail.open(pull.title);

  const row = page.getByRole('button', {name: /^Files changed/});
  await row.click();
  await expect(app.text('c.ts').first()).toBeVisible();
  await app.button('Back').click();

  await expect(row).toContainText('3 files');
});

test('an issue is filed in a typed repository, and handed to Copilot', async ({
  app,
  github,
  page,
  detail,
}) => {
  await app.signIn();
  await app.openProject('Orbit 2.0');
  await app.button('Add').click();
  await app.text('New issue').click();
  await page.getByRole('button', {name: /^Repository/}).click();
  const search = detail.sheet.getByRole('textbox', {name: 'Search'});
  await search.fill('lena/lam');
  await expect(app.text('lena/lam doesn’t exist')).toBeVisible();

  const repository = github.addRepository('lena/lamp', {
    roles: {mira: 'WRITE'},
  });
  const copilot = github.addAssignableBot(repository);
  await search.fill(' Lena/Lamp ');
  await page.getByRole('radio', {name: 'lena/lamp'}).click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Too dim');
  await app.button('Save').click();
  await expect(app.heading('Too dim')).toBeVisible();

  await detail.toggle('Assignees', 'Copilot');
  await detail.expectValue('Assignees', 'Copilot');
  expect(github.issue('lena/lamp#1').assignees).toEqual([copilot]);
});
