import type {DocumentTypeDecoration} from '@graphql-typed-document-node/core';
import type {Answer} from './answer';
import type {ReadOptions} from './readQueue';

interface Document {
  /** An operation or fragment, then every fragment that it needs. */
  definitions: string[];
  toString(): string;
}

/** A generated operation: its text, with the types of its answer and variables. */
export type Operation<Data, Variables> = DocumentTypeDecoration<
  Data,
  Variables
> & {toString(): string};

/** The tag of generated documents. GitHub refuses a fragment that is defined twice. */
export function gql(
  text: TemplateStringsArray,
  ...fragments: unknown[]
): Document {
  const needed = (fragments as Document[]).flatMap(one => one.definitions);
  // Requests aren't compressed, so their indentation would be sent in full.
  const own = text.join('').replace(/^ +/gm, '').trim();
  const definitions = [own, ...new Set(needed)];
  return {definitions, toString: () => definitions.join('\n')};
}

export type Query = <Data extends object, Variables>(
  operation: Operation<Data, Variables>,
  variables: NoInfer<Variables>,
  options: ReadOptions,
) => Promise<Answer<Data>>;
