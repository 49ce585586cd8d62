fragment ReviewerPage on PullRequestReviewConnection {
  nodes {
    state
    author {
      __typename
      ...AuthorRow
    }
  }
}

query PullRequestStanding($id: ID!) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      ...PullRequestRow
      ...MergeRow
      additions
      deletions
      changedFiles
      viewerDidAuthor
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
