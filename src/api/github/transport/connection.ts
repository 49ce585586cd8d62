import {Failure} from '../../../domain/failure';
import {
  sendAuthorized,
  type Credentials,
  type HttpReply,
  type HttpRequest,
} from '../../http';
import type {Answer} from './answer';
import {
  clockErrorOf,
  graphqlFailure,
  httpFailure,
  omissionIn,
  type GitHubError,
} from './failures';
import type {GitHubHost} from './host';
import type {Operation} from './operation';
import {createOptionalFieldGuard, type Reply} from './optionalFieldGuard';

export interface ConnectionParts {
  host: GitHubHost;
  credentials: Credentials;
  /** GitHub refused the token, and renewing didn't help. */
  onUnauthorized?(): void;
}

/** Sends single requests at once, and turns GitHub's errors into failures. */
export function createConnection(
  parts: ConnectionParts,
  onGraphqlReply: (reply: HttpReply) => void,
) {
  const guardOptionalFields = createOptionalFieldGuard();
  let clockError = 0;

  async function request(outgoing: HttpRequest): Promise<HttpReply> {
    const reply = await sendAuthorized(parts.credentials, outgoing);
    clockError = clockErrorOf(reply);
    if (outgoing.url === parts.host.graphqlUrl) {
      onGraphqlReply(reply);
    }
    if (reply.status < 300) {
      return reply;
    }
    const failure = httpFailure(reply);
    if (failure.kind === 'unauthorized') {
      parts.onUnauthorized?.();
    }
    throw failure;
  }

  async function post<Data>(
    query: string,
    variables: unknown,
    signal?: AbortSignal,
  ): Promise<Reply<Data>> {
    const operationName = /(?:query|mutation) (\w+)/.exec(query)?.[1];
    const reply = await request({
      method: 'POST',
      url: parts.host.graphqlUrl,
      body: {query, operationName, variables},
      signal,
    });
    const {data, errors} = (reply.body ?? {}) as {
      data?: Data | null;
      errors?: GitHubError[] | null;
    };
    const failures = (errors ?? []).map(error =>
      graphqlFailure(error, reply, data),
    );
    return {data, failures, omission: omissionIn(reply)};
  }

  async function execute<Data, Variables>(
    operation: Operation<Data, Variables>,
    variables: Variables,
    signal?: AbortSignal,
  ): Promise<Answer<Data>> {
    const {data, failures, omission} = await guardOptionalFields(
      operation.toString(),
      text => post<Data>(text, variables, signal),
    );
    if (!data) {
      throw failures[0] ?? new Failure('server');
    }
    return {data, failures, omission};
  }

  const requestRest = (path: string, outgoing: Omit<HttpRequest, 'url'>) =>
    request({
      url: parts.host.restUrl + path,
      headers: {Accept: 'application/vnd.github+json'},
      ...outgoing,
    });

  return {
    execute,
    requestRest,
    /** Turns a time by this device's clock into one comparable with GitHub's stamps. */
    toGitHubTime: (time: number) => time - clockError,
  };
}
