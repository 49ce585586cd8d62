import {failureLine} from '../../src/domain/failureText';
import {projectSync} from '../../src/stores/projectItem/sync/projectSync';
import {eventually, signedIn} from '../support/app';
import {expectSameAsGitHub, withProjectOf} from './fixtures';

async function opened(count, options) {
  const setting = await withProjectOf(count, options);
  await setting.phone.openProject(setting.project);
  setting.github.requests.length = 0;
  return setting;
}

test('returning to ten unchanged projects costs one request and one point', async () => {
  const phone = await signedIn();
  const {github} = phone;
  const projects = Array.from({length: 10}, (_, seed) =>
    github.addLargeProject(30, {seed}),
  );
  await Promise.all(projects.map(phone.openProject));
  github.requests.length = 0;

  phone.device.lifecycle.set(false);
  phone.device.lifecycle.set(true);

  await eventually(() => expect(github.requests).not.toEqual([]));
  await Promise.all(
    projects.map(({id}) => phone.loader(projectSync, id).finished()),
  );
  expect(github.requests).toMatchObject([{operation: 'Probe', points: 1}]);
});

test('only changed items are read in full, and removals and order are right', async () => {
  const {phone, github, project} = await opened(300);
  const [retitled, moved, archived, removed, reordered] = project.items.filter(
    ({content}) => content.__typename === 'Issue',
  );
  github.edit(retitled.content, {title: 'Retitled'});
  github.setValue(moved, 'Status', 'In review');
  github.setArchived(archived);
  github.removeItem(removed);
  github.moveItem(reordered, project.items[200]);
  const added = github.addDraft(project, {title: 'Added'});

  await phone.refreshProject(project, 'background');

  expectSameAsGitHub(phone, project);
  expect(github.requestsFor('ItemsPage')).toEqual([]);
  expect(
    github
      .requestsFor('Hydrate')
      .flatMap(({variables}) => variables.ids)
      .sort(),
  ).toEqual(
    [retitled, moved, archived, removed, added].map(({id}) => id).sort(),
  );
});

test('a pull also finds changes that move no timestamp', async () => {
  const {phone, project} = await opened(150);
  const {content} = project.items.find(item => item.content.labels?.length);
  content.labels[0].name = 'renamed';

  await phone.refreshProject(project);

  expect(phone.records().contents.get(content.id).labels).toContainEqual(
    expect.objectContaining({name: 'renamed'}),
  );
});

test('a lagging list does not take back a change that shares its stamp with the one before', async () => {
  const {phone, github, project} = await opened(20);
  const [item] = project.items;
  github.setValue(item, 'Status', 'Todo');
  const {updatedAt} = item;
  github.settings.listLag = Infinity;
  github.setValue(item, 'Status', 'In review');
  item.updatedAt = updatedAt;
  await phone.refreshProject(project, 'background');
  expectSameAsGitHub(phone, project);

  await phone.refreshProject(project, 'pull');

  expectSameAsGitHub(phone, project);
});

test('reconnecting refreshes', async () => {
  const {phone, github, project} = await opened(10);
  phone.device.connectivity.set(false);
  github.addDraft(project, {title: 'Meanwhile'});

  phone.device.connectivity.set(true);

  await eventually(() =>
    expect(phone.entry(project, 'Meanwhile')).toBeDefined(),
  );
});

test('under 100 points, background refresh pauses and a pull still works', async () => {
  const {phone, github, project} = await opened(10);
  github.budget().remaining = 99;
  await phone.refreshProject(project);
  github.requests.length = 0;

  await phone.refreshProject(project, 'background');
  expect(github.requests).toEqual([]);

  await phone.refreshProject(project, 'pull');
  expect(github.requests).not.toEqual([]);
});

test.each(['RATE_LIMITED', 'RATE_LIMIT'])(
  '%s keeps the rows and gives the reset time',
  async type => {
    const {phone, github, project} = await opened(10);
    github.fail(/./, {type}, {times: Infinity});

    const {failure} = await phone.refreshProject(project);

    expect(failureLine(failure)).toMatch(
      /rate limit is used up\. It resets at \d+:\d\d/,
    );
    expect(phone.entries(project)).toHaveLength(10);
  },
);

test('a long throttling is reported as such, and nothing more is sent during it', async () => {
  const {phone, github, project} = await opened(10);
  github.fail('RecentChanges', 'secondaryLimit');
  await phone.refreshProject(project, 'background');

  const {failure, data} = await phone.refreshProject(project);

  expect(failureLine(failure)).toMatch(/slow down/);
  expect(data.isComplete).toBe(true);
  expect(github.requests).toHaveLength(1);
});

test.each([
  {status: 403},
  {status: 404},
  {type: 'FORBIDDEN'},
  {type: 'NOT_FOUND'},
])('%j on a project reads “No access”', async fault => {
  const {phone, github, project} = await opened(10);
  github.fail(/./, fault, {times: Infinity});

  const {failure, data} = await phone.refreshProject(project);

  expect(failureLine(failure)).toMatch(/^No access/);
  expect(data).toBeUndefined();
});
