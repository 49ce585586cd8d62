import {nextIteration} from '../../src/domain/projectSetup/iterations';
import {restoreBackups} from '../../src/stores/projectSetup/valueBackups';
import {finish, pass} from '../faults/simulation/time';
import {isWrite} from '../support/requests';
import {openFiring} from './fixtures';

const THREE = ['Sprint 1', 'Sprint 2', 'Sprint 3'];

test.each([
  ['Sprint 09', '2030-03-10', 'Sprint 10', '2030-03-18'],
  ['2030 week 9 (beta)', '2030-03-20', '2030 week 10 (beta)', '2030-03-18'],
  ['Polish', '2030-05-01', 'Polish 2', '2030-04-29'],
])('after “%s”, on %s, comes “%s” from %s', (last, day, title, startDate) => {
  const iteration = {
    id: 'a',
    title: last,
    startDate: '2030-03-04',
    duration: 14,
  };
  expect(nextIteration([iteration], day)).toMatchObject({
    title,
    startDate,
    duration: 14,
  });
});

test('every id goes back, completed sprints included, so one write is enough', async () => {
  const {github, held, field, addSprint, values, backups} = await openFiring();
  const before = values();
  const {iterations} = github.field(held, 'Sprint');
  expect((await finish(addSprint())).ok).toBe(true);
  expect(github.field(held, 'Sprint').iterations.slice(0, 2)).toEqual(
    iterations,
  );
  expect(field('Sprint').iterations.map(it => it.title)).toEqual(THREE);
  expect(values()).toEqual(before);
  expect(github.requestsFor(isWrite)).toHaveLength(1);
  expect(backups()).toEqual([]);
});

describe.each(['dropsValues', 'ignoresIds'])(
  'a GitHub that %s',
  listReplacement => {
    test('gets every value back, also those that its lists don’t show yet', async () => {
      const {github, item, addSprint, values, backups} = await openFiring({
        listReplacement,
        listLag: 120_000,
      });
      github.setValue(item('Loose'), 'Sprint', 'Sprint 2', 'ravi');
      const before = values();
      await finish(addSprint());
      expect(values()).toEqual(before);
      expect(backups()).toEqual([]);
    });

    test('gets back what colleagues set, changed or cleared while the values were being read', async () => {
      const {github, item, addSprint, values} = await openFiring({
        listReplacement,
      });
      const reply = github.hold('ValuesOfItems');
      const adding = addSprint();
      await finish(reply.arrived);
      github.setValue(item('Loose'), 'Sprint', 'Sprint 2', 'ravi');
      github.setValue(item('Pot 2'), 'Sprint', 'Sprint 2', 'ravi');
      github.setValue(item('Pot 3'), 'Sprint', null, 'ravi');
      const expected = values();
      reply.release();
      await finish(adding);
      expect(values()).toEqual(expected);
    });

    test.each([1, 2, 3, 4, 5])(
      'gets them back after a kill at write %i',
      async count => {
        const {github, phone, addSprint, sprintTitles, values, backups} =
          await openFiring({listReplacement});
        const before = values();
        const seen = new Set();
        const reply = github.hold(
          request => isWrite(request) && seen.add(request).size === count,
        );
        addSprint();
        await finish(reply.arrived);
        await phone.relaunch();
        reply.release();
        expect(backups()).toHaveLength(1);
        await finish(restoreBackups(phone.account));
        expect(sprintTitles()).toEqual(THREE);
        expect(values()).toEqual(before);
        expect(backups()).toEqual([]);
      },
    );
  },
);

test('after a lost connection, a value that a colleague has set since stays', async () => {
  const {github, phone, item, addSprint, values, backups} = await openFiring({
    listReplacement: 'dropsValues',
  });
  const expected = values().with(2, ['Sprint 3', false]);
  const reply = github.hold(isWrite);
  const adding = addSprint();
  await finish(reply.arrived);
  phone.setOnline(false);
  reply.release();
  expect((await finish(adding)).failure.facts.isUnconfirmed).toBe(true);
  expect(backups()).toHaveLength(1);

  github.setValue(item('Pot 2'), 'Sprint', 'Sprint 3', 'ravi');
  phone.setOnline(true);
  await finish(restoreBackups(phone.account));
  expect(values()).toEqual(expected);
});

test('values that GitHub drops just after the next launch are put back', async () => {
  const {network, phone, addSprint, sprintTitles, values} = await openFiring({
    listReplacement: 'dropsValues',
  });
  const before = values();
  const sent = new Promise(resolve => {
    network.fateOf = ({data}) => {
      const isTheWrite = data.includes('mutation UpdateField');
      if (isTheWrite) {
        resolve();
      }
      return isTheWrite ? {upMs: 8_000} : {};
    };
  });
  addSprint();
  await finish(sent);
  await phone.relaunch();
  await finish(restoreBackups(phone.account));
  await pass(10_000);
  expect(sprintTitles()).toEqual(THREE);
  expect(values()).toEqual(before);
});

test('a value that a colleague clears meanwhile is not put back', async () => {
  const {github, item, addSprint, values} = await openFiring();
  const expected = values().with(4, [null, false]);
  const reply = github.hold(isWrite);
  const adding = addSprint();
  await finish(reply.arrived);
  github.setValue(item('Pot 4'), 'Sprint', null, 'ravi');
  reply.release();
  await finish(adding);
  expect(values()).toEqual(expected);
});

test('what the team empties or deletes between a kill and the next launch stays that way', async () => {
  const {github, phone, held, addSprint, values, backups} = await openFiring();
  const reply = github.hold(isWrite);
  addSprint();
  await finish(reply.arrived);
  await phone.relaunch();
  reply.release();
  await pass(10 * 60_000);
  held.items.slice(3).forEach(item => github.setValue(item, 'Sprint', null));
  github.field(held, 'Sprint').iterations.shift();
  const expected = values();
  await finish(restoreBackups(phone.account));
  expect(values()).toEqual(expected);
  expect(backups()).toEqual([]);
});

test('130 values come back, though the app is killed every 17 seconds', async () => {
  const {github, phone, held, addSprint, values, backups} = await openFiring({
    listReplacement: 'ignoresIds',
  });
  for (let index = 0; index < 122; index += 1) {
    const item = github.addDraft(
      held,
      {title: `Jug ${index}`},
      {Sprint: `Sprint ${1 + (index % 2)}`},
    );
    github.setArchived(item, index % 7 === 0);
  }
  const before = values();
  addSprint();
  let kills = 0;
  do {
    await pass(17_000);
    await phone.relaunch();
    restoreBackups(phone.account);
    kills += 1;
  } while (backups().length > 0 && kills < 20);
  expect(kills).toBeGreaterThan(2);
  expect(values()).toEqual(before);
});

test('an item that GitHub refuses holds up none of the others, and stays in the backup', async () => {
  const {github, phone, held, item, addSprint, values, backups} =
    await openFiring({
      listReplacement: 'dropsValues',
    });
  for (let index = 0; index < 30; index += 1) {
    github.addDraft(held, {title: `Jug ${index}`}, {Sprint: 'Sprint 2'});
  }
  const before = values();
  const {id} = item('Pot 2');
  github.fail(request => isWrite(request) && request.body.includes(id), {
    type: 'FORBIDDEN',
  });
  await finish(addSprint());
  expect(values().slice(8)).toEqual(before.slice(8));
  expect(backups()[0].value.items).toContainEqual(
    expect.objectContaining({id}),
  );

  await finish(restoreBackups(phone.account));
  expect(values()).toEqual(before);
  expect(backups()).toEqual([]);
});

test('a throttled list isn’t sent a minute later, so a colleague’s new sprint stays', async () => {
  const {github, held, item, addSprint, sprintTitles, values} =
    await openFiring();
  github.fail('UpdateField', 'secondaryLimit');
  const adding = addSprint();
  await pass(20_000);
  expect(github.requestsFor('UpdateField')).toHaveLength(1);
  github.field(held, 'Sprint').iterations.push({
    id: 'a',
    title: 'Launch',
    startDate: '2030-06-03',
    duration: 7,
  });
  github.setValue(item('Loose'), 'Sprint', 'Launch', 'ravi');
  const expected = values();
  expect((await finish(adding)).failure.kind).toBe('throttled');
  await pass(60_000);
  await finish(addSprint());
  expect(sprintTitles()).toEqual([...THREE, 'Launch']);
  expect(values()).toEqual(expected);
});

test('a lost reply is read back, and the list is sent once', async () => {
  const {github, addSprint, values} = await openFiring({
    listReplacement: 'ignoresIds',
  });
  const before = values();
  github.fail('UpdateField', 'badGateway', {afterApplying: true});
  expect((await finish(addSprint())).ok).toBe(true);
  expect(github.requestsFor('UpdateField')).toHaveLength(1);
  expect(values()).toEqual(before);
});

test('a colleague’s new sprint is kept, and one on the same days refuses ours', async () => {
  const {github, held, addSprint, sprintTitles} = await openFiring();
  const theirs = (title, startDate) =>
    github
      .field(held, 'Sprint')
      .iterations.push({id: title, title, startDate, duration: 7});
  theirs('Launch', '2030-06-03');
  await finish(addSprint());
  expect(sprintTitles()).toEqual([...THREE, 'Launch']);

  theirs('Rest', '2030-06-10');
  expect((await finish(addSprint())).failure.message).toMatch(/overlap Rest/);
  expect(github.requestsFor(isWrite)).toHaveLength(1);
});

test.each([
  [
    'the schema takes no ids',
    ({github}) =>
      (github.settings.absentFromSchema = ['ProjectV2Iteration.id']),
  ],
  [
    'an item can’t be read',
    ({github}) =>
      github.fail('ValuesOfItems', {type: 'FORBIDDEN', at: 'nodes.1'}),
  ],
  [
    'the values can’t be stored',
    ({device}) =>
      jest
        .spyOn(device.keyValueStore, 'setItem')
        .mockRejectedValue(new Error('Disk full')),
  ],
])('nothing is sent if %s', async (_, spoil) => {
  const firing = await openFiring();
  spoil(firing);
  expect((await finish(firing.addSprint())).ok).toBe(false);
  expect(firing.github.requestsFor(isWrite)).toEqual([]);
});

test('values that couldn’t be put back hold up the next edit, and outlive a sign-out', async () => {
  const {github, phone, addSprint, sprintTitles, values} = await openFiring({
    listReplacement: 'dropsValues',
  });
  const before = values();
  github.fail('ProjectMeta', {type: 'FORBIDDEN'}, {times: 2});
  await finish(addSprint());
  expect((await finish(addSprint())).ok).toBe(false);
  expect(sprintTitles()).toEqual(THREE);

  await finish(phone.session().signOut());
  await phone.signIn();
  await finish(restoreBackups(phone.account));
  expect(values()).toEqual(before);
});
