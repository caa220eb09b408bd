import type { ReactElement } from 'react';
import { type Control, Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/src/components/common/FormField';
import { OptionField } from '@/src/components/common/OptionField';
import { Section } from '@/src/components/common/Section';
import { Segmented } from '@/src/components/common/Segmented';
import { HoursEditor } from '@/src/components/hours/HoursEditor';
import { COUNTRIES, CURRENCIES, ZONES } from '@/src/lib/regions';
import type { ParsedShop, ShopValues } from '@/src/lib/shop-form';

const LISTS = [
  ['timeZone', ZONES],
  ['country', COUNTRIES],
  ['currency', CURRENCIES],
] as const;

interface Props {
  control: Control<ShopValues, unknown, ParsedShop>;
  currencyFixed?: boolean;
}

export function ShopFields({ control, currencyFixed }: Props): ReactElement {
  const { t } = useTranslation();
  const clock = useController({ control, name: 'hourCycle' }).field;
  const hours = useController({ control, name: 'openingHours' }).field;
  const hints = {
    timeZone: undefined,
    country: t('shop.countryHint'),
    currency: currencyFixed ? t('shop.currencyFixed') : undefined,
  };
  return (
    <>
      <Section title={t('shop.region')}>
        {LISTS.map(([name, options]) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <OptionField
                label={t(`shop.${name}`)}
                hint={hints[name]}
                error={fieldState.error?.message}
                disabled={name === 'currency' && currencyFixed}
                options={options}
                value={field.value ?? null}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </Section>
      <Section title={t('shop.hours.title')}>
        <Segmented
          label={t('shop.clock')}
          options={[
            { value: 'h23', label: t('shop.h23') },
            { value: 'h12', label: t('shop.h12') },
          ]}
          value={clock.value}
          onChange={clock.onChange}
        />
        <HoursEditor
          value={hours.value}
          onChange={hours.onChange}
          hourCycle={clock.value}
        />
      </Section>
      <Section title={t('shop.reminders')}>
        <FormField
          control={control}
          name="reminderLeadHours"
          label={t('shop.lead')}
          hint={t('shop.leadHint')}
          inputMode="numeric"
        />
      </Section>
    </>
  );
}
