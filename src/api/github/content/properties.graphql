mutation AddAssignees($input: AddAssigneesToAssignableInput!) {
  change: addAssigneesToAssignable(input: $input) {
    subject: assignable {
      __typename
      ...IssueDetail
      ...PullRequestDetail
    }
  }
}

mutation RemoveAssignees($input: RemoveAssigneesFromAssignableInput!) {
  change: removeAssigneesFromAssignable(input: $input) {
    subject: assignable {
      __typename
      ...IssueDetail
      ...PullRequestDetail
    }
  }
}

mutation AddLabels($input: AddLabelsToLabelableInput!) {
  change: addLabelsToLabelable(input: $input) {
    subject: labelable {
      __typename
      ...IssueDetail
      ...PullRequestDetail
    }
  }
}

mutation RemoveLabels($input: RemoveLabelsFromLabelableInput!) {
  change: removeLabelsFromLabelable(input: $input) {
    subject: labelable {
      __typename
      ...IssueDetail
      ...PullRequestDetail
    }
  }
}

mutation SetIssueType($input: UpdateIssueIssueTypeInput!) {
  change: updateIssueIssueType(input: $input) {
    subject: issue {
      ...IssueDetail
    }
  }
}

mutation CloseIssue($input: CloseIssueInput!) {
  change: closeIssue(input: $input) {
    subject: issue {
      ...IssueDetail
    }
  }
}

mutation ReopenIssue($input: ReopenIssueInput!) {
  change: reopenIssue(input: $input) {
    subject: issue {
      ...IssueDetail
    }
  }
}

mutation ClosePullRequest($input: ClosePullRequestInput!) {
  change: closePullRequest(input: $input) {
    subject: pullRequest {
      ...PullRequestDetail
    }
  }
}

mutation ReopenPullRequest($input: ReopenPullRequestInput!) {
  change: reopenPullRequest(input: $input) {
    subject: pullRequest {
      ...PullRequestDetail
    }
  }
}
