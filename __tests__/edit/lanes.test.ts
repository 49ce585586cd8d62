import {moveEntry} from '../../src/stores/projectItem/itemMoves';
import {finish} from '../faults/simulation/time';
import {isWrite} from '../support/requests';
import {HINGE, openShed} from './fixtures';

const MIRA = 'Ask mira';

async function withLanes() {
  const stage = await openShed();
  const {phone, shed, entry, group} = stage;
  return {
    ...stage,
    drop: (title, column, [by, lane], afterTitle) =>
      moveEntry(phone.account, entry(title), {
        group: column && group(column),
        lane: group(lane, by),
        position: afterTitle && {afterId: entry(afterTitle).item.id},
      }),
    placeOf: title => [
      shed.value(title),
      shed
        .item(title)
        .content.assignees.map(({login}) => login)
        .join(),
      shed.titles().indexOf(title),
    ],
  };
}

test('a drop sets the column, the lane and the place, and one Undo takes back all three', async () => {
  const {drop, placeOf, toasts, takeUndo} = await withLanes();

  await finish(drop(HINGE, 'Doing', ['assignee', 'ravi'], 'Mend the roof'));
  expect(placeOf(HINGE)).toEqual(['Doing', 'ravi', 4]);
  expect(toasts()).toEqual(['Moved to Doing · ravi']);

  await takeUndo()();
  expect(placeOf(HINGE)).toEqual(['Todo', '', 0]);
});

test('a second drop before the first is confirmed ends in the second’s cell', async () => {
  const {drop, placeOf} = await withLanes();

  await finish(
    Promise.all([
      drop(MIRA, 'Doing', ['assignee', 'ravi']),
      drop(MIRA, 'Todo', ['assignee', 'jonas']),
    ]),
  );

  expect(placeOf(MIRA)).toEqual(['Todo', 'jonas', 5]);
});

describe('in lanes by parent', () => {
  /** "Ask ravi" is under "Ask mira", and "Ask jonas" under an issue outside the project. */
  async function withParents() {
    const stage = await withLanes();
    const {github, shed, repository, refresh} = stage;
    const [mira, ravi, jonas] = ['mira', 'ravi', 'jonas'].map(
      login => shed.item(`Ask ${login}`).content,
    );
    const epic = github.addIssue(repository, {title: 'Epic'});
    github.setParent(ravi, mira);
    github.setParent(jonas, epic);
    await refresh();
    const under = ({title, number}) => ['parent', `${title} #${number}`];
    return {...stage, mira, ravi, jonas, epic, under};
  }

  test('a drop replaces or removes the parent, and Undo gives it back', async () => {
    const {drop, under, takeUndo, mira, ravi, epic} = await withParents();

    await finish(drop(ravi.title, undefined, under(epic)));
    expect(ravi.parent.id).toBe(epic.id);
    await takeUndo()();
    expect(ravi.parent.id).toBe(mira.id);
    await finish(drop(ravi.title, undefined, ['parent', 'No parent']));
    expect(ravi.parent).toBeNull();
  });

  test('Undo leaves a parent that a colleague set since', async () => {
    const {github, drop, under, takeUndo, ravi, jonas, epic} =
      await withParents();

    await finish(drop(ravi.title, undefined, under(epic)));
    github.setParent(ravi, jonas);
    await takeUndo()();

    expect(ravi.parent.id).toBe(jonas.id);
  });

  test('a lost reply is read back, and not sent again', async () => {
    const {github, drop, under, toasts, ravi, epic} = await withParents();
    github.fail('AddSubIssue', 'drop', {afterApplying: true});

    await finish(drop(ravi.title, undefined, under(epic)));

    expect(toasts()).toEqual([`Moved to ${under(epic)[1]}`]);
    expect(github.requestsFor(isWrite)).toHaveLength(1);
  });

  test('a lane that can’t take the item leaves its column alone too', async () => {
    const {github, drop, under, toasts, epic} = await withParents();

    await finish(drop(HINGE, 'Doing', under(epic)));

    expect(toasts()).toEqual(['Only issues have a parent.']);
    expect(github.requestsFor(isWrite)).toEqual([]);
  });

  test('a lane that GitHub refuses is named, and the column can be undone', async () => {
    const {github, shed, refresh, drop, under, toasts, takeUndo, ravi, jonas} =
      await withParents();
    github.setParent(jonas, ravi);
    await refresh();
    const before = shed.value(MIRA);

    await finish(drop(MIRA, 'Doing', under(ravi)));
    expect(toasts()).toEqual([
      expect.stringMatching(/^Moved to Doing, but not to Ask ravi.*circular/),
    ]);

    await takeUndo()();
    expect(shed.value(MIRA)).toBe(before);
  });
});
