import {expect, test} from '../support/browser';
import {RESUME} from '../support/sample';

async function openMine(app, title) {
  await app.openTab('My pull requests');
  await app.text(title).click();
}

test('an approved pull request merges in three taps, and its branch can go', async ({
  app,
  github,
  page,
}) => {
  const pull = github.pull(RESUME);
  await app.signIn();
  await app.openTab('My pull requests');

  await app.text(pull.title).tap();
  await app.button('Squash and merge').tap();
  await expect(page.getByRole('textbox', {name: 'Commit title'})).toHaveValue(
    `${pull.title} (#433)`,
  );
  await app.expectAccessible();
  await app.button('Confirm merge').tap();

  await expect(app.toast('Pull request merged')).toBeVisible();
  expect(pull.mergedWith.commitHeadline).toBe(`${pull.title} (#433)`);
  await app.button('Delete branch').click();
  await app.button('Delete').click();
  await expect(app.text('The branch is deleted.')).toBeVisible();
  await app.button('Back').click();
  await expect(app.text(pull.title)).toHaveCount(0);
});

test('commits pushed since the diff was read are pointed out, and the typed message outlives a relaunch', async ({
  app,
  github,
  page,
}) => {
  const pull = github.pull(RESUME);
  const title = page.getByRole('textbox', {name: 'Commit title'});
  const accept = page.getByRole('switch', {name: 'Merge the new commits too'});
  await app.signIn();
  await openMine(app, pull.title);
  await page.getByRole('button', {name: /^Files changed/}).click();
  await expect(app.text(/^Viewed$/).first()).toBeVisible();
  await app.button('Back').click();
  await app.button('Squash and merge').click();
  await title.fill('Resume uploads');

  github.pushCommit(pull);
  await app.relaunch();
  await openMine(app, pull.title);
  await app.button('Squash and merge').click();
  await expect(app.text('New commits were pushed')).toBeVisible();
  await expect(title).toHaveValue('Resume uploads');
  await expect(app.button('Confirm merge')).toBeDisabled();

  await accept.click();
  github.pushCommit(pull);
  await app.button('Confirm merge').click();
  await expect(accept).not.toBeChecked();
  expect(pull.state).toBe('OPEN');
  await accept.click();
  await app.button('Confirm merge').click();
  await expect(app.toast('Pull request merged')).toBeVisible();
  expect(pull.mergedWith.commitHeadline).toBe('Resume uploads');
});

test('a draft is readied, given reviewers, rerun and left to auto-merge', async ({
  app,
  github,
  page,
}) => {
  const pull = github.addPullRequest('orbit/app', {
    title: 'Trim the wick',
    isDraft: true,
    reviewers: ['lena'],
    checks: {build: 'SUCCESS', test: 'FAILURE'},
  });
  await app.signIn();
  await openMine(app, pull.title);
  await app.button('Ready for review').click();
  await expect(app.text('Required checks failed: test.')).toBeVisible();

  await page.getByRole('button', {name: /^Reviewers/}).click();
  await app.button('Request reviewers').click();
  await page.getByRole('checkbox', {name: /ravi/}).click();
  await page.getByRole('checkbox', {name: /mobile/}).click();
  await app.button('Apply').click();
  await expect(app.button('Remove the request to mobile')).toBeEnabled();
  expect(pull.reviewers.map(one => one.login ?? one.slug)).toEqual([
    'lena',
    'ravi',
    'mobile',
  ]);
  await app.expectAccessible();
  await app.button('Close').click();

  await page.getByRole('button', {name: /^Checks/}).click();
  await app.button('Rerun failed jobs').click();
  await expect(app.sheet('Checks')).toContainText(/test.*Running/);
  await app.button('Close').click();

  await app.button('Enable auto-merge').click();
  await app.button('Confirm auto-merge').click();
  await expect(app.button('Disable auto-merge')).toBeEnabled();
  expect([pull.state, pull.autoMerge.mergeMethod]).toEqual(['OPEN', 'SQUASH']);
  await app.goOffline();
  await expect(app.button('Disable auto-merge')).toBeDisabled();
});

test('a refusal links to GitHub, and is told even after the sheet was closed', async ({
  app,
  github,
}) => {
  const sheet = app.sheet('Merge when ready');
  await app.signIn();
  await app.openTab('Review requests');
  await app.text(github.pull('orbit/infra#203').title).click();
  await app.button('Merge when ready').click();
  await app.button('Confirm merge').click();
  await expect(sheet).toContainText('needs the workflow scope');
  await expect(app.button('Continue on GitHub')).toBeVisible();

  const reply = github.hold('enqueuePullRequest');
  await app.button('Confirm merge').click();
  await reply.arrived;
  await app.button('Close').click();
  reply.release();
  await expect(app.toast('This changes a workflow')).toBeVisible();
});
