import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_TEMPLATES, messageFor } from '../src/messages';
import { fromMinor, parseAmount, toMinor } from '../src/money';
import { parsePhone } from '../src/phone';
import { newClient } from '../src/schemas/clients';
import { template } from '../src/schemas/shops';
import { matchesTerms, searchTerms, searchText } from '../src/search';
import { ms, shop } from './support';

describe('amounts', () => {
  test.each([
    ['15', 'USD', '15.00'],
    [' 15,5 ', 'EUR', '15.50'],
    ['$15.50', 'USD', '15.50'],
    [',5', 'EUR', '0.50'],
    ['1.250,00', 'EUR', '1250.00'],
    ['1,250.00', 'USD', '1250.00'],
    ['3 500', 'JPY', '3500'],
    ['1,234', 'KWD', '1.234'],
  ])('%s in %s is %s', (typed, currency, amount) => {
    expect(parseAmount(typed, currency)).toBe(amount);
  });

  test.each([
    ['3500.5', 'JPY', /no decimals/],
    ['3.000', 'JPY', /thousands/],
    ['1,234', 'USD', /at most 2/],
    ['-1', 'USD', /negative/],
    ['1e3', 'USD', /Enter/],
    ['0x10', 'USD', /Enter/],
    ['NaN', 'USD', /Enter/],
    ['', 'USD', /Enter/],
    ['1 5', 'USD', /Enter/],
    ['1234567890', 'USD', /too large/],
  ])('%s in %s is refused', (typed, currency, cause) => {
    expect(() => parseAmount(typed, currency)).toThrow(cause);
  });

  test('minor units lose nothing', () => {
    fc.assert(
      fc.property(
        fc.nat(999_999_999),
        fc.constantFrom('USD', 'JPY', 'KWD'),
        (minor, currency) => {
          expect(
            toMinor(
              parseAmount(fromMinor(minor, currency), currency),
              currency,
            ),
          ).toBe(minor);
        },
      ),
    );
  });
});

describe('phones', () => {
  test.each([
    '(212) 555-0142',
    '212.555.0142',
    '+1 (212) 555-0142',
    '\u202a+1 212\u2011555\u20110142\u202c',
  ])('%s', (typed) => {
    expect(parsePhone(typed, 'US')).toBe('+12125550142');
  });

  test('other countries, blanks and nonsense', () => {
    expect(parsePhone('07700 900123', 'GB')).toBe('+447700900123');
    expect(parsePhone('0049 30 901820', null)).toBe('+4930901820');
    expect(parsePhone('  ', 'US')).toBeNull();
    expect(() => parsePhone('abc', 'US')).toThrow(/phone number/);
    expect(() => parsePhone('555-0142', 'US')).toThrow(/area code/);
    expect(() => parsePhone('212 555 0142', null)).toThrow(/country code/);
  });
});

describe('client search', () => {
  const finds = (query, name, phone = null) =>
    matchesTerms(searchText({ name, phone }), searchTerms(query));

  test.each([
    'alvaro',
    'NUNEZ',
    'nunez alvaro',
    'Núñez, Á',
    '555 0142',
    '(212) 555-0142',
    '+1 212',
    'alv 0142',
  ])('%s', (query) => {
    expect(finds(query, 'Álvaro Núñez', '+12125550142')).toBe(true);
  });

  test('odd letters, apostrophes, trunk prefixes and wildcards', () => {
    expect(finds('lukasz soren', 'Łukasz Søren')).toBe(true);
    expect(finds('ismail isik', 'İsmail Işık')).toBe(true);
    expect(finds('obrien', 'Sean O’Brien')).toBe(true);
    expect(finds('07700 900', 'Tom', '+447700900123')).toBe(true);
    expect(
      ['%', '_', '.*', '555 0143'].some((query) =>
        finds(query, 'Tom', '+12125550142'),
      ),
    ).toBe(false);
  });
});

test('names are tidied', () => {
  expect(newClient.parse({ name: '  Ana \n Ruiz\u0000 💈' }).name).toBe(
    'Ana Ruiz 💈',
  );
  expect(newClient.safeParse({ name: '   ' }).error.issues[0].message).toBe(
    'Enter a name',
  );
});

describe('texts', () => {
  const visit = (wall, barber = 'Marco') => ({ start: ms(wall), barber });

  test('a name stays as typed', () => {
    const text = messageFor(
      '{client} {Time}',
      shop,
      "{time} O'Brien & $& Sons",
      [visit('2027-02-09 10:00')],
    );
    expect(text).toBe("{time} O'Brien & $& Sons 10:00");
  });

  test('one text lists the dates of a standing appointment', () => {
    const visits = [
      visit('2027-04-02 17:00'),
      visit('2027-04-16 17:00'),
      visit('2027-04-30 16:00', 'Dee'),
    ];
    expect(messageFor('{date} at {time}.', shop, 'Ana', visits)).toBe(
      'Fri 2 Apr, Fri 16 Apr at 17:00. Also: Fri 30 Apr at 16:00 with Dee.',
    );
  });

  test('the defaults are ASCII, and an unknown placeholder is named', () => {
    expect(Object.values(DEFAULT_TEMPLATES).join('')).toMatch(/^[ -~]+$/);
    expect(template.safeParse('Hi {name}').error.issues[0].message).toMatch(
      /^\{name\} is not/,
    );
  });
});
