import type { Appointment } from '@barbershop/rules/records';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { SPACE } from '@/src/constants/theme';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { appointmentHref } from '@/src/lib/appointment-href';
import { barberName, clientName, serviceNames } from '@/src/lib/lookups';
import { sendText } from '@/src/services/texts';
import { markReminded } from '@/src/store/useReminders';

export function ReminderRow({
  booking,
}: {
  booking: Appointment;
}): ReactElement {
  const { id, clientId, memberId, serviceIds, start } = booking;
  const client = useBook((book) => clientName(book, clientId));
  const about = useBook((book) =>
    memberId === book.me.id
      ? serviceNames(book, serviceIds)
      : barberName(book, memberId),
  );
  const time = useFormat().time(start);
  return (
    <Row gap={0} style={styles.row}>
      <Tap
        onPress={() => router.push(appointmentHref(id))}
        style={styles.words}
      >
        <Text variant="item" numberOfLines={2}>
          {client}
        </Text>
        <Text color="soft" numberOfLines={1}>{`${time} · ${about}`}</Text>
      </Tap>
      <Button
        small
        kind="secondary"
        label={t('reminders.send')}
        aria-label={t('reminders.sendTo', { client })}
        onPress={() => sendText({ kind: 'reminder', appointmentIds: [id] })}
      />
      <IconButton
        icon={X}
        label={t('reminders.skip', { client })}
        onPress={() => markReminded([id])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1, justifyContent: 'center', paddingRight: SPACE.sm },
});
