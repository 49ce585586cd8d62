import {SECOND} from '../../dev/github/world/time';
import {dateFieldsOf} from '../../src/domain/roadmap/dateFields';
import {openSubIssuesOf, planShift} from '../../src/domain/roadmap/shift';
import {askedItem, pendingStepsOf} from '../../src/stores/edit';
import {runBulk} from '../../src/stores/edit/bulkStore';
import {projectSync} from '../../src/stores/projectItem/sync/projectSync';
import {loaderOf} from '../../src/stores/resource';
import {saveAllDates, saveDates} from '../../src/stores/roadmap/dateEdits';
import {toastsOf} from '../../src/stores/toastStore';
import {setStage} from '../faults/simulation/stage';
import {finish, pass} from '../faults/simulation/time';
import {addBarn, FRAME, ROOF} from '../support/barn';
import {isWrite, REFUSAL} from '../support/requests';

const PLANNED = ['2031-01-13', '2031-01-22'];
const A_WEEK_LATE = ['2031-01-20', '2031-01-29'];

async function openBarn(dateType, addMore = () => {}) {
  const {github, phone, network} = await setStage();
  const barn = addBarn(github, {dateType});
  const {id} = barn.project;
  addMore(barn);
  network.fateOf = () => ({upMs: 350, downMs: 350});
  phone.show({projects: [barn.project], loads: [[projectSync, id]]});
  await finish(loaderOf(phone.account, projectSync, id).load('open'));

  const entry = title => phone.entries().find(it => it.content.title === title);
  function plan(title, days, grip) {
    const {item, project} = entry(title);
    const asked = askedItem(pendingStepsOf(phone.account), item);
    const fields = dateFieldsOf(project);
    return planShift({...entry(title), item: asked}, fields, days, grip);
  }
  return {
    github,
    phone,
    barn,
    entry,
    plan,
    shift: (...how) => saveDates(phone.account, plan(...how)),
    toast: () => toastsOf(phone.app).toasts.at(-1),
  };
}

describe.each(['DATE', 'ISSUE_FIELD'])('with %s fields', dateType => {
  test('both dates go in one request, and so does Undo', async () => {
    const {github, barn, shift, toast} = await openBarn(dateType);

    await finish(shift(FRAME, 7));
    expect(barn.dates(FRAME)).toEqual(A_WEEK_LATE);
    await finish(toast().action.run());

    expect(barn.dates(FRAME)).toEqual(PLANNED);
    expect(github.requestsFor(isWrite)).toHaveLength(2);
  });

  test('two quick shifts add up', async () => {
    const {barn, shift} = await openBarn(dateType);

    await finish(Promise.all([shift(FRAME, 3), shift(FRAME, 4)]));

    expect(barn.dates(FRAME)).toEqual(A_WEEK_LATE);
  });

  test('a colleague’s new date stops both writes and shows, and the next shift starts from it', async () => {
    const {barn, shift, toast} = await openBarn(dateType);
    barn.set(FRAME, 'Target date', '2031-02-10');

    await finish(shift(FRAME, 7));
    expect(toast().message).toBe(
      'Not saved. Target date is Feb 10, 2031 on GitHub now.',
    );
    expect(barn.dates(FRAME)).toEqual(['2031-01-13', '2031-02-10']);

    await finish(shift(FRAME, 7));
    expect(barn.dates(FRAME)).toEqual(['2031-01-20', '2031-02-17']);
  });

  test('Undo leaves both dates if a colleague has changed one', async () => {
    const {barn, shift, toast} = await openBarn(dateType);
    await finish(shift(FRAME, 7));
    barn.set(FRAME, 'Start date', '2031-01-25');

    await finish(toast().action.run());

    expect(barn.dates(FRAME)).toEqual(['2031-01-25', '2031-01-29']);
    expect(toast().message).toMatch(/^Not undone/);
  });

  test('one end neither moves nor moves back once a colleague has changed the other', async () => {
    const {barn, shift, toast} = await openBarn(dateType);
    barn.set(FRAME, 'Start date', '2031-01-20');

    await finish(shift(FRAME, -7, 'target'));
    expect(barn.dates(FRAME)).toEqual(['2031-01-20', '2031-01-22']);
    expect(toast().message).toBe(
      'Not saved. Start date is Jan 20, 2031 on GitHub now.',
    );

    await finish(shift(FRAME, 7, 'target'));
    barn.set(FRAME, 'Start date', '2031-01-25');
    await finish(toast().action.run());
    expect(barn.dates(FRAME)).toEqual(['2031-01-25', '2031-01-29']);
    expect(toast().message).toMatch(/^Not undone/);
  });

  test('one end doesn’t build on a lost move of the other', async () => {
    const {github, barn, shift} = await openBarn(dateType);
    github.fail(isWrite, 'drop');

    await finish(
      Promise.all([shift(FRAME, -10, 'start'), shift(FRAME, -14, 'target')]),
    );

    expect(barn.dates(FRAME)).toEqual(PLANNED);
  });

  test('both ends move in quick succession, and the last moves back', async () => {
    const {barn, shift, toast} = await openBarn(dateType);

    await finish(
      Promise.all([shift(FRAME, 7, 'start'), shift(FRAME, 7, 'target')]),
    );
    expect(barn.dates(FRAME)).toEqual(A_WEEK_LATE);

    await finish(toast().action.run());
    expect(barn.dates(FRAME)).toEqual(['2031-01-20', '2031-01-22']);
  });

  test('a retry after a lost reply shifts nothing twice, and can be undone', async () => {
    const {github, phone, barn, plan, toast} = await openBarn(dateType);
    const reply = github.hold(isWrite);
    const run = saveAllDates(phone.account, [plan(FRAME, 7), plan(ROOF, 7)]);
    await finish(reply.arrived);
    phone.setOnline(false);
    reply.release();
    const intents = (await finish(run)).failed.map(({intent}) => intent);
    phone.setOnline(true);

    await finish(runBulk(phone.account, intents));
    expect(toast().message).toBe('2 of 2 updated');
    expect(barn.dates(FRAME)).toEqual(A_WEEK_LATE);
    expect(barn.dates(ROOF)).toEqual(['2031-01-27', '2031-01-31']);

    await finish(toast().action.run());
    expect(barn.dates(FRAME)).toEqual(PLANNED);
  });
});

test.each([REFUSAL, 'drop'])(
  'a write that fails (%j) moves neither date',
  async fault => {
    const {github, barn, shift, plan} = await openBarn();
    github.fail(isWrite, fault);

    await finish(shift(FRAME, 7));
    await pass(30 * SECOND);

    expect(barn.dates(FRAME)).toEqual(PLANNED);
    expect(Object.values(plan(FRAME, 0).before)).toEqual(PLANNED);
  },
);

test('a date that GitHub refuses beside one that it takes is named', async () => {
  const {github, shift, toast} = await openBarn();
  github.fail(isWrite, {type: 'FORBIDDEN', at: 'write1'});

  await finish(shift(FRAME, 7));

  expect(toast()).toMatchObject({
    message: 'Only Start date was saved',
    action: {label: 'Undo'},
  });
});

test('a run that is cut off leaves no item with one date moved', async () => {
  const titles = ['A', 'B', 'C', 'D', 'E'];
  const {github, phone, barn, plan} = await openBarn('DATE', ({add}) =>
    titles.forEach(title => add(title, ...PLANNED)),
  );
  const reply = github.hold(isWrite);
  const plans = titles.map(title => plan(title, 7));
  const run = saveAllDates(phone.account, plans);
  await finish(reply.arrived);
  phone.setOnline(false);
  reply.release();
  await finish(run);

  expect(titles.map(barn.dates)).toEqual([
    A_WEEK_LATE,
    A_WEEK_LATE,
    PLANNED,
    PLANNED,
    PLANNED,
  ]);
});

test('a parent brings its open sub-issues at any depth, each once', async () => {
  const {phone, entry} = await openBarn('DATE', ({add, parent}) => {
    const closed = add('Cut the beams', ...PLANNED, {parent, state: 'CLOSED'});
    add('Sweep up', ...PLANNED, {parent: closed});
  });
  const below = (...titles) =>
    openSubIssuesOf(titles.map(entry), phone.entries()).map(
      ({content}) => content.title,
    );

  expect(below(FRAME)).toEqual([ROOF, 'Sweep up']);
  expect(below(FRAME, ROOF)).toEqual(['Sweep up']);
});
