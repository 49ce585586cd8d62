fragment RemarkParts on Comment {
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

fragment CommentRemark on IssueComment {
  __typename
  ...RemarkParts
  url
  viewerCanUpdate @include(if: true)
  viewerCanDelete @include(if: true)
  minimizedReason
}

fragment ReviewRemark on PullRequestReview {
  __typename
  ...RemarkParts
  url
  viewerCanUpdate @include(if: true)
  minimizedReason
  state
  submittedAt
  commit {
    oid
  }
}

fragment LineRemark on PullRequestReviewComment {
  __typename
  ...RemarkParts
  url
  viewerCanUpdate @include(if: true)
  viewerCanDelete @include(if: true)
  minimizedReason
  path
  line
  originalLine
  diffHunk
  outdated
  replyTo {
    id
  }
  pullRequestReview {
    id
  }
}

query OneRemark($id: ID!) {
  node(id: $id) {
    __typename
    ...CommentRemark
    ...ReviewRemark
    ...LineRemark
  }
}

mutation AddComment($id: ID!, $body: String!) {
  addComment(input: {subjectId: $id, body: $body}) {
    commentEdge {
      node {
        ...CommentRemark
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
      ...ReviewRemark
    }
  }
}

mutation UpdateComment($id: ID!, $body: String!) {
  update: updateIssueComment(input: {id: $id, body: $body}) {
    remark: issueComment {
      ...CommentRemark
    }
  }
}

mutation UpdateReview($id: ID!, $body: String!) {
  update: updatePullRequestReview(
    input: {pullRequestReviewId: $id, body: $body}
  ) {
    remark: pullRequestReview {
      ...ReviewRemark
    }
  }
}

mutation UpdateLineComment($id: ID!, $body: String!) {
  update: updatePullRequestReviewComment(
    input: {pullRequestReviewCommentId: $id, body: $body}
  ) {
    remark: pullRequestReviewComment {
      ...LineRemark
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
