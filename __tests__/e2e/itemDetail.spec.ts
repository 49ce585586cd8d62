import {expect, freshTest, TABLET, test} from '../support/browser';
import {STALL_TITLE} from '../support/sample';

const RESUME_TITLE = 'Resume uploads after a network change';

test('opens at once from what the row knows, and fills in the rest', async ({
  app,
  detail,
  github,
}) => {
  await app.signIn();
  const holds = ['ReadDetail', 'Memberships'].map(name => github.hold(name));
  await detail.openIn('Orbit 2.0', STALL_TITLE);
  await detail.expectValue('Labels', 'bug, P1');
  await detail.expectValue('Status', 'Doing');

  holds.forEach(hold => hold.release());
  await expect(app.text('Switching from Wi-Fi')).toBeVisible();
  await expect(app.text('ravi opened 3 days ago')).toBeVisible();
  await app.expectAccessible();
});

test('reads offline after a visit, with every edit disabled', async ({
  app,
  detail,
  github,
  page,
}) => {
  github.fail('ReadPlainDetails', 'internal', {times: Infinity});
  await app.signIn();
  await detail.open(STALL_TITLE);
  await detail.choose('Status', 'Todo');
  await detail.expectValue('Status', 'Todo');
  await app.goOffline();
  await app.relaunch();

  await detail.open(STALL_TITLE);
  await expect(app.text('Switching from Wi-Fi')).toBeVisible();
  await expect(page.getByRole('checkbox').first()).toBeDisabled();
  await expect(detail.property('Status')).toBeDisabled();
  await detail.unfold();
  for (const name of [
    'Status, Todo',
    'Labels, bug, P1',
    'Edit',
    'Add to project',
  ]) {
    await expect(app.button(name)).toBeDisabled();
  }

  await app.button('Back').click();
  await detail.open('Renew the push certificate');
  await expect(app.text('Offline — no saved description')).toBeVisible();
  await app.goOnline();
  await expect(app.text('It runs out at the end of next month.')).toBeVisible();
});

test('a number in a body opens in the app, and one that leads nowhere says so', async ({
  app,
  github,
  detail,
  page,
}) => {
  github.edit('orbit/app#412', {body: 'See #377 and #9999.'});
  await app.signIn();
  await detail.open(STALL_TITLE);
  await page.getByRole('link', {name: '#377'}).click();
  await expect(app.heading('Upload in chunks of 8 MB')).toBeVisible();
  await app.button('Back').click();
  await page.getByRole('link', {name: '#9999'}).click();
  await expect(app.heading('No access')).toBeVisible();
});

test('linked pull requests, blockers, sub-issues and parents open in the app', async ({
  app,
  detail,
  page,
  github,
}) => {
  github.issue('orbit/app#418').blockedBy.push(github.issue('orbit/app#398'));
  const follow = async (section, title) => {
    await detail.scrollTo(page.getByRole('button').filter({hasText: title}));
    await expect(app.heading(section)).toBeVisible();
    await detail.open(title);
  };
  await app.signIn();
  await detail.open(STALL_TITLE);
  await follow('Linked pull requests', RESUME_TITLE);
  await follow('Linked issues', STALL_TITLE);
  await follow('Blocking', 'Show progress for large folders');
  await follow('Blocked by', 'Tablet split view');
  await detail.scrollTo(app.text('3 of 5'));
  await follow('Sub-issues', 'Measure the window, not the screen');
  await follow('Parent', 'Tablet split view');
});

test('a deleted author and commenter show as ghost', async ({
  app,
  detail,
  github,
  page,
}) => {
  const issue = github.addIssue('mira/dotfiles', {
    title: 'Oil the hinge',
    author: null,
    assignees: ['mira'],
  });
  github.addComment(issue, 'It squeaks.', null);
  await app.signIn();
  await detail.open('Oil the hinge');
  await expect(app.text(/^ghost$/)).toHaveCount(2);
  await expect(page.getByRole('img', {name: 'ghost'})).toHaveCount(2);
});

test('without project scope only the project panel asks for access', async ({
  app,
  detail,
}) => {
  await app.signIn({scopes: ['repo', 'read:org']});
  await app.text('My pull requests').click();
  await detail.open(RESUME_TITLE);
  await detail.choose('Milestone', '2.0');
  await detail.expectValue('Milestone', '2.0');
  await expect(app.text('More access needed')).toHaveCount(0);
  await app.button('Grant project access').click();
  await expect(app.button('Open verification page')).toBeVisible();
});

test('what the viewer may not change is disabled, with the reason', async ({
  app,
  detail,
  page,
}) => {
  await app.signIn();
  await detail.openIn('Community wishlist', 'Show drinking water on trails');
  await detail.unfold();
  await expect(
    app.text('needs triage access to open-atlas/tiles'),
  ).toBeVisible();
  await expect(
    app.text('You can view this project but not edit it'),
  ).toBeVisible();
  for (const name of ['Assignees', 'Labels', 'Milestone', 'Status']) {
    await expect(detail.property(name)).toBeDisabled();
  }
  await expect(app.button('Edit')).toBeDisabled();
  await app.button('More actions').click();
  await expect(
    app.text('Only the author and people with write access'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Close as completed'}),
  ).toBeDisabled();
});

test('a failed read keeps the row’s facts and can be retried; a deleted issue has no access', async ({
  app,
  detail,
  github,
}) => {
  await app.signIn();
  const mend = github.fail('ReadDetail', 'internal', {times: Infinity});
  await detail.open(STALL_TITLE);
  await expect(app.text('GitHub had a problem')).toBeVisible();
  await detail.expectValue('Status', 'Doing');
  mend();
  await app.button('Retry').click();
  await expect(app.text('Switching from Wi-Fi')).toBeVisible();

  await app.whenIdle();
  github.deleteIssue('orbit/app#412');
  await app.refresh();
  await expect(app.heading('No access')).toBeVisible();
});

freshTest(
  'Share and Open on GitHub hand over the issue’s address',
  async ({app, detail, github, page}) => {
    const address = `${github.url}/orbit/app/issues/412`;
    await page.addInitScript(() => {
      navigator.share = async link => Object.assign(window, {shared: link});
    });
    await app.signIn();
    await detail.open(STALL_TITLE);
    await detail.act('Share');
    expect(await page.evaluate('shared')).toEqual({
      title: STALL_TITLE,
      url: address,
    });
    const opened = page.context().waitForEvent('page');
    await app.button('Open on GitHub').click();
    await expect(await opened).toHaveURL(address);
  },
);

test.describe('on a tablet', () => {
  test.use(TABLET);

  test('the properties sit beside the body once expanded, and under it once the window narrows', async ({
    app,
    detail,
    page,
  }) => {
    const statusIsBeside = async () => {
      const title = await app.heading(STALL_TITLE).boundingBox();
      const status = await detail.property('Status').boundingBox();
      return status?.x >= title.x + title.width;
    };
    await app.signIn();
    await detail.open(STALL_TITLE);
    await expect.poll(statusIsBeside).toBe(false);
    await app.button('Expand').tap();
    await expect.poll(statusIsBeside).toBe(true);
    await app.expectAccessible();
    await page.setViewportSize({width: 820, height: 800});
    await expect.poll(statusIsBeside).toBe(false);
  });
});
