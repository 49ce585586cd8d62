import {expect, test} from '../support/browser';

test.describe('in a loaded project', () => {
  test.beforeEach(async ({app}) => {
    await app.signIn();
    await app.openProject('Orbit 2.0');
    await expect(app.button('Todo, 9 items')).toBeVisible();
  });

  test('the search box filters as it is typed in, by words and by syntax', async ({
    app,
    find,
  }) => {
    await find.box.pressSequentially('UPLOADS sta');
    await find.expectRows('Uploads stall');

    await find.box.fill('Milestone:“2.0 beta” -assignee:@me');
    await find.expectRows('Crash when a shared link');

    await find.box.fill('colour:red');
    await expect(app.text('Unknown qualifier “colour”')).toBeVisible();
    await app.expectAccessible();
    await app.button('Clear filters').tap();
    await expect(find.box).toHaveValue('');
    await expect(app.button('Todo, 9 items')).toBeVisible();
  });

  test('suggestions build a query by touch or mouse, and typing goes on after them', async ({
    app,
    find,
    page,
  }) => {
    await find.box.tap();
    await app.button('status:').tap();
    await app.button('Doing').click({delay: 200});
    await expect(find.box).toBeFocused();
    await page.keyboard.type('is:p');

    await expect(find.box).toHaveValue('status:Doing is:p');
    await find.expectRows('Retry webhook deliveries');
  });

  test('the Filter sheet counts as it goes, and leaves chips that can be removed', async ({
    app,
    find,
    page,
  }) => {
    await app.button('Filter').tap();
    await expect(app.text('34 of 34 items match')).toBeVisible();
    await find.chip('Issue').tap();
    await find.chip('Open').tap();
    await find.pick('Iteration', 'Current');
    await expect(app.text('3 of 34 items match')).toBeVisible();
    await find.pick('Assignee', 'Me');
    await find.pick('Milestone', '2.0 beta');
    await expect(app.text('1 of 34 items matches')).toBeVisible();
    await app.expectAccessible();
    await app.button('Apply').tap();
    await find.expectRows('Uploads stall');

    await app.button('Remove Assignee: Me').tap();
    await find.expectRows('Crash when a shared link', 'Uploads stall');

    await app.button('Filter').tap();
    await page.getByRole('textbox', {name: 'Text query'}).fill('crash');
    await app.button('Apply').tap();
    await expect(find.box).toHaveValue('crash');

    await app.button('Filter').tap();
    await app.button('Reset').tap();
    await app.button('Apply').tap();
    await expect(app.button('Todo, 9 items')).toBeVisible();
  });

  test('items can be grouped by any select, and sorted by a field', async ({
    app,
    find,
    page,
    items,
  }) => {
    await find.search('status:doing');
    await items.arrange('Group by', 'Priority');
    await expect(app.button('High, 2 items')).toBeVisible();

    await app.button('Group and sort').tap();
    await find.choose('Sort by', 'Estimate');
    const descending = page.getByRole('tab', {name: 'Descending'});
    await descending.tap();
    // The choice shows a task later, and a scan meanwhile mixes old colours with new.
    await expect(descending).toHaveAttribute('aria-selected', 'true');
    await app.expectAccessible();
    await app.button('Done').tap();
    await find.expectRows(
      'Tablet split view',
      'Uploads stall',
      'Retry webhook',
    );
  });
});

test('a project’s own views bring their filter, grouping and sort', async ({
  app,
  find,
  github,
}) => {
  github.addView('Orbit 2.0', {
    name: 'Heavy',
    filter: 'status:Doing',
    groupBy: 'Milestone',
    sortBy: {Estimate: 'DESC'},
  });
  github.edit('orbit/app#398', {milestone: '2.0 beta'});
  await app.signIn();
  await app.openProject('Orbit 2.0');

  await find.chip('Heavy').tap();
  await expect(app.button('2.0 beta, 2 items')).toBeVisible();
  await find.expectRows('Tablet split view', 'Uploads stall', 'Retry webhook');
  await find.search('label:bug');
  await find.expectRows('Uploads stall');

  await find.chip('All items').tap();
  await expect(app.button('Todo, 9 items')).toBeVisible();
  expect(github.requestsFor('MatchingItems')).toEqual([]);
});

test('a view that the device can’t evaluate asks GitHub, and says so offline', async ({
  app,
  find,
  github,
  items,
}) => {
  github.addView('Orbit 2.0', {
    name: 'For Tomas',
    filter: 'is:open reviewers:tomas',
  });
  await app.signIn();
  await app.openProject('Orbit 2.0');
  await expect(items.section('Todo')).toBeVisible();

  await app.goOffline();
  await find.chip('For Tomas').tap();
  await expect(app.text('This filter needs a connection')).toBeVisible();
  await find.expectRows();

  github.fail('MatchingItems', 'drop', {times: Infinity});
  await app.goOnline();
  await expect(app.text('GitHub can’t be reached')).toBeVisible();
  github.clearFaults();
  await app.button('Retry').tap();
  await find.expectRows('Retry webhook deliveries');

  await app.goOffline();
  await expect(app.text('This is its last answer.')).toBeVisible();
  await find.expectRows('Retry webhook deliveries');
});

test('results are called partial until the project has loaded', async ({
  app,
  find,
  github,
}) => {
  github.addLargeProject(300);
  await app.signIn();
  const rest = github.hold('Sweep');
  await app.openProject('Backlog of 300');
  await find.search('is:issue');
  await expect(app.text('Results are partial')).toBeVisible();

  rest.release();
  await expect(app.text('Results are partial')).toBeHidden();
});

test('a project without Status is one list until it is grouped by another select', async ({
  app,
  items,
}) => {
  await app.signIn();
  await app.openProject('Reading list');
  await expect(app.text('How write-ahead logs work')).toBeVisible();
  await expect(items.section('No status')).toBeHidden();

  await items.arrange('Group by', 'Topic');
  await expect(app.button('Databases, 2 items')).toBeVisible();
});

test('display settings apply to projects after a relaunch', async ({
  app,
  find,
  page,
}) => {
  await app.signIn();
  await app.button('Settings').tap();
  await find.choose('Grouping field', 'Repository');
  await page.getByRole('tab', {name: 'Compact'}).tap();
  await page.getByRole('switch', {name: 'Show closed items'}).tap();
  await app.button('Wider columns').tap();
  await expect(app.text('280 pt')).toBeVisible();

  await app.relaunch();
  await app.openProject('Orbit 2.0');
  await find.search('thumbnail cache');
  await expect(app.text('Your settings hide 1 closed item.')).toBeVisible();
  await app.button('Show closed items').tap();
  await expect(app.button('orbit/app, 1 item')).toBeVisible();
});

test('a list that a search shortens in mid-scroll doesn’t throw', async ({
  app,
  find,
  github,
  page,
}) => {
  github.addLargeProject(300);
  await app.signIn();
  await app.openProject('Backlog of 300');
  await expect(app.text(/· 300 items/)).toBeVisible();

  await page.getByTestId('item-list').evaluate(list => {
    const parts = [list, ...list.children];
    setInterval(() =>
      parts.forEach(part => part.dispatchEvent(new Event('scroll'))),
    );
  });
  for (const [query, shown] of [
    ['is:draft', 'Draft'],
    ['is:issue', '#'],
    ['is:draft no:priority', 'Draft'],
  ]) {
    await find.box.fill(query);
    await expect(
      page.getByTestId('item').filter({hasNotText: shown}),
    ).toHaveCount(0);
  }
  await expect(page.getByTestId('item').first()).toBeVisible();
});

test('a half-typed value keeps its hits, a refresh renews every answer, and a board shows where the hit is', async ({
  app,
  detail,
  find,
  github,
  items,
  page,
}) => {
  await app.signIn();
  await app.openProject('Orbit 2.0');

  await find.search('progress label:enh');
  await expect(find.box).not.toBeFocused();
  await detail.open('Show progress for large folders');
  await app.button('Back').tap();
  await find.expectRows('Show progress');

  await find.search('uploads stall closed:@today OR retry reviewers:lena');
  await expect(app.heading('No matching items')).toBeVisible();
  github.close('orbit/app#412');
  github.pull('orbit/api#88').reviewers.push(github.user('lena'));
  await app.refresh();
  await expect(items.row('Uploads stall')).toBeVisible();
  await expect(items.row('Retry webhook deliveries')).toBeVisible();

  await items.showAsBoard();
  await find.search('thumbnail cache');
  await expect(items.row('thumbnail cache')).toBeInViewport({ratio: 1});
  await expect(page.getByLabel('1 found')).toBeVisible();
});
