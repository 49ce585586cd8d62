import {
  GraphQLError,
  TypeInfo,
  visit,
  visitWithTypeInfo,
  type ASTNode,
  type DocumentNode,
} from 'graphql';
import {githubSchema} from './documents';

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
