import {addIssue} from '../world/issuables';
import {addDraft, addItem} from '../world/items';
import {addProject} from '../world/projects';
import {addPullRequest} from '../world/pulls';
import {DAY} from '../world/time';
import {DEFAULT_WORKFLOWS} from '../world/workflows';
import type {World} from '../world/world';
import {inDays} from './calendar';

const TO_DO = {
  'Export a hike as GPX': 'enhancement',
  'The compass drifts after a pause': 'bug',
  'Show the elevation profile': 'enhancement',
};

const DONE = [
  'Download maps for a region',
  'Record a track in the background',
  'Switch between miles and kilometres',
  'Warn when daylight is running out',
  'Draw an app icon',
  'Write the README',
];

function addSideProjects(world: World) {
  const project = addProject(world, {
    title: 'Side projects',
    statuses: {
      Todo: 'BLUE',
      Doing: 'YELLOW',
      'In review': 'ORANGE',
      'Ready to ship': 'GREEN',
      Done: 'PURPLE',
    },
    fields: [{name: 'Due', type: 'DATE'}],
    repositories: ['mira/trailhead'],
    enabledWorkflows: DEFAULT_WORKFLOWS,
  });
  for (const title of DONE) {
    addItem(
      world,
      project,
      addIssue(world, 'mira/trailhead', {title, state: 'CLOSED'}),
      {Status: 'Done'},
    );
  }
  for (const [title, label] of Object.entries(TO_DO)) {
    addItem(
      world,
      project,
      addIssue(world, 'mira/trailhead', {title, labels: [label]}),
      {Status: 'Todo'},
    );
  }
  addDraft(
    world,
    project,
    {
      title: 'Outline the conference talk',
      body: '1. Why sync is hard\n2. Three bugs that we shipped\n3. What we test now',
    },
    {Status: 'Doing', Due: inDays(world, 16)},
  );
  addPullRequest(world, 'mira/trailhead', {
    title: 'Write tracks as GPX 1.1',
    body: 'Closes #7.',
    closes: ['mira/trailhead#7'],
    isDraft: true,
  });
}

/** A project without a Status field. */
function addReadingList(world: World) {
  const project = addProject(world, {
    title: 'Reading list',
    statuses: null,
    fields: [
      {
        name: 'Topic',
        type: 'SINGLE_SELECT',
        options: ['Databases', 'Design', 'Networks'],
      },
    ],
  });
  Object.entries({
    'How write-ahead logs work': 'Databases',
    'Merging text without conflicts': 'Databases',
    'Type sizes on small screens': 'Design',
    'Connection migration in QUIC': 'Networks',
  }).forEach(([title, Topic]) => addDraft(world, project, {title}, {Topic}));
}

export function addPersonalProjects(world: World) {
  world.clock.earlier(2 * DAY, () => addSideProjects(world));
  world.clock.earlier(12 * DAY, () => addReadingList(world));
}
