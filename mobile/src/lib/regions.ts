/** Zones, countries and currencies. Phones (Hermes) cannot list them, so they are bundled. */
import { isCurrency } from '@barbershop/rules/money';
import { isCountry } from '@barbershop/rules/phone';
import type { Shop } from '@barbershop/rules/records';
import {
  getAllCountries,
  getAllTimezones,
  getCountry,
  getTimezone,
} from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import currencies from 'currency-codes';
import { getCalendars, getLocales } from 'expo-localization';
import type { Option } from '@/src/components/common/OptionSheet';
import { compareText } from '@/src/lib/lookups';

const byLabel = (a: Option, b: Option): number => compareText(a.label, b.label);

/** Old names stay in: the database files Amsterdam and Oslo under them. */
export const ZONES: Option[] = Object.values(
  getAllTimezones({ deprecated: true }),
)
  .map(({ name, countries }) => ({
    value: name,
    label: name.replace(/_/g, ' '),
    detail: countries.map((code) => getCountry(code).name).join(', '),
  }))
  .sort(byLabel);

export const COUNTRIES: Option[] = Object.values(getAllCountries())
  .filter(({ id }) => isCountry(id))
  .map(({ id, name }) => ({ value: id, label: name, detail: id }))
  .sort(byLabel);

export const CURRENCIES: Option[] = currencies.data.map(
  ({ code, currency }) => ({
    value: code,
    label: `${code} · ${currency}`,
  }),
);

type Region = Pick<Shop, 'timeZone' | 'country' | 'currency' | 'hourCycle'>;

/** The zone says more about where a shop is than the phone's language does. */
export function regionOfDevice(): Region {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const zone = getTimezone(timeZone ?? '');
  const inZone: string[] = zone?.countries ?? [];
  const guess =
    inZone.find((code) => code === regionCode) ?? inZone[0] ?? regionCode;
  const country = guess && isCountry(guess) ? guess : null;
  const currency = (countryToCurrency as Record<string, string>)[country ?? ''];
  const showsAmPm =
    uses24hourClock === null
      ? new Intl.DateTimeFormat(languageTag, {
          hour: 'numeric',
        }).resolvedOptions().hour12
      : !uses24hourClock;
  return {
    timeZone: zone?.name ?? 'UTC',
    country,
    currency: currency && isCurrency(currency) ? currency : 'USD',
    hourCycle: showsAmPm ? 'h12' : 'h23',
  };
}
