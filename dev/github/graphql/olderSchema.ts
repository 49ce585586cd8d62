import {
  buildClientSchema,
  GraphQLError,
  isInputObjectType,
  TypeInfo,
  visit,
  visitWithTypeInfo,
  type ASTNode,
  type DocumentNode,
  type GraphQLSchema,
} from 'graphql';
import {cached} from './cache';
import {githubSchema, readIntrospection} from './documents';

function buildWithout(inputs: string[]) {
  const {__schema} = readIntrospection();
  const types = __schema.types.map(type =>
    type.kind === 'INPUT_OBJECT'
      ? {
          ...type,
          inputFields: type.inputFields.filter(
            ({name}) => !inputs.includes(`${type.name}.${name}`),
          ),
        }
      : type,
  );
  return buildClientSchema(
    {__schema: {...__schema, types}},
    {assumeValid: true},
  );
}

/** Input fields are really taken out, so that variables and introspection agree. */
export function schemaWithoutInputs(absent: string[]): GraphQLSchema {
  const inputs = absent.filter(name =>
    isInputObjectType(githubSchema().getType(name.replace(/\..*/, ''))),
  );
  return inputs.length > 0
    ? cached(`schema without ${inputs}`, () => buildWithout(inputs))
    : githubSchema();
}

/** What a host without these types, fields and arguments says to an operation. */
export function absenceErrors(document: DocumentNode, absent: string[]) {
  const errors: GraphQLError[] = [];
  if (absent.length === 0) {
    return errors;
  }
  const types = new TypeInfo(githubSchema());
  function refuseIfAbsent(name: string, node: ASTNode, message: string) {
    if (absent.includes(name)) {
      errors.push(new GraphQLError(message, {nodes: node}));
    }
  }
  visit(
    document,
    visitWithTypeInfo(types, {
      NamedType(node) {
        const type = node.name.value;
        refuseIfAbsent(type, node, `No such type ${type}`);
      },
      Field(node) {
        const [type, field] = [types.getParentType(), node.name.value];
        refuseIfAbsent(
          `${type}.${field}`,
          node,
          `Field '${field}' doesn't exist on type '${type}'`,
        );
        for (const argument of node.arguments ?? []) {
          refuseIfAbsent(
            `${type}.${field}.${argument.name.value}`,
            argument,
            `Field '${field}' doesn't accept argument '${argument.name.value}'`,
          );
        }
      },
    }),
  );
  return errors;
}
