fragment RepositoryAccess on Repository {
  isArchived @include(if: true)
  viewerPermission
}

query ConversationPage($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on Issue {
      locked @include(if: true)
      repository {
        ...RepositoryAccess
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
