import type {Credentials} from '../../http';
import {renewGrant, type Grant, type OAuthApp} from './oauth';

/** For a token that can't be renewed. */
export function fixedCredentials(token: string): Credentials {
  const same = async () => token;
  return {accessToken: same, renew: same};
}

/** Renews one grant at a time, and stores each new pair before it is used. */
export function createCredentials(
  app: OAuthApp,
  first: Grant,
  store: (grant: Grant) => Promise<void>,
): Credentials {
  let grant = first;
  let stored = first;
  let renewal: Promise<void> | undefined;

  async function storeGrant(): Promise<void> {
    const current = grant;
    try {
      await store(current);
      stored = current;
    } catch {
      // The old pair is dead, so the new one is used anyway. The next request tries again.
    }
  }

  async function exchange(refreshToken: string): Promise<void> {
    const renewed = await renewGrant(app, refreshToken);
    if (renewed) {
      grant = {...renewed, scopes: grant.scopes};
      await storeGrant();
    }
  }

  return {
    async accessToken() {
      await renewal;
      if (stored !== grant) {
        await storeGrant();
      }
      return grant.accessToken;
    },

    async renew(refused) {
      if (refused === grant.accessToken && grant.refreshToken) {
        renewal ??= exchange(grant.refreshToken).finally(() => {
          renewal = undefined;
        });
      }
      await renewal;
      return grant.accessToken;
    },
  };
}
