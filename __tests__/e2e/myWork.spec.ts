import {addDays, today} from '../../src/domain/calendar';
import {expect, TABLET, test} from '../support/browser';

const ASSIGNED = 'Uploads stall when the network changes mid-transfer';
const REQUESTED = 'Paginate the audit log endpoint';

const row = (page, name) => page.getByRole('button', {name});

test('all three segments load without following anything', async ({
  app,
  page,
}) => {
  await app.signIn();
  await expect(row(page, ASSIGNED)).toHaveText(
    /orbit\/app #412.*(ago|just now).*Open/,
  );

  await app.openTab('My pull requests');
  await expect(row(page, 'Write tracks as GPX 1.1')).toContainText('Draft');
  await expect(row(page, ASSIGNED)).toBeHidden();

  await app.openTab('Review requests');
  await expect(row(page, REQUESTED)).toContainText('Checks passed');
  await expect(row(page, 'Two-pane layout')).toContainText('Checks failed');
  await expect(row(page, 'Move nightly builds')).toContainText(
    'Checks running',
  );
  await app.expectAccessible();
});

test('rows show their projects’ status and due date, blockers and authors', async ({
  app,
  page,
  github,
}) => {
  const project = github.addProject({
    title: 'Lamp',
    statuses: ['Todo', 'Doing', 'Done'],
    fields: [{name: 'Due', type: 'DATE'}],
  });
  github.addRepository('mira/lamp');
  const add = (title, values) =>
    github.addItem(
      project,
      github.addIssue('mira/lamp', {title, assignees: ['mira']}),
      values,
    );
  add('Trim the wick', {Status: 'Doing', Due: addDays(today(), 1)});
  add('Fill the tank', {Status: 'Done', Due: addDays(today(), -3)});
  github.addIssue('mira/lamp', {
    title: 'Light it',
    assignees: ['mira'],
    blockedBy: ['mira/lamp#1'],
  });
  await app.signIn();

  await expect(row(page, 'Trim the wick')).toHaveText(/Doing.*Due tomorrow/);
  await expect(row(page, 'Fill the tank')).toHaveText(/Done$/);
  await expect(row(page, 'Light it')).toContainText('Blocked');
  const assigned = page.getByRole('tab', {name: 'Assigned issues'});
  const count = Number.parseInt(await assigned.innerText(), 10);

  add('Wipe the glass', {Status: 'Todo', Due: addDays(today(), -1)});
  await app.refresh();
  await expect(row(page, 'Wipe the glass')).toHaveText(/Todo.*overdue/);
  await expect(assigned).toHaveText(`${count + 1}Assigned issues`);

  await app.goOffline();
  await app.relaunch();
  await expect(row(page, 'Trim the wick')).toHaveText(/Doing.*Due tomorrow/);
  await app.openTab('Review requests');
  await expect(row(page, REQUESTED)).toContainText('jonas');
});

test('without project scope, rows, Mentions and a new issue all work', async ({
  app,
  page,
  github,
}) => {
  github.addIssue('orbit/app', {title: 'Which wick?', body: 'Ask @mira.'});
  await app.signIn({scopes: ['repo']});
  await expect(row(page, ASSIGNED)).toBeVisible();

  await row(page, /^Mentions \d+ new/).tap();
  await expect(row(page, 'Which wick?')).toBeVisible();
  await app.expectAccessible();
  await app.button('Back').tap();
  await expect(app.button('Mentions')).toBeVisible();
  github.addIssue('orbit/app', {title: 'Which oil?', body: '@mira knows.'});
  await app.relaunch();
  await expect(app.button('Mentions 1 new')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(github.requestsFor('WorkItems')).toEqual([]);

  await app.button('Add').tap();
  await expect(app.heading('New issue')).toBeVisible();
});

test('a first load shows an outline, then its failure, then a retry’s rows', async ({
  app,
  page,
  github,
}) => {
  const isAssigned = ({variables}) => variables.query?.includes('assignee:');
  const reply = github.hold(isAssigned);
  const recover = github.fail(isAssigned, 'drop', {times: Infinity});
  await app.signIn();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();

  reply.release();
  await expect(app.heading('GitHub can’t be reached')).toBeVisible();

  recover();
  await app.button('Retry').tap();
  await expect(row(page, ASSIGNED)).toBeVisible();
});

test('a spent rate budget shows its reset time above the saved rows', async ({
  app,
  page,
  github,
}) => {
  await app.signIn();
  await expect(row(page, ASSIGNED)).toBeVisible();

  github.budget().remaining = 0;
  await app.refresh();
  await expect(page.getByRole('alert')).toContainText(/resets at \d+:\d\d/);
  await expect(row(page, ASSIGNED)).toBeVisible();
});

test('rows that single sign-on withholds are explained beside the rest', async ({
  app,
  page,
  github,
}) => {
  github.organization('orbit').samlRequired = true;
  await app.signIn();
  await app.openTab('My pull requests');
  await expect(page.getByRole('alert')).toContainText(
    'requires single sign-on',
  );
  await expect(row(page, 'Write tracks as GPX 1.1')).toBeVisible();
});

test('offline, every segment opens from the cache, and the rest loads on reconnecting', async ({
  app,
  page,
}) => {
  await app.signIn();
  await expect(row(page, ASSIGNED)).toBeVisible();
  await app.openTab('Review requests');
  await expect(row(page, REQUESTED)).toBeVisible();

  await app.goOffline();
  await app.relaunch();
  await app.openTab('Assigned issues');
  await expect(row(page, ASSIGNED)).toBeVisible();
  await expect(app.text('Editing needs a connection')).toBeVisible();
  await expect(app.text(/^Updated /)).toBeVisible();
  await app.openTab('Review requests');
  await expect(row(page, REQUESTED)).toBeVisible();

  await app.openTab('Projects');
  await expect(app.heading('Offline — no saved data')).toBeVisible();
  await app.goOnline();
  await expect(app.text('Orbit 2.0')).toBeVisible();
  await expect(app.text('Editing needs a connection')).toBeHidden();
});

test.describe('for a new account', () => {
  test.use({githubOptions: {sample: false}});

  test('nothing is assigned until a refresh brings something', async ({
    app,
    page,
    github,
  }) => {
    await app.signIn();
    await expect(app.heading('Nothing assigned to you')).toBeVisible();

    github.addRepository('mira/lamp');
    github.addIssue('mira/lamp', {title: 'Trim the wick', assignees: ['mira']});
    await app.refresh();
    await expect(row(page, 'Trim the wick')).toBeVisible();
  });
});

test.describe('with more work than GitHub’s search lists', () => {
  test.use({...TABLET, githubOptions: {sample: false}});

  test('the list says so, mounts few rows, and keeps its place as the window resizes', async ({
    app,
    page,
    github,
  }) => {
    github.addRepository('mira/lamp');
    for (let number = 1; number <= 1020; number += 1) {
      github.addIssue('mira/lamp', {
        title: `Chore ${number}`,
        assignees: ['mira'],
      });
    }
    await app.signIn();
    await expect(app.text('Newest 1,000 of 1,020')).toBeVisible();

    const chores = row(page, 'Chore');
    const first = await app
      .text(/^Chore/)
      .first()
      .innerText();
    await chores.first().hover();
    await page.mouse.wheel(0, 20_000);
    await expect(row(page, first)).toBeHidden();
    expect(await chores.count()).toBeLessThan(60);

    const titleAtCentre = () =>
      page.evaluate(
        'document.elementFromPoint(500, 400).closest("button")?.innerText.match(/Chore \\d+/)[0]',
      );
    const settingsTop = async () =>
      (await app.button('Settings').boundingBox())?.y;
    await expect.poll(titleAtCentre).toBeTruthy();
    const before = await titleAtCentre();
    await page.setViewportSize({width: 820, height: 800});
    await expect.poll(settingsTop).toBeLessThan(60);
    await expect.poll(titleAtCentre).toBe(before);
    await page.setViewportSize(TABLET.viewport);
    await expect.poll(settingsTop).toBeGreaterThan(600);
    await expect.poll(titleAtCentre).toBe(before);
  });
});

test('of two rows tapped in one moment, only one opens', async ({
  app,
  page,
}) => {
  await app.signIn();
  await page.getByRole('tab', {name: /Review requests/}).tap();
  const rows = row(page, /Paginate the audit log|Two-pane layout/);
  await expect(rows).toHaveCount(2);
  await rows.evaluateAll(both => both.forEach(it => it.click()));
  await app.button('Back').tap();
  await expect(page.getByRole('tab', {name: /Review requests/})).toBeVisible();
});
