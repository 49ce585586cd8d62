fragment ProjectRows on ProjectV2Connection {
  pageInfo {
    hasNextPage
    endCursor
  }
  nodes {
    ...ProjectRow
  }
}

query PersonalProjects($first: Int!, $after: String) {
  viewer {
    projectsV2(first: $first, after: $after) {
      ...ProjectRows
    }
  }
}

query Organizations($first: Int!, $after: String) {
  viewer {
    organizations(first: $first, after: $after) {
      pageInfo {
        hasNextPage
        endCursor
      }
      nodes {
        login
        projectsV2(first: 20) {
          ...ProjectRows
        }
      }
    }
  }
}

query OrganizationProjects($login: String!, $first: Int!, $after: String) {
  organization(login: $login) {
    projectsV2(first: $first, after: $after) {
      ...ProjectRows
    }
  }
}

query ProjectByNumber($login: String!, $number: Int!) {
  repositoryOwner(login: $login) {
    ... on ProjectV2Owner {
      projectV2(number: $number) {
        id
      }
    }
  }
}
