const { default: DefaultSequencer } = require('@jest/test-sequencer');

const isAndroidTest = (test) => test.context.config.displayName.name === 'Android';

/**
 * Starts the Android tests first. With an empty cache, two workers then compile one platform each,
 * instead of both compiling the same iOS modules at the same time.
 */
module.exports = class AndroidFirstSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    return [...sortedTests.filter(isAndroidTest), ...sortedTests.filter((test) => !isAndroidTest(test))];
  }
};
