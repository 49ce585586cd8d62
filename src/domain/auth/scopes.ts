export const REQUESTED_SCOPES = ['repo', 'project', 'read:org'];

/** People can grant fewer scopes than were asked for. */
export interface Access {
  readProjects: boolean;
  writeProjects: boolean;
  readOrganizations: boolean;
}

export function accessOf(scopes: string[]): Access {
  const hasAny = (...names: string[]) =>
    names.some(name => scopes.includes(name));
  return {
    readProjects: hasAny('project', 'read:project'),
    writeProjects: hasAny('project'),
    readOrganizations: hasAny('read:org', 'write:org', 'admin:org'),
  };
}
