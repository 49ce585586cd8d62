import {expect, test} from '../support/browser';

const UPLOAD = '0b5c7f0e-3c1d-4c55-9a53-7d2f6a8e1b42';

test('My Work’s items read offline without a visit, say what isn’t saved, and are whole once online', async ({
  app,
  detail,
  github,
  page,
}) => {
  const issue = github.addIssue('orbit/app', {
    title: 'Mend the gate',
    body: `It sags.\n\n![The hinge](${github.attachmentUrl(UPLOAD)})`,
    author: 'ravi',
    assignees: ['mira'],
  });
  github.addPullRequest('orbit/app', {
    title: 'Paint the fence',
    body: 'Two coats of **green**.',
    author: 'ravi',
    reviewers: ['mira'],
  });
  await app.signIn();
  await expect
    .poll(() => github.requestsFor('ReadPlainDetails')[0]?.endedAt)
    .toBeDefined();
  await app.whenIdle();
  await app.goOffline();
  await app.relaunch();

  await page.getByRole('tab', {name: /Review requests/}).click();
  await detail.open('Paint the fence');
  await expect(app.text('Two coats of green.')).toBeVisible();
  await expect(app.text('Offline — no saved checks or reviews')).toBeVisible();
  await expect(app.text('Offline — no saved comments')).toBeVisible();
  await detail.leave();

  await page.getByRole('tab', {name: /Assigned issues/}).click();
  await detail.open('Mend the gate');
  await expect(app.text('It sags.')).toBeVisible();
  await expect(app.text(/ravi opened/)).toBeVisible();
  await expect(app.text('The hinge')).toBeVisible();
  await detail.unfold();
  await expect(app.text('Offline — no saved project fields')).toBeVisible();
  await app.button('All properties').click();

  github.edit(issue, {body: issue.body.replace('sags', 'fell off')});
  await app.goOnline();
  await expect(app.text('It fell off.')).toBeVisible();
  await expect(
    page.getByRole('link', {name: 'The hinge', exact: true}),
  ).toBeEnabled();
  await expect(app.text(/Offline/)).toHaveCount(0);
});
