import {addRepository} from '../world/accounts';
import * as find from '../world/find';
import type {Ref} from '../world/find';
import {addIssue} from '../world/issuables';
import {addDraft, addItem, type ValuesSeed} from '../world/items';
import type {Field, Owner, Project, Repository} from '../world/model';
import {addProject} from '../world/projects';
import {addView} from '../world/views';
import {addPullRequest} from '../world/pulls';
import {DAY, HOUR} from '../world/time';
import type {World} from '../world/world';
import {inDays, sprintField} from './calendar';
import {dice, type Dice} from './dice';
import {PASSING} from './orbitPulls';

const VERBS = [
  'Speed up',
  'Retry',
  'Validate',
  'Cache',
  'Log',
  'Simplify',
  'Document',
  'Throttle',
  'Test',
  'Encrypt',
  'Batch',
  'Measure',
];
const THINGS = [
  'folder listings',
  'thumbnail requests',
  'share links',
  'quota checks',
  'file versions',
  'search indexing',
  'webhook deliveries',
  'audit events',
  'trash cleanup',
  'member invitations',
  'chunk uploads',
  'conflict copies',
  'billing exports',
];
const CASES = [
  '',
  '',
  ' on slow networks',
  ' for large workspaces',
  ' after a restore',
  ' in the admin console',
  ' during a migration',
  ' for guests',
  ' when storage is nearly full and the device has been offline for days',
];
const LABELS = ['bug', 'enhancement', 'backend', 'docs', 'performance', 'P1'];
const NOTES = ['Asked for by support', 'Needs a design', 'Waiting for numbers'];

export const randomTitle = ({pick}: Dice) =>
  `${pick(VERBS)} ${pick(THINGS)}${pick(CASES)}`;

function randomValue(world: World, {roll, pick, few}: Dice, field: Field) {
  if (field.issueField || roll(field.name === 'Status' ? 20 : 3) === 0) {
    return undefined;
  }
  switch (field.dataType) {
    case 'SINGLE_SELECT':
      return pick(field.options)?.name;
    case 'MULTI_SELECT': {
      const names = few(field.options).map(({name}) => name);
      return names.length > 0 ? names : undefined;
    }
    case 'ITERATION':
      return pick(field.iterations)?.title;
    case 'NUMBER':
      return pick([1, 2, 3, 5, 8]);
    case 'DATE':
      return inDays(
        world,
        /start/i.test(field.name) ? roll(30) : 30 + roll(120),
      );
    case 'TEXT':
      return pick(NOTES);
    default:
      return undefined;
  }
}

function addRandomItem(
  world: World,
  random: Dice,
  project: Project,
  repository: Repository,
) {
  const {roll, pick, few} = random;
  const {owner} = repository;
  const people = (owner.__typename === 'User' ? [owner] : owner.members).map(
    ({login}) => login,
  );
  // Leaving the viewer out keeps thousands of items from flooding My Work.
  const others =
    people.length > 1
      ? people.filter(login => login !== world.viewer.login)
      : people;
  const values: ValuesSeed = Object.fromEntries(
    project.fields.map(field => [
      field.name,
      randomValue(world, random, field),
    ]),
  );
  const title = randomTitle(random);
  const draft = {
    title,
    body: `${title}.\n\n- [ ] Agree on the approach\n- [ ] Ship it`,
    assignees: few(others),
  };
  const kind = roll(10);
  if (kind === 0) {
    return addDraft(world, project, draft, values);
  }
  const isDone = values.Status === 'Done';
  const seed = {
    ...draft,
    author: pick(others),
    labels: few(LABELS),
    milestone: pick(['2.0 beta', '2.0', null, null]),
  };
  const issuable =
    kind === 1
      ? addPullRequest(world, repository, {
          ...seed,
          state: isDone ? 'MERGED' : 'OPEN',
          checks: PASSING,
        })
      : addIssue(world, repository, {
          ...seed,
          state: isDone ? 'CLOSED' : 'OPEN',
        });
  return addItem(world, project, issuable, values);
}

interface FillOptions {
  seed?: number;
  /** The owner's `backlog` by default, made if need be. */
  repository?: Ref<Repository>;
}

/** Adds issues, pull requests and drafts, all days old, with values for the project's fields. */
export function fillProject(
  world: World,
  within: Ref<Project>,
  count: number,
  {seed = 1, repository}: FillOptions = {},
) {
  const project = find.project(world, within);
  const backlog = `${project.owner.login}/backlog`;
  const home = find.repository(
    world,
    repository ??
      find.repositoryByName(world, backlog) ??
      addRepository(world, backlog),
  );
  const random = dice(seed);
  // Numbers rise with the time of creation, as they do on GitHub.
  const addAged = (_: unknown, index: number) => {
    const hours = count - index;
    const item = world.clock.earlier(4 * DAY + hours * HOUR, () =>
      addRandomItem(world, random, project, home),
    );
    item.updatedAt += random.roll(hours) * HOUR;
    item.content.updatedAt = item.updatedAt;
    return item;
  };
  return world.lag.bypass(() => Array.from({length: count}, addAged));
}

/** A filled project with the fields and views that teams commonly have. */
export function addLargeProject(
  world: World,
  count: number,
  {
    owner,
    title = `Backlog of ${count}`,
    ...options
  }: FillOptions & {owner?: Ref<Owner>; title?: string} = {},
) {
  const sprints = sprintField(world);
  const project = world.clock.earlier(3 * DAY, () =>
    addProject(world, {
      owner,
      title,
      statuses: {
        Backlog: 'GRAY',
        Todo: 'BLUE',
        Doing: 'YELLOW',
        'In review': 'ORANGE',
        Done: 'PURPLE',
      },
      fields: [
        sprints,
        {
          name: 'Priority',
          type: 'SINGLE_SELECT',
          options: {High: 'RED', Medium: 'ORANGE', Low: 'GRAY'},
        },
        {name: 'Estimate', type: 'NUMBER'},
        {name: 'Target date', type: 'DATE'},
      ],
    }),
  );
  addView(world, project, {
    name: 'Current sprint',
    filter: 'iteration:@current',
    columnsBy: 'Status',
  });
  addView(world, project, {
    name: 'Needs triage',
    filter: 'is:open no:assignee no:priority',
  });
  fillProject(world, project, count, options);
  return project;
}
