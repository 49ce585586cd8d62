// Lets an Android device reach the stand-ins at the same loopback addresses as this computer.
import {execFileSync} from 'node:child_process';
import {DEV_SERVER, fetchAddresses} from './devServer';

async function forwardPorts() {
  const {githubUrl, serviceUrl} = await fetchAddresses();
  for (const address of [DEV_SERVER, githubUrl, serviceUrl]) {
    const port = address && new URL(address).port;
    if (port) {
      execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
    }
  }
}

forwardPorts().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
