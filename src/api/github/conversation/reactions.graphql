# Each count is a connection, and in a page of threads they would cost ten points.
fragment UncountedReactions on Reactable {
  viewerCanReact @include(if: true)
  reactionGroups {
    content
    createdAt
    viewerHasReacted
  }
}

fragment CountedReactions on Reactable {
  viewerCanReact @include(if: true)
  reactionGroups {
    content
    viewerHasReacted
    reactors {
      totalCount
    }
  }
}

query ReadReactions($ids: [ID!]!) {
  nodes(ids: $ids) {
    __typename
    id
    ...CountedReactions
  }
}

mutation AddReaction($input: AddReactionInput!) {
  change: addReaction(input: $input) {
    subject {
      ...CountedReactions
    }
  }
}

mutation RemoveReaction($input: RemoveReactionInput!) {
  change: removeReaction(input: $input) {
    subject {
      ...CountedReactions
    }
  }
}
