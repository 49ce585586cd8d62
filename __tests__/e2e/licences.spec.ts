import {expect, test} from '../support/browser';

test('Settings leads to each licence, with its holder and terms, also offline', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.goOffline();
  await app.button('Settings').click();
  await app.button('Licences').click();
  await expect(app.heading('Licences')).toBeVisible();
  await app.expectAccessible();

  await app.button(/^@babel\/runtime/).click();
  const sheet = page.getByRole('dialog', {name: '@babel/runtime'});
  await expect(sheet).toContainText('Sebastian McKenzie');
  await expect(sheet).toContainText('Permission is hereby granted');
});
