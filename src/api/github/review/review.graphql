fragment ReviewerPage on PullRequestReviewConnection {
  nodes {
    state
    author {
      ...AuthorRow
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
      locked @include(if: true)
      repository {
        ...RepositoryAccess
      }
      # GitHub allows a hundred reviewers.
      latestReviews(first: 100) @include(if: true) {
        ...ReviewerPage
      }
      latestOpinionatedReviews(first: 100) @include(if: true) {
        ...ReviewerPage
      }
      reviewRequests(first: 100) @include(if: true) {
        nodes {
          requestedReviewer {
            __typename
            ...AuthorRow
          }
        }
      }
    }
  }
}
