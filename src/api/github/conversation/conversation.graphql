fragment RepositoryAccess on Repository {
  isArchived @include(if: true)
  viewerPermission
}

query ConversationPage(
  $id: ID!
  $first: Int!
  $after: String
  $withEvents: Boolean!
) {
  node(id: $id) {
    __typename
    ... on Issue {
      locked @include(if: true)
      repository {
        ...RepositoryAccess
      }
      events: timelineItems(
        last: 100
        itemTypes: [
          ASSIGNED_EVENT
          UNASSIGNED_EVENT
          LABELED_EVENT
          UNLABELED_EVENT
          CLOSED_EVENT
          REOPENED_EVENT
          CROSS_REFERENCED_EVENT
          REFERENCED_EVENT
        ]
      ) @include(if: $withEvents) {
        pageInfo {
          hasPreviousPage
        }
        nodes {
          ...EventRow
        }
      }
      comments(first: $first, after: $after) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          ...IssueCommentParts
        }
      }
    }
    ... on PullRequest {
      locked @include(if: true)
      repository {
        ...RepositoryAccess
      }
      pullEvents: timelineItems(
        last: 100
        itemTypes: [
          ASSIGNED_EVENT
          UNASSIGNED_EVENT
          LABELED_EVENT
          UNLABELED_EVENT
          CLOSED_EVENT
          REOPENED_EVENT
          CROSS_REFERENCED_EVENT
          REFERENCED_EVENT
          MERGED_EVENT
          READY_FOR_REVIEW_EVENT
          PULL_REQUEST_COMMIT
          HEAD_REF_FORCE_PUSHED_EVENT
        ]
      ) @include(if: $withEvents) {
        pageInfo {
          hasPreviousPage
        }
        nodes {
          ...EventRow
        }
      }
      reviewThreads {
        totalCount
      }
      timelineItems(
        first: $first
        after: $after
        itemTypes: [ISSUE_COMMENT, PULL_REQUEST_REVIEW]
      ) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          __typename
          ...IssueCommentParts
          ...ReviewParts
        }
      }
    }
  }
}

query NewestComments($id: ID!) {
  node(id: $id) {
    __typename
    ... on Issue {
      comments(last: 50) {
        nodes {
          ...IssueCommentParts
        }
      }
    }
    ... on PullRequest {
      comments(last: 50) {
        nodes {
          ...IssueCommentParts
        }
      }
      reviews(last: 50) {
        nodes {
          ...ReviewParts
        }
      }
    }
  }
}
