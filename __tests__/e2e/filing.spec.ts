import {expect, test} from '../support/browser';

const PROJECT = 'Orbit 2.0';
const FOLDER = '.github/ISSUE_TEMPLATE';

const field = (page, name) => page.getByRole('textbox', {name, exact: true});
const box = (page, name) => page.getByRole('checkbox', {name});
const row = (page, label) =>
  page.getByRole('button', {name: new RegExp(`^${label}`)});

function filed(github, repository) {
  const issue = [...github.repository(repository).issuables.values()].at(-1);
  return {
    title: issue.title,
    body: issue.body,
    labels: issue.labels.map(({name}) => name).sort(),
    assignees: issue.assignees.map(({login}) => login),
    type: issue.issueType?.name,
    statuses: issue.items.map(item => github.fieldValue(item, 'Status')),
  };
}

async function newIssue(app) {
  await app.button('Add').click();
  await app.text('New issue').click();
}

async function chooseRepository(app, page, name) {
  await row(page, 'Repository').click();
  await field(page, 'Search').fill(name);
  await app.sheet('Repository').getByText(name, {exact: true}).click();
}

async function chooseTemplate(app, page, name) {
  await row(page, 'Template').click();
  await app.button(name).click();
}

test.beforeEach(async ({app}) => {
  await app.signIn();
  await app.openProject(PROJECT);
});

test('a form’s answers outlast another template, a relaunch and a refusal, and give GitHub’s body', async ({
  app,
  page,
  github,
  items,
}) => {
  await newIssue(app);
  await chooseRepository(app, page, 'orbit/api');
  await chooseTemplate(app, page, 'Bug report');
  await expect(
    app.text('Still required: What happened?, Before you file'),
  ).toBeVisible();
  await field(page, 'What happened?').fill('It stops at 99%.');
  await expect(app.button('Save')).toBeDisabled();
  await box(page, 'I searched for a duplicate').click();
  await expect(app.text('Finish the title.')).toBeVisible();
  await field(page, 'Title').fill('[Bug]: Exports stall');
  await app.button('Clients, None').click();
  await box(page, 'Web').click();
  await box(page, 'iOS').click();
  await app.button('Apply').click();
  await app.button('Labels, bug, backend').click();
  await box(page, /^backend/).click();
  await box(page, /^P1/).click();
  await app.button('Apply').click();
  await app.button('Status, None').click();
  await items.choose('Todo');
  await app.expectAccessible();

  await chooseTemplate(app, page, 'Proposal');
  await expect(field(page, 'Description')).toHaveValue(/^## Problem/);
  await chooseTemplate(app, page, 'Bug report');
  await app.button('Back').click();
  await app.relaunchInPlace();
  await newIssue(app);
  github.fail('addLabelsToLabelable', {type: 'FORBIDDEN'});
  await app.button('Save').click();
  await expect(app.text('The issue was created')).toBeVisible();
  await expect(field(page, 'What happened?')).toHaveValue('It stops at 99%.');
  await app.button('Save').click();

  await expect(app.button('Edit')).toBeVisible();
  expect(github.requestsFor('createIssue')).toHaveLength(1);
  expect(filed(github, 'orbit/api')).toEqual({
    title: '[Bug]: Exports stall',
    labels: ['P1', 'bug'],
    assignees: ['ravi'],
    type: 'Bug',
    statuses: ['Todo'],
    body: [
      '### What happened?\n\nIt stops at 99%.',
      '### Request id\n\n_No response_',
      '### Environment\n\nProduction',
      '### Clients\n\niOS, Web',
      '### Logs\n\n```shell\n\n```',
      '### Before you file\n\n- [x] I searched for a duplicate\n- [ ] I can help with a fix',
    ].join('\n\n'),
  });
});

test('where blank issues are banned, a reader files from the template that works, in no project', async ({
  app,
  page,
  github,
}) => {
  github.repository('open-atlas/tiles').files = {
    [`${FOLDER}/broken.yml`]: 'name: Broken',
    [`${FOLDER}/gap.md`]: '---\nname: Map gap\nlabels: bug\n---\nWhere:',
    [`${FOLDER}/config.yml`]:
      'blank_issues_enabled: false\ncontact_links: [{name: Forum, about: Ask, url: "https://forum.example"}]',
  };
  await newIssue(app);
  await field(page, 'Title').fill('No river');
  await chooseRepository(app, page, 'open-atlas/tiles');
  await row(page, 'Project').click();
  await app.button('No project').click();

  await expect(
    app.text('open-atlas/tiles takes no blank issues.'),
  ).toBeVisible();
  await expect(app.text('broken.yml can’t be read')).toBeVisible();
  await expect(app.button('Forum')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await expect(app.button('Blank issue')).toBeHidden();
  await app.button('Map gap').click();
  await expect(row(page, 'Labels')).toBeHidden();
  await app.button('Save').click();

  await expect(app.button('Edit')).toBeVisible();
  expect(filed(github, 'open-atlas/tiles')).toMatchObject({
    title: 'No river',
    body: 'Where:',
    labels: ['bug'],
    statuses: [],
  });
});

test('an issue and a quick draft take the filter’s values, and the toolbar writes Markdown', async ({
  app,
  page,
  github,
  items,
}) => {
  const search = page.getByPlaceholder('Search items');
  await search.fill('assignee:@me status:todo label:bug ');
  await newIssue(app);
  for (const chip of ['Status, Todo', 'Assignees, mira', 'Labels, bug']) {
    await expect(app.button(chip)).toBeVisible();
  }
  await field(page, 'Title').fill('Oil the hinge');
  await field(page, 'Description').click();
  await app.button('Task list').click();
  await page.keyboard.type('Buy ');
  await app.button('Bold').click();
  await page.keyboard.type('oil');
  await app.button('Save').click();
  await expect(app.button('Edit')).toBeVisible();
  await app.button('Back').click();

  await expect(items.row('Oil the hinge')).toBeVisible();
  expect(filed(github, 'orbit/app')).toMatchObject({
    body: '- [ ] Buy **oil**',
    labels: ['bug'],
    assignees: ['mira'],
    statuses: ['Todo'],
  });

  await search.fill('assignee:@me status:todo ');
  await app.button('Quick add to Todo').last().click();
  await expect(app.text('Sets Status: Todo, @mira.')).toBeVisible();
  await field(page, 'Draft title').fill('Sweep');
  await app.button('Add draft').click();
  await expect(items.row('Sweep')).toBeVisible();
  expect(
    github.item(PROJECT, 'Sweep').content.assignees.map(({login}) => login),
  ).toEqual(['mira']);

  await search.fill('label:bug status:todo ');
  await field(page, 'Draft title').fill('Dust');
  await app.button('Add draft').click();
  await expect(app.toast('Added, but the filter hides it')).toBeVisible();
  await page.getByRole('log').getByRole('button', {name: 'Open'}).click();
  await expect(app.heading('Dust')).toBeVisible();
});
