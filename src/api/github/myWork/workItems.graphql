query WorkItems($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    ... on Issue {
      id
      projectItems(first: 5, includeArchived: false) {
        ...MembershipPage
      }
    }
    ... on PullRequest {
      id
      pullItems: projectItems(first: 5, includeArchived: false) {
        ...MembershipPage
      }
    }
  }
}
