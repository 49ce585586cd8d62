import * as v from 'valibot';
import {MINUTE, SECOND} from '../../dev/github/world/time';
import {EMPTY_FILTER} from '../../src/domain/projectView/viewConfig';
import {contentDetail} from '../../src/stores/content/contentDetail';
import {
  followedIdsOf,
  setFollowed,
} from '../../src/stores/preferences/followsStore';
import {
  savedViewsOf,
  saveView,
} from '../../src/stores/preferences/savedViewsStore';
import {defineUnsent} from '../../src/stores/unsentKind';
import {expectSameAsGitHub} from '../faults/simulation/checks';
import {itemScreen, myWorkScreen} from '../faults/simulation/screens';
import {setStage} from '../faults/simulation/stage';
import {finish, pass} from '../faults/simulation/time';
import {load, open, openProjects, relaunchOffline, stateOf} from './fixtures';

const unsentNotes = defineUnsent({name: 'note', schema: v.string()});

const cachedIds = async ({device}) =>
  (await device.database.query('SELECT id FROM entries')).map(({id}) => id);

test('a failed write loses nothing else, and is made up for', async () => {
  const stage = await setStage({backlog: 50});
  const {phone, device} = stage;
  await openProjects(stage, stage.large);
  await pass(SECOND);
  await phone.relaunch();
  await openProjects(stage, stage.personal);

  device.database.fault = name => name === 'transact';
  await openProjects(stage, stage.small);
  await pass(SECOND);
  device.database.fault = undefined;
  await pass(10 * SECOND);

  await relaunchOffline(stage);
  expectSameAsGitHub(stage);
  await openProjects(stage, stage.large);
  expectSameAsGitHub(stage);
});

test('past 50 MB the oldest goes, apart from My Work and followed projects', async () => {
  const stage = await setStage({backlog: 5});
  const {phone, device, large, small} = stage;
  const work = myWorkScreen(stage.repository, 'review_requested');
  const {content: pot} = large.items.at(-1);
  await finish(setFollowed(phone.account, stage.personal.id, true));
  await open(stage, work);
  await openProjects(stage, stage.personal, large);
  await open(stage, itemScreen(pot));
  for (let index = 0; index < 26; index += 1) {
    const diff = {id: `diff ${index}`, data: 'x'.repeat(2_000_000)};
    phone.account.cache.write('resource', diff);
    await pass(SECOND);
  }
  await openProjects(stage, small);
  await pass(SECOND);

  await phone.relaunch();
  await open(stage, myWorkScreen(stage.repository, 'assigned'));
  await pass(MINUTE);

  const [{size}] = await device.database.query(
    'SELECT sum(length(json)) AS size FROM entries',
  );
  expect(size).toBeLessThan(50_000_000);
  const ids = await cachedIds(stage);
  expect([pot.id, 'diff 0', 'diff 25'].map(id => ids.includes(id))).toEqual([
    false,
    false,
    true,
  ]);
  phone.setOnline(false);
  await open(stage, work);
  expectSameAsGitHub(stage);
  await openProjects(stage, stage.personal, small);
  expectSameAsGitHub(stage);
  await openProjects(stage, large);
  expect(stateOf(stage, large).failure.kind).toBe('offline');
  await open(stage, itemScreen(pot));
  expect(phone.data(contentDetail, pot.id)).toBeUndefined();
});

test('a deleted project’s items leave the cache, while its follow, views, unsent text and shared issues stay', async () => {
  const stage = await setStage({backlog: 5});
  const {phone, github, large, small} = stage;
  const own = [...large.items, large.items.at(-1).content].map(({id}) => id);
  await finish(setFollowed(phone.account, large.id, true));
  const view = {
    name: 'Mine',
    scope: {kind: 'project', projectId: large.id},
    layout: {},
    filter: EMPTY_FILTER,
    grouping: {by: 'status'},
    sort: [],
  };
  await finish(saveView(phone.account, view));
  await finish(unsentNotes.at(phone.account, large.id).keep('Half a thought'));
  await openProjects(stage, large, small);

  github.deleteProject(large);
  await load(stage, 'background');
  await pass(SECOND);

  expect(stateOf(stage, large).failure.kind).toBe('notFound');
  expect((await cachedIds(stage)).filter(id => own.includes(id))).toEqual([]);
  await openProjects(stage, small);
  await relaunchOffline(stage);
  expectSameAsGitHub(stage);
  expect(await finish(followedIdsOf(phone.account))).toEqual([large.id]);
  expect(Object.values(savedViewsOf(phone.account).values)).toMatchObject([
    view,
  ]);
  expect(unsentNotes.at(phone.account, large.id).get()).toBe('Half a thought');
});
