import {expect, TABLET, test} from '../support/browser';

const PROJECT = 'Orbit 2.0';
const REQUEST = 'Paginate the audit log endpoint';
const ISSUE = 'Uploads stall when the network changes mid-transfer';
const SUMMARY = 'The cursor holds up. Ship it 🚢';
const COMMENT = 'The fix is in #433; it’s waiting for a review.';
const DRAFT = 'Tell the integrations team';
const UNFINISHED = [
  'orbit/app#425',
  'orbit/api#95',
  'orbit/app#412',
  'orbit/api#88',
];

async function answerReview({app, detail, page}) {
  await page.getByRole('tab', {name: 'Review requests'}).tap();
  await app.text(REQUEST).tap();
  await page.getByRole('button', {name: /^Files changed/}).tap();
  await expect(page.getByTestId('diff-line').first()).toBeVisible();
  await app.button('Review changes').tap();
  await page.getByRole('textbox', {name: 'Review summary'}).fill(SUMMARY);
  await app.button('Approve').tap();
  await expect(app.toast('Pull request approved')).toBeVisible();
  await app.button('Back').tap();
  await expect(app.heading(REQUEST)).toBeVisible();
  await detail.leave();
  await expect(app.heading('My Work')).toBeVisible();
  await expect(app.text(REQUEST)).toHaveCount(0);
}

async function comment({app, detail, page}) {
  const box = page.getByRole('textbox', {name: 'Add a comment'});
  await page.getByRole('tab', {name: 'Assigned issues'}).tap();
  await app.text(ISSUE).tap();
  await box.fill(COMMENT);
  await app.button('Comment').tap();
  await expect(box).toHaveValue('');
  await detail.leave();
}

async function quickAdd({app, page, items}) {
  await app.button('Quick add to Todo').tap();
  await page.getByLabel('Draft title').fill(DRAFT);
  await app.button('Add draft').tap();
  await expect(items.row(DRAFT)).toBeVisible();
  await app.button('Close quick add').tap();
}

async function rollSprintOver({app, page, items}) {
  await items.arrange('Group by', 'Iteration');
  await page
    .getByPlaceholder('Search items')
    .fill('iteration:@current is:open');
  await page.keyboard.press('Enter');
  await app.button('Select').tap();
  await app.button('Select all in Sprint 14').tap();
  await app.button('More actions').tap();
  await app.button('Set Iteration…').tap();
  await page.getByRole('radio', {name: 'Sprint 15', exact: true}).tap();
  await expect(app.toast('4 of 4 updated')).toBeVisible();
}

const titlesIn = (github, status) =>
  github
    .project(PROJECT)
    .items.filter(item => github.fieldValue(item, 'Status') === status)
    .map(({content}) => content.title);

function expectMorningOnGitHub(github) {
  const valueOf = (item, field) =>
    github.fieldValue(github.item(PROJECT, item), field);
  const byViewer = ({author}) => author === github.viewer;

  expect(github.reviews('orbit/api#91').filter(byViewer)).toMatchObject([
    {
      state: 'APPROVED',
      body: SUMMARY,
      oid: github.pull('orbit/api#91').headRefOid,
    },
  ]);
  expect(
    github.comments('orbit/app#412').filter(({body}) => body === COMMENT),
  ).toHaveLength(1);
  expect(
    github
      .project(PROJECT)
      .items.filter(({content}) => content.title === DRAFT),
  ).toHaveLength(1);
  expect(UNFINISHED.map(item => valueOf(item, 'Iteration'))).toEqual(
    UNFINISHED.map(() => 'Sprint 15'),
  );
}

test.slow();

test('a morning’s work is done by touch on a phone', async ({
  app,
  detail,
  page,
  items,
  github,
}) => {
  await app.signIn();
  await answerReview({app, detail, page});
  await comment({app, detail, page});
  await app.openProject(PROJECT);
  await quickAdd({app, page, items});

  await items.showAsBoard();
  await page.getByRole('tab', {name: 'Doing'}).tap();
  await expect(items.column('Doing')).toBeInViewport({ratio: 1});
  const hand = await items.lift('Tablet split view');
  await hand.moveTo({x: 5, y: 400});
  await expect(items.column('Todo')).toBeInViewport({ratio: 1});
  await hand.drop();

  await rollSprintOver({app, page, items});
  expectMorningOnGitHub(github);
  expect(titlesIn(github, 'Todo')).toEqual(
    expect.arrayContaining([DRAFT, 'Tablet split view']),
  );
});

test.describe('on a tablet', () => {
  test.use(TABLET);

  test('a morning’s work is done by touch', async ({
    app,
    detail,
    page,
    items,
    github,
  }) => {
    await app.signIn();
    await answerReview({app, detail, page});
    await comment({app, detail, page});
    await app.openProject(PROJECT);
    await quickAdd({app, page, items});

    const hand = await items.lift(DRAFT);
    await hand.moveOver(items.row(ISSUE), 0.1);
    await expect
      .poll(() => items.order([DRAFT, ISSUE], items.column('Doing')))
      .toEqual([DRAFT, ISSUE]);
    await hand.drop();

    await rollSprintOver({app, page, items});
    expectMorningOnGitHub(github);
    expect(titlesIn(github, 'Doing').slice(0, 2)).toEqual([DRAFT, ISSUE]);
  });
});
