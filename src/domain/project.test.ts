import { matchesProjectName } from './project';
import { getStatusInfo } from './project-status';

test.each([
  ['ACTIVE_HEALTHY', 'ACTIVE_HEALTHY'],
  ['INACTIVE', 'PAUSED'],
  ['PAUSING', 'PAUSED'],
  ['RESTORING', 'COMING_UP'],
  ['RESTORE_FAILED', 'INACTIVE'],
  ['ACTIVE_UNHEALTHY', 'UNKNOWN'],
  ['constructor', 'UNKNOWN'],
])('maps the platform status %s to %s', (platformStatus, expected) => {
  expect(getStatusInfo(platformStatus).status).toBe(expected);
});

test.each([
  ["Maya's shop", 'Maya’s shop ', true],
  ['café', 'cafe\u0301', true],
  ['shop', 'Shop', false],
  ['shop', 'shop-2', false],
])('the project name %j matches the text %j: %s', (name, text, expected) => {
  expect(matchesProjectName({ name }, text)).toBe(expected);
});
