/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
import { PersonRowFragmentDoc } from '../../content/generated/content';
export type ViewerQueryVariables = Exact<{ [key: string]: never; }>;


export type ViewerQuery = { viewer: { id: string, login: string, avatarUrl?: string } };


export const ViewerDocument = gql`
    query Viewer {
  viewer {
    ...PersonRow
  }
}
    ${PersonRowFragmentDoc}` as unknown as DocumentNode<ViewerQuery, ViewerQueryVariables>;