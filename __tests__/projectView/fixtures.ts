import {
  compileFilter,
  selectEntries,
} from '../../src/domain/projectView/filtering';
import {withCurrentNames} from '../../src/domain/projectView/renames';
import {EMPTY_FILTER} from '../../src/domain/projectView/viewConfig';

export const TODAY = '2027-03-10';

export const field = (name, type, more = {}) => ({
  id: `field-${name}`,
  name,
  type,
  options: [],
  iterations: [],
  ...more,
});

export const select = (
  name,
  options,
  {type = 'single_select', ids = ''} = {},
) =>
  field(name, type, {
    options: options.map(option => ({
      id: ids + option,
      name: option,
      color: 'GRAY',
    })),
  });

export const laps = (name, starts) =>
  field(name, 'iteration', {
    iterations: starts.map((startDate, index) => ({
      id: `lap-${index + 1}`,
      title: `Lap ${index + 1}`,
      startDate,
      duration: 7,
    })),
  });

export const projectWith = (title, fields) => ({
  id: title,
  title,
  fields,
  views: [],
});

function valueFor({type, options, iterations}, value) {
  const idOf = name => options.find(option => option.name === name)?.id ?? name;
  switch (type) {
    case 'single_select':
      return {type, optionId: idOf(value)};
    case 'multi_select':
      return {type, optionIds: value.map(idOf)};
    case 'iteration':
      return {
        type,
        iterationId: iterations.find(({title}) => title === value).id,
      };
    default:
      return {type, [type]: value};
  }
}

/** Field values go by name, and `updated` is a time on the device's clock. */
export function entry(project, title, facts = {}) {
  const {
    kind = 'issue',
    assignees = [],
    labels = [],
    milestone,
    repo = 'guild/lamps',
    updated = '2027-01-01T12:00',
    values = {},
    ...rest
  } = facts;
  const updatedAt = new Date(updated).toISOString().replace('.000', '');
  const fieldValues = Object.fromEntries(
    project.fields
      .filter(({name}) => values[name] !== undefined)
      .map(it => [it.id, valueFor(it, values[it.name])]),
  );
  const content = {
    id: title,
    kind,
    title,
    updatedAt,
    state: kind === 'draft' ? 'draft' : 'open',
    assignees: assignees.map(login => ({id: login, login})),
    labels: labels.map(name => ({id: name, name, color: 'aa0000'})),
    milestone: milestone && {id: milestone, title: milestone},
    repository: kind === 'draft' ? undefined : {id: repo, nameWithOwner: repo},
    ...rest,
  };
  return {
    project,
    item: {
      id: title,
      projectId: project.id,
      type: kind,
      fieldValues,
      updatedAt,
    },
    content: kind === 'redacted' ? undefined : content,
  };
}

export const workshop = projectWith('Workshop', [
  select('Status', ['Todo', 'In Progress', 'Done']),
  select('Areas', ['Glass', 'Brass', 'Wood'], {type: 'multi_select'}),
  laps('Sprint', ['2027-03-01', '2027-03-08', '2027-03-15', '2027-03-22']),
  field('Points', 'number'),
  field('Due date', 'date'),
  field('Note', 'text'),
]);

export const items = [
  entry(workshop, 'Hinge squeaks on the full-size door', {
    number: 12,
    labels: ['bug', 'good first issue'],
    assignees: ['mira'],
    milestone: 'Spring fair',
    issueType: 'Bug',
    updated: '2027-03-10T00:00',
    values: {
      Status: 'Todo',
      Sprint: 'Lap 2',
      Points: 0,
      'Due date': '2027-03-10',
      Areas: ['Brass', 'Wood'],
    },
  }),
  entry(workshop, 'Wick burns in the Café Zürich', {
    number: 120,
    blockedBy: 1,
    labels: ['bugfix', 'docs'],
    assignees: ['ravi', 'mira'],
    updated: '2027-03-09T23:59:59',
    parent: {repository: 'guild/lamps', number: 12, title: 'Hinge'},
    values: {
      Status: 'In Progress',
      Sprint: 'Lap 3',
      Points: 2.5,
      'Due date': '2027-03-17',
      Note: 'Needs paraffin',
    },
  }),
  entry(workshop, 'Kiln won’t fire', {
    number: 3,
    state: 'closed',
    stateReason: 'not_planned',
    repo: 'guild/ovens',
    updated: '2027-03-05T08:00',
    values: {
      Status: 'Done',
      Sprint: 'Lap 1',
      Points: 8,
      'Due date': '2027-02-01',
    },
  }),
  entry(workshop, 'Polish fix: brass 修复登录问题', {
    kind: 'pull_request',
    number: 4,
    state: 'merged',
    assignees: ['ravi'],
    values: {Status: 'Done', Sprint: 'Lap 4', Areas: ['Glass']},
  }),
  entry(workshop, 'Shade or Ёлка Straße', {
    kind: 'pull_request',
    number: 5,
    state: 'draft',
  }),
  entry(workshop, 'Sketch', {kind: 'draft'}),
  entry(workshop, 'Hidden', {kind: 'redacted'}),
];

export const source = {
  projects: [workshop],
  entries: items,
  viewer: 'mira',
  today: TODAY,
  webUrl: 'https://github.com',
};

/** The first word of each entry's title. */
export const namesOf = entries =>
  entries.map(({item}) => item.id.split(' ')[0]).join(' ');

export function run(
  filter,
  {entries = items, showClosed = true, ...context} = {},
) {
  const compiled = compileFilter(
    {
      ...EMPTY_FILTER,
      ...(typeof filter === 'string' ? {query: filter} : filter),
    },
    {
      ...source,
      projects: [...new Set(entries.map(({project}) => project))],
      ...context,
    },
  );
  const selection = selectEntries(entries, compiled, showClosed);
  return {...compiled, ...selection, found: namesOf(selection.matches)};
}

export const currentFilter = (filter, now, ifAmbiguous) =>
  withCurrentNames({filter}, now, ifAmbiguous).filter;
