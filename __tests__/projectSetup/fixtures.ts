import {DAY, toDay} from '../../dev/github/world/time';
import {today} from '../../src/domain/calendar';
import {nextIteration} from '../../src/domain/projectSetup/iterations';
import {projectSync} from '../../src/stores/projectItem/sync/projectSync';
import {editFieldLists} from '../../src/stores/projectSetup/fieldSetup';
import {valueBackups} from '../../src/stores/projectSetup/valueBackups';
import {loaderOf} from '../../src/stores/resource';
import {setStage} from '../faults/simulation/stage';
import {finish} from '../faults/simulation/time';

/** Eight drafts in a past and a current sprint, two of them archived, and one in none. */
export async function openFiring(settings) {
  const stage = await setStage();
  const {github, phone} = stage;
  const iterations = [1, 2].map(number => ({
    title: `Sprint ${number}`,
    startDate: toDay(Date.now() + (number * 14 - 33) * DAY),
  }));
  const held = github.earlier(DAY, () => {
    const made = github.addProject({
      title: 'Firing',
      owner: 'kiln',
      roles: {mira: 'ADMIN'},
      fields: [
        {name: 'Sprint', type: 'ITERATION', iterations},
        {name: 'Tools', type: 'MULTI_SELECT', options: ['Saw', 'Rake']},
      ],
    });
    for (let index = 0; index < 8; index += 1) {
      const Sprint = index < 3 ? 'Sprint 1' : 'Sprint 2';
      const values = {Status: 'Todo', Sprint, Tools: ['Saw', 'Rake']};
      const item = github.addDraft(made, {title: `Pot ${index}`}, values);
      github.setArchived(item, index < 2);
    }
    github.addDraft(made, {title: 'Loose'});
    return made;
  });
  Object.assign(github.settings, settings);
  phone.show({projects: [held], loads: [[projectSync, held.id]]});
  await finish(loaderOf(phone.account, projectSync, held.id).load('open'));

  const project = () => phone.records().projects.get(held.id);
  const field = name => project().fields.find(it => it.name === name);
  const edit = (name, change) =>
    editFieldLists(phone.account, {
      project: project(),
      field: field(name),
      edit: change,
    });
  return {
    ...stage,
    held,
    project,
    field,
    edit,
    item: title => github.item(held, title),
    addSprint: () =>
      edit('Sprint', {
        addedIteration: nextIteration(field('Sprint').iterations, today()),
      }),
    sprintTitles: () =>
      github.field(held, 'Sprint').iterations.map(it => it.title),
    /** What GitHub holds of every item. */
    values: (name = 'Sprint') =>
      held.items.map(item => [github.fieldValue(item, name), item.isArchived]),
    backups: () => valueBackups.list(phone.account),
  };
}
