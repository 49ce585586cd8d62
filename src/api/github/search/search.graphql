query SearchContent($query: String!, $first: Int!, $after: String) {
  search(type: ISSUE, query: $query, first: $first, after: $after) {
    issueCount
    pageInfo {
      hasNextPage
      endCursor
    }
    nodes {
      __typename
      ...IssueRow
      ...PullRequestRow
    }
  }
}

query NumberInRepositories($ids: [ID!]!, $number: Int!) {
  nodes(ids: $ids) {
    __typename
    ... on Repository {
      issueOrPullRequest(number: $number) {
        ...IssueRow
        ...PullRequestRow
      }
    }
  }
}

query NumberInRepository($owner: String!, $name: String!, $number: Int!) {
  repository(owner: $owner, name: $name) {
    issueOrPullRequest(number: $number) {
      ...IssueRow
      ...PullRequestRow
    }
  }
}
