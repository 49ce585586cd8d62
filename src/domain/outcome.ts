import {Failure, toFailure} from './failure';

/** How a user's action ended. Actions resolve to this and never throw. */
export type Outcome<Value = void> =
  {ok: true; value: Value} | {ok: false; failure: Failure};

export const DONE: Outcome = {ok: true, value: undefined};

export async function outcomeOf<Value>(
  work: Promise<Value>,
): Promise<Outcome<Value>> {
  try {
    return {ok: true, value: await work};
  } catch (error) {
    return {ok: false, failure: toFailure(error)};
  }
}

/** For a step inside another action: its value, or its failure thrown. */
export function valueOrThrow<Value>(outcome: Outcome<Value>): Value {
  if (!outcome.ok) {
    throw outcome.failure;
  }
  return outcome.value;
}
