// Jest loads every module anew for each file. These packages are slow to load
// and to warm up, and use no timers, so all of a worker's files share one copy.
for (const name of ['graphql', 'sql.js']) {
  jest.doMock(name, () => global.jestWorker.require(name));
}

require('../../../dev/github/graphql/cache').keepCacheIn(
  global.jestWorker.graphqlCache,
);
