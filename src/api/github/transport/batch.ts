import {Failure} from '../../../domain/failure';
import {sleep} from '../../sleep';
import {isTopLevel} from './answer';
import type {GitHubClient, Operation} from './client';

/** A mutation whose only variable is `$input`, and which uses no fragments. */
export interface Write {
  text: string;
  input: unknown;
}

export const writeOf = <Input>(
  operation: Operation<unknown, {input: Input}>,
  input: NoInfer<Input>,
): Write => ({text: operation.toString(), input});

/** GitHub runs out of resources on larger batches. */
export const WRITES_A_REQUEST = 5;

const WRITE_PAUSE_MS = 1_000;

/** GitHub asks for this between requests that write. It ends early when cancelled. */
export const pauseBetweenWrites = (signal?: AbortSignal): Promise<void> =>
  sleep(WRITE_PAUSE_MS, signal).catch(() => {});

const MUTATION = /\(\$input: (\w+!)\) \{([^]*)\}/;

function combine(writes: Write[]) {
  const parts = writes.map(({text, input}, index) => {
    const [, type, field = ''] = MUTATION.exec(text) ?? [];
    const alias = `write${index}`;
    return {
      alias,
      input,
      variable: `$${alias}: ${type}`,
      field: `${alias}: ${field.trim().replace('$input', () => `$${alias}`)}`,
    };
  });
  const variables = parts.map(part => part.variable).join(', ');
  const fields = parts.map(part => part.field).join('\n');
  return {
    text: `mutation Batch(${variables}) {\n${fields}\n}`,
    variables: Object.fromEntries(parts.map(part => [part.alias, part.input])),
    aliases: parts.map(part => part.alias),
  };
}

/**
 * Sends the writes in one request, in which GitHub runs them one after another.
 * Gives each one's refusal, or undefined where it was applied.
 */
export async function writeTogether(
  github: GitHubClient,
  writes: Write[],
): Promise<(Failure | undefined)[]> {
  const [only] = writes;
  if (only && writes.length === 1) {
    const {failures} = await github.write(only.text, {input: only.input});
    return [failures.find(isTopLevel)];
  }
  const {text, variables, aliases} = combine(writes);
  const {data, failures} = await github.write<Record<string, unknown>, unknown>(
    text,
    variables,
  );
  const refusals = failures.filter(isTopLevel);
  return aliases.map(
    alias =>
      refusals.find(({facts}) => facts.path?.[0] === alias) ??
      (data[alias] ? undefined : (refusals[0] ?? new Failure('server'))),
  );
}
