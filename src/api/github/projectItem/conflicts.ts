import {toFailure} from '../../../domain/failure';
import {pauseBetweenWrites} from '../transport/batch';

const TRIES = 3;

/** A write to a project's order can collide with another, and then has no effect. */
export async function retryOnConflict<Result>(
  send: () => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries += 1) {
    try {
      return await send();
    } catch (error) {
      const isConflict = /temporary conflict/i.test(toFailure(error).message);
      if (!isConflict || tries === TRIES) {
        throw error;
      }
      await pauseBetweenWrites();
    }
  }
}
