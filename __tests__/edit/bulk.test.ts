import {HOUR, SECOND} from '../../dev/github/world/time';
import {planSharedWrite} from '../../src/domain/projectItem/plans';
import {runBulk} from '../../src/stores/edit/bulkStore';
import {useInterruptedRuns} from '../../src/stores/edit/interruptedRuns';
import {
  intentOf,
  propertyIntent,
} from '../../src/stores/projectItem/bulkIntents';
import {finish, pass} from '../faults/simulation/time';
import {isWrite} from '../support/requests';
import {HINGE, openShed} from './fixtures';

const ISSUES = ['Ask mira', 'Ask ravi', 'Ask jonas'];

function allToDone({phone, field, choice}) {
  const write = {field: field('Status'), value: choice('Status', 'Done')};
  const intents = phone
    .entries()
    .map(entry => intentOf(planSharedWrite(entry, write)));
  return runBulk(phone.account, intents, {detail: 'Status'});
}

const setProperty = ({phone, entry}, edit, titles = ISSUES) =>
  finish(
    runBulk(
      phone.account,
      titles.map(title => propertyIntent(phone.account, entry(title), edit)),
    ),
  );

test.each([
  [
    'assignees',
    github => ({added: [github.user('ravi')], removed: [github.user('mira')]}),
    ({assignees}) => assignees.map(({login}) => login).join(),
    ['ravi', 'ravi', 'jonas,ravi'],
  ],
  [
    'labels',
    () => ({added: ['Bug'], removed: ['docs']}),
    ({labels}) =>
      labels
        .map(({name}) => name)
        .sort()
        .join(),
    ['bug', 'bug', 'bug'],
  ],
  [
    'milestone',
    () => ({name: 'Spring'}),
    ({milestone}) => milestone?.title,
    Array(3).fill('Spring'),
  ],
  [
    'issueType',
    () => ({name: 'Task'}),
    ({issueType}) => issueType?.name,
    Array(3).fill('Task'),
  ],
  [
    'state',
    () => ({state: 'not_planned'}),
    ({state, stateReason}) => state === 'CLOSED' && stateReason,
    Array(3).fill('NOT_PLANNED'),
  ],
])(
  'Select sets %s in shared requests, and Undo takes it back',
  async (property, editFor, read, expected) => {
    const stage = await openShed();
    const {github, repository, shed, refresh, takeUndo} = stage;
    github.addMilestone(repository, 'Spring');
    github.edit(shed.item('Ask ravi').content, {labels: ['bug', 'docs']});
    await refresh();
    const values = () => ISSUES.map(title => read(shed.item(title).content));
    const before = values();

    const {failed} = await setProperty(stage, {property, ...editFor(github)});
    expect(failed).toEqual([]);
    expect(values()).toEqual(expected);
    expect(github.requestsFor(isWrite).length).toBeLessThanOrEqual(2);

    await takeUndo()();
    expect(values()).toEqual(before);
  },
);

test('labels go by name in each repository, and what can’t take them says why', async () => {
  const stage = await openShed();
  const {github, shed, refresh} = stage;
  for (const name of ['yard', 'loft']) {
    const repository = github.addRepository(`kiln/${name}`);
    github.addItem(shed.project, github.addIssue(repository, {title: name}));
  }
  const own = github.addLabel('kiln/yard', 'BUG');
  await refresh();

  const {failed} = await setProperty(
    stage,
    {property: 'labels', added: ['bug'], removed: []},
    [HINGE, 'yard', 'loft'],
  );

  expect(shed.item('yard').content.labels.map(({id}) => id)).toEqual([own.id]);
  expect(failed.map(({reason}) => reason)).toEqual([
    'A draft has no labels.',
    'Not accepted. kiln/loft has no label “bug”.',
  ]);
});

test('a move made during a run wins over the run’s later request', async () => {
  const stage = await openShed();

  await finish(
    Promise.all([allToDone(stage), stage.move('Ask jonas', 'Doing')]),
  );

  expect(stage.shed.titlesIn('Doing')).toEqual(['Ask jonas']);
});

test('a dead connection stops a run, and only what was sent counts as unconfirmed', async () => {
  const stage = await openShed();
  stage.network.isUp = false;

  const {failed} = await finish(allToDone(stage));

  expect(failed.map(({result}) => result.failure.facts.isUnconfirmed)).toEqual([
    ...Array(5).fill(true),
    ...Array(3).fill(false),
  ]);
});

test('on a connection that hangs, a run reports within 20 seconds', async () => {
  const stage = await openShed();
  stage.network.fateOf = () => ({upMs: HOUR});
  const startedAt = Date.now();

  const {failed} = await finish(allToDone(stage));

  expect(Date.now() - startedAt).toBeLessThan(20 * SECOND);
  expect(failed).toHaveLength(8);
});

test('a run cut off by a kill is reported at each launch until it is dismissed, even if the cache is gone', async () => {
  const stage = await openShed();
  const {phone} = stage;
  async function relaunch() {
    await pass(100);
    await phone.relaunch();
    const store = useInterruptedRuns.of(phone.account);
    await pass(SECOND);
    return store.getState();
  }
  await finish(allToDone(stage));
  allToDone(stage);
  await pass(SECOND);

  await relaunch();
  phone.kill();
  await stage.device.database.erase();
  const {interrupted, dismiss} = await relaunch();
  expect(interrupted).toMatchObject([
    {
      projectTitles: ['Shed'],
      summary: '5 of 8 updated',
      unfinished: ISSUES.map(title => ({title, wasSent: false})),
    },
  ]);

  dismiss(interrupted[0]);
  expect((await relaunch()).interrupted).toEqual([]);
});
