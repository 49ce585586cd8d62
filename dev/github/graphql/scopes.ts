import {
  getNamedType,
  GraphQLError,
  TypeInfo,
  visit,
  visitWithTypeInfo,
  type DocumentNode,
  type FieldNode,
} from 'graphql';
import {hasScope, type Token} from '../oauth/tokens';
import {cached} from './cache';
import {githubSchema} from './documents';

interface Need {
  node: FieldNode;
  scope: string;
}

function scopeFor(parent: string, field: string, result: string) {
  if (field === '__typename') {
    return undefined;
  }
  if (parent === 'Mutation') {
    return field.includes('ProjectV2') ? 'project' : 'public_repo';
  }
  if (
    /^(ProjectV2|DraftIssue)/.test(parent) ||
    result.startsWith('ProjectV2')
  ) {
    return 'read:project';
  }
  return parent === 'Organization' || parent === 'Team'
    ? 'read:org'
    : undefined;
}

function needsOf(document: DocumentNode) {
  const needs: Need[] = [];
  const types = new TypeInfo(githubSchema());
  visit(
    document,
    visitWithTypeInfo(types, {
      Field(node) {
        const scope = scopeFor(
          String(types.getParentType()),
          node.name.value,
          String(getNamedType(types.getType())),
        );
        if (scope) {
          needs.push({node, scope});
        }
      },
    }),
  );
  return needs;
}

/** GitHub checks the text of a query, so even a branch that nothing takes can fail it. */
export function scopeErrors(document: DocumentNode, token: Token) {
  const needs = cached(document, () => needsOf(document));
  const granted = token.scopes.map(scope => `'${scope}'`).join(', ');
  return needs
    .filter(({scope}) => !hasScope(token, scope))
    .map(
      ({node, scope}) =>
        new GraphQLError(
          `Your token has not been granted the required scopes to execute this query. The '${node.name.value}' field requires one of the following scopes: ['${scope}'], but your token has only been granted the: [${granted}] scopes. Please modify your token's scopes at: https://github.com/settings/tokens.`,
          {nodes: node, extensions: {type: 'INSUFFICIENT_SCOPES'}},
        ),
    );
}
