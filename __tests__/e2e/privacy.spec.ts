/* eslint-env browser */
import {expect} from '../support/browser';
import {test} from '../support/browser/service';
import {storedByBrowser} from '../support/browser/storage';

const freshTest = test.extend({fresh: true});

const TITLE = 'Lamp flickers at dusk';
const OUTSIDE_CONTENT = [
  '![chart](https://tracker.test/chart.png)',
  '<img alt="pixel" src="//tracker.test/pixel.gif" srcset="https://tracker.test/2x.gif 2x">',
  '<video src="https://tracker.test/clip.mp4" poster="https://tracker.test/poster.png"></video>',
  '<iframe src="https://tracker.test/frame"></iframe>',
  '<p style="background: url(https://tracker.test/tile.png)">See https://tracker.test/page</p>',
].join('\n\n');
/** The view's name and filter, the display settings, and the names that preferences are stored under. */
const PREFERENCES =
  /zebra|quagga|compact|density|showClosed|boardColumnWidth|followedAt|savedView/i;
const ANY_TOKEN = /gh[or]_[0-9a-f]{20}/;

function record(context) {
  const requests = [];
  const logs = [];
  context.on('request', request =>
    requests.push({
      url: request.url(),
      origin: new URL(request.url()).origin,
      body: request.postData() ?? '',
      headers: request.headers(),
    }),
  );
  context.on('console', message => logs.push(message.text()));
  context.on('weberror', failure => logs.push(failure.error().stack));
  return {requests, logs};
}

/** Everything that the page has stored, apart from its stand-in for the keychain. */
async function storedOutsideKeychain({app, page}) {
  await app.relaunch();
  await expect(app.heading('My Work')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('laneway-keychain'));
  return storedByBrowser(page, app.url);
}

async function readAndComment({app, page, github}) {
  await app.text(TITLE).click();
  await expect(page.getByRole('img', {name: 'chart'})).toHaveCount(2);
  // A renewal and a failure are part of what is recorded.
  github.expireTokens();
  github.fail(
    ({fields, login}) => login && fields.includes('addComment'),
    'drop',
    {afterApplying: true},
  );
  await page.getByRole('textbox', {name: 'Add a comment'}).fill('Seen it too');
  await app.button('Comment').click();
  await expect(page.getByRole('textbox', {name: 'Add a comment'})).toBeEmpty();
  await app.button('Back').click();
}

async function review({app, page}) {
  await app.openTab('Review requests');
  await app.text('Trim the wick').click();
  await page.getByRole('button', {name: /^Files changed/}).click();
  await app.button('Review changes').click();
  await app.button('Approve').click();
  await expect(app.toast('Pull request approved')).toBeVisible();
  await app.button('Back').click();
  await app.button('Back').click();
}

async function followAndPlan({app, page, find, items}) {
  await app.openTab('Projects');
  await app.button('Follow Orbit 2.0').click();
  await app.openProject('Orbit 2.0');
  await app.button('Add').click();
  await app.text('New issue').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Oil the hinge');
  await app.button('Save').click();
  await expect(app.button('Edit')).toBeVisible();
  await app.button('Back').click();
  await find.search('label:bug OR quagga');
  await find.saveView('Zebra watch');
  await app.relaunch();
  await app.button('Saved Views').click();
  await find.row('Zebra watch').click();
  await expect(items.row('Uploads stall')).toBeVisible();
  await app.openTab('Followed');
  await expect(items.section('Todo')).toBeVisible();
}

async function visitSettings({app, page}) {
  await app.button('Settings').click();
  await page.getByRole('tab', {name: 'Compact'}).click();
  await page.getByRole('switch', {name: 'Show closed items'}).click();
  await app.button(/^Automation/).click();
  await expect(app.button('Connect')).toBeEnabled();
}

freshTest(
  'a whole journey reaches GitHub alone, uploads no preference and leaks no token',
  async ({app, context, find, items, github, page, service}) => {
    test.slow();
    const issue = github.addIssue('orbit/app', {
      title: TITLE,
      body: OUTSIDE_CONTENT,
      assignees: ['mira'],
    });
    github.addComment(issue, OUTSIDE_CONTENT, 'ravi');
    github.addPullRequest('orbit/app', {
      title: 'Trim the wick',
      author: 'ravi',
      reviewers: ['mira'],
      files: [{path: 'wick.ts', patch: '@@ -1 +1 @@\n-long\n+short'}],
    });
    const {requests, logs} = record(context);

    await app.signInByCode();
    for (const part of [readAndComment, review, followAndPlan, visitSettings]) {
      await part({app, page, find, items, github});
    }
    const stored = await storedOutsideKeychain({app, page});

    const sent = requests.filter(({url}) => url.startsWith('http'));
    const urlsWhere = isWrong => sent.filter(isWrong).map(({url}) => url);
    expect(new Set(sent.map(({origin}) => origin))).toEqual(
      new Set([app.url, github.url]),
    );
    expect(service.calls).toEqual([]);
    expect(urlsWhere(one => PREFERENCES.test(JSON.stringify(one)))).toEqual([]);
    expect(
      urlsWhere(({url, body, headers: {authorization, ...others}}) =>
        ANY_TOKEN.test(
          JSON.stringify([
            url,
            others,
            url.endsWith('/login/oauth/access_token') || body,
            url.startsWith(`${github.url}/api/`) || authorization,
          ]),
        ),
      ),
    ).toEqual([]);
    expect(logs.join()).not.toMatch(ANY_TOKEN);
    expect(stored.match(ANY_TOKEN)).toBeNull();

    // The checks did look at the cache, the preferences and a token.
    expect(
      [TITLE, 'Zebra watch'].filter(text => !stored.includes(text)),
    ).toEqual([]);
    expect(urlsWhere(({body}) => ANY_TOKEN.test(body))).toHaveLength(1);
  },
);

test('a preview of unsent text loads no outside image', async ({
  app,
  context,
  page,
}) => {
  const {requests} = record(context);
  await app.signIn();
  await app.openProject('Orbit 2.0');
  await app.button('Add').click();
  await app.text('New draft').click();
  await page.getByRole('textbox', {name: 'Description'}).fill(OUTSIDE_CONTENT);

  await app.text('Preview').click();

  await expect(page.getByRole('link', {name: 'chart'})).toBeVisible();
  expect(requests.filter(({url}) => url.includes('tracker'))).toEqual([]);
});

test('the service first hears from the app when Connect is tapped', async ({
  app,
  service,
}) => {
  await app.signIn();
  await app.button('Settings').click();
  await app.button(/^Subscription/).click();
  await expect(app.button('Subscribe')).toBeEnabled();
  await app.button('Back').click();
  await app.button(/^Automation/).click();
  await expect(app.button('Connect')).toBeEnabled();
  expect(service.calls).toEqual([]);

  await app.button('Connect').click();

  await expect.poll(() => service.calls).not.toEqual([]);
});

test('Connect offers the device code in place of a token, and comes back', async ({
  app,
  context,
  github,
  page,
  service,
}) => {
  const {requests} = record(context);
  await app.open();
  await app.button('Use a token').tap();
  const token = github.issueToken({app: 'personal'}).accessToken;
  await page.getByLabel('Token', {exact: true}).fill(token);
  await app.button('Sign in').tap();
  await app.button('Settings').tap();
  await app.button(/^Automation Needs a device code/).tap();

  await app.button('Connect').tap();
  await app.button('Sign in with a code').tap();
  await app.approve({leadsTo: 'Automation'});
  expect(service.calls).toEqual([]);

  await app.button('Connect').tap();
  await expect(app.button('Subscribe')).toBeVisible();
  expect(
    requests.filter(
      one => one.origin !== github.url && JSON.stringify(one).includes(token),
    ),
  ).toEqual([]);
});
