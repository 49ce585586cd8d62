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

function assertFitForRelease({LANEWAY_CLIENT_ID, ...addresses}) {
  if (!LANEWAY_CLIENT_ID) {
    throw new Error(
      'A release build needs LANEWAY_CLIENT_ID, in the environment or in .env. See docs/devices.md.',
    );
  }
  for (const [name, address] of Object.entries(addresses)) {
    if (address && URL.parse(address)?.protocol !== 'https:') {
      throw new Error(
        `A release build needs an https address in ${name}, not "${address}".`,
      );
    }
  }
}

module.exports = {readBuildSettings, assertFitForRelease};
