import {expect, test} from '../support/browser';
import {REFUSAL} from '../support/requests';
import {addShed, SHED, TITLES} from '../support/shed';

const box = (page, name) => page.getByRole('textbox', {name, exact: true});

test('Select sets labels with Undo, and a run that a kill cuts off is reported', async ({
  app,
  items,
  github,
  page,
}) => {
  const project = github.addProject({title: SHED, owner: 'orbit'});
  const titles = TITLES.slice(0, 2);
  const issues = titles.map(title => github.addIssue('orbit/app', {title}));
  issues.forEach(issue => github.addItem(project, issue, {Status: 'Todo'}));
  const labels = () => issues.flatMap(it => it.labels.map(({name}) => name));
  async function forBoth(action) {
    await items.select(...titles);
    await app.button('More actions').click();
    await app.button(action).click();
  }
  await app.signIn();
  await app.openProject(SHED);

  await forBoth('Set labels…');
  await page.getByRole('checkbox', {name: /^bug/}).click();
  await app.button('Apply').click();
  await expect(app.toast('2 of 2 updated')).toBeVisible();
  expect(labels()).toEqual(['bug', 'bug']);
  await app.button('Undo').click();
  await expect(app.toast('Undone')).toBeVisible();
  expect(labels()).toEqual([]);

  const reply = github.hold('Batch');
  await forBoth('Close or reopen…');
  await app.button('Close as completed').click();
  await reply.arrived;
  await app.relaunchInPlace();
  await expect(app.sheet('A bulk edit was cut off')).toContainText(
    /editing Shed.*Oil the hinge.*Sent, but not confirmed/,
  );
  await app.expectAccessible();
});

test('Bottom is disabled, with the reason, until the project has loaded', async ({
  app,
  items,
  github,
}) => {
  const shed = addShed(github);
  for (let count = 0; count < 30; count += 1) {
    github.addDraft(shed.project, {title: `Nail ${count}`}, {Status: 'Todo'});
  }
  const rest = github.hold(({variables}) => variables?.after);
  await app.signIn();
  await app.openProject(SHED);

  await items.hold(TITLES[0]);
  await expect(app.button('Bottom')).toBeDisabled();
  await expect(app.text('once the whole project has loaded')).toBeVisible();
  rest.release();
  await app.button('Bottom').click();

  await expect.poll(() => shed.titles().at(-1)).toBe(TITLES[0]);
});

test('a refused quick add keeps its status through a regrouping', async ({
  app,
  items,
  github,
  page,
}) => {
  const shed = addShed(github);
  shed.item(TITLES[0]).content.assignees = [github.user('ravi')];
  await app.signIn();
  await app.openProject(SHED);
  github.fail('AddDraft', REFUSAL);
  await app.button('Quick add to Doing').click();
  await box(page, 'Draft title').fill('Sweep');
  await app.button('Add draft').click();
  await expect(app.text('Not added')).toBeVisible();

  await items.arrange('Group by', 'Assignee');
  await app.button('Show').click();
  await app.button('Retry Sweep').click();

  await expect.poll(() => shed.titlesIn('Doing')).toContain('Sweep');
  expect(shed.item('Sweep').content.assignees).toEqual([]);
});

test('a second report typed after a half-made issue leaves the first as it was', async ({
  app,
  github,
  page,
}) => {
  const lastTitles = () =>
    github
      .project('Orbit 2.0')
      .items.slice(-2)
      .map(({content}) => content.title);
  await app.signIn();
  await app.openProject('Orbit 2.0');
  await app.button('Add').click();
  await app.text('New issue').click();
  github.fail('AddItem', REFUSAL);
  await box(page, 'Title').fill('First');
  await app.button('Save').click();
  await expect(app.text('The issue was created')).toBeVisible();

  await box(page, 'Title').fill('Second');
  await app.button('Save').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    '“First” was created in orbit/app, for Orbit 2.0.',
  );
  await page.getByRole('button', {name: /^Finish the first/}).click();
  await expect(app.toast('The first one is finished')).toBeVisible();
  await app.button('Save').click();

  await expect.poll(lastTitles).toEqual(['First', 'Second']);
});

test('the sheet says that an approval arrived, although the connection was cut', async ({
  app,
  github,
}) => {
  const pull = github.addPullRequest('orbit/app', {
    title: TITLES[0],
    author: 'ravi',
    reviewers: ['mira'],
  });
  await app.signIn();
  await app.openTab('Review requests');
  await app.text(TITLES[0]).click();
  await app.button('Review changes').click();
  github.fail('addPullRequestReview', 'drop', {afterApplying: true});
  const reconnect = github.fail(
    ({kind}) => kind === 'query' && github.reviews(pull).length > 0,
    'badGateway',
    {times: Infinity},
  );

  await app.button('Approve').click();
  await expect(app.text('It may have gone through')).toBeVisible();
  reconnect();

  await expect(app.text('Your review did reach GitHub')).toBeVisible();
  await expect(app.button('Approve')).toBeHidden();
  expect(github.reviews(pull)).toHaveLength(1);
});

test('the unsaved text of a draft that someone deletes can be read and discarded in Settings', async ({
  app,
  github,
  page,
  detail,
}) => {
  const shed = addShed(github);
  await app.signIn();
  await app.openProject(SHED);
  await detail.open(TITLES[0]);
  await app.button('Edit').click();
  await box(page, 'Description').fill('Use the thin oil');
  await app.button('Back').click();
  await detail.leave();
  github.removeItem(shed.item(TITLES[0]));

  await app.relaunch();
  await app.button('Settings').click();
  await app.text('Oil the hinge · Use the thin oil').click();
  await expect(app.sheet('Edit')).toContainText('Use the thin oil');
  await app.button('Discard').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Discard'})
    .click();

  await expect(app.text('Unsent text')).toBeHidden();
  await expect(app.sheet('Edit')).toBeHidden();
});
