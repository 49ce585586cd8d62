fragment ProjectRow on ProjectV2 {
  id
  number
  title
  url
  closed
  updatedAt
  viewerCanUpdate
  items {
    totalCount
  }
}

fragment IssueFieldRow on IssueFields {
  __typename
  ... on Node {
    id
  }
  ... on IssueFieldSingleSelect {
    options {
      id
      name
      color
    }
  }
  ... on IssueFieldMultiSelect {
    options {
      id
      name
      color
    }
  }
}

fragment FieldName on ProjectV2FieldCommon {
  id
  name
  dataType
}

fragment FieldRow on ProjectV2FieldConfiguration {
  __typename
  ...FieldName
  ... on ProjectV2Field {
    issueField {
      ...IssueFieldRow
    }
  }
  ... on ProjectV2SingleSelectField {
    issueField {
      ...IssueFieldRow
    }
    options {
      id
      name
      color
    }
  }
  ... on ProjectV2MultiSelectField {
    issueField {
      ...IssueFieldRow
    }
    multiSelectOptions {
      id
      name
      color
    }
  }
  ... on ProjectV2IterationField {
    configuration {
      iterations {
        id
        title
        startDate
        duration
      }
      completedIterations {
        id
        title
        startDate
        duration
      }
    }
  }
}

fragment ViewRow on ProjectV2View {
  id
  name
  layout
  filter
  groupByFields(first: 1) {
    nodes {
      ...FieldName
    }
  }
  verticalGroupByFields(first: 1) {
    nodes {
      ...FieldName
    }
  }
  sortByFields(first: 2) {
    nodes {
      direction
      field {
        ...FieldName
      }
    }
  }
}

query ProjectMeta($id: ID!) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      ...ProjectRow
      # A project has at most 50 fields.
      fields(first: 100) {
        nodes {
          ...FieldRow
        }
      }
      views(first: 30) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          ...ViewRow
        }
      }
    }
  }
}

query ProjectViews($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      views(first: $first, after: $after) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          ...ViewRow
        }
      }
    }
  }
}

query Probe($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    ... on ProjectV2 {
      id
      updatedAt
      items {
        totalCount
      }
    }
  }
}
