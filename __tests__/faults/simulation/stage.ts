import {
  createGitHub,
  DEFAULT_WORKFLOWS,
  ALL_WORKFLOWS,
} from '../../../dev/github';
import {DAY} from '../../../dev/github/world/time';
import {stopAfterTest} from '../../support/app';
import {createDevice} from '../../support/device';
import {connect} from './network';
import {createPhone} from './phone';
import {startVirtualTime} from './time';

/** With a backlog this long, the large project is read by sweeps. */
export const LONG_BACKLOG = 118;
export const LOGINS = ['mira', 'ravi', 'jonas'];
export const LABELS = ['bug', 'docs', 'urgent'];
export const STATUSES = ['Todo', 'Doing', 'Done'];
export const CLAYS = ['Red', 'White', 'Black'];
export const MILESTONES = ['Spring', 'Autumn'];
export const ISSUE_TYPES = ['Bug', 'Task'];
export const URGENCIES = ['Now', 'Soon'];
export const FIRINGS = ['Bisque', 'Glaze', 'Lustre'];
export const DAYS = ['2031-03-03', '2031-03-17', '2031-03-31'];

const OWN_FIELDS = [
  {name: 'Estimate', type: 'NUMBER'},
  {name: 'Notes', type: 'TEXT'},
  {name: 'Clays', type: 'MULTI_SELECT', options: CLAYS},
  {name: 'Start', type: 'DATE'},
  {name: 'Target', type: 'DATE'},
  {
    name: 'Firing',
    type: 'ITERATION',
    iterations: FIRINGS.map((title, index) => ({
      title,
      startDate: DAYS[index],
    })),
  },
];

/** Each push moves the changed line one further down. */
export const changedLineAfter = pushes => pushes + 2;

export const fileAfter = pushes => ({
  path: 'flue.ts',
  patch: `@@ -1,2 +1,${changedLineAfter(pushes)} @@\n${'+brick\n'.repeat(pushes)} door\n-cold\n+hot`,
});

/** Four projects, so that some leave memory, which share a few issues and pull requests. */
function addWorkspace(github, backlog) {
  LOGINS.slice(1).forEach(login => github.addUser(login));
  github.addOrganization('kiln', {members: LOGINS});
  github.addIssueField('kiln', {
    name: 'Urgency',
    type: 'SINGLE_SELECT',
    options: URGENCIES,
  });
  const repository = github.addRepository('kiln/works');
  LABELS.forEach(name => github.addLabel(repository, name));
  const addIssues = (count, name, assignees = []) =>
    Array.from({length: count}, (_, index) =>
      github.addIssue(repository, {title: `${name} ${index}`, assignees}),
    );
  const issues = [...addIssues(2, 'Glaze', ['mira']), ...addIssues(3, 'Fire')];
  MILESTONES.forEach((milestone, index) =>
    github.edit(issues[index + 2], {milestone}),
  );
  const pulls = ['Mend the door', 'Line the flue'].map(title =>
    github.addPullRequest(repository, {
      title,
      author: 'jonas',
      reviewers: ['mira', 'ravi'],
      files: [fileAfter(0)],
    }),
  );

  function addProject(title, contents, seed) {
    const project = github.addProject({
      title,
      owner: 'kiln',
      fields: [...OWN_FIELDS, {name: 'Urgency', type: 'ISSUE_FIELD'}],
      ...seed,
    });
    github.addDraft(project, {title: `Plan ${title}`});
    contents.forEach(issuable =>
      github.addItem(project, issuable, {Status: 'Todo'}),
    );
    return project;
  }
  const large = addProject('Large', [...issues, ...addIssues(backlog, 'Pot')]);
  const small = addProject('Small', [...issues.slice(0, 4), ...pulls]);
  const automated = addProject('Automated', issues.slice(2));
  const personal = addProject('Personal', [issues[0], pulls[0]], {
    owner: 'mira',
    roles: {ravi: 'WRITE'},
    fields: OWN_FIELDS,
  });
  large.enabledWorkflows = DEFAULT_WORKFLOWS;
  automated.enabledWorkflows = ALL_WORKFLOWS;
  const projects = [large, small, automated, personal];
  return {repository, issues, pulls, projects, large, small, personal};
}

/** Dates to shift, parents to move to, and comments and an update to edit. */
export function addPlans({github, issues, pulls, small}) {
  github.earlier(DAY, () => {
    github.addStatusUpdate(small, {status: 'ON_TRACK', body: 'All well'});
    github.setParent(issues[1], issues[0]);
    github.setParent(issues[3], issues[2]);
    [...issues, ...pulls].forEach((issuable, index) => {
      github.addComment(issuable, 'First thoughts', 'mira');
      const values =
        index % 3 ? {Start: DAYS[0], Target: DAYS[1]} : {Firing: FIRINGS[1]};
      for (const [name, value] of Object.entries(values)) {
        issuable.items.forEach(item => github.setValue(item, name, value));
      }
    });
  });
}

/** A signed-in phone and a stand-in, in one process on virtual time. */
export async function setStage({backlog = 0, ...settings} = {}) {
  startVirtualTime();
  const github = createGitHub('https://github.test', {sample: false});
  const workspace = github.earlier(DAY, () => addWorkspace(github, backlog));
  Object.assign(github.settings, settings);
  const device = createDevice(github);
  // SQLite loads in real time.
  await device.database.query('SELECT 1');
  const network = connect(github);
  const phone = createPhone(github, device, network);
  stopAfterTest({
    async stop() {
      phone.kill();
      jest.clearAllTimers();
      jest.useRealTimers();
      device.database.fault = undefined;
      await device.database.erase();
    },
  });
  await phone.launch();
  await phone.signIn();
  return {github, device, network, phone, ...workspace};
}
