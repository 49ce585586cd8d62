const Sequencer = require('@jest/test-sequencer').default;

// The fault simulation is the longest file. The typing test makes Babel compile
// most of the app, which the other native tests then find in the cache.
const FIRST = /simulation\.test\.ts$|typing\.test\.tsx$/;

const turnOf = ({path}) =>
  FIRST.test(path) ? -1 : Number(path.endsWith('.tsx'));

module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => turnOf(a) - turnOf(b));
  }
};
