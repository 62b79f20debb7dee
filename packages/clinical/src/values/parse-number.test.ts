import { parseNumber } from './parse-number';

const WHOLE_LIMITS = { minimum: 0, maximum: 10_000, decimalPlaces: 0 };
const DECIMAL_LIMITS = { minimum: 0.01, maximum: 5_000, decimalPlaces: 2 };

test('blank text is null, not zero', () => {
  expect(parseNumber('  ', WHOLE_LIMITS)).toEqual({ isValid: true, value: null });
});

describe('in a whole-number field', () => {
  test.each([
    ['0', 0],
    [' 1200 ', 1200],
    ['1,200', 1200],
    ['1.200', 1200],
    ['1 200', 1200],
    ['1\u202f200', 1200],
    ['030', 30],
    ['30.0', 30],
    ['10,000', 10_000],
  ])('"%s" is %d', (text, expected) => {
    expect(parseNumber(text, WHOLE_LIMITS)).toEqual({ isValid: true, value: expected });
  });

  test.each([
    ['1,6', 'Enter a whole number.'],
    ['0.500', 'Enter a whole number.'],
    ['1,200.5', 'Enter a whole number.'],
    ['10001', 'Enter a number from 0 to 10,000.'],
    ['-1', 'Enter a number from 0 to 10,000.'],
    ['30%', 'Enter only the number, with no letters or symbols.'],
    ['1e3', 'Enter only the number, with no letters or symbols.'],
    ['500-600', 'Enter only the number, with no letters or symbols.'],
    ['12 00', 'Enter one number. Check its spaces, points and commas.'],
    ['.', 'Enter one number. Check its spaces, points and commas.'],
  ])('"%s" is rejected with: %s', (text, message) => {
    expect(parseNumber(text, WHOLE_LIMITS)).toEqual({ isValid: false, message });
  });
});

describe('in a decimal field', () => {
  test.each([
    ['1.6', 1.6],
    ['1,6', 1.6],
    [',5', 0.5],
    ['2.', 2],
    ['1.20', 1.2],
    ['0,250', 0.25],
    ['1 200', 1200],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
  ])('"%s" is %d', (text, expected) => {
    expect(parseNumber(text, DECIMAL_LIMITS)).toEqual({ isValid: true, value: expected });
  });

  test('a point is a decimal mark when the thousands reading is out of range', () => {
    expect(parseNumber('6.500', DECIMAL_LIMITS)).toEqual({ isValid: true, value: 6.5 });
  });

  test.each([
    ['1,200', '1,200 can be read two ways. Enter 1.2 or 1200.'],
    ['1.000', '1.000 can be read two ways. Enter 1 or 1000.'],
    ['3.005', 'Use at most 2 decimal places.'],
    ['3.00000000000000000001', 'Use at most 2 decimal places.'],
    ['0', 'Enter a number from 0.01 to 5,000.'],
    ['1.2.3', 'Enter one number. Check its spaces, points and commas.'],
    ['1,200,5', 'Enter one number. Check its spaces, points and commas.'],
  ])('"%s" is rejected with: %s', (text, message) => {
    expect(parseNumber(text, DECIMAL_LIMITS)).toEqual({ isValid: false, message });
  });
});
