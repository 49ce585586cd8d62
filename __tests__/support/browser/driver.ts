import {expect} from '@playwright/test';
import {expectAccessible} from './accessibility';
import {driveLaunches, sessionOn, storageIdle} from './launching';
import {pressedOnceDrawn, whenDrawn} from './drawing';

/** What a person does to the app as a whole, rather than on one screen. */
export function driveApp(page, github, url, sharesPage) {
  const context = page.context();
  const ownFiles = address =>
    address.origin === url && !address.pathname.startsWith('/login/');
  const launches = driveLaunches(page, url, sharesPage);

  const age = page.getByRole('button', {name: /Updated .*(ago|now)$/});
  const app = {
    url,

    button: name =>
      pressedOnceDrawn(page.getByRole('button', {name, exact: true})),
    heading: name => page.getByRole('heading', {name, exact: true}),
    sheet: name => page.getByRole('dialog', {name, exact: true}),
    /** Covered screens stay in the page, so plain text is matched where it shows. */
    text: text => page.getByText(text).filter({visible: true}),
    toast: text => page.getByRole('log').getByText(text),

    open: launches.open,

    /** Launches with a stored session. `approval` may name another login, or fewer scopes. */
    async signIn({search = '', ...approval} = {}) {
      await launches.openWith(sessionOn(github, approval), search);
      await expect(app.heading('My Work')).toBeVisible();
    },

    async signInByCode() {
      await app.open();
      await app.button('Sign in').click();
      await app.approve();
    },

    /** `leadsTo` is the heading that shows next. */
    async approve({leadsTo = 'My Work', ...approval} = {}) {
      github.approveDevice(
        await page.getByTestId('user-code').innerText(),
        approval,
      );
      await expect(app.heading(leadsTo)).toBeVisible();
    },

    /** Kills the app once it has nothing left to store, and launches it again. */
    relaunchInPlace: launches.relaunch,

    /** The same, and goes to My Work from wherever the app opens. */
    async relaunch() {
      await app.relaunchInPlace();
      await app.openTab('My Work');
    },

    resize: viewport =>
      page.setViewportSize(viewport).then(() => whenDrawn(page)),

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
        .poll(
          () => Date.now() - (github.requests.at(-1)?.startedAt ?? Infinity),
        )
        .toBeGreaterThan(1_000),

    refresh: () => age.click(),

    /** Without a pointer, which would end a drag. */
    refreshByItself: () => age.dispatchEvent('click'),

    /** An installed app starts without a network, so its own files stay in reach. */
    async goOffline() {
      // SQLite may still be fetching its engine.
      await storageIdle(page);
      await context.route(ownFiles, async route =>
        route.fulfill({response: await route.fetch()}),
      );
      await context.setOffline(true);
    },

    async goOnline() {
      await context.setOffline(false);
      await context.unroute(ownFiles);
    },

    expectAccessible: () => expectAccessible(page),
  };
  return app;
}
