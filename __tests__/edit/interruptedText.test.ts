import {SECOND} from '../../dev/github/world/time';
import {saveEdit} from '../../src/stores/content/textEdits';
import {unsavedEdits} from '../../src/stores/content/unsavedEdits';
import {saveCommentEdit} from '../../src/stores/conversation/commentEdits';
import {unsavedCommentEdits} from '../../src/stores/conversation/unsavedCommentEdit';
import {reportInterruptedEdits} from '../../src/stores/edit/interruptedEdits';
import {
  saveProjectTexts,
  unsavedProjectEdits,
} from '../../src/stores/projectSetup/projectSettings';
import {unsavedUpdateEdits} from '../../src/stores/statusUpdate/unsentUpdates';
import {saveUpdateEdit} from '../../src/stores/statusUpdate/updateEdits';
import {finish, pass} from '../faults/simulation/time';
import {isWrite} from '../support/requests';
import {openShed} from './fixtures';

const ISSUE = 'Ask ravi';

function editDescription({phone: {account}, github}, id) {
  const {title, body} = github.issue(id);
  const base = {title, body};
  const edited = {title, body: 'Mine'};
  unsavedEdits.at(account, id).keep({...edited, base});
  saveEdit(account, id, {base, edited});
}

function editUnderOddTitle(stage, id) {
  stage.github.edit(id, {title: ' Ask\travi'});
  editDescription(stage, id);
}

function editUpdate({phone: {account}, github, shed: {project}}) {
  const {id} = github.addStatusUpdate(project, {
    status: 'ON_TRACK',
    body: 'Old',
  });
  const base = {status: 'On track', startDate: '', targetDate: '', body: 'Old'};
  const edit = {base, edited: {...base, body: 'Mine\n'}};
  unsavedUpdateEdits.at(account, id).keep(edit);
  saveUpdateEdit(account, project.id, id, edit);
}

function editProject({phone: {account}, shed: {project}}) {
  const base = {title: project.title, description: '', readme: ''};
  const edit = {base, edited: {...base, title: ' Mine'}};
  unsavedProjectEdits.at(account, project.id).keep(edit);
  saveProjectTexts(account, project.id, edit);
}

function editComment({phone: {account}, github}, id) {
  const comment = {id: github.addComment(id, 'Old').id, kind: 'comment'};
  unsavedCommentEdits
    .at(account, id)
    .keep({...comment, base: 'Old', text: 'Mine\n'});
  saveCommentEdit(account, id, comment, {
    base: {body: 'Old'},
    edited: {body: 'Mine\n'},
  });
}

async function killDuring(save, {arrives}) {
  const stage = await openShed();
  const {github, phone, entry} = stage;
  const {id} = entry(ISSUE).content;
  const write = github.hold(isWrite, {beforeApplying: !arrives});
  save(stage, id);
  await finish(write.arrived);
  await phone.relaunch();
  reportInterruptedEdits(phone.account);
  return {...stage, id};
}

describe.each([
  ['description', editDescription, unsavedEdits],
  ['description under an untidy title', editUnderOddTitle, unsavedEdits],
  ['comment', editComment, unsavedCommentEdits],
  ['status update', editUpdate, unsavedUpdateEdits],
  ['project’s title', editProject, unsavedProjectEdits],
])('a %s that was being saved at a kill', (_, save, kept) => {
  test('is no longer unsaved if it arrived, and raises no alarm', async () => {
    const {phone, toasts} = await killDuring(save, {arrives: true});
    await pass(13 * SECOND);

    expect(toasts()).toEqual([]);
    expect(kept.list(phone.account)).toEqual([]);
  });

  test('is kept and named if it didn’t', async () => {
    const {phone, toasts} = await killDuring(save, {arrives: false});
    await pass(13 * SECOND);

    expect(toasts()).toEqual([expect.stringContaining('never confirmed')]);
    expect(kept.list(phone.account)).toHaveLength(1);
  });
});

test('text typed while GitHub is being asked stays', async () => {
  const {github, phone, id} = await killDuring(editDescription, {
    arrives: true,
  });
  const read = github.hold('ReadDetail');
  await finish(read.arrived);
  const slot = unsavedEdits.at(phone.account, id);
  slot.keep({...slot.get(), body: 'Mine, and more'});
  read.release();
  await pass(3 * SECOND);

  expect(slot.get().body).toBe('Mine, and more');
});
