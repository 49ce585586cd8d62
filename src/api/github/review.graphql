fragment ReviewerPage on PullRequestReviewConnection {
  nodes {
    state
    author {
      login
      avatarUrl(size: 96)
    }
  }
}

query PullRequestStanding($id: ID!) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      ...PullRequestRow
      headRefOid
      headRefName
      baseRefName
      additions
      deletions
      changedFiles
      viewerDidAuthor
      locked
      repository {
        ...RepositoryBarrier
      }
      # GitHub allows a hundred reviewers.
      latestReviews(first: 100) {
        ...ReviewerPage
      }
      latestOpinionatedReviews(first: 100) {
        ...ReviewerPage
      }
      reviewRequests(first: 100) {
        nodes {
          requestedReviewer {
            __typename
            ...PersonRow
          }
        }
      }
    }
  }
}

query ChecksPage($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      statusCheckRollup {
        contexts(first: $first, after: $after) {
          pageInfo {
            hasNextPage
            endCursor
          }
          nodes {
            __typename
            ... on CheckRun {
              id
              name
              conclusion
              detailsUrl
            }
            ... on StatusContext {
              id
              context
              state
              targetUrl
            }
          }
        }
      }
    }
  }
}

query PullRequestHead($id: ID!) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      number
      headRefOid
      changedFiles
      repository {
        nameWithOwner
      }
    }
  }
}
