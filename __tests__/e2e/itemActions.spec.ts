import {expect, test} from '../support/browser';
import {SKETCH, STALL_TITLE} from '../support/sample';

test.use({githubOptions: {listLag: Infinity, searchLag: Infinity}});

test('an issue reopens, closes with a reason, and then leaves My Work', async ({
  app,
  detail,
  github,
}) => {
  await app.signIn();
  await detail.open(STALL_TITLE);
  await detail.act('Close as completed');
  await detail.act('Reopen');
  await detail.act('Close as duplicate');
  await detail.sheet.getByPlaceholder('Search').fill('orbit/app#418');
  await detail.sheet
    .getByRole('radio', {name: 'Show progress for large'})
    .click();
  await expect(app.text(/^Closed as duplicate$/)).toBeVisible();
  expect(github.issue('orbit/app#412').duplicateOf.number).toBe(418);
  await detail.act('Reopen');
  await detail.act('Close as not planned');
  await expect(app.text('Closed as not planned')).toBeVisible();
  expect(github.issue('orbit/app#412').stateReason).toBe('NOT_PLANNED');
  await app.button('Back').click();
  await expect(app.text('Tablet split view')).toBeVisible();
  await expect(app.text(STALL_TITLE)).toHaveCount(0);
});

test('ticking the second of two equal tasks changes one character', async ({
  app,
  detail,
  github,
  page,
}) => {
  github.edit('orbit/app#412', {body: 'Kit 🧰\r\n\r\n- [ ] saw\r\n- [ ] saw'});
  await app.signIn();
  await detail.open(STALL_TITLE);
  const second = page.getByRole('checkbox', {name: 'saw'}).nth(1);
  await second.click();
  await expect(second).toBeChecked();
  await expect
    .poll(() => github.issue('orbit/app#412').body)
    .toBe('Kit 🧰\r\n\r\n- [ ] saw\r\n- [x] saw');
});

test('an issue joins a project, is archived and restored there, and leaves it', async ({
  app,
  detail,
  github,
  page,
}) => {
  const card = page.getByRole('group', {name: 'Side projects'});
  await app.signIn();
  await detail.open(STALL_TITLE);
  await detail.unfold();
  await app.button('Add to project').click();
  await page.getByRole('radio', {name: 'Side projects'}).click();
  await expect(card.getByRole('button', {name: 'Status, None'})).toBeVisible();

  await detail.act('Archive', 'Actions in Side projects');
  await app.button('Archive').click();
  await expect(card).toBeHidden();
  await app.button('Undo').click();

  await detail.act('Remove from project', 'Actions in Side projects');
  await app.button('Remove').click();
  await expect(app.toast('Removed from Side projects')).toBeVisible();
  await expect(card).toBeHidden();
  expect(github.issue('orbit/app#412').items).toHaveLength(1);
});

test('a draft is assigned, and becomes an issue on the same screen', async ({
  app,
  detail,
  github,
  page,
}) => {
  await app.signIn();
  await detail.openIn('Orbit 2.0', SKETCH);
  await expect(detail.property('Labels')).toHaveCount(0);
  await detail.toggle('Assignees', 'tomas');
  await detail.expectValue('Assignees', 'tomas');
  await detail.act('Convert to issue');
  await page.getByRole('radio', {name: 'orbit/docs'}).click();

  await detail.expectValue('Labels', 'None');
  const {number} = github.item('Orbit 2.0', SKETCH).content;
  await expect(app.heading(`orbit/docs #${number}`)).toBeVisible();
  await app.button('Back').click();
  await expect(app.text(`orbit/docs #${number}`)).toBeVisible();
});

test('a draft that someone else converted leads to its issue', async ({
  app,
  detail,
  github,
}) => {
  await app.signIn();
  await detail.openIn('Orbit 2.0', SKETCH);
  await expect(app.text('Add a first file')).toBeVisible();
  await fetch(`${github.url}/api/graphql`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${github.issueToken({login: 'ravi'}).accessToken}`,
    },
    body: JSON.stringify({
      query: `mutation ($itemId: ID!, $repositoryId: ID!) {
        convertProjectV2DraftIssueItemToIssue(input: {itemId: $itemId, repositoryId: $repositoryId}) { item { id } }
      }`,
      variables: {
        itemId: github.item('Orbit 2.0', SKETCH).id,
        repositoryId: github.repository('orbit/app').id,
      },
    }),
  });
  await app.refresh();
  await detail.expectValue('Labels', 'None');
});

test('deleting a draft returns to its project', async ({
  app,
  detail,
  github,
}) => {
  await app.signIn();
  await detail.openIn('Orbit 2.0', SKETCH);
  await detail.unfold();
  await detail.act('Delete draft', 'Actions in Orbit 2.0');
  await app.button('Delete').click();
  await expect(app.toast('Draft deleted')).toBeVisible();
  await expect(app.text(SKETCH)).toHaveCount(0);
  expect(() => github.item('Orbit 2.0', SKETCH)).toThrow();
});

test('an edited title shows in the detail and in My Work', async ({
  app,
  detail,
  page,
}) => {
  await app.signIn();
  await detail.open(STALL_TITLE);
  await app.button('Edit').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Uploads hang');
  await app.button('Save').click();
  await expect(app.heading('Uploads hang')).toBeVisible();
  await app.button('Back').click();
  await expect(page.getByRole('button', {name: 'Uploads hang'})).toBeVisible();
});
