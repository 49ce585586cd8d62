import {CLOCK_TOLERANCE_MS} from '../../../src/api/github/transport/failures';
import {
  choiceValue,
  chosenOptions,
  isSameValue,
  textOf,
} from '../../../src/domain/project/fieldValues';
import {planSharedWrite} from '../../../src/domain/projectItem/plans';
import {conflictOf} from '../../../src/domain/textEdit/merge';
import {addAllToProject} from '../../../src/stores/projectItem/addToProject';
import {setItemField} from '../../../src/stores/projectItem/fieldEdits';
import {
  convertDraft,
  removeFromProject,
} from '../../../src/stores/projectItem/membershipEdits';
import {
  askFor,
  itemOnGitHub,
  lastToast,
  pickEntry,
  repeatedly,
  secondThoughts,
  setWishes,
} from './asking';
import {busyContents} from './browsing';
import {marksIn} from './cells';
import {dragging} from './dragging';
import {FIELD_NAMES, isDraft, shownValue} from './screens';
import {DAYS} from './stage';
import {meanwhile} from './teammates';

export const fieldNamed = ({project}, name) =>
  project.fields.find(field => field.name === name);

export const personNamed = ({github}, login) => ({
  id: github.user(login).id,
  login,
});

const VALUES = {
  single_select: ({options}) => options.map(({id}) => ({optionId: id})),
  iteration: ({iterations}) => iterations.map(({id}) => ({iterationId: id})),
  date: () => DAYS.map(date => ({date})),
  number: (_, {roll}) => [roll(50), roll(50)].map(number => ({number})),
};

export function pickValue(run, field) {
  const value = run.pick([undefined, ...VALUES[field.type](field, run)]);
  return value && {type: field.type, ...value};
}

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

/** On a screen with project items. */
export const arranging = {
  dragToStatus: dragging('status'),
  dragToAssignee: dragging('assignee'),
  dragToMilestone: dragging('milestone'),
  dragToParent: dragging('parent'),
  dragToLane: dragging('status', 'type'),
  reorder: dragging(),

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
    const itemsOf = contents =>
      contents.flatMap(({items}) =>
        items.filter(item => item.project.id === project.id),
      );
    // Adding what the project has archived restores it.
    const asked = ledger.ask(
      itemsOf(chosen).map(({id}) => [ledger.cell(id, 'archived'), null]),
    );
    const askedAt = run.github.now();
    const {failed} = await addAllToProject(run.phone.account, project, chosen);
    asked.end(failed.length > 0 ? 'unsure' : 'saved');

    const undo = await secondThoughts(run, lastToast(run.phone));
    if (undo) {
      // GitHub answers a repeat like an addition, so one made moments before passes for the person's.
      const added = itemsOf(chosen).filter(
        ({createdAt}) => createdAt >= askedAt - CLOCK_TOLERANCE_MS,
      );
      const undoing = [
        asked.undo(),
        ledger.ask(added.map(({id}) => [ledger.cell(id, 'exists'), null])),
      ];
      await undo();
      undoing.forEach(({end}) => end('unsure'));
    }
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
