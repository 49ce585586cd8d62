fragment StatusUpdateRow on ProjectV2StatusUpdate {
  id
  status
  startDate
  targetDate
  body
  bodyHTML @include(if: true)
  createdAt
  updatedAt
  creator {
    ...AuthorRow
  }
}

query StatusUpdates($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      statusUpdates(
        first: $first
        after: $after
        orderBy: {field: CREATED_AT, direction: DESC}
      ) @include(if: true) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          ...StatusUpdateRow
        }
      }
    }
  }
}

query OneStatusUpdate($id: ID!) {
  node(id: $id) {
    __typename
    ...StatusUpdateRow
  }
}

mutation CreateStatusUpdate($input: CreateProjectV2StatusUpdateInput!) {
  result: createProjectV2StatusUpdate(input: $input) {
    statusUpdate {
      ...StatusUpdateRow
    }
  }
}

mutation EditStatusUpdate($input: UpdateProjectV2StatusUpdateInput!) {
  result: updateProjectV2StatusUpdate(input: $input) {
    statusUpdate {
      ...StatusUpdateRow
    }
  }
}

mutation DeleteStatusUpdate($id: ID!) {
  deleteProjectV2StatusUpdate(input: {statusUpdateId: $id}) {
    deletedStatusUpdateId
  }
}
