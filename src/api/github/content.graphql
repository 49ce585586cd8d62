# Issue and pull request rows need neither project nor organization scope.

fragment PersonRow on User {
  id
  login
  avatarUrl(size: 96)
}

fragment IssueRow on Issue {
  __typename
  id
  number
  title
  url
  updatedAt
  issueState: state
  stateReason
  repository {
    id
    nameWithOwner
  }
  milestone {
    id
    title
  }
  # Ten assignees and a hundred labels are the most that GitHub allows.
  assignees(first: 10) {
    nodes {
      ...PersonRow
    }
  }
  labels(first: 100) {
    nodes {
      id
      name
      color
    }
  }
  issueType {
    name
  }
  parent {
    id
    number
    title
    repository {
      nameWithOwner
    }
  }
  subIssuesSummary {
    completed
    total
  }
  issueDependenciesSummary {
    blockedBy
  }
  closedByPullRequestsReferences(first: 10, includeClosedPrs: true) {
    totalCount
    nodes {
      id
      number
      state
      isDraft
    }
  }
}

fragment PullRequestRow on PullRequest {
  __typename
  id
  number
  title
  url
  updatedAt
  pullState: state
  isDraft
  repository {
    id
    nameWithOwner
  }
  milestone {
    id
    title
  }
  assignees(first: 10) {
    nodes {
      ...PersonRow
    }
  }
  labels(first: 100) {
    nodes {
      id
      name
      color
    }
  }
  reviewDecision
  statusCheckRollup {
    state
  }
}

# Drafts exist only inside projects, so this one does need project scope.
fragment DraftRow on DraftIssue {
  __typename
  id
  title
  updatedAt
  assignees(first: 10) {
    nodes {
      ...PersonRow
    }
  }
}
