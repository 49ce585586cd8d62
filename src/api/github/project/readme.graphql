query ProjectReadme($id: ID!) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      shortDescription
      readme
    }
  }
}
