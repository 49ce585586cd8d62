mutation AddSubIssue($input: AddSubIssueInput!) {
  change: addSubIssue(input: $input) {
    subject: subIssue {
      ...IssueDetail
    }
  }
}

mutation RemoveSubIssue($input: RemoveSubIssueInput!) {
  change: removeSubIssue(input: $input) {
    subject: subIssue {
      ...IssueDetail
    }
  }
}

mutation CreateSubIssue($input: CreateIssueInput!) {
  change: createIssue(input: $input) {
    subject: issue {
      ...IssueDetail
    }
  }
}

fragment SubIssueOrder on Issue {
  # A hundred is the most that GitHub allows.
  subIssues(first: 100) {
    nodes {
      id
    }
  }
}

query ReadSubIssueOrder($id: ID!) {
  node(id: $id) {
    __typename
    ...SubIssueOrder
  }
}

mutation MoveSubIssue($input: ReprioritizeSubIssueInput!) {
  reprioritizeSubIssue(input: $input) {
    issue {
      ...SubIssueOrder
    }
  }
}
