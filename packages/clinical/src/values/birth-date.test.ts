import { parseBirthDate } from './birth-date';

const TODAY = '2027-01-09';

test.each([
  ['1970-01-09', '1970-01-09'],
  ['1970/1/9', '1970-01-09'],
  ['19700109', '1970-01-09'],
  ['  9  jan 1970 ', '1970-01-09'],
  ['09JAN1970', '1970-01-09'],
  ['09-Jan-1970', '1970-01-09'],
  ['1970 Jan 9', '1970-01-09'],
  ['Jan 9, 1970', '1970-01-09'],
  ['August 1st, 1970', '1970-08-01'],
  ['Sept. 9 1970', '1970-09-09'],
  ['25/12/1970', '1970-12-25'],
  ['12/25/1970', '1970-12-25'],
  ['19121970', '1970-12-19'],
  ['3.3.1970', '1970-03-03'],
  ['29 Feb 1972', '1972-02-29'],
  ['9 Jan 2027', TODAY],
])('"%s" is read as %s', (text, expected) => {
  expect(parseBirthDate(text, TODAY)).toEqual({ isValid: true, value: expected });
});

test('blank text is null', () => {
  expect(parseBirthDate(' ', TODAY)).toEqual({ isValid: true, value: null });
});

test.each([
  ['01/09/1970', 'This could be 09 Jan 1970 or 01 Sep 1970. Type the month as a word.'],
  ['01091970', 'This could be 09 Jan 1970 or 01 Sep 1970. Type the month as a word.'],
  ['9 Jan 70', 'Enter the year with four digits, such as 09 Jan 1970.'],
  ['29 Feb 1970', 'That date does not exist. Check the day and the month.'],
  ['13/13/1970', 'That date does not exist. Check the day and the month.'],
  ['10 Jan 2027', 'A date of birth cannot be in the future.'],
  ['31 Dec 1899', 'Enter a year from 1900 on.'],
  ['Jan 1970', 'Enter the day, month and year, such as 09 Jan 1970.'],
  ['9 Ju 1970', 'Enter the day, month and year, such as 09 Jan 1970.'],
  ['//', 'Enter the day, month and year, such as 09 Jan 1970.'],
])('"%s" is rejected with: %s', (text, message) => {
  expect(parseBirthDate(text, TODAY)).toEqual({ isValid: false, message });
});
