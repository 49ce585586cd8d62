fragment LineCommentPage on PullRequestReviewCommentConnection {
  pageInfo {
    hasNextPage
    endCursor
  }
  nodes {
    ...LineCommentParts
  }
}

fragment ThreadRow on PullRequestReviewThread {
  id
  path
  diffSide
  line
  startLine
  originalLine
  originalStartLine
  isOutdated
  isResolved
  # Every reply would repeat the hunk.
  opening: comments(first: 1) {
    nodes {
      diffHunk
      pullRequestReview {
        id
      }
    }
  }
  comments(first: 20) {
    ...LineCommentPage
  }
}

query ThreadsPage($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      reviewThreads(first: $first, after: $after) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          ...ThreadRow
        }
      }
    }
  }
}

query ThreadCommentsPage($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on PullRequestReviewThread {
      comments(first: $first, after: $after) {
        ...LineCommentPage
      }
    }
  }
}
