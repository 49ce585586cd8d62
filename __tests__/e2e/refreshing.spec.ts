import {DAY, MINUTE} from '../../dev/github/world/time';
import {expect, test} from '../support/browser';

test('a partial list says so offline, a blocked one keeps its rows, and rows in view stay current', async ({
  app,
  page,
  github,
  items,
}) => {
  const chores = Array.from({length: 60}, (_, index) =>
    github.earlier((70 - index) * MINUTE, () =>
      github.addIssue('orbit/app', {
        title: `Chore ${index}`,
        assignees: ['mira'],
      }),
    ),
  );
  const newest = page.getByRole('button', {name: 'Chore 59'});
  const recover = github.fail(
    ({variables}) => Boolean(variables.after),
    'drop',
    {times: Infinity},
  );
  await app.signIn();
  await expect(app.text('This list is incomplete')).toBeVisible();
  await app.goOffline();
  await app.relaunch();
  await expect(app.text('This list is incomplete')).toBeVisible();
  await expect(app.text(/Newest 50 of 6\d/)).toBeVisible();

  recover();
  await app.goOnline();
  await expect(app.text(/Newest 50/)).toBeHidden();
  github.organization('orbit').isIpRestricted = true;
  await app.refresh();
  await expect(app.text('orbit has an IP allow list')).toBeVisible();
  await expect(newest).toBeVisible();

  github.organization('orbit').isIpRestricted = false;
  const project = github.addProject({title: 'Chores'});
  github.addItem(project, chores[59]);
  github.earlier(10 * MINUTE, () => github.addItem(project, chores[0]));
  chores[0].blockedBy = [chores[1]];
  github.close(chores[59]);
  await app.openProject('Chores');
  await expect(items.row('Chore 0')).toContainText('Blocked');
  chores[0].blockedBy = [];
  await app.goOffline();
  await app.goOnline();
  await expect(items.row('Chore 0')).not.toContainText('Blocked');

  await app.goOffline();
  await app.button('Back').click();
  await app.openTab('My Work');
  await expect(page.getByRole('button', {name: 'Chore 58'})).toBeVisible();
  await expect(newest).toBeHidden();
});

test('Followed says a block once and offers Retry, and a half-loaded project says so offline', async ({
  app,
  github,
  items,
}) => {
  const notice = app.text('orbit has an IP allow list');
  const recover = github.fail(
    ({variables}) => Boolean(variables.after),
    {status: 500},
    {times: Infinity},
  );
  await app.signIn();
  await items.follow('Orbit 2.0', 'Roadmap', 'Reading list');
  await app.openTab('Followed');
  await expect(app.text('This list is incomplete')).toBeVisible();
  await app.goOffline();
  await app.relaunchInPlace();
  await expect(app.text('This list is incomplete')).toBeVisible();

  recover();
  await app.goOnline();
  await expect(app.text('3 projects · Updated')).toBeVisible();
  await expect(app.text('This list is incomplete')).toBeHidden();
  github.organization('orbit').isIpRestricted = true;
  await app.refresh();
  await expect(notice).toHaveCount(1);
  await expect(app.button('Unfollow')).toBeHidden();
  await expect(items.row('Rate-limit the export endpoint')).toBeVisible();

  github.organization('orbit').isIpRestricted = false;
  await app.button('Retry').click();
  await expect(notice).toBeHidden();
});

test('Overview stops counting an item as blocked, though its row is out of view', async ({
  app,
  github,
}) => {
  const project = github.earlier(DAY, () => github.addLargeProject(150));
  const open = project.items
    .filter(item => github.fieldValue(item, 'Status') !== 'Done')
    .map(({content}) => content)
    .filter(
      ({__typename, state}) => __typename === 'Issue' && state === 'OPEN',
    );
  open.at(-1).blockedBy = [open[0]];
  await app.signIn();
  await app.openProject(project.title);
  await expect(app.text('· 150 items')).toBeVisible();
  await app.button('Overview').click();
  await expect(app.button('1 Blocked')).toBeVisible();

  open.at(-1).blockedBy = [];
  await app.goOffline();
  await app.goOnline();

  await expect(app.button('0 Blocked')).toBeVisible();
});
