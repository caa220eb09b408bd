import { decimalsOf, toAmount } from '@barbershop/rules/money';
import type { Refusal } from '@barbershop/rules/refusal';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import type { FieldProps } from '@/src/components/common/Field';
import { FormField } from '@/src/components/common/FormField';
import { useBook } from '@/src/hooks/useBook';
import type { ChargeValues } from '@/src/lib/charge-form';

interface Props extends FieldProps {
  control: Control<ChargeValues>;
  name: 'discount' | 'tip' | `items.${number}.price`;
  /** Shown here if it names this field. */
  fault: Refusal | null;
}

const MOST_CHARACTERS = 24;

export function AmountField({ fault, ...field }: Props): ReactElement {
  const currency = useBook((book) => book.shop.currency);
  return (
    <FormField
      inputMode={decimalsOf(currency) ? 'decimal' : 'numeric'}
      placeholder={toAmount(0, currency)}
      maxLength={MOST_CHARACTERS}
      selectTextOnFocus
      autoComplete="off"
      error={fault?.field === field.name ? fault.message : undefined}
      {...field}
    />
  );
}
