import {readFileSync} from 'node:fs';
import path from 'node:path';
import {
  buildClientSchema,
  getOperationAST,
  GraphQLError,
  Kind,
  parse,
  validate,
  type DocumentNode,
  type IntrospectionQuery,
} from 'graphql';
import {cached} from './cache';

// The package's entry point would build a second copy of the schema on import.
const SCHEMA_FILE = path.join(
  __dirname,
  '../../../node_modules/@octokit/graphql-schema/schema.json',
);

export const readIntrospection = (): IntrospectionQuery =>
  JSON.parse(readFileSync(SCHEMA_FILE, 'utf8'));

export const githubSchema = () =>
  cached('schema', () =>
    buildClientSchema(readIntrospection(), {assumeValid: true}),
  );

interface Checked {
  document?: DocumentNode;
  errors: readonly GraphQLError[];
}

function check(query: string): Checked {
  try {
    const document = parse(query);
    return {document, errors: validate(githubSchema(), document)};
  } catch (error) {
    if (error instanceof GraphQLError) {
      return {errors: [error]};
    }
    throw error;
  }
}

export function readDocument(query: string, operationName?: string) {
  const result = cached(`document ${query}`, () => check(query));
  return {
    ...result,
    operation:
      result.document &&
      getOperationAST(result.document, operationName || undefined),
  };
}

export function outlineOf(query: string, operationName?: string) {
  const {operation} = readDocument(query, operationName);
  return {
    operation: operationName ?? operation?.name?.value ?? '',
    kind:
      operation?.operation === 'mutation'
        ? ('mutation' as const)
        : ('query' as const),
    fields: (operation?.selectionSet.selections ?? []).flatMap(selection =>
      selection.kind === Kind.FIELD ? [selection.name.value] : [],
    ),
  };
}
