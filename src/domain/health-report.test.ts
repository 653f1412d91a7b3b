import { BYTES_PER_MB } from './format';
import { createHealthReport } from './health-report';
import { getSizeAllowanceBytes } from './size-allowance';

function createReport({ sizeMb = 0, extraBytes = 0, requestCount = 1000, errorCount = 0 }) {
  return createHealthReport({
    projectRef: 'ref',
    generatedTimeMs: 0,
    sizeBytes: sizeMb * BYTES_PER_MB + extraBytes,
    allowanceBytes: 500 * BYTES_PER_MB,
    traffic: { requestCount, errorCount, errorRate: requestCount && errorCount / requestCount },
  });
}

const BOUNDARIES = [
  { mean: 90, sizeMb: 55, errorCount: 7, grade: 'A', lowerGrade: 'B' },
  { mean: 80, sizeMb: 160, errorCount: 9, grade: 'B', lowerGrade: 'C' },
  { mean: 70, sizeMb: 145, errorCount: 23, grade: 'C', lowerGrade: 'D' },
  { mean: 60, sizeMb: 210, errorCount: 29, grade: 'D', lowerGrade: 'F' },
];

test.each(BOUNDARIES)('a mean of exactly $mean is $grade', ({ mean, grade, ...inputs }) => {
  expect(createReport(inputs)).toMatchObject({ totalScore: mean, grade });
});

test.each(BOUNDARIES)('one byte more than a mean of $mean is $lowerGrade', ({ lowerGrade, ...inputs }) => {
  expect(createReport({ ...inputs, extraBytes: 1 }).grade).toBe(lowerGrade);
});

test('an idle project scores 70 for traffic and 100 for errors', () => {
  expect(createReport({ requestCount: 0 }).scores).toEqual({ errors: 100, size: 100, traffic: 70 });
});

test('scores do not go below zero', () => {
  expect(createReport({ sizeMb: 900, errorCount: 600 }).scores).toEqual({ errors: 0, size: 0, traffic: 100 });
});

test.each([
  [{ sizeMb: 100, requestCount: 0 }, 'size'],
  [{ sizeMb: 50, requestCount: 0 }, 'traffic'],
  [{ sizeMb: 1 }, null],
])('for %j the weakest weighted score is %s', (inputs, expected) => {
  expect(createReport(inputs).weakestScoreName).toBe(expected);
});

test.each([
  ['free', 20, 500],
  [null, 20, 500],
  ['pro', 20, 20_480],
  ['team', null, 8192],
])('the plan %s with a disk of %s GB allows %i MB', (plan, diskSizeGb, expectedMb) => {
  expect(getSizeAllowanceBytes(plan, diskSizeGb) / BYTES_PER_MB).toBe(expectedMb);
});
