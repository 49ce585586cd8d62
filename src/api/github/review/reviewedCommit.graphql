fragment ReviewedCommit on PullRequestReview {
  state
  body
  commit {
    oid
  }
  comments(first: 1) {
    totalCount
    nodes {
      replyTo {
        id
      }
    }
  }
}
