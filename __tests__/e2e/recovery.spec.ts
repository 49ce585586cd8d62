import {expect, test} from '../support/browser';

const TITLE = 'Oil the hinge';

test.beforeEach(({github}) => {
  github.addIssue('orbit/app', {title: TITLE, assignees: ['mira', 'ravi']});
});

test('a screen that throws offers a way back, and the app goes on', async ({
  app,
  consoleErrors,
  page,
}) => {
  await app.signIn();
  await page.route('**/graphql', async route => {
    if (route.request().postDataJSON()?.operationName !== 'ReadDetail') {
      return route.fallback();
    }
    const response = await route.fetch();
    const json = await response.json();
    json.data.node.author.login = {undrawable: true};
    return route.fulfill({response, json});
  });

  await app.text(TITLE).click();
  await expect(app.heading('This screen ran into a problem')).toBeVisible();
  await app.button('Go back').click();

  await expect(app.heading('My Work')).toBeVisible();
  consoleErrors.length = 0;
  await app.openProject('Orbit 2.0');
});

test('a second account finds none of the first’s text, searches or data', async ({
  app,
  find,
  page,
}) => {
  const commentBox = page.getByRole('textbox', {name: 'Add a comment'});
  await app.signIn();
  await app.text(TITLE).click();
  await commentBox.fill('Between you and me');
  await app.button('Back').click();
  await app.openProject('Orbit 2.0');
  await find.search('label:bug');
  await app.openTab('My Work');
  await app.button('Settings').click();
  await app.button('Sign out').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await app.button('Sign in').click();
  await app.approve({login: 'ravi'});

  await app.text(TITLE).click();
  await expect(commentBox).toHaveValue('');
  await app.button('Back').click();
  await app.goOffline();
  await app.openTab('Projects');
  await expect(app.heading('Offline — no saved data')).toBeVisible();
  await app.goOnline();
  await app.openProject('Orbit 2.0');
  await expect(find.box).toHaveValue('');
});
