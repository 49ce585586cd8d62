import {Kind, parse, print, visit} from 'graphql/language';
import pLimit from 'p-limit';
import {monotonicNow} from '../../../domain/clock';
import {Failure} from '../../../domain/failure';
import {sleep} from '../../sleep';
import {isTopLevel, required} from './answer';
import type {GitHubClient} from './client';

/** GitHub runs out of resources on larger batches. */
export const WRITES_A_REQUEST = 5;

export const WRITE_PAUSE_MS = 1_000;

/** GitHub asks for this between requests that write. It ends early when cancelled. */
export const pauseBetweenWrites = (signal?: AbortSignal): Promise<void> =>
  sleep(WRITE_PAUSE_MS, signal).catch(() => {});

/** A mutation with one top-level field, waiting for its answer. */
interface Write {
  text: string;
  variables: unknown;
  resolve(data: unknown): void;
  reject(error: unknown): void;
}

/** A write's parts, renamed so that they can share a document with others'. */
function partsOf(write: Write, index: number) {
  const alias = `write${index}`;
  const renamed = (name: string) => `${name}${index}`;
  const {definitions} = visit(parse(write.text), {
    Variable: {
      leave: node => ({
        ...node,
        name: {...node.name, value: renamed(node.name.value)},
      }),
    },
  });
  const {selectionSet, variableDefinitions = []} = required(
    definitions.find(node => node.kind === Kind.OPERATION_DEFINITION),
  );
  const field = required(
    selectionSet.selections.find(node => node.kind === Kind.FIELD),
  );
  return {
    ...write,
    alias,
    answerKey: (field.alias ?? field.name).value,
    field: print({...field, alias: {kind: Kind.NAME, value: alias}}),
    declarations: variableDefinitions.map(print),
    fragments: definitions
      .filter(node => node.kind === Kind.FRAGMENT_DEFINITION)
      .map(print),
    values: Object.entries(write.variables ?? {}).map(([name, value]) => [
      renamed(name),
      value,
    ]),
  };
}

/** One request, in which GitHub runs the writes one after another. */
async function sendTogether(github: GitHubClient, writes: Write[]) {
  const [only] = writes;
  if (only && writes.length === 1) {
    only.resolve(await github.mutate(only.text, only.variables));
    return;
  }
  const parts = writes.map(partsOf);
  const text = [
    `mutation Batch(${parts.flatMap(part => part.declarations).join(', ')}) {`,
    ...parts.map(part => part.field),
    '}',
    ...new Set(parts.flatMap(part => part.fragments)),
  ].join('\n');
  const {data, failures} = await github.write<Record<string, unknown>, unknown>(
    text,
    Object.fromEntries(parts.flatMap(part => part.values)),
  );
  const refusals = failures.filter(isTopLevel);
  for (const {alias, answerKey, resolve, reject} of parts) {
    const own = refusals.find(({facts}) => facts.path?.[0] === alias);
    if (data[alias] && !own) {
      resolve({[answerKey]: data[alias]});
    } else {
      const general = refusals.find(({facts}) => !facts.path?.length);
      reject(own ?? general ?? new Failure('server'));
    }
  }
}

/** A client whose mutations share requests if they are made together, with GitHub's pause between. */
export function batching(github: GitHubClient): GitHubClient {
  const inTurn = pLimit(1);
  const waiting: Write[] = [];
  let pausedUntil = 0;

  async function sendWaiting() {
    if (waiting.length === 0) {
      return;
    }
    await sleep(Math.max(0, pausedUntil - monotonicNow()));
    const writes = waiting.splice(0, WRITES_A_REQUEST);
    await sendTogether(github, writes).catch(error =>
      writes.forEach(({reject}) => reject(error)),
    );
    pausedUntil = monotonicNow() + WRITE_PAUSE_MS;
  }

  return {
    ...github,
    mutate: (operation, variables) =>
      new Promise((resolve, reject) => {
        waiting.push({text: operation.toString(), variables, resolve, reject});
        inTurn(sendWaiting);
      }),
  };
}
