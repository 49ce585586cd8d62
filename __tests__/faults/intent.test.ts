import {MINUTE, SECOND} from '../../dev/github/world/time';
import {saveEdit} from '../../src/stores/content/textEdits';
import {unsavedEditOf} from '../../src/stores/content/unsavedEdits';
import {runIntent, runStep} from '../../src/stores/edit';
import {runBulk} from '../../src/stores/edit/bulkStore';
import {undoOf} from '../../src/stores/edit/undo';
import {propertyIntent} from '../../src/stores/projectItem/bulkIntents';
import {
  archiveStep,
  positionStep,
} from '../../src/stores/projectItem/itemEdits';
import {moveEntry} from '../../src/stores/projectItem/itemMoves';
import {HINGE, openShed} from '../edit/fixtures';
import {isWrite, REFUSAL} from '../support/requests';
import {finish, pass} from './simulation/time';

test('a bulk removal takes away a label and an assignee that the app doesn’t show yet', async () => {
  const {github, phone, shed, entry} = await openShed();
  const {content} = shed.item('Ask mira');

  for (const [property, unseen, removed] of [
    ['labels', 'bug', ['bug', 'from another repository']],
    ['assignees', 'ravi', entry('Ask ravi').content.assignees],
  ]) {
    github.edit(content, {[property]: [unseen]});
    const intent = propertyIntent(phone.account, entry('Ask mira'), {
      property,
      removed,
      added: [],
    });
    expect((await finish(runBulk(phone.account, [intent]))).failed).toEqual([]);
    expect(content[property]).toEqual([]);
  }
});

test('a move to the assignee that the app still shows is written', async () => {
  const {github, shed, move} = await openShed();
  const {content} = shed.item('Ask mira');
  github.edit(content, {assignees: []});

  await finish(move('Ask mira', 'mira', 'assignee'));

  expect(content.assignees.map(({login}) => login)).toEqual(['mira']);
});

test('a card handed on twice has only the last assignee, although the first move failed', async () => {
  const {github, shed, move} = await openShed();
  github.fail('RemoveAssignees', REFUSAL);

  await finish(
    Promise.all(
      ['ravi', 'jonas'].map(login => move('Ask mira', login, 'assignee')),
    ),
  );

  expect(
    shed.item('Ask mira').content.assignees.map(({login}) => login),
  ).toEqual(['jonas']);
});

test('archiving an item a second time offers no Undo of the first', async () => {
  const {phone, entry} = await openShed();
  const intent = {
    steps: [archiveStep({item: entry(HINGE).item, archived: true})],
  };

  const results = await finish(
    Promise.all([1, 2].map(() => runIntent(phone.account, intent))),
  );

  expect(results.map(result => undoOf(result).steps.length)).toEqual([1, 0]);
});

test('a cut write of the value that was there already doesn’t land on top of the next', async () => {
  const {network, shed, move} = await openShed();
  const fates = [{upMs: 8 * SECOND, cutMs: 100}];
  network.fateOf = ({data}) => data.includes('mutation') && fates.pop();

  await finish(move(HINGE, 'Todo'));
  await finish(move(HINGE, 'Done'));
  await pass(20 * SECOND);

  expect(shed.value(HINGE)).toBe('Done');
});

test('a lagging list is no proof that an item went back to its old place', async () => {
  const {github, phone, entry} = await openShed({listLag: 2 * MINUTE});
  const place = afterId =>
    finish(
      runStep(phone.account, positionStep({item: entry(HINGE).item, afterId})),
    );
  await place(entry('Mend the roof').item.id);
  github.fail('PlaceItem', 'drop');

  expect((await place(null)).failure.facts.isUnconfirmed).toBe(true);
});

test('Undo brings back the place of an item that was archived while its move waited', async () => {
  const {github, phone, shed, entry, group, refresh, takeUndo} =
    await openShed();
  const {account} = phone;
  const moved = entry(HINGE);
  const order = () => shed.project.items.map(({id}) => id);
  const before = order();
  const reply = github.hold(isWrite);

  const moving = moveEntry(account, moved, {
    group: group('Done'),
    position: {afterId: before.at(-1)},
  });
  await finish(reply.arrived);
  github.setArchived(shed.item(HINGE), true);
  await refresh();
  reply.release();
  await finish(moving);
  expect(order().at(-1)).toBe(moved.item.id);

  await takeUndo()();

  expect(order()).toEqual(before);
});

describe('an unconfirmed save of text that turns out to have arrived', () => {
  async function afterCutSave() {
    const stage = await openShed();
    const {account} = stage.phone;
    const {id} = stage.entry(HINGE).content;
    const kept = unsavedEditOf(account, id);
    function save() {
      const {base, ...edited} = kept.get();
      return saveEdit(account, id, {base, edited});
    }
    kept.keep({title: HINGE, body: 'Thin oil', base: {title: HINGE, body: ''}});
    await stage.cutAfterWrite(save());
    return {...stage, kept, save};
  }

  test('no longer counts as unsaved', async () => {
    const {phone, kept} = await afterCutSave();
    expect(kept.get()).toBeDefined();

    phone.setOnline(true);
    await pass(10 * SECOND);

    expect(kept.get()).toBeUndefined();
  });

  test('is no conflict for what was typed since', async () => {
    const {phone, shed, kept, save} = await afterCutSave();
    kept.keep({...kept.get(), body: 'Thin oil, two drops'});

    phone.setOnline(true);
    await pass(10 * SECOND);
    await finish(save());

    expect(shed.item(HINGE).content.body).toBe('Thin oil, two drops');
  });
});
