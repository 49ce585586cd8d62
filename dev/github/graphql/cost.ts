import {
  doTypesOverlap,
  getArgumentValues,
  getDirectiveValues,
  getNamedType,
  GraphQLIncludeDirective,
  GraphQLSkipDirective,
  isAbstractType,
  isCompositeType,
  Kind,
  type DocumentNode,
  type FieldNode,
  type GraphQLCompositeType,
  type GraphQLObjectType,
  type OperationDefinitionNode,
  type SelectionNode,
} from 'graphql';
import {cached} from './cache';
import {githubSchema} from './documents';
import {apiError} from './errors';

const MAX_PAGE = 100;
const MAX_NODES = 500_000;

interface Scope {
  document: DocumentNode;
  variables: Record<string, unknown>;
}

/** What one parent object costs. */
interface Weight {
  connections: number;
  nodes: number;
}

const FREE: Weight = {connections: 0, nodes: 0};

/** The fields that apply to an object of this type, with fragments opened. */
function fieldsFor(
  scope: Scope,
  type: GraphQLObjectType,
  selections: readonly SelectionNode[],
): FieldNode[] {
  const schema = githubSchema();
  return selections.flatMap(selection => {
    if (
      getDirectiveValues(GraphQLSkipDirective, selection, scope.variables)
        ?.if === true ||
      getDirectiveValues(GraphQLIncludeDirective, selection, scope.variables)
        ?.if === false
    ) {
      return [];
    }
    if (selection.kind === Kind.FIELD) {
      return [selection];
    }
    const fragment =
      selection.kind === Kind.INLINE_FRAGMENT
        ? selection
        : scope.document.definitions
            .filter(definition => definition.kind === Kind.FRAGMENT_DEFINITION)
            .find(({name}) => name.value === selection.name.value);
    const condition = schema.getType(
      fragment?.typeCondition?.name.value ?? type.name,
    );
    return fragment &&
      isCompositeType(condition) &&
      doTypesOverlap(schema, condition, type)
      ? fieldsFor(scope, type, fragment.selectionSet.selections)
      : [];
  });
}

function pageSize(
  name: string,
  {first, last}: Record<string, unknown>,
  readsRows: boolean,
) {
  if (typeof first === 'number' && typeof last === 'number') {
    throw apiError(
      'INVALID_PAGINATION',
      `Passing both \`first\` and \`last\` to paginate the \`${name}\` connection is not supported.`,
    );
  }
  const size = first ?? last;
  const side = size === first ? 'first' : 'last';
  if (typeof size !== 'number') {
    if (readsRows) {
      throw apiError(
        'MISSING_PAGINATION_BOUNDARIES',
        `You must provide a \`first\` or \`last\` value to properly paginate the \`${name}\` connection.`,
      );
    }
    return 0;
  }
  if (size < 0) {
    throw apiError(
      'INVALID_PAGINATION',
      `\`${side}\` on the \`${name}\` connection cannot be less than zero.`,
    );
  }
  if (size > MAX_PAGE) {
    throw apiError(
      'EXCESSIVE_PAGINATION',
      `Requesting ${size} records on the \`${name}\` connection exceeds the \`${side}\` limit of ${MAX_PAGE} records.`,
    );
  }
  return size;
}

/** `copies` are the selections that merge into one key of the reply. */
function weighField(
  scope: Scope,
  parent: GraphQLObjectType,
  copies: FieldNode[],
): Weight {
  const [node] = copies;
  const field = node && parent.getFields()[node.name.value];
  const type = getNamedType(field?.type);
  if (!node || !field || !isCompositeType(type)) {
    return FREE;
  }
  const selections = copies.flatMap(
    copy => copy.selectionSet?.selections ?? [],
  );
  const args = getArgumentValues(field, node, scope.variables);
  const inner = weigh(scope, type, selections);
  if (!isAbstractType(type) && type.name.endsWith('Connection')) {
    const readsRows = fieldsFor(scope, type, selections).some(({name}) =>
      ['nodes', 'edges'].includes(name.value),
    );
    const size = pageSize(field.name, args, readsRows);
    return {
      connections: 1 + size * inner.connections,
      nodes: size * (1 + inner.nodes),
    };
  }
  const count = Array.isArray(args.ids) ? args.ids.length : 1;
  if (count > MAX_PAGE) {
    throw apiError(
      'ARGUMENT_LIMIT',
      `You may not provide more than ${MAX_PAGE} node ids; you provided ${count}.`,
    );
  }
  return {connections: count * inner.connections, nodes: count * inner.nodes};
}

/** A union or an interface weighs as much as its dearest branch. */
function weigh(
  scope: Scope,
  type: GraphQLCompositeType,
  selections: readonly SelectionNode[],
): Weight {
  if (isAbstractType(type)) {
    return githubSchema()
      .getPossibleTypes(type)
      .map(branch => weigh(scope, branch, selections))
      .reduce(
        (a, b) => ({
          connections: Math.max(a.connections, b.connections),
          nodes: Math.max(a.nodes, b.nodes),
        }),
        FREE,
      );
  }
  const byKey = new Map<string, FieldNode[]>();
  for (const field of fieldsFor(scope, type, selections)) {
    const key = (field.alias ?? field.name).value;
    byKey.set(key, [...(byKey.get(key) ?? []), field]);
  }
  return [...byKey.values()]
    .map(copies => weighField(scope, type, copies))
    .reduce(
      (a, b) => ({
        connections: a.connections + b.connections,
        nodes: a.nodes + b.nodes,
      }),
      FREE,
    );
}

/** Weighing walks every branch of `Node`, and no text among the variables changes the result. */
function weighOnce(scope: Scope, operation: OperationDefinitionNode): Weight {
  const root = githubSchema().getRootType(operation.operation);
  const sizes = JSON.stringify(scope.variables, (_, value) =>
    typeof value === 'string' ? '' : value,
  );
  const known = cached(operation, () => new Map<string, Weight>());
  const weight =
    known.get(sizes) ??
    (root ? weigh(scope, root, operation.selectionSet.selections) : FREE);
  known.set(sizes, weight);
  return weight;
}

/** Prices an operation in points. Throws if it breaks a page or node limit. */
export function price(scope: Scope, operation: OperationDefinitionNode) {
  const {connections, nodes} = weighOnce(scope, operation);
  if (nodes > MAX_NODES) {
    throw apiError(
      'MAX_NODE_LIMIT_EXCEEDED',
      `This query requests up to ${nodes.toLocaleString('en')} possible nodes which exceeds the maximum limit of 500,000.`,
    );
  }
  return {cost: Math.max(1, Math.round(connections / 100)), nodeCount: nodes};
}
