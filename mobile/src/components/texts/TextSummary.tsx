import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/src/components/common/Badge';
import { Row } from '@/src/components/common/Row';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { appointmentHref } from '@/src/lib/appointment-href';
import { barberName, clientName } from '@/src/lib/lookups';
import type { OwedText } from '@/src/lib/owed-texts';

/** Who is owed the text, and about what. A tap opens the appointment. */
export function TextSummary({
  text: { kind, first, appointmentIds },
}: {
  text: OwedText;
}): ReactElement {
  const format = useFormat();
  const name = useBook((book) => clientName(book, first.clientId));
  const barber = useBook((book) => barberName(book, first.memberId));
  const phone = useBook((book) => book.clients.get(first.clientId)?.phone);
  const more = appointmentIds.length - 1;
  return (
    <Tap
      onPress={() => router.push(appointmentHref(first.id))}
      style={styles.summary}
    >
      <Row wrap gap={6}>
        <Text variant="item" style={styles.name}>
          {name}
        </Text>
        {kind === 'cancellation' && (
          <Badge tone="bad" label={t('texts.kinds.cancellation')} />
        )}
        {!phone && <Badge label={t('texts.noPhone')} />}
      </Row>
      <Text color="soft">
        {t('texts.queue.visit', {
          date: format.date(first.start),
          time: format.time(first.start),
          barber,
        })}
        {more > 0 && ` ${t('texts.queue.moreDates', { count: more })}`}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: 2 },
  name: { flexShrink: 1 },
});
