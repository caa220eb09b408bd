/** Client search: a client matches when `searchText` holds every term. */
import type { Client } from './records';

// Letters that Unicode does not split into a base and an accent.
const PLAIN: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ħ: 'h',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};

/** Lower case, without accents or apostrophes. */
export const fold = (text: string): string =>
  /^[ -&(-~]*$/.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f'’]/g, '')
        .replace(/[łøđðıħßæœþς]/g, (letter) => PLAIN[letter] ?? letter);

export const searchText = (client: Pick<Client, 'name' | 'phone'>): string =>
  `${fold(client.name)} ${client.phone ?? ''}`;

const NUMBER = /(^|\s)[+(]*\d[\d\s().\u2010-\u2015-]*(?=\s|$)/g;

/** Words, and phone numbers without their spacing or dialling prefix. */
export const searchTerms = (query: string): string[] =>
  fold(query)
    .replace(
      NUMBER,
      (typed) =>
        ` ${typed.replace(/\D/g, '').replace(/^0{1,2}(?=\d{4})/, '')} `,
    )
    .split(/[\s,]+/)
    .filter(Boolean);

export const matchesTerms = (text: string, terms: string[]): boolean =>
  terms.every((term) => text.includes(term));
