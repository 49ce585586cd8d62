fragment StatusMove on ProjectV2ItemStatusChangedEvent {
  createdAt
  previousStatus
  status
  actor {
    login
  }
  project {
    id
  }
}

fragment Closing on ClosedEvent {
  actor {
    login
  }
}

# One connection for each id, so a hundred of them cost a point.
query StandUpTimelines($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    ... on Issue {
      id
      timelineItems(
        last: 25
        itemTypes: [PROJECT_V2_ITEM_STATUS_CHANGED_EVENT, CLOSED_EVENT]
      ) @include(if: true) {
        nodes {
          __typename
          ...StatusMove
          ...Closing
        }
      }
    }
    ... on PullRequest {
      id
      author {
        ...AssigneeRow
      }
      pullTimeline: timelineItems(
        last: 25
        itemTypes: [PROJECT_V2_ITEM_STATUS_CHANGED_EVENT, CLOSED_EVENT]
      ) @include(if: true) {
        nodes {
          __typename
          ...StatusMove
          ...Closing
        }
      }
    }
  }
}

# A team's name would need organization scope.
query ReviewWaits($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    ... on PullRequest {
      id
      author {
        ...AssigneeRow
      }
      reviewRequests(first: 100) @include(if: true) {
        nodes {
          requestedReviewer {
            __typename
            ... on Actor {
              login
            }
          }
        }
      }
      requestEvents: timelineItems(
        last: 25
        itemTypes: [REVIEW_REQUESTED_EVENT]
      ) @include(if: true) {
        nodes {
          __typename
          ... on ReviewRequestedEvent {
            createdAt
            requestedReviewer {
              __typename
              ... on Actor {
                login
              }
            }
          }
        }
      }
    }
  }
}

query StandUpBlockers($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    ... on Issue {
      id
      repository {
        nameWithOwner
      }
      blockedBy(first: 50) @include(if: true) {
        nodes {
          number
          state
          repository {
            nameWithOwner
          }
        }
      }
    }
  }
}
