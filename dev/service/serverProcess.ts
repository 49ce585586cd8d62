import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

const MAIN = path.join(__dirname, '../../server/main.ts');

type Command = [program: string, ...args: string[]];

/** Runs the service as deployed, and resolves once it listens. */
export async function startServerProcess(
  env: NodeJS.ProcessEnv,
  [program, ...args]: Command = [process.execPath, '--import', 'tsx', MAIN],
) {
  const child = spawn(program, args, {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const {port, pid} = await new Promise<{port: number; pid: number}>(
    (resolve, reject) => {
      exited.then(() => reject(new Error('The server ended at its start.')));
      createInterface(child.stdout).on('line', line => {
        const entry = JSON.parse(line);
        if (entry.address) {
          resolve({port: entry.address.port, pid: entry.pid});
        }
      });
    },
  );

  return {
    url: `http://127.0.0.1:${port}`,
    /** Of the service itself, whatever command started it. */
    pid,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
