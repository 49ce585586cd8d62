fragment CheckRow on StatusCheckRollupContext {
  __typename
  ... on CheckRun {
    id
    databaseId
    name
    conclusion
    detailsUrl
    checkSuite {
      id
      workflowRun @include(if: true) {
        databaseId
        event
        workflow {
          id
        }
      }
    }
  }
  ... on StatusContext {
    id
    context
    state
    targetUrl
  }
}

fragment CheckRows on PullRequest {
  id
  statusCheckRollup @include(if: true) {
    contexts(first: $first, after: $after) {
      totalCount
      pageInfo {
        hasNextPage
        endCursor
      }
      nodes {
        ...CheckRow
      }
    }
  }
}

query ChecksPage($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ...CheckRows
  }
}

query ChecksOfSeveral($ids: [ID!]!, $first: Int!, $after: String) {
  nodes(ids: $ids) {
    __typename
    ...CheckRows
  }
}
