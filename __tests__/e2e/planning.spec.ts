import {DAY, toDay} from '../../dev/github/world/time';
import {expect, test} from '../support/browser';

const WORK = {
  'Glaze the jugs': {Status: 'Done', Sprint: 'Week 2', Estimate: 5},
  'Mend the kiln': {Status: 'Doing', Sprint: 'Week 2', Estimate: 8},
  'Order clay': {Status: 'Done', Sprint: 'Week 1', Estimate: 3},
  'Sweep the yard': {Status: 'Todo', Estimate: 2},
  'Price the bowls': {Status: 'Todo', Estimate: 1},
};

function addPottery(github) {
  const iterations = [1, 2, 3].map(week => ({
    title: `Week ${week}`,
    startDate: toDay(Date.now() + (week * 7 - 17) * DAY),
    duration: 7,
  }));
  const project = github.addProject({
    title: 'Pottery',
    fields: [
      {name: 'Estimate', type: 'NUMBER'},
      {name: 'Sprint', type: 'ITERATION', iterations},
    ],
    readme: 'We fire on **Fridays**.',
  });
  for (const [title, values] of Object.entries(WORK)) {
    const assignees = values.Sprint ? ['mira'] : [];
    github.addDraft(project, {title, assignees}, values);
  }
  const item = title => github.item(project, title);
  github.setArchived(item('Order clay'));
  return item;
}

async function openOverview(app, title) {
  await app.openProject(title);
  await app.button('Overview').tap();
}

test('a lead plans a sprint, closes it, and reads its figures offline', async ({
  page,
  app,
  github,
}) => {
  const item = github.earlier(DAY, () => addPottery(github));
  const sprintOf = title => github.fieldValue(item(title), 'Sprint');
  await app.signIn();
  await openOverview(app, 'Pottery');
  await expect(app.button('5 of 13 done, by Estimate')).toBeVisible();
  await expect(
    page.getByRole('img', {name: /^Burn-up.*5 of 13\.$/}),
  ).toBeVisible();
  await expect(app.text('We fire on Fridays.')).toBeVisible();
  await app.expectAccessible();
  await app.button('2 Unassigned').tap();
  await expect(app.sheet('Unassigned').getByTestId('item')).toHaveCount(2);
  await app.button('Close').tap();

  await app.button('Week 2').tap();
  await expect(app.button('Week 1: 3 done')).toBeVisible();
  await app.button('mira, 13 · Set capacity').tap();
  await page.getByRole('button', {name: /^Capacity/}).tap();
  await page.getByRole('textbox', {name: 'Capacity'}).fill('10,5');
  await app.button('Save').tap();
  await expect(app.sheet('mira')).toContainText('10.5');
  await app.sheet('mira').getByRole('button', {name: 'Close'}).tap();
  await expect(app.button('mira, 13 of 10.5 · 2.5 over')).toBeVisible();
  await app.expectAccessible();

  await app.button('Add items').tap();
  await page
    .getByRole('textbox', {name: 'Search the backlog'})
    .fill('estimate:>1');
  await app.sheet('Add to Week 2').getByRole('checkbox').tap();
  await expect(app.text('Total 15 of 10.5 · 4.5 over')).toBeVisible();
  await app.button('Add 1 item').tap();
  await expect(app.button('Unassigned, 2')).toBeVisible();
  expect(sprintOf('Sweep the yard')).toBe('Week 2');

  await app.button('Close sprint').tap();
  await app.button('Move 2 items to Week 3').tap();
  await expect(app.text('Nothing is left unfinished')).toBeVisible();
  expect(Object.keys(WORK).map(sprintOf)).toEqual([
    'Week 2',
    'Week 3',
    'Week 1',
    'Week 3',
    null,
  ]);
  await app.button('Archive finished (1)').tap();
  await app.button('Archive').tap();
  await expect(app.toast('Archived')).toBeVisible();
  expect(item('Glaze the jugs').isArchived).toBe(true);

  // The screens beneath catch up as they come back.
  await app
    .sheet('Close Week 2')
    .getByRole('button', {name: 'Close', exact: true})
    .tap();
  await app.button('Back').tap();
  await expect(app.button('5 of 5 done, by Estimate')).toBeVisible();
  await app.button('Back').tap();
  await expect(app.text('Mend the kiln')).toBeVisible();
  await expect(app.text('Glaze the jugs')).toHaveCount(0);

  await app.goOffline();
  await app.relaunch();
  await openOverview(app, 'Pottery');
  await expect(app.button('5 of 5 done, by Estimate')).toBeVisible();
  await app.button('Week 2').tap();
  await expect(app.button('mira, 5 of 10.5')).toBeVisible();
  await expect(app.button('Week 1: 3 done')).toBeVisible();
  await expect(app.button('Close sprint')).toBeDisabled();
  await expect(app.button('Add items')).toBeDisabled();
});

test('projects without sprints, estimates, a Status field or items have an Overview too', async ({
  page,
  app,
  github,
}) => {
  github.addProject({title: 'Blank'});
  const back = async () => {
    await app.button('Back').tap();
    await expect(app.button('Overview')).toBeVisible();
    await app.button('Back').tap();
  };
  await app.signIn();
  await openOverview(app, 'Roadmap');
  await expect(app.button('1 of 4 items done')).toBeVisible();
  await page.getByRole('button', {name: /^Measure/}).tap();
  await page.getByRole('button', {name: /^Weight/}).tap();
  await page.getByRole('radio', {name: 'Effort'}).tap();
  await page.getByRole('button', {name: /^Done status/}).tap();
  await page.getByRole('radio', {name: 'Building'}).tap();
  await app.sheet('Measure').getByRole('button', {name: 'Close'}).tap();
  await expect(app.button('7 of 26 done, by Effort')).toBeVisible();
  await back();

  await openOverview(app, 'Reading list');
  await expect(app.heading('Progress over time')).toBeVisible();
  await expect(
    page.getByRole('button', {name: /^Break down by/}),
  ).toContainText('Assignee');
  await back();

  await openOverview(app, 'Blank');
  await expect(app.text('Nothing to chart yet')).toBeVisible();
  await expect(app.text('Blocked')).toHaveCount(0);
});
