import {randomInt} from 'node:crypto';
import {required} from '../world/find';
import {SECOND} from '../world/time';
import type {World} from '../world/world';
import {randomHex, type TokenSeed} from './tokens';

export type Consent = Pick<TokenSeed, 'login' | 'scopes'>;

export interface Refusal {
  error: string;
  interval?: number;
}

interface DeviceCode {
  deviceCode: string;
  userCode: string;
  scopes: string[];
  interval: number;
  expiresAt: number;
  polledAt: number;
  answer?: Consent | 'denied';
}

const LETTERS = 'BCDFGHJKLMNPQRSTVWXZ';

/** Timers may fire a moment early. */
const POLL_TOLERANCE = 50;

const fourLetters = () =>
  Array.from({length: 4}, () => LETTERS[randomInt(LETTERS.length)]).join('');

const lettersOf = (code: string) => code.toUpperCase().replace(/[^A-Z]/g, '');

/** Sign-ins by device code. Without a user code, an answer goes to the newest. */
export class Devices {
  private codes: DeviceCode[] = [];
  private readonly world: World;

  constructor(world: World) {
    this.world = world;
  }

  open(scopes: string[]) {
    const {deviceInterval, deviceCodeLifetime} = this.world.settings;
    const code: DeviceCode = {
      deviceCode: randomHex(40),
      userCode: `${fourLetters()}-${fourLetters()}`,
      scopes,
      interval: deviceInterval,
      expiresAt: this.world.now() + deviceCodeLifetime * SECOND,
      polledAt: -Infinity,
    };
    this.codes.push(code);
    return code;
  }

  waiting(userCode?: string) {
    return this.codes.findLast(
      code =>
        !code.answer &&
        code.expiresAt > this.world.now() &&
        (userCode === undefined ||
          lettersOf(code.userCode) === lettersOf(userCode)),
    );
  }

  approve(userCode?: string, consent: Consent = {}) {
    const code = this.mustBeWaiting(userCode);
    code.answer = {login: consent.login, scopes: consent.scopes ?? code.scopes};
  }

  deny(userCode?: string) {
    this.mustBeWaiting(userCode).answer = 'denied';
  }

  expire(userCode?: string) {
    this.mustBeWaiting(userCode).expiresAt = this.world.now();
  }

  poll(deviceCode?: string): Consent | Refusal {
    const now = this.world.now();
    const code = this.codes.find(known => known.deviceCode === deviceCode);
    if (!code) {
      return {error: 'incorrect_device_code'};
    }
    if (code.expiresAt <= now) {
      return {error: 'expired_token'};
    }
    const isEarly =
      now + POLL_TOLERANCE < code.polledAt + code.interval * SECOND;
    code.polledAt = now;
    if (isEarly) {
      code.interval += 5;
      return {error: 'slow_down', interval: code.interval};
    }
    if (!code.answer) {
      return {error: 'authorization_pending'};
    }
    if (code.answer === 'denied') {
      return {error: 'access_denied'};
    }
    this.codes = this.codes.filter(other => other !== code);
    return code.answer;
  }

  private mustBeWaiting(userCode?: string) {
    return required(this.waiting(userCode), 'such device code waiting');
  }
}
