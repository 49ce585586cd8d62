import {
  planArchiving,
  planSharedWrite,
} from '../../../src/domain/projectItem/plans';
import {
  closeContent,
  reopenContent,
} from '../../../src/stores/content/contentEdits';
import {setAssignees, setLabels} from '../../../src/stores/content/listEdits';
import {useBulk} from '../../../src/stores/edit/bulkStore';
import {addAllToProject} from '../../../src/stores/projectItem/addToProject';
import {intentOf} from '../../../src/stores/projectItem/bulkIntents';
import {setItemField} from '../../../src/stores/projectItem/fieldEdits';
import {placeItem} from '../../../src/stores/projectItem/itemEdits';
import {
  convertDraft,
  removeFromProject,
} from '../../../src/stores/projectItem/membershipEdits';
import {useToasts} from '../../../src/stores/toastStore';
import {busyContents} from './browsing';
import {isDraft, shownValue} from './screens';
import {LOGINS} from './stage';
import {delay} from './time';

/** Mostly from either end of a list, where the shared and the new items are. */
export const pickNearEnds = ({pick}, list) =>
  pick(pick([list.slice(0, 3), list.slice(0, 8), list.slice(-3), list]));

function pickEntry(run) {
  const entry = pickNearEnds(run, run.phone.entries());
  run.model.confirmed.delete(entry.item.id);
  return entry;
}

const pickEntries = (run, most) => [
  ...new Set(Array.from({length: 1 + run.roll(most)}, () => pickEntry(run))),
];

const pickValue = ({pick, roll}, {options}) =>
  pick([
    undefined,
    ...(options.length > 0
      ? options.map(({id}) => ({type: 'single_select', optionId: id}))
      : [
          {type: 'number', number: roll(50)},
          {type: 'number', number: roll(50)},
        ]),
  ]);

const statusOf = ({project}) =>
  project.fields.find(({name}) => name === 'Status');

async function setField(run, entry, field) {
  const {github, model, phone} = run;
  const {account} = phone;
  const value = pickValue(run, field);
  const {change} = planSharedWrite(entry, {field, value});
  const outcome = change && (await setItemField(account, change));
  const item = github
    .project(entry.project.id)
    .items.find(({id}) => id === entry.item.id);
  if (outcome?.ok && item) {
    model.confirmed.set(item.id, {
      account,
      item,
      field,
      value: shownValue({fieldValues: {[field.id]: value}}, field),
      updatedAt: item.updatedAt,
    });
  }
  return outcome;
}

const runBulk = ({phone}, plans) =>
  useBulk.of(phone.account).getState().run(plans.map(intentOf));

/** On a screen with project items. */
export const arranging = {
  move(run) {
    const entry = pickEntry(run);
    return setField(run, entry, statusOf(entry));
  },

  moveTwice(run) {
    const entry = pickEntry(run);
    return Promise.all([1, 2].map(() => setField(run, entry, statusOf(entry))));
  },

  setField(run) {
    const entry = pickEntry(run);
    return setField(run, entry, run.pick(entry.project.fields));
  },

  reorder(run) {
    const {item} = pickEntry(run);
    const {item: other} = pickNearEnds(run, run.phone.entries());
    const isNeighbour = other !== item && other.projectId === item.projectId;
    return placeItem(run.phone.account, item, isNeighbour ? other.id : null);
  },

  bulkMove(run) {
    const entries = pickEntries(run, 12);
    const field = statusOf(entries[0]);
    const write = {field, value: pickValue(run, field)};
    return runBulk(
      run,
      entries.map(entry => planSharedWrite(entry, write)),
    );
  },

  archive: run =>
    runBulk(
      run,
      pickEntries(run, 2).map(entry => planArchiving(entry, true)),
    ),

  async archiveAndUndo(run) {
    const toasts = useToasts.of(run.phone.app);
    const hesitation = run.roll(4_000);
    await arranging.archive(run);
    await delay(hesitation);
    return toasts
      .getState()
      .toasts.findLast(({action}) => action)
      ?.action.run();
  },

  addExisting(run) {
    const issuables = busyContents(run).filter(content => !isDraft(content));
    return addAllToProject(run.phone.account, pickEntry(run).project, [
      ...new Set([run.pick(issuables), run.pick(issuables)]),
    ]);
  },

  convert(run) {
    const {item} = pickEntry(run);
    return (
      item.type === 'draft' &&
      convertDraft(run.phone.account, item, run.repository.id)
    );
  },

  remove: run => removeFromProject(run.phone.account, pickEntry(run).item),
};

export const contentInView = ({phone}) =>
  phone.records().contents.get(phone.screen.content.id);

const setList = (run, set, choices) =>
  set(
    run.phone.account,
    contentInView(run),
    choices.filter(() => run.roll(2)),
  );

/** On Item Detail. */
export const triaging = {
  setLabels: run =>
    isDraft(run.phone.screen.content) ||
    setList(run, setLabels, run.repository.labels),

  setAssignees: run =>
    setList(
      run,
      setAssignees,
      LOGINS.map(login => run.github.user(login)),
    ),

  closeOrReopen(run) {
    const content = contentInView(run);
    const change = {open: closeContent, closed: reopenContent}[content.state];
    return change?.(run.phone.account, content);
  },
};
