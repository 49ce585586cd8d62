fragment SettingsRow on ProjectV2 {
  title
  shortDescription
  readme
  closed
  viewerCanClose
  viewerCanReopen
}

query ProjectSettings($id: ID!) {
  node(id: $id) {
    __typename
    ...SettingsRow
  }
}

mutation UpdateProject($input: UpdateProjectV2Input!) {
  updateProjectV2(input: $input) {
    projectV2 {
      ...SettingsRow
    }
  }
}

mutation CreateProject($input: CreateProjectV2Input!) {
  made: createProjectV2(input: $input) {
    projectV2 {
      ...ProjectRow
    }
  }
}

mutation CopyProject($input: CopyProjectV2Input!) {
  made: copyProjectV2(input: $input) {
    projectV2 {
      ...ProjectRow
    }
  }
}

query OwnerProjects($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on ProjectV2Owner {
      projectsV2(first: $first, after: $after) {
        ...ProjectRows
      }
    }
  }
}

query ViewerOrganizations($first: Int!, $after: String) {
  viewer {
    organizations(first: $first, after: $after) {
      pageInfo {
        hasNextPage
        endCursor
      }
      nodes {
        id
        login
      }
    }
  }
}
