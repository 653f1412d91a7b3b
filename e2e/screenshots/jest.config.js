const { createBrowserProject } = require('../../tests/support/jest-projects');

module.exports = {
  ...createBrowserProject('screenshots', ['e2e/screenshots/*.screenshots.ts']),
  testTimeout: 120_000,
  maxWorkers: 2,
};
