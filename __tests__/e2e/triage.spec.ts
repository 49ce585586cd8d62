import {DAY, toDay} from '../../dev/github/world/time';
import {expect, test} from '../support/browser';

/** One planned issue, four without a status, and one outside the project. */
function addPottery(github) {
  const repository = github.addRepository('orbit/pottery');
  const project = github.addProject({
    title: 'Pottery',
    owner: 'orbit',
    fields: [
      {name: 'Priority', type: 'SINGLE_SELECT', options: ['High', 'Low']},
      {name: 'Estimate', type: 'NUMBER'},
      {
        name: 'Sprint',
        type: 'ITERATION',
        iterations: [{title: 'Week 1', startDate: toDay(Date.now() - 3 * DAY)}],
      },
    ],
  });
  const addIssue = (title, seed) =>
    github.addIssue(repository, {title, body: `About: ${title}`, ...seed});
  github.addItem(
    project,
    addIssue('Mend the kiln', {assignees: ['ravi'], labels: ['bug']}),
    {
      Status: 'Doing',
      Sprint: 'Week 1',
      Estimate: 8,
    },
  );
  for (const title of [
    'Jugs leak',
    'Lids crack',
    'Kiln is cold',
    'Sell hats',
  ]) {
    github.addItem(project, addIssue(title));
  }
  addIssue('Bowls wobble');
  return project;
}

test('four properties take five taps, and a repeat two', async ({
  page,
  app,
  github,
}) => {
  const project = github.earlier(DAY, () => addPottery(github));
  const issue = title => github.item(project, title).content;
  const held = title => [
    ...['Status', 'Priority'].map(name =>
      github.fieldValue(github.item(project, title), name),
    ),
    ...issue(title).assignees.map(({login}) => login),
    ...issue(title).labels.map(({name}) => name),
  ];
  const chip = name => page.getByRole('checkbox', {name, exact: true});
  const expectShown = title =>
    expect(page.getByTestId('candidate')).toContainText(title);
  async function countTaps(...controls) {
    await page.evaluate(() => {
      window.taps = 0;
      window.onpointerdown = () => (window.taps += 1);
    });
    for (const control of controls) {
      await expect(control).toBeInViewport({ratio: 1});
      await control.tap();
    }
    return page.evaluate(() => window.taps);
  }
  const CHOICES = ['Todo', 'High', 'ravi', 'bug'];
  const save = app.button('Save and next');

  await app.signIn();
  await app.openProject('Pottery');
  await app.button('Overview').tap();
  await expect(app.button('Triage')).toContainText('4 items');
  await app.button('Triage').tap();
  await expect(app.text('About: Jugs leak')).toBeVisible();
  await expect(chip('ravi')).toContainText('8');
  await expect(save).toBeDisabled();
  await app.expectAccessible();

  expect(await countTaps(...CHOICES.map(chip), save)).toBe(5);
  await expectShown('Lids crack');
  expect(await countTaps(app.button('Same as last'), save)).toBe(2);
  await expect.poll(() => held('Jugs leak')).toEqual(CHOICES);
  await expect.poll(() => held('Lids crack')).toEqual(CHOICES);

  await app.button('Undo').tap();
  await expectShown('Lids crack');
  await expect.poll(() => held('Lids crack')).toEqual([null, null]);
  await app.button('Skip').tap();

  await app.button('More actions').tap();
  await app.button('Close as duplicate…').tap();
  await app.sheet('Duplicate of').getByRole('textbox').fill('kiln');
  await page.getByRole('radio', {name: 'Mend the kiln'}).tap();
  await expect
    .poll(() => issue('Kiln is cold').duplicateOf?.title)
    .toBe('Mend the kiln');

  await expectShown('Sell hats');
  await app.goOffline();
  await expect(chip('Todo')).toBeDisabled();
  await expect(app.button('Undo')).toBeDisabled();
  await app.goOnline();
  await app.button('More actions').tap();
  await app.button('Close as not planned').tap();
  await expect(app.text('1 saved · 2 closed · 1 skipped')).toBeVisible();
  expect(issue('Sell hats').stateReason).toBe('NOT_PLANNED');

  await app.button('Issues not in the project (1)').tap();
  await expectShown('Bowls wobble');
  await app.button('Same as last').tap();
  await save.tap();
  await expect(app.text('2 saved · 2 closed · 1 skipped')).toBeVisible();
  expect(held('Bowls wobble')).toEqual(CHOICES);

  await app.button('Choose another filter').tap();
  await page.getByRole('textbox', {name: 'Text query'}).fill('status:Doing');
  await app.button('Apply').tap();
  await expectShown('Mend the kiln');
  await expect(chip('Week 1')).toBeChecked();
  await app.button('Close').tap();
  await expect(app.button('Triage')).toContainText('1 item');
});

test('without a Status field it starts from the unassigned, and without rights it only skips', async ({
  page,
  app,
  find,
  github,
}) => {
  const project = github.addProject({
    title: 'Lent out',
    owner: 'open-atlas',
    isPrivate: false,
    statuses: null,
    roles: {mira: 'READ'},
    fields: [{name: 'Priority', type: 'SINGLE_SELECT', options: ['High']}],
  });
  github.addDraft(project, {title: 'Ladder'});
  await app.signIn();
  await app.openProject('Lent out');
  await app.button('Overview').tap();
  await app.button('Triage').tap();
  await expect(app.text('1 of 1 · is:open no:assignee')).toBeVisible();
  await expect(page.getByTestId('candidate')).toContainText('Ladder');
  await expect(find.chip('High')).toBeDisabled();
  await expect(find.chip('mira')).toBeDisabled();
  await expect(
    app.text('You can view this project but not edit it'),
  ).toBeVisible();
  await app.button('Skip').tap();
  await expect(app.text('1 skipped')).toBeVisible();
});
