fragment DescribedField on ProjectV2FieldConfiguration {
  ...FieldRow
  ... on ProjectV2SingleSelectField {
    described: options {
      id
      description
    }
  }
  ... on ProjectV2MultiSelectField {
    multiDescribed: multiSelectOptions @include(if: true) {
      id
      description
    }
  }
  ... on ProjectV2IterationField {
    defaults: configuration {
      duration
    }
  }
}

query FieldLists($id: ID!) {
  node(id: $id) {
    __typename
    ...DescribedField
  }
}

mutation UpdateField($input: UpdateProjectV2FieldInput!) {
  updateProjectV2Field(input: $input) {
    projectV2Field {
      ...FieldRow
    }
  }
}

mutation CreateField($input: CreateProjectV2FieldInput!) {
  createProjectV2Field(input: $input) {
    projectV2Field {
      ...FieldRow
    }
  }
}
