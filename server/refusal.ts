import type {RefusalCode} from '../src/api/automation/contract';

/** An error whose message is sent to the caller. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}
