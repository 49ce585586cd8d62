import {createHash} from 'node:crypto';
import {required} from '../world/find';
import {MINUTE} from '../world/time';
import type {World} from '../world/world';
import type {Consent, Refusal} from './devices';
import {appWithId, randomHex, splitScopes} from './tokens';

export type Parameters = Record<string, string | undefined>;

interface Authorization {
  asked: Parameters;
  consent: Consent;
  expiresAt: number;
}

const LOOPBACK = /^http:\/\/(127\.0\.0\.1|localhost|\[::1\])(:\d+)?\//;

/** Why GitHub would not show its consent page for this request, if so. */
export function flawIn(asked: Parameters) {
  if (!appWithId(asked.client_id)) {
    return 'No application has this client_id.';
  }
  const target = asked.redirect_uri ?? '';
  if (
    !URL.canParse(target) ||
    !(LOOPBACK.test(target) || new URL(target).hostname.endsWith('.test'))
  ) {
    return 'The redirect_uri is not associated with this application.';
  }
  if (
    (asked.code_challenge || asked.code_challenge_method) &&
    (asked.code_challenge_method !== 'S256' ||
      asked.code_challenge?.length !== 43)
  ) {
    return 'PKCE needs a code_challenge of 43 characters and the method S256.';
  }
  return undefined;
}

/** OAuth's authorization-code flow, with PKCE. */
export class WebFlow {
  private readonly codes = new Map<string, Authorization>();
  private readonly world: World;

  constructor(world: World) {
    this.world = world;
  }

  /** Answers the consent page, and gives the address that the browser goes to next. */
  answer(authorizeUrl: string, consent: Consent | 'denied' = {}) {
    const asked: Parameters = Object.fromEntries(
      new URL(authorizeUrl).searchParams,
    );
    const flaw = flawIn(asked);
    if (flaw) {
      throw new Error(flaw);
    }
    const callback = new URL(required(asked.redirect_uri, 'redirect_uri'));
    if (consent === 'denied') {
      callback.searchParams.set('error', 'access_denied');
      callback.searchParams.set(
        'error_description',
        'The user has denied your application access.',
      );
    } else {
      const code = randomHex(20);
      this.codes.set(code, {
        asked,
        consent: {
          login: consent.login,
          scopes: consent.scopes ?? splitScopes(asked.scope),
        },
        expiresAt: this.world.now() + 10 * MINUTE,
      });
      callback.searchParams.set('code', code);
    }
    if (asked.state) {
      callback.searchParams.set('state', asked.state);
    }
    return callback.href;
  }

  exchange({
    code = '',
    client_id,
    redirect_uri,
    code_verifier = '',
  }: Parameters): Consent | Refusal {
    const found = this.codes.get(code);
    this.codes.delete(code);
    if (
      !found ||
      found.expiresAt <= this.world.now() ||
      found.asked.client_id !== client_id
    ) {
      return {error: 'bad_verification_code'};
    }
    const {asked, consent} = found;
    if (redirect_uri && redirect_uri !== asked.redirect_uri) {
      return {error: 'redirect_uri_mismatch'};
    }
    const challenge = createHash('sha256')
      .update(code_verifier)
      .digest('base64url');
    return asked.code_challenge && asked.code_challenge !== challenge
      ? {error: 'invalid_grant'}
      : consent;
  }
}
