fragment PullProgress on PullRequest {
  ...PullStamp
  number
  createdAt
  closedAt
  mergedAt
  repository {
    nameWithOwner
  }
  latestOpinionatedReviews(last: 100, writersOnly: true) @include(if: true) {
    nodes {
      state
      submittedAt
    }
  }
  steps: timelineItems(
    last: 20
    itemTypes: [READY_FOR_REVIEW_EVENT, REOPENED_EVENT]
  ) @include(if: true) {
    nodes {
      __typename
      ... on ReadyForReviewEvent {
        createdAt
      }
      ... on ReopenedEvent {
        createdAt
      }
    }
  }
}

fragment StatusEvent on ProjectV2ItemStatusChangedEvent {
  createdAt
  status
  wasAutomated
  actor {
    login
  }
  project {
    id
  }
}

fragment LinkEnd on ReferencedSubject {
  __typename
  ... on PullRequest {
    id
  }
}

fragment LinkedPulls on Issue {
  closedByPullRequestsReferences(last: 25, includeClosedPrs: true) {
    nodes {
      ...PullProgress
    }
  }
  linkEvents: timelineItems(
    last: 50
    itemTypes: [CONNECTED_EVENT, CROSS_REFERENCED_EVENT]
  ) @include(if: true) {
    nodes {
      __typename
      ... on ConnectedEvent {
        createdAt
        source {
          ...LinkEnd
        }
        subject {
          ...LinkEnd
        }
      }
      ... on CrossReferencedEvent {
        createdAt
        source {
          ...LinkEnd
        }
        subject: target {
          ...LinkEnd
        }
      }
    }
  }
}

query AutomationItem($itemId: ID!) {
  node(id: $itemId) {
    __typename
    ... on ProjectV2Item {
      isArchived
      project {
        id
        ...SelectFields
      }
      fieldValues(first: 100) {
        nodes {
          __typename
          ... on ProjectV2ItemFieldSingleSelectValue {
            optionId
            name
            updatedAt
            field {
              __typename
              ... on ProjectV2SingleSelectField {
                id
              }
            }
          }
        }
      }
      content {
        __typename
        ... on PullRequest {
          title
          closed
          ...PullProgress
          statusEvents: timelineItems(
            last: 50
            itemTypes: [PROJECT_V2_ITEM_STATUS_CHANGED_EVENT]
          ) @include(if: true) {
            nodes {
              __typename
              ...StatusEvent
            }
          }
        }
        ... on Issue {
          title
          closed
          ...LinkedPulls
          statusEvents: timelineItems(
            last: 50
            itemTypes: [PROJECT_V2_ITEM_STATUS_CHANGED_EVENT]
          ) @include(if: true) {
            nodes {
              __typename
              ...StatusEvent
            }
          }
        }
      }
    }
  }
}
