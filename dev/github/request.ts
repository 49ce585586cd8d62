import type {TokenHolder} from './world/model';

export interface ErrorFault {
  /** `FORBIDDEN`, `RATE_LIMITED` and so on. */
  type: string;
  message?: string;
  extensions?: Record<string, unknown>;
  /** Fails only this place in the reply, such as `search.nodes.1` or an alias. */
  at?: string;
}

export type Fault =
  | 'drop'
  | 'badGateway'
  | 'proxyRefusal'
  | 'internal'
  | 'secondaryLimit'
  | {retryAfter: number}
  | {status: number; body?: object | string; headers?: Record<string, string>}
  | ErrorFault;

export interface LoggedRequest {
  /** The GraphQL operation's name, or else the path. */
  operation: string;
  kind: 'query' | 'mutation' | 'http';
  /** The operation's top fields by name, once for each alias. */
  fields: string[];
  query: string;
  /** GraphQL variables, or else the parameters in the address and the body. */
  variables: Record<string, unknown>;
  method: string;
  path: string;
  url: string;
  headers: Record<string, string>;
  body: string;
  login?: string;
  app?: TokenHolder;
  points: number;
  /** Of a GraphQL reply, uncompressed. */
  replyBytes?: number;
  /** Milliseconds that the pace gives it. */
  processing: number;
  /** Requests under way when it arrived, itself included. */
  inFlight: number;
  startedAt: number;
  endedAt?: number;
  /** Zero if the connection was dropped. */
  status?: number;
  fault?: Fault;
}

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
