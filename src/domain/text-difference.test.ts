import { excerptDifference } from './text-difference';

test('a short text is shown whole', () => {
  expect(excerptDifference('paid', 'refunded')).toBe('paid');
});

test('a change deep inside a long text is shown with its context', () => {
  const [padding, context] = ['x'.repeat(1000), 'x'.repeat(40)];

  expect(excerptDifference(`${padding}new${padding}`, `${padding}old${padding}`)).toBe(`…${context}new${context}…`);
});
