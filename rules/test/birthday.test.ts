import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseBirthday, typedDate } from '../src/birthday';
import { addDays, daysBetween } from '../src/time';
import './support';

const TODAY = '2027-02-09';
const read = (day, month, year) => parseBirthday({ day, month, year }, TODAY);

test.each([
  ['7', '3', '1988', '1988-03-07'],
  [' 07', '03 ', '88', '1988-03-07'],
  ['9', '2', '27', '2027-02-09'],
  ['10', '2', '27', '1927-02-10'],
  ['29', '2', '00', '2000-02-29'],
  ['', ' ', '', null],
])('day %j, month %j, year %j is %s', (day, month, year, date) => {
  expect(read(day, month, year)).toBe(date);
});

test.each([
  ['7', '3', '', 'Enter the day, month and year'],
  ['7', '3', '198', 'Enter the day, month and year'],
  ['7', 'March', '1988', 'Enter the day, month and year'],
  ['31', '4', '1988', 'no such date'],
  ['29', '2', '1999', 'no such date'],
  ['0', '3', '1988', 'no such date'],
  ['7', '13', '1988', 'no such date'],
  ['10', '2', '2027', 'in the future'],
  ['7', '3', '1088', 'Check the year'],
])('day %j, month %j, year %j is refused', (day, month, year, message) => {
  expect(() => read(day, month, year)).toThrow(message);
});

test('a stored birthday comes back from the form unchanged', () => {
  const days = fc.integer({ min: 0, max: daysBetween('1900-01-01', TODAY) });
  fc.assert(
    fc.property(days, (count) => {
      const date = addDays('1900-01-01', count);
      expect(parseBirthday(typedDate(date), TODAY)).toBe(date);
    }),
  );
});
