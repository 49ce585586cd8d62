import {randomBytes} from 'node:crypto';
import * as find from '../world/find';
import type {AppName, TokenHolder, User} from '../world/model';
import {SECOND} from '../world/time';
import type {World} from '../world/world';

export interface OAuthApp {
  name: AppName;
  title: string;
  clientId: string;
  clientSecret: string;
}

export const APPS: Record<AppName, OAuthApp> = {
  phone: {
    name: 'phone',
    title: 'Laneway',
    clientId: 'Ov23liStandInPhone00',
    clientSecret: 'stand-in-phone-secret',
  },
  automation: {
    name: 'automation',
    title: 'Laneway Automation',
    clientId: 'Ov23liStandInService',
    clientSecret: 'stand-in-automation-secret',
  },
};

export const appWithId = (id?: string) =>
  Object.values(APPS).find(({clientId}) => clientId === id);

export const REFRESH_LIFETIME = 15_897_600;

const USUAL_SCOPES = {
  phone: ['repo', 'project', 'read:org'],
  automation: ['repo', 'project'],
  personal: ['repo', 'project', 'read:org'],
};

const IMPLIED_SCOPES: Record<string, string[]> = {
  repo: ['public_repo'],
  project: ['read:project'],
  'write:org': ['read:org'],
  'admin:org': ['write:org', 'read:org'],
};

const implies = (scopes: string[], scope: string) =>
  scopes.some(held => IMPLIED_SCOPES[held]?.includes(scope));

export const hasScope = ({scopes}: Token, scope: string) =>
  scopes.includes(scope) || implies(scopes, scope);

export const splitScopes = (text = '') => text.split(/[\s,]+/).filter(Boolean);

export const randomHex = (length: number) =>
  randomBytes(length / 2).toString('hex');

export interface TokenSeed {
  login?: string;
  scopes?: string[];
  app?: TokenHolder;
  /** Seconds; null never expires. */
  expiresIn?: number | null;
}

export interface Token {
  accessToken: string;
  refreshToken: string | null;
  user: User;
  scopes: string[];
  app: TokenHolder;
  createdAt: number;
  expiresAt: number | null;
}

export type TokenFilter = Pick<TokenSeed, 'login' | 'app'>;

export class Tokens {
  private readonly issued = new Map<string, Token>();
  private readonly world: World;

  constructor(world: World) {
    this.world = world;
  }

  issue({
    login,
    app = 'phone',
    scopes = USUAL_SCOPES[app],
    expiresIn = app === 'personal' ? null : this.world.settings.tokenLifetime,
  }: TokenSeed = {}) {
    const createdAt = this.world.now();
    const isPersonal = app === 'personal';
    const token: Token = {
      accessToken: `${isPersonal ? 'ghp' : 'gho'}_${randomHex(36)}`,
      refreshToken:
        isPersonal || expiresIn === null ? null : `ghr_${randomHex(76)}`,
      user: find.user(this.world, login ?? this.world.viewer),
      scopes: scopes
        .filter(scope => scope !== 'offline_access' && !implies(scopes, scope))
        .sort(),
      app,
      createdAt,
      expiresAt: expiresIn === null ? null : createdAt + expiresIn * SECOND,
    };
    this.issued.set(token.accessToken, token);
    return token;
  }

  /** The token, unless it is unknown, revoked or expired. */
  live(accessToken = '') {
    const token = this.issued.get(accessToken);
    return (token?.expiresAt ?? Infinity) > this.world.now()
      ? token
      : undefined;
  }

  /** Trades a refresh token for a new pair; both old tokens die. */
  renew(app: AppName, refreshToken = '') {
    const old = this.list({app}).find(
      token => token.refreshToken === refreshToken,
    );
    if (!old || old.createdAt + REFRESH_LIFETIME * SECOND < this.world.now()) {
      return undefined;
    }
    this.revoke([old]);
    return this.issue({app, login: old.user.id, scopes: old.scopes});
  }

  list({login, app}: TokenFilter = {}) {
    return [...this.issued.values()].filter(
      token =>
        (!login || token.user.login === login) && (!app || token.app === app),
    );
  }

  revoke(tokens: Token[]) {
    tokens.forEach(({accessToken}) => this.issued.delete(accessToken));
  }

  /** Their refresh tokens still work. */
  expire(tokens: Token[]) {
    tokens.forEach(token =>
      Object.assign(token, {expiresAt: this.world.now()}),
    );
  }
}
