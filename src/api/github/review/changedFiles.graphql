query PullRequestHead($id: ID!) {
  node(id: $id) {
    __typename
    ... on PullRequest {
      number
      headRefOid
      baseRefName
      changedFiles
      repository {
        nameWithOwner
      }
    }
  }
}

query FileText($owner: String!, $name: String!, $expression: String!) {
  repository(owner: $owner, name: $name) {
    object(expression: $expression) {
      __typename
      ... on Blob {
        text
        isTruncated
      }
    }
  }
}
