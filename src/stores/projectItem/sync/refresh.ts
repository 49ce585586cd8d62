import {fetchProjectStamp} from '../../../api/github/project/project';
import {LARGEST_PAGE} from '../../../api/github/transport/paging';
import {isAccessBlocked, isInconclusive} from '../../../domain/failure';
import {
  chooseStrategy,
  type Findings,
  type ProjectSync,
} from '../../../domain/projectItem/syncStrategy';
import type {FetchContext} from '../../resource';
import {checkpointsFromNow, rereadFrom} from './checkpoints';
import {isProminent, rereadRowsInView} from './onScreen';
import {projectRowsOf} from './projectRows';
import {readAll} from './readAll';
import {readRecentChanges} from './recentChanges';
import {sweep} from './sweep';
import {sweepInTurn} from './sweepTurns';

/** Brings a fully loaded project up to date. `chooseStrategy` is asked again with each finding. */
export async function refreshProject(
  projectId: string,
  previous: ProjectSync,
  context: FetchContext<ProjectSync>,
): Promise<ProjectSync> {
  const {account, reason, previousNotice: hole} = context;
  const {checked, listed = checked} = previous;
  const rows = projectRowsOf(projectId, context);
  const count = rows.unarchivedIds().length;
  const checkpointsAt = checkpointsFromNow(account);
  // Taken now, so that leaving the screen doesn't change the strategy halfway.
  const shownIds = context.visibleKeys();

  const choose = (findings?: Partial<Findings>) =>
    chooseStrategy(previous, {
      ...findings,
      reason,
      now: Date.now(),
      isProminent: isProminent(account, projectId, shownIds),
      hasHoles: !!hole && (isInconclusive(hole) || isAccessBlocked(hole)),
    });
  const reached = ({stamp, changes}: Findings) =>
    checkpointsAt(stamp, changes.explainsStamp);

  const readChanges = () =>
    readRecentChanges(projectId, checked, rows, context);
  const sweepAll = () => sweep(rows, count, rereadFrom(account, listed));
  const sweepWithFields = () =>
    sweepInTurn({projectId, count}, context, () =>
      Promise.all([sweepAll(), rows.readFields()]),
    );

  async function rereadBehindTheScenes(findings: Findings) {
    const swept = {...previous, ...reached(findings)};
    context.complete(swept);
    await readAll(rows);
    return {...swept, readInFullAt: Date.now()};
  }

  // A pull that will read everything needn't wait for one step to choose the next.
  if (reason === 'pull' && choose() === 'reread') {
    if (count <= LARGEST_PAGE) {
      const [stamp] = await Promise.all([
        rows.readFields(),
        readAll(rows),
        rereadRowsInView(projectId, rows, context),
      ]);
      return {...previous, ...checkpointsAt(stamp), readInFullAt: Date.now()};
    }
    // The changes bring the fields too, so the views can wait for a free lane.
    const changes = readChanges();
    const [findings] = await Promise.all([
      changes,
      sweepAll(),
      changes.then(() => rows.readFields()),
    ]);
    return rereadBehindTheScenes(findings);
  }

  // Of several projects, one request tells which have changed at all.
  if (reason !== 'pull' && shownIds.length > 1) {
    const stamp = await fetchProjectStamp(context.screenful, projectId);
    if (choose({stamp}) === 'nothing') {
      await rereadRowsInView(projectId, rows, context);
      context.keepNotice();
      return previous;
    }
  }

  const findings = await readChanges();
  switch (choose(findings)) {
    case 'nothing':
    case 'changes':
      context.keepNotice();
      return {...previous, checked: reached(findings).checked};
    case 'sweep':
      await sweepWithFields();
      return {...previous, ...reached(findings)};
    case 'reread':
      await sweepWithFields();
      return rereadBehindTheScenes(findings);
  }
}
