query LinkedRepositories($id: ID!, $first: Int!) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      repositories(first: $first) {
        nodes {
          nameWithOwner
        }
      }
    }
  }
}
