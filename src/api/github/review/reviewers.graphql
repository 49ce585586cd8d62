fragment TeamRow on Team {
  slug
}

# Apart from the summary, as teams' names need organization scope.
query RequestedTeams($id: ID!) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      reviewRequests(first: 100) {
        nodes {
          requestedReviewer {
            __typename
            ...TeamRow
          }
        }
      }
    }
  }
}

query TeamChoices($id: ID!, $query: String) {
  node(id: $id) {
    __typename
    ... on Repository {
      owner {
        __typename
        ... on Organization {
          teams(
            query: $query
            first: 100
            orderBy: {field: NAME, direction: ASC}
          ) {
            nodes {
              ...TeamRow
            }
          }
        }
      }
    }
  }
}
