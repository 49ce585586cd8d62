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
    console.error(toFailure(error).message);
    process.exit(1);
  }
}
