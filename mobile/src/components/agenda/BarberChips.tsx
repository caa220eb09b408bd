import type { Member } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/src/components/common/Chip';
import { SPACE } from '@/src/constants/theme';
import { t } from '@/src/i18n';

interface Props {
  barbers: Member[];
  value: string;
  onChange: (id: string) => void;
}

export function BarberChips({ barbers, value, onChange }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('agenda.week.barber')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {barbers.map(({ id, displayName }) => (
        <Chip
          key={id}
          role="radio"
          label={displayName}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.xs,
  },
});
