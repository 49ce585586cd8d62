import {useSession} from '../../src/stores/auth/sessionStore';
import {projectSync} from '../../src/stores/projectItem/sync/projectSync';
import {entriesOf} from '../../src/stores/records/entries';
import {useRecords} from '../../src/stores/records/recordStore';
import {loaderOf, watchResource} from '../../src/stores/resource';
import {createApp} from '../../src/stores/scope';
import {useToasts} from '../../src/stores/toastStore';
import {createDevice} from './device';
import {stopAfterTest} from './running';
import {issueSession} from './session';
import {pause, startStandIn} from './virtualTime';

export {stopAfterTest};

/** Repeats a check until it passes. */
export async function eventually(check, patienceMs = 30_000) {
  for (let waited = 0; ; waited += 20) {
    try {
      return await check();
    } catch (error) {
      if (waited > patienceMs) {
        throw error;
      }
      await pause(20);
    }
  }
}

/** Runs the app's stores, without screens, on a device. */
export async function launch(github, device = createDevice(github)) {
  const app = stopAfterTest(createApp(device));
  const session = () => useSession.of(app).getState();
  await session().restore();

  const phone = {
    github,
    device,
    app,
    session,
    get account() {
      return session().account;
    },
    records: () => useRecords.of(phone.account).getState(),
    toasts: () =>
      useToasts
        .of(app)
        .getState()
        .toasts.map(({message}) => message),
    loader: (resource, key) => loaderOf(phone.account, resource, key),

    signIn: approval => session().signIn(issueSession(github, approval)),

    /** Watches a resource as a screen would, and gives its state once it has loaded. */
    open(resource, key) {
      watchResource(phone.account, resource, key);
      return phone.loader(resource, key).load('open');
    },

    openProject: project => phone.open(projectSync, github.project(project).id),
    refreshProject: (project, reason = 'pull') =>
      phone.loader(projectSync, github.project(project).id).load(reason),
    entries: project =>
      entriesOf(phone.records(), [github.project(project).id]),
    entry: (project, title) =>
      phone.entries(project).find(({content}) => content?.title === title),
    field: (project, name) =>
      phone
        .records()
        .projects.get(github.project(project).id)
        .fields.find(field => field.name === name),

    /** Quits once the cache is written, and starts again. `app.stop()` is a kill. */
    async relaunch({online = true} = {}) {
      await phone.account?.cache.flushed();
      app.stop();
      device.connectivity.set(online);
      return launch(github, device);
    },
  };
  return phone;
}

/** A fresh stand-in, and a phone signed in to it. Both stop after the test. */
export async function signedIn({login, scopes, ...githubOptions} = {}) {
  const phone = await launch(await startStandIn(githubOptions));
  await phone.signIn({login, scopes});
  return phone;
}
