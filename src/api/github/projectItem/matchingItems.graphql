query MatchingItems(
  $projectId: ID!
  $query: String!
  $first: Int!
  $after: String
) {
  node(id: $projectId) {
    __typename
    ... on ProjectV2 {
      items(query: $query, first: $first, after: $after) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          id
        }
      }
    }
  }
}
