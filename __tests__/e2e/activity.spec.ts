import {expect, test} from '../support/browser';

test('edits join the activity among the comments, references open, and reactions come and go', async ({
  app,
  detail,
  github,
  page,
}) => {
  const issue = github.earlier(7_200_000, () => {
    const made = github.addIssue('orbit/app', {
      title: 'Oil the hinge',
      assignees: ['mira'],
    });
    github.addItem('Orbit 2.0', made, {Status: 'Todo'}, 'ravi');
    return made;
  });
  const comment = github.earlier(3_600_000, () =>
    github.addComment(issue, 'It squeaks.', 'jonas'),
  );
  github.addReaction(comment, 'EYES', 'lena');
  const reaction = name => page.getByRole('checkbox', {name, exact: true});
  const event = text => page.getByTestId('event').filter({hasText: text});
  await app.signIn();
  await detail.open(issue.title);

  await reaction('Eyes, 1').click();
  await expect(reaction('Eyes, 2')).toBeChecked();
  expect(comment.reactions.map(({user}) => user.login)).toEqual([
    'lena',
    'mira',
  ]);
  await app.button('React').click();
  await reaction('Rocket').click();
  await expect(reaction('Rocket, 1')).toBeChecked();
  expect(issue.reactions.map(({content}) => content)).toEqual(['ROCKET']);
  await reaction('Rocket, 1').click();
  await expect.poll(() => issue.reactions.length).toBe(0);

  await detail.choose('Status', 'Doing');
  await expect(event('from Todo to Doing')).toBeVisible();
  github.advance(1_000);
  await detail.toggle('Labels', 'bug', 'docs');
  await detail.toggle('Assignees', 'mira');
  await expect
    .poll(() =>
      detail.textsFromTop(
        page.getByTestId('event').or(page.getByRole('article')),
      ),
    )
    .toEqual(
      [
        'ravi moved this to Todo',
        'It squeaks.',
        'mira moved this from Todo to Doing',
        'mira added the labels bug and docs',
        'mira unassigned themselves',
      ].map(text => expect.stringContaining(text)),
    );
  await app.expectAccessible();

  github.addPullRequest('orbit/api', {title: 'Buy oil', closes: [issue]});
  await app.refresh();
  await page
    .getByRole('link', {name: /mentioned this in orbit\/api#\d+ Buy oil/})
    .click();
  await expect(app.heading('Buy oil')).toBeVisible();
  await detail.scrollTo(event('mira pushed 1 commit'));
});
