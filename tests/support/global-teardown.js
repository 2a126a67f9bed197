const { rmSync } = require('node:fs');

module.exports = function deleteTestData() {
  rmSync(process.env.FERRULE_TEST_DIRECTORY, { recursive: true, force: true });
};
