query ReviewStatus($id: ID!, $login: String!) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      ...PullRequestRow
      headRefOid
      viewerDidAuthor
      locked @include(if: true)
      repository {
        ...RepositoryAccess
      }
      reviews(author: $login, last: 50) {
        nodes {
          id
          ...ReviewedCommit
        }
      }
    }
  }
}

mutation BeginReview(
  $id: ID!
  $commit: GitObjectID!
  $threads: [DraftPullRequestReviewThread]!
) {
  addPullRequestReview(
    input: {pullRequestId: $id, commitOID: $commit, threads: $threads}
  ) {
    clientMutationId
  }
}

mutation AddReviewThread($input: AddPullRequestReviewThreadInput!) {
  addPullRequestReviewThread(input: $input) {
    clientMutationId
  }
}

mutation SubmitPendingReview(
  $id: ID!
  $event: PullRequestReviewEvent!
  $body: String!
) {
  submitPullRequestReview(
    input: {pullRequestReviewId: $id, event: $event, body: $body}
  ) {
    pullRequestReview {
      ...ReviewParts
    }
  }
}

mutation DeletePendingReview($id: ID!) {
  deletePullRequestReview(input: {pullRequestReviewId: $id}) {
    clientMutationId
  }
}
