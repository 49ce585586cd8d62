import {SECOND} from '../../dev/github/world/time';
import {
  closeContent,
  setIssueType,
  setMilestone,
} from '../../src/stores/content/contentEdits';
import {setAssignees} from '../../src/stores/content/listEdits';
import {setRelated} from '../../src/stores/content/relationEdits';
import {runBulk} from '../../src/stores/edit/bulkStore';
import {reportInterruptedEdits} from '../../src/stores/edit/interruptedEdits';
import {intentOf} from '../../src/stores/projectItem/bulkIntents';
import {setIssueField} from '../../src/stores/projectItem/fieldEdits';
import {moveEntry} from '../../src/stores/projectItem/itemMoves';
import {
  archiveEntry,
  removeFromProject,
} from '../../src/stores/projectItem/membershipEdits';
import {useToasts} from '../../src/stores/toastStore';
import {finish, pass} from '../faults/simulation/time';
import {isWrite} from '../support/requests';
import {HINGE, openShed} from './fixtures';

const ISSUE = 'Ask ravi';
const NEVER = {upMs: 3_000_000};

/** Relaunches, and gives the list that each toast from then on joins. */
async function relaunch({phone}) {
  await phone.relaunch();
  const told = [];
  useToasts.of(phone.app).subscribe(({toasts}, before) => {
    for (const toast of toasts.filter(it => !before.toasts.includes(it))) {
      told.push(`${toast.message} | ${toast.detail}`);
    }
  });
  reportInterruptedEdits(phone.account);
  return told;
}

async function toldAfterRelaunch(stage) {
  const told = await relaunch(stage);
  stage.phone.setOnline(true);
  await pass(30 * SECOND);
  return told;
}

const EDITS = {
  'change of Status': ({move}) => move(ISSUE, 'Done'),
  'change of Urgency'({repository}, account, {content}) {
    const {id, name, options} = repository.owner.issueFields.at(-1);
    return setIssueField(account, content.id, {
      field: {id, name, issueFieldId: id, type: 'single_select'},
      value: {type: 'single_select', optionId: options[0].id},
    });
  },
  'change of assignees': (_, account, {content}) =>
    setAssignees(account, content, []),
  'change of milestone': (_, account, {content}) =>
    setMilestone(account, content, {title: 'Spring'}),
  'change of type': (_, account, {content}) =>
    setIssueType(account, content, {name: 'Bug'}),
  'change of state': (_, account, {content}) => closeContent(account, content),
  'change of parent': ({entry}, account, {content: issue}) =>
    setRelated(
      account,
      {issue, relation: 'parent', other: entry('Ask mira').content},
      true,
    ),
};

describe.each([
  ...Object.entries(EDITS),
  ['change', (_, account, entry) => archiveEntry(account, entry)],
  ['change', (_, account, {item}) => removeFromProject(account, item)],
])('after a relaunch, a %s', (change, edit) => {
  const begin = stage => edit(stage, stage.phone.account, stage.entry(ISSUE));

  test('that was unconfirmed and did arrive is said to be saved', async () => {
    const stage = await openShed();
    await stage.cutAfterWrite(begin(stage));
    await pass(SECOND);

    expect(await toldAfterRelaunch(stage)).toEqual([
      `The unconfirmed change was saved after all | ${ISSUE}`,
    ]);
  });

  test('that never arrived is said to be missing, once, and isn’t sent again', async () => {
    const stage = await openShed();
    stage.network.fateOf = ({data}) => data.includes('mutation') && NEVER;
    begin(stage);
    await pass(SECOND);

    expect(await toldAfterRelaunch(stage)).toEqual([
      `GitHub doesn’t have your last ${change} | ${ISSUE}`,
    ]);
    expect(await toldAfterRelaunch(stage)).toEqual([]);
    expect(stage.github.requestsFor(isWrite)).toEqual([]);
  });
});

test('the verdict outlasts a launch that stays offline', async () => {
  const stage = await openShed();
  stage.github.fail(isWrite, 'drop');
  await finish(stage.move(HINGE, 'Done'));
  stage.phone.setOnline(false);
  await pass(SECOND);

  const toldOffline = await relaunch(stage);
  await pass(60 * SECOND);

  expect(toldOffline).toEqual([]);
  expect(await toldAfterRelaunch(stage)).toEqual([
    `GitHub doesn’t have your last change of Status | ${HINGE}`,
  ]);
});

test('nothing is said of an unconfirmed edit that a later one replaced, or of a pending one that arrived', async () => {
  const stage = await openShed();
  stage.github.fail(isWrite, 'drop');
  await finish(stage.move(HINGE, 'Done'));
  await finish(stage.move(HINGE, 'Doing'));
  stage.move(ISSUE, 'Done');
  await pass(100);

  expect(await toldAfterRelaunch(stage)).toEqual([]);
  expect(stage.shed.value(ISSUE)).toBe('Done');
});

test('a move that was on its way at a kill doesn’t land on top of one made after it', async () => {
  const stage = await openShed();
  const fates = [{upMs: 8 * SECOND}];
  stage.network.fateOf = () => fates.pop();
  stage.move(HINGE, 'Done');
  await pass(SECOND);
  const told = await relaunch(stage);
  await stage.open();

  await finish(stage.move(HINGE, 'Doing'));
  await pass(30 * SECOND);

  expect(stage.shed.value(HINGE)).toBe('Doing');
  expect(told).toEqual([expect.stringMatching(/^Moved to Doing/)]);
});

test('nor does one that was on its way at a sign-out', async () => {
  const {phone, network, shed, move, open} = await openShed();
  const fates = [{upMs: 8 * SECOND}];
  network.fateOf = () => fates.pop();
  move(HINGE, 'Done');
  await pass(SECOND);
  await finish(phone.session().signOut());
  await phone.signIn();
  await open();

  await finish(move(HINGE, 'Doing'));
  await pass(30 * SECOND);

  expect(shed.value(HINGE)).toBe('Doing');
});

test('a place, which can’t be read by id, is said to be unconfirmed still', async () => {
  const stage = await openShed();
  const {phone, entry} = stage;
  const position = {afterId: entry(ISSUE).item.id};
  await stage.cutAfterWrite(moveEntry(phone.account, entry(HINGE), {position}));
  await pass(SECOND);

  expect(await toldAfterRelaunch(stage)).toEqual([
    `GitHub never confirmed your last change of place | ${HINGE}`,
  ]);
});

test('an unconfirmed part of a bulk edit that never arrived gets its verdict', async () => {
  const {github, phone, entry, toasts} = await openShed();
  const change = {item: entry(HINGE).item, archived: true};
  github.fail(isWrite, 'drop');

  await finish(
    runBulk(phone.account, [intentOf({entry: entry(HINGE), change})]),
  );
  await pass(18 * SECOND);

  expect(toasts()).toEqual([`The unconfirmed change wasn’t saved | ${HINGE}`]);
});
