import {expect, test} from '../support/browser';

test('a tick stays with its task when a colleague has added one above it', async ({
  app,
  detail,
  github,
  page,
}) => {
  const box = name => page.getByRole('checkbox', {name});
  const issue = github.addIssue('orbit/app', {
    title: 'Mend the gate',
    body: '- [ ] sand\n- [ ] paint',
    assignees: ['mira'],
  });
  await app.signIn();
  await detail.open(issue.title);
  await expect(box('paint')).toBeEnabled();

  github.edit(issue, {body: `- [ ] wash\n${issue.body}`});
  const reply = github.hold('updateIssue');
  await box('paint').click();
  await reply.arrived;
  await expect(box('wash')).toBeVisible();
  await expect(box('paint')).toBeDisabled();
  await expect(box('sand')).toBeEnabled();

  reply.release();
  await expect(box('paint')).toBeChecked();
  expect(issue.body).toBe('- [ ] wash\n- [ ] sand\n- [x] paint');
});
