import {fetchPersonalProjects} from '../../src/api/github/project/directory';
import {probeProjects} from '../../src/api/github/project/project';
import {setUpScratch} from './support/scratch';
import {onceCaughtUp} from './support/waiting';

const scratch = setUpScratch();

test('a new project has a status field and a view, and is listed with its count', async () => {
  const {github, viewer} = scratch;
  const project = await scratch.addProject({ownerId: viewer.id});
  expect(
    project.fields.find(({name}) => name === 'Status').options,
  ).toContainEqual(expect.objectContaining({name: 'Done'}));
  expect(project.views).toHaveLength(1);
  expect(project.views[0].visibleFields.map(({name}) => name)).toEqual(
    expect.arrayContaining(['Title', 'Assignees', 'Status']),
  );

  await scratch.addItem(project, await scratch.addIssue());
  const listed = expect.objectContaining({id: project.id, itemCount: 1});
  await onceCaughtUp(async () => {
    expect(await fetchPersonalProjects(github)).toContainEqual(listed);
    expect(await probeProjects(github, [project.id])).toEqual([listed]);
  });
});
