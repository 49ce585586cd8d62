/** These reach the text fields that no other leg passes. */
export const FIELD_LEGS = {
  async 'replying and merging'({app, stop, tap, peek}) {
    await app.signIn();
    await app.openTab('My pull requests');
    await tap(/#433/);
    await tap('Squash and merge');
    await stop('Merge', 'Commit title');
    await tap(/^Close$/);
    await tap(/^Back$/);
    await app.openTab('Review requests');
    await tap('Paginate the audit log endpoint');
    await tap(/^Files changed/);
    await peek(/^Reply$/);
    await peek(/^Line 2, added/);
  },

  async 'typed values and new projects'({app, page, stop, tap, peek}) {
    await app.signIn();
    await app.listProjects();
    await peek('New project');
    await app.openProject('Orbit 2.0');
    await tap('Overview');
    await tap('Stand-up');
    await tap(/^Since/);
    await page.getByRole('radio', {name: 'Another time…'}).click();
    await stop('Another time', /^Time$/);
    await tap(/^Close$/);
    await tap(/^Back$/);
    await tap(/^Back$/);
    await page.getByTestId('item').first().click();
    await tap('All properties');
    await peek(/^Estimate,/);
    await peek(/^Notes,/);
  },
};
