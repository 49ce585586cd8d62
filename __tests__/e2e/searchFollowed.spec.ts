import {expect, test} from '../support/browser';

async function follow(app, titles) {
  await app.openTab('Projects');
  for (const title of titles) {
    await app.button(`Follow ${title}`).tap();
  }
  await app.openTab('Followed');
}

test('Followed finds the items of two projects, each tagged with its own', async ({
  app,
  find,
  items,
}) => {
  await app.signIn();
  await follow(app, ['Side projects', 'Orbit 2.0']);
  await expect(items.section('Todo')).toBeVisible();

  await find.filterBy('Status', 'Doing');
  await find.expectRows('Side projects', 'Orbit 2.0', 'Orbit 2.0', 'Orbit 2.0');
  await items.arrange('Group by', 'Project');
  await find.saveView('Under way');

  await app.relaunch();
  await app.button('Saved Views').tap();
  await expect(find.row('Under way')).toContainText('Followed');
  await find.row('Under way').tap();
  await expect(app.button('Side projects, 1 item')).toBeVisible();
  await expect(app.button('Orbit 2.0, 3 items')).toBeVisible();
});

test('ten projects are searched, grouped and saved as a view offline', async ({
  app,
  find,
  github,
  items,
}) => {
  const titles = Array.from({length: 10}, (_, index) => `Team ${index}`);
  titles.forEach((title, index) => {
    github.addLargeProject(19, {title, seed: index + 1});
    github.addDraft(
      title,
      {title: `Zürich offsite ${index}`},
      {Priority: index < 3 ? 'High' : 'Low', Estimate: 20 - index},
    );
  });
  const expectAllItems = async () => {
    await app.button('Filter').tap();
    await expect(app.text('200 of 200 items match')).toBeVisible();
  };
  await app.signIn();
  await follow(app, titles);
  await expectAllItems();

  await app.goOffline();
  await app.relaunch();
  await app.openTab('Followed');
  await expectAllItems();
  await find.chip('Draft').tap();
  await app.button('Apply').tap();
  await find.search('zurich offs priority:high');
  await items.arrange('Group by', 'Priority');
  await items.arrange('Sort by', 'Estimate');
  await find.saveView('Offsites');

  await app.relaunch();
  await app.button('Saved Views').tap();
  await find.row('Offsites').tap();
  await expect(app.button('High, 3 items')).toBeVisible();
  await find.expectRows('offsite 2', 'offsite 1', 'offsite 0');
});
