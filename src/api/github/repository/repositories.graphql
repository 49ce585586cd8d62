query RepositoryByName($owner: String!, $name: String!) {
  repository(owner: $owner, name: $name) {
    id
    nameWithOwner
    hasIssuesEnabled @include(if: true)
    isArchived @include(if: true)
    owner {
      __typename
    }
  }
}
