import pLimit from 'p-limit';
import {monotonicNow} from '../../../domain/clock';
import {Failure, isInconclusive, toFailure} from '../../../domain/failure';
import type {HttpReply, HttpRequest} from '../../http';
import {isTopLevel, type Answer} from './answer';
import {createConnection, type ConnectionParts} from './connection';
import {createLimits} from './limits';
import type {Operation, Query} from './operation';
import {MAX_WORK_MS} from './processingMeter';
import {createReadQueue, type ReadOptions} from './readQueue';
import {withSharing} from './sharedReads';

export type {Operation};

export type GitHubClient = ReturnType<typeof createGitHubClient>;

interface ClientParts extends ConnectionParts {
  /** Cancels every request that has no signal of its own. */
  signal?: AbortSignal;
}

const THROTTLED_TRIES = 3;

/** A throttled request was not run, so even a write can be sent again. */
async function againIfThrottled<Result>(
  send: () => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries += 1) {
    try {
      return await send();
    } catch (error) {
      if (toFailure(error).kind !== 'throttled' || tries === THROTTLED_TRIES) {
        throw error;
      }
    }
  }
}

/** Queues reads, sends writes in order, and keeps both within GitHub's limits. */
export function createGitHubClient(parts: ClientParts) {
  const limits = createLimits();
  const reads = createReadQueue();
  const {execute, requestRest, toGitHubTime} = createConnection(
    parts,
    limits.noteBudget,
  );
  const inTurn = pLimit(1);
  // The run or session before this one may have ended in the middle of a write.
  let unansweredAt = monotonicNow();

  /** Records what a refusal says about the limits. */
  function recordRateLimit(failure: Failure): Failure {
    if (failure.kind === 'rateLimited') {
      return limits.noteExhausted(failure);
    }
    if (failure.kind !== 'throttled') {
      return failure;
    }
    const throttled = limits.noteThrottled(failure);
    reads.narrowToOneLane(limits.pauseLeft());
    return throttled;
  }

  async function withRateLimit<Result>(
    attempt: (signal?: AbortSignal) => Promise<Result>,
    signal = parts.signal,
  ): Promise<Result> {
    await limits.waitOutPause(signal);
    try {
      const result = await attempt(signal);
      limits.noteSuccess();
      return result;
    } catch (error) {
      throw recordRateLimit(toFailure(error));
    }
  }

  /** Each retry joins the queue again, so reads that were throttled together come back one by one. */
  const read = <Result>(
    attempt: (signal?: AbortSignal) => Promise<Result>,
    {signal = parts.signal, ...options}: ReadOptions = {},
  ) =>
    againIfThrottled(() =>
      reads.run(() => withRateLimit(attempt, signal), {...options, signal}),
    );

  const queryAlone: Query = (operation, variables, options) =>
    read(async signal => {
      const answer = await execute(operation, variables, signal);
      const isEmpty = Object.values(answer.data).every(part => part === null);
      const fatal =
        answer.failures.find(({kind}) =>
          ['tooHeavy', 'throttled', 'rateLimited'].includes(kind),
        ) ?? (isEmpty ? (answer.omission ?? answer.failures[0]) : undefined);
      if (fatal) {
        throw fatal;
      }
      return answer;
    }, options);
  const queryShared = withSharing(queryAlone);

  const sendWrite = <Result>(
    attempt: (signal?: AbortSignal) => Promise<Result>,
  ): Promise<Result> =>
    againIfThrottled(() =>
      withRateLimit(async signal => {
        const sentAt = monotonicNow();
        try {
          return await attempt(signal);
        } catch (error) {
          if (isInconclusive(toFailure(error))) {
            unansweredAt = sentAt;
          }
          throw error;
        }
      }),
    );

  /** Writes go out one at a time, in the order in which they were made. */
  const write = <Data, Variables>(
    operation: Operation<Data, Variables>,
    variables: NoInfer<Variables>,
  ): Promise<Answer<Data>> =>
    inTurn(async () => {
      const {data, failures} = await sendWrite(signal =>
        execute(operation, variables, signal),
      );
      return {data, failures: failures.map(recordRateLimit)};
    });

  return {
    host: parts.host,
    isBudgetLow: limits.isBudgetLow,
    pointsLeft: limits.pointsLeft,
    processing: reads.processing,
    toGitHubTime,
    write,

    /** Until then, in monotonic time, a write that got no answer may still take effect. */
    inDoubtUntil: () => unansweredAt + MAX_WORK_MS,

    /** Resolves with partial data. Rejects when there is none, or a limit cut it short. */
    query<Data extends object, Variables>(
      operation: Operation<Data, Variables>,
      variables: NoInfer<Variables>,
      {signal = parts.signal, ...options}: ReadOptions = {},
    ): Promise<Answer<Data>> {
      const send = options.shareUpTo ? queryShared : queryAlone;
      return send(operation, variables, {...options, signal});
    },

    /** One mutation. Rejects when GitHub refuses it. */
    async mutate<Data, Variables>(
      operation: Operation<Data, Variables>,
      variables: NoInfer<Variables>,
    ): Promise<Data> {
      const {data, failures} = await write(operation, variables);
      const refusal = failures.find(isTopLevel);
      if (refusal) {
        throw refusal;
      }
      return data;
    },

    /** A GET on the REST API. The caller encodes the path's segments. */
    rest: (
      path: string,
      params?: HttpRequest['params'],
      options?: ReadOptions,
    ): Promise<HttpReply> =>
      read(
        signal => requestRest(path, {method: 'GET', params, signal}),
        options,
      ),

    /** A write on the REST API, in turn with the mutations. */
    restWrite: (method: 'POST' | 'DELETE', path: string, body: object = {}) =>
      inTurn(() =>
        sendWrite(signal => requestRest(path, {method, body, signal})),
      ),
  };
}
