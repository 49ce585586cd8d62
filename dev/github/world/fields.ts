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
  Project,
  WritableKind,
} from './model';
import type {World} from './world';

/** Names, or names with their colours. */
export type OptionsSeed = string[] | Record<string, Color>;

export interface FieldSeed {
  name: string;
  /** `ISSUE_FIELD` shows the organization's issue field of that name. */
  type: WritableKind | BuiltInKind | 'ISSUE_FIELD';
  options?: OptionsSeed;
  iterations?: (Pick<Iteration, 'title' | 'startDate'> & Partial<Iteration>)[];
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

/** Takes every other option or iteration off the project's items. Their stamps stay. */
export function keepOnlyChoices(world: World, field: Field, kept: string[]) {
  for (const {values} of field.project.items) {
    const held = values.get(field);
    const ids = kept.filter(id => [held?.value].flat().includes(id));
    if (ids.length === 0) {
      values.delete(field);
    } else if (Array.isArray(held?.value)) {
      values.set(field, {...held, value: ids});
    }
  }
  field.project.updatedAt = world.now();
}

export function deleteOption(
  world: World,
  within: Ref<Project>,
  fieldName: string,
  name: string,
) {
  const field = find.field(world, within, fieldName);
  const option = find.named(field.options, name);
  field.options = field.options.filter(other => other !== option);
  keepOnlyChoices(
    world,
    field,
    field.options.map(({id}) => id),
  );
}
