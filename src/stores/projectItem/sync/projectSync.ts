import type {ProjectSync} from '../../../domain/projectItem/syncStrategy';
import {recordsOf} from '../../records/recordStore';
import {defineResource} from '../../resource';
import type {Account} from '../../scope';
import {keepArchived} from '../archivedItems';
import {loadProject} from './firstLoad';
import {isProminent} from './onScreen';
import {refreshProject} from './refresh';

/** False if the cache lost a part of what it once held. */
function isWhole(account: Account, projectId: string): boolean {
  const {projects, orders, items, contents} = recordsOf(account);
  const isHeld = (id: string) => {
    const item = items.get(id);
    return item && (!item.contentId || contents.has(item.contentId));
  };
  return projects.has(projectId) && !!orders.get(projectId)?.every(isHeld);
}

/** A project's fields and items, by its id. */
export const projectSync = defineResource<string, ProjectSync>({
  name: 'projectSync',
  isBulky: true,
  holds: (_, wholeProjectId) => ({wholeProjectId}),

  // Among many projects, its order could wait.
  isLacking: ({checked, listed = checked}, projectId, {account, visibleKeys}) =>
    listed?.updatedAt !== checked?.updatedAt &&
    isProminent(account, projectId, visibleKeys()),

  fetch(projectId, context) {
    const {account, previous} = context;
    const formerOrder = recordsOf(account).orders.get(projectId);
    const load =
      previous?.isComplete && isWhole(account, projectId)
        ? refreshProject(projectId, previous, context)
        : loadProject(projectId, context);
    return load.finally(() => keepArchived(account, projectId, formerOrder));
  },
});
