import {projectSync} from '../../src/stores/projectItem/sync/projectSync';
import {watchResource} from '../../src/stores/resource';
import {signedIn} from '../support/app';
import {expectSameAsGitHub, withProjectOf} from './fixtures';

test('a visited project opens offline, with the time of its last refresh', async () => {
  const {phone, github, project} = await withProjectOf(1_200);
  const {fetchedAt} = await phone.openProject(project);
  github.requests.length = 0;

  const offline = await phone.relaunch({online: false});

  expect(await offline.openProject(project)).toMatchObject({
    fetchedAt,
    failure: undefined,
  });
  expectSameAsGitHub(offline, project);
  expect(github.requests).toEqual([]);
});

test('a project never visited has no data offline', async () => {
  const phone = await (await signedIn()).relaunch({online: false});

  const {data, failure} = await phone.openProject('Orbit 2.0');

  expect([data, failure.kind]).toEqual([undefined, 'offline']);
});

test('a corrupt cache is rebuilt', async () => {
  const {phone, project} = await withProjectOf(300);
  await phone.openProject(project);
  const damaged = await phone.relaunch();
  await phone.device.database.query(
    "UPDATE entries SET json = '{' WHERE id = ?",
    [project.items[250].id],
  );

  expect((await damaged.openProject(project)).failure).toBeUndefined();

  const offline = await damaged.relaunch({online: false});
  await offline.openProject(project);
  expectSameAsGitHub(offline, project);
});

test('a full disk costs no rows, and the cache fills again once there is room', async () => {
  const {phone, project} = await withProjectOf(300);
  phone.device.database.fault = name => name === 'transact';
  expect((await phone.openProject(project)).failure).toBeUndefined();
  await phone.account.cache.flushed();

  phone.device.database.fault = undefined;
  await phone.refreshProject(project, 'background');

  const offline = await phone.relaunch({online: false});
  await offline.openProject(project);
  expectSameAsGitHub(offline, project);
});

test('projects that were left give up their memory, and return from the cache', async () => {
  const phone = await signedIn();
  const projects = Array.from({length: 6}, (_, seed) =>
    phone.github.addLargeProject(30, {seed}),
  );
  for (const project of projects) {
    const leave = watchResource(phone.account, projectSync, project.id);
    await phone.refreshProject(project, 'open');
    await leave();
  }
  expect([phone.records().items.size, phone.records().contents.size]).toEqual([
    60, 60,
  ]);

  phone.device.connectivity.set(false);
  await phone.openProject(projects[0]);

  expectSameAsGitHub(phone, projects[0]);
});
