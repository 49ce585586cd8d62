import {
  hasTriageRole,
  hasWriteRole,
} from '../../src/api/github/repository/roles';

test.each([
  [null, false, false],
  ['READ', false, false],
  ['TRIAGE', true, false],
  ['TRIAGE_PLUS', true, false],
  ['MODERATE', true, false],
  ['WRITE', true, true],
  ['MAINTAIN', true, true],
  ['ADMIN', true, true],
])('the role %s: triage %s, write %s', (viewerPermission, triage, write) => {
  expect(hasTriageRole({viewerPermission})).toBe(triage);
  expect(hasWriteRole({viewerPermission})).toBe(write);
});
