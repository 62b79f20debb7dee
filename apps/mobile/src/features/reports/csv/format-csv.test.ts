import { formatCsvLine } from './format-csv';

test.each(['=1+1', '+2 edema', '-5 to 10', '@SUM(A1)', '  =1+1', '\t1', '＝1+1'])(
  'the text %j stays text in a spreadsheet',
  (text) => {
    expect(formatCsvLine([text])).toBe(`"'${text}"\r\n`);
  },
);

test('a negative number is written as a number', () => {
  expect(formatCsvLine([-4, 0.0001])).toBe('-4,0.0001\r\n');
});

test('a missing value is empty, and zero is not', () => {
  expect(formatCsvLine([null, 0])).toBe(',0\r\n');
});

test('commas, quotation marks and line breaks stay inside their cell', () => {
  expect(formatCsvLine(['a,"b"\nc', true])).toBe('"a,""b""\nc",Y\r\n');
});

test('a range is marked as text, and a date is not', () => {
  expect(formatCsvLine(['5-10', '2027-01-09'])).toBe(`"'5-10","2027-01-09"\r\n`);
});
