import type {ProjectField} from '../../../domain/project';
import type {
  FieldLists,
  PresentLists,
} from '../../../domain/projectSetup/fieldLists';
import {toField} from '../project/projectMapping';
import {
  confirmed,
  nodeOfType,
  required,
  withoutHoles,
} from '../transport/answer';
import type {GitHubClient} from '../transport/client';
import type {Reader} from '../transport/reader';
import {
  CreateFieldDocument,
  FieldListsDocument,
  UpdateFieldDocument,
} from './generated/fields';

/** Whether the host's schema takes the ids that keep items' values when a list is replaced. */
export interface IdSupport {
  options: boolean;
  iterations: boolean;
}

// The code generator refuses `__type`. GitHub allows `inputFields` only twice in a query.
const LIST_INPUTS = `query ListInputs {
  options: __type(name: "ProjectV2SingleSelectFieldOptionInput") { inputFields { name } }
  iterations: __type(name: "ProjectV2Iteration") { inputFields { name } }
}`;

type InputType = {inputFields: {name: string}[] | null} | null;

export async function fetchIdSupport(github: Reader): Promise<IdSupport> {
  const {data} = await github.query<Record<keyof IdSupport, InputType>, object>(
    LIST_INPUTS,
    {},
  );
  const takesId = (type: InputType) =>
    type?.inputFields?.some(({name}) => name === 'id') ?? false;
  return {options: takesId(data.options), iterations: takesId(data.iterations)};
}

/** A field, and everything that must be sent back to leave it as it is. */
export async function fetchFieldLists(
  github: Reader,
  id: string,
): Promise<{field: ProjectField; lists: PresentLists}> {
  const row = nodeOfType(
    withoutHoles(await github.query(FieldListsDocument, {id})),
    'ProjectV2SingleSelectField',
    'ProjectV2MultiSelectField',
    'ProjectV2IterationField',
  );
  const field = required(toField(row));
  const described =
    ('described' in row && row.described) ||
    ('multiDescribed' in row && row.multiDescribed) ||
    [];
  const lists = {
    type: field.type,
    options: field.options.map(option => ({
      ...option,
      ...required(described.find(other => other.id === option.id)),
    })),
    iterations: field.iterations,
    duration: 'defaults' in row ? row.defaults.duration : undefined,
  };
  return {field, lists};
}

function listsInput({type, options, iterations, duration}: FieldLists) {
  const [first] = iterations;
  return {
    singleSelectOptions: type === 'single_select' ? options : undefined,
    multiSelectOptions: type === 'multi_select' ? options : undefined,
    iterationConfiguration: first && {
      startDate: first.startDate,
      duration: duration ?? first.duration,
      iterations: iterations.map(it => ({...it, id: it.id || undefined})),
    },
  };
}

/** Items lose every value whose option or iteration is sent without its id. */
export async function replaceFieldLists(
  github: GitHubClient,
  fieldId: string,
  lists: FieldLists,
): Promise<ProjectField> {
  const input = {fieldId, ...listsInput(lists)};
  const data = await github.mutate(UpdateFieldDocument, {input});
  return confirmed(
    toField(confirmed(data.updateProjectV2Field?.projectV2Field)),
  );
}

export async function createField(
  github: GitHubClient,
  projectId: string,
  name: string,
  lists: FieldLists,
): Promise<ProjectField> {
  const dataType = lists.type.toUpperCase() as Uppercase<FieldLists['type']>;
  const input = {projectId, name, dataType, ...listsInput(lists)};
  const data = await github.mutate(CreateFieldDocument, {input});
  return confirmed(
    toField(confirmed(data.createProjectV2Field?.projectV2Field)),
  );
}
