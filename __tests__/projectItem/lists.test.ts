import {describeFailure} from '../../src/domain/failureText';
import {myWork} from '../../src/stores/myWork/myWork';
import {projectDirectory} from '../../src/stores/project/projectDirectory';
import {signedIn} from '../support/app';

const times = (count, make) =>
  Array.from({length: count}, (_, index) => make(index));

async function withAssigned(count, options) {
  const phone = await signedIn({sample: false, ...options});
  phone.github.addRepository('mira/notes');
  times(count, index =>
    phone.github.addIssue('mira/notes', {
      title: `Note ${index}`,
      assignees: ['mira'],
    }),
  );
  return phone;
}

test('My Work pages to the end of what search lists, and counts the rest', async () => {
  const phone = await withAssigned(1_010);

  const {data} = await phone.open(myWork, 'assigned');

  expect([data.contentIds.length, data.beyondLimit]).toEqual([1_000, 10]);
});

test('My Work needs neither project nor organization scope', async () => {
  const phone = await withAssigned(2, {scopes: ['repo']});

  expect((await phone.open(myWork, 'assigned')).data.contentIds).toHaveLength(
    2,
  );
  expect((await phone.open(projectDirectory, null)).failure.kind).toBe(
    'missingScope',
  );
});

test('a result hidden by single sign-on leaves the others, with a notice', async () => {
  const phone = await withAssigned(5);
  phone.github.fail('SearchContent', {
    type: 'FORBIDDEN',
    at: 'search.nodes.1',
    extensions: {saml_failure: true},
  });

  const {data, notice} = await phone.open(myWork, 'assigned');

  expect(data.contentIds).toHaveLength(4);
  expect(describeFailure(notice).title).toMatch(/single sign-on/);
  expect(phone.session().status).toBe('signedIn');
});

test('projects and organizations page to their ends', async () => {
  const phone = await signedIn({sample: false});
  const {addOrganization, addProject} = phone.github;
  times(105, index => addProject({title: `Mine ${index}`}));
  times(22, index => addOrganization(`guild-${index}`));
  times(125, index => addProject({owner: 'guild-21', title: `Ours ${index}`}));

  const {personal, organizations} = (await phone.open(projectDirectory, null))
    .data;

  expect([personal.length, organizations.length]).toEqual([105, 22]);
  expect(
    organizations.find(({login}) => login === 'guild-21').projects,
  ).toHaveLength(125);
});

test('an organization that restricts apps is named, and hides only its own projects', async () => {
  const phone = await signedIn();
  phone.github.organization('orbit').restrictedApps = ['phone'];

  const {data, notice} = await phone.open(projectDirectory, null);

  expect(data.personal).not.toHaveLength(0);
  expect(describeFailure(notice).title).toBe(
    'orbit restricts third-party apps',
  );
});

test('without organization scope, personal projects list and any project opens', async () => {
  const phone = await signedIn({scopes: ['repo', 'project']});

  expect(
    (await phone.open(projectDirectory, null)).data.personal,
  ).not.toHaveLength(0);
  await phone.openProject('Orbit 2.0');

  expect(phone.entries('Orbit 2.0')[0].project.ownerLogin).toBe('orbit');
});
