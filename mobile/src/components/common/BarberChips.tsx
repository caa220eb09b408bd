import type { Member } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { SPACE } from '@/src/constants/theme';

interface Props {
  label: string;
  barbers: Member[];
  value: string | null;
  onChange: (memberId: string | null) => void;
  /** Adds a first chip, for no barber in particular. */
  noneLabel?: string;
}

/** One line that scrolls to the edges of a padded screen. */
export function BarberChips({
  label,
  barbers,
  value,
  onChange,
  noneLabel,
}: Props): ReactElement {
  const choices = noneLabel
    ? [{ id: null, displayName: noneLabel }, ...barbers]
    : barbers;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.line}
    >
      {choices.map(({ id, displayName }) => (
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
  bleed: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  line: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
