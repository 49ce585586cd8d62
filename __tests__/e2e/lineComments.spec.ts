import {expect, test} from '../support/browser';

const line = (page, label) =>
  page.getByRole('button', {name: new RegExp(`^Line ${label}`)}).first();
const commentBox = page =>
  page.getByRole('textbox', {name: 'Comment on this line'});

async function openDiff(app, page) {
  await app.openTab('Review requests');
  await app.text('Paginate the audit log endpoint').first().click();
  await page.getByRole('button', {name: /^Files changed/}).click();
}

test('a thread is answered and resolved, and line comments go with the verdict after a relaunch', async ({
  app,
  github,
  page,
}) => {
  const pull = github.pull('orbit/api#91');
  await app.signIn();
  await openDiff(app, page);
  await expect(app.text('Suggested change').last()).toBeVisible();
  await app.expectAccessible();

  await app.button('Reply').click();
  await page.getByRole('textbox', {name: 'Your reply'}).fill('Yes, please');
  await app.button('Send reply').click();
  await app.button('Resolve').click();
  await expect(
    page.getByRole('button', {name: /3 comments Resolved/}),
  ).toBeVisible();
  expect([
    pull.threads[0].isResolved,
    pull.threads[0].comments[2].body,
  ]).toEqual([true, 'Yes, please']);

  await app.button('Show 9 more lines').click();
  await line(page, '9: actor').click();
  await expect(app.toast('GitHub takes comments only')).toBeVisible();

  await line(page, '14, removed').click();
  await expect(app.button('Suggest')).toHaveCount(0);
  await commentBox(page).fill('Was this the slow part?');
  await app.button('Add to review').click();

  await line(page, '16, added').click();
  await app.button('End a line later').click();
  await app.button('Suggest').click();
  await expect(commentBox(page)).toHaveValue(
    /^```suggestion\n {2}const events.*\n {4}\.where.*\n```$/,
  );
  await app.button('Add to review').click();

  // GitHub counts a reply as the answer to a review request.
  pull.reviewers.push(github.viewer);
  await app.relaunch();
  await openDiff(app, page);
  await expect(app.button('Review changes')).toHaveText('Review changes (2)');
  await page
    .getByRole('checkbox', {name: 'Viewed'})
    .first()
    .dispatchEvent('click');
  await expect(app.text(/1 of 5 viewed/)).toBeVisible();
  await expect(line(page, '16, added')).toHaveCount(0);
  await app.button('Review changes').click();
  await app.button('Request changes').click();
  await expect(app.toast('Changes requested')).toBeVisible();
  expect(
    pull.threads
      .slice(1)
      .map(thread => [
        thread.side,
        thread.startLine,
        thread.line,
        thread.comments[0].pullRequestReview.state,
      ]),
  ).toEqual([
    ['LEFT', undefined, 14, 'CHANGES_REQUESTED'],
    ['RIGHT', 16, 17, 'CHANGES_REQUESTED'],
  ]);
});

test('a lock says why there is no reviewing', async ({app, github, page}) => {
  const repository = github.addRepository('jonas/lamp', {
    roles: {mira: 'READ'},
  });
  const pull = github.addPullRequest(repository, {
    title: 'Dim it',
    author: 'jonas',
    reviewers: ['mira'],
  });
  pull.locked = true;
  await app.signIn();
  await app.openTab('Review requests');
  await app.text('Dim it').click();
  await page.getByRole('button', {name: /^Files changed/}).click();
  await expect(app.text('No changed files')).toBeVisible();
  await expect(app.button('Review changes')).toBeDisabled();
  await expect(app.text('locked to collaborators').last()).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({
    viewport: {width: 1180, height: 820},
    colorScheme: 'dark',
  });

  test('the sides stand next to each other, and holding a line begins a range', async ({
    app,
    page,
  }) => {
    await app.signIn();
    await openDiff(app, page);
    await expect(app.button('Reply')).toBeVisible();
    const [old, next] = [
      await line(page, '14, removed').boundingBox(),
      await line(page, '15, added').boundingBox(),
    ];
    expect([next.y, next.x > old.x]).toEqual([old.y, true]);
    expect((await app.button('Reply').boundingBox()).x).toBeGreaterThan(next.x);
    await app.expectAccessible();

    await line(page, '18, added').click({delay: 900});
    await line(page, '16, added').click();
    await expect(page.getByRole('dialog')).toContainText('Lines 16–18');
    await commentBox(page).fill('Half a thought');
    await app.button('Close').click();
    await expect(app.text('Unfinished')).toBeVisible();
    await expect(app.text('auditLog.ts:16–18')).toBeVisible();

    await app.button('Go to file').click();
    await page.getByRole('radio', {name: 'test/fixtures/events.json'}).click();
    await expect(app.text('too large to show')).toBeInViewport();
  });
});
