fragment AuthorRow on Actor {
  login
  avatarUrl(size: 96)
}

fragment IssueDetail on Issue {
  ...IssueRow
  body
  bodyHTML
  createdAt
  author {
    ...AuthorRow
  }
  repository {
    isArchived
    isInOrganization
  }
  viewerCanUpdate
  viewerCanClose
  viewerCanReopen
  viewerCanAssign
  viewerCanLabel
  viewerCanSetMilestone
  viewerCanSetFields
  viewerCanType
}

fragment PullRequestDetail on PullRequest {
  ...PullRequestRow
  body
  bodyHTML
  createdAt
  author {
    ...AuthorRow
  }
  repository {
    isArchived
  }
  viewerCanUpdate
  viewerCanClose
  viewerCanReopen
  viewerCanAssign
  viewerCanLabel
}

fragment DraftDetail on DraftIssue {
  ...DraftRow
  body
  bodyHTML
  createdAt
  author: creator {
    ...AuthorRow
  }
  projectsV2(first: 1) {
    nodes {
      viewerCanUpdate
    }
  }
}

query ReadDetail($id: ID!) {
  node(id: $id) {
    __typename
    ...IssueDetail
    ...PullRequestDetail
  }
}

# Apart from the others, as it needs project scope.
query ReadDraftDetail($id: ID!) {
  node(id: $id) {
    __typename
    ...DraftDetail
  }
}

mutation UpdateIssue($input: UpdateIssueInput!) {
  change: updateIssue(input: $input) {
    subject: issue {
      ...IssueDetail
    }
  }
}

mutation UpdatePullRequest($input: UpdatePullRequestInput!) {
  change: updatePullRequest(input: $input) {
    subject: pullRequest {
      ...PullRequestDetail
    }
  }
}

mutation UpdateDraft($input: UpdateProjectV2DraftIssueInput!) {
  change: updateProjectV2DraftIssue(input: $input) {
    subject: draftIssue {
      ...DraftDetail
    }
  }
}
