import {close} from './issuables';
import type {Item, WorkflowName} from './model';
import {storeValue} from './values';
import type {World} from './world';

/** Sets the first of these statuses that the project has. */
const setStatus =
  (names: string[], {overwrite = true} = {}) =>
  (world: World, item: Item) => {
    const field = item.project.fields.find(({name}) => name === 'Status');
    const option = field?.options.find(({name}) => names.includes(name));
    if (field && option && (overwrite || !item.values.has(field))) {
      storeValue(world, item, field, option.id, world.workflowBot);
    }
  };

const ACTIONS: Record<WorkflowName, (world: World, item: Item) => void> = {
  'Item closed': setStatus(['Done']),
  'Pull request merged': setStatus(['Done']),
  'Item added to project': setStatus(['Todo'], {overwrite: false}),
  'Pull request linked to issue': setStatus([
    'In Progress',
    'In progress',
    'Doing',
  ]),
  'Auto-close issue': (world, {content}) => {
    if (content.__typename === 'Issue' && content.state === 'OPEN') {
      close(world, content, {by: world.workflowBot});
    }
  },
};

/** The two that GitHub documents as on in a new project. */
export const DEFAULT_WORKFLOWS: WorkflowName[] = [
  'Item closed',
  'Pull request merged',
];

export const ALL_WORKFLOWS: WorkflowName[] = [
  ...DEFAULT_WORKFLOWS,
  'Item added to project',
  'Pull request linked to issue',
  'Auto-close issue',
];

export function startWorkflows(world: World) {
  world.announce = (trigger, items) => {
    for (const item of items) {
      if (item.project.enabledWorkflows.includes(trigger)) {
        world.clock.later(world.settings.workflowDelay, () => {
          if (world.nodes.has(item.id) && !item.isArchived) {
            ACTIONS[trigger](world, item);
          }
        });
      }
    }
  };
}
