import {expect, test} from '../support/browser';

test('a long description shows its image and ticks its box, and a long suggestion unfolds', async ({
  app,
  github,
  page,
}) => {
  const filler = 'The wick burns unevenly.\n\n'.repeat(1_000);
  const body = `![wick][shot]\n\n- [ ] trim\n\n<details>\n\n${filler}- [ ] trim\n</details>\n\n[shot]: https://example.test/a.png`;
  const code = Array.from({length: 60}, (_, n) => `cut ${n + 1}`).join('\n');
  const pull = github.addPullRequest('orbit/app', {
    title: 'Trim the wick',
    author: 'mira',
    body,
    files: [{path: 'wick.txt', patch: '@@ -1 +1 @@\n-long\n+short'}],
  });
  github.addReview(pull, {
    by: 'tomas',
    state: 'COMMENTED',
    comments: [
      {path: 'wick.txt', line: 1, body: `\`\`\`suggestion\n${code}\n\`\`\``},
    ],
  });
  await app.signIn();
  await app.openTab('My pull requests');
  await app.text('Trim the wick').click();

  await expect(
    page.getByRole('link', {name: 'wick', exact: true}),
  ).toBeVisible();
  const box = page.getByRole('checkbox', {name: 'trim'});
  await box.click();
  await expect(box).toBeChecked();
  await expect(box).toBeEnabled();
  expect(pull.body).toBe(body.replace('[ ]', '[x]'));

  await page.getByRole('button', {name: /^Files changed/}).click();
  await app.button('Show 11 more lines').click();
  await expect(app.text('cut 60')).toBeVisible();
});
