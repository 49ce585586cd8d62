import {createWalk, type Walk} from '../../../api/github/projectItem/walk';
import {toFailure} from '../../../domain/failure';
import {union} from '../../../domain/lists';
import {
  FIRST_ROWS,
  planFirstLoad,
} from '../../../domain/projectItem/firstLoadPlan';
import type {
  Checkpoint,
  ProjectSync,
} from '../../../domain/projectItem/syncStrategy';
import {projectDirectory, projectIn} from '../../project/projectDirectory';
import {recordsOf} from '../../records/recordStore';
import {loaderOf, type FetchContext} from '../../resource';
import type {Account} from '../../scope';
import {checkpointsFromNow} from './checkpoints';
import {projectRowsOf} from './projectRows';
import {readAll} from './readAll';
import {readRecentChanges} from './recentChanges';
import {refreshProject} from './refresh';

type Context = FetchContext<ProjectSync>;

function knownItemCount(account: Account, projectId: string) {
  const directory = loaderOf(account, projectDirectory, null).state().data;
  const held = recordsOf(account).projects.get(projectId);
  return (held ?? projectIn(directory, projectId))?.itemCount;
}

const progressOf = ({cursor, ids}: Walk, checked: Checkpoint): ProjectSync => ({
  isComplete: false,
  checked,
  resume: cursor ? {after: cursor, count: union(ids).length} : undefined,
});

async function loadFromStart(
  projectId: string,
  context: Context,
): Promise<ProjectSync> {
  const {account, screenful, publish} = context;
  const rows = projectRowsOf(projectId, context);
  const checkpointsAt = checkpointsFromNow(account);
  const head = createWalk();
  let checked: Checkpoint | undefined;
  // Rows can't be drawn without the project's fields, which come with its stamp.
  const showProgress = () => checked && publish(progressOf(head, checked));

  async function readFirstRows(): Promise<void> {
    await head.advance(
      () => FIRST_ROWS,
      (from, size) => rows.readPage(from, size, screenful),
    );
    rows.putFirst(head.ids);
    showProgress();
  }

  async function readFields() {
    const project = await rows.readFields(screenful);
    checked = checkpointsAt(project).checked;
    showProgress();
    return project;
  }

  const firstRows = readFirstRows();
  const fields = readFields();

  async function readTheRest(): Promise<void> {
    const plan = planFirstLoad(
      knownItemCount(account, projectId) ?? (await fields).itemCount,
    );
    await readAll(rows, {plan, head, firstRows, onProgress: showProgress});
  }

  const [project] = await Promise.all([fields, firstRows, readTheRest()]);
  const reached = checkpointsAt(project);
  return {isComplete: true, ...reached, readInFullAt: reached.listed.at};
}

/** On one lane, so that each page that arrives is progress that stays. */
async function resumeLoad(
  projectId: string,
  {resume, checked}: Required<Pick<ProjectSync, 'resume' | 'checked'>>,
  context: Context,
): Promise<ProjectSync> {
  const rows = projectRowsOf(projectId, context);
  const head = createWalk({
    ids: rows.order().slice(0, resume.count),
    cursor: resume.after,
  });
  const onProgress = () => context.publish(progressOf(head, checked));
  await Promise.all([
    readAll(rows, {head, onProgress}),
    readRecentChanges(projectId, checked, rows, context),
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
