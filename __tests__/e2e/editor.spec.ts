import {expect, test} from '../support/browser';
import {addShed, SHED} from '../support/shed';

const PROJECT = 'Orbit 2.0';
const EXISTING = 'Rate-limit the export endpoint';

const field = (page, name) => page.getByRole('textbox', {name, exact: true});
const titled = (github, title, project = PROJECT) =>
  github.project(project).items.filter(({content}) => content.title === title);

async function add(app, what) {
  await app.openProject(PROJECT);
  await app.button('Add').click();
  await app.text(what).click();
}

async function editExisting(app) {
  await app.openProject(PROJECT);
  await app.text(EXISTING).click();
  await app.button('Edit').click();
}

test.use({githubOptions: {listLag: 2_000, searchLag: 60_000}});
test.beforeEach(({app}) => app.signIn());

test('a new issue needs a title, and lands in “No status”', async ({
  app,
  page,
  github,
}) => {
  await add(app, 'New issue');
  await expect(
    page.getByRole('button', {name: /Repository\s*orbit\/app/}),
  ).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await field(page, 'Title').fill('   ');
  await expect(app.button('Save')).toBeDisabled();
  await field(page, 'Title').fill(' Oil the hinge ');
  await field(page, 'Description').fill('## Why\nIt squeaks.');
  await app.text('Preview').click();
  await expect(app.heading('Why')).toBeVisible();
  await app.expectAccessible();

  await app.button('Save').dblclick();

  await expect(app.button('Edit')).toBeVisible();
  expect(
    titled(github, 'Oil the hinge').map(({content}) => content.body),
  ).toEqual(['## Why\nIt squeaks.']);
  await app.button('Back').click();
  await page.getByPlaceholder('Search items').fill('hinge');
  await expect(page.getByRole('button', {name: /No status.*1/})).toBeVisible();
  await expect(app.text('Oil the hinge')).toBeVisible();
});

test('an issue can go to another repository and project', async ({
  app,
  page,
  github,
}) => {
  await add(app, 'New issue');
  await field(page, 'Title').fill('Sharpen the saw');
  await page.getByRole('button', {name: /^Repository/}).click();
  await field(page, 'Search').fill('TRAIL');
  await app.text('mira/trailhead').click();
  await page.getByRole('button', {name: /^Project/}).click();
  await app.text('Side projects').click();

  await app.button('Save').click();

  await expect(
    page.getByRole('heading', {name: /^mira\/trailhead #/}),
  ).toBeVisible();
  expect(titled(github, 'Sharpen the saw', 'Side projects')).toHaveLength(1);
});

test('a draft’s text survives a refusal, going back, going offline and a relaunch', async ({
  app,
  page,
  github,
}) => {
  await add(app, 'New draft');
  await field(page, 'Title').fill('Plan the launch');
  github.fail('AddDraft', {type: 'FORBIDDEN'});
  await app.button('Save').click();
  await expect(app.text('No access')).toBeVisible();
  await app.goOffline();
  await field(page, 'Description').fill('Typed in a tunnel');
  await expect(app.button('Save')).toBeDisabled();
  await app.button('Back').click();
  await app.goOnline();
  await app.relaunch();

  await add(app, 'New draft');
  await app.button('Save').click();

  await expect(app.button('Edit')).toBeVisible();
  expect(titled(github, 'Plan the launch')[0].content.body).toBe(
    'Typed in a tunnel',
  );
});

test('an edit sends only what changed, and shows everywhere', async ({
  app,
  page,
  github,
}) => {
  await editExisting(app);
  await expect(app.button('Save')).toBeDisabled();
  await field(page, 'Title').fill('Throttle exports');
  github.edit('orbit/api#93', {body: 'Rewritten by Ravi'});

  await app.button('Save').click();

  await expect(app.text('Rewritten by Ravi')).toBeVisible();
  expect(github.issue('orbit/api#93').title).toBe('Throttle exports');
  await app.button('Back').click();
  await expect(app.text('Throttle exports')).toBeVisible();
});

test('someone else’s change to the same text is overwritten only after asking', async ({
  app,
  page,
  github,
}) => {
  await editExisting(app);
  await field(page, 'Description').fill('Mine');
  github.edit('orbit/api#93', {body: 'Rewritten by Ravi'});

  await app.button('Save').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    'Rewritten by Ravi',
  );
  await app.button('Keep editing').click();
  expect(github.issue('orbit/api#93').body).toBe('Rewritten by Ravi');

  await app.button('Save').click();
  await expect(app.button('Overwrite')).toBeVisible();
  github.edit('orbit/api#93', {body: 'Rewritten again'});
  await app.button('Overwrite').click();
  await expect(page.getByRole('alertdialog')).toContainText('Rewritten again');
  await app.expectAccessible();
  await app.button('Overwrite').click();
  await expect.poll(() => github.issue('orbit/api#93').body).toBe('Mine');

  await app.button('Edit').click();
  await field(page, 'Description').fill('Mine, longer');
  github.edit('orbit/api#93', {body: 'Mine and Ravi’s'});
  await app.button('Save').click();
  await app.button('Keep editing').click();
  await field(page, 'Description').fill('Mine, longer, and Ravi’s');
  await expect(app.button('Compare')).toBeVisible();
  await app.button('Save').click();
  await expect
    .poll(() => github.issue('orbit/api#93').body)
    .toBe('Mine, longer, and Ravi’s');
});

test('an item says that it has unsaved text, which follows a draft that someone converts', async ({
  app,
  page,
  github,
  items,
  detail,
}) => {
  const shed = addShed(github);
  github.catchUp();
  await app.openProject(SHED);
  await detail.open('Oil the hinge');
  await app.button('Edit').click();
  await field(page, 'Description').fill('Use the thin oil');
  await app.button('Back').click();
  await expect(app.text('You have unsaved text')).toBeVisible();

  const issue = github.convertDraft(
    shed.item('Oil the hinge'),
    'orbit/app',
    'ravi',
  );
  await app.relaunch();
  await app.openProject(SHED);
  await app.refresh();
  await expect(items.row('Oil the hinge')).toContainText(`#${issue.number}`);
  await expect(items.row('Oil the hinge')).toContainText('Unsaved');
  await detail.open('Oil the hinge');
  await app.button('Continue').click();
  await app.button('Save').click();

  await expect.poll(() => issue.body).toBe('Use the thin oil');
  await expect(app.button('Edit')).toBeVisible();
  await expect(app.text('You have unsaved text')).toBeHidden();
});

test('discarding an edit asks first, and brings GitHub’s text back', async ({
  app,
  page,
}) => {
  await editExisting(app);
  await field(page, 'Title').fill('Second thoughts');

  await app.button('Discard').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Discard'})
    .click();

  await expect(field(page, 'Title')).toHaveValue(EXISTING);
});

test('existing items are chosen across searches and added, and a failure can be retried', async ({
  app,
  page,
  github,
}) => {
  const [first, second] = ['Sand the bench', 'Wax the floor'].map(title =>
    github.addIssue('orbit/docs', {title}),
  );
  github.catchUp();
  await add(app, 'Add existing');
  const search = field(page, 'Search issues and pull requests');
  await search.fill('orbit/api#93');
  await expect(page.getByRole('checkbox')).toHaveText([/Already in project/]);
  await expect(page.getByRole('checkbox')).toBeDisabled();
  await search.fill('bench');
  await app.text(first.title).click();
  await search.fill(`#${second.number}`);
  await app.text(second.title).click();
  await app.expectAccessible();
  github.fail('Batch', {type: 'FORBIDDEN', at: 'write0'});

  await app.button('Add to project').click();
  await expect(page.getByRole('dialog')).toContainText(first.title);
  await app.button('Retry').click();

  await expect(app.toast('1 of 1 added')).toBeVisible();
  await expect(app.text(/36 items/)).toBeVisible();
  expect(
    [first, second].map(({title}) => titled(github, title).length),
  ).toEqual([1, 1]);
});
