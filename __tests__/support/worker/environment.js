const vm = require('node:vm');
const {ModernFakeTimers} = require('@jest/fake-timers');
const {TestEnvironment} = require('jest-environment-node');
const {ModuleMocker} = require('jest-mock');

// Outside production, GraphQL looks for a second copy of itself at every check of a type.
const {NODE_ENV} = process.env;
process.env.NODE_ENV = 'production';
require('graphql');
process.env.NODE_ENV = NODE_ENV;

/** What outlives a test file, since it belongs to the process that runs many. */
const jestWorker = {require, graphqlCache: new Map()};

/**
 * Jest's Node environment, moved to a context with an ordinary global object.
 * In the usual one, each mention of `Object` or `Map` calls into Node's C++.
 */
module.exports = class extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    const global = vm.createContext(vm.constants.DONT_CONTEXTIFY);
    for (const key of Reflect.ownKeys(this.global)) {
      if (!(key in global)) {
        global[key] = this.global[key];
      }
    }
    // Node's own modules give and take the outer context's binary arrays.
    Object.assign(global, {global, jestWorker, ArrayBuffer, Uint8Array});
    global.Error.stackTraceLimit = 30;

    this.context = global;
    this.global = global;
    this.moduleMocker = new ModuleMocker(global);
    this.fakeTimersModern = new ModernFakeTimers({
      config: config.projectConfig,
      global,
    });
  }
};
