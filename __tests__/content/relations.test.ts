import {contentDetail} from '../../src/stores/content/contentDetail';
import {
  addSubIssueTitled,
  newSubIssues,
  sendNewSubIssues,
} from '../../src/stores/content/newSubIssues';
import {setRelated} from '../../src/stores/content/relationEdits';
import {relations} from '../../src/stores/content/relations';
import {moveSubIssue} from '../../src/stores/content/subIssueMoves';
import {loaderOf} from '../../src/stores/resource';
import {openShed} from '../edit/fixtures';
import {finish, pass} from '../faults/simulation/time';
import {REFUSAL} from '../support/requests';

const titlesOf = issues => issues.map(({title}) => title);

/** An issue with those sub-issues, open on the phone. */
async function openEpic(...titles) {
  const stage = await openShed();
  const {github, phone, repository} = stage;
  const addIssue = (title, seed) =>
    github.addIssue(repository, {title, ...seed});
  const epic = addIssue('Build the shed');
  const children = titles.map(title => addIssue(title, {parent: epic}));
  const held = ({id}) => phone.records().contents.get(id);
  async function open(issue = epic) {
    for (const resource of [contentDetail, relations]) {
      await finish(loaderOf(phone.account, resource, issue.id).load('open'));
    }
    return issue;
  }
  await open();
  const shown = (relation, issue = epic) =>
    titlesOf(phone.data(relations, issue.id)[relation].map(id => held({id})));
  const kept = () =>
    titlesOf(newSubIssues.list(phone.account).map(({value}) => value));
  return {
    ...stage,
    epic,
    children,
    addIssue,
    open,
    held,
    shown,
    kept,
    add: (...added) =>
      Promise.all(
        added.map(title =>
          addSubIssueTitled(
            phone.account,
            held(epic),
            title,
            stage.shed.project.id,
          ),
        ),
      ),
    retry: () => finish(sendNewSubIssues(phone.account, held(epic))),
    move: (child, direction) =>
      moveSubIssue(phone.account, {
        issueId: epic.id,
        subIssueId: child.id,
        to: direction,
      }),
    relate: (relation, other, isRelated = true) =>
      finish(
        setRelated(
          phone.account,
          {issue: held(epic), relation, other: held(other)},
          isRelated,
        ),
      ),
    /** They are all that was made since the epic, on GitHub and on screen. */
    async expectSubIssues(...expected) {
      await pass(30_000);
      const made = [...epic.repository.issuables.values()].filter(
        ({number}) => number > epic.number,
      );
      expect(titlesOf(epic.subIssues)).toEqual(expected);
      expect(made).toHaveLength(expected.length);
      expect(shown('subIssues')).toEqual(expected);
      expect(kept()).toEqual([]);
    },
  };
}

describe('titles entered one after another', () => {
  test('keep their order, equal ones included, when the first is the slowest', async () => {
    const {network, epic, held, add, expectSubIssues} = await openEpic();
    const fates = [{upMs: 5_000}];
    network.fateOf = ({data}) => data.includes('CreateSubIssue') && fates.pop();

    await finish(add(' Dig\r\n', 'Pour', 'Dig'));

    await expectSubIssues('Dig', 'Pour', 'Dig');
    expect(held(epic).subIssues).toEqual({completed: 0, total: 3});
  });

  test('wait behind a refused one until Retry', async () => {
    const {github, epic, add, kept, retry, expectSubIssues} = await openEpic();
    github.fail('CreateSubIssue', REFUSAL);

    await finish(add('Dig', 'Pour'));
    expect([epic.subIssues, kept()]).toEqual([[], ['Dig', 'Pour']]);

    await retry();
    await expectSubIssues('Dig', 'Pour');
  });

  test.each([true, false])(
    'are made once after a lost reply (applied: %s)',
    async afterApplying => {
      const {github, add, retry, expectSubIssues} = await openEpic('Dig');
      github.fail('CreateSubIssue', 'drop', {afterApplying});

      await finish(add('Dig', 'Pour'));
      await retry();

      await expectSubIssues('Dig', 'Dig', 'Pour');
    },
  );

  test('go on when the next is entered just as the unconfirmed one is found', async () => {
    const {phone, add, cutAfterWrite, expectSubIssues} = await openEpic();
    await cutAfterWrite(add('Dig'));

    phone.setOnline(true);
    await pass(100);
    await finish(add('Pour'));

    await expectSubIssues('Dig', 'Pour');
  });

  test.each([100, 1_000, 6_500, 7_000])(
    'survive a kill after %d ms, with a request still on its way',
    async ms => {
      const {phone, network, add, open, retry, expectSubIssues} =
        await openEpic();
      const fates = [{upMs: 6_000, downMs: 700}];
      network.fateOf = ({data}) =>
        data.includes('CreateSubIssue') ? fates.pop() : {upMs: 200};
      add('Dig', 'Pour', 'Frame');
      await pass(ms);

      await phone.relaunch();
      await open();
      await retry();

      await expectSubIssues('Dig', 'Pour', 'Frame');
    },
  );

  test.each([
    ['refused', github => github.fail('addProjectV2ItemById', REFUSAL)],
    ['cut off', github => github.fail('addProjectV2ItemById', 'drop')],
  ])(
    'join the project after a relaunch, when adding was %s',
    async (_, spoil) => {
      const {github, phone, epic, add, open, retry, expectSubIssues} =
        await openEpic();
      spoil(github);
      add('Dig', 'Pour');
      await pass(5_000);
      expect(epic.subIssues).toMatchObject([{title: 'Dig', items: []}]);

      await phone.relaunch();
      await open();
      await retry();

      await expectSubIssues('Dig', 'Pour');
      expect(epic.subIssues.map(({items}) => items.length)).toEqual([1, 1]);
    },
  );

  test('make no stray issue under the eighth level', async () => {
    const {github, epic, addIssue, add, kept, toasts} = await openEpic();
    let top = epic;
    for (let level = 7; level > 0; level -= 1) {
      github.setParent(top, addIssue(`Level ${level}`));
      top = top.parent;
    }

    await finish(add('Dig'));

    expect(toasts()).toEqual([expect.stringContaining('7 layers')]);
    expect(epic.repository.lastNumber).toBe(top.number);
    expect(kept()).toEqual(['Dig']);
  });
});

test('two quick moves add up, past a colleague’s new sub-issue and a lost reply', async () => {
  const {github, epic, children, addIssue, move, expectSubIssues} =
    await openEpic('Dig', 'Pour');
  addIssue('Frame', {parent: epic, author: 'ravi'});
  github.fail('MoveSubIssue', 'drop', {afterApplying: true});

  await finish(
    Promise.all([move(children[0], 'down'), move(children[0], 'down')]),
  );

  await expectSubIssues('Pour', 'Frame', 'Dig');
});

test('removing a sub-issue that a colleague gave another parent leaves it there', async () => {
  const {github, children, addIssue, relate, shown} = await openEpic('Dig');
  github.setParent(children[0], addIssue('Lay the path'));

  await relate('subIssues', children[0], false);

  expect(children[0].parent.title).toBe('Lay the path');
  expect(shown('subIssues')).toEqual([]);
});

test('Undo gives a removed sub-issue its place, also when its neighbour has left', async () => {
  const {github, epic, children, relate, shown, takeUndo} = await openEpic(
    'Dig',
    'Pour',
    'Frame',
    'Roof',
  );
  await relate('subIssues', children[1], false);
  const undo = takeUndo();
  github.setParent(children[2], null);

  await undo();

  expect(titlesOf(epic.subIssues)).toEqual(['Dig', 'Pour', 'Roof']);
  expect(shown('subIssues')).toEqual(['Dig', 'Pour', 'Roof']);
});

test('linking another issue’s child says so, and Undo gives it back', async () => {
  const {epic, addIssue, open, relate, toasts, takeUndo} = await openEpic();
  const child = await open(addIssue('Dig', {parent: addIssue('Lay the path')}));

  await relate('subIssues', child);
  expect(child.parent).toBe(epic);
  expect(toasts()).toEqual([
    expect.stringContaining('was under “Lay the path”'),
  ]);

  await takeUndo()();
  expect(child.parent.title).toBe('Lay the path');
});

test('a blocker shows on both issues after a lost reply, and one that a colleague removed is no error', async () => {
  const {github, epic, addIssue, open, held, relate, shown} = await openEpic();
  const permit = await open(addIssue('Get a permit'));
  github.fail('AddBlocker', 'drop', {afterApplying: true});

  await relate('blockedBy', permit);
  expect(titlesOf(epic.blockedBy)).toEqual(['Get a permit']);
  expect(shown('blocking', permit)).toEqual(['Build the shed']);
  expect(held(epic).blockedBy).toBe(1);

  github.setBlocker(epic, permit, false);
  expect((await relate('blockedBy', permit, false)).failure).toBeUndefined();
  expect(shown('blockedBy')).toEqual([]);
  expect(held(epic).blockedBy).toBeFalsy();
});
