/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
export type RepositoryByNameQueryVariables = Exact<{
  owner: string;
  name: string;
}>;


export type RepositoryByNameQuery = { repository: { id: string, nameWithOwner: string, hasIssuesEnabled?: boolean, isArchived?: boolean, owner: { __typename: 'Organization' | 'User' } } | null };


export const RepositoryByNameDocument = gql`
    query RepositoryByName($owner: String!, $name: String!) {
  repository(owner: $owner, name: $name) {
    id
    nameWithOwner
    hasIssuesEnabled @include(if: true)
    isArchived @include(if: true)
    owner {
      __typename
    }
  }
}
    ` as unknown as DocumentNode<RepositoryByNameQuery, RepositoryByNameQueryVariables>;