import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { memoizeByText } from '@/src/lib/memoize';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Nothing here becomes HTML, and escaping would garble O'Brien.
  interpolation: { escapeValue: false },
});

const wordsFor = memoizeByText<string>();
const translate = i18next.t as (key: string, values?: object) => string;

/** i18next's `t`. The language never changes, so each phrase is worked out once. */
export const t = ((key: string, values?: object) =>
  wordsFor(values ? key + JSON.stringify(values) : key, () =>
    translate(key, values),
  )) as typeof i18next.t;
