import {isAccessBlocked, type Failure} from '../../../domain/failure';
import type {GitHubClient} from './client';
import type {ReadOptions} from './readQueue';

/** All that a read needs. The client itself is one. */
export type Reader = Pick<GitHubClient, 'host' | 'query' | 'rest'>;

/** A reader whose requests share a signal and a priority, and report holes in their data. */
export function readerWith(
  github: Reader,
  shared: ReadOptions,
  onPartial?: (cause: Failure) => void,
): Reader {
  return {
    host: github.host,
    rest: (path, params, options) =>
      github.rest(path, params, {...shared, ...options}),
    async query(operation, variables, options) {
      const answer = await github.query(operation, variables, {
        ...shared,
        ...options,
      });
      // A deleted node doesn't make the answer partial.
      const cause =
        answer.failures.find(isAccessBlocked) ??
        answer.omission ??
        answer.failures.find(({kind}) => kind !== 'notFound');
      if (cause) {
        onPartial?.(cause);
      }
      return answer;
    },
  };
}
