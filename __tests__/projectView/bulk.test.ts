import {
  planArchiving,
  planSharedWrite,
} from '../../src/domain/projectItem/plans';
import {useBulk} from '../../src/stores/edit/bulkStore';
import {intentOf} from '../../src/stores/projectItem/bulkIntents';
import {useToasts} from '../../src/stores/toastStore';
import {eventually, signedIn} from '../support/app';
import {isWrite} from '../support/requests';
import {test} from '../support/virtualTime';

async function withNails(count) {
  const phone = await signedIn({sample: false});
  const {github, account} = phone;
  const project = github.addProject({
    title: 'Shed',
    statuses: ['Todo', 'Done'],
  });
  for (let number = 1; number <= count; number += 1) {
    github.addDraft(project, {title: `Nail ${number}`}, {Status: 'Todo'});
  }
  await phone.openProject(project);
  const field = phone.field(project, 'Status');
  const value = {type: 'single_select', optionId: field.options[1].id};
  return {
    phone,
    github,
    project,
    bulk: () => useBulk.of(account).getState(),
    toDone: phone
      .entries(project)
      .map(entry => intentOf(planSharedWrite(entry, {field, value}))),
    doneThere: () =>
      project.items.filter(item => github.fieldValue(item, 'Status') === 'Done')
        .length,
    doneHere: () =>
      phone
        .entries(project)
        .filter(
          ({item}) => item.fieldValues[field.id].optionId === value.optionId,
        ).length,
  };
}

test('changes go out in order, five to a request and a second apart', async () => {
  const {phone, github, project, bulk, toDone, doneThere} = await withNails(12);

  await bulk().run(toDone);

  const writes = github.requestsFor(isWrite);
  expect(writes.map(({fields}) => fields.length)).toEqual([5, 5, 2]);
  expect(
    writes.flatMap(({variables}) =>
      Object.values(variables).map(({itemId}) => itemId),
    ),
  ).toEqual(project.items.map(({id}) => id));
  expect(writes[1].startedAt - writes[0].endedAt).toBeGreaterThanOrEqual(990);
  expect(doneThere()).toBe(12);
  expect(phone.toasts()).toEqual(['12 of 12 updated']);
  expect(bulk()).toMatchObject({progress: undefined, report: undefined});
});

test('a refused change rolls back alone, is reported, and succeeds when tried again', async () => {
  const {phone, github, bulk, toDone, doneHere, doneThere} = await withNails(3);
  github.fail('Batch', {
    type: 'UNPROCESSABLE',
    message: 'It is locked.',
    at: 'write1',
  });

  await bulk().run(toDone);

  const {failed} = bulk().report;
  expect(failed.map(({intent, reason}) => [intent.title, reason])).toEqual([
    ['Nail 2', 'Not accepted. It is locked.'],
  ]);
  expect(doneHere()).toBe(2);

  await bulk().run(failed.map(({intent}) => intent));
  expect(phone.toasts()).toEqual(['2 of 3 updated', '1 of 1 updated']);
  expect([doneHere(), doneThere()]).toEqual([3, 3]);
});

test('changes whose reply was lost count as updated and are not sent again', async () => {
  const {phone, github, bulk, toDone} = await withNails(3);
  github.fail('Batch', 'drop', {afterApplying: true});

  await bulk().run(toDone);

  expect(phone.toasts()).toEqual(['3 of 3 updated']);
  expect(github.requestsFor(isWrite)).toHaveLength(1);
});

test('cancelling lets the request under way finish and sends no more', async () => {
  const {phone, github, bulk, toDone, doneHere, doneThere} =
    await withNails(12);
  const first = github.hold('Batch');

  const running = bulk().run(toDone);
  await first.arrived;
  bulk().cancel();
  expect(bulk().progress).toEqual({done: 0, total: 12, isCancelled: true});
  first.release();

  expect((await running).failed).toEqual([]);
  expect([doneHere(), doneThere()]).toEqual([5, 5]);
  expect(phone.toasts()).toEqual(['5 of 12 updated']);
});

test('losing the network fails the rest, and queues nothing', async () => {
  const {phone, github, bulk, toDone, doneHere} = await withNails(17);
  const first = github.hold('Batch');

  const running = bulk().run(toDone);
  await first.arrived;
  phone.device.connectivity.set(false);
  first.release();
  const {failed} = await running;

  expect(failed.map(({reason}) => reason)).toEqual(
    Array(12).fill('Offline. Editing needs a connection'),
  );
  expect(doneHere()).toBe(5);
  expect(github.requestsFor(isWrite)).toHaveLength(1);
});

test('Undo restores exactly the items that were archived', async () => {
  const {phone, github, project, bulk} = await withNails(4);
  const before = phone.entries(project);
  github.fail('Batch', {type: 'UNPROCESSABLE', at: 'write0'});

  await bulk().run(
    before.slice(0, 3).map(entry => intentOf(planArchiving(entry, true))),
  );
  expect(phone.entries(project).map(({content}) => content.title)).toEqual([
    'Nail 1',
    'Nail 4',
  ]);

  useToasts.of(phone.app).getState().toasts[0].action.run();
  await eventually(() => expect(phone.toasts()).toContain('2 of 2 updated'));
  expect(phone.entries(project).map(({item}) => item.id)).toEqual(
    before.map(({item}) => item.id),
  );
});

test('signing out ends a run without a word', async () => {
  const {phone, github, bulk, toDone} = await withNails(12);
  const first = github.hold('Batch');

  const running = bulk().run(toDone);
  await first.arrived;
  await phone.session().signOut();
  first.release();
  await running;

  expect(github.requestsFor(isWrite)).toHaveLength(1);
  expect(phone.toasts()).toEqual([]);
});
