import * as find from './find';
import type {Ref} from './find';
import type {Actor, Project, StatusUpdate} from './model';
import type {World} from './world';

export type StatusUpdateSeed = Partial<
  Pick<StatusUpdate, 'status' | 'body' | 'startDate' | 'targetDate'>
>;

export function addStatusUpdate(
  world: World,
  within: Ref<Project>,
  seed: StatusUpdateSeed,
  by: Ref<Actor> = world.viewer,
) {
  const project = find.project(world, within);
  const update = world.create<StatusUpdate>('ProjectV2StatusUpdate', {
    project,
    creator: find.actor(world, by),
    status: null,
    body: null,
    startDate: null,
    targetDate: null,
    ...seed,
  });
  project.statusUpdates.push(update);
  return update;
}

export const editStatusUpdate = (
  world: World,
  update: StatusUpdate,
  changes: StatusUpdateSeed,
) => Object.assign(update, changes, {updatedAt: world.now()});

export function deleteStatusUpdate(world: World, {id, project}: StatusUpdate) {
  project.statusUpdates = project.statusUpdates.filter(
    other => other.id !== id,
  );
  world.nodes.delete(id);
}
