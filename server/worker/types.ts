import type {GitHubClient} from '../../src/api/github/transport/client';
import type {Context} from '../context';

/** One run of the work that is due for one user. */
export interface Turn {
  context: Context;
  userId: number;
  github: GitHubClient;
  /** Connected and entitled without a break since then. */
  since: number;
  /** Each of our requests costs one point. Call this before sending it. */
  spendPoint(): void;
  /** GitHub asks for a pause between writes. What else is due goes to the next turn. */
  pauseAfterWrite(): void;
}
