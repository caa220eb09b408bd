import currencies from 'currency-codes';
import Decimal from 'decimal.js';
import { LIMITS } from './limits';
import type { Amount } from './records';
import { invalid } from './refusal';

const DECIMALS = new Map(
  currencies.data.map(({ code, digits }) => [code, digits]),
);

export const isCurrency = (code: string): boolean => DECIMALS.has(code);

export const decimalsOf = (currency: string): number =>
  DECIMALS.get(currency) ?? 2;

export const toAmount = (value: Decimal.Value, currency: string): Amount =>
  new Decimal(value).toFixed(decimalsOf(currency));

/** Whole cents, yen or fils, as the database stores them. */
export const toMinor = (amount: Amount, currency: string): number =>
  new Decimal(amount).times(10 ** decimalsOf(currency)).toNumber();

export const fromMinor = (minor: number, currency: string): Amount =>
  toAmount(new Decimal(minor).div(10 ** decimalsOf(currency)), currency);

export const sumAmounts = (amounts: Amount[], currency: string): Amount =>
  toAmount(
    amounts.reduce((sum, amount) => sum.plus(amount), new Decimal(0)),
    currency,
  );

export const negate = (amount: Amount): Amount =>
  amount.startsWith('-') ? amount.slice(1) : `-${amount}`;

export const compareAmounts = (a: Amount, b: Amount): number =>
  new Decimal(a).comparedTo(b);

// Marks between thousands are certain only where decimals follow, or as spaces.
const GROUPED =
  /^\d{1,3}(?:(?:,\d{3})+\.\d+|(?:\.\d{3})+,\d+|(?:\s\d{3})+(?:[.,]\d+)?)$/;
const GROUP_MARK = /\s|[.,](?=.*[.,])/g;

/** An amount as people type it: `15`, `15,5`, `$15.50`, `1.250,00`. */
export function parseAmount(
  typed: string,
  currency: string,
  field?: string,
): Amount {
  const decimals = decimalsOf(currency);
  const bare = typed.replace(/[$€£¥₺₹]/, '').trim();
  if (bare.startsWith('-'))
    throw invalid('An amount cannot be negative', field);
  const plain = GROUPED.test(bare) ? bare.replace(GROUP_MARK, '') : bare;
  const [, whole, fraction = ''] =
    /^(?=.*\d)(\d*)(?:[.,](\d*))?$/.exec(plain) ?? [];
  if (whole === undefined) {
    throw invalid(`Enter an amount such as ${toAmount(15, currency)}`, field);
  }
  if (fraction.length > decimals) {
    const allowed = decimals ? `at most ${decimals}` : 'no';
    const hint =
      fraction.length === 3 ? '. Write thousands without a mark' : '';
    throw invalid(`${currency} has ${allowed} decimals${hint}`, field);
  }
  if (whole.length > LIMITS.amountDigits) {
    throw invalid('That amount is too large', field);
  }
  return toAmount(`0${whole}.${fraction}0`, currency);
}
