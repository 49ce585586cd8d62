import type {HttpBindings} from '@hono/node-server';
import {Faults} from './http/faults';
import {Limits} from './http/limits';
import type {LoggedRequest} from './request';
import {Devices} from './oauth/devices';
import {Tokens, type Token} from './oauth/tokens';
import {WebFlow} from './oauth/webFlow';
import type {Settings} from './settings';
import {World} from './world/world';

/** All the state behind the routes. */
export function createHost(settings: Settings) {
  const world = new World(settings);
  const requests: LoggedRequest[] = [];
  return {
    world,
    requests,
    tokens: new Tokens(world),
    devices: new Devices(world),
    webFlow: new WebFlow(world),
    limits: new Limits(world),
    faults: new Faults(),
  };
}

export type Host = ReturnType<typeof createHost>;

export interface HostEnv {
  Bindings: HttpBindings;
  Variables: {logged: LoggedRequest; token: Token};
}
