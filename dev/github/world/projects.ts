import * as find from './find';
import type {Ref} from './find';
import type {
  BuiltInKind,
  Color,
  Field,
  IssueField,
  IssueFieldKind,
  Iteration,
  Option,
  Organization,
  Owner,
  Project,
  Repository,
  View,
  WritableKind,
} from './model';
import type {World} from './world';

/** Names, or names with their colours. */
type OptionsSeed = string[] | Record<string, Color>;

export interface FieldSeed {
  name: string;
  /** `ISSUE_FIELD` shows the organization's issue field of that name. */
  type: WritableKind | BuiltInKind | 'ISSUE_FIELD';
  options?: OptionsSeed;
  iterations?: (Pick<Iteration, 'title' | 'startDate'> & Partial<Iteration>)[];
}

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

const COLORS: Color[] = [
  'BLUE',
  'YELLOW',
  'PURPLE',
  'GREEN',
  'ORANGE',
  'RED',
  'PINK',
];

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

/** How the schema's type names spell each kind of field. */
export const KIND_NAMES = {
  TEXT: 'Text',
  NUMBER: 'Number',
  DATE: 'Date',
  SINGLE_SELECT: 'SingleSelect',
  MULTI_SELECT: 'MultiSelect',
  ITERATION: 'Iteration',
} as const;

export const isWritable = (kind: Field['dataType']): kind is WritableKind =>
  kind in KIND_NAMES;

function makeOptions(
  world: World,
  seed: OptionsSeed = [],
  prefix = '',
): Option[] {
  const pairs = Array.isArray(seed)
    ? seed.map((name, index) => [name, COLORS[index] ?? 'GRAY'] as const)
    : Object.entries(seed);
  return pairs.map(([name, color]) => ({
    id: prefix + world.shortId(),
    name,
    color,
    description: '',
  }));
}

export function addIssueField(
  world: World,
  within: Ref<Organization>,
  seed: {name: string; type: IssueFieldKind; options?: OptionsSeed},
) {
  const field = world.create<IssueField>(`IssueField${KIND_NAMES[seed.type]}`, {
    name: seed.name,
    dataType: seed.type,
    options: makeOptions(world, seed.options, 'IFSSO_'),
  });
  find.organization(world, within).issueFields.push(field);
  return field;
}

export function addField(
  world: World,
  within: Ref<Project>,
  {name, type, options, iterations = []}: FieldSeed,
) {
  const project = find.project(world, within);
  const shown = () =>
    find.named(find.organization(world, project.owner.login).issueFields, name);
  const dataType = type === 'ISSUE_FIELD' ? shown().dataType : type;
  const hasOwnType =
    dataType === 'SINGLE_SELECT' ||
    dataType === 'MULTI_SELECT' ||
    dataType === 'ITERATION';
  const field = world.create<Field>(
    `ProjectV2${hasOwnType ? KIND_NAMES[dataType] : ''}Field`,
    {
      project,
      name,
      dataType,
      issueField: type === 'ISSUE_FIELD' ? shown() : null,
      options: makeOptions(world, options),
      iterations: iterations.map(iteration => ({
        id: world.shortId(),
        duration: 14,
        ...iteration,
      })),
    },
  );
  project.fields.push(field);
  project.updatedAt = world.now();
  return field;
}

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

/** Items that had the option lose their value, and their stamps stay. */
export function deleteOption(
  world: World,
  within: Ref<Project>,
  fieldName: string,
  name: string,
) {
  const field = find.field(world, within, fieldName);
  const option = find.named(field.options, name);
  field.options = field.options.filter(other => other !== option);
  field.project.items
    .filter(item => item.values.get(field)?.value === option.id)
    .forEach(item => item.values.delete(field));
  field.project.updatedAt = world.now();
}

interface ViewSeed extends Partial<Pick<View, 'filter' | 'layout'>> {
  name: string;
  groupBy?: string;
  columnsBy?: string;
  sortBy?: Record<string, 'ASC' | 'DESC'>;
  /** The fields that it shows after the title. */
  fields?: string[];
}

/** What a new view shows on GitHub. */
const USUAL_VIEW_FIELDS = [
  'Assignees',
  'Status',
  'Linked pull requests',
  'Sub-issues progress',
];

export function addView(
  world: World,
  within: Ref<Project>,
  {groupBy, columnsBy, sortBy = {}, fields, ...rest}: ViewSeed,
) {
  const project = find.project(world, within);
  const field = (name: string) => find.named(project.fields, name);
  const view = world.create<View>('ProjectV2View', {
    project,
    number: project.views.length + 1,
    filter: null,
    layout: columnsBy ? 'BOARD_LAYOUT' : 'TABLE_LAYOUT',
    groupByFields: groupBy ? [field(groupBy)] : [],
    verticalGroupByFields: columnsBy ? [field(columnsBy)] : [],
    sortByFields: Object.entries(sortBy).map(([name, direction]) => ({
      field: field(name),
      direction,
    })),
    visibleFields: [
      field('Title'),
      ...(fields?.map(field) ??
        project.fields.filter(({name}) => USUAL_VIEW_FIELDS.includes(name))),
    ],
    ...rest,
  });
  project.views.push(view);
  return view;
}
