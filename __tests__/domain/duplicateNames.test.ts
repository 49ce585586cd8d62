import {titleAmong} from '../../src/domain/project/duplicateNames';
import {
  arrangementLabel,
  groupingsFor,
} from '../../src/domain/projectView/arrangement';
import {groupEntries} from '../../src/domain/projectView/grouping';
import {projectWith, select} from '../projectView/fixtures';
import {signedIn} from '../support/app';

test('projects with one title are told apart by owner, and then by number', () => {
  const projects = [
    ['mira', 1, 'Roadmap'],
    ['orbit', 1, 'roadmap'],
    ['orbit', 2, 'Roadmap'],
    ['orbit', 3, 'Shed'],
  ].map(([ownerLogin, number, title], id) => ({id, ownerLogin, number, title}));

  expect(projects.map(project => titleAmong(project, projects))).toEqual([
    'mira · Roadmap',
    'orbit #1 · roadmap',
    'orbit #2 · Roadmap',
    'Shed',
  ]);
});

test('an option called “No status” is not taken for having none', () => {
  const shed = projectWith('Shed', [select('Status', ['No Status', 'Done'])]);
  expect(
    groupEntries([], [shed], {by: 'status'}).map(({title}) => title),
  ).toEqual(['No Status', 'Done', 'No status (not set)']);
});

test('an issue field named like one of the project’s own is offered beside it', async () => {
  const phone = await signedIn();
  const {id} = phone.github.project('Orbit 2.0');
  phone.github.addField('Orbit 2.0', {
    name: 'Urgency',
    type: 'SINGLE_SELECT',
    options: ['Hot', 'Cold'],
  });
  await phone.openProject('Orbit 2.0');

  const project = phone.records().projects.get(id);
  expect(
    groupingsFor([project], {kind: 'project'}).map(arrangementLabel),
  ).toEqual(expect.arrayContaining(['Urgency', 'Urgency (issue)']));
});
