import {
  getNamedType,
  GraphQLError,
  responsePathAsArray,
  type GraphQLFieldResolver,
  type GraphQLResolveInfo,
} from 'graphql';
import {isRecord, type ErrorFault} from '../request';
import type {WorldNode} from '../world/model';
import {toStamp} from '../world/time';
import {disabledReason, canSee, omittingOrganization} from './access';
import {paginate} from './connection';
import type {Call} from './context';
import {injectedError, INTERNAL_MESSAGE, notImplemented} from './errors';
import {mutations} from './mutations';
import {resolvers} from './resolvers';

type Fields = Record<string, unknown>;

const isNode = (value: unknown): value is WorldNode =>
  isRecord(value) && 'databaseId' in value;

const isVisible = (call: Call, value: unknown) =>
  !isNode(value) || canSee(call, value);

function isListed(call: Call, row: unknown) {
  const organization = isNode(row) && omittingOrganization(row);
  if (organization) {
    call.omittedOrganizations.add(organization.databaseId);
  }
  return !organization && isVisible(call, row);
}

/** The executor reports an error that it meets as a value, and leaves null there. */
const orDisabledReason = (call: Call, value: unknown) =>
  (isNode(value) && disabledReason(call, value)) || value;

// The executor has checked arguments against the schema, hence the casts.
function lookUp(
  source: Fields,
  args: Fields,
  call: Call,
  {parentType, fieldName}: GraphQLResolveInfo,
) {
  if (parentType.name === 'Mutation') {
    const input = args.input as Fields;
    const payload = mutations[fieldName]?.(input as never, call);
    return (
      payload && {clientMutationId: input.clientMutationId ?? null, ...payload}
    );
  }
  const resolver = resolvers[parentType.name]?.[fieldName];
  if (resolver) {
    return resolver(source as never, args as never, call) ?? null;
  }
  return fieldName === 'fullDatabaseId'
    ? source.databaseId?.toString()
    : source[fieldName];
}

const resultName = ({returnType}: GraphQLResolveInfo) =>
  getNamedType(returnType).name;

function shape(
  value: unknown,
  args: Fields,
  call: Call,
  info: GraphQLResolveInfo,
) {
  if (typeof value !== 'object' || value === null) {
    return typeof value === 'number' && resultName(info) === 'DateTime'
      ? toStamp(value)
      : value;
  }
  if (resultName(info).endsWith('Connection')) {
    const {rows, ...extras} = isRecord(value) ? value : {rows: value};
    const visible = (rows as unknown[]).filter(row => isListed(call, row));
    return Object.assign(paginate(visible, args), extras);
  }
  const guard = (entry: unknown) =>
    isVisible(call, entry) ? orDisabledReason(call, entry) : null;
  return Array.isArray(value) ? value.map(guard) : guard(value);
}

function withFault(
  fault: ErrorFault,
  info: GraphQLResolveInfo,
  resolve: () => unknown,
) {
  const path = responsePathAsArray(info.path).join('.');
  if (path === fault.at) {
    throw injectedError(fault);
  }
  const value = resolve();
  return Array.isArray(value)
    ? value.map((entry, index) =>
        `${path}.${index}` === fault.at ? injectedError(fault) : entry,
      )
    : value;
}

/** Resolves every field: by its resolver, else by the stored property, else as an error. */
export const resolveField: GraphQLFieldResolver<Fields, Call, Fields> = (
  source,
  args,
  call,
  info,
) => {
  if (info.parentType.name === 'ProjectV2Item') {
    call.itemsRead.set(
      source.id,
      call.itemsRead.get(source.id) || info.fieldName.startsWith('fieldValue'),
    );
  }
  const {failingFields} = call.world.settings;
  if (
    failingFields.some(
      name => name === `${info.parentType.name}.${info.fieldName}`,
    )
  ) {
    throw new GraphQLError(INTERNAL_MESSAGE);
  }
  const resolve = () => {
    const value = lookUp(source, args, call, info);
    if (value === undefined) {
      throw notImplemented(`${info.parentType.name}.${info.fieldName}`);
    }
    return shape(value, args, call, info);
  };
  return call.fault ? withFault(call.fault, info, resolve) : resolve();
};
