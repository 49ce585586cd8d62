fragment SearchSummary on SearchResultItemConnection {
  issueCount
  nodes {
    __typename
    ... on Issue {
      updatedAt
    }
    ... on PullRequest {
      updatedAt
    }
  }
}

query SearchContent(
  $query: String!
  $first: Int!
  $after: String
  $countsOthers: Boolean! = false
  $secondQuery: String! = ""
  $thirdQuery: String! = ""
) {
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
  second: search(type: ISSUE, query: $secondQuery, first: 1)
    @include(if: $countsOthers) {
    ...SearchSummary
  }
  third: search(type: ISSUE, query: $thirdQuery, first: 1)
    @include(if: $countsOthers) {
    ...SearchSummary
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
