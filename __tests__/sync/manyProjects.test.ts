import {DAY, HOUR, MINUTE, SECOND} from '../../dev/github/world/time';
import {watchRow} from '../../src/stores/resource';
import {expectSameAsGitHub} from '../faults/simulation/checks';
import {projectsScreen} from '../faults/simulation/screens';
import {setStage} from '../faults/simulation/stage';
import {finish, pass} from '../faults/simulation/time';
import {load, open, openProjects, pointsSpent, stateOf} from './fixtures';

describe('among twelve projects', () => {
  async function opened(settings) {
    const stage = await setStage(settings);
    const projects = Array.from({length: 12}, (_, seed) =>
      stage.github.addLargeProject(12, {seed}),
    );
    await openProjects(stage, ...projects);
    watchRow(stage.phone.account, stage.phone.entries()[0].item);
    stage.github.requests.length = 0;
    return {...stage, projects};
  }

  const moveOneInEach = ({github, projects}) =>
    projects.forEach(({items}) => github.setValue(items[3], 'Estimate', 21));

  test('an edit in each is read in shared requests, and only the one in view is swept', async () => {
    const stage = await opened();
    moveOneInEach(stage);

    await pass(2 * MINUTE);

    expectSameAsGitHub(stage);
    expect(stage.github.requestsFor('Sweep')).toHaveLength(1);
    expect(pointsSpent(stage)).toBeLessThanOrEqual(7);
  });

  test.each([
    ['during', 0],
    ['just after', 10 * SECOND],
  ])(
    'one that is opened %s their refresh shows an order that a later edit hid',
    async (_, wait) => {
      const stage = await opened({paced: true});
      const {github, phone, projects} = stage;
      const {screen} = phone;
      const {items} = projects[6];
      moveOneInEach(stage);
      await pass(2 * MINUTE);
      phone.show(screen, {loads: []});
      github.moveItem(items.at(-1), null);
      await pass(MINUTE);
      github.setValue(items[2], 'Estimate', 34);
      await pass(MINUTE);
      phone.show(screen);
      await pass(100 + wait);

      phone.show(screen, projectsScreen([projects[6]]));
      await pass(10 * SECOND);

      expect(phone.entries().map(({item}) => item.id)).toEqual(
        projects[6].items.map(({id}) => id),
      );
    },
  );

  describe.each([
    ['an item', () => ({loads: []})],
    ['one of them', ({projects}) => projectsScreen([projects[0]])],
  ])('left for %s', (_, nextScreen) => {
    const leave = stage =>
      stage.phone.show(stage.phone.screen, nextScreen(stage));
    const readInFull = ({github, projects}) =>
      ['Sweep', 'ItemsPage']
        .flatMap(operation => github.requestsFor(operation))
        .filter(({variables}) => variables.id !== projects[0].id);

    test.each([
      ['minutes', MINUTE],
      ['a day', 25 * HOUR],
    ])(
      'while they refresh after %s, no more are read in full',
      async (__, away) => {
        const stage = await opened();
        const {github, phone} = stage;
        const {screen} = phone;
        moveOneInEach(stage);
        phone.show(screen, {loads: []});
        await jest.advanceTimersByTimeAsync(away);
        const reply = github.hold(({operation}) => operation === 'Probe');
        phone.show(screen);
        await finish(reply.arrived);

        leave(stage);
        reply.release();
        await pass(10 * SECOND);

        // A day's age is reason enough to list them.
        expect(readInFull(stage)).toHaveLength(away > HOUR ? 11 : 0);
      },
    );

    test('before their refresh begins, no more are swept', async () => {
      const stage = await opened();
      moveOneInEach(stage);
      await pass(MINUTE);

      stage.phone.show(stage.phone.screen);
      leave(stage);
      await pass(10 * SECOND);

      expect(stage.github.requestsFor('RecentChanges')).not.toEqual([]);
      expect(readInFull(stage)).toEqual([]);
    });
  });

  test.each([
    ['misses field values', {updatedFilterReads: 'content'}],
    ['doesn’t exist', {absentFromSchema: ['ProjectV2.items.query']}],
    ['lags by minutes', {listLag: 3 * MINUTE}],
  ])('edits arrive where GitHub’s filter %s', async (_, settings) => {
    const stage = await opened(settings);
    moveOneInEach(stage);
    await pass(10 * SECOND);
    for (const {items} of stage.projects) {
      stage.github.edit(items[5].content, {title: 'A later change'});
    }

    await pass(2 * MINUTE + (settings.listLag ?? 0));

    expectSameAsGitHub(stage);
  });

  test.each([
    ['a removal', (github, {items}) => github.removeItem(items[1])],
    ['an archiving', (github, {items}) => github.setArchived(items[1])],
    [
      'an addition',
      (github, project) => github.addDraft(project, {title: 'New'}),
    ],
    [
      'a removal with an addition',
      (github, project) => {
        github.removeItem(project.items[1]);
        github.addDraft(project, {title: 'New'});
      },
    ],
    [
      'a renamed option',
      (github, project) =>
        (github.field(project, 'Status').options[0].name = 'Later'),
    ],
  ])(
    '%s out of sight arrives, though a later edit hides it',
    async (_, change) => {
      const stage = await opened();
      change(stage.github, stage.projects[7]);
      await pass(10 * SECOND);
      moveOneInEach(stage);

      await pass(2 * MINUTE);

      expectSameAsGitHub(stage);
    },
  );

  test('a new order arrives at once, or on coming into view if a later edit hides it', async () => {
    const stage = await opened();
    const {github, phone, projects} = stage;
    const reorder = ({items}) => github.moveItem(items.at(-1), null);
    reorder(projects[6]);
    await pass(2 * MINUTE);
    expectSameAsGitHub(stage);

    reorder(projects[7]);
    moveOneInEach(stage);
    await pass(10 * MINUTE);
    watchRow(phone.account, {projectId: projects[7].id});
    await pass(2 * MINUTE);

    expectSameAsGitHub(stage);
  });

  describe('changed moments before a refresh', () => {
    async function refreshed(change, reason, settings) {
      const stage = await opened(settings);
      moveOneInEach(stage);
      await pass(10 * MINUTE);
      stage.github.requests.length = 0;
      change(stage);
      await pass(2 * SECOND);
      await load(stage, reason);
      return stage;
    }
    const reorder = ({github, projects}) =>
      github.moveItem(projects[6].items.at(-1), null);

    test('none out of sight is swept for an edit that the lists don’t show yet', async () => {
      const stage = await refreshed(
        ({github, projects}) =>
          projects
            .slice(1)
            .forEach(({items}) => github.setValue(items[4], 'Estimate', 34)),
        'background',
        {listLag: 8 * SECOND},
      );
      await pass(2 * MINUTE);

      expectSameAsGitHub(stage);
      expect(stage.github.requestsFor('Sweep')).toEqual([]);
    });

    test('a new order arrives with the next one', async () => {
      const stage = await refreshed(reorder, 'background');
      await pass(2 * MINUTE);
      expectSameAsGitHub(stage);
    });

    test('a new order arrives at once on a pull', async () => {
      expectSameAsGitHub(await refreshed(reorder, 'pull'));
    });
  });

  test.each([
    [3, 0],
    [8, 1],
  ])(
    'launched %i days after the filter found a field’s edit, a new title takes %i sweeps',
    async (days, count) => {
      const stage = await opened({tokenLifetime: 30 * DAY});
      const {github, phone, projects} = stage;
      const {screen} = phone;
      moveOneInEach(stage);
      await pass(2 * MINUTE);
      // The first of these launches finds those edits for the last time.
      for (const away of [3 * DAY, days * DAY]) {
        await finish(phone.account.cache.flushed());
        phone.kill();
        await jest.advanceTimersByTimeAsync(away);
        await phone.launch();
        await open(stage, screen);
      }
      github.requests.length = 0;

      github.edit(projects[7].items[5].content, {title: 'A later change'});
      await pass(2 * MINUTE);

      expectSameAsGitHub(stage);
      expect(github.requestsFor('Sweep')).toHaveLength(count);
    },
  );

  test('a sweep rereads the edits since the last one in one request', async () => {
    const stage = await opened();
    const {github, phone, projects} = stage;
    const long = github.addLargeProject(400);
    await openProjects(stage, ...projects, long);
    const edited = [50, 150, 250, 350].map(index => long.items[index]);
    edited.forEach(item => github.setValue(item, 'Estimate', 21));
    await pass(40 * MINUTE);
    github.requests.length = 0;

    phone.show(phone.screen, projectsScreen([long]));
    await pass(2 * MINUTE);

    expect(github.requestsFor('Hydrate')).toMatchObject([
      {variables: {ids: expect.arrayContaining(edited.map(({id}) => id))}},
    ]);
  });

  test.each([
    [1, 3],
    [3, 15],
  ])(
    'a shared request that meets %i bad gateways takes %i in all',
    async (times, count) => {
      const stage = await opened();
      moveOneInEach(stage);
      stage.github.fail('Probe', 'badGateway', {times});

      await load(stage, 'background');

      expectSameAsGitHub(stage);
      expect(stage.github.requestsFor('Probe')).toHaveLength(count);
    },
  );

  test.each([
    ['passes', 1, ({github}) => github.requestsFor('ProjectMeta').length === 0],
    ['lasts', 12, () => true],
  ])(
    'when a fault of the filter %s, edits arrive with %i sweeps',
    async (_, count, isFaulty) => {
      const stage = await opened();
      moveOneInEach(stage);
      stage.github.fail(
        ({operation}) => operation === 'RecentChanges' && isFaulty(stage),
        'badGateway',
        {times: Infinity},
      );

      await pass(2 * MINUTE);

      expectSameAsGitHub(stage);
      expect(stage.github.requestsFor('Sweep')).toHaveLength(count);
    },
  );

  test('one that is out of reach fails alone', async () => {
    const stage = await opened();
    const [gone] = stage.projects.splice(4, 1);
    stage.github.deleteProject(gone);

    await load(stage, 'background');

    expect(stateOf(stage, gone).failure.kind).toBe('notFound');
    expect(stage.projects.filter(one => stateOf(stage, one).failure)).toEqual(
      [],
    );
  });
});

describe('when twelve long projects are due for a sweep', () => {
  const PAGES = 4;

  async function sweeping() {
    const stage = await setStage();
    const {github, phone} = stage;
    const projects = Array.from({length: 12}, (_, seed) =>
      github.addLargeProject(PAGES * 100, {seed}),
    );
    await openProjects(stage, ...projects);
    const {screen} = phone;
    phone.show(screen, {loads: []});
    await jest.advanceTimersByTimeAsync(7 * HOUR);
    github.settings.paced = true;
    github.requests.length = 0;
    phone.show(screen);
    return {...stage, projects};
  }

  test('a gap in the signal repeats only a few', async () => {
    const {github, phone} = await sweeping();
    await pass(7 * SECOND);

    phone.setOnline(false);
    await pass(SECOND);
    phone.setOnline(true);
    await pass(MINUTE);

    const {length} = github.requestsFor('Sweep');
    expect(length).toBeGreaterThan(12 * PAGES);
    expect(length).toBeLessThanOrEqual(15 * PAGES);
  });

  test('one that is opened goes ahead of the others', async () => {
    const stage = await sweeping();
    const {github, phone, projects} = stage;
    const last = projects.at(-1);
    github.removeItem(last.items[200]);
    await pass(2 * SECOND);

    phone.show(phone.screen, projectsScreen([last]));
    await pass(4 * SECOND);

    expectSameAsGitHub(stage);
  });
});
