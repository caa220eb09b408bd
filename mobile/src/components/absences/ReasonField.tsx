import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip } from '@/src/components/common/Chip';
import { FormField } from '@/src/components/common/FormField';
import { Row } from '@/src/components/common/Row';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import type { AbsenceValues } from '@/src/hooks/absences/useAbsenceForm';
import { t } from '@/src/i18n';

const REASONS = ['lunch', 'errand', 'holiday', 'sick'] as const;

export function ReasonField({
  control,
}: {
  control: Control<AbsenceValues>;
}): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'label' });
  return (
    <View style={styles.field}>
      <FormField
        control={control}
        name="label"
        label={t('absences.form.reason')}
        placeholder={t('absences.form.optional')}
        returnKeyType="done"
      />
      <Row wrap gap={6}>
        {REASONS.map((key) => t(`absences.reasons.${key}`)).map((reason) => (
          <Chip
            key={reason}
            label={reason}
            selected={value === reason}
            onPress={() => onChange(value === reason ? '' : reason)}
            style={styles.reason}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  reason: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});
