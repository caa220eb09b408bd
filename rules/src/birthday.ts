import type { Day } from './records';
import { invalid } from './refusal';
import { addDays } from './time';

export interface TypedDate {
  day: string;
  month: string;
  year: string;
}

const FIRST_YEAR = '1900';

export const typedDate = (date: Day | null): TypedDate => {
  const [year = '', month = '', day = ''] = date?.split('-') ?? [];
  return { day, month, year };
};

/** Null for three blanks. A two-digit year is the latest that is not ahead. */
export function parseBirthday(typed: TypedDate, today: Day): Day | null {
  const day = typed.day.trim();
  const month = typed.month.trim();
  const year = typed.year.trim();
  if (!day && !month && !year) return null;
  if (!/^\d\d? \d\d? (\d\d){1,2}$/.test(`${day} ${month} ${year}`)) {
    throw invalid('Enter the day, month and year in digits', 'birthday');
  }
  const inYear = (full: string): Day =>
    `${full}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const century = Number(today.slice(0, 2));
  const recent = inYear(`${century}${year}`);
  const date =
    year.length === 4
      ? inYear(year)
      : recent <= today
        ? recent
        : inYear(`${century - 1}${year}`);
  // Date.parse refuses a month 13, but rolls 31 April over into May.
  if (Number.isNaN(Date.parse(date)) || addDays(date, 0) !== date) {
    throw invalid('There is no such date', 'birthday');
  }
  if (date > today)
    throw invalid('A birthday cannot be in the future', 'birthday');
  if (date < FIRST_YEAR) throw invalid('Check the year', 'birthday');
  return date;
}
