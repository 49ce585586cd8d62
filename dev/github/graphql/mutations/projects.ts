import type {Color, Owner, Project, WritableKind} from '../../world/model';
import {sameName} from '../../world/find';
import {
  addField,
  addProject,
  addView,
  deleteProject,
  type FieldSeed,
} from '../../world/projects';
import {ALL_WORKFLOWS} from '../../world/workflows';
import {demand, load} from '../access';
import type {Mutations} from '../context';
import {apiError, unprocessable} from '../errors';
import {nonBlank, refuseOthers, validTitle, writableProject} from './checks';

interface FieldInput {
  projectId: string;
  name: string;
  dataType: WritableKind;
  singleSelectOptions?: {name: string; color: Color}[] | null;
  multiSelectOptions?: FieldInput['singleSelectOptions'];
  iterationConfiguration?: Pick<FieldSeed, 'iterations'> | null;
}

export const projectMutations: Mutations = {
  createProjectV2: (
    {ownerId, title, ...others}: {ownerId: string; title: string},
    call,
  ) => {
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
    const projectV2 = addProject(world, {
      owner,
      title: validTitle(title),
      statuses: ['Todo', 'In Progress', 'Done'],
      roles: {[viewer.login]: 'ADMIN'},
      enabledWorkflows: ALL_WORKFLOWS,
    });
    addView(world, projectV2, {name: 'View 1'});
    return {projectV2};
  },

  deleteProjectV2: ({projectId}: {projectId: string}, call) => {
    const project = load<Project>(call, projectId, 'ProjectV2');
    demand(call, project, 'ADMIN');
    deleteProject(call.world, project);
    return {};
  },

  createProjectV2Field: (input: FieldInput, call) => {
    const project = writableProject(call, input.projectId);
    const name = nonBlank('Name', input.name).trim();
    const options = input.singleSelectOptions ?? input.multiSelectOptions ?? [];
    if (project.fields.some(field => sameName(field.name, name))) {
      throw unprocessable('Name has already been taken');
    }
    if (input.dataType.endsWith('_SELECT') && options.length === 0) {
      throw unprocessable('At least one option is required');
    }
    return {
      projectV2Field: addField(call.world, project, {
        name,
        type: input.dataType,
        options: Object.fromEntries(
          options.map(option => [option.name, option.color]),
        ),
        iterations: input.iterationConfiguration?.iterations,
      }),
    };
  },
};
