import { METHODS } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Labelled } from '@/src/components/common/Labelled';
import { Segmented } from '@/src/components/common/Segmented';
import { t } from '@/src/i18n';
import type { ChargeValues } from '@/src/lib/charge-form';

export function MethodField({
  control,
}: {
  control: Control<ChargeValues>;
}): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'method' });
  const label = t('finance.paidBy');
  return (
    <Labelled label={label}>
      <Segmented
        label={label}
        options={METHODS.map((method) => ({
          value: method,
          label: t(`finance.method.${method}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </Labelled>
  );
}
