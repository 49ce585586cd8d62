import {DAY, HOUR, MINUTE, SECOND} from '../../dev/github/world/time';
import {BUCKETS} from '../../src/domain/myWork';
import {conflictOf} from '../../src/domain/textEdit/merge';
import {contentDetail} from '../../src/stores/content/contentDetail';
import {saveText} from '../../src/stores/content/textEdits';
import {keepDescriptionsSaved} from '../../src/stores/myWork/descriptions';
import {myWork} from '../../src/stores/myWork/myWork';
import {loaderOf, watchResource} from '../../src/stores/resource';
import {setStage} from '../faults/simulation/stage';
import {finish, pass} from '../faults/simulation/time';
import {issueSession} from '../support/session';
import {pointsSpent} from './fixtures';

const PREFETCH = 'ReadPlainDetails';

/** That many rows in each segment, newest first, and newer than the stage's own. */
function addWork({github, repository}, count, bodyOf = title => `${title}.`) {
  const add = (maker, name, seed) =>
    Array.from({length: count}, (_, index) =>
      github.earlier(HOUR + index * MINUTE, () => {
        const title = `${name} ${index + 1}`;
        return github[maker](repository, {title, body: bodyOf(title), ...seed});
      }),
    );
  return {
    assigned: add('addIssue', 'Issue', {assignees: ['mira']}),
    authored: add('addPullRequest', 'Mine', {author: 'mira'}),
    requested: add('addPullRequest', 'Theirs', {
      author: 'ravi',
      reviewers: ['mira'],
    }),
  };
}

/** As the screen does it, with the first segment in view. Resolves when the lists are there. */
function openMyWork({phone: {account}}) {
  keepDescriptionsSaved(account);
  return finish(
    Promise.all(
      BUCKETS.map(bucket => {
        const isVisible = bucket === 'assigned';
        watchResource(account, myWork, bucket, {isVisible});
        return loaderOf(account, myWork, bucket).load('open');
      }),
    ),
  );
}

async function withMyWork(count, bodyOf) {
  const stage = await setStage();
  const work = addWork(stage, count, bodyOf);
  await openMyWork(stage);
  await pass(5 * SECOND);
  return {...stage, ...work};
}

const openItem = ({phone}, {id}) =>
  finish(loaderOf(phone.account, contentDetail, id).load('open'));

const bodyShown = async (stage, issuable) =>
  (await openItem(stage, issuable)).data?.body;

async function relaunchOffline({phone}) {
  await finish(phone.account.cache.flushed());
  phone.setOnline(false);
  await phone.relaunch();
}

const idsPrefetched = ({github}) =>
  github.requestsFor(PREFETCH).map(({variables}) => variables.ids);

test('the first 50 of each segment read offline, with author and rights, and without project scope', async () => {
  const stage = await setStage();
  const {github, phone} = stage;
  await finish(
    phone.session().signIn(issueSession(github, {scopes: ['repo']})),
  );
  const work = addWork(stage, 51);
  await openMyWork(stage);
  await pass(5 * SECOND);
  expect(github.requestsFor(PREFETCH).map(({points}) => points)).toEqual([
    1, 1, 1, 1, 1, 1,
  ]);

  await relaunchOffline(stage);

  expect(phone.account.access.readProjects).toBe(false);
  for (const rows of Object.values(work)) {
    for (const row of [rows[0], rows[49]]) {
      expect((await openItem(stage, row)).data).toMatchObject({
        body: row.body,
        author: {login: row.author.login},
        rights: {text: true},
      });
    }
    expect((await openItem(stage, rows[50])).failure.kind).toBe('offline');
  }
});

test('the lists neither wait for descriptions nor fail with them, and the next refresh makes up for it', async () => {
  const stage = await setStage();
  const {github} = stage;
  const {assigned} = addWork(stage, 60);
  const recover = github.fail(PREFETCH, 'drop', {times: Infinity});

  const lists = await openMyWork(stage);
  await pass(MINUTE);

  expect(lists.map(({data}) => data.contentIds.length)).toEqual([62, 60, 62]);
  expect(stage.phone.state(myWork, 'assigned').failure).toBeUndefined();
  const names = github.requests.map(({operation}) => operation);
  expect(names.indexOf(PREFETCH)).toBeGreaterThan(
    names.lastIndexOf('SearchContent'),
  );

  recover();
  await pass(2 * MINUTE);
  await relaunchOffline(stage);
  expect(await bodyShown(stage, assigned[49])).toBe('Issue 50.');
});

test('while nothing changes they cost nothing, after a relaunch too', async () => {
  const stage = await withMyWork(3);
  await stage.phone.relaunch();
  stage.github.requests.length = 0;
  await openMyWork(stage);
  const onOpening = pointsSpent(stage);

  await pass(10 * MINUTE);

  expect(idsPrefetched(stage)).toEqual([]);
  expect(pointsSpent(stage) - onOpening).toBe(5);
});

test('one refresh brings those that were edited or are new, in hidden segments too, in one request', async () => {
  const stage = await withMyWork(3);
  const {github, phone, assigned, authored, requested} = stage;
  await openItem(stage, assigned[2]);
  github.requests.length = 0;

  const edited = [assigned[2], authored[1]];
  edited.forEach(row => github.edit(row, {body: 'Second thoughts'}));
  const added = github.addPullRequest(stage.repository, {
    title: 'Late',
    body: 'Second thoughts',
    author: 'ravi',
    reviewers: ['mira'],
  });
  await pass(2 * MINUTE);

  const changed = [...edited, added];
  expect(idsPrefetched(stage)).toEqual([changed.map(({id}) => id)]);
  phone.setOnline(false);
  for (const row of changed) {
    expect(await bodyShown(stage, row)).toBe('Second thoughts');
  }
  expect(await bodyShown(stage, requested[0])).toBe('Theirs 1.');
});

test('opening shows the saved text at once, then asks GitHub for the present one and its images', async () => {
  const stage = await withMyWork(1);
  const {github, phone, assigned} = stage;
  const [issue] = assigned;
  const upload = github.attachmentUrl('0b5c7f0e-3c1d-4c55-9a53-7d2f6a8e1b42');
  github.edit(issue, {body: `![Crack](${upload})`});
  const reply = github.hold('ReadDetail');

  watchResource(phone.account, contentDetail, issue.id);
  await finish(reply.arrived);
  expect(phone.data(contentDetail, issue.id).body).toBe('Issue 1.');

  reply.release();
  await pass(SECOND);
  expect(phone.data(contentDetail, issue.id).bodyHTML).toContain('?jwt=');
});

const editFrom = (title, body, editedBody) => ({
  base: {title, body},
  edited: {title, body: editedBody},
});

test('an edit that began from a saved text meets a colleague’s as a conflict', async () => {
  const stage = await withMyWork(1);
  const {github, phone, assigned} = stage;
  const [issue] = assigned;
  phone.setOnline(false);
  const edit = editFrom(issue.title, await bodyShown(stage, issue), 'Mine');
  github.edit(issue, {body: 'Theirs'});
  phone.setOnline(true);

  const {failure} = await finish(saveText(phone.account, issue.id, edit));

  expect(conflictOf(failure)).toBeDefined();
  expect(issue.body).toBe('Theirs');
});

test('a slow answer does not undo an edit that was saved meanwhile', async () => {
  const stage = await setStage();
  const {github, phone} = stage;
  const [issue] = addWork(stage, 1).assigned;
  const reply = github.hold(PREFETCH);
  await openMyWork(stage);
  await finish(reply.arrived);
  const edit = editFrom(issue.title, await bodyShown(stage, issue), 'Mine');
  await finish(saveText(phone.account, issue.id, edit));

  reply.release();
  await pass(SECOND);

  expect(idsPrefetched(stage)).toHaveLength(1);
  await relaunchOffline(stage);
  expect(await bodyShown(stage, issue)).toBe('Mine');
});

test('they wait while the hour’s points are nearly spent', async () => {
  const stage = await setStage();
  addWork(stage, 1);
  Object.assign(stage.github.budget(), {
    remaining: 90,
    resetAt: stage.github.now() + DAY,
  });

  await openMyWork(stage);
  await pass(MINUTE);

  expect(idsPrefetched(stage)).toEqual([]);
});

test('150 of the greatest length stay out of memory, and in a cache that is held to its cap', async () => {
  const stage = await withMyWork(50, title => title.padEnd(65_536, '.'));
  const {phone, device, requested} = stage;
  expect(phone.data(contentDetail, requested[0].id)).toBeUndefined();
  for (let index = 0; index < 22; index += 1) {
    const diff = {id: `diff ${index}`, data: 'x'.repeat(2_000_000)};
    phone.account.cache.write('resource', diff);
    await finish(phone.account.cache.flushed());
  }

  await relaunchOffline(stage);
  await openMyWork(stage);
  await pass(MINUTE);

  const [{size}] = await device.database.query(
    'SELECT sum(length(json)) AS size FROM entries',
  );
  expect(size).toBeLessThan(50_000_000);
  expect(await bodyShown(stage, requested[49])).toBe(requested[49].body);
});
