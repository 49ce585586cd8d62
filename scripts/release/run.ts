import {spawnSync} from 'node:child_process';

/** Returns what the program printed. If it fails, the error carries that instead. */
export function run(
  program: string,
  args: string[],
  environment: Record<string, string> = {},
): string {
  const {status, stdout, stderr, error} = spawnSync(program, args, {
    encoding: 'utf8',
    env: {...process.env, ...environment},
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw error ?? new Error(`${program} failed:\n${stdout}${stderr}`);
  }
  return stdout;
}
