query ViewedFiles($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      files(first: $first, after: $after) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          path
          viewerViewedState
        }
      }
    }
  }
}

mutation MarkViewed($id: ID!, $path: String!) {
  change: markFileAsViewed(input: {pullRequestId: $id, path: $path}) {
    clientMutationId
  }
}

mutation UnmarkViewed($id: ID!, $path: String!) {
  change: unmarkFileAsViewed(input: {pullRequestId: $id, path: $path}) {
    clientMutationId
  }
}
