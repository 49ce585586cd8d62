import {hostLabel} from '../address';
import type {Person} from '../content';

/** A person on a host. */
export interface Identity {
  viewer: Person;
  webUrl: string;
}

export const accountLabel = ({viewer, webUrl}: Identity): string =>
  `${viewer.login} on ${hostLabel(webUrl)}`;
