import {listenOnLoopback} from '../loopback';
import {createControls} from './controls';
import {createHost} from './host';
import {createApp} from './http/app';
import {APPS} from './oauth/tokens';
import {addSampleWorkspace} from './sample';
import {DEFAULT_SETTINGS, type Settings} from './settings';
import {startWorkflows} from './world/workflows';

export type {LoggedRequest} from './request';
export {APPS} from './oauth/tokens';
export {ALL_WORKFLOWS, DEFAULT_WORKFLOWS} from './world/workflows';

export interface GitHubOptions extends Partial<Settings> {
  /** Any free port by default. */
  port?: number;
  /** Without the sample workspace, only the viewer exists. */
  sample?: boolean;
  /** Adds the sample's project of 5,000 items. */
  largeProject?: boolean;
  /** Adds past sprints, a fuller current one and untriaged issues to Orbit 2.0. */
  history?: boolean;
}

/** A stand-in without a socket: requests for `origin` are handed to its `fetch`. */
export function createGitHub(
  origin: string,
  {
    sample = true,
    largeProject = false,
    history = false,
    ...settings
  }: Omit<GitHubOptions, 'port'> = {},
) {
  const host = createHost({...DEFAULT_SETTINGS, ...settings});
  const {world} = host;
  world.origin = origin;
  if (sample) {
    world.lag.bypass(() => addSampleWorkspace(world, {largeProject, history}));
  }
  startWorkflows(world);

  return {
    url: origin,
    clientId: APPS.phone.clientId,
    clientSecret: APPS.phone.clientSecret,
    automationApp: APPS.automation,
    ...createControls(host),
    fetch: createApp(host).fetch,
    stop: () => world.clock.cancelTasks(),
  };
}

/** Starts a stand-in for GitHub on loopback: see docs/stand-in.md. */
export async function startGitHub({port = 0, ...options}: GitHubOptions = {}) {
  const listener = await listenOnLoopback(port);
  const github = createGitHub(listener.url, options);
  listener.serve(github.fetch);

  return {
    ...github,
    async stop() {
      github.stop();
      await listener.stop();
    },
  };
}

export type GitHub = Awaited<ReturnType<typeof startGitHub>>;
