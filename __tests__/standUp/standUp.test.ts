import {DAY, HOUR} from '../../dev/github/world/time';
import {today} from '../../src/domain/calendar';
import {measureOf} from '../../src/domain/planning/figures';
import {NO_HISTORY} from '../../src/domain/standUp/history';
import {changeCountOf, pagesOf} from '../../src/domain/standUp/pages';
import {concernText, standUpMarkdown} from '../../src/domain/standUp/wording';
import {projectSync} from '../../src/stores/projectItem/sync/projectSync';
import {loaderOf} from '../../src/stores/resource';
import {standUpHistory} from '../../src/stores/standUp/standUpHistory';
import {setStage} from '../faults/simulation/stage';
import {finish, pass} from '../faults/simulation/time';
import {inZone} from '../planning/fixtures';

async function setUp(projectSeed = {}) {
  const {github, phone, repository} = await setStage();
  const longAgo = action => github.earlier(10 * DAY, action);
  const project = longAgo(() =>
    github.addProject({
      title: 'Firing',
      owner: 'kiln',
      statuses: ['Todo', 'Doing', 'Review', 'Done'],
      ...projectSeed,
    }),
  );
  const since = Date.parse('2030-03-04T00:00Z');
  const load = (resource, key, reason) =>
    finish(loaderOf(phone.account, resource, key).load(reason));

  const facts = () => ({
    entries: phone.entries(),
    measure: measureOf(phone.records().projects.get(project.id)),
    today: today(),
  });

  async function pages() {
    phone.show({projects: [project], loads: [[projectSync, project.id]]});
    await load(projectSync, project.id, 'pull');
    const {data = NO_HISTORY} = await load(
      standUpHistory,
      {projectId: project.id, since},
      'changed',
    );
    return pagesOf(facts(), since, data);
  }

  return {
    github,
    phone,
    project,
    repository,
    since,
    pages,
    changeCount: () => changeCountOf(facts(), since),
    add: (title, seed = {}, values = {Status: 'Todo'}) =>
      longAgo(() =>
        github.addItem(
          project,
          github.addIssue(repository, {title, assignees: ['ravi'], ...seed}),
          values,
        ),
      ),
    move(item, status, hoursAgo, by, statusEvents = 'whole') {
      Object.assign(github.settings, {statusEvents});
      github.earlier(hoursAgo * HOUR, () =>
        github.setValue(item, 'Status', status, by),
      );
    },
    changes: async () =>
      (await pages())
        .flatMap(({topics}) => topics)
        .map(({content, section, change}) => [
          content.title,
          section,
          change.from,
          change.to,
          change.by,
        ]),
  };
}

test('shows what GitHub recorded of each change, and nothing in place of what it didn’t', async () => {
  const {github, project, add, move, changes, changeCount} = await setUp();
  const [whole, lost, halfLost, unplaced, shared, back, cleared, old] = [
    'Whole',
    'Lost',
    'Half lost',
    'Unplaced',
    'Shared',
    'Back',
    'Cleared',
    'Old',
  ].map(title => add(title));
  const elsewhere = github.addItem(
    github.addProject({title: 'Other', owner: 'kiln'}),
    shared.content,
  );
  move(whole, 'Doing', 20, 'ravi');
  move(whole, 'Done', 1, 'jonas');
  move(lost, 'Doing', 2, 'ravi', 'missing');
  move(halfLost, 'Doing', 20, 'ravi');
  move(halfLost, 'Review', 3, 'jonas', 'missing');
  move(unplaced, 'Doing', 4, 'jonas', 'withoutProject');
  move(elsewhere, 'Doing', 5, 'jonas');
  move(shared, 'Doing', 5, 'ravi', 'missing');
  move(back, 'Doing', 20, 'ravi');
  move(back, 'Todo', 6, 'mira');
  move(cleared, null, 7, 'mira');
  move(old, 'Done', 50, 'ravi');
  move(
    github.earlier(DAY, () => github.addDraft(project, {title: 'Draft'})),
    'Doing',
    8,
    'jonas',
  );

  expect(await changes()).toEqual([
    ['Whole', 'Finished', 'Todo', 'Done', 'jonas'],
    ['Lost', 'In progress', undefined, 'Doing', undefined],
    ['Half lost', 'In progress', 'Todo', 'Review', undefined],
    ['Unplaced', 'In progress', 'Todo', 'Doing', 'jonas'],
    ['Shared', 'In progress', undefined, 'Doing', undefined],
    ['Back', 'Moved', 'Doing', 'Todo', 'mira'],
    ['Cleared', 'Moved', 'Todo', 'No status', 'mira'],
    ['Draft', 'In progress', undefined, 'Doing', undefined],
  ]);
  // Overview reads no timelines, and a cleared status shows only there.
  expect(changeCount()).toBe(7);
});

test('Overview counts moves and closings, and no other edit', async () => {
  const {github, add, move, pages, changeCount} = await setUp({
    fields: [{name: 'Due', type: 'DATE'}],
  });
  move(add('Moved'), 'Doing', 1, 'ravi');
  github.close(add('Closed').content);
  github.setValue(add('Overdue'), 'Due', '2030-03-01');
  add('Untouched');
  expect((await pages())[0].topics).toHaveLength(3);
  expect(changeCount()).toBe(2);
});

test('names the open issues that block an item', async () => {
  const {github, repository, add, pages} = await setUp();
  const [near, far, third, closed] = [
    repository,
    github.addRepository('kiln/yard'),
    repository,
    repository,
  ].map(place => github.addIssue(place, {title: 'Clay'}));
  github.close(closed);
  add('One', {blockedBy: [closed, near]});
  add('Three', {blockedBy: [near, far, third]});
  const [{topics}] = await pages();
  expect(
    topics.map(({concerns}) => concernText(concerns[0], Date.now())),
  ).toEqual([
    `Blocked by #${near.number}`,
    `Blocked by #${third.number}, kiln/yard#${far.number} and 1 more`,
  ]);
});

test('without a Status field it reports closings, and dropped work isn’t finished', async () => {
  const {github, add, changes} = await setUp({statuses: null});
  const [fired, cracked] = ['Fired', 'Cracked'].map(it => add(it, {}, {}));
  github.earlier(HOUR, () => github.close(fired.content, {by: 'jonas'}));
  github.earlier(2 * HOUR, () =>
    github.close(cracked.content, {by: 'mira', reason: 'NOT_PLANNED'}),
  );
  expect(await changes()).toEqual([
    ['Fired', 'Finished', undefined, 'Closed', 'jonas'],
    ['Cracked', 'Moved', undefined, 'Closed as not planned', 'mira'],
  ]);
});

test('reads a timeline once for each change, and has it offline after a relaunch', async () => {
  const {github, phone, add, move, changes} = await setUp();
  const [first, second] = [add('First'), add('Second')];
  move(first, 'Doing', 2, 'ravi');
  await changes();
  move(second, 'Doing', 0, 'jonas');
  const online = await changes();
  expect(
    github.requestsFor('StandUpTimelines').map(({variables}) => variables.ids),
  ).toEqual([[first.content.id], [second.content.id]]);

  await pass(5_000);
  phone.setOnline(false);
  await finish(phone.relaunch());
  expect(await changes()).toEqual(online);
});

test('a server without status events still gives what moved', async () => {
  const {github, add, move, changes} = await setUp();
  github.settings.absentFromSchema = ['ProjectV2ItemStatusChangedEvent'];
  move(add('Glaze'), 'Doing', 1, 'ravi');
  expect(await changes()).toEqual([
    ['Glaze', 'In progress', undefined, 'Doing', undefined],
  ]);
  expect(github.requestsFor('StandUpTimelines').at(-1).body).not.toContain(
    'timelineItems',
  );
});

test('past a hundred pull requests, an older one that needs a review is still listed', async () => {
  const {github, project, repository, pages} = await setUp();
  for (let age = 101; age > 0; age--) {
    const seed = {
      title: `Door ${age}`,
      assignees: ['ravi'],
      reviewers: ['jonas'],
    };
    github.earlier(age * HOUR, () =>
      github.addItem(project, github.addPullRequest(repository, seed)),
    );
  }
  const [{topics}] = await pages();
  const unread = topics.filter(
    ({concerns}) => concerns[0].reviewers.length === 0,
  );
  expect(topics).toHaveLength(101);
  expect(unread.map(({content}) => content.title)).toEqual(['Door 101']);
});

test('is shared as Markdown, a page a person', async () => {
  const {github, phone, project, repository, since, add, move, pages} =
    await setUp({fields: [{name: 'Due', type: 'DATE'}]});
  const glaze = add('Ask @jonas about *glaze*');
  const kiln = add(
    'Mend the kiln',
    {blockedBy: [glaze.content]},
    {Due: '2030-03-01'},
  );
  move(glaze, 'Doing', 1, 'mira');
  const pull = github.addPullRequest(repository, {
    title: 'New door',
    author: 'jonas',
    reviewers: ['mira'],
    closes: [kiln.content],
  });
  github.addPullRequest(repository, {
    title: 'Not ready',
    isDraft: true,
    reviewers: ['mira'],
    closes: [glaze.content],
  });
  github.addItem(project, pull);

  const shown = await pages();
  const link = ({id}) => phone.records().contents.get(id).url;
  expect(
    inZone('UTC', () =>
      standUpMarkdown('Firing', shown, since, Date.now()),
    ).split('\n\n'),
  ).toEqual([
    '# Stand-up: Firing',
    'Since Monday, Mar 4, 0:00 (UTC+00:00)',
    '## jonas',
    '### Needs attention',
    `- [New door](${link(pull)}) (Waiting for mira)`,
    '## ravi',
    '### In progress',
    `- [Ask \`@jonas\` about \\*glaze\\*](${link(glaze.content)}) (Todo → Doing, Tue 8:00 by mira)`,
    '### Needs attention',
    `- [Mend the kiln](${link(kiln.content)}) (Mar 1 · overdue; Blocked by \`#${glaze.content.number}\`; \`#${pull.number}\` waiting for mira)`,
  ]);
});
