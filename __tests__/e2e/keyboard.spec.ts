import {expect, test} from '../support/browser';
import {ABOVE_KEYBOARD} from '../support/tour/keyboard';

test('suggestions are pinned above the keyboard, under the field that they are for', async ({
  app,
  github,
  page,
}) => {
  const issue = github.issue('orbit/app#429');
  github.edit(issue, {assignees: ['mira'], body: 'Ask'});
  await app.signIn();
  await app.text(issue.title).click();
  await app.button('Edit').click();
  const description = page.getByLabel('Description', {exact: true});
  const suggestions = page.getByRole('toolbar', {name: 'Suggestions'});

  for (const viewport of ABOVE_KEYBOARD) {
    await description.fill('Ask @rav');
    await page.setViewportSize(viewport);
    await expect(async () => {
      const {y, height} = await suggestions.boundingBox();
      expect(y + height).toBe(viewport.height);
    }).toPass();
    await expect(description).toBeInViewport({ratio: 0.99});
    await suggestions.getByRole('button', {name: /^@ravi/}).click();
    await expect(description).toHaveValue('Ask @ravi ');
  }

  await description.fill('Ask @');
  await expect(suggestions).toBeVisible();
  await page.getByLabel('Title', {exact: true}).focus();
  await expect(suggestions).toBeHidden();
});
