/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
export type RepositoryPermission =
  | 'ADMIN'
  | 'MAINTAIN'
  | 'MODERATE'
  | 'READ'
  | 'TRIAGE'
  | 'TRIAGE_PLUS'
  | 'WRITE';

export type RepositoryVisibility =
  | 'INTERNAL'
  | 'PRIVATE'
  | 'PUBLIC';

export type TemplateFolderFragment = { folder:
    | { __typename: 'Blob' | 'Commit' | 'Tag' }
    | (
      { entries: Array<{ name: string, object:
          | (
            { text: string | null, isTruncated: boolean }
            & { __typename: 'Blob' }
          )
          | { __typename: 'Commit' | 'Tag' | 'Tree' }
         | null }> | null }
      & { __typename: 'Tree' }
    )
   | null };

export type FilingRulesQueryVariables = Exact<{
  owner: string;
  name: string;
}>;


export type FilingRulesQuery = { repository: { viewerPermission: RepositoryPermission | null, isInOrganization: boolean, folder:
      | { __typename: 'Blob' | 'Commit' | 'Tag' }
      | (
        { entries: Array<{ name: string, object:
            | (
              { text: string | null, isTruncated: boolean }
              & { __typename: 'Blob' }
            )
            | { __typename: 'Commit' | 'Tag' | 'Tree' }
           | null }> | null }
        & { __typename: 'Tree' }
      )
     | null } | null, defaults: { visibility: RepositoryVisibility, folder:
      | { __typename: 'Blob' | 'Commit' | 'Tag' }
      | (
        { entries: Array<{ name: string, object:
            | (
              { text: string | null, isTruncated: boolean }
              & { __typename: 'Blob' }
            )
            | { __typename: 'Commit' | 'Tag' | 'Tree' }
           | null }> | null }
        & { __typename: 'Tree' }
      )
     | null } | null };

export const TemplateFolderFragmentDoc = gql`
    fragment TemplateFolder on Repository {
  folder: object(expression: "HEAD:.github/ISSUE_TEMPLATE") {
    __typename
    ... on Tree {
      entries {
        name
        object {
          __typename
          ... on Blob {
            text
            isTruncated
          }
        }
      }
    }
  }
}
    ` as unknown as DocumentNode<TemplateFolderFragment, unknown>;
export const FilingRulesDocument = gql`
    query FilingRules($owner: String!, $name: String!) {
  repository(owner: $owner, name: $name) {
    viewerPermission
    isInOrganization
    ...TemplateFolder
  }
  defaults: repository(owner: $owner, name: ".github") {
    visibility
    ...TemplateFolder
  }
}
    ${TemplateFolderFragmentDoc}` as unknown as DocumentNode<FilingRulesQuery, FilingRulesQueryVariables>;