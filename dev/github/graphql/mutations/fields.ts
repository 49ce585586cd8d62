import {sameName} from '../../world/find';
import type {Field, Iteration, Option, WritableKind} from '../../world/model';
import {addField, keepOnlyChoices} from '../../world/fields';
import type {World} from '../../world/world';
import {load} from '../access';
import type {Mutations} from '../context';
import {unprocessable} from '../errors';
import {nonBlank, refuseOthers, writableProject} from './checks';

const MAX_FIELDS = 50;
const MAX_OPTIONS = 50;

type Given<Choice> = Omit<Choice, 'id'> & {id?: string | null};

interface ListsInput {
  singleSelectOptions?: Given<Option>[] | null;
  multiSelectOptions?: Given<Option>[] | null;
  iterationConfiguration?: {iterations: Given<Iteration>[]} | null;
}

function validLists(dataType: Field['dataType'], input: ListsInput) {
  const {
    singleSelectOptions,
    multiSelectOptions,
    iterationConfiguration,
    ...others
  } = input;
  refuseOthers(others);
  const given = {
    SINGLE_SELECT: singleSelectOptions,
    MULTI_SELECT: multiSelectOptions,
    ITERATION: iterationConfiguration,
  };
  if (Object.entries(given).some(([type, list]) => list && type !== dataType)) {
    throw unprocessable(`That configuration is not for a ${dataType} field`);
  }
  const options = singleSelectOptions ?? multiSelectOptions ?? [];
  const iterations = iterationConfiguration?.iterations ?? [];
  options.forEach(({name}) => nonBlank('Name', name));
  iterations.forEach(({title}) => nonBlank('Title', title));
  if (options.length > MAX_OPTIONS) {
    throw unprocessable(`A field can have at most ${MAX_OPTIONS} options`);
  }
  return {options, iterations};
}

/** A choice that comes without its id is a new one. Items lose the old one. */
function replaceLists(
  world: World,
  field: Field,
  {options, iterations}: ReturnType<typeof validLists>,
) {
  const {listReplacement} = world.settings;
  const idsOf = () => [...field.options, ...field.iterations].map(({id}) => id);
  const known = listReplacement === 'ignoresIds' ? [] : idsOf();
  const withId = <Choice extends {id?: string | null}>(choice: Choice) => ({
    ...choice,
    id: known.find(id => id === choice.id) ?? world.shortId(),
  });
  field.options = options.map(withId);
  field.iterations = iterations
    .map(withId)
    .sort((a, b) => a.startDate.localeCompare(b.startDate));

  keepOnlyChoices(
    world,
    field,
    listReplacement === 'dropsValues' ? [] : idsOf(),
  );
}

export const fieldMutations: Mutations = {
  createProjectV2Field: (
    {
      projectId,
      name,
      dataType,
      ...input
    }: ListsInput & {projectId: string; name: string; dataType: WritableKind},
    call,
  ) => {
    const project = writableProject(call, projectId);
    const lists = validLists(dataType, input);
    const seed = {name: nonBlank('Name', name).trim(), type: dataType};
    if (project.fields.some(field => sameName(field.name, seed.name))) {
      throw unprocessable('Name has already been taken');
    }
    if (project.fields.length >= MAX_FIELDS) {
      throw unprocessable(`A project can have at most ${MAX_FIELDS} fields`);
    }
    if (dataType.endsWith('_SELECT') && lists.options.length === 0) {
      throw unprocessable('At least one option is required');
    }
    const projectV2Field = addField(call.world, project, seed);
    replaceLists(call.world, projectV2Field, lists);
    return {projectV2Field};
  },

  updateProjectV2Field: (
    {fieldId, ...input}: ListsInput & {fieldId: string},
    call,
  ) => {
    const field = load<Field>(
      call,
      fieldId,
      'ProjectV2Field',
      'ProjectV2SingleSelectField',
      'ProjectV2MultiSelectField',
      'ProjectV2IterationField',
    );
    writableProject(call, field.project.id);
    if (field.issueField) {
      throw unprocessable('Issue fields cannot be updated using this mutation');
    }
    const lists = validLists(field.dataType, input);
    if (lists.options.length + lists.iterations.length > 0) {
      replaceLists(call.world, field, lists);
    }
    return {projectV2Field: field};
  },
};
