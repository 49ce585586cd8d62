import {expect, freshTest, TABLET, test} from '../support/browser';

const UPLOADS = 'Uploads stall when the network changes mid-transfer';
const DRAFT = 'Sketch the onboarding checklist';

const searchBox = page =>
  page.getByRole('textbox', {name: 'Search or paste a link'});
const result = (page, text) => page.getByRole('button').filter({hasText: text});

const projectUrl = (github, title) => {
  const {owner, number} = github.project(title);
  return `${github.url}/${owner.members ? 'orgs' : 'users'}/${owner.login}/projects/${number}`;
};
const viewUrl = (github, name) => {
  const view = github.project('Orbit 2.0').views.find(it => it.name === name);
  return `${projectUrl(github, 'Orbit 2.0')}/views/${view.number}`;
};

/** As Android's Share hands text over. */
const shared = text => `#laneway://open?url=${encodeURIComponent(text)}`;

function watchWrites(page) {
  const writes = [];
  page.on('request', request => {
    if (/"query":"\s*mutation/.test(request.postData() ?? '')) {
      writes.push(request.postData());
    }
  });
  return writes;
}

test('Search finds projects, views and items, asks GitHub only when told, and works offline', async ({
  app,
  find,
  github,
  page,
}) => {
  github.addIssue('orbit/app', {title: 'Uploads forget their zebra'});
  await app.signIn();
  await app.openProject('Orbit 2.0');
  await expect(app.text('34 items · Updated')).toBeVisible();
  await app.button('Back').tap();
  await app.button('Search').tap();
  await expect(app.heading('Find anything')).toBeVisible();

  await page.keyboard.type('uploads');
  await expect(result(page, UPLOADS)).toBeVisible();
  expect(JSON.stringify(github.requests)).not.toContain('uploads');
  await app.button('Search GitHub').tap();
  await result(page, 'zebra').tap();
  await expect(app.heading('Uploads forget their zebra')).toBeVisible();
  await app.button('Back').tap();
  await expect(result(page, UPLOADS)).toHaveCount(1);
  await app.expectAccessible();

  await app.goOffline();
  await app.relaunch();
  await app.button('Search').tap();
  await expect(result(page, 'zebra')).toBeVisible();
  await searchBox(page).fill('orbit/app#425');
  await searchBox(page).press('Enter');
  await expect(app.heading(/^Crash when a shared link/)).toBeVisible();
  await app.button('Back').tap();

  await searchBox(page).fill(`${github.url}/orbit/api/pull/91/files`);
  await expect(result(page, 'Paginate the audit log')).toBeVisible();
  await expect(result(page, 'Files changed')).toBeVisible();

  await searchBox(page).fill('atlas');
  await expect(result(page, 'Community wishlist')).toBeVisible();
  await expect(app.button('Search GitHub')).toBeDisabled();
  await searchBox(page).fill('orbit bugs');
  await result(page, 'Bugs').tap();
  await expect(find.chip('Bugs')).toBeChecked();
});

test('a long answer scrolls to its end, GitHub’s results come into sight, and typing returns to the top', async ({
  app,
  github,
  page,
}) => {
  const project = github.addProject({title: 'Zoo', owner: 'mira'});
  for (let count = 1; count <= 28; count += 1) {
    github.advance(1_000);
    const wrapped = count < 14 ? ' that needs two lines'.repeat(3) : '';
    github.addDraft(project, {title: `Okapi ${count}.${wrapped}`});
  }
  github.addIssue('orbit/app', {title: 'Okapi in the wild'});
  await app.signIn();
  await app.openProject('Zoo');
  await expect(app.text('28 items · Updated')).toBeVisible();
  await app.button('Back').tap();
  await app.button('Search').tap();
  await expect(app.button('Search GitHub')).toBeDisabled();

  await searchBox(page).fill('okapi');
  await expect(result(page, 'Okapi 28.')).toBeInViewport();
  await app.button('Search GitHub').tap();
  await expect(result(page, 'in the wild')).toBeInViewport();

  await searchBox(page).fill('okap');
  await expect(result(page, 'Okapi 28.')).toBeInViewport();
  await result(page, 'Okapi 28.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(result(page, 'Okapi 1.')).toBeInViewport({timeout: 300});
  }).toPass();
});

test('a colleague’s project opens from a pasted link, is listed, and can be followed', async ({
  app,
  github,
  items,
  page,
}) => {
  const project = github.addProject({
    title: 'Garden',
    owner: 'ravi',
    roles: {mira: 'WRITE'},
  });
  github.addDraft(project, {title: 'Plant the beans'});
  github.addProject({title: 'Diary', owner: 'ravi'});
  await app.signIn();
  await app.button('Search').tap();
  await searchBox(page).fill(projectUrl(github, 'Diary'));
  await searchBox(page).press('Enter');
  await expect(app.heading('No access')).toBeVisible();
  await app.button('Back').tap();

  await searchBox(page).fill(`Have a look: ${projectUrl(github, 'Garden')}.`);
  await result(page, `ravi project ${project.number}`).tap();
  await expect(items.row('Plant the beans')).toBeVisible();
  await app.button('Follow Garden').tap();
  await expect(app.button('Unfollow Garden')).toBeVisible();

  await app.goOffline();
  await app.relaunch();
  await app.openTab('Followed');
  await expect(items.row('Plant the beans')).toBeVisible();
  await app.listProjects();
  const topOf = async title => (await result(page, title).boundingBox()).y;
  await expect(async () =>
    expect(await topOf('Garden')).toBeLessThan(await topOf('Side projects')),
  ).toPass();
  await page.getByRole('textbox', {name: 'Search projects'}).fill('RAVI');
  await expect(result(page, /\d+ items?/)).toHaveText([/^Garden/]);
});

freshTest(
  'a link waits for sign-in, reaches a comment or the files, and only navigates',
  async ({app, github, page}) => {
    const writes = watchWrites(page);
    const comments = Array.from({length: 30}, (_, index) =>
      github.addComment('orbit/app#412', `Remark ${index}.`, 'ravi'),
    );
    const host = github.url.replace('http://', '');
    await app.open(
      `#laneway://${host}/orbit/app/issues/412#issuecomment-${comments[20].databaseId}`,
    );
    await app.button('Sign in').tap();
    await app.approve({leadsTo: 'orbit/app #412'});
    await expect(app.text('Remark 20.')).toBeInViewport();
    await expect(page.getByTestId('linked-comment')).toBeInViewport();

    await app.open(shared(`${github.url}/orbit/api/pull/91/files`));
    await expect(app.button(/^Line 2, added: import/)).toBeVisible();
    await app.button('Back').tap();
    await expect(app.heading('Paginate the audit log endpoint')).toBeVisible();

    const elsewhere = [];
    await page.context().route('https://git.example/**', route => {
      elsewhere.push(route.request().headers());
      return route.fulfill({body: 'Elsewhere'});
    });
    await app.open(shared('https://git.example/orbit/app/issues/412'));
    await expect(
      app.text('You aren’t signed in to git.example.'),
    ).toBeVisible();
    expect(elsewhere).toEqual([]);
    const opened = page.context().waitForEvent('page');
    await app.button('Open in browser').tap();
    await expect(await opened).toHaveURL(
      'https://git.example/orbit/app/issues/412',
    );
    expect(elsewhere[0]).not.toHaveProperty('authorization');
    expect(writes).toEqual([]);
  },
);

test.describe('in a wide window', () => {
  test.use(TABLET);

  freshTest(
    'a project’s link brings its view, filter and side-pane item, at a cold start and from a body',
    async ({app, detail, find, github, items, page}) => {
      const {databaseId} = github.item('Orbit 2.0', DRAFT);
      github.issue('orbit/app#412').body =
        `See [the plan](${viewUrl(github, 'Bugs')}?filterQuery=is%3Adraft&pane=issue&itemId=${databaseId}).`;
      await app.signIn();
      await app.openProject('Side projects');
      await app.relaunchInPlace();
      await expect(app.heading('Side projects')).toBeVisible();

      await page.goto('about:blank');
      await app.open(
        shared(`${viewUrl(github, 'Bugs')}?pane=issue&issue=orbit%7Capp%7C412`),
      );
      await expect(app.heading('Orbit 2.0')).toBeVisible();
      await expect(find.chip('Bugs')).toBeChecked();
      await expect(detail.pane).toContainText(UPLOADS);

      await app.text('the plan').tap();
      await expect(find.box).toHaveValue('is:draft');
      await expect(items.row(DRAFT)).toBeAttached();
      await expect(detail.pane).toContainText(DRAFT);
      await app.button('Close').tap();
      await app.openTab('My Work');
      await app.openTab('Projects');
      await expect(find.box).toBeVisible();
      await expect(detail.pane).toBeHidden();
    },
  );
});

test('a link to an item that has left its project says so', async ({
  app,
  github,
  page,
}) => {
  await app.signIn();
  await app.button('Search').tap();
  await searchBox(page).fill(
    `${projectUrl(github, 'Orbit 2.0')}?pane=issue&itemId=1`,
  );
  await searchBox(page).press('Enter');

  await expect(app.heading('Orbit 2.0')).toBeVisible();
  await expect(app.toast('The link’s item wasn’t found')).toBeVisible();
});
