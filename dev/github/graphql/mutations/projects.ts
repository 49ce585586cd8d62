import {addDraft} from '../../world/items';
import type {Field, Owner, Project, View} from '../../world/model';
import {addProject, deleteProject} from '../../world/projects';
import {addView} from '../../world/views';
import {ALL_WORKFLOWS} from '../../world/workflows';
import {demand, load} from '../access';
import type {Call, Mutations} from '../context';
import {apiError} from '../errors';
import {refuseOthers, validTitle, writableProject} from './checks';

interface NewInput {
  ownerId: string;
  title: string;
}

type UpdateInput = {projectId: string} & Partial<
  Pick<Project, 'title' | 'shortDescription' | 'readme' | 'closed'>
>;

function newProject(call: Call, {ownerId, title, ...others}: NewInput) {
  refuseOthers(others);
  const {world, viewer} = call;
  const owner = load<Owner>(call, ownerId, 'User', 'Organization');
  const creators = owner.__typename === 'User' ? [owner] : owner.members;
  if (!creators.includes(viewer)) {
    throw apiError(
      'FORBIDDEN',
      `${viewer.login} does not have permission to create projects on ownerId ${ownerId}.`,
    );
  }
  return addProject(world, {
    owner,
    title: validTitle(title),
    statuses: ['Todo', 'In Progress', 'Done'],
    roles: {[viewer.login]: 'ADMIN'},
    enabledWorkflows: ALL_WORKFLOWS,
  });
}

/** Fields, views and workflows, and drafts if asked. No issues, collaborators or links. */
function copyInto(
  {world}: Call,
  project: Project,
  source: Project,
  withDrafts: boolean,
) {
  project.enabledWorkflows = source.enabledWorkflows;
  project.fields = source.fields.map(field =>
    world.create<Field>(field.__typename, {
      project,
      name: field.name,
      dataType: field.dataType,
      issueField: field.issueField,
      options: field.options,
      iterations: field.iterations,
    }),
  );
  const copyOf = (field: Field) =>
    project.fields[source.fields.indexOf(field)] ?? field;
  project.views = source.views.map(view =>
    world.create<View>('ProjectV2View', {
      project,
      name: view.name,
      number: view.number,
      filter: view.filter,
      layout: view.layout,
      groupByFields: view.groupByFields.map(copyOf),
      verticalGroupByFields: view.verticalGroupByFields.map(copyOf),
      sortByFields: view.sortByFields.map(by => ({
        ...by,
        field: copyOf(by.field),
      })),
      visibleFields: view.visibleFields.map(copyOf),
    }),
  );
  for (const {content, values, isArchived} of withDrafts ? source.items : []) {
    if (content.__typename === 'DraftIssue' && !isArchived) {
      const item = addDraft(world, project, {
        title: content.title,
        body: content.body,
      });
      values.forEach((value, field) => item.values.set(copyOf(field), value));
    }
  }
}

export const projectMutations: Mutations = {
  createProjectV2: (input: NewInput, call) => {
    const projectV2 = newProject(call, input);
    addView(call.world, projectV2, {name: 'View 1'});
    return {projectV2};
  },

  copyProjectV2: (
    {
      projectId,
      includeDraftIssues,
      ...input
    }: NewInput & {projectId: string; includeDraftIssues: boolean},
    call,
  ) => {
    const source = load<Project>(call, projectId, 'ProjectV2');
    const projectV2 = newProject(call, input);
    copyInto(call, projectV2, source, includeDraftIssues);
    return {projectV2};
  },

  updateProjectV2: (input: UpdateInput, call) => {
    const {projectId, title, shortDescription, readme, closed, ...others} =
      input;
    refuseOthers(others);
    const project = writableProject(call, projectId);
    if (typeof closed === 'boolean') {
      demand(call, project, 'ADMIN');
    }
    return {
      projectV2: Object.assign(project, {
        title: validTitle(title ?? project.title),
        shortDescription: shortDescription ?? project.shortDescription,
        readme: readme ?? project.readme,
        closed: closed ?? project.closed,
        updatedAt: call.world.now(),
      }),
    };
  },

  deleteProjectV2: ({projectId}: {projectId: string}, call) => {
    const project = load<Project>(call, projectId, 'ProjectV2');
    demand(call, project, 'ADMIN');
    deleteProject(call.world, project);
    return {};
  },
};
