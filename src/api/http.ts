import axios from 'axios';
import {Failure, type FailureFacts} from '../domain/failure';

const TIMEOUT_MS = 15_000;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  params?: Record<string, string | number>;
  body?: unknown;
  signal?: AbortSignal;
  source?: FailureFacts['source'];
}

export interface HttpReply {
  status: number;
  body: unknown;
  header(name: Lowercase<string>): string | undefined;
}

/** Resolves for any status. Rejects with a Failure when no answer came. */
export async function send({
  body,
  headers,
  source,
  ...request
}: HttpRequest): Promise<HttpReply> {
  try {
    const reply = await axios.request<unknown>({
      ...request,
      data: body,
      headers: {Accept: 'application/json', ...headers},
      timeout: TIMEOUT_MS,
      transitional: {clarifyTimeoutError: true},
      validateStatus: null,
      // React Native sends cookies unless told not to.
      withCredentials: false,
    });
    return {
      status: reply.status,
      body: reply.data,
      header: name => reply.headers[name]?.toString(),
    };
  } catch (error) {
    // The original error is dropped, as it holds the request and its token.
    if (axios.isCancel(error)) {
      throw new Failure('cancelled');
    }
    throw axios.isAxiosError(error) && error.code === 'ETIMEDOUT'
      ? new Failure('timeout', '', {source, isUnanswered: true})
      : new Failure('unreachable', '', {source});
  }
}

export interface Credentials {
  /** The token to use now. Waits while one is being renewed. */
  accessToken(): Promise<string>;
  /** A token in place of a refused one; the same one if there is no other. */
  renew(refused: string): Promise<string>;
}

/** Like `send`, with a token. A 401 comes back only after renewing didn't help. */
export async function sendAuthorized(
  credentials: Credentials,
  request: HttpRequest,
): Promise<HttpReply> {
  let token = await credentials.accessToken();
  let hasRenewed = false;
  for (;;) {
    const reply = await send({
      ...request,
      headers: {...request.headers, Authorization: `Bearer ${token}`},
    });
    if (reply.status !== 401) {
      return reply;
    }
    let next = await credentials.accessToken();
    if (next === token && !hasRenewed) {
      hasRenewed = true;
      next = await credentials.renew(token);
    }
    if (next === token) {
      return reply;
    }
    token = next;
  }
}
