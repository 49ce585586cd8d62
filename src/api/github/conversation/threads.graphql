fragment LineCommentPage on PullRequestReviewCommentConnection {
  pageInfo {
    hasNextPage
    endCursor
  }
  nodes {
    ...LineCommentParts
  }
}

fragment ThreadResolution on PullRequestReviewThread {
  isResolved
  viewerCanResolve
  viewerCanUnresolve
}

fragment ThreadRow on PullRequestReviewThread {
  id
  path
  diffSide
  startDiffSide
  line
  originalLine
  originalStartLine
  isOutdated
  ...ThreadResolution
  viewerCanReply
  # Every reply would repeat the hunk.
  opening: comments(first: 1) {
    nodes {
      diffHunk
      originalCommit {
        oid
      }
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

query OneThread($id: ID!) {
  node(id: $id) {
    __typename
    ...ThreadRow
  }
}

mutation AddReply($id: ID!, $body: String!) {
  addPullRequestReviewThreadReply(
    input: {pullRequestReviewThreadId: $id, body: $body}
  ) {
    comment {
      ...LineCommentParts
    }
  }
}

mutation ResolveThread($id: ID!) {
  change: resolveReviewThread(input: {threadId: $id}) {
    thread {
      ...ThreadResolution
    }
  }
}

mutation UnresolveThread($id: ID!) {
  change: unresolveReviewThread(input: {threadId: $id}) {
    thread {
      ...ThreadResolution
    }
  }
}
