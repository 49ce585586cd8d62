export const REQUESTED_SCOPES = ['repo', 'project', 'read:org'];

/** People can grant fewer scopes than were asked for. */
export interface Access {
  privateRepositories: boolean;
  readProjects: boolean;
  writeProjects: boolean;
  readOrganizations: boolean;
}

/** GitHub doesn't list a scope that a wider one includes. */
const WIDER_SCOPES: Record<string, string[]> = {
  'read:project': ['project'],
  'read:org': ['write:org', 'admin:org'],
};

const covers = (granted: string[], scope: string): boolean =>
  granted.some(name => name === scope || WIDER_SCOPES[scope]?.includes(name));

export const accessOf = (granted: string[]): Access => ({
  privateRepositories: covers(granted, 'repo'),
  readProjects: covers(granted, 'read:project'),
  writeProjects: covers(granted, 'project'),
  readOrganizations: covers(granted, 'read:org'),
});

export const missingScopes = (granted: string[]): string[] =>
  REQUESTED_SCOPES.filter(scope => !covers(granted, scope));
