import {config} from 'dotenv';
import {toFailure} from '../src/domain/failure';
import {readSettings, type Settings} from './settings';

/** Runs an entry point with checked settings. A failure prints its reason and exits with 1. */
export async function runCommand(
  command: (settings: Settings) => Promise<void>,
): Promise<void> {
  config({quiet: true});
  try {
    await command(readSettings(process.env));
  } catch (error) {
    // A host name with several addresses fails with one error for each.
    const cause = error instanceof AggregateError ? error.errors[0] : error;
    console.error(toFailure(cause).message);
    process.exit(1);
  }
}
