import {bundleService} from './bundle';

const FOLDER = 'build/service';

const megabytes = (bundleService(FOLDER) / 1e6).toFixed(1);
console.log(`${FOLDER} holds ${megabytes} MB. Run \`node server.cjs\` in it.`);
