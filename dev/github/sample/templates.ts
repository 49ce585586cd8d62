import * as find from '../world/find';
import type {World} from '../world/world';

const BUG_REPORT = `name: Bug report
description: The service does something that it shouldn't.
title: "[Bug]: "
labels: [bug, backend]
assignees: ravi
type: Bug
body:
  - type: markdown
    attributes:
      value: Leave out tokens and customers' file names.
  - type: textarea
    id: what
    attributes:
      label: What happened?
      description: Say what you **expected**, too.
      placeholder: I uploaded a file, and…
    validations:
      required: true
  - type: input
    id: request
    attributes:
      label: Request id
      description: From the \`X-Request-Id\` header.
  - type: dropdown
    id: environment
    attributes:
      label: Environment
      options: [Production, Staging, Local]
      default: 0
    validations:
      required: true
  - type: dropdown
    id: clients
    attributes:
      label: Clients
      multiple: true
      options: [iOS, Android, Web]
  - type: textarea
    id: logs
    attributes:
      label: Logs
      render: shell
  - type: checkboxes
    id: checks
    attributes:
      label: Before you file
      options:
        - label: I searched for a duplicate
          required: true
        - label: I can help with a fix
`;

const PROPOSAL = `---
name: Proposal
about: A new endpoint, or a change to one.
title: ''
labels: enhancement, backend
assignees: ''
---

## Problem

## Proposed change

## Who is affected
`;

const CONFIG = `blank_issues_enabled: true
contact_links:
  - name: Service status
    url: https://status.orbit.example
    about: See whether an outage is known already.
`;

export function addTemplates(world: World) {
  Object.assign(find.repository(world, 'orbit/api').files, {
    '.github/ISSUE_TEMPLATE/bug_report.yml': BUG_REPORT,
    '.github/ISSUE_TEMPLATE/proposal.md': PROPOSAL,
    '.github/ISSUE_TEMPLATE/config.yml': CONFIG,
  });
}
