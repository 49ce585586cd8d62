query RecentChanges($ids: [ID!]!, $query: String!, $after: String) {
  nodes(ids: $ids) {
    __typename
    ... on ProjectV2 {
      ...ProjectRow
      ...ProjectFields
      recent: items(first: 100, after: $after, query: $query) {
        totalCount
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          ...ItemStamp
        }
      }
    }
  }
}
