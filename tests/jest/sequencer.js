const { default: DefaultSequencer } = require('@jest/test-sequencer');

function isIosTest(test) {
  return test.context.config.displayName.name === 'ios';
}

/**
 * Jest starts the largest files first, so on a cold cache every worker would compile the app at
 * once. With this order one worker fills the cache while the others run the remaining projects.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const iosTests = sortedTests.filter(isIosTest);
    const otherTests = sortedTests.filter((test) => !isIosTest(test));
    return [...iosTests.slice(0, 1), ...otherTests, ...iosTests.slice(1)];
  }
};
