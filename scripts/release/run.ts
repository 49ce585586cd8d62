import {execFileSync} from 'node:child_process';

/** Returns what the program printed. If it fails, the error carries its complaints. */
export const run = (
  program: string,
  args: string[],
  environment: Record<string, string> = {},
): string =>
  execFileSync(program, args, {
    encoding: 'utf8',
    env: {...process.env, ...environment},
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
