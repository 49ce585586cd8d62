import {addField, type FieldSeed, type OptionsSeed} from './fields';
import * as find from './find';
import type {Ref} from './find';
import type {Owner, Project, Repository} from './model';
import type {World} from './world';

interface ProjectSeed extends Partial<
  Pick<
    Project,
    | 'shortDescription'
    | 'readme'
    | 'closed'
    | 'isPrivate'
    | 'roles'
    | 'enabledWorkflows'
  >
> {
  title: string;
  owner?: Ref<Owner>;
  /** Null leaves the Status field out. */
  statuses?: OptionsSeed | null;
  fields?: FieldSeed[];
  repositories?: Ref<Repository>[];
}

const BUILT_IN_FIELDS: FieldSeed[] = [
  {name: 'Title', type: 'TITLE'},
  {name: 'Assignees', type: 'ASSIGNEES'},
  {name: 'Labels', type: 'LABELS'},
  {name: 'Linked pull requests', type: 'LINKED_PULL_REQUESTS'},
  {name: 'Milestone', type: 'MILESTONE'},
  {name: 'Repository', type: 'REPOSITORY'},
  {name: 'Reviewers', type: 'REVIEWERS'},
  {name: 'Parent issue', type: 'PARENT_ISSUE'},
  {name: 'Sub-issues progress', type: 'SUB_ISSUES_PROGRESS'},
];

/** GitHub gives every project's first three statuses the same ids. */
const STATUS_IDS = ['f75ad846', '47fc9ee4', '98236657'];

export function addProject(
  world: World,
  {
    owner: ownerRef = world.viewer,
    statuses = ['Todo', 'Doing', 'Done'],
    fields = [],
    repositories = [],
    ...rest
  }: ProjectSeed,
) {
  const owner = find.owner(world, ownerRef);
  const project = world.create<Project>('ProjectV2', {
    owner,
    number:
      (world.projects.findLast(other => other.owner === owner)?.number ?? 0) +
      1,
    shortDescription: null,
    readme: null,
    closed: false,
    isPrivate: true,
    roles: {},
    fields: [],
    items: [],
    views: [],
    statusUpdates: [],
    repositories: repositories.map(ref => find.repository(world, ref)),
    enabledWorkflows: [],
    ...rest,
  });
  world.projects.push(project);
  BUILT_IN_FIELDS.forEach(seed => addField(world, project, seed));
  if (statuses) {
    const status = addField(world, project, {
      name: 'Status',
      type: 'SINGLE_SELECT',
      options: statuses,
    });
    status.options = status.options.map((option, index) => ({
      ...option,
      id: STATUS_IDS[index] ?? option.id,
    }));
  }
  fields.forEach(seed => addField(world, project, seed));
  return project;
}

export function deleteProject(world: World, ref: Ref<Project>) {
  const project = find.project(world, ref);
  world.projects.splice(world.projects.indexOf(project), 1);
  for (const {content} of project.items) {
    content.items = content.items.filter(item => item.project !== project);
  }
  [
    project,
    ...project.items,
    ...project.fields,
    ...project.views,
    ...project.statusUpdates,
  ].forEach(({id}) => world.nodes.delete(id));
}
