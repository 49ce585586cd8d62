query AllItemIds($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      items(
        first: $first
        after: $after
        archivedStates: [ARCHIVED, NOT_ARCHIVED]
      ) {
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

query ValuesOfItems($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    ...ItemValues
  }
}
