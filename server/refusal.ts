import type {RefusalCode} from '../src/api/automation/contract';

/** A no that the caller gets to read. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}
