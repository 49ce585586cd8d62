import type {GitHubClient} from '../../src/api/github/transport/client';
import type {Context} from '../context';

/** One worker's go at one user's projects. */
export interface Turn {
  context: Context;
  userId: number;
  github: GitHubClient;
  /** Connected and entitled without a break since then. */
  since: number;
  /** Each of our requests costs one point. Call this before sending it. */
  spendPoint(): void;
}
