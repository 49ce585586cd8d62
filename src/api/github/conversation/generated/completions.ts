/** Internal type. DO NOT USE DIRECTLY. */
type Exact<T extends { [key: string]: unknown }> = { [K in keyof T]: T[K] };
/** Internal type. DO NOT USE DIRECTLY. */
export type Incremental<T> = T | { [P in keyof T]?: P extends ' $fragmentName' | '__typename' ? T[P] : never };
import type { Operation as DocumentNode } from '../../transport/operation';
import { gql } from '../../transport/operation';
import { PersonRowFragmentDoc } from '../../content/generated/content';
export type MentionableUsersQueryVariables = Exact<{
  owner: string;
  name: string;
  query: string;
}>;


export type MentionableUsersQuery = { repository: { mentionableUsers: { nodes: Array<{ name: string | null, id: string, login: string, avatarUrl?: string } | null> | null } } | null };


export const MentionableUsersDocument = gql`
    query MentionableUsers($owner: String!, $name: String!, $query: String!) {
  repository(owner: $owner, name: $name) {
    mentionableUsers(query: $query, first: 50) {
      nodes {
        ...PersonRow
        name
      }
    }
  }
}
    ${PersonRowFragmentDoc}` as unknown as DocumentNode<MentionableUsersQuery, MentionableUsersQueryVariables>;