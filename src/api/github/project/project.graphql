fragment ProjectRow on ProjectV2 {
  id
  number
  title
  url
  closed
  # Asked of an Organization, the same login would need organization scope.
  owner {
    __typename
    ... on RepositoryOwner {
      login
    }
  }
  updatedAt
  viewerCanUpdate @include(if: true)
  items(first: 1) {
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
    options @include(if: true) {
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
    issueField @include(if: true) {
      ...IssueFieldRow
    }
  }
  ... on ProjectV2SingleSelectField {
    issueField @include(if: true) {
      ...IssueFieldRow
    }
    options {
      id
      name
      color
    }
  }
  ... on ProjectV2MultiSelectField {
    issueField @include(if: true) {
      ...IssueFieldRow
    }
    multiSelectOptions @include(if: true) {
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
  number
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
  # Only `configuration` has the view's own order, and Enterprise Server lacks it.
  ordered: configuration @include(if: true) {
    visibleFields(first: 100) {
      nodes {
        ...FieldName
      }
    }
  }
  fields(first: 100) {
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

fragment ProjectFields on ProjectV2 {
  # A project has at most 50 fields.
  fields(first: 100) {
    nodes {
      ...FieldRow
    }
  }
}

query ProjectMeta($id: ID!) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      ...ProjectRow
      ...ProjectFields
      # A longer page would cost a second point.
      views(first: 25) @include(if: true) {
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
      items(first: 1) {
        totalCount
      }
    }
  }
}
