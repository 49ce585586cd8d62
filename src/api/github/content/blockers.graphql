fragment BlockedIssue on Issue {
  ...IssueRow
  # Fifty is the most that GitHub allows.
  blockedBy(first: 50) {
    nodes {
      id
    }
  }
}

query ReadBlockers($id: ID!) {
  node(id: $id) {
    __typename
    ...BlockedIssue
  }
}

mutation AddBlocker($input: AddBlockedByInput!) {
  change: addBlockedBy(input: $input) {
    issue {
      ...BlockedIssue
    }
  }
}

mutation RemoveBlocker($input: RemoveBlockedByInput!) {
  change: removeBlockedBy(input: $input) {
    issue {
      ...BlockedIssue
    }
  }
}
