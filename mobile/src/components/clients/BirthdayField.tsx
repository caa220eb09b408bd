import type { TypedDate } from '@barbershop/rules/birthday';
import { type ReactElement, useRef } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';
import { Field } from '@/src/components/common/Field';
import { Labelled } from '@/src/components/common/Labelled';
import { Row } from '@/src/components/common/Row';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import type { ClientValues } from '@/src/lib/client-form';

type Part = keyof TypedDate;

/** No further digit could follow these, so the next box takes over. */
const COMPLETE = { day: /^([4-9]|\d\d)$/, month: /^([2-9]|\d\d)$/ };

/** Three boxes on the number pad: a calendar would take dozens of taps. */
export function BirthdayField({
  control,
}: {
  control: Control<ClientValues>;
}): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'birthday' });
  const monthFirst = useBook((book) => book.shop.country === 'US');
  const parts: Part[] = monthFirst
    ? ['month', 'day', 'year']
    : ['day', 'month', 'year'];
  const boxes = useRef<(TextInput | null)[]>([]);

  return (
    <Labelled label={t('clients.form.birthday')} error={error?.message}>
      <Row>
        {parts.map((part, index) => (
          <Field
            key={part}
            ref={(box) => {
              boxes.current[index] = box;
            }}
            hideLabel
            label={t('clients.form.part', { part: t(`clients.form.${part}`) })}
            placeholder={t(`clients.form.${part}`)}
            inputMode="numeric"
            autoComplete="off"
            selectTextOnFocus
            maxLength={part === 'year' ? 4 : 2}
            value={value[part]}
            onChangeText={(typed) => {
              const digits = typed.replace(/\D/g, '');
              onChange({ ...value, [part]: digits });
              const done = digits !== '' && digits !== typed;
              if (part !== 'year' && (done || COMPLETE[part].test(digits)))
                boxes.current[index + 1]?.focus();
            }}
            style={styles.box}
          />
        ))}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 } });
