import {toDay} from '../../dev/github/world/time';
import {expect, test} from '../support/browser';

test.use({
  githubOptions: {history: true},
  permissions: ['clipboard-read', 'clipboard-write'],
});

async function openOverview(app, title = 'Orbit 2.0') {
  await app.openProject(title);
  await app.button('Overview').tap();
}

test('a team goes round its stand-up, shares it, and reads it offline', async ({
  page,
  app,
}) => {
  const row = title => page.getByRole('button', {name: title});
  const person = name => page.getByRole('checkbox', {name});
  await app.signIn();
  await openOverview(app);
  await app.button('Stand-up').tap();
  await app.button('Next: lena').tap();
  await expect(row('Upgrade guide')).toContainText(/Done.* by lena/);
  await person('ravi').tap();
  await expect(row('Tablet split view')).toContainText(/waiting .+ for mira/);
  await app.expectAccessible();

  await app.button('Share').tap();
  await app.button('Copy all pages').tap();
  await expect(app.toast('Stand-up copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /## lena\n\n### Finished\n\n- \[Upgrade guide/,
  );

  await app.button(/^Since/).tap();
  await app.text('Another time…').tap();
  await page.getByRole('textbox', {name: 'Time'}).fill('25:00');
  await app.button('Apply').tap();
  await expect(app.text('Write a time such as 9:30.')).toBeVisible();
  await page.getByRole('textbox', {name: 'Time'}).fill('5 pm');
  await app.button('Apply').tap();
  await expect(app.button(/^Since .*17:00/)).toBeVisible();

  await app.goOffline();
  await app.relaunch();
  await openOverview(app);
  await app.button('Stand-up').tap();
  await person('lena').tap();
  await expect(row('Upgrade guide')).toContainText(/Done.* by lena/);
});

test('a lead posts an update as a sprint closes, loses the reply, edits it and deletes it', async ({
  page,
  app,
  github,
}) => {
  const updates = () => github.project('Orbit 2.0').statusUpdates;
  const body = page.getByRole('textbox', {name: 'Description'});
  async function choose(action) {
    await app.button('Actions for mira’s update').first().tap();
    await app.button(action).tap();
  }
  await app.signIn();
  await openOverview(app);
  await expect(app.text(/^Uploads are nearly done/)).toBeVisible();
  await app.button('Sprint 14').tap();
  await app.button('Close sprint').tap();
  await app.button('Post update').tap();
  await expect(body).toHaveValue(/^Sprint 14: .*\[Upgrade guide for/s);
  await expect(body).not.toHaveValue(/Pinch to zoom/);
  await body.fill('We shipped uploads.');
  await page.getByRole('checkbox', {name: 'On track'}).tap();
  await app.expectAccessible();

  await app.relaunch();
  await openOverview(app);
  await app.button('Continue update').tap();
  const reply = github.hold('CreateStatusUpdate');
  await app.button('Save').tap();
  await reply.arrived;
  await app.relaunch();
  reply.release();
  await openOverview(app);
  await expect(app.button('New update')).toBeVisible();
  await app.button('We shipped uploads.').tap();
  expect(updates()).toHaveLength(5);

  await choose('Edit');
  await body.fill('We shipped uploads and zoom.');
  github.editStatusUpdate(updates()[4], {body: 'Uploads are out.'});
  await app.button('Save').tap();
  await app.button('Overwrite').tap();
  await expect(page.getByRole('article').first()).toContainText('and zoom');
  expect(updates()[4]).toMatchObject({
    status: 'ON_TRACK',
    body: 'We shipped uploads and zoom.',
  });

  await choose('Delete');
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Delete'})
    .tap();
  await expect(page.getByRole('article')).toHaveCount(4);

  // Privacy can't be read, and neither the reply nor the first look for the update gets through.
  github.fail('RepositoryPrivacy', 'internal', {times: 9});
  await app.button('New update').tap();
  await expect(body).toHaveValue(/orbit\/docs\/issues/);
  await expect(body).not.toHaveValue(/Upgrade guide/);
  github.fail('CreateStatusUpdate', 'badGateway', {afterApplying: true});
  github.fail(
    ({operation}) => operation === 'StatusUpdates' && updates().length > 4,
    'badGateway',
    {times: 99},
  );
  await app.button('Save').tap();
  await expect(app.text('GitHub didn’t confirm the last try')).toBeVisible();
  github.clearFaults();
  await expect(app.text('Your update did reach GitHub')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  expect(updates()).toHaveLength(5);
});

test('a reader can’t plan or post', async ({app, github}) => {
  github.addField(github.project('Community wishlist'), {
    name: 'Sprint',
    type: 'ITERATION',
    iterations: [{title: 'Week 1', startDate: toDay(Date.now())}],
  });
  await app.signIn();
  await openOverview(app, 'Community wishlist');
  await app.button(/^Week 1/).tap();
  for (const name of ['Add items', 'Add sprint']) {
    await expect(app.button(name)).toBeDisabled();
  }
  await app.button('Back').tap();
  await app.button('Status updates').tap();
  await expect(
    app.text('You can view this project but not edit it'),
  ).toBeVisible();
  await expect(app.button('New update')).toBeDisabled();
});
