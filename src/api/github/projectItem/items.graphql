fragment FieldId on ProjectV2FieldCommon {
  id
}

fragment IssueFieldValueRow on ProjectV2IssueFieldValues {
  __typename
  ... on IssueFieldSingleSelectValue {
    optionId
  }
  ... on IssueFieldMultiSelectValue {
    options @include(if: true) {
      id
    }
  }
  ... on IssueFieldDateValue {
    date: value
  }
  ... on IssueFieldNumberValue {
    number: value
  }
  ... on IssueFieldTextValue {
    text: value
  }
}

fragment ItemValues on ProjectV2Item {
  id
  fullDatabaseId @include(if: true)
  type
  isArchived
  createdAt
  updatedAt
  fieldValues(first: 100) {
    nodes {
      __typename
      ... on ProjectV2ItemFieldValueCommon {
        field {
          ...FieldId
        }
      }
      ... on ProjectV2ItemFieldSingleSelectValue {
        optionId
        updatedAt
      }
      ... on ProjectV2ItemFieldMultiSelectValue {
        options @include(if: true) {
          id
        }
      }
      ... on ProjectV2ItemFieldIterationValue {
        iterationId
        updatedAt
      }
      ... on ProjectV2ItemFieldDateValue {
        date
      }
      ... on ProjectV2ItemFieldNumberValue {
        number
      }
      ... on ProjectV2ItemFieldTextValue {
        text
      }
      ... on ProjectV2ItemIssueFieldValue {
        field @include(if: true) {
          ...FieldId
        }
        issueFieldValue @include(if: true) {
          ...IssueFieldValueRow
        }
      }
    }
  }
}

fragment ItemRow on ProjectV2Item {
  ...ItemValues
  content {
    ...IssueRow
    ...PullRequestRow
    ...DraftRow
  }
}

fragment ItemPaging on ProjectV2ItemConnection {
  totalCount
  pageInfo {
    hasNextPage
    endCursor
    hasPreviousPage
    startCursor
  }
}

fragment ItemRows on ProjectV2ItemConnection {
  ...ItemPaging
  nodes {
    ...ItemRow
  }
}

query ItemsPage(
  $id: ID!
  $first: Int
  $after: String
  $last: Int
  $before: String
) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      items(first: $first, after: $after, last: $last, before: $before) {
        ...ItemRows
      }
    }
  }
}

# Apart from the other, as older Enterprise Servers take no `query`.
query FilteredItemsPage(
  $id: ID!
  $first: Int
  $after: String
  $query: String!
) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      items(first: $first, after: $after, query: $query) {
        ...ItemRows
      }
    }
  }
}

query Hydrate($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    ...ItemRow
  }
}

fragment ItemStamp on ProjectV2Item {
  id
  updatedAt
  content {
    ... on Issue {
      updatedAt
    }
    ... on PullRequest {
      updatedAt
    }
    ... on DraftIssue {
      updatedAt
    }
  }
}

query ItemContents($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    ... on ProjectV2Item {
      id
      updatedAt
      content {
        ...IssueRow
        ...PullRequestRow
        ...DraftRow
      }
    }
  }
}

query Sweep(
  $id: ID!
  $first: Int
  $after: String
  $last: Int
  $before: String
) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      items(first: $first, after: $after, last: $last, before: $before) {
        ...ItemPaging
        nodes {
          ...ItemStamp
        }
      }
    }
  }
}
