fragment IssuePage on IssueConnection {
  pageInfo {
    hasNextPage
    endCursor
  }
  nodes {
    ...IssueRow
  }
}

# The first request asks for every list. A longer list then pages on alone.
query ReadRelations(
  $id: ID!
  $first: Int!
  $after: String
  $linked: Boolean!
  $subIssues: Boolean!
  $blockedBy: Boolean!
  $blocking: Boolean!
) {
  node(id: $id) {
    __typename
    ... on Issue {
      parent @include(if: true) {
        ...IssueRow
      }
      closedByPullRequestsReferences(
        first: $first
        after: $after
        includeClosedPrs: true
      ) @include(if: $linked) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          ...PullRequestRow
        }
      }
      subIssues(first: $first, after: $after) @include(if: $subIssues) {
        ...IssuePage
      }
      blockedBy(first: $first, after: $after) @include(if: $blockedBy) {
        ...IssuePage
      }
      blocking(first: $first, after: $after) @include(if: $blocking) {
        ...IssuePage
      }
    }
    ... on PullRequest {
      closingIssuesReferences(first: $first, after: $after)
        @include(if: $linked) {
        ...IssuePage
      }
    }
  }
}
