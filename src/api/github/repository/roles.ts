interface WithRole {
  viewerPermission?: string | null;
}

/** Each role may do all that those before it may. TRIAGE_PLUS is MODERATE's old name. */
const ROLES = [
  'READ',
  'TRIAGE',
  'TRIAGE_PLUS',
  'MODERATE',
  'WRITE',
  'MAINTAIN',
  'ADMIN',
];

const isAtLeast =
  (role: string) =>
  ({viewerPermission}: WithRole): boolean =>
    ROLES.indexOf(viewerPermission ?? '') >= ROLES.indexOf(role);

export const hasTriageRole = isAtLeast('TRIAGE');
export const hasWriteRole = isAtLeast('WRITE');
