name: Something is wrong
description: Laneway did something other than what you expected.
labels: [bug]
body:
  - type: markdown
    attributes:
      value: >-
        Before you paste a log or a screenshot, remove access tokens (they start
        with `gho_` or `ghr_`), sign-in codes and anything from a private
        repository. If a token has slipped out, revoke Laneway under Settings,
        Applications on GitHub.
  - type: textarea
    id: steps
    attributes:
      label: What did you do?
      placeholder: |
        1. Open a project with a Status field
        2. Hold a row and choose Done
    validations: {required: true}
  - type: textarea
    id: wanted
    attributes:
      label: What did you expect?
    validations: {required: true}
  - type: textarea
    id: seen
    attributes:
      label: What happened instead?
      description: Quote any message, and say what GitHub's website shows.
    validations: {required: true}
  - type: input
    id: hardware
    attributes:
      label: Device and system version
      placeholder: iPad Air, iPadOS 26
    validations: {required: true}
  - type: input
    id: release
    attributes:
      label: Laneway version
      description: It is shown in Settings.
    validations: {required: true}
  - type: textarea
    id: project
    attributes:
      label: About the project
      description: Personal or an organization's, and roughly how many items.
