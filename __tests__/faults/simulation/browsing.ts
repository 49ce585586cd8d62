import {EMPTY_FILTER} from '../../../src/domain/projectView/viewConfig';
import {loaderOf} from '../../../src/stores/resource';
import {allContents} from './model';
import {
  itemScreen,
  myWorkScreen,
  projectsScreen,
  updatesScreen,
} from './screens';

/** The few that everyone works on, so that edits collide. */
export const busyContents = run =>
  allContents(run).filter(({title}) => !title.startsWith('Pot'));

export const listScreens = ({projects, repository, small}) => [
  ...projects.map(project => projectsScreen([project])),
  myWorkScreen(repository, 'assigned'),
  myWorkScreen(repository, 'review_requested'),
  updatesScreen(small),
];

/** One change of a preference at a time, as the person waits to see it. */
function prefer({model, phone, changing}, key, value, change) {
  if (changing.get(key) === phone.app) {
    return undefined;
  }
  changing.set(key, phone.app);
  return model
    .prefer(key, value, () => change(phone.preferences()))
    .finally(() => changing.delete(key));
}

function openContent({phone, opened}, content) {
  opened.add(content);
  phone.show(phone.screens[0], itemScreen(content));
}

export const openPull = run => openContent(run, run.pick(run.pulls));

export const openUpdates = ({phone, small}) => phone.show(updatesScreen(small));

export const browsing = {
  openList: run => run.phone.show(run.pick(listScreens(run))),

  openProject: ({phone, pick, large, small}) =>
    phone.show(projectsScreen([pick([large, small])])),

  openFollowed({phone, github}) {
    const {followed} = phone.preferences();
    const projects = followed.map(({projectId}) => github.project(projectId));
    return projects.length > 0 && phone.show(projectsScreen(projects));
  },

  openItem(run) {
    const {pick, issues, pulls} = run;
    openContent(run, pick([pick(busyContents(run)), issues[0], pulls[0]]));
  },

  goBack: ({phone}) => phone.show(phone.screens[0]),

  pull: ({phone}) =>
    Promise.all(
      phone.screen.loads.map(([resource, key]) =>
        loaderOf(phone.account, resource, key).load('pull'),
      ),
    ),
};

export const preferring = {
  follow(run) {
    const {id} = run.pick(run.projects);
    const isFollowed = run.roll(4) > 0;
    return prefer(
      run,
      `${run.phone.login}: follows ${id}`,
      isFollowed || undefined,
      store => store.setFollowed(id, isFollowed),
    );
  },

  saveView(run) {
    const id = `view-${run.roll(3)}`;
    const view = {
      id,
      // The app would number a name that another view has.
      name: `${id}, take ${run.roll(1000)}`,
      scope: {kind: 'followed'},
      layout: {},
      filter: EMPTY_FILTER,
      grouping: {by: 'status'},
      sort: [],
      createdAt: new Date().toISOString(),
    };
    return prefer(run, `${run.phone.login}: ${view.id}`, view.name, store =>
      store.saveView(view),
    );
  },

  deleteView(run) {
    const id = `view-${run.roll(3)}`;
    return prefer(run, `${run.phone.login}: ${id}`, undefined, store =>
      store.deleteView(id),
    );
  },

  setDensity(run) {
    const density = run.pick(['compact', 'comfortable']);
    return prefer(run, 'compact', density === 'compact' || undefined, store =>
      store.setDisplay('density', density),
    );
  },
};

export const preferencesShown = ({followed, savedViews, display}, login) =>
  new Map([
    ...followed.map(({projectId}) => [`${login}: follows ${projectId}`, true]),
    ...savedViews.map(({id, name}) => [`${login}: ${id}`, name]),
    ['compact', display.density === 'compact' || undefined],
  ]);
