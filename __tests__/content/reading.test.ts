import {contentDetail} from '../../src/stores/content/contentDetail';
import {memberships} from '../../src/stores/projectItem/memberships';
import {signedIn} from '../support/app';
import {RESUME, SKETCH, STALL} from '../support/sample';
import {openDetail} from './fixtures';

const numbers = contents => contents.map(({number}) => number);

test('a draft is read by its id alone', async () => {
  const page = await openDetail(await signedIn(), SKETCH);
  expect(page.detail().body).toContain('Add a first file');
  expect(page.detail().rights).toEqual({text: true, assignees: true});
  expect(page.projectTitles()).toEqual(['Orbit 2.0']);
});

test('a reader has no rights, and the author may still edit and close', async () => {
  const phone = await signedIn();
  phone.github.repository('orbit/app').roles.mira = 'READ';
  const granted = async name => {
    const {rights} = (await openDetail(phone, name)).detail();
    return Object.keys(rights).filter(right => rights[right]);
  };
  expect(await granted(STALL)).toEqual([]);
  expect(await granted(RESUME)).toEqual(['text', 'state']);
});

test.each([[['repo', 'read:org']], [['repo']]])(
  'with the scopes %j only the projects are missing',
  async scopes => {
    const phone = await signedIn({scopes});
    const page = await openDetail(phone, RESUME);
    expect(page.detail().body).toBe(page.onGitHub.body);
    expect(numbers(page.related('linked'))).toEqual([412]);
    expect(phone.loader(memberships, page.id).state().failure.kind).toBe(
      'missingScope',
    );
  },
);

test('projects are read without organization scope', async () => {
  const page = await openDetail(
    await signedIn({scopes: ['repo', 'project']}),
    STALL,
  );
  expect(page.projectTitles()).toEqual(['Orbit 2.0']);
});

test('a body that the viewer may no longer see leaves the cache', async () => {
  const phone = await signedIn();
  const page = await openDetail(phone, STALL);
  phone.github.repository('orbit/app').roles.mira = 'NONE';
  const {failure} = await phone.loader(contentDetail, page.id).load('pull');
  expect(failure.kind).toBe('notFound');
  const offline = await openDetail(
    await phone.relaunch({online: false}),
    STALL,
  );
  expect(offline.detail()).toBeUndefined();
});

test('relations are read in both directions, and offline after a visit', async () => {
  const phone = await signedIn();
  const names = [STALL, 'orbit/app#418', 'orbit/app#398', 'orbit/app#402'];
  await Promise.all(names.map(name => openDetail(phone, name)));
  const offline = await phone.relaunch({online: false});
  const [stall, blocked, parent, child] = await Promise.all(
    names.map(name => openDetail(offline, name)),
  );
  expect(numbers(stall.related('linked'))).toEqual([433]);
  expect(numbers(stall.related('blocking'))).toEqual([418]);
  expect(numbers(blocked.related('blockedBy'))).toEqual([412]);
  expect(numbers(parent.related('subIssues'))).toEqual([
    399, 400, 401, 402, 403,
  ]);
  expect(numbers(child.related('parent'))).toEqual([398]);
});

test('long lists of relations page to their end', async () => {
  const phone = await signedIn();
  const {github} = phone;
  for (let count = 0; count < 40; count += 1) {
    github.addIssue('orbit/app', {
      title: `Step ${count}`,
      parent: github.issue(STALL),
    });
    github.addPullRequest('orbit/app', {
      title: `Try ${count}`,
      closes: [STALL],
    });
  }
  const page = await openDetail(phone, STALL);
  expect(page.related('subIssues')).toHaveLength(40);
  expect(page.related('linked')).toHaveLength(41);
});
