import type { Appointment } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/common/Card';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';

export function NotesCard({
  booking: { notes, clientId },
}: {
  booking: Appointment;
}): ReactElement | null {
  const preferences = useBook(
    (book) => book.clients.get(clientId)?.preferences,
  );
  const written = [
    { label: t('appointment.notes'), words: notes },
    { label: t('appointment.preferences'), words: preferences },
  ].filter(({ words }) => words);
  if (!written.length) return null;
  return (
    <Card>
      {written.map(({ label, words }) => (
        <View key={label} style={styles.note}>
          <Text variant="label" color="soft">
            {label}
          </Text>
          <Text selectable>{words}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ note: { gap: SPACE.xs } });
