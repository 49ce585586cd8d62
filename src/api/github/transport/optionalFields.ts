import {
  Kind,
  type ASTNode,
  type DocumentNode,
  type FieldNode,
  type InlineFragmentNode,
  type SelectionNode,
  type SourceLocation,
  print,
  visit,
} from 'graphql/language';

/**
 * A selection that its operation can do without. Operations mark one with
 * `@include`, which also makes it optional in the generated types.
 */
export interface OptionalField {
  /** The same in every operation that shares the fragment. */
  id: string;
  /** A field's key in the answer, or an inline fragment's type. */
  name: string;
  node: ASTNode;
}

/** Fields that give way to an older one. The older ones omit bots. */
const PREDECESSORS: Record<string, {name: string; lacksArgument?: string}> = {
  assignedActors: {name: 'assignees'},
  suggestedActors: {name: 'assignableUsers', lacksArgument: 'capabilities'},
};

function predecessorOf(node: ASTNode): FieldNode | null {
  const older = node.kind === Kind.FIELD && PREDECESSORS[node.name.value];
  return older
    ? {
        ...node,
        alias: node.alias ?? node.name,
        name: {kind: Kind.NAME, value: older.name},
        arguments: node.arguments?.filter(
          ({name}) => name.value !== older.lacksArgument,
        ),
      }
    : null;
}

const isOptional = (node: SelectionNode): boolean =>
  node.kind === Kind.INLINE_FRAGMENT
    ? node.selectionSet.selections.every(isOptional)
    : node.name.value in PREDECESSORS ||
      !!node.directives?.some(({name}) => name.value === 'include');

export function optionalFieldsIn({definitions}: DocumentNode): OptionalField[] {
  const optionalFields: OptionalField[] = [];
  for (const definition of definitions) {
    const home = 'name' in definition ? definition.name?.value : '';
    const note = (node: FieldNode | InlineFragmentNode, name = '') => {
      if (isOptional(node)) {
        optionalFields.push({id: `${home}.${name}`, name, node});
      }
    };
    visit(definition, {
      Field: node => note(node, (node.alias ?? node.name).value),
      InlineFragment: node => note(node, node.typeCondition?.name.value),
    });
  }
  return optionalFields;
}

// Generated operations have one selection a line.
const spans = ({loc}: ASTNode, line: number) =>
  loc && loc.startToken.line <= line && line <= loc.endToken.line;

/** The innermost optional field at a place in the text, or else those that spread the fragment there. */
export function optionalFieldsAt(
  document: DocumentNode,
  {line}: Pick<SourceLocation, 'line'>,
): OptionalField[] {
  const found = optionalFieldsIn(document)
    .filter(({node}) => spans(node, line))
    .slice(-1);
  const home = document.definitions.find(node => spans(node, line));
  if (found.length === 0 && home?.kind === Kind.FRAGMENT_DEFINITION) {
    visit(document, {
      FragmentSpread({name, loc}) {
        if (loc && name.value === home.name.value) {
          found.push(...optionalFieldsAt(document, loc.startToken));
        }
      },
    });
  }
  return found;
}

/** GitHub refuses an operation with a fragment or variable that nothing uses. */
function withoutUnused(document: DocumentNode): DocumentNode {
  const used = new Set<string>();
  visit(document, {
    VariableDefinition: () => false,
    Variable({name}) {
      used.add(`$${name.value}`);
    },
    FragmentSpread({name}) {
      used.add(name.value);
    },
  });
  const dropUnlessUsed = (name: string) => (used.has(name) ? undefined : null);
  const smaller = visit(document, {
    FragmentDefinition: ({name}) => dropUnlessUsed(name.value),
    VariableDefinition: ({variable}) =>
      dropUnlessUsed(`$${variable.name.value}`),
  });
  return smaller === document ? document : withoutUnused(smaller);
}

export const textWithout = (
  document: DocumentNode,
  optionalFields: OptionalField[],
): string =>
  print(
    withoutUnused(
      visit(document, {
        enter: node =>
          optionalFields.some(optionalField => optionalField.node === node)
            ? predecessorOf(node)
            : undefined,
        leave: node =>
          node.kind === Kind.INLINE_FRAGMENT &&
          node.selectionSet.selections.length === 0
            ? null
            : undefined,
      }),
    ),
  );
