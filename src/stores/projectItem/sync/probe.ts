import {
  probeProjects,
  type ProjectStamp,
} from '../../../api/github/project/project';
import {batchById} from '../../batchById';
import {perScope, type Account} from '../../scope';

export const stampOf = ({updatedAt, itemCount}: ProjectStamp): string =>
  `${updatedAt} ${itemCount}`;

/** Gives a project's stamp on GitHub. Projects asked about together share one request. */
export const proberOf = perScope((account: Account) => {
  const probe = batchById(ids => probeProjects(account.github, ids));
  return async (projectId: string): Promise<string | undefined> => {
    const stamp = await probe(projectId);
    return stamp && stampOf(stamp);
  };
});
