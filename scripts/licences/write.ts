import {writeFileSync} from 'node:fs';
import {buildBundle, packageFolders, PLATFORMS} from '../release/bundle';
import {formatInventory, INVENTORY_FILE, listWorks} from './inventory';

const sources = PLATFORMS.flatMap(platform => buildBundle(platform).sources);
const works = listWorks(packageFolders(sources));
writeFileSync(INVENTORY_FILE, formatInventory(works));
console.log(`${INVENTORY_FILE} lists ${works.length} works.`);
