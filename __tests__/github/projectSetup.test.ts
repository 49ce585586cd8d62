import {fetchProject} from '../../src/api/github/project/project';
import {
  updateArchived,
  updateFieldValue,
} from '../../src/api/github/projectItem/itemChanges';
import {
  createField,
  fetchFieldLists,
  fetchIdSupport,
  replaceFieldLists,
} from '../../src/api/github/projectSetup/fields';
import {
  fetchAllItemIds,
  fetchItemValues,
} from '../../src/api/github/projectSetup/itemValues';
import {
  fetchOwnerProjects,
  fetchProjectSettings,
  sendNewProject,
  updateProject,
} from '../../src/api/github/projectSetup/projects';
import {choiceValue, namedValuesOf} from '../../src/domain/project/fieldValues';
import {setUpScratch} from './support/scratch';
import {onceCaughtUp} from './support/waiting';

const scratch = setUpScratch();

test('a project is created, described, copied, closed and reopened', async () => {
  const {github, viewer: owner} = scratch;
  async function create(copyOf) {
    const made = await sendNewProject(github, {
      owner,
      title: scratch.uniqueName(),
      copyOf,
    });
    scratch.afterwards(`Project ${made.title}`, () =>
      scratch.mutate('deleteProjectV2', {projectId: made.id}),
    );
    return made.id;
  }
  const projectId = await create();
  const texts = {
    title: scratch.uniqueName(),
    description: 'Short',
    readme: '# Long',
  };
  await updateProject(github, projectId, texts);
  await createField(github, projectId, 'Size', {
    type: 'number',
    options: [],
    iterations: [],
  });
  const copy = await fetchProject(
    github,
    await create({projectId, includeDraftIssues: false}),
  );
  expect(copy.fields).toContainEqual(expect.objectContaining({name: 'Size'}));
  await onceCaughtUp(async () =>
    expect(
      (await fetchOwnerProjects(github, owner)).map(({id}) => id),
    ).toContain(copy.id),
  );

  for (const closed of [true, false]) {
    await updateProject(github, projectId, {closed});
    expect(await fetchProjectSettings(github, projectId)).toEqual({
      ...texts,
      closed,
      canToggleClosed: true,
    });
  }
});

test.each([
  {
    type: 'single_select',
    options: [{name: 'One', color: 'RED', description: 'Kept'}],
    iterations: [],
  },
  {
    type: 'iteration',
    options: [],
    iterations: [{title: 'One', startDate: '2020-01-06', duration: 7}],
  },
])(
  'an archived item keeps its $type value if the id is sent back, and only then',
  async withoutIds => {
    const {github} = scratch;
    expect(await fetchIdSupport(github)).toEqual({
      options: true,
      iterations: true,
    });
    const project = await scratch.addProject();
    const field = await createField(github, project.id, 'Kind', withoutIds);
    const item = await scratch.addItem(project, await scratch.addIssue());
    const ids = namedValuesOf(field).map(({id}) => id);
    await updateFieldValue(github, {
      item,
      field,
      value: choiceValue(field.type, ids),
    });
    await updateArchived(github, item, true);
    await onceCaughtUp(async () =>
      expect(await fetchAllItemIds(github, project.id)).toEqual([item.id]),
    );
    const values = () =>
      fetchItemValues(github, {projectId: project.id, fieldId: field.id}, [
        item.id,
      ]);

    const {lists} = await fetchFieldLists(github, field.id);
    expect(lists).toMatchObject(withoutIds);
    await replaceFieldLists(github, field.id, lists);
    expect(await values()).toMatchObject([{value: ids}]);
    await replaceFieldLists(github, field.id, withoutIds);
    expect(await values()).toMatchObject([{value: []}]);
  },
);
