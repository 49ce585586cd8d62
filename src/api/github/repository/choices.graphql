query AssigneeChoices($id: ID!, $query: String, $after: String) {
  node(id: $id) {
    __typename
    ... on Repository {
      choices: suggestedActors(
        capabilities: [CAN_BE_ASSIGNED]
        query: $query
        first: 100
        after: $after
      ) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          ...AssigneeRow
          ... on User {
            name
          }
        }
      }
    }
  }
}

query LabelChoices($id: ID!, $query: String, $after: String) {
  node(id: $id) {
    __typename
    ... on Repository {
      choices: labels(
        query: $query
        first: 100
        after: $after
        orderBy: {field: NAME, direction: ASC}
      ) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          id
          name
          color
          description
        }
      }
    }
  }
}

query MilestoneChoices($id: ID!, $query: String, $after: String) {
  node(id: $id) {
    __typename
    ... on Repository {
      choices: milestones(
        query: $query
        first: 100
        after: $after
        orderBy: {field: UPDATED_AT, direction: DESC}
      ) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          id
          title
          closed
          dueOn
        }
      }
    }
  }
}

query IssueTypeChoices($id: ID!, $after: String) {
  node(id: $id) {
    __typename
    ... on Repository {
      choices: issueTypes(first: 100, after: $after) {
        pageInfo {
          hasNextPage
          endCursor
        }
        nodes {
          id
          name
          color
          isEnabled
        }
      }
    }
  }
}
