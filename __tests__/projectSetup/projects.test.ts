import {
  allProjectsIn,
  projectDirectory,
} from '../../src/stores/project/projectDirectory';
import {addField} from '../../src/stores/projectSetup/fieldSetup';
import {createProject} from '../../src/stores/projectSetup/newProject';
import {
  saveProjectTexts,
  setProjectClosed,
} from '../../src/stores/projectSetup/projectSettings';
import {loaderOf} from '../../src/stores/resource';
import {toastsOf} from '../../src/stores/toastStore';
import {finish} from '../faults/simulation/time';
import {isWrite} from '../support/requests';
import {openFiring} from './fixtures';

const loadDirectory = phone =>
  finish(loaderOf(phone.account, projectDirectory, null).load('open'));
const listedTitles = phone =>
  allProjectsIn(phone.data(projectDirectory, null)).map(({title}) => title);

test('a double tap and a lost reply make one project, which is listed at once', async () => {
  const {github, phone, held} = await openFiring();
  await loadDirectory(phone);
  github.fail('CopyProject', 'drop', {afterApplying: true});
  const copyOf = {projectId: held.id, includeDraftIssues: true};
  const create = () =>
    createProject(phone.account, {
      owner: held.owner,
      title: ' Firing ',
      copyOf,
    });
  const [{value}] = await finish(Promise.all([create(), create()]));
  expect(value).toMatchObject({
    title: 'Firing',
    number: held.number + 1,
    itemCount: 7,
  });
  expect(github.requestsFor(isWrite)).toHaveLength(1);
  expect(listedTitles(phone).filter(title => title === 'Firing')).toHaveLength(
    2,
  );
});

test('trying again after a kill finds the project that was made', async () => {
  const {github, phone} = await openFiring();
  const create = () =>
    createProject(phone.account, {
      owner: phone.account.viewer,
      title: 'Glazes',
    });
  const reply = github.hold(isWrite);
  create();
  await finish(reply.arrived);
  await phone.relaunch();
  reply.release();
  expect((await finish(create())).value.id).toBe(github.project('Glazes').id);
  expect(github.requestsFor(isWrite)).toHaveLength(1);
});

test('a rename keeps a colleague’s README, and asks before replacing their description', async () => {
  const {phone, held, project} = await openFiring();
  await loadDirectory(phone);
  const base = {title: 'Firing', description: '', readme: ''};
  const save = change =>
    finish(
      saveProjectTexts(phone.account, held.id, {
        base,
        edited: {...base, ...change},
      }),
    );
  Object.assign(held, {readme: 'Theirs', shortDescription: 'Theirs too'});
  await save({title: ' Raku '});
  expect((await save({description: 'Mine'})).failure.theirs.description).toBe(
    'Theirs too',
  );
  expect(held).toMatchObject({
    title: 'Raku',
    readme: 'Theirs',
    shortDescription: 'Theirs too',
  });
  expect(project().title).toBe('Raku');
  expect(listedTitles(phone)).toContain('Raku');
});

test('closing can be undone', async () => {
  const {phone, held, project} = await openFiring();
  await finish(setProjectClosed(phone.account, project(), true));
  expect([held.closed, project().closed]).toEqual([true, true]);
  await finish(toastsOf(phone.app).toasts.at(-1).action.run());
  expect([held.closed, project().closed]).toEqual([false, false]);
});

test('a field whose reply was lost is found, and a namesake is refused unsent', async () => {
  const {github, phone, project, field} = await openFiring();
  const lists = {type: 'number', options: [], iterations: []};
  const add = name =>
    finish(addField(phone.account, {project: project(), name, lists}));
  github.fail('CreateField', 'drop', {afterApplying: true});
  expect((await add('Estimate ')).ok).toBe(true);
  expect(field('Estimate').type).toBe('number');
  expect((await add('estimate')).failure.message).toBe(
    'There is already a field “Estimate”.',
  );
  expect(github.requestsFor(isWrite)).toHaveLength(1);
});
