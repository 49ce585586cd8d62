name: An idea
description: Something that Laneway should do, or do better.
labels: [enhancement]
body:
  - type: textarea
    id: need
    attributes:
      label: What are you trying to get done?
      description: Say how you manage today.
    validations: {required: true}
  - type: textarea
    id: proposal
    attributes:
      label: What would help?
    validations: {required: true}
  - type: dropdown
    id: place
    attributes:
      label: Where in the app?
      options:
        - My Work
        - Lists and boards
        - Search, filters and saved views
        - Issues and pull requests
        - Automation
        - Elsewhere
    validations: {required: true}
  - type: dropdown
    id: weight
    attributes:
      label: How much does it matter?
      options:
        - I cannot use Laneway without it
        - It costs me time every week
        - It would be nice
    validations: {required: true}
