import {expect, test} from '../support/browser';

const TITLE = 'Lamp flickers at dusk';
const UPLOAD = '0a1b2c3d-4e5f-4a6b-8c7d-9e0f1a2b3c4d';

async function openIssue({app, github}, body) {
  const issue = github.addIssue('orbit/app', {
    title: TITLE,
    body,
    assignees: ['mira'],
  });
  await app.signIn();
  await app.text(TITLE).click();
  return issue;
}

/** The box that an image is drawn in. */
const picture = (page, name) =>
  page
    .getByRole('link')
    .filter({has: page.getByRole('img', {name, exact: true})});

test('a body reads as it does on GitHub', async ({app, github, page}) => {
  await openIssue(
    {app, github},
    [
      '<!-- say what broke -->',
      '> [!WARNING]\n> The kiln is hot :fire:',
      '<details><summary>Log</summary>\n\n**Dim**\n\n</details>',
      '- [ ] oil\n- [x] wick\n- matches',
      '```py\ndef glow(): return 1\n```',
      '```mermaid\nA-->B\n```',
      'a|b\n-|-\n1|2',
    ].join('\n\n'),
  );
  await expect(app.text('The kiln is hot 🔥')).toBeVisible();
  await expect(app.text(/say what broke|\[!WARNING]|^Dim$/)).toHaveCount(0);
  await expect(page.getByRole('checkbox', {name: 'oil'})).not.toBeChecked();
  await expect(page.getByRole('checkbox', {name: 'wick'})).toBeChecked();
  await expect(app.text(/^def$/)).toBeVisible();
  await expect(app.text('A-->B')).toBeVisible();
  await app.button('Log').click();
  await expect(app.text(/^Dim$/)).toHaveCSS('font-family', /SemiBold/);
  await app.expectAccessible();
});

test('a reference opens in the app, and a mention in the browser', async ({
  app,
  github,
  page,
  context,
}) => {
  await openIssue({app, github}, '@ravi, is this #412?');
  const tab = context.waitForEvent('page');
  await page.getByRole('link', {name: '@ravi'}).click();
  await expect(await tab).toHaveURL(`${github.url}/ravi`);
  await page.getByRole('link', {name: '#412'}).click();
  await expect(app.heading(github.issue('orbit/app#412').title)).toBeVisible();
});

test('images in a table come through GitHub and fit their cells', async ({
  app,
  github,
  page,
}) => {
  const hosts = new Set();
  page.on('request', request => hosts.add(new URL(request.url()).hostname));
  await openIssue(
    {app, github},
    'a|b\n-|-\n![old](https://example.test/a.png)|<img alt="new" src="https://example.test/b.png">\n\n' +
      '![lost](https://example.test/missing.png)',
  );
  for (const [index, name] of ['old', 'new'].entries()) {
    const image = await picture(page, name).boundingBox();
    const cell = await page.getByRole('cell').nth(index).boundingBox();
    const natural = await page
      .getByRole('img', {name, exact: true})
      .evaluate(img => img.naturalWidth / img.naturalHeight);
    expect(image.width).toBeLessThan(cell.width);
    expect(image.width / image.height).toBeCloseTo(natural, 1);
  }
  await expect(
    page.getByRole('link', {name: 'lost Open on GitHub'}),
  ).toBeVisible();
  expect(hosts).not.toContain('example.test');
});

test('badges and GIFs show, and a screenshot opens full screen to zoom', async ({
  app,
  github,
  page,
}) => {
  await openIssue(
    {app, github},
    '![build](https://example.test/badge.svg) ![demo](https://example.test/demo.gif)\n\n![queue](https://example.test/a.png)',
  );
  const widthOf = async image => Math.round((await image.boundingBox()).width);
  expect(await widthOf(picture(page, 'build'))).toBe(88);
  expect(await widthOf(picture(page, 'demo'))).toBe(240);

  await picture(page, 'queue').click();
  const shown = app.sheet('queue').getByRole('img', {name: 'queue'});
  const {width, height} = page.viewportSize();
  await expect.poll(() => widthOf(shown)).toBe(width);
  await app.expectAccessible();
  // Unlike the bare mouse, this waits out the guard against a double tap.
  await app.sheet('queue').dblclick({delay: 30});
  await expect.poll(() => widthOf(shown)).toBe(width * 2.5);

  // A drag stops at the picture's edge.
  await page.mouse.move(5, height / 2);
  await page.mouse.down();
  await page.mouse.move(width - 5, height / 2, {steps: 20});
  await page.mouse.up();
  await expect
    .poll(async () => (await shown.boundingBox()).x)
    .toBeCloseTo(0, 0);

  await app.button('Zoom out').click();
  await expect.poll(() => widthOf(shown)).toBeLessThan(width * 2);
  await app.button('Close').click();
  await expect(shown).toBeHidden();
});

test('an image whose address expired before it was seen is fetched again', async ({
  app,
  github,
  page,
}) => {
  const folded = name =>
    `<details><summary>${name}</summary>\n\n![${name}](${github.attachmentUrl(UPLOAD)})\n</details>`;
  const issue = github.addIssue('orbit/app', {
    title: TITLE,
    body: folded('Before'),
    assignees: ['mira'],
  });
  github.addComment(issue, folded('After'), 'ravi');
  await app.signIn();
  await app.text(TITLE).click();
  await expect(app.button('Before')).toBeVisible();
  await expect(app.button('After')).toBeVisible();
  github.advance(6 * 60_000);
  for (const name of ['After', 'Before']) {
    await app.button(name).click();
    await expect(picture(page, name)).toBeVisible();
  }
});

test('a body of the largest size unfolds to its end', async ({app, github}) => {
  const sentence =
    'The lamp **flickers** whenever the kettle in the next room comes to the boil. ';
  const body = `${sentence.repeat(8)}\n\n`.repeat(110).slice(0, 65_526);
  await openIssue({app, github}, `${body}\n\nThe end.`);
  await expect(app.button('Show more')).toBeVisible();
  await expect(app.text('The end.')).toHaveCount(0);
  await expect(async () => {
    if (await app.button('Show more').isVisible()) {
      await app.button('Show more').click({timeout: 2_000});
    }
    expect(await app.text('The end.').count()).toBe(1);
  }).toPass();
});

test('an anchor scrolls to its heading, also past “Show more”, in a fold and in the preview', async ({
  app,
  github,
  page,
  context,
}) => {
  const filler = count =>
    'The lamp flickers, and then it does so again.\n\n'.repeat(count);
  const issue = await openIssue(
    {app, github},
    `[jump](#steps) [comment](#issuecomment-1)\n\n${filler(40)}## Steps\n\n[on](#the-log)\n\n${filler(400)}<details>\n\n## The log\n\n[up](#top)\n</details>`,
  );
  const follow = name => page.getByRole('link', {name, exact: true}).click();
  await follow('jump');
  await expect(app.heading('Steps')).toBeInViewport();
  expect((await app.heading('Steps').boundingBox()).y).toBeLessThan(150);
  await follow('on');
  await expect(app.heading('The log')).toBeInViewport();
  await follow('up');
  await expect(page.getByRole('link', {name: 'jump'})).toBeInViewport();

  const tab = context.waitForEvent('page');
  await follow('comment');
  await expect(await tab).toHaveURL(
    `${github.url}/orbit/app/issues/${issue.number}#issuecomment-1`,
  );

  await app.button('Edit').click();
  await app.text('Preview').click();
  await follow('jump');
  await expect(app.heading('Steps')).toBeInViewport();
});
