const path = require('node:path');
const dotenv = require('dotenv');

/** The only settings that reach the app. `.env` also holds the service's secrets. */
function readBuildSettings(
  environment = process.env,
  file = path.join(__dirname, '../.env'),
) {
  const all = {...environment};
  dotenv.config({path: file, processEnv: all, quiet: true});
  const read = name => all[name]?.trim() || undefined;
  const readAddress = name => read(name)?.replace(/\/+$/, '');
  return {
    LANEWAY_CLIENT_ID: read('LANEWAY_CLIENT_ID'),
    LANEWAY_GITHUB_URL:
      readAddress('LANEWAY_GITHUB_URL') ?? 'https://github.com',
    LANEWAY_SERVICE_URL: readAddress('LANEWAY_SERVICE_URL'),
  };
}

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** The token travels to both addresses, so plain http is for loopback, in development. */
function assertUsable({LANEWAY_CLIENT_ID, ...addresses}, {isRelease}) {
  if (isRelease && !LANEWAY_CLIENT_ID) {
    throw new Error(
      'A release build needs LANEWAY_CLIENT_ID, in the environment or in .env. See docs/devices.md.',
    );
  }
  for (const [name, address] of Object.entries(addresses)) {
    const {protocol, hostname} = URL.parse(address) ?? {};
    const isLocal = protocol === 'http:' && LOOPBACK.includes(hostname);
    if (address && protocol !== 'https:' && (isRelease || !isLocal)) {
      throw new Error(`${name} must be an https address, not "${address}".`);
    }
  }
}

module.exports = {readBuildSettings, assertUsable};
