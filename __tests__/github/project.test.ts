import {fetchContentRows} from '../../src/api/github/content/contentRows';
import {
  fetchPersonalProjects,
  fetchProjectId,
} from '../../src/api/github/project/directory';
import {
  fetchProjectStamp,
  fetchReadableIds,
} from '../../src/api/github/project/project';
import {fetchProjectReadme} from '../../src/api/github/project/readme';
import {fetchItemContents} from '../../src/api/github/projectItem/items';
import {fetchRecentChanges} from '../../src/api/github/projectItem/recentChanges';
import {setUpScratch} from './support/scratch';
import {onceCaughtUp} from './support/waiting';

const scratch = setUpScratch();

test('a new project has a status field and a view, and is listed with its count', async () => {
  const {github, viewer} = scratch;
  const project = await scratch.addProject({ownerId: viewer.id});
  expect(
    project.fields.find(({name}) => name === 'Status').options,
  ).toContainEqual(expect.objectContaining({name: 'Done'}));
  expect(await fetchProjectReadme(github, project.id)).toEqual({
    description: '',
    readme: '',
  });
  expect(project.views).toMatchObject([{number: 1}]);
  expect(
    await fetchProjectId(github, viewer.login.toLowerCase(), project.number),
  ).toBe(project.id);
  expect(project.views[0].visibleFields.map(({name}) => name)).toEqual(
    expect.arrayContaining(['Title', 'Assignees', 'Status']),
  );

  const issue = await scratch.addIssue();
  const item = await scratch.addItem(project, issue);
  expect(item.databaseId).toMatch(/^\d+$/);
  const listed = expect.objectContaining({id: project.id, itemCount: 1});
  await onceCaughtUp(async () => {
    expect(await fetchPersonalProjects(github)).toContainEqual(listed);
    expect((await fetchProjectStamp(github, project.id)).itemCount).toBe(1);
    expect(
      await fetchRecentChanges(github, project.id, Date.now()),
    ).toMatchObject({stamps: [{id: item.id}], isWhole: true});
  });
  expect(await fetchReadableIds(github, [project.id])).toEqual([project.id]);
  expect(await fetchItemContents(github, [item.id])).toMatchObject([
    {id: item.id, content: {id: issue.id}},
  ]);
  expect(await fetchContentRows(github, [issue.id])).toMatchObject({
    contents: [{id: issue.id}],
    goneIds: [],
  });
});
