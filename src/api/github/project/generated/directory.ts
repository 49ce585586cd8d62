/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
import { ProjectRowFragmentDoc } from './project';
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

export const ProjectRowsFragmentDoc = gql`
    fragment ProjectRows on ProjectV2Connection {
  pageInfo {
    hasNextPage
    endCursor
  }
  nodes {
    ...ProjectRow
  }
}
    ` as unknown as DocumentNode<ProjectRowsFragment, unknown>;
export const PersonalProjectsDocument = gql`
    query PersonalProjects($first: Int!, $after: String) {
  viewer {
    projectsV2(first: $first, after: $after) {
      ...ProjectRows
    }
  }
}
    ${ProjectRowsFragmentDoc}
${ProjectRowFragmentDoc}` as unknown as DocumentNode<PersonalProjectsQuery, PersonalProjectsQueryVariables>;
export const OrganizationsDocument = gql`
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
    ${ProjectRowsFragmentDoc}
${ProjectRowFragmentDoc}` as unknown as DocumentNode<OrganizationsQuery, OrganizationsQueryVariables>;
export const OrganizationProjectsDocument = gql`
    query OrganizationProjects($login: String!, $first: Int!, $after: String) {
  organization(login: $login) {
    projectsV2(first: $first, after: $after) {
      ...ProjectRows
    }
  }
}
    ${ProjectRowsFragmentDoc}
${ProjectRowFragmentDoc}` as unknown as DocumentNode<OrganizationProjectsQuery, OrganizationProjectsQueryVariables>;
export const ProjectByNumberDocument = gql`
    query ProjectByNumber($login: String!, $number: Int!) {
  repositoryOwner(login: $login) {
    ... on ProjectV2Owner {
      projectV2(number: $number) {
        id
      }
    }
  }
}
    ` as unknown as DocumentNode<ProjectByNumberQuery, ProjectByNumberQueryVariables>;