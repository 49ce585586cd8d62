import {SECOND} from '../../dev/github/world/time';
import {dateFieldsOf} from '../../src/domain/roadmap/dateFields';
import {planShift} from '../../src/domain/roadmap/shift';
import {closeContent} from '../../src/stores/content/contentEdits';
import {createItem, unsavedItems} from '../../src/stores/content/createItem';
import {setLabels} from '../../src/stores/content/listEdits';
import {askedItem, pendingStepsOf} from '../../src/stores/edit';
import {
  saveProjectTexts,
  unsavedProjectEdits,
} from '../../src/stores/projectSetup/projectSettings';
import {
  quickAdd,
  quickDrafts,
  sendQuickDraft,
} from '../../src/stores/projectView/quickAddStore';
import {saveDates} from '../../src/stores/roadmap/dateEdits';
import {lastToast} from '../faults/simulation/asking';
import {projectsScreen} from '../faults/simulation/screens';
import {DAYS, setStage} from '../faults/simulation/stage';
import {finish, pass} from '../faults/simulation/time';
import {openPull} from '../merge/fixtures';
import {REFUSAL} from '../support/requests';
import {openShed} from './fixtures';

function delayNextReply({network}) {
  const fates = [{downMs: 9 * SECOND}];
  network.fateOf = () => fates.pop();
}

test('a move made while a quick add’s Retry looks for its draft stands', async () => {
  const stage = await openShed();
  const {github, phone, shed, group, move} = stage;
  const wanted = {projectId: shed.project.id, title: 'Sweep'};
  github.fail('SetFieldValue', REFUSAL);
  await finish(quickAdd(phone.account, 'shed', group('Done'), wanted));

  delayNextReply(stage);
  const [kept] = quickDrafts.list(phone.account);
  const retrying = sendQuickDraft(phone.account, kept);
  await pass(SECOND);
  await finish(move('Sweep', 'Doing'));
  await finish(retrying);

  expect(shed.value('Sweep')).toBe('Doing');
  expect(quickDrafts.list(phone.account)).toEqual([]);
});

test('a label added while a new issue is being finished joins those that it was filed with', async () => {
  const stage = await openShed();
  const {github, phone, shed, repository, field, choice, entry} = stage;
  const save = () =>
    createItem(phone.account, unsavedItems.at(phone.account, 'form'), {
      projectId: shed.project.id,
      repository: {id: repository.id, nameWithOwner: repository.nameWithOwner},
      title: 'Sweep',
      body: '',
      properties: {
        labels: [{name: 'bug'}],
        fieldValues: {[field('Status').id]: choice('Status', 'Todo')},
      },
    });
  github.fail('SetFieldValue', REFUSAL);
  await finish(save());
  const {id, name, color} = repository.labels.find(it => it.name === 'docs');
  // The retry waits in the project's queue, behind this draft.
  delayNextReply(stage);
  quickAdd(phone.account, 'shed', stage.group('Done'), {
    projectId: shed.project.id,
    title: 'Dust',
  });
  const retrying = save();
  await pass(SECOND);

  await finish(
    setLabels(phone.account, entry('Sweep').content, [{id, name, color}]),
  );
  await finish(retrying);

  const {labels} = shed.item('Sweep').content;
  expect(labels.map(it => it.name).sort()).toEqual(['bug', 'docs']);
});

test('a project’s README that was typed on after an unconfirmed save outlasts the late confirmation', async () => {
  const {phone, shed, cutAfterWrite} = await openShed();
  const {id, title} = shed.project;
  const slot = unsavedProjectEdits.at(phone.account, id);
  const save = () => saveProjectTexts(phone.account, id, slot.get());
  const base = {title, description: '', readme: ''};
  slot.keep({base, edited: {...base, readme: 'Tools'}});
  await cutAfterWrite(save());
  slot.keep({base, edited: {...base, readme: 'Tools and seeds'}});

  phone.setOnline(true);
  await pass(20 * SECOND);
  await finish(save());

  expect(shed.project.readme).toBe('Tools and seeds');
  expect(slot.get()).toBeUndefined();
});

test('closing a pull request whose merge got there first says so', async () => {
  const {pull, content, merge, run} = await openPull();
  const seen = content();
  await merge();

  const {failure} = await run(closeContent, seen);

  expect(pull.state).toBe('MERGED');
  expect(failure.message).toBe('It has been merged meanwhile.');
});

test('finishing a new issue leaves its item in the archive', async () => {
  const {github, phone, shed, repository} = await openShed();
  const save = () =>
    createItem(phone.account, unsavedItems.at(phone.account, 'form'), {
      projectId: shed.project.id,
      repository: {id: repository.id, nameWithOwner: repository.nameWithOwner},
      title: 'Sweep',
      body: '',
      properties: {labels: [{name: 'bug'}]},
    });
  github.fail('AddLabels', REFUSAL);
  await finish(save());
  const item = shed.item('Sweep');
  github.setArchived(item, true);

  expect((await finish(save())).ok).toBe(true);

  expect(item.isArchived).toBe(true);
  expect(item.content.labels).toMatchObject([{name: 'bug'}]);
});

test('Undo of a drag brings back no date that only an earlier, refused drag asked for', async () => {
  const {github, phone, small} = await setStage();
  const [held] = small.items;
  github.setValue(held, 'Target', DAYS[1]);
  phone.show(projectsScreen([small]));
  await pass(SECOND);
  const [entry] = phone.entries();
  function drag(days) {
    const item = askedItem(pendingStepsOf(phone.account), entry.item);
    const fields = dateFieldsOf(entry.project);
    const plan = planShift({...entry, item}, fields, days, 'whole');
    return saveDates(phone.account, plan);
  }
  github.fail('SetFieldValue', REFUSAL);
  await finish(Promise.all([drag(3), drag(-3)]));

  await finish(lastToast(phone).action?.run());

  expect(lastToast(phone).message).toMatch(/^Moved/);
  expect(github.fieldValue(held, 'Target')).toBe(DAYS[1]);
});
