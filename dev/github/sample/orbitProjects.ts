import {addIssue} from '../world/issuables';
import {addDraft, addItem, type ValuesSeed} from '../world/items';
import {addProject} from '../world/projects';
import {addView} from '../world/views';
import {DAY, HOUR} from '../world/time';
import {DEFAULT_WORKFLOWS} from '../world/workflows';
import type {World} from '../world/world';
import {inDays, sprintField} from './calendar';
import {FINISHED_ISSUES} from './orbitIssues';

function releaseItems(world: World): Record<string, ValuesSeed> {
  const dates = (start: number, target: number) => ({
    'Start date': inDays(world, start),
    'Target date': inDays(world, target),
  });
  const finished = [
    ...FINISHED_ISSUES.map(([repository, number]) => `${repository}#${number}`),
    'app#399',
    'app#400',
    'app#401',
  ];
  return {
    'app#425': {
      Status: 'Todo',
      Iteration: 'Sprint 14',
      Priority: 'High',
      Estimate: 1,
      Urgency: 'Now',
      ...dates(-3, -2),
    },
    'api#93': {Status: 'Todo', Priority: 'Medium', Estimate: 3},
    'app#418': {
      Status: 'Todo',
      Priority: 'Medium',
      Estimate: 5,
      Platforms: ['iOS', 'Android'],
    },
    'docs#60': {Status: 'Todo', Priority: 'Low', Estimate: 0.5},
    'app#427': {Status: 'Todo', Priority: 'Low', Urgency: 'Later'},
    'app#429': {
      Status: 'Todo',
      Iteration: 'Sprint 15',
      Priority: 'High',
      ...dates(14, 21),
    },
    'api#95': {
      Status: 'Todo',
      Iteration: 'Sprint 14',
      Priority: 'Medium',
      Estimate: 2,
    },
    'app#402': {Status: 'Todo', Iteration: 'Sprint 15', Estimate: 3},
    'app#412': {
      Status: 'Doing',
      Iteration: 'Sprint 14',
      Priority: 'High',
      Estimate: 5,
      Platforms: ['iOS', 'Android'],
      Notes: 'Three customer reports',
      Urgency: 'Now',
      ...dates(-3, 5),
    },
    'api#88': {
      Status: 'Doing',
      Iteration: 'Sprint 14',
      Priority: 'Medium',
      Estimate: 3,
    },
    'app#398': {
      Status: 'Doing',
      Priority: 'High',
      Estimate: 13,
      Platforms: ['iOS'],
      Urgency: 'Soon',
    },
    'app#409': {Status: 'Done', Estimate: 2},
    ...Object.fromEntries(
      finished.map((issuable, index) => [
        issuable,
        {
          Status: 'Done',
          Estimate: 1 + (index % 3),
          Iteration: index < 2 ? undefined : `Sprint ${13 - (index % 3)}`,
        },
      ]),
    ),
    'app#420': {},
  };
}

function addRelease(world: World) {
  const items = releaseItems(world);
  const sprints = sprintField(world);
  world.clock.earlier(HOUR, () => {
    const project = addProject(world, {
      owner: 'orbit',
      title: 'Orbit 2.0',
      shortDescription: 'Everything for the next major release',
      repositories: ['orbit/app', 'orbit/api', 'orbit/docs'],
      enabledWorkflows: DEFAULT_WORKFLOWS,
      fields: [
        sprints,
        {name: 'Start date', type: 'DATE'},
        {name: 'Target date', type: 'DATE'},
        {
          name: 'Priority',
          type: 'SINGLE_SELECT',
          options: {High: 'RED', Medium: 'ORANGE', Low: 'GRAY'},
        },
        {name: 'Estimate', type: 'NUMBER'},
        {
          name: 'Platforms',
          type: 'MULTI_SELECT',
          options: {iOS: 'BLUE', Android: 'GREEN', Web: 'PINK'},
        },
        {name: 'Notes', type: 'TEXT'},
        {name: 'Urgency', type: 'ISSUE_FIELD'},
      ],
    });
    Object.entries(items).forEach(([issuable, values]) =>
      addItem(world, project, `orbit/${issuable}`, values),
    );
    addDraft(
      world,
      project,
      {
        title: 'Decide on the pricing page layout',
        body: 'Three columns, or one with a switch?',
      },
      {Status: 'Todo'},
    );
    addDraft(world, project, {
      title: 'Sketch the onboarding checklist',
      body: '- [ ] Add a first file\n- [ ] Invite someone\n- [ ] Turn on photo backup',
    });
    addView(world, project, {
      name: 'Current sprint',
      filter: 'iteration:@current',
      columnsBy: 'Status',
      fields: ['Assignees', 'Status', 'Priority', 'Estimate', 'Labels'],
    });
    addView(world, project, {
      name: 'My items',
      filter: 'assignee:@me',
      sortBy: {'Target date': 'ASC'},
      fields: ['Status', 'Target date', 'Priority', 'Linked pull requests'],
    });
    addView(world, project, {
      name: 'Bugs',
      filter: 'label:bug',
      groupBy: 'Priority',
      fields: ['Assignees', 'Status', 'Platforms', 'Estimate', 'Milestone'],
    });
  });
}

/** Its dates are the organization's issue fields. */
function addRoadmap(world: World) {
  const project = addProject(world, {
    owner: 'orbit',
    title: 'Roadmap',
    statuses: {
      Exploring: 'GRAY',
      Planned: 'BLUE',
      Building: 'YELLOW',
      Shipped: 'GREEN',
    },
    fields: ['Start date', 'Target date', 'Effort'].map(name => ({
      name,
      type: 'ISSUE_FIELD',
    })),
  });
  Object.entries({
    'app#391': 'Shipped',
    'app#398': 'Building',
    'api#93': 'Planned',
    'app#403': 'Exploring',
  }).forEach(([issuable, Status], index) =>
    addItem(world, project, `orbit/${issuable}`, {
      Status,
      Effort: 2 + index * 3,
      'Start date': inDays(world, index * 25 - 40),
      'Target date': inDays(world, index * 25 - 10),
    }),
  );
  addView(world, project, {
    name: 'Timeline',
    layout: 'ROADMAP_LAYOUT',
    sortBy: {'Start date': 'ASC'},
  });
}

function addClosedProject(world: World) {
  const project = addProject(world, {
    owner: 'orbit',
    title: 'Orbit 1.9',
    closed: true,
  });
  ['infra#188', 'infra#192', 'infra#197'].forEach(issuable =>
    addItem(world, project, `orbit/${issuable}`, {Status: 'Done'}),
  );
}

function addReadOnlyProject(world: World) {
  const project = addProject(world, {
    owner: 'open-atlas',
    title: 'Community wishlist',
    isPrivate: false,
    roles: {mira: 'READ'},
  });
  Object.entries({
    'Contour lines every 10 metres': 'Doing',
    'Show drinking water on trails': 'Todo',
    'أسماء الأماكن بالعربية': 'Todo',
    'Smaller tiles for the oceans': 'Done',
  }).forEach(([title, Status]) =>
    addItem(
      world,
      project,
      addIssue(world, 'open-atlas/tiles', {
        title,
        author: 'lena',
        labels: ['enhancement'],
        state: Status === 'Done' ? 'CLOSED' : 'OPEN',
      }),
      {Status},
      'lena',
    ),
  );
}

export function addOrbitProjects(world: World) {
  addRelease(world);
  world.clock.earlier(DAY, () => addRoadmap(world));
  world.clock.earlier(30 * DAY, () => addClosedProject(world));
  world.clock.earlier(8 * DAY, () => addReadOnlyProject(world));
}
