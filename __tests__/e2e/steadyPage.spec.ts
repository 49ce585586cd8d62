import {expect, TABLET, test} from '../support/browser';
import {whenDrawn} from '../support/browser/drawing';

const TITLE = 'Move house';
const BODY = 'In this order:\n\n- [ ] Pack\n- [ ] Carry';

function addToBoard(github, content) {
  github.addItem('Orbit 2.0', content, {Status: 'Doing', Estimate: 3});
  github.addComment(content, 'Mind the piano.', 'ravi');
  return content;
}

function addIssue(github) {
  const another = title => github.addIssue('orbit/app', {title});
  const issue = github.addIssue('orbit/app', {title: TITLE, body: BODY});
  github.setParent(issue, another('Settle down'));
  github.setParent(another('Find boxes'), issue);
  github.setBlocker(issue, another('Sign the lease'));
  return addToBoard(github, issue);
}

/** Where each control is that can be pressed, by its name. */
const placesOf = page =>
  page
    .getByTestId('item-page')
    .locator('[role=button], [role=checkbox]')
    .evaluateAll(controls =>
      controls
        .filter(it => it.ariaDisabled !== 'true' && it.ariaBusy !== 'true')
        .map(it => {
          const {x, y} = it.getBoundingClientRect();
          return `${it.ariaLabel ?? it.innerText.split('\n')[0]} at ${Math.round(x)}, ${Math.round(y)}`;
        }),
    );

/** Lets the replies through in turn. Whatever could be pressed before one is where it was at the end. */
async function expectSteady({app, page}, replies) {
  const offered = [];
  await expect(app.heading(TITLE)).toBeVisible();
  for (const reply of replies) {
    await reply.arrived;
    await app.whenIdle();
    offered.push(...(await placesOf(page)));
    reply.release();
  }
  await expect(app.text('Mind the piano.')).toBeAttached();
  await expect(
    page.getByTestId('item-page').getByRole('progressbar', {name: /^Loading/}),
  ).toHaveCount(0);
  await whenDrawn(page);
  expect(offered).not.toEqual([]);
  await expect
    .poll(() => placesOf(page))
    .toEqual(expect.arrayContaining(offered));
}

const holdEach = (github, ...names) => names.map(name => github.hold(name));

test('an issue’s row holds the places of its relations, and no control moves as they come', async ({
  app,
  detail,
  github,
  page,
}) => {
  addIssue(github);
  await app.signIn();
  const replies = holdEach(github, 'ReadDetail', 'ReadRelations');
  await detail.openIn('Orbit 2.0', TITLE);
  for (const name of ['Parent', 'Sub-issues', 'Blocked by']) {
    await expect(app.heading(name)).toBeVisible();
  }

  await expectSteady({app, page}, replies);
  await expect(app.button('Add sub-issue')).toBeEnabled();
});

test('no control moves as the project of a linked issue comes', async ({
  app,
  github,
  page,
}) => {
  const {number} = addIssue(github);
  await app.signIn();
  const replies = holdEach(github, 'Memberships');
  const url = `${github.url}/orbit/app/issues/${number}`;
  await app.open(`#laneway://open?url=${encodeURIComponent(url)}`);

  await expectSteady({app, page}, replies);
});

test('an issue that My Work found in no project doesn’t wait for its projects', async ({
  app,
  detail,
  github,
}) => {
  github.addIssue('orbit/app', {title: TITLE, assignees: ['mira']});
  await app.signIn();
  await app.whenIdle();
  const reply = github.hold('Memberships');

  await detail.open(TITLE);

  await detail.expectValue('Assignees', 'mira');
  await expect(app.button('Link an issue')).toBeEnabled();
  await expect(app.button('Status')).toHaveAttribute('aria-busy', 'true');
  const spinner = app.button('Status').getByRole('progressbar');
  expect((await spinner.boundingBox()).width).toBeCloseTo(14);
  const place = await detail.property('Assignees').boundingBox();
  reply.release();
  await expect(app.button('Status')).not.toHaveAttribute('aria-busy', 'true');
  expect(await detail.property('Assignees').boundingBox()).toEqual(place);
});

test.describe('in the pane', () => {
  test.use(TABLET);

  test('no control of a pull request moves as its description and merge box come', async ({
    app,
    detail,
    github,
    page,
  }) => {
    addToBoard(
      github,
      github.addPullRequest('orbit/app', {title: TITLE, body: BODY}),
    );
    await app.signIn();
    const replies = holdEach(github, 'ReadDetail', 'PullRequestStanding');
    await detail.openIn('Orbit 2.0', TITLE);

    await expectSteady({app, page}, replies);
    await expect(app.button('Review changes')).toBeEnabled();
  });
});
