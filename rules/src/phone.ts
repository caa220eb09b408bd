import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { invalid } from './refusal';

export const isCountry = (code: string): boolean => isSupportedCountry(code);

const known = (country: string | null) =>
  country && isSupportedCountry(country) ? country : undefined;

/** A number as people type it, read in the shop's country, as E.164. */
export function parsePhone(
  typed: string | null | undefined,
  country: string | null,
): string | null {
  // Contacts apps wrap a copied number in invisible direction marks.
  const text = typed
    ?.replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim();
  if (!text) return null;
  const home = known(country);
  const number = parsePhoneNumberFromString(
    home ? text : text.replace(/^00/, '+'),
    home,
  );
  if (number?.isPossible()) return number.number;
  throw invalid(
    home || !/^[^+]*\d/.test(text)
      ? 'That is not a whole phone number. Include the area code'
      : 'Start the number with + and its country code',
    'phone',
  );
}

/** National form at home, international form for a number from abroad. */
export function formatPhone(phone: string, country: string | null): string {
  const number = parsePhoneNumberFromString(phone);
  if (!number) return phone;
  return number.getPossibleCountries().some((code) => code === country)
    ? number.formatNational()
    : number.formatInternational();
}
