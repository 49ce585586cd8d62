import {DrizzleQueryError} from 'drizzle-orm';
import pino, {type DestinationStream, type Logger} from 'pino';
import {Failure} from '../src/domain/failure';

/** Errors carry requests, connections and query values, so only these facts are logged. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return describeError(error.cause);
  }
  if (error instanceof Failure) {
    return {type: error.kind, message: error.message};
  }
  return error instanceof Error
    ? {type: error.name, message: error.message, stack: error.stack}
    : {message: String(Object(error).message ?? error)};
}

export const createLog = (level: string, output?: DestinationStream): Logger =>
  pino({level, serializers: {error: describeError}, errorKey: 'error'}, output);
