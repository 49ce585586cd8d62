import {readFileSync} from 'node:fs';
import {
  formatInventory,
  INVENTORY_FILE,
  isPermitted,
  listWorks,
} from '../licences/inventory';
import {
  buildBundle,
  BYTECODE_LIMIT,
  compileWithHermes,
  packageFolders,
  PLATFORMS,
  strayModules,
} from './bundle';
import {
  hasNativeCode,
  packagesWithoutGeneratedCode,
  unlinkedPackages,
} from './nativeModules';
import {run} from './run';
import {versionProblems} from './version';

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

function check(claim: string, findProblems: () => string[]): void {
  let problems: string[];
  try {
    problems = findProblems();
  } catch (error) {
    problems = [String(error)];
  }
  console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${claim}`);
  for (const problem of problems) {
    console.log(`       ${problem}`);
    process.exitCode = 1;
  }
}

check('Versions agree', versionProblems);

check('GraphQL types are current (npm run codegen)', () => {
  run('graphql-codegen', ['--check']);
  return [];
});

const sources = PLATFORMS.flatMap(platform => {
  const bundle = buildBundle(platform);
  check(`The ${platform} bundle holds only the app and its packages`, () =>
    strayModules(bundle.sources),
  );
  const size = compileWithHermes(bundle);
  check(`The ${platform} bytecode is ${megabytes(size)}`, () =>
    size > BYTECODE_LIMIT ? [`The limit is ${megabytes(BYTECODE_LIMIT)}.`] : [],
  );
  return bundle.sources;
});

const packages = packageFolders(sources);
const nativePackages = packages.filter(hasNativeCode);

check(`${nativePackages.length} native modules link on both platforms`, () =>
  unlinkedPackages(nativePackages),
);

check('React Native generates their code', () =>
  packagesWithoutGeneratedCode(nativePackages),
);

const works = listWorks(packages);

check(`${works.length} licences are permitted`, () =>
  works
    .filter(({licence}) => !isPermitted(licence))
    .map(({name, licence}) => `${name}: ${licence}`),
);

check('The licence inventory is current', () =>
  readFileSync(INVENTORY_FILE, 'utf8') === formatInventory(works)
    ? []
    : ['Run `npm run licences`.'],
);
