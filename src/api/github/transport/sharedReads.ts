import {Failure, toFailure} from '../../../domain/failure';
import {chunksOf} from '../../../domain/lists';
import {sleep, throwIfCancelled} from '../../sleep';
import type {Answer} from './answer';
import type {Query} from './operation';
import {isWorthSplitting} from './paging';
import {PRIORITIES, type ReadOptions} from './readQueue';

type Nodes = Answer<{nodes: unknown[]}>;
type Send = (ids: string[], options: ReadOptions) => Promise<Nodes>;

interface Ask extends ReadOptions {
  ids: string[];
  resolve(answer: Nodes): void;
  reject(error: unknown): void;
}

/** One asker's part of an answer, as if it had been asked for alone. */
function sliceOf(answer: Nodes, from: number, count: number): Nodes {
  return {
    ...answer,
    data: {nodes: answer.data.nodes.slice(from, from + count)},
    failures: answer.failures.flatMap(failure => {
      const {kind, message, facts} = failure;
      const [root = '', index, ...rest] = facts.path ?? [];
      if (typeof index !== 'number') {
        return failure;
      }
      const path = [root, index - from, ...rest];
      return index >= from && index < from + count
        ? new Failure(kind, message, {...facts, path})
        : [];
    }),
  };
}

/** As urgent as the most urgent, and cancelled once all are. */
function jointOptions(asks: Ask[]): ReadOptions {
  const life = new AbortController();
  const endIfUnwanted = () =>
    asks.every(({signal}) => signal?.aborted) && life.abort();
  asks.forEach(({signal}) => signal?.addEventListener('abort', endIfUnwanted));
  endIfUnwanted();
  return {
    signal: life.signal,
    isLight: asks.every(({isLight}) => isLight),
    priority: () =>
      PRIORITIES.find(level => asks.some(ask => ask.priority?.() === level)) ??
      'interactive',
  };
}

/** A failure may have been a passing one, so halves are tried before each asks alone. */
async function sendTogether(
  asks: Ask[],
  send: Send,
  retrySize = Math.ceil(asks.length / 2),
): Promise<void> {
  try {
    const answer = await send(
      asks.flatMap(({ids}) => ids),
      jointOptions(asks),
    );
    let from = 0;
    for (const {ids, resolve} of asks) {
      resolve(sliceOf(answer, from, ids.length));
      from += ids.length;
    }
  } catch (error) {
    const failure = toFailure(error);
    if (asks.length > 1 && isWorthSplitting(failure)) {
      const parts = chunksOf(asks, retrySize);
      await Promise.all(parts.map(part => sendTogether(part, send, 1)));
    } else {
      asks.forEach(({reject}) => reject(failure));
    }
  }
}

function intoRequests(asks: Ask[], mostIds: number): Ask[][] {
  const requests: Ask[][] = [];
  let room = -Infinity;
  for (const ask of asks) {
    if (ask.ids.length > room) {
      requests.push([]);
      room = mostIds;
    }
    requests.at(-1)?.push(ask);
    room -= ask.ids.length;
  }
  return requests;
}

/**
 * Joins reads of `nodes(ids:)` that differ only in their ids, since every
 * request costs a point. They gather for `gatherMs` or, without it, while an
 * earlier one is under way.
 */
export function withSharing(query: Query): Query {
  const waitingByKey = new Map<string, Ask[]>();

  async function drain(key: string, first: Ask, send: Send) {
    const {shareUpTo = 1, gatherMs} = first;
    const asks = [first];
    waitingByKey.set(key, asks);
    // A microtask is enough for loads that run in step. A timer would wait for the next render.
    await (gatherMs ? sleep(gatherMs) : Promise.resolve());
    const sendWaiting = () =>
      intoRequests(asks.splice(0), shareUpTo).map(it => sendTogether(it, send));
    while (!gatherMs && asks.length > 0) {
      await Promise.all(sendWaiting());
    }
    waitingByKey.delete(key);
    sendWaiting();
  }

  function join(
    text: string,
    variables: {ids: string[]},
    options: ReadOptions,
  ) {
    const key =
      text + JSON.stringify([{...variables, ids: []}, options.gatherMs]);
    const send: Send = (ids, joint) => query(text, {...variables, ids}, joint);
    return new Promise<Nodes>((resolve, reject) => {
      throwIfCancelled(options.signal);
      const ask = {...options, ids: variables.ids, resolve, reject};
      const waiting = waitingByKey.get(key);
      if (waiting) {
        waiting.push(ask);
      } else {
        drain(key, ask, send);
      }
    });
  }

  // Only reads of this shape ask to be shared.
  return join as Query;
}
