import {LARGEST_PAGE} from '../../../api/github/transport/paging';
import {toFailure} from '../../../domain/failure';
import {
  LARGE_PROJECT,
  type ProjectSync,
} from '../../../domain/projectItem/syncStrategy';
import {projectDirectory, projectIn} from '../../project/projectDirectory';
import {recordsOf} from '../../records/recordStore';
import {loaderOf, type FetchContext} from '../../resource';
import type {Account} from '../../scope';
import {itemLoadsOf} from './itemLoads';
import {applyRecentChanges, listRecentChanges} from './recentChanges';
import {checkpointsFromNow, refreshProject} from './refresh';

type Context = FetchContext<ProjectSync>;

const FIRST_ROWS = 20;

function knownItemCount(account: Account, projectId: string) {
  const directory = loaderOf(account, projectDirectory, null).state().data;
  const held = recordsOf(account).projects.get(projectId);
  return (held ?? projectIn(directory, projectId))?.itemCount;
}

async function loadFromStart(
  projectId: string,
  context: Context,
): Promise<ProjectSync> {
  const {account, screenful, publish} = context;
  const loads = itemLoadsOf(projectId, context);
  const checkpointsAt = checkpointsFromNow(account);
  let progress: ProjectSync = {isComplete: false};
  const advance = (step: Partial<ProjectSync>) => {
    progress = {...progress, ...step};
    // Rows can't be drawn without the project's fields.
    return progress.checked && publish(progress);
  };
  function notePage(ids: string[], after: string): void {
    loads.putFirst(ids);
    advance({resume: {after, count: ids.length}});
  }

  const fields = loads.readFields(screenful);
  const firstRows = loads.readPage({}, FIRST_ROWS, screenful);
  async function readTheRest() {
    const count =
      knownItemCount(account, projectId) ?? (await fields).itemCount;
    // For a large project, the processing limit leaves nothing to gain from more lanes.
    if (count > FIRST_ROWS + LARGEST_PAGE && count <= LARGE_PROJECT) {
      return loads.sweep(count, {firstRows});
    }
    const {ids, next} = await firstRows;
    return next
      ? loads.pageThrough({ids, after: next}, notePage)
      : loads.reconcile(ids);
  }
  const [project] = await Promise.all([
    fields,
    fields.then(stamp => advance({checked: checkpointsAt(stamp).checked})),
    firstRows.then(({ids, next}) => next && notePage(ids, next)),
    readTheRest(),
  ]);
  const {checked, listed} = checkpointsAt(project);
  return {isComplete: true, checked, listed, readInFullAt: listed.at};
}

/** Plain pages, so that each one that arrives is progress that stays. */
async function resumeLoad(
  projectId: string,
  {resume, checked}: Required<Pick<ProjectSync, 'resume' | 'checked'>>,
  context: Context,
): Promise<ProjectSync> {
  const loads = itemLoadsOf(projectId, context);
  await Promise.all([
    loads.pageThrough(
      {ids: loads.order().slice(0, resume.count), after: resume.after},
      (ids, after) => {
        loads.putFirst(ids);
        context.publish({
          isComplete: false,
          checked,
          resume: {after, count: ids.length},
        });
      },
    ),
    listRecentChanges(projectId, checked, context).then(recent =>
      applyRecentChanges(recent, checked, loads, context),
    ),
  ]);
  const loaded = {isComplete: true, checked, readInFullAt: checked.at};
  context.complete(loaded);
  // Items may have been removed or moved during the interruption.
  return refreshProject(projectId, loaded, {...context, reason: 'background'});
}

export async function loadProject(
  projectId: string,
  context: Context,
): Promise<ProjectSync> {
  const {resume, checked} = context.previous ?? {};
  if (resume && checked) {
    try {
      return await resumeLoad(projectId, {resume, checked}, context);
    } catch (error) {
      // A cursor that GitHub no longer takes means starting over.
      if (toFailure(error).kind !== 'rejected') {
        throw error;
      }
    }
  }
  return loadFromStart(projectId, context);
}
