import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { IconButton } from '@/src/components/common/IconButton';
import { ListRow } from '@/src/components/common/ListRow';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { SPACE } from '@/src/constants/theme';
import type { Match } from '@/src/hooks/agenda/useUpcoming';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { standingOf } from '@/src/lib/agenda/words';
import { barberName, serviceNames } from '@/src/lib/lookups';
import { goBack, openAppointment } from '@/src/lib/navigation';
import { startBooking } from '@/src/services/agenda';
import { showInAgenda } from '@/src/store/useAgenda';

export function SearchMatch({ client, upcoming }: Match): ReactElement {
  const members = useBook((book) => book.members);
  const services = useBook((book) => book.services);
  const format = useFormat();
  return (
    <Card flush>
      <Row style={styles.head}>
        <Text
          role="heading"
          aria-level={2}
          variant="subheading"
          style={styles.grow}
        >
          {client.name}
        </Text>
        <Button
          small
          kind="secondary"
          label={t('agenda.book')}
          aria-label={t('agenda.search.book', { client: client.name })}
          onPress={() => startBooking({ clientId: client.id })}
        />
      </Row>
      {upcoming.length === 0 && (
        <Text color="soft" style={styles.none}>
          {t('agenda.search.none')}
        </Text>
      )}
      {upcoming.map((booking) => (
        <Row key={booking.id} gap={0} style={styles.visit}>
          <ListRow
            title={`${format.date(booking.start)}, ${format.time(booking.start)}`}
            subtitle={[
              t(`common.status.${standingOf(booking)}`),
              barberName({ members }, booking.memberId),
              serviceNames({ services }, booking.serviceIds),
            ].join(' · ')}
            danger={booking.status === 'cancelled'}
            trailing={null}
            onPress={() => openAppointment(booking.id)}
            style={styles.grow}
          />
          <IconButton
            icon={CalendarDays}
            label={t('agenda.search.show', {
              date: format.date(booking.start),
            })}
            onPress={() => {
              showInAgenda(Date.parse(booking.start), booking.memberId);
              goBack();
            }}
          />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingTop: SPACE.xs },
  grow: { flex: 1 },
  none: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  visit: { paddingRight: SPACE.lg },
});
