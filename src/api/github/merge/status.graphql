fragment BaseRules on Ref {
  refUpdateRule @include(if: true) {
    requiredApprovingReviewCount
    requiredStatusCheckContexts
    requiresCodeOwnerReviews
    requiresConversationResolution
    requiresLinearHistory
    requiresSignatures
    viewerCanPush
  }
  rules(first: 100) @include(if: true) {
    nodes {
      type
      parameters {
        __typename
        ... on PullRequestParameters {
          allowedMergeMethods @include(if: true)
          requireCodeOwnerReview
          requiredApprovingReviewCount
          requiredReviewThreadResolution
        }
        ... on RequiredStatusChecksParameters {
          requiredStatusChecks {
            context
          }
        }
      }
    }
  }
}

fragment MergeRow on PullRequest {
  headRefOid
  headRefName
  baseRefName
  mergeable
  mergeStateStatus @include(if: true)
  canBeRebased @include(if: true)
  isMergeQueueEnabled @include(if: true)
  mergeQueueEntry @include(if: true) {
    position
  }
  autoMergeRequest @include(if: true) {
    mergeMethod
    enabledBy {
      login
    }
  }
  stack @include(if: true) {
    id
  }
  headRef {
    id
  }
  baseRef {
    name
    ...BaseRules
  }
  repository {
    ...RepositoryAccess
    mergeCommitAllowed
    squashMergeAllowed
    rebaseMergeAllowed
    viewerDefaultMergeMethod
  }
  reviewThreads(last: 100) @include(if: true) {
    nodes {
      isResolved
    }
  }
  # Files come by path, so .github is among the first.
  files(first: 30) @include(if: true) {
    nodes {
      path
    }
  }
  viewerLatestReview @include(if: true) {
    id
    ...ReviewedCommit
  }
  latestOpinionatedReviews(first: 100) @include(if: true) {
    nodes {
      viewerDidAuthor
      commit {
        oid
      }
    }
  }
  viewerCanUpdate @include(if: true)
  viewerCanUpdateBranch @include(if: true)
  viewerCanEnableAutoMerge @include(if: true)
  viewerCanDisableAutoMerge @include(if: true)
  viewerCanDeleteHeadRef @include(if: true)
}

query ReadMergeStatus($id: ID!) {
  node(id: $id) {
    __typename
    ...PullRequestDetail
    ...MergeRow
  }
}

query MergeMessage($id: ID!, $method: PullRequestMergeMethod!) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      headline: viewerMergeHeadlineText(mergeType: $method)
      message: viewerMergeBodyText(mergeType: $method)
    }
  }
}
