fragment CommentParts on Comment {
  id
  body
  bodyHTML @include(if: true)
  createdAt
  lastEditedAt
  viewerDidAuthor
  author {
    ...AuthorRow
  }
}

fragment IssueCommentParts on IssueComment {
  __typename
  ...CommentParts
  ...CountedReactions
  url
  viewerCanUpdate @include(if: true)
  viewerCanDelete @include(if: true)
  minimizedReason
}

fragment ReviewParts on PullRequestReview {
  __typename
  ...CommentParts
  ...CountedReactions
  url
  viewerCanUpdate @include(if: true)
  minimizedReason
  state
  submittedAt
  commit {
    oid
  }
}

fragment LineCommentParts on PullRequestReviewComment {
  __typename
  ...CommentParts
  ...UncountedReactions
  url
  viewerCanUpdate @include(if: true)
  viewerCanDelete @include(if: true)
  minimizedReason
  lineCommentState: state
}

query OneComment($id: ID!) {
  node(id: $id) {
    __typename
    ...IssueCommentParts
    ...ReviewParts
    ...LineCommentParts
  }
}

mutation AddComment($id: ID!, $body: String!) {
  addComment(input: {subjectId: $id, body: $body}) {
    commentEdge {
      node {
        ...IssueCommentParts
      }
    }
  }
}

mutation AddReview(
  $id: ID!
  $commit: GitObjectID!
  $event: PullRequestReviewEvent!
  $body: String!
) {
  addPullRequestReview(
    input: {pullRequestId: $id, commitOID: $commit, event: $event, body: $body}
  ) {
    pullRequestReview {
      ...ReviewParts
    }
  }
}

mutation UpdateComment($id: ID!, $body: String!) {
  update: updateIssueComment(input: {id: $id, body: $body}) {
    comment: issueComment {
      ...IssueCommentParts
    }
  }
}

mutation UpdateReview($id: ID!, $body: String!) {
  update: updatePullRequestReview(
    input: {pullRequestReviewId: $id, body: $body}
  ) {
    comment: pullRequestReview {
      ...ReviewParts
    }
  }
}

mutation UpdateLineComment($id: ID!, $body: String!) {
  update: updatePullRequestReviewComment(
    input: {pullRequestReviewCommentId: $id, body: $body}
  ) {
    comment: pullRequestReviewComment {
      ...LineCommentParts
    }
  }
}

mutation DeleteComment($id: ID!) {
  deletion: deleteIssueComment(input: {id: $id}) {
    clientMutationId
  }
}

mutation DeleteLineComment($id: ID!) {
  deletion: deletePullRequestReviewComment(input: {id: $id}) {
    clientMutationId
  }
}
