fragment SelectFields on ProjectV2 {
  fields(first: 100) {
    nodes {
      __typename
      ... on ProjectV2SingleSelectField {
        id
        name
        options {
          id
          name
          color
        }
      }
    }
  }
}

fragment PullStamp on PullRequest {
  id
  pullState: state
  isDraft
  updatedAt
}

fragment SweptItem on ProjectV2Item {
  id
  content {
    __typename
    ...PullStamp
    ... on Issue {
      updatedAt
      closedByPullRequestsReferences(last: 25, includeClosedPrs: true) {
        nodes {
          ...PullStamp
        }
      }
    }
  }
}

query RuleTargets($ids: [ID!]!) {
  viewer {
    id
  }
  nodes(ids: $ids) {
    __typename
    ... on ProjectV2 {
      id
      title
      owner {
        __typename
        ... on User {
          id
        }
      }
      ...SelectFields
    }
  }
}

query AutomationSweep($projectId: ID!, $first: Int!, $after: String) {
  node(id: $projectId) {
    __typename
    ... on ProjectV2 {
      ...SelectFields
      items(first: $first, after: $after) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          ...SweptItem
        }
      }
    }
  }
}

query AutomationOpenPulls($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    ...SweptItem
  }
}
