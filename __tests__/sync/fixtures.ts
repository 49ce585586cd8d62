import {projectSync} from '../../src/stores/projectItem/sync/projectSync';
import {loaderOf} from '../../src/stores/resource';
import {projectsScreen} from '../faults/simulation/screens';
import {finish} from '../faults/simulation/time';

/** Loads what the screen shows, and gives the milliseconds that it took. */
export async function load({phone}, reason) {
  const startedAt = Date.now();
  await finish(
    Promise.all(
      phone.screen.loads.map(([resource, key]) =>
        loaderOf(phone.account, resource, key).load(reason),
      ),
    ),
  );
  return Date.now() - startedAt;
}

export function open(stage, screen) {
  stage.phone.show(screen);
  return load(stage, 'open');
}

export const openProjects = (stage, ...projects) =>
  open(stage, projectsScreen(projects));

export const stateOf = ({phone}, project) =>
  phone.state(projectSync, project.id);

export const pointsSpent = ({github}) =>
  github.requests.reduce((sum, {points}) => sum + points, 0);

export async function relaunchOffline(stage) {
  const {phone} = stage;
  const {screen} = phone;
  await finish(phone.account.cache.flushed());
  phone.setOnline(false);
  await phone.relaunch();
  await open(stage, screen);
}

export const shownState = ({phone}) => phone.state(...phone.screen.loads[0]);
