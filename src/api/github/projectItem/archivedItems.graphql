query ArchivedItems($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      items(first: $first, after: $after, archivedStates: [ARCHIVED]) {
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
