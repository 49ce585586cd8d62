fragment RepositoryBarrier on Repository {
  isArchived @include(if: true)
  viewerPermission
}

fragment LineRemarkPage on PullRequestReviewCommentConnection {
  pageInfo {
    hasNextPage
    endCursor
  }
  nodes {
    ...LineRemark
  }
}

query ConversationPage($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on Issue {
      locked @include(if: true)
      repository {
        ...RepositoryBarrier
      }
      comments(first: $first, after: $after) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          ...CommentRemark
        }
      }
    }
    ... on PullRequest {
      locked @include(if: true)
      repository {
        ...RepositoryBarrier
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
          ...CommentRemark
          ... on PullRequestReview {
            ...ReviewRemark
            comments(first: 20) {
              ...LineRemarkPage
            }
          }
        }
      }
    }
  }
}

query LineCommentsPage($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on PullRequestReview {
      comments(first: $first, after: $after) {
        ...LineRemarkPage
      }
    }
  }
}

query NewestRemarks($id: ID!) {
  node(id: $id) {
    __typename
    ... on Issue {
      comments(last: 50) {
        nodes {
          ...CommentRemark
        }
      }
    }
    ... on PullRequest {
      comments(last: 50) {
        nodes {
          ...CommentRemark
        }
      }
      reviews(last: 50) {
        nodes {
          ...ReviewRemark
        }
      }
    }
  }
}
