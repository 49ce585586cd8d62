import {renderBody} from '../../media/bodyHtml';
import {itemFilter} from '../query/itemFilter';
import type * as Model from '../../world/model';
import {hasEnded} from '../../world/time';
import {ALL_WORKFLOWS} from '../../world/workflows';
import {disabledReason, canSee, may} from '../access';
import type {Call, Resolvers} from '../context';
import {valueNode} from './fieldValues';
import {located, orUnresolved} from './shared';

const ITEM_TYPES = {
  Issue: 'ISSUE',
  PullRequest: 'PULL_REQUEST',
  DraftIssue: 'DRAFT_ISSUE',
};

interface ItemsArgs {
  query: string | null;
  archivedStates: string[] | null;
}

const fieldNamed = ({fields}: Model.Project, name: string) =>
  fields.find(field => field.name === name);

export const ProjectV2: Resolvers<Model.Project> = {
  ...located(
    ({owner, number}) =>
      `/${owner.__typename === 'User' ? 'users' : 'orgs'}/${owner.login}/projects/${number}`,
  ),
  public: ({isPrivate}) => !isPrivate,
  template: () => false,
  closedAt: ({closed, updatedAt}) => (closed ? updatedAt : null),
  field: (project, {name}: {name: string}) =>
    orUnresolved(
      fieldNamed(project, name),
      `a Unions::ProjectV2FieldConfiguration with the name ${name}`,
    ),
  view: ({views}, args: {number: number}) =>
    views.find(({number}) => number === args.number),
  items: (project, {query, archivedStates}: ItemsArgs, call) =>
    call.world.lag
      .listedItems(project)
      .filter(({isArchived}) =>
        (archivedStates ?? ['NOT_ARCHIVED']).includes(
          isArchived ? 'ARCHIVED' : 'NOT_ARCHIVED',
        ),
      )
      .filter(itemFilter(call, project, query ?? '')),
  workflows: project =>
    ALL_WORKFLOWS.map((name, index) => ({
      id: `PWF_${project.databaseId}_${index}`,
      number: index + 1,
      name,
      enabled: project.enabledWorkflows.includes(name),
      project,
    })),
  viewerCanUpdate: (project, _, call) => may(call, project, 'WRITE'),
  viewerCanClose: (project, _, call) => may(call, project, 'ADMIN'),
  viewerCanReopen: (project, _, call) => may(call, project, 'ADMIN'),
};

/** Without its content, an item shows only the values that the project holds. */
function readableFields(
  {project, content, contentMissing, values}: Model.Item,
  call: Call,
) {
  const hasContent =
    !contentMissing && canSee(call, content) && !disabledReason(call, content);
  return hasContent
    ? project.fields.filter(
        ({issueField}) =>
          !issueField || !call.world.settings.omitsIssueFieldValues,
      )
    : project.fields.filter(field => values.has(field));
}

export const ProjectV2Item: Resolvers<Model.Item> = {
  type: ({content}, _, call) =>
    canSee(call, content) ? ITEM_TYPES[content.__typename] : 'REDACTED',
  content: ({content, contentMissing}) => (contentMissing ? null : content),
  fieldValues: (item, _, call) =>
    readableFields(item, call).flatMap(field => valueNode(item, field) ?? []),
  fieldValueByName: (item, {name}: {name: string}, call) => {
    const field = readableFields(item, call).find(known => known.name === name);
    return field && valueNode(item, field);
  },
};

export const DraftIssue: Resolvers<Model.Draft> = {
  bodyHTML: ({body}, _, {world}) => renderBody(world, body),
  projectV2Items: ({items}) => items,
  projectsV2: ({project}) => [project],
};

export const ProjectV2StatusUpdate: Resolvers<Model.StatusUpdate> = {
  bodyHTML: ({body}, _, {world}) => body && renderBody(world, body),
};

const optionsNamed = (
  {options}: Model.Field,
  {names}: {names?: string[] | null},
) => options.filter(({name}) => names?.includes(name) ?? true);

export const ProjectV2Field: Resolvers<Model.Field> = {
  isIssueField: ({issueField}) => issueField !== null,
};

export const ProjectV2SingleSelectField = {
  ...ProjectV2Field,
  options: optionsNamed,
};

export const ProjectV2MultiSelectField = {
  ...ProjectV2Field,
  multiSelectOptions: optionsNamed,
};

export const ProjectV2IterationField: Resolvers<Model.Field> = {
  ...ProjectV2Field,
  configuration: ({iterations}, _, {world}) => ({
    duration: iterations[0]?.duration ?? 14,
    startDay:
      new Date(iterations[0]?.startDate ?? world.now()).getUTCDay() || 7,
    iterations: iterations.filter(
      iteration => !hasEnded(iteration, world.now()),
    ),
    completedIterations: iterations
      .filter(iteration => hasEnded(iteration, world.now()))
      .reverse(),
  }),
};

export const ProjectV2View: Resolvers<Model.View> = {
  // In the project's order, which is all that Enterprise Server gives.
  fields: ({project, visibleFields}) =>
    project.fields.filter(field => visibleFields.includes(field)),
  configuration: ({project, visibleFields}) => ({
    visibleFields: visibleFields.filter(field =>
      project.fields.includes(field),
    ),
  }),
};
