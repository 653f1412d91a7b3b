import { formatDelimitedText, formatJson } from './export-rows';

test.each([
  ['=1+1', `"'=1+1"`],
  ['=1\n+1', `"'=1\n+1"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['-1+2', `"'-1+2"`],
  [' +1', `"' +1"`],
  ['-12.50', '-12.50'],
  ['a,"b"', '"a,""b"""'],
  ['', '""'],
  [null, ''],
])('writes %j to CSV as %s', (value, expectedField) => {
  expect(formatDelimitedText({ columnNames: ['id', 'value'], rows: [['1', value]] }, ',')).toBe(
    `id,value\r\n1,${expectedField}`,
  );
});

test('a column name that begins like a formula stays text', () => {
  expect(formatDelimitedText({ columnNames: ['=1'], rows: [] }, ',')).toBe(`"'=1"`);
});

test('JSON keeps every column of a repeated name', () => {
  const json = formatJson({ columnNames: ['id', 'id', 'id_2'], rows: [['1', '9007199254740993', null]] });

  expect(JSON.parse(json)).toEqual([{ id: '1', id_3: '9007199254740993', id_2: null }]);
});
