import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

const MAIN = path.join(__dirname, '../../server/main.ts');

/** Runs what `npm run server` runs, and resolves once it listens. */
export async function startServerProcess(env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    exited.then(() => reject(new Error('The server ended at its start.')));
    createInterface(child.stdout).on('line', line => {
      const {address} = JSON.parse(line);
      if (address) {
        resolve(address.port);
      }
    });
  });

  return {
    url: `http://127.0.0.1:${port}`,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
