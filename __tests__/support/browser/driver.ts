import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {endTouchSession} from './touchSession';

/** What a person does to the app as a whole, rather than on one screen. */
export function driveApp(page, github, url) {
  const context = page.context();
  const ownFiles = address =>
    address.origin === url && !address.pathname.startsWith('/login/');
  const cacheIdle = () =>
    expect(page.locator('[data-database-busy]')).toHaveCount(0, {
      timeout: 180_000,
    });

  const app = {
    url,

    button: name => page.getByRole('button', {name, exact: true}),
    heading: name => page.getByRole('heading', {name, exact: true}),
    sheet: name => page.getByRole('dialog', {name, exact: true}),
    /** Covered screens stay in the page, so plain text is matched where it shows. */
    text: text => page.getByText(text).filter({visible: true}),
    toast: text => page.getByRole('log').getByText(text),

    open: (search = '') => page.goto(`${url}/${search}`),

    /** Runs the real sign-in. `approval` may name another login, or fewer scopes. */
    async signIn({search = '', ...approval} = {}) {
      await app.open(search);
      await app.button('Sign in').click();
      await app.approve(approval);
    },

    /** `leadsTo` is the heading that shows next. */
    async approve({leadsTo = 'My Work', ...approval} = {}) {
      github.approveDevice(
        await page.getByTestId('user-code').innerText(),
        approval,
      );
      await expect(app.heading(leadsTo)).toBeVisible();
    },

    /** Quits once the cache is written, and starts again. `page.reload()` is a kill. */
    async relaunchInPlace() {
      await cacheIdle();
      await endTouchSession(page);
      await page.reload();
    },

    /** The same, and goes to My Work from wherever the app opens. */
    async relaunch() {
      await app.relaunchInPlace();
      await app.openTab('My Work');
    },

    openTab: name => page.getByRole('tab', {name, exact: true}).click(),

    /** A tap on the Projects tab shows its open project, and a second one the list. */
    async listProjects() {
      await app.openTab('Projects');
      if (!(await app.heading('Projects').isVisible())) {
        await app.openTab('Projects');
      }
    },

    async openProject(title) {
      await app.listProjects();
      await page
        .getByRole('button')
        .filter({has: page.getByText(title, {exact: true})})
        .click();
      await expect(app.heading(title)).toBeVisible();
    },

    /** Waits until the app has asked GitHub nothing for a second. */
    whenIdle: () =>
      expect
        .poll(() => Date.now() - github.requests.at(-1).startedAt)
        .toBeGreaterThan(1_000),

    refresh: () =>
      page.getByRole('button', {name: /Updated .*(ago|now)$/}).click(),

    /** An installed app starts without a network, so its own files stay in reach. */
    async goOffline() {
      // SQLite may still be fetching its engine.
      await cacheIdle();
      await context.route(ownFiles, async route =>
        route.fulfill({response: await route.fetch()}),
      );
      await context.setOffline(true);
    },

    async goOnline() {
      await context.setOffline(false);
      await context.unroute(ownFiles);
    },

    async expectAccessible() {
      const {violations} = await new AxeBuilder({page}).analyze();
      const serious = violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
      expect(serious).toEqual([]);
    },
  };
  return app;
}
