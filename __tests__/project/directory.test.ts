import {projectDirectory} from '../../src/stores/project/projectDirectory';
import {signedIn} from '../support/app';

const ALWAYS = {times: Infinity};
const titlesOf = projects => projects.map(({title}) => title).sort();
const loginsOf = ({organizations}) =>
  organizations.map(({login}) => login).sort();

test.each([
  [{status: 500}, 'server'],
  [{type: 'FORBIDDEN'}, 'incomplete'],
])(
  'when only the organizations fail with %j, personal projects show under the cause',
  async (fault, kind) => {
    const phone = await signedIn();
    phone.github.fail('Organizations', fault, ALWAYS);

    const {data, failure} = await phone.open(projectDirectory, null);

    expect(titlesOf(data.personal)).toEqual(['Reading list', 'Side projects']);
    expect(failure.kind).toBe(kind);
  },
);

test('when only the personal projects fail, the organizations show', async () => {
  const phone = await signedIn();
  phone.github.fail('PersonalProjects', {status: 500}, ALWAYS);

  const {data, failure} = await phone.open(projectDirectory, null);

  expect(loginsOf(data)).toEqual(['open-atlas', 'orbit']);
  expect(failure.kind).toBe('server');
});

test('a refresh takes the half that arrived and keeps the other', async () => {
  const phone = await signedIn();
  await phone.open(projectDirectory, null);
  phone.github.project('Reading list').title = 'Books';
  phone.github.fail('Organizations', {status: 500}, ALWAYS);

  const {data} = await phone.loader(projectDirectory, null).load('pull');

  expect(titlesOf(data.personal)).toEqual(['Books', 'Side projects']);
  expect(loginsOf(data)).toEqual(['open-atlas', 'orbit']);
});

test.each([
  [{samlRequired: true}, ['open-atlas', 'orbit']],
  [{members: []}, ['open-atlas']],
])(
  'after %j in an organization, a refresh lists %j',
  async (change, logins) => {
    const phone = await signedIn();
    await phone.open(projectDirectory, null);
    Object.assign(phone.github.organization('orbit'), change);

    const {data} = await phone.loader(projectDirectory, null).load('pull');

    expect(loginsOf(data)).toEqual(logins);
  },
);
