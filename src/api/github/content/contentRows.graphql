query ContentRows($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    ...IssueRow
    ...PullRequestRow
  }
}
