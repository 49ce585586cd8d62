import {expect, test} from '../support/browser';
import {STALL, STALL_TITLE} from '../support/sample';

const titlesOf = issues => issues.map(({title}) => title);

test('an issue is split title by title, through a kill, and its parts are reordered and removed', async ({
  app,
  detail,
  github,
  page,
}) => {
  const issue = github.issue(STALL);
  const field = page.getByRole('textbox', {name: 'Sub-issue title'});
  const menuOf = title =>
    `Actions for orbit/app #${issue.subIssues.find(it => it.title === title).number}`;
  async function expectOrder(...titles) {
    const rows = page.getByRole('button', {name: /^Open issue .*, Step /});
    await expect.poll(() => detail.textsFromTop(rows)).toEqual(titles);
    expect(titlesOf(issue.subIssues)).toEqual(titles);
  }
  github.edit(issue, {body: 'Three steps.'});
  await app.signIn();
  await detail.openIn('Orbit 2.0', STALL_TITLE);
  await app.button('Add sub-issue').click();
  const reply = github.hold('CreateSubIssue');
  for (const title of ['Step one', 'Step two', 'Step three']) {
    await field.fill(title);
    await field.press('Enter');
  }
  await field.fill('Step fo');
  await reply.arrived;
  await app.expectAccessible();

  await app.relaunch();
  reply.release();
  await detail.open(STALL_TITLE);
  await expect(app.text('Not confirmed')).toBeVisible();
  await app.button('Retry Step one').click();
  await expectOrder('Step one', 'Step two', 'Step three');
  await expect(app.text('0 of 3')).toBeVisible();
  await expect
    .poll(() => issue.subIssues.map(({items}) => items[0]?.project.title))
    .toEqual(Array(3).fill('Orbit 2.0'));
  await app.button('Add sub-issue').click();
  await expect(field).toHaveValue('Step fo');
  await app.button('Stop adding sub-issues').click();

  await detail.act('Move to top', menuOf('Step three'));
  await detail.act('Move down', menuOf('Step one'));
  await expectOrder('Step three', 'Step two', 'Step one');
  await detail.act('Remove sub-issue', menuOf('Step two'));
  await expectOrder('Step three', 'Step one');
});

test('existing issues are linked in each of the four ways, and unlinked', async ({
  app,
  detail,
  github,
}) => {
  const issue = github.addIssue('orbit/app', {
    title: 'Move house',
    assignees: ['mira'],
  });
  await app.signIn();
  await detail.open(issue.title);
  for (const [link, unlink, linked] of [
    ['Add existing sub-issue', 'Remove sub-issue', () => issue.subIssues],
    ['Set parent', 'Remove parent', () => [issue.parent ?? []].flat()],
    ['Mark as blocked by', 'Remove blocker', () => issue.blockedBy],
    ['Mark as blocking', 'Stop blocking it', () => issue.blocking],
  ]) {
    await detail.act(link, 'Link an issue');
    await detail.sheet.getByPlaceholder('Search').fill(STALL);
    await expect(detail.sheet.getByRole('radio')).toHaveCount(1);
    await detail.sheet.getByRole('radio', {name: STALL_TITLE}).click();
    await app.button('Actions for orbit/app #412').click();
    expect(titlesOf(linked())).toEqual([STALL_TITLE]);
    await app.button(unlink).click();
    await expect.poll(() => linked().length).toBe(0);
    await expect(app.button('Actions for orbit/app #412')).toBeHidden();
  }
});

test('GitHub’s limits are stated before anything is sent', async ({
  app,
  detail,
  github,
  page,
}) => {
  const issue = github.addIssue('orbit/app', {
    title: 'Move house',
    assignees: ['mira'],
  });
  for (let box = 1; box < 100; box += 1) {
    github.addIssue('orbit/app', {title: `Box ${box}`, parent: issue});
  }
  const field = page.getByRole('textbox', {name: 'Sub-issue title'});
  await app.signIn();
  await detail.open(issue.title);
  await expect(app.text(/^Box 1$/)).toBeVisible();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 20_000);
  await detail.scrollTo(app.button('Add sub-issue'));
  await app.button('Add sub-issue').click();
  for (const title of ['Box 100', 'Box 101']) {
    await field.fill(title);
    await field.press('Enter');
  }
  await expect(page.getByRole('button', {name: /Box 100$/})).toBeVisible();
  await expect(page.getByRole('form')).toContainText(
    'An issue can have 100 sub-issues',
  );
  await expect(field).toHaveValue('Box 101');
  expect(github.requestsFor('CreateSubIssue')).toHaveLength(1);
  await app.button('Link an issue').click();
  await expect(
    page.getByRole('button', {name: 'Add existing sub-issue'}),
  ).toBeDisabled();
});
