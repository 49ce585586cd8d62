query RepositoryPrivacy($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    ... on Repository {
      id
      isPrivate
    }
  }
}
