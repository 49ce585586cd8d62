import {runInThisContext} from 'node:vm';
import {measureOf} from '../../src/domain/planning/figures';
import {sprintsOf} from '../../src/domain/planning/sprints';

/** Clocks go forward in Sprint 1 in America, in the break in Europe, and back in Sprint 2 in Chile and on Lord Howe. */
export const SPRINTS = {
  id: 'sprint',
  name: 'Sprint',
  type: 'iteration',
  options: [],
  iterations: [
    {id: '1', title: 'Sprint 1', startDate: '2027-03-11', duration: 7},
    {id: '2', title: 'Sprint 2', startDate: '2027-04-01', duration: 7},
    {id: '3', title: 'Sprint 3', startDate: '2027-04-08', duration: 28},
  ],
};

export const ZONES = [
  'UTC',
  'America/Los_Angeles',
  'Europe/Berlin',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Etc/GMT+12',
];

export const projectWith = (statuses = ['Todo', 'Review', '✅ DONE']) => ({
  id: 'project',
  fields: [
    {
      id: 'status',
      name: 'Status',
      type: 'single_select',
      options: statuses.map(name => ({id: name, name})),
    },
    {id: 'points', name: 'Story points', type: 'number'},
    SPRINTS,
  ],
});

export const DONE = '✅ DONE';
export const MEASURE = measureOf(projectWith());

const LONG_AGO = '2027-03-01T12:00:00Z';

export const entryWith = ({
  points,
  status,
  statusAt = LONG_AGO,
  sprint,
  sprintAt = LONG_AGO,
  createdAt = LONG_AGO,
  archived = false,
  logins = [],
  ...content
}) => ({
  project: projectWith(),
  content: {
    kind: 'issue',
    state: content.closedAt ? 'closed' : 'open',
    assignees: logins.map(login => ({id: login, login})),
    ...content,
  },
  item: {
    archived,
    createdAt,
    setAt: {status: statusAt, sprint: sprintAt},
    fieldValues: {
      ...(points !== undefined && {points: {type: 'number', number: points}}),
      ...(status && {status: {type: 'single_select', optionId: status}}),
      ...(sprint && {sprint: {type: 'iteration', iterationId: sprint}}),
    },
  },
});

export const sprintsOn = (today, seeds) =>
  sprintsOf(seeds.map(entryWith), SPRINTS, MEASURE, today);

/** Dates follow the real process's zone, and Jest gives tests only a copy of it. */
export function inZone(zone, run) {
  const {env} = runInThisContext('process');
  const before = env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  env.TZ = zone;
  try {
    return run();
  } finally {
    env.TZ = before;
  }
}
