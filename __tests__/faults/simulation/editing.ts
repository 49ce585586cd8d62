import {
  choiceValue,
  chosenOptions,
  isSameValue,
  textOf,
} from '../../../src/domain/project/fieldValues';
import {planSharedWrite} from '../../../src/domain/projectItem/plans';
import {groupEntries} from '../../../src/domain/projectView/grouping';
import {conflictOf} from '../../../src/domain/textEdit/merge';
import {addAllToProject} from '../../../src/stores/projectItem/addToProject';
import {setItemField} from '../../../src/stores/projectItem/fieldEdits';
import {moveEntry} from '../../../src/stores/projectItem/itemMoves';
import {
  convertDraft,
  removeFromProject,
} from '../../../src/stores/projectItem/membershipEdits';
import {
  askFor,
  itemOnGitHub,
  lastToast,
  pickEntry,
  pickNearEnds,
  secondThoughts,
  setWishes,
  toldBy,
} from './asking';
import {busyContents} from './browsing';
import {marksIn} from './cells';
import {FIELD_NAMES, isDraft, shownValue} from './screens';
import {LOGINS} from './stage';
import {meanwhile} from './teammates';
import {delay} from './time';

export const fieldNamed = ({project}, name) =>
  project.fields.find(field => field.name === name);

export const personNamed = ({github}, login) => ({
  id: github.user(login).id,
  login,
});

export const pickValue = ({pick, roll}, {options}) =>
  pick([
    undefined,
    ...(options.length > 0
      ? options.map(({id}) => ({type: 'single_select', optionId: id}))
      : [roll(50), roll(50)].map(number => ({type: 'number', number}))),
  ]);

export const fieldWish = ({model}, {item, field, value}) => [
  model.ledger.cell(field.issueFieldId ? item.contentId : item.id, field.name),
  shownValue({fieldValues: {[field.id]: value}}, field),
];

async function setField(run, entry, field) {
  const {account} = run.phone;
  const {change} = field
    ? planSharedWrite(entry, {field, value: pickValue(run, field)})
    : {};
  if (!change) {
    return undefined;
  }
  const wish = fieldWish(run, change);
  const outcome = await askFor(run, [wish], () =>
    setItemField(account, change),
  );
  const item = itemOnGitHub(run, entry.item.id);
  if (outcome.ok && item) {
    const {id, updatedAt} = item;
    run.model.confirmed.set(id, {
      account,
      item,
      field,
      value: wish[1],
      updatedAt,
    });
  }
  return outcome;
}

const namesOf = options => options.map(({name}) => name);

function pickClays(run, entry) {
  const {item} = entry;
  const field = fieldNamed(entry, 'Clays');
  const base = {value: item.fieldValues[field.id]};
  const wanted = field.options.filter(() => run.roll(2));
  const value = choiceValue(
    field.type,
    wanted.map(({id}) => id),
  );
  meanwhile(run, item.id, 'theyPickClays');
  return (
    isSameValue(value, base.value) ||
    askFor(
      run,
      setWishes(
        run,
        item.id,
        field.name,
        namesOf(chosenOptions(field, base.value)),
        namesOf(wanted),
      ),
      () => setItemField(run.phone.account, {item, field, value, base}),
      {writesWhole: true},
    )
  );
}

/** Replaces the text that the person has seen, and mostly overwrites when asked. */
async function replaceNotes(run, entry, seen) {
  const {item} = entry;
  const field = fieldNamed(entry, 'Notes');
  const text = `note${(run.noteCount += 1)}x`;
  const base = {value: seen ? {type: 'text', text: seen} : undefined};
  meanwhile(run, item.id, 'theyAddNote');
  const outcome = await askFor(
    run,
    setWishes(run, item.id, field.name, marksIn(seen), [text]),
    () =>
      setItemField(run.phone.account, {
        item,
        field,
        value: {type: 'text', text},
        base,
      }),
    {writesWhole: true},
  );
  const conflict = conflictOf(outcome.failure);
  return conflict && run.roll(3)
    ? replaceNotes(run, entry, conflict.theirs.text)
    : outcome;
}

/** By grouping: what it asks for to put a card in a column. */
const COLUMN_WISHES = {
  status: ({cell}, {item}, {isUnset, title}) => [
    [cell(item.id, 'Status'), isUnset ? null : title],
  ],
  milestone: ({cell}, {item}, {isUnset, title}) => [
    [cell(item.contentId, 'milestone'), isUnset ? null : title],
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

/** To another column, another place or both. Only the toast says how it went. */
async function drag(run, entry, by) {
  const {phone, model} = run;
  const {account} = phone;
  const {item, project} = entry;
  const siblings = phone
    .entries()
    .filter(other => other.item.projectId === project.id);
  const group = by && run.pick(groupEntries(siblings, [project], {by}));
  const {id} = pickNearEnds(run, siblings).item;
  const position =
    group && run.roll(2) ? undefined : {afterId: id === item.id ? null : id};
  const wishes = [
    ...(group ? COLUMN_WISHES[by](model.ledger, entry, group) : []),
    ...(position
      ? [[model.ledger.cell(item.id, 'place'), position.afterId ?? 'top']]
      : []),
  ];

  const asked = model.ledger.ask(wishes, {
    writesWhole: by === 'assignee' && item.type === 'draft',
  });
  const earlier = lastToast(phone);
  await moveEntry(account, entry, {group, position});
  const toast = lastToast(phone) === earlier ? undefined : lastToast(phone);
  asked.end(
    toast?.tone === 'bad' || account.signal.aborted ? 'unsure' : 'saved',
  );

  const undo = await secondThoughts(run, toast);
  if (undo) {
    meanwhile(run, item.id, 'theyMove', 'theyAssign', 'theyTriage');
    const undoing = asked.undo();
    undoing.end(toldBy((await undo()).failure, wishes.length));
  }
}

/** Often the person changes their mind about an item before GitHub has answered. */
async function repeatedly(run, edit) {
  const {phone, roll} = run;
  const {account} = phone;
  const edits = [];
  let entry = pickEntry(run);
  const {id} = entry.item;
  while (entry) {
    edits.push(edit(entry));
    await delay(roll(300));
    const goesOn = edits.length < 3 && roll(2) && !account.signal.aborted;
    entry = goesOn && phone.entries().find(({item}) => item.id === id);
  }
  return Promise.all(edits);
}

const dragging = by => run => repeatedly(run, entry => drag(run, entry, by));

/** On a screen with project items. */
export const arranging = {
  dragToStatus: dragging('status'),
  dragToAssignee: dragging('assignee'),
  dragToMilestone: dragging('milestone'),
  reorder: dragging(undefined),

  setField(run) {
    const name = run.pick(FIELD_NAMES);
    return repeatedly(run, entry =>
      setField(run, entry, fieldNamed(entry, name)),
    );
  },

  pickClays: run => repeatedly(run, entry => pickClays(run, entry)),

  replaceNotes: run =>
    repeatedly(run, entry =>
      replaceNotes(
        run,
        entry,
        textOf(entry.item.fieldValues[fieldNamed(entry, 'Notes').id]),
      ),
    ),

  async addExisting(run) {
    const {ledger} = run.model;
    const {project} = pickEntry(run);
    const issuables = busyContents(run).filter(content => !isDraft(content));
    const chosen = [...new Set([run.pick(issuables), run.pick(issuables)])];
    // Adding what the project has archived restores it.
    const asked = ledger.ask(
      chosen
        .flatMap(({items}) =>
          items.filter(item => item.project.id === project.id),
        )
        .map(({id}) => [ledger.cell(id, 'archived'), null]),
    );
    const {failed} = await addAllToProject(run.phone.account, project, chosen);
    asked.end(failed.length > 0 ? 'unsure' : 'saved');
    return failed.map(({result}) => result);
  },

  convert(run) {
    const {item} = pickEntry(run);
    return (
      item.type === 'draft' &&
      askFor(run, [[run.model.ledger.cell(item.id, 'draft'), null]], () =>
        convertDraft(run.phone.account, item, run.repository.id),
      )
    );
  },

  remove(run) {
    const {item} = pickEntry(run);
    return askFor(run, [[run.model.ledger.cell(item.id, 'exists'), null]], () =>
      removeFromProject(run.phone.account, item),
    );
  },
};
