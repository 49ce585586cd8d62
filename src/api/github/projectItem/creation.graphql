mutation CreateIssue($input: CreateIssueInput!) {
  createIssue(input: $input) {
    issue {
      id
    }
  }
}

mutation AddDraft($input: AddProjectV2DraftIssueInput!) {
  addProjectV2DraftIssue(input: $input) {
    projectItem {
      ...ItemRow
    }
  }
}

mutation AddItem($input: AddProjectV2ItemByIdInput!) {
  addProjectV2ItemById(input: $input) {
    item {
      ...ItemRow
    }
  }
}

query NewestIssues($id: ID!, $first: Int!, $after: String) {
  node(id: $id) {
    __typename
    ... on Repository {
      issues(
        first: $first
        after: $after
        orderBy: {field: CREATED_AT, direction: DESC}
      ) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          id
          number
          title
          author {
            login
          }
          timelineItems(first: 1, itemTypes: [RENAMED_TITLE_EVENT])
            @include(if: true) {
            nodes {
              __typename
              ... on RenamedTitleEvent {
                previousTitle
              }
            }
          }
        }
      }
    }
  }
}

query NewestDrafts($id: ID!) {
  node(id: $id) {
    __typename
    ... on ProjectV2 {
      items(last: 100) {
        nodes {
          id
          content {
            __typename
            ... on DraftIssue {
              title
              createdAt
              creator {
                login
              }
            }
          }
        }
      }
    }
  }
}
