import * as find from '../world/find';
import {addIssue, close} from '../world/issuables';
import {addItem, setArchived} from '../world/items';
import type {Field, Item, Iteration, Project} from '../world/model';
import {DAY, HOUR, toDay} from '../world/time';
import {setValue} from '../world/values';
import type {World} from '../world/world';
import {dice, type Dice} from './dice';
import {randomTitle} from './generated';
import {CURRENT_WORK, README, UNTRIAGED, type Work} from './historyTexts';

const TEAM = ['mira', 'ravi', 'jonas', 'lena', 'tomas'];
const PRIORITIES = ['High', 'Medium', 'Medium', 'Low'];

/** The estimates that each past sprint finished and has since archived. */
const ARCHIVED_WORK: Record<string, number[]> = {
  'Sprint 9': [8, 5, 5, 5, 3, 3, 3, 3, 2, 1],
  'Sprint 10': [8, 8, 5, 5, 5, 5, 3, 3, 3, 2],
  'Sprint 11': [8, 5, 5, 3, 3, 2],
  'Sprint 12': [8, 8, 5, 5, 5, 3, 3, 1],
  'Sprint 13': [8, 8, 5, 5, 5, 3, 2, 2],
};

const at = <Result>(world: World, time: number, action: () => Result) =>
  world.clock.earlier(world.now() - time, action);

function addEarlierSprints(world: World, {iterations}: Field) {
  const start = Date.parse(iterations[0]?.startDate ?? '');
  iterations.unshift(
    ...[9, 10].map(number => ({
      id: world.shortId(),
      title: `Sprint ${number}`,
      startDate: toDay(start - (11 - number) * 14 * DAY),
      duration: 14,
    })),
  );
}

/** The time at a share of the part of a sprint that has passed. */
function timeIn(world: World, sprint: Iteration, share: number) {
  const latest = world.now() - 2 * HOUR;
  const start = Math.min(Date.parse(sprint.startDate), latest);
  const end = Math.min(start + (sprint.duration - 1) * DAY, latest);
  return Math.round(start + share * (end - start));
}

/** Moves an item of the plain sample, which was all set up an hour ago, back into its sprint. */
function backdate(world: World, {roll}: Dice, item: Item, field: Field) {
  const stored = item.values.get(field);
  const sprint = field.iterations.find(({id}) => id === stored?.value);
  const {content} = item;
  if (!stored || !sprint) {
    item.createdAt = content.createdAt;
  } else {
    item.createdAt = timeIn(world, sprint, 0);
    content.createdAt = Math.min(content.createdAt, item.createdAt);
    if (content.__typename === 'Issue' && content.closedAt) {
      content.closedAt = timeIn(world, sprint, (2 + roll(8)) / 10);
    }
  }
  item.values.forEach(value => {
    value.createdAt = value.updatedAt = item.createdAt;
  });
  for (const event of 'entries' in content ? content.entries : []) {
    if ('project' in event && event.project === item.project) {
      event.createdAt = item.createdAt;
    }
  }
}

/** Plans an issue, and has its assignee take it as far as its status. */
function play(world: World, project: Project, sprint: Iteration, work: Work) {
  const {repository, title, assignee, estimate, status} = work;
  const {share = 0, addedAtShare = 0} = work;
  const by = assignee ?? 'lena';
  const when = <Result>(part: number, action: () => Result) =>
    at(world, timeIn(world, sprint, part), action);

  const item = when(addedAtShare, () => {
    const issue = addIssue(world, `orbit/${repository}`, {
      title,
      author: 'lena',
      assignees: assignee ? [assignee] : [],
      labels: [repository === 'api' ? 'backend' : 'enhancement'],
      blockedBy: work.blockedBy,
    });
    const values = {
      Status: 'Todo',
      Iteration: sprint.title,
      Estimate: estimate,
      Priority: PRIORITIES[issue.number % PRIORITIES.length],
    };
    return addItem(world, project, issue, values, 'lena');
  });
  if (status !== 'Todo') {
    when(status === 'Doing' ? share : (addedAtShare + share) / 2, () =>
      setValue(world, item, 'Status', 'Doing', by),
    );
  }
  if (status === 'Done') {
    when(share, () => {
      setValue(world, item, 'Status', 'Done', by);
      close(world, item.content.id, {by});
    });
  }
  return item;
}

function addArchivedWork(
  world: World,
  project: Project,
  sprint: Iteration,
  random: Dice,
) {
  ARCHIVED_WORK[sprint.title]?.forEach((estimate, index) => {
    const item = play(world, project, sprint, {
      repository: 'api',
      title: randomTitle(random),
      assignee: TEAM[index % TEAM.length],
      estimate,
      status: 'Done',
      share: (2 + random.roll(19)) / 20,
    });
    at(world, item.updatedAt + HOUR, () => setArchived(world, item));
  });
}

/** Gives Orbit 2.0 five sprints of finished work, a sprint in full swing and issues to triage. */
export function addHistory(world: World) {
  const project = find.project(world, 'Orbit 2.0');
  const field = find.field(world, project, 'Iteration');
  const random = dice(14);
  project.readme = README;
  addEarlierSprints(world, field);
  project.items.forEach(item => backdate(world, random, item, field));

  for (const sprint of field.iterations) {
    addArchivedWork(world, project, sprint, random);
    if (sprint.title === 'Sprint 14') {
      CURRENT_WORK.forEach(work => play(world, project, sprint, work));
    }
  }
  UNTRIAGED.forEach(({isInProject = true, ...seed}, index) =>
    world.clock.earlier((UNTRIAGED.length - index) * 5 * HOUR, () => {
      const issue = addIssue(world, 'orbit/app', seed);
      if (isInProject) {
        addItem(world, project, issue, {}, seed.author);
      }
    }),
  );
}
