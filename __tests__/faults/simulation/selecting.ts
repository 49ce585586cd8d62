import {
  planArchiving,
  planSharedWrite,
} from '../../../src/domain/projectItem/plans';
import {runBulk} from '../../../src/stores/edit/bulkStore';
import {
  intentOf,
  propertyIntent,
} from '../../../src/stores/projectItem/bulkIntents';
import {lastToast, pickEntry, secondThoughts, toldBy} from './asking';
import {fieldNamed, fieldWish, personNamed, pickValue} from './editing';
import {ISSUE_TYPES, LABELS, LOGINS, MILESTONES} from './stage';
import {meanwhile} from './teammates';

const pickEntries = (run, most) => [
  ...new Map(
    Array.from({length: 1 + run.roll(most)}, () => pickEntry(run)).map(
      entry => [entry.item.id, entry],
    ),
  ).values(),
];

function toldIn({updated, failed}, {item}, partCount) {
  const isOwn = ({intent}) => intent.id === item.id;
  const failure = failed.find(isOwn)?.result.failure;
  return failure || updated.some(isOwn)
    ? toldBy(failure, partCount)
    : 'refused';
}

/** Runs an edit of several items, and perhaps its Undo. `rival` is the teammate's edit of the same thing. */
export async function inBulk(
  run,
  {most = 20, rival, wishesOf, intentFor, send = runBulk},
) {
  const {phone, model} = run;
  const entries = pickEntries(run, most);
  const interfere = () => meanwhile(run, run.pick(entries).item.id, rival);
  const wishes = entries.map(entry => wishesOf(entry, model.ledger.cell));
  const endAll = (asks, report) =>
    asks.forEach((asked, index) =>
      asked.end(toldIn(report, entries[index], wishes[index].length)),
    );

  interfere();
  const asks = entries.map((entry, index) =>
    model.ledger.ask(wishes[index], {
      writesWhole: entry.item.type === 'draft' && rival === 'theyAssign',
    }),
  );
  const report = await send(phone.account, entries.map(intentFor));
  endAll(asks, report);

  const undo = await secondThoughts(run, lastToast(phone));
  if (undo) {
    interfere();
    entries.forEach(({item}) => model.confirmed.delete(item.id));
    const undoing = asks.map(asked => asked.undo());
    endAll(undoing, await undo());
  }
  return report.failed.map(({result}) => result);
}

const setProperty = (run, edit, rival, aspect, value) =>
  inBulk(run, {
    rival,
    wishesOf: ({item}, cell) => [[cell(item.contentId, aspect), value || null]],
    intentFor: entry => propertyIntent(run.phone.account, entry, edit),
  });

function changeList(run, property, rival, name, member) {
  const isAdding = run.roll(2) > 0;
  const [added, removed] = isAdding ? [[member], []] : [[], [member]];
  return setProperty(
    run,
    {property, added, removed},
    rival,
    `${property}/${name}`,
    isAdding,
  );
}

function setNamed(run, property, names) {
  const name = run.pick([...names, undefined]);
  return setProperty(run, {property, name}, 'theyTriage', property, name);
}

/** In select mode. */
export const selecting = {
  bulkMove(run) {
    const field = fieldNamed(pickEntry(run), 'Status');
    const value = pickValue(run, field);
    return inBulk(run, {
      rival: 'theyMove',
      wishesOf: ({item}) => [fieldWish(run, {item, field, value})],
      intentFor: entry => intentOf(planSharedWrite(entry, {field, value})),
    });
  },

  archive: run =>
    inBulk(run, {
      most: 2,
      rival: 'theyArchiveOrRestore',
      wishesOf: ({item}, cell) => [[cell(item.id, 'archived'), true]],
      intentFor: entry => intentOf(planArchiving(entry, true)),
    }),

  bulkAssign(run) {
    const login = run.pick(LOGINS);
    return changeList(
      run,
      'assignees',
      'theyAssign',
      login,
      personNamed(run, login),
    );
  },

  bulkLabel(run) {
    const name = run.pick(LABELS);
    return changeList(run, 'labels', 'theyTriage', name, name);
  },

  bulkMilestone: run => setNamed(run, 'milestone', MILESTONES),

  bulkType: run => setNamed(run, 'issueType', ISSUE_TYPES),

  bulkCloseOrReopen(run) {
    const state = run.pick(['open', 'completed']);
    return setProperty(
      run,
      {property: 'state', state},
      'theyCloseOrReopen',
      'closed',
      state !== 'open',
    );
  },
};
