import type {Resolvers} from '../context';
import * as accounts from './accounts';
import * as checks from './checks';
import * as conversations from './conversations';
import * as projects from './projects';
import * as pulls from './pulls';
import * as repositories from './repositories';
import * as root from './root';
import * as issues from './issues';

/** By the name of the schema's type. */
export const resolvers: Record<string, Resolvers<never>> = {
  ...root,
  ...accounts,
  ...repositories,
  ...issues,
  ...pulls,
  ...checks,
  ...conversations,
  ...projects,
};
