const { default: Sequencer } = require("@jest/test-sequencer");
const sortBy = require("lodash/sortBy");

function stageOf({ path, context }) {
  if (path.endsWith("acceptance/publishing.test.tsx")) return 1;
  return context.config.displayName.name === "node" ? 2 : 3;
}

/**
 * With a cold cache, workers that start app tests together each compile all of React Native. So
 * one app test per platform goes first and fills the cache, while the others run the Node tests.
 */
module.exports = class WarmCacheFirst extends Sequencer {
  sort(tests) {
    return sortBy(super.sort(tests), stageOf);
  }
};
