query ViewerRepositories($first: Int!, $after: String) {
  viewer {
    repositories(
      first: $first
      after: $after
      affiliations: [OWNER, COLLABORATOR, ORGANIZATION_MEMBER]
      ownerAffiliations: [OWNER, COLLABORATOR, ORGANIZATION_MEMBER]
      orderBy: {field: PUSHED_AT, direction: DESC}
    ) {
      pageInfo {
        hasNextPage
        endCursor
      }
      nodes {
        id
        nameWithOwner
        hasIssuesEnabled @include(if: true)
        isArchived @include(if: true)
        owner {
          __typename
        }
      }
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
