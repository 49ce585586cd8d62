fragment EventTarget on ReferencedSubject {
  ... on Issue {
    number
    title
    url
  }
  ... on PullRequest {
    number
    title
    url
  }
}

# An issue's events are among a pull request's.
fragment EventRow on PullRequestTimelineItems {
  __typename
  ... on Node {
    id
  }
  ... on AssignedEvent {
    createdAt
    actor {
      login
    }
    assignee {
      ... on Actor {
        login
      }
    }
  }
  ... on UnassignedEvent {
    createdAt
    actor {
      login
    }
    assignee {
      ... on Actor {
        login
      }
    }
  }
  ... on LabeledEvent {
    createdAt
    actor {
      login
    }
    label {
      name
    }
  }
  ... on UnlabeledEvent {
    createdAt
    actor {
      login
    }
    label {
      name
    }
  }
  ... on ClosedEvent {
    createdAt
    actor {
      login
    }
    stateReason
    duplicateOf @include(if: true) {
      ...EventTarget
    }
  }
  ... on ReopenedEvent {
    createdAt
    actor {
      login
    }
  }
  ... on CrossReferencedEvent {
    createdAt
    actor {
      login
    }
    source {
      ...EventTarget
    }
  }
  ... on ReferencedEvent {
    createdAt
    actor {
      login
    }
    mention: commit {
      abbreviatedOid
      url
    }
  }
  ... on MergedEvent {
    createdAt
    actor {
      login
    }
  }
  ... on ReadyForReviewEvent {
    createdAt
    actor {
      login
    }
  }
  ... on HeadRefForcePushedEvent {
    createdAt
    actor {
      login
    }
  }
  ... on PullRequestCommit {
    commit {
      abbreviatedOid
      committedDate
      author {
        name
        user {
          login
        }
      }
    }
  }
}

# This one needs project scope.
fragment StatusChangeRow on ProjectV2ItemStatusChangedEvent {
  __typename
  id
  createdAt
  actor {
    login
  }
  previousStatus
  status
  project {
    title
  }
}
