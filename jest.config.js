const { availableParallelism } = require('node:os');

const { createBrowserProject, createNodeProject, createPhoneProject } = require('./tests/support/jest-projects');

module.exports = {
  testTimeout: 60_000,
  // Workers often wait for PostgreSQL, so one more than the cores helps. They all share its connection limit.
  maxWorkers: Math.min(4, availableParallelism() + 1),
  workerIdleMemoryLimit: '2500MB',
  // Freeing a heap of that size takes longer than the default of 500 ms.
  workerGracefulExitTimeout: 5_000,
  projects: [
    createNodeProject('unit', ['{src,tests/contract}/**/*.test.ts'], { usesPlatform: false }),
    createNodeProject('integration', ['tests/{api,database,platform}/**/*.test.ts']),
    createNodeProject('native', ['tests/native/*.test.ts'], { usesPlatform: false }),
    // Fault handling has no platform-specific code, so one preset runs it.
    createPhoneProject('ios', ['acceptance', 'device', 'screens', 'faults']),
    createPhoneProject('android', ['acceptance', 'device', 'screens']),
    createBrowserProject('e2e', ['e2e/**/*.test.ts']),
  ],
};
