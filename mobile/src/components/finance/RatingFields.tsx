import { LIMITS } from '@barbershop/rules/limits';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormField } from '@/src/components/common/FormField';
import { Labelled } from '@/src/components/common/Labelled';
import { Row } from '@/src/components/common/Row';
import { Tap } from '@/src/components/common/Tap';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import type { ChargeValues } from '@/src/lib/charge-form';

const SCALE = [1, 2, 3, 4, 5];

/** A second tap on the chosen star takes the rating back. */
export function RatingFields({
  control,
}: {
  control: Control<ChargeValues>;
}): ReactElement {
  const { colors, tints } = useTheme();
  const {
    field: { value: stars, onChange },
  } = useController({ control, name: 'stars' });
  const label = t('finance.charge.rating');
  return (
    <>
      <Labelled label={label}>
        <Row role="radiogroup" aria-label={label} gap={0}>
          {SCALE.map((count) => {
            const lit = count <= (stars ?? 0);
            return (
              <Tap
                key={count}
                role="radio"
                aria-checked={count === stars}
                aria-label={t('finance.charge.stars', { count })}
                onPress={() => onChange(count === stars ? null : count)}
                style={styles.star}
              >
                <Star
                  size={32}
                  strokeWidth={1.5}
                  color={lit ? tints.warn.edge : colors.outline}
                  fill={lit ? tints.warn.edge : colors.clear}
                />
              </Tap>
            );
          })}
        </Row>
      </Labelled>
      {stars !== null && (
        <FormField
          control={control}
          name="note"
          label={t('finance.charge.note')}
          hint={t('finance.charge.noteHint')}
          maxLength={LIMITS.noteLength}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  star: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
