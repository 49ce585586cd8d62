import {DAY, MINUTE, toDay} from '../../dev/github/world/time';
import {today} from '../../src/domain/calendar';
import {measureOf} from '../../src/domain/planning/figures';
import {sprintsOf} from '../../src/domain/planning/sprints';
import {iterationFieldOf} from '../../src/domain/project/fields';
import {useBulk} from '../../src/stores/edit/bulkStore';
import {
  archiveFinished,
  moveToIteration,
} from '../../src/stores/planning/sprintEdits';
import {archivedItems} from '../../src/stores/projectItem/archivedItems';
import {projectSync} from '../../src/stores/projectItem/sync/projectSync';
import {archivedEntriesOf} from '../../src/stores/records/entries';
import {loaderOf} from '../../src/stores/resource';
import {toastsOf} from '../../src/stores/toastStore';
import {setStage} from '../faults/simulation/stage';
import {finish, pass} from '../faults/simulation/time';
import {isWrite} from '../support/requests';

/** A sprint of drafts worth 2 each, so many of each kind. */
async function openSprint({open = 3, done = 2, archived = 1}, settings) {
  const {github, phone} = await setStage();
  const project = github.earlier(DAY, () => {
    const made = github.addProject({
      title: 'Firing',
      owner: 'kiln',
      fields: [
        {name: 'Estimate', type: 'NUMBER'},
        {
          name: 'Sprint',
          type: 'ITERATION',
          iterations: ['One', 'Two', 'Three'].map((title, index) => ({
            title,
            startDate: toDay(Date.now() + (index * 14 - 5) * DAY),
          })),
        },
      ],
    });
    for (const [kind, count] of Object.entries({open, done, archived})) {
      for (let index = 0; index < count; index += 1) {
        const Status = kind === 'open' ? 'Todo' : 'Done';
        const values = {Status, Sprint: 'One', Estimate: 2};
        const item = github.addDraft(made, {title: `${kind} ${index}`}, values);
        github.setArchived(item, kind === 'archived');
      }
    }
    return made;
  });
  Object.assign(github.settings, settings);

  const loads = [projectSync, archivedItems].map(it => [it, project.id]);
  const load = (resource, reason) =>
    finish(loaderOf(phone.account, resource, project.id).load(reason));
  async function show(reason = 'open') {
    phone.show({projects: [project], loads});
    await load(projectSync, reason);
    return load(archivedItems, reason);
  }
  function sprints() {
    const held = phone.records().projects.get(project.id);
    const entries = [
      ...phone.entries(),
      ...archivedEntriesOf(phone.records(), project.id),
    ];
    return sprintsOf(entries, iterationFieldOf(held), measureOf(held), today());
  }
  const item = title => github.item(project, title);

  return {
    github,
    phone,
    show,
    load,
    sprints,
    item,
    archive: await show(),
    figures: () => sprints().map(it => `${it.done} of ${it.scope}`),
    sprintOf: title => github.fieldValue(item(title), 'Sprint'),
    moveOn() {
      const [sprint, next] = sprints();
      return finish(
        moveToIteration(
          phone.account,
          sprint,
          sprint.unfinished,
          next.iteration,
        ),
      );
    },
  };
}

test('closing moves what is unfinished, despite a lost reply, and can be undone', async () => {
  const {github, phone, figures, sprintOf, moveOn} = await openSprint({});
  expect(figures()).toEqual(['6 of 12', '0 of 0', '0 of 0']);
  github.fail(isWrite, 'drop', {afterApplying: true});
  await moveOn();
  expect(['open 0', 'open 2', 'done 0'].map(sprintOf)).toEqual([
    'Two',
    'Two',
    'One',
  ]);
  expect(figures()).toEqual(['6 of 6', '0 of 6', '0 of 0']);
  expect(github.requestsFor(isWrite)).toHaveLength(1);

  await finish(toastsOf(phone.app).toasts.at(-1).action.run());
  expect(sprintOf('open 0')).toBe('One');
  expect(figures()[0]).toBe('6 of 12');
});

test('closing leaves alone what a colleague has just finished, moved or deleted', async () => {
  const {github, item, sprintOf, moveOn} = await openSprint({open: 4});
  github.setValue(item('open 0'), 'Status', 'Done', 'ravi');
  github.setValue(item('open 1'), 'Sprint', 'Three', 'ravi');
  github.removeItem(item('open 2'));
  const {failed} = await moveOn();
  expect(failed.map(({reason}) => reason)).toEqual([
    'It has been finished since.',
    'Its Sprint has been changed since.',
    'It is no longer in the project.',
  ]);
  expect(['open 0', 'open 1', 'open 3'].map(sprintOf)).toEqual([
    'One',
    'Three',
    'Two',
  ]);
});

test('Retry leaves alone what a colleague has finished or moved since the failure', async () => {
  const {github, phone, item, sprintOf, moveOn} = await openSprint({});
  github.fail(isWrite, {type: 'FORBIDDEN'});
  const report = await moveOn();
  expect(report.failed).toHaveLength(3);
  github.setValue(item('open 0'), 'Status', 'Done', 'ravi');
  github.setValue(item('open 1'), 'Sprint', 'Three', 'ravi');
  await finish(useBulk.of(phone.account).getState().retry(report));
  expect(['open 0', 'open 1', 'open 2'].map(sprintOf)).toEqual([
    'One',
    'Three',
    'Two',
  ]);
});

test('one run moves at most 50 items', async () => {
  const {sprints, moveOn} = await openSprint({open: 53});
  await moveOn();
  expect(sprints().map(it => it.unfinished.length)).toEqual([3, 50, 0]);
});

test('archiving changes no figure: at once, while lists lag, or offline after a relaunch', async () => {
  const {phone, item, show, sprints, figures} = await openSprint(
    {},
    {listLag: 2 * MINUTE},
  );
  await finish(archiveFinished(phone.account, sprints()[0]));
  expect(['done 0', 'open 0'].map(title => item(title).isArchived)).toEqual([
    true,
    false,
  ]);
  expect(figures()[0]).toBe('6 of 12');
  await show('pull');
  expect(figures()[0]).toBe('6 of 12');
  await pass(10 * MINUTE);
  await show('pull');

  phone.setOnline(false);
  await phone.relaunch();
  await show();
  expect(figures()[0]).toBe('6 of 12');
});

test('what a colleague archived still counts offline, though the archive wasn’t read since', async () => {
  const {github, phone, item, show, load, figures} = await openSprint({});
  github.setArchived(item('done 0'));
  await load(projectSync, 'pull');
  await pass(1000);
  phone.setOnline(false);
  await phone.relaunch();
  await show();
  expect(figures()[0]).toBe('6 of 12');
});

test('a long archive is read once, then checked with one request, and follows colleagues', async () => {
  const {github, item, show, load, figures} = await openSprint({archived: 250});
  expect(figures()[0]).toBe('504 of 510');
  const before = github.requests.length;
  await load(archivedItems, 'changed');
  expect(github.requests.slice(before).map(({points}) => points)).toEqual([1]);

  github.removeItem(item('archived 200'));
  github.setArchived(item('archived 201'), false);
  github.setValue(item('archived 201'), 'Status', 'Todo');
  github.setArchived(item('done 0'));
  await show('changed');
  expect(figures()[0]).toBe('500 of 508');
});

test('a host that can’t list archived items says so, and the rest counts', async () => {
  const {archive, figures} = await openSprint(
    {},
    {absentFromSchema: ['ProjectV2.items.archivedStates']},
  );
  expect(archive.data.isUnsupported).toBe(true);
  expect(figures()[0]).toBe('4 of 10');
});
