fragment MembershipPage on ProjectV2ItemConnection {
  pageInfo {
    hasNextPage
    endCursor
  }
  nodes {
    ...ItemValues
    project {
      id
    }
  }
}

fragment IssueValues on Issue {
  id
  # An organization has at most 25 issue fields.
  issueFieldValues(first: 100) @include(if: true) {
    nodes {
      ...IssueFieldValueRow
      ... on IssueFieldValueCommon {
        definition: field {
          ...IssueFieldRow
          ... on IssueFieldCommon {
            name
          }
        }
      }
    }
  }
}

query Memberships(
  $id: ID!
  $first: Int!
  $after: String
  $withEvents: Boolean!
) {
  node(id: $id) {
    __typename
    ... on Issue {
      ...IssueValues
      statusEvents: timelineItems(
        last: 100
        itemTypes: [PROJECT_V2_ITEM_STATUS_CHANGED_EVENT]
      ) @include(if: $withEvents) {
        nodes {
          __typename
          ...StatusChangeRow
        }
      }
      projectItems(first: $first, after: $after) {
        ...MembershipPage
      }
    }
    ... on PullRequest {
      pullStatusEvents: timelineItems(
        last: 100
        itemTypes: [PROJECT_V2_ITEM_STATUS_CHANGED_EVENT]
      ) @include(if: $withEvents) {
        nodes {
          __typename
          ...StatusChangeRow
        }
      }
      pullItems: projectItems(first: $first, after: $after) {
        ...MembershipPage
      }
    }
    ... on DraftIssue {
      projectV2Items(first: $first, after: $after) {
        ...MembershipPage
      }
    }
  }
}

fragment MatchingItems on ProjectV2 {
  id
  items(first: 5, query: $query) {
    nodes {
      id
      content {
        ... on Node {
          id
        }
      }
    }
  }
}

query ForeignMemberships($query: String!, $projectIds: [ID!]!) {
  viewer {
    projectsV2(
      first: 20
      query: "is:open"
      orderBy: {field: UPDATED_AT, direction: DESC}
    ) {
      nodes {
        ...MatchingItems
      }
    }
  }
  nodes(ids: $projectIds) {
    __typename
    ...MatchingItems
  }
}

mutation RemoveItem($input: DeleteProjectV2ItemInput!) {
  deleteProjectV2Item(input: $input) {
    deletedItemId
  }
}

mutation ConvertDraft($input: ConvertProjectV2DraftIssueItemToIssueInput!) {
  convertProjectV2DraftIssueItemToIssue(input: $input) {
    item {
      ...ItemRow
    }
  }
}
