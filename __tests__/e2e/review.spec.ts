import {expect, test} from '../support/browser';

const TITLE = 'Trim the wick';
const LONG_PATCH = [
  '@@ -0,0 +1,5000 @@',
  ...Array.from({length: 5_000}, (_, n) => `+code line ${n + 1}`),
].join('\n');

let pull;
test.beforeEach(({github}) => {
  pull = github.addPullRequest('orbit/app', {
    title: TITLE,
    author: 'ravi',
    reviewers: ['mira'],
    checks: {lint: 'FAILURE', unit: 'SUCCESS'},
    files: [
      {path: 'logo.png'},
      {path: 'yarn.lock', additions: 40_000},
      {path: 'codes.ts', patch: LONG_PATCH},
      {path: 'wick.ts', patch: '@@ -1 +1 @@\n-long wick\n+short wick'},
    ],
  });
});

async function open(app) {
  await app.signIn();
  await app.openTab('Review requests');
  await app.text(TITLE).click();
}

const openFiles = page =>
  page.getByRole('button', {name: /^Files changed/}).click();
const summaryBox = page => page.getByRole('textbox', {name: 'Review summary'});

test('a request is read, approved and gone from My Work while search lags', async ({
  app,
  github,
  page,
}) => {
  await open(app);
  await page.getByRole('button', {name: 'Checks 1 failed 1 passed'}).click();
  await expect(page.getByRole('dialog')).toContainText(
    /lint.*Failed.*unit.*Passed/,
  );
  await app.button('Close').click();
  await openFiles(page);
  await expect(app.text('Binary or empty file')).toBeVisible();
  await expect(app.text('too large to show')).toBeVisible();
  await app.expectAccessible();

  github.settings.searchLag = Infinity;
  await app.button('Review changes').click();
  await expect(app.button('Request changes')).toBeDisabled();
  await app.button('Approve').click();
  await expect(app.toast('Pull request approved')).toBeVisible();
  expect(github.reviews(pull).map(({state, oid}) => [state, oid])).toEqual([
    ['APPROVED', pull.headRefOid],
  ]);

  await app.button('Back').click();
  await expect(app.text(/^Approved$/).first()).toBeVisible();
  await app.button('Back').click();
  await expect(app.heading('My Work')).toBeVisible();
  await expect(app.text(TITLE)).toHaveCount(0);
});

test('a 5,000-line diff mounts few lines, and folds from its middle', async ({
  app,
  page,
}) => {
  await open(app);
  await openFiles(page);
  await app.text(/^code line 1$/).hover();
  await page.mouse.wheel(0, 50_000);
  await expect(app.text(/^code line \d{4}$/).first()).toBeVisible();
  expect(await app.text(/^code line/).count()).toBeLessThan(100);
  await page
    .getByRole('button', {name: /^codes\.ts/})
    .last()
    .click();
  await expect(app.text('short wick')).toBeInViewport();
});

test('after a push, a review stays with the commit that was read', async ({
  app,
  github,
  page,
}) => {
  const read = pull.headRefOid;
  await open(app);
  await openFiles(page);
  await expect(app.text(/^code line 1$/)).toBeVisible();
  await expect(
    page.getByRole('progressbar', {name: 'Loading files'}),
  ).toHaveCount(0);
  github.pushCommit(pull, [{path: 'new.ts', patch: '@@ -0,0 +1 @@\n+unseen'}]);
  await app.goOffline();
  await expect(app.button('Review changes')).toBeDisabled();
  await app.goOnline();
  await expect(app.text('New commits were pushed')).toBeVisible();
  await app.relaunch();
  await app.openTab('Review requests');
  await app.text(TITLE).click();

  github.fail('addPullRequestReview', {
    type: 'FORBIDDEN',
    message: 'Not today.',
  });
  await app.button('Review changes').click();
  await expect(page.getByRole('dialog')).toContainText(
    'New commits were pushed',
  );
  await summaryBox(page).fill('Shorter');
  await app.button('Request changes').click();
  await expect(app.text('Not today.')).toBeVisible();
  await app.button('Request changes').click();
  await expect(app.toast('Changes requested')).toBeVisible();
  expect(github.reviews(pull).map(({body, oid}) => [body, oid])).toEqual([
    ['Shorter', read],
  ]);

  await openFiles(page);
  await app.button('Load').click();
  await expect(app.text('unseen')).toBeVisible();
});

test('a refresh points out new commits before it shows them, and a draft can be approved', async ({
  app,
  github,
  page,
}) => {
  pull.isDraft = true;
  const refresh = page.getByRole('button', {name: /Updated/}).last();
  await open(app);
  await openFiles(page);
  await expect(app.text(/^code line 1$/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const pushed = github.pushCommit(pull, [
    {path: 'new.ts', patch: '@@ -0,0 +1 @@\n+unseen'},
  ]);
  await refresh.click();
  await expect(app.text('New commits were pushed')).toBeVisible();
  await expect(app.text('unseen')).toHaveCount(0);
  await app.button('Load').click();
  await expect(app.text('unseen')).toBeVisible();

  await app.button('Review changes').click();
  await app.button('Approve').click();
  await expect(app.toast('Pull request approved')).toBeVisible();
  expect(github.reviews(pull).map(({oid}) => oid)).toEqual([pushed]);
});

test('commits since a review on the web are pointed out before a verdict', async ({
  app,
  github,
  page,
}) => {
  github.addReview(pull, {by: 'mira', state: 'CHANGES_REQUESTED'});
  pull.reviewers.push(github.viewer);
  github.pushCommit(pull);
  await open(app);
  await app.button('Review changes').click();
  await expect(page.getByRole('dialog')).toContainText(
    'New commits were pushed',
  );
});

test('on one’s own pull request, a review can only comment', async ({
  app,
  page,
}) => {
  await app.signIn({login: 'ravi'});
  await app.openTab('My pull requests');
  await app.text(TITLE).click();
  await app.button('Review changes').click();
  await summaryBox(page).fill('A note');
  await expect(app.button('Approve')).toBeDisabled();
  await expect(app.button('Request changes')).toBeDisabled();
  await expect(app.button('Comment')).toBeEnabled();
});

test('“Since my last review” shows what is new and takes comments there, until a force push', async ({
  app,
  github,
  page,
}) => {
  github.addReview(pull, {by: 'mira'});
  pull.reviewers.push(github.viewer);
  github.pushCommit(pull, [
    ...pull.files.slice(0, -1),
    {path: 'wick.ts', patch: '@@ -1 +1 @@\n-long wick\n+tiny wick'},
  ]);
  await open(app);
  await openFiles(page);
  await page.getByRole('checkbox', {name: 'Since my last review'}).click();
  await app.button('Line 1, removed: short wick').click();
  await expect(app.toast('GitHub takes comments only')).toBeVisible();
  await expect(app.text('codes.ts')).toHaveCount(0);
  await app.button('Line 1, added: tiny wick').click();
  await page
    .getByRole('textbox', {name: 'Comment on this line'})
    .fill('Too tiny');
  await app.button('Add to review').click();

  const forced = github.pushCommit(pull, pull.files.slice(-1), {
    isForced: true,
  });
  await app.button('Review changes').click();
  await expect(app.button('Read')).toBeVisible();
  await app.button('Approve').click();
  await expect(page.getByRole('dialog')).toContainText('so nothing was sent');
  await app.button('Read').click();
  await expect(app.text('A force push replaced')).toBeVisible();
  await app.button('Actions for your pending comment').click();
  await expect(app.text('Move to this commit')).toBeVisible();
  await app.button('Close').click();
  await app.button('Move').click();
  await app.button('Review changes').click();
  await app.button('Comment').click();
  await expect(app.toast('Review submitted')).toBeVisible();
  expect(pull.threads.map(({oid, line}) => [oid, line])).toEqual([[forced, 1]]);
});
