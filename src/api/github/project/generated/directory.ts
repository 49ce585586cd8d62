/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { DocumentTypeDecoration } from '@graphql-typed-document-node/core';
export type ProjectRowsFragment = { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, number: number, title: string, url: string, closed: boolean, updatedAt: string, viewerCanUpdate?: boolean, owner:
      | { __typename: 'Issue' | 'PullRequest' }
      | (
        { login: string }
        & { __typename: 'Organization' | 'User' }
      )
    , items: { totalCount: number } } | null> | null };

export type PersonalProjectsQueryVariables = Exact<{
  first: number;
  after?: string | null | undefined;
}>;


export type PersonalProjectsQuery = { viewer: { projectsV2: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, number: number, title: string, url: string, closed: boolean, updatedAt: string, viewerCanUpdate?: boolean, owner:
          | { __typename: 'Issue' | 'PullRequest' }
          | (
            { login: string }
            & { __typename: 'Organization' | 'User' }
          )
        , items: { totalCount: number } } | null> | null } } };

export type OrganizationsQueryVariables = Exact<{
  first: number;
  after?: string | null | undefined;
}>;


export type OrganizationsQuery = { viewer: { organizations: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ login: string, projectsV2: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, number: number, title: string, url: string, closed: boolean, updatedAt: string, viewerCanUpdate?: boolean, owner:
              | { __typename: 'Issue' | 'PullRequest' }
              | (
                { login: string }
                & { __typename: 'Organization' | 'User' }
              )
            , items: { totalCount: number } } | null> | null } } | null> | null } } };

export type OrganizationProjectsQueryVariables = Exact<{
  login: string;
  first: number;
  after?: string | null | undefined;
}>;


export type OrganizationProjectsQuery = { organization: { projectsV2: { pageInfo: { hasNextPage: boolean, endCursor: string | null }, nodes: Array<{ id: string, number: number, title: string, url: string, closed: boolean, updatedAt: string, viewerCanUpdate?: boolean, owner:
          | { __typename: 'Issue' | 'PullRequest' }
          | (
            { login: string }
            & { __typename: 'Organization' | 'User' }
          )
        , items: { totalCount: number } } | null> | null } } | null };

export type ProjectByNumberQueryVariables = Exact<{
  login: string;
  number: number;
}>;


export type ProjectByNumberQuery = { repositoryOwner: { projectV2: { id: string } | null } | null };

export class TypedDocumentString<TResult, TVariables>
  extends String
  implements DocumentTypeDecoration<TResult, TVariables>
{
  __apiType?: NonNullable<DocumentTypeDecoration<TResult, TVariables>['__apiType']>;
  private value: string;
  public __meta__?: Record<string, any> | undefined;

  constructor(value: string, __meta__?: Record<string, any> | undefined) {
    super(value);
    this.value = value;
    this.__meta__ = __meta__;
  }

  override toString(): string & DocumentTypeDecoration<TResult, TVariables> {
    return this.value;
  }
}
export const ProjectRowsFragmentDoc = new TypedDocumentString(`
    fragment ProjectRows on ProjectV2Connection {
  pageInfo {
    hasNextPage
    endCursor
  }
  nodes {
    ...ProjectRow
  }
}
    fragment ProjectRow on ProjectV2 {
  id
  number
  title
  url
  closed
  owner {
    __typename
    ... on RepositoryOwner {
      login
    }
  }
  updatedAt
  viewerCanUpdate @include(if: true)
  items(first: 1) {
    totalCount
  }
}`, {"fragmentName":"ProjectRows"}) as unknown as TypedDocumentString<ProjectRowsFragment, unknown>;
export const PersonalProjectsDocument = new TypedDocumentString(`
    query PersonalProjects($first: Int!, $after: String) {
  viewer {
    projectsV2(first: $first, after: $after) {
      ...ProjectRows
    }
  }
}
    fragment ProjectRows on ProjectV2Connection {
  pageInfo {
    hasNextPage
    endCursor
  }
  nodes {
    ...ProjectRow
  }
}
fragment ProjectRow on ProjectV2 {
  id
  number
  title
  url
  closed
  owner {
    __typename
    ... on RepositoryOwner {
      login
    }
  }
  updatedAt
  viewerCanUpdate @include(if: true)
  items(first: 1) {
    totalCount
  }
}`) as unknown as TypedDocumentString<PersonalProjectsQuery, PersonalProjectsQueryVariables>;
export const OrganizationsDocument = new TypedDocumentString(`
    query Organizations($first: Int!, $after: String) {
  viewer {
    organizations(first: $first, after: $after) {
      pageInfo {
        hasNextPage
        endCursor
      }
      nodes {
        login
        projectsV2(first: 20) {
          ...ProjectRows
        }
      }
    }
  }
}
    fragment ProjectRows on ProjectV2Connection {
  pageInfo {
    hasNextPage
    endCursor
  }
  nodes {
    ...ProjectRow
  }
}
fragment ProjectRow on ProjectV2 {
  id
  number
  title
  url
  closed
  owner {
    __typename
    ... on RepositoryOwner {
      login
    }
  }
  updatedAt
  viewerCanUpdate @include(if: true)
  items(first: 1) {
    totalCount
  }
}`) as unknown as TypedDocumentString<OrganizationsQuery, OrganizationsQueryVariables>;
export const OrganizationProjectsDocument = new TypedDocumentString(`
    query OrganizationProjects($login: String!, $first: Int!, $after: String) {
  organization(login: $login) {
    projectsV2(first: $first, after: $after) {
      ...ProjectRows
    }
  }
}
    fragment ProjectRows on ProjectV2Connection {
  pageInfo {
    hasNextPage
    endCursor
  }
  nodes {
    ...ProjectRow
  }
}
fragment ProjectRow on ProjectV2 {
  id
  number
  title
  url
  closed
  owner {
    __typename
    ... on RepositoryOwner {
      login
    }
  }
  updatedAt
  viewerCanUpdate @include(if: true)
  items(first: 1) {
    totalCount
  }
}`) as unknown as TypedDocumentString<OrganizationProjectsQuery, OrganizationProjectsQueryVariables>;
export const ProjectByNumberDocument = new TypedDocumentString(`
    query ProjectByNumber($login: String!, $number: Int!) {
  repositoryOwner(login: $login) {
    ... on ProjectV2Owner {
      projectV2(number: $number) {
        id
      }
    }
  }
}
    `) as unknown as TypedDocumentString<ProjectByNumberQuery, ProjectByNumberQueryVariables>;