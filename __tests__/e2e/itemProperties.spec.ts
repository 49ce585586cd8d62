import {expect, test} from '../support/browser';
import {STALL, STALL_TITLE} from '../support/sample';

const stored = (github, field, project = 'Orbit 2.0') =>
  github.fieldValue(github.item(project, STALL), field) ?? undefined;

test('chips show what is set in the project that one came from, and take a second choice while pending', async ({
  app,
  detail,
  github,
  page,
}) => {
  const chips = page
    .getByRole('group', {name: 'Properties'})
    .getByRole('button');
  github.addItem('Side projects', STALL, {Status: 'Todo'});
  github.edit(STALL, {labels: [], milestone: '2.0 beta'});
  await app.signIn();
  await detail.openIn('Side projects', STALL_TITLE);
  await detail.expectValue('Status', 'Todo');
  await expect(chips).toHaveText([
    'Todo',
    /mira$/,
    'Labels',
    'Bug',
    '2.0 beta',
    'All properties',
  ]);
  await app.expectAccessible();
  await detail.choose('Status', 'Done');
  await detail.expectValue('Status', 'Done');
  expect(stored(github, 'Status', 'Side projects')).toBe('Done');
  expect(stored(github, 'Status')).toBe('Doing');

  await app.relaunch();
  await detail.openIn('Orbit 2.0', STALL_TITLE);
  await detail.property('Dates').click();
  await detail.sheet
    .getByRole('textbox', {name: 'Target date'})
    .fill('2099-03-01');
  await app.button('Save').click();
  await expect.poll(() => stored(github, 'Target date')).toBe('2099-03-01');

  const sprint = name => detail.sheet.getByRole('radio', {name, exact: true});
  const first = github.hold('SetFieldValue');
  await detail.property('Iteration').click();
  await sprint('Sprint 12').click();
  await first.arrived;
  await expect(detail.property('Iteration')).toHaveAttribute(
    'aria-busy',
    'true',
  );
  await detail.property('Iteration').click();
  await expect(sprint('Sprint 12')).toBeChecked();
  await sprint('Sprint 13').click();
  await detail.property('Iteration').click();
  first.release();
  await expect.poll(() => stored(github, 'Iteration')).toBe('Sprint 13');
  // The earlier answers leave the picker open.
  await sprint('Sprint 15').click();
  await detail.expectValue('Iteration', 'Sprint 15');
  expect(stored(github, 'Iteration')).toBe('Sprint 15');
});

test('each picker writes to GitHub, and each can clear', async ({
  app,
  detail,
  github,
}) => {
  await app.signIn();
  await detail.open(STALL_TITLE);
  await detail.toggle('Assignees', 'lena');
  await detail.toggle('Labels', 'P1', 'docs');
  await detail.choose('Milestone', '2.0');
  await detail.choose('Type', 'Task');
  await detail.choose('Status', 'Todo');
  await detail.choose('Iteration', 'Sprint 12');
  await detail.toggle('Platforms', 'iOS', 'Web');
  await detail.type('Notes', 'Four reports');
  await detail.choose('Urgency', 'Soon');

  const values = {
    Assignees: 'mira, lena',
    Labels: 'bug, docs',
    Milestone: '2.0',
    Type: 'Task',
    Status: 'Todo',
    Iteration: 'Sprint 12',
    Platforms: 'Android, Web',
    Notes: 'Four reports',
    Urgency: 'Soon',
  };
  for (const [name, value] of Object.entries(values)) {
    await detail.expectValue(name, value);
  }
  expect(github.issue(STALL).labels.map(({name}) => name)).toEqual([
    'bug',
    'docs',
  ]);
  expect(stored(github, 'Urgency')).toBe('Soon');

  for (const name of [...Object.keys(values), 'Start date', 'Estimate']) {
    await detail.property(name).click();
    await app.button('Clear').click();
    await detail.expectValue(name, 'None');
  }
  expect(stored(github, 'Estimate')).toBeUndefined();
});

test('numbers are sent exactly, zero is a value, and nine decimals are explained', async ({
  app,
  detail,
  github,
}) => {
  await app.signIn();
  await detail.open(STALL_TITLE);
  for (const number of [12.37, 0]) {
    await detail.type('Estimate', String(number));
    await detail.expectValue('Estimate', number);
    expect(stored(github, 'Estimate')).toBe(number);
  }
  await detail.type('Estimate', '0.123456789');
  await expect(app.text('at most 8 decimal places')).toBeVisible();
  await app.expectAccessible();
  expect(stored(github, 'Estimate')).toBe(0);
});

test('typed text outlives a refusal, and neither it nor a colleague’s is dropped without a question', async ({
  page,
  app,
  detail,
  github,
}) => {
  await app.signIn();
  await detail.open(STALL_TITLE);
  github.fail('SetFieldValue', {type: 'UNPROCESSABLE', message: 'Too long.'});
  await detail.type('Notes', 'Ask support');
  await expect(app.toast('Too long.')).toBeVisible();
  await app.button('Close').click();
  await app.button('Keep editing').click();
  await app.button('Save').click();
  await detail.expectValue('Notes', 'Ask support');

  const theyType = text =>
    github.setValue(
      github.item('Orbit 2.0', STALL_TITLE),
      'Notes',
      text,
      'ravi',
    );
  theyType('Ask Lena');
  await detail.type('Notes', 'Ask sales');
  await expect(app.text('Someone else changed this')).toBeVisible();
  theyType('Ask Jonas');
  await app.button('Overwrite').click();
  await expect(page.getByRole('alertdialog')).toContainText('Ask Jonas');
  await app.button('Keep editing').click();
  expect(stored(github, 'Notes')).toBe('Ask Jonas');
  await detail.sheet.getByRole('textbox').fill('Ask sales and Jonas');
  await app.button('Save').click();
  await detail.expectValue('Notes', 'Ask sales and Jonas');
});

test('with only past iterations, one shows and can be picked, and none is current', async ({
  app,
  detail,
  github,
}) => {
  const iterations = [
    {title: 'Lap 1', startDate: '2020-01-06'},
    {title: 'Lap 2', startDate: '2020-01-20'},
  ];
  github.addProject({
    title: 'Track',
    fields: [{name: 'Lap', type: 'ITERATION', iterations}],
  });
  github.addItem('Track', STALL, {Lap: 'Lap 2'});
  await app.signIn();
  await detail.open(STALL_TITLE);
  await detail.unfold();
  await app.button('Lap, Lap 2').click();
  await expect(detail.sheet.getByRole('radio')).toHaveText([
    /^Lap 2Past/,
    /^Lap 1Past/,
  ]);
  await detail.sheet.getByRole('radio', {name: 'Lap 1'}).click();
  await expect.poll(() => stored(github, 'Lap', 'Track')).toBe('Lap 1');
});

test('an organization’s field is read-only on a pull request, with the reason', async ({
  app,
  detail,
}) => {
  await app.signIn();
  await detail.openIn('Orbit 2.0', 'Retry webhook deliveries with back-off');
  await detail.unfold();
  await expect(detail.property('Urgency')).toBeDisabled();
  await expect(detail.property('Urgency')).toContainText(
    'Only for issues in orbit',
  );
});

test('a long list of labels searches and pages, keeping what was ticked', async ({
  app,
  detail,
  github,
  page,
}) => {
  for (let number = 100; number < 330; number += 1) {
    github.addLabel('orbit/app', `area ${number}`);
    // An issue lists its labels by age, so no two may be made at the same moment.
    github.advance(1_000);
  }
  const option = name => detail.sheet.getByRole('checkbox', {name});
  await app.signIn();
  await detail.open(STALL_TITLE);
  await detail.property('Labels').click();
  await detail.sheet.getByPlaceholder('Search').fill('Area 329 ');
  await option('area 329').click();
  await app.expectAccessible();
  await detail.sheet.getByPlaceholder('Search').fill('');
  await option('area 100').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(option('area 205')).toBeVisible({timeout: 300});
  }).toPass({intervals: [0]});
  await option('area 205').click();
  await app.button('Apply').click();
  await expect(detail.property('Labels')).toHaveAccessibleName(
    'Labels, bug, P1, area 205, area 329',
  );
  expect(
    github
      .issue(STALL)
      .labels.map(({name}) => name)
      .sort(),
  ).toEqual(['P1', 'area 205', 'area 329', 'bug']);
});

for (const timezoneId of ['Etc/GMT+12', 'Pacific/Kiritimati']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('a date is the same day on screen and on GitHub', async ({
      app,
      detail,
      github,
    }) => {
      const calendar = detail.sheet.getByLabel('Calendar');
      github.setValue(
        github.item('Orbit 2.0', STALL),
        'Start date',
        '2031-01-01',
      );
      await app.signIn();
      await detail.open(STALL_TITLE);
      await detail.unfold();
      await app.button('Start date, 2031-01-01').click();
      await expect(calendar).toHaveValue('2031-01-01');
      await calendar.fill('2031-03-01');
      await app.button('Save').click();
      await detail.type('Target date', '28 Feb 2031');
      await detail.expectValue('Target date', '2031-02-28');
      await expect(app.text('is before the start date')).toBeVisible();
      expect(stored(github, 'Start date')).toBe('2031-03-01');
      expect(stored(github, 'Target date')).toBe('2031-02-28');

      const localDay = () =>
        new Date().toLocaleDateString('sv', {timeZone: timezoneId});
      const dayBefore = localDay();
      await detail.property('Start date').click();
      await app.button('Today').click();
      await app.button('Save').click();
      await expect(detail.sheet).toBeHidden();
      expect([dayBefore, localDay()]).toContain(stored(github, 'Start date'));
    });
  });
}
