# `issueTemplates` leaves out forms, so the files themselves are read.
fragment TemplateFolder on Repository {
  folder: object(expression: "HEAD:.github/ISSUE_TEMPLATE") {
    __typename
    ... on Tree {
      entries {
        name
        object {
          __typename
          ... on Blob {
            text
            isTruncated
          }
        }
      }
    }
  }
}

query FilingRules($owner: String!, $name: String!) {
  repository(owner: $owner, name: $name) {
    viewerPermission
    isInOrganization
    ...TemplateFolder
  }
  defaults: repository(owner: $owner, name: ".github") {
    visibility
    ...TemplateFolder
  }
}
