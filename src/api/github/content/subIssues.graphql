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
