query MentionableUsers($owner: String!, $name: String!, $query: String!) {
  repository(owner: $owner, name: $name) {
    mentionableUsers(query: $query, first: 50) {
      nodes {
        ...PersonRow
        name
      }
    }
  }
}
