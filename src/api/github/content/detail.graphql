fragment AuthorRow on Actor {
  login
  avatarUrl(size: 96) @include(if: true)
}

fragment PlainIssueDetail on Issue {
  ...IssueRow
  ...CountedReactions
  body
  author {
    ...AuthorRow
  }
  repository {
    viewerPermission
    isArchived @include(if: true)
    isInOrganization @include(if: true)
  }
  viewerCanUpdate @include(if: true)
  viewerCanClose @include(if: true)
  viewerCanReopen @include(if: true)
  viewerCanAssign @include(if: true)
  viewerCanLabel @include(if: true)
  viewerCanSetMilestone @include(if: true)
  viewerCanSetFields @include(if: true)
  viewerCanType @include(if: true)
}

fragment IssueDetail on Issue {
  ...PlainIssueDetail
  bodyHTML @include(if: true)
}

fragment PlainPullRequestDetail on PullRequest {
  ...PullRequestRow
  ...CountedReactions
  body
  author {
    ...AuthorRow
  }
  repository {
    viewerPermission
    isArchived @include(if: true)
  }
  viewerCanUpdate @include(if: true)
  viewerCanClose @include(if: true)
  viewerCanReopen @include(if: true)
  viewerCanAssign @include(if: true)
  viewerCanLabel @include(if: true)
}

fragment PullRequestDetail on PullRequest {
  ...PlainPullRequestDetail
  bodyHTML @include(if: true)
}

fragment DraftDetail on DraftIssue {
  ...DraftRow
  body
  bodyHTML @include(if: true)
  author: creator {
    ...AuthorRow
  }
  projectsV2(first: 1) @include(if: true) {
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

query ReadPlainDetails($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    ...PlainIssueDetail
    ...PlainPullRequestDetail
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
