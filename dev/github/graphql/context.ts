import type {ErrorFault} from '../request';
import type {Token} from '../oauth/tokens';
import type {User} from '../world/model';
import type {World} from '../world/world';

export interface Caller {
  world: World;
  token: Token;
  viewer: User;
}

export interface Call extends Caller {
  rateLimit: object;
  fault?: ErrorFault;
  /** The project items in the reply, and whether their field values were read. */
  itemsRead: Map<unknown, boolean>;
  /** The database ids of organizations that the reply leaves out for lack of single sign-on. */
  omittedOrganizations: Set<number>;
}

/**
 * Resolvers for one type. A connection's resolver gives the whole list, and a
 * time's gives milliseconds; paging, access and formats are applied after it.
 */
export type Resolvers<Source> = Record<
  string,
  (source: Source, args: never, call: Call) => unknown
>;

/** Mutations by name. Each takes its `input` and gives its payload. */
export type Mutations = Record<string, (input: never, call: Call) => object>;
