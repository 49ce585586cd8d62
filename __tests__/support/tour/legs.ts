import {expect} from '@playwright/test';
import {DAY, toDay} from '../../../dev/github/world/time';
import {
  ARABIC_TITLE,
  LONG_TITLE,
  PROJECT,
  STATUS,
  UNBROKEN_TITLE,
} from './awkwardNames';

const GRAPHQL = '/api/graphql';

/**
 * Between them, these legs call `stop` at each screen and kind of sheet.
 * Each text field that shows at a stop is also tried above a keyboard.
 */
export const LEGS = {
  async 'signing in and the tabs'({app, github, page, stop, tap}) {
    await app.open();
    await stop('Welcome', 'Sign in');
    await tap('Use a token');
    await stop('Token', 'Create a token');
    await tap('Cancel');
    await tap('Sign in');
    await stop('Code', 'Open verification page');
    github.expireDevice();
    await stop('Expired code', 'Code expired');
    await tap('Retry');
    await app.approve();
    await stop('My Work', LONG_TITLE);
    await tap(/^Search$/);
    await page.getByRole('textbox').fill('e');
    await stop('Search', 'Search GitHub');
    await tap(/^Back$/);
    await app.openTab('Followed');
    await stop('Followed, empty', 'Browse projects');
    await app.openTab('Projects');
    await tap(`Follow ${PROJECT}`);
    await stop('Projects');
    await app.openTab('Followed');
    await stop('Followed', STATUS);
  },

  async 'waiting, failing and offline'({app, github, stop, tap}) {
    await app.signIn();
    await app.openProject(PROJECT);
    await expect(app.text('3 items · Updated')).toBeVisible();
    github.fail(GRAPHQL, {status: 500}, {times: Infinity});
    await app.refresh();
    await stop('Failed refresh', 'Retry');
    await tap('Back');
    await tap('Orbit 2.0');
    await stop('Failed load', 'Retry');
    github.clearFaults();
    await tap('Back');
    const held = [1, 2, 3].map(() => github.hold(GRAPHQL));
    await tap('Side projects');
    await stop('Loading');
    held.forEach(reply => reply.release());
    await tap('Back');
    await app.goOffline();
    await tap('Reading list');
    await stop('Offline, nothing saved', 'no saved data');
    await app.openTab('My Work');
    await tap(LONG_TITLE);
    await stop('Offline item');
  },

  async 'the roadmap'({app, page, stop, tap, peek}) {
    await app.signIn();
    await app.openProject('Roadmap');
    await app.openTab('Roadmap');
    await stop('Roadmap', 'Tablet split view');
    await peek('Group and sort');
    await page.getByTestId('bar').first().press('Enter');
    await stop('Dates');
    await tap(/^Shift by/);
    await stop('Shift by', 'Preview');
  },

  async 'finding items'({app, page, stop, tap, peek}) {
    await app.signIn();
    await app.openProject(PROJECT);
    await stop('Project View', LONG_TITLE);
    await peek('Group and sort');
    await app.openTab('Table');
    await stop('Table', LONG_TITLE);
    await app.openTab('List');
    await tap('Filter');
    await tap(/^Label/);
    await page.getByRole('checkbox', {name: /^needs a decision/}).click();
    await stop('Label picker');
    await tap('Apply');
    await stop('Filter');
    await tap('Apply');
    await tap('Save view');
    await page.getByLabel('Name', {exact: true}).fill(LONG_TITLE.slice(0, 40));
    await stop('Save view');
    await tap(/^Save$/);
    await expect(app.sheet('Save view')).toBeHidden();
    await stop('Filtered');
    await page.getByPlaceholder('Search items').fill('colour:red label:');
    await stop('Search');
    await tap(/^Back$/);
    await tap('Saved Views');
    await stop('Saved Views');
    await peek(/^Actions for/);
  },

  async 'moving and adding items'({app, page, stop, tap, peek}) {
    await app.signIn();
    await app.openProject(PROJECT);
    await page.getByRole('button', {name: ARABIC_TITLE}).hover();
    await page.mouse.down();
    await expect(app.heading('Move to…')).toBeVisible();
    await page.mouse.up();
    await stop('Move to');
    await tap(/^Close$/);
    await tap(/^Select$/);
    await page.getByRole('checkbox', {name: ARABIC_TITLE}).click();
    await stop('Select mode');
    await peek('Set status…');
    await peek('Archive (1)');
    await tap(/^(Close|Cancel|Done|Stop)/);
    await tap(/^Quick add to/);
    await stop('Quick add', 'New draft in');
    await tap('Close quick add');
    await tap(/^Add$/);
    await stop('Add');
    await tap('Add existing');
    await page.getByRole('textbox').fill('the');
    await stop('Add Existing', LONG_TITLE);
    await tap(/^(Back|Close)$/);
    await tap(/^Add$/);
    await tap('New issue');
    await page.getByLabel('Title', {exact: true}).fill(LONG_TITLE.repeat(2));
    await stop('Editor');
  },

  async filing({app, page, stop, tap}) {
    await app.signIn();
    await app.openProject(PROJECT);
    await tap(/^Add$/);
    await tap('New issue');
    await tap(/^Repository/);
    await page.getByRole('radio', {name: 'orbit/api'}).click();
    await tap('All properties');
    await stop('Editor with properties', 'Blank issue');
    await tap(/^Template/);
    await stop('Templates', 'Service status');
    await tap('Bug report');
    await stop('Issue form', 'Before you file');
  },

  async planning({app, github, stop, tap, peek}) {
    const project = github.project(PROJECT);
    const [sprint, points] = [`${STATUS} 2`, `Points ${UNBROKEN_TITLE}`];
    const iterations = [1, 2, 3].map(count => ({
      title: `${STATUS} ${count}`,
      startDate: toDay(Date.now() + (count * 14 - 33) * DAY),
    }));
    github.addField(project, {name: 'Sprint', type: 'ITERATION', iterations});
    github.addField(project, {name: points, type: 'NUMBER'});
    project.items.forEach((item, index) => {
      github.setValue(item, 'Sprint', index > 0 ? sprint : `${STATUS} 1`);
      github.setValue(item, points, index < 2 ? 12345.67 : null);
    });
    await app.signIn();
    await app.openProject(PROJECT);
    await tap('Overview');
    await stop('Overview', LONG_TITLE);
    await tap(sprint);
    await stop('Sprint', 'Load against capacity');
    await peek('Add items');
    await peek('Close sprint');
    await tap(/^maximiliana/);
    await tap(/^Capacity/);
    await stop('Capacity', 'Only in');
  },

  async 'stand-up and updates'({app, github, stop, tap, peek}) {
    const body = `${LONG_TITLE}\n\n- ${UNBROKEN_TITLE}`;
    github.addStatusUpdate(PROJECT, {
      status: 'AT_RISK',
      body,
      targetDate: '2040-12-31',
    });
    github
      .project(PROJECT)
      .items.forEach(item => github.setValue(item, 'Status', STATUS));
    await app.signIn();
    await app.openProject(PROJECT);
    await tap('Overview');
    await tap('Stand-up');
    await stop('Stand-up', /^Since/);
    await peek(/^Share$/);
    await peek(/^Since/);
    await tap(/^Back$/);
    await tap('Status updates');
    await stop('Status updates', UNBROKEN_TITLE);
    await tap('New update');
    await stop('New update', 'Drafted from');
  },

  async 'triage and set-up'({app, github, page, stop, tap, peek}) {
    const [first, second, third] = github.project(PROJECT).items;
    [first, second].forEach(item => github.setValue(item, 'Status', null));
    github.setArchived(third);
    await app.signIn();
    await app.openProject(PROJECT);
    await tap('Overview');
    await tap('Triage');
    await stop('Triage', UNBROKEN_TITLE);
    await tap(/^Close$/);
    await tap('Archived items');
    await stop('Archived items', UNBROKEN_TITLE);
    await tap(/^Back$/);
    await tap('Project settings');
    await stop('Project settings', LONG_TITLE);
    for (const name of [/^Title/, /^Status/, 'Add sprint', 'Make a copy']) {
      await peek(name);
    }
    await tap('Add field');
    await page.getByRole('checkbox', {name: 'Single select'}).click();
    await tap('Add option');
    await stop('Add field');
  },

  async 'an issue'({app, stop, tap, peek, scrollTo}) {
    await app.signIn();
    await tap(ARABIC_TITLE);
    await stop('Item Detail', STATUS);
    await peek('More actions');
    await peek(/^Assignees,/);
    await tap('All properties');
    await peek(/^Milestone,/);
    await peek(/^Date promised/);
    await peek(/^Actions in/);
    await stop('Properties');
    await scrollTo('Link an issue');
    await peek('Link an issue');
    await scrollTo('Add sub-issue');
    await tap('Add sub-issue');
    await stop('New sub-issue', 'New sub-issue');
    await tap('Stop adding sub-issues');
    await scrollTo('Actions for mira’s comment');
    await stop('Conversation');
    await scrollTo('Actions for mira’s comment');
    await peek('Actions for mira’s comment');
    await scrollTo('Actions for mira’s comment');
    await tap('Actions for mira’s comment');
    await tap(/^Edit/);
    await stop('Edit comment', 'Edit comment');
  },

  async 'a pull request'({app, stop, tap, peek}) {
    await app.signIn();
    await app.openTab('Review requests');
    await tap(UNBROKEN_TITLE);
    await stop('Pull request', 'Files changed');
    await peek(/^Checks/);
    await peek(/^Reviewers/);
    await peek('Merge options');
    await tap(/^Files changed/);
    await stop('Files', 'class');
    await peek('Review changes');
  },

  async 'settings and automation'({app, github, service, stop, tap, peek}) {
    await app.signIn();
    await tap('Settings');
    await stop('Settings');
    await peek('Sign out');
    await tap('Privacy policy');
    await stop('Privacy policy', 'What leaves this device');
    await tap(/^Back$/);
    await tap('Licences');
    await stop('Licences', 'axios');
    await peek(/^@babel\/runtime/);
    await tap(/^Back$/);
    await tap(/^Automation/);
    await stop('Automation');
    await tap(/^Connect$/);
    await stop('Paywall', '$2.99');
    await tap('Privacy policy');
    await expect(app.heading('Privacy policy')).toBeVisible();
    await tap(/^Back$/);
    await tap(/^Subscribe$/);
    await tap('Continue');
    const rule = {
      projectId: github.project('Side projects').id,
      event: 'opened',
    };
    Object.assign(service.link, {
      connected: true,
      rules: [{...rule, statusOptionId: 'deleted'}],
      problems: [{...rule, kind: 'option_deleted'}],
    });
    await app.relaunch();
    await tap('Settings');
    await tap(/^Automation/);
    await stop('Rules', 'Status deleted');
    await peek('Opened: Status deleted');
  },
};
