# Issue and pull request rows need neither project nor organization scope.
# Here and elsewhere, `@include` marks what may be left out: see optionalFields.ts.

fragment PersonRow on User {
  id
  login
  avatarUrl(size: 96) @include(if: true)
}

fragment AssigneeRow on Actor {
  __typename
  login
  avatarUrl(size: 96) @include(if: true)
  ... on Node {
    id
  }
}

fragment IssueRow on Issue {
  __typename
  id
  number
  title
  url
  createdAt
  updatedAt
  closedAt
  issueState: state
  stateReason
  repository {
    id
    nameWithOwner
  }
  milestone {
    id
    title
    dueOn
  }
  # Ten assignees and a hundred labels are the most that GitHub allows.
  assignees: assignedActors(first: 10) {
    nodes {
      ...AssigneeRow
    }
  }
  labels(first: 100) {
    nodes {
      id
      name
      color
    }
  }
  issueType @include(if: true) {
    id
    name
  }
  parent @include(if: true) {
    id
    number
    title
    repository {
      nameWithOwner
    }
  }
  subIssuesSummary @include(if: true) {
    completed
    total
  }
  issueDependenciesSummary @include(if: true) {
    blockedBy
  }
  closedByPullRequestsReferences(first: 10, includeClosedPrs: true)
    @include(if: true) {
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
  createdAt
  updatedAt
  closedAt
  pullState: state
  isDraft
  author {
    login
  }
  repository {
    id
    nameWithOwner
  }
  milestone {
    id
    title
    dueOn
  }
  assignees: assignedActors(first: 10) {
    nodes {
      ...AssigneeRow
    }
  }
  labels(first: 100) {
    nodes {
      id
      name
      color
    }
  }
  reviewDecision @include(if: true)
  statusCheckRollup @include(if: true) {
    state
  }
}

# Drafts exist only inside projects, so this one does need project scope.
fragment DraftRow on DraftIssue {
  __typename
  id
  title
  createdAt
  updatedAt
  assignees(first: 10) {
    nodes {
      ...PersonRow
    }
  }
}
