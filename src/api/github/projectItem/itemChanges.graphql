mutation SetFieldValue($input: UpdateProjectV2ItemFieldValueInput!) {
  updateProjectV2ItemFieldValue(input: $input) {
    projectV2Item {
      id
    }
  }
}

mutation ClearFieldValue($input: ClearProjectV2ItemFieldValueInput!) {
  clearProjectV2ItemFieldValue(input: $input) {
    projectV2Item {
      id
    }
  }
}

mutation SetIssueFieldValue($input: SetIssueFieldValueInput!) {
  setIssueFieldValue(input: $input) {
    issue {
      id
    }
  }
}

mutation ArchiveItem($input: ArchiveProjectV2ItemInput!) {
  archiveProjectV2Item(input: $input) {
    item {
      id
    }
  }
}

mutation UnarchiveItem($input: UnarchiveProjectV2ItemInput!) {
  unarchiveProjectV2Item(input: $input) {
    item {
      id
    }
  }
}

mutation PlaceItem($input: UpdateProjectV2ItemPositionInput!) {
  updateProjectV2ItemPosition(input: $input) {
    clientMutationId
  }
}
