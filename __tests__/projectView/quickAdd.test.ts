import {groupEntries} from '../../src/domain/projectView/grouping';
import {
  quickAdd,
  quickDrafts,
  sendQuickDraft,
} from '../../src/stores/projectView/quickAddStore';
import {eventually, signedIn} from '../support/app';
import {addShed} from '../support/shed';

const ADD_DRAFT = 'addProjectV2DraftIssue';

const kept = ({account}) => quickDrafts.list(account, 'shed/');

async function withShed() {
  const phone = await signedIn({sample: false});
  const shed = addShed(phone.github);
  await phone.openProject(shed.project);
  const project = phone.records().projects.get(shed.project.id);
  const groups = groupEntries([], [project], {by: 'status'});
  const add = (status, title) =>
    quickAdd(
      phone.account,
      'shed',
      groups.find(group => group.title === status),
      {projectId: project.id, title},
    );
  return {phone, github: phone.github, shed, groups, add};
}

test('titles become drafts in the order entered, each with its group’s value', async () => {
  const {phone, shed, add} = await withShed();

  await Promise.all([
    add('Done', ' Sweep\r\n'),
    add('Done', 'Sweep'),
    add('No status', 'Rest'),
  ]);

  expect(shed.titles().slice(-3)).toEqual(['Sweep', 'Sweep', 'Rest']);
  expect([shed.value('Sweep'), shed.value('Rest')]).toEqual(['Done', null]);
  expect(kept(phone)).toEqual([]);
});

test('a lost reply makes no second draft', async () => {
  const {github, shed, add} = await withShed();
  github.fail(ADD_DRAFT, 'drop', {afterApplying: true});

  expect((await add('Done', 'Sweep')).ok).toBe(true);
  expect(shed.titlesIn('Done')).toEqual(['Sweep']);
});

test('titles on their way when the app quits are kept, and made once afterwards', async () => {
  const {phone, github, shed, add} = await withShed();
  const first = github.hold(ADD_DRAFT);
  add('Done', 'Sweep');
  add('Doing', 'Rest');
  await first.arrived;

  const reopened = await phone.relaunch();
  first.release();
  await eventually(() =>
    expect(kept(reopened).map(({value}) => value.title)).toEqual([
      'Sweep',
      'Rest',
    ]),
  );
  await reopened.openProject(shed.project);
  for (const draft of kept(reopened)) {
    await sendQuickDraft(reopened.account, draft);
  }

  expect(shed.titles().slice(5)).toEqual(['Sweep', 'Rest']);
  expect([shed.value('Sweep'), shed.value('Rest')]).toEqual(['Done', 'Doing']);
});
