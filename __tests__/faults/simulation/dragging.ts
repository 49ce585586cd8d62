import {predecessorIn} from '../../../src/domain/lists';
import {groupEntries} from '../../../src/domain/projectView/grouping';
import {moveEntry} from '../../../src/stores/projectItem/itemMoves';
import {useRecords} from '../../../src/stores/records/recordStore';
import {askByToast, pickNearEnds, repeatedly, toldBy} from './asking';
import {LOGINS} from './stage';
import {meanwhile} from './teammates';

/** By grouping: a teammate's edit of the same thing. */
const RIVALS = {
  status: 'theyMove',
  milestone: 'theyTriage',
  parent: 'theySetParent',
  assignee: 'theyAssign',
};

/** By grouping: what it asks for to put a card in a column. */
const COLUMN_WISHES = {
  status: ({cell}, {item}, {isUnset, title}) => [
    [cell(item.id, 'Status'), isUnset ? null : title],
  ],
  milestone: ({cell}, {item}, {isUnset, title}) => [
    [cell(item.contentId, 'milestone'), isUnset ? null : title],
  ],
  type: ({cell}, {item}, {isUnset, title}) => [
    [cell(item.contentId, 'issueType'), isUnset ? null : title],
  ],
  parent: ({cell}, {item}, {example}) => [
    [cell(item.contentId, 'parent'), example?.parent?.id ?? null],
  ],
  assignee: (ledger, {item, content}, {title}) =>
    LOGINS.flatMap(login => {
      const cell = ledger.cell(item.contentId, 'assignees', login);
      const wasThere =
        content?.assignees.some(person => person.login === login) ||
        ledger.isAwaited(cell);
      const isWanted = title.includes(login);
      return isWanted || wasThere ? [[cell, isWanted || null]] : [];
    }),
};

/** Tells the ledger each place that the app has for an item while `work` goes on. */
function watchingPlace({phone, model: {ledger}}, {id, projectId}, work) {
  const records = useRecords.of(phone.account);
  const look = ({orders}) =>
    ledger.noteShown(
      ledger.cell(id, 'place'),
      predecessorIn(orders.get(projectId) ?? [], id) ?? 'top',
    );
  look(records.getState());
  return work().finally(records.subscribe(look));
}

/** To another column, lane or place, or all three. Only the toast says how it went. */
async function drag(run, entry, by, lanesBy) {
  const {phone, model} = run;
  const {account} = phone;
  const {item, project} = entry;
  const siblings = phone
    .entries()
    .filter(other => other.item.projectId === project.id);
  const [group, lane] = [by, lanesBy].map(
    kind => kind && run.pick(groupEntries(siblings, [project], {by: kind})),
  );
  const {id} = pickNearEnds(run, siblings).item;
  const position =
    group && run.roll(2) ? undefined : {afterId: id === item.id ? null : id};
  const wishes = [
    ...(group ? COLUMN_WISHES[by](model.ledger, entry, group) : []),
    ...(lane ? COLUMN_WISHES[lanesBy](model.ledger, entry, lane) : []),
    ...(position
      ? [[model.ledger.cell(item.id, 'place'), position.afterId ?? 'top']]
      : []),
  ];

  const move = () => moveEntry(account, entry, {group, lane, position});
  const {asked, undo} = await askByToast(
    run,
    wishes,
    () => watchingPlace(run, item, move),
    {
      writesWhole: by === 'assignee' && item.type === 'draft',
    },
  );
  if (undo) {
    meanwhile(run, item.id, 'theyReorder', ...(by ? [RIVALS[by]] : []));
    const undoing = asked.undo();
    undoing.end(toldBy((await undo()).failure, wishes.length));
  }
}

export const dragging = (by, lanesBy) => run =>
  repeatedly(run, entry => drag(run, entry, by, lanesBy));
