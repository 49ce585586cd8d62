import {
  probeProjects,
  type ProjectStamp,
} from '../../../api/github/project/project';
import {sleep} from '../../../api/sleep';
import {perScope, type Account} from '../../scope';

export const stampOf = ({updatedAt, itemCount}: ProjectStamp): string =>
  `${updatedAt} ${itemCount}`;

/** Gives a project's stamp on GitHub. Projects asked about together share one request. */
export const proberOf = perScope((account: Account) => {
  let batch: {ids: string[]; pulses: Promise<ProjectStamp[]>} | undefined;

  async function gather(ids: string[]): Promise<ProjectStamp[]> {
    await sleep(0);
    batch = undefined;
    return probeProjects(account.github, ids);
  }

  return async (projectId: string): Promise<string | undefined> => {
    const ids = batch?.ids ?? [];
    ids.push(projectId);
    batch ??= {ids, pulses: gather(ids)};
    const pulse = (await batch.pulses).find(({id}) => id === projectId);
    return pulse && stampOf(pulse);
  };
});
