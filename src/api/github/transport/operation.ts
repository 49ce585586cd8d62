import type {DocumentTypeDecoration} from '@graphql-typed-document-node/core';
import type {Answer} from './answer';
import type {ReadOptions} from './readQueue';

/** A generated operation: its text, with the types of its answer and variables. */
export type Operation<Data, Variables> = DocumentTypeDecoration<
  Data,
  Variables
> & {toString(): string};

export type Query = <Data extends object, Variables>(
  operation: Operation<Data, Variables>,
  variables: NoInfer<Variables>,
  options: ReadOptions,
) => Promise<Answer<Data>>;
