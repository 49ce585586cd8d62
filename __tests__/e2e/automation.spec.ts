import {startPreviewService} from '../../dev/service/previewService';
import {expect, freshTest} from '../support/browser';
import {test as withStandIn} from '../support/browser/service';

const withRealService = freshTest.extend({
  serviceUrl: async ({github}, provide) => {
    const service = await startPreviewService(github.url, github.now);
    await provide(service.url);
    await service.stop();
  },
});

async function openFromSettings(app, row) {
  await app.button('Settings').click();
  await app.button(new RegExp(`^${row}`)).click();
}

withRealService(
  'after subscribing and connecting, a merge moves the item while the app is closed',
  async ({app, page, github}) => {
    await app.signIn();
    await openFromSettings(app, 'Automation');
    await expect(app.heading('What the service will hold')).toBeVisible();
    await app.expectAccessible();

    await app.button('Connect').click();
    await expect(app.text('$2.99 a month')).toBeVisible();
    await app.expectAccessible();
    await app.button('Subscribe').click();
    await app.button('Continue').click();

    const opened = page.context().waitForEvent('page');
    await app.button('Connect').click();
    const browser = await opened;
    await browser.getByRole('button', {name: 'Authorize'}).click();
    await expect(browser.getByText('Automation is connected')).toBeVisible();

    await app.button(/^Add project/).click();
    await expect(page.getByRole('dialog')).toContainText('Side projects');
    await expect(page.getByRole('dialog')).not.toContainText('Orbit 2.0');
    await app.text('Side projects').click();
    await app.button(/^Use suggestions/).click();
    await app.button('Merged: Done').click();
    await page.getByRole('dialog').getByText('Ready to ship').click();
    await expect(app.button('Merged: Ready to ship')).toBeVisible();
    await page.goto('about:blank');

    const [item] = github.issue('mira/trailhead#7').items;
    const status = () => github.fieldValue(item, 'Status');
    await browser.goto(`${github.url}/pulls`);
    const pull = browser
      .getByRole('region')
      .filter({hasText: 'Write tracks as GPX 1.1'});
    await pull.getByRole('button', {name: 'Ready for review'}).click();
    await pull.getByRole('button', {name: 'Merge'}).click();
    // GitHub's own workflow gets there first.
    await expect.poll(status).toBe('Done');
    github.advance(30_000);
    await expect.poll(status).toBe('Ready to ship');

    await app.open();
    await openFromSettings(app, 'Automation');
    await expect(app.text(/Moved to Ready to ship/)).toBeVisible();
    await expect(app.text('None yet')).toHaveCount(0);
    await app.expectAccessible();

    await app.button('Disconnect').click();
    await page
      .getByRole('alertdialog')
      .or(page.getByRole('dialog'))
      .getByRole('button', {name: 'Disconnect'})
      .click();
    await expect(app.button('Connect')).toBeVisible();
    expect(github.tokens({app: 'automation'})).toEqual([]);
  },
);

withStandIn(
  'a store that hangs can be cancelled, and one that refuses says so',
  async ({app, service}) => {
    await app.signIn({search: '?store=hang'});
    await openFromSettings(app, 'Subscription');
    await app.button('Subscribe').click();
    await expect(app.text('Waiting for the store…')).toBeVisible();
    await app.button('Cancel').click();
    await expect(app.button('Subscribe')).toBeEnabled();

    await app.open('?store=fail');
    await openFromSettings(app, 'Subscription');
    await app.button('Subscribe').click();
    await expect(app.text('The store declined the request.')).toBeVisible();
    expect(service.calls).toEqual(['getEntitlement', 'getEntitlement']);
  },
);

withStandIn(
  'a rule whose status was deleted is flagged until it is mended, online',
  async ({app, page, github, service}) => {
    const trigger = {
      projectId: github.project('Side projects').id,
      event: 'opened',
    };
    Object.assign(service.link, {
      connected: true,
      entitlement: {automation: true},
      rules: [{...trigger, statusOptionId: 'parked'}],
      problems: [{...trigger, kind: 'option_deleted'}],
    });
    await app.signIn();
    await openFromSettings(app, 'Automation');
    await expect(app.text(/Already use it on another device/)).toBeVisible();
    await expect(app.text('Not connected')).toHaveCount(0);
    await app.button('Connect').click();
    await expect(app.text('Needs attention')).toBeVisible();
    await expect(app.button('Opened: Status deleted')).toBeEnabled();

    await app.goOffline();
    await expect(app.button('Opened: Status deleted')).toBeDisabled();
    await expect(app.button('Disconnect')).toBeDisabled();
    await app.goOnline();

    await app.button('Opened: Status deleted').click();
    service.link.problems = [];
    await page.getByRole('dialog').getByText('Suggested').click();
    await expect(app.button('Opened: Doing')).toBeVisible();
    await expect(app.text('Needs attention')).toHaveCount(0);

    await app.button('Remove Side projects').click();
    await app.button('Remove').click();
    await expect(app.text('Side projects')).toHaveCount(0);
    expect(service.link.rules).toEqual([]);
  },
);
