query HeadBranch($id: ID!, $name: String!) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      headRefOid
      headRef {
        id
        target {
          oid
        }
        associatedPullRequests(states: [OPEN], first: 1) {
          nodes {
            number
          }
        }
        repository {
          pullRequests(baseRefName: $name, states: [OPEN], first: 1) {
            nodes {
              number
            }
          }
        }
      }
    }
  }
}

mutation UpdateBranch($input: UpdatePullRequestBranchInput!) {
  updatePullRequestBranch(input: $input) {
    clientMutationId
  }
}

mutation DeleteBranch($input: DeleteRefInput!) {
  deleteRef(input: $input) {
    clientMutationId
  }
}
