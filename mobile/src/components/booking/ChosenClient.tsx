import { formatPhone } from '@barbershop/rules/phone';
import type { Client } from '@barbershop/rules/records';
import { isAwaited } from '@barbershop/rules/status';
import { iso } from '@barbershop/rules/time';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/src/components/common/Avatar';
import { Badge } from '@/src/components/common/Badge';
import { Banner } from '@/src/components/common/Banner';
import { Card } from '@/src/components/common/Card';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { subjectId } from '@/src/lib/booking/opening';
import { bookedElsewhere } from '@/src/lib/booking/plan';
import { formatFor } from '@/src/lib/format';
import { barberName, visitsByClient } from '@/src/lib/lookups';

interface Props {
  form: BookingForm;
  client: Client;
  onChange: () => void;
}

export function ChosenClient({ form, client, onChange }: Props): ReactElement {
  const { book, plan, route } = form;
  const format = formatFor(book.shop);
  const now = iso(useNow());
  const { completed, noShow } = client.figures;
  const elsewhere = bookedElsewhere(book, client.id, plan.first);
  const next = visitsByClient(book.appointments)
    .get(client.id)
    ?.find(
      (visit) =>
        visit.id !== subjectId(route) &&
        visit.start > now &&
        isAwaited(visit.status),
    );
  const facts = [
    client.phone
      ? formatPhone(client.phone, book.shop.country)
      : t('booking.client.noPhone'),
    completed
      ? t('booking.client.visits', { count: completed })
      : t('booking.client.firstVisit'),
  ];
  return (
    <>
      <Card selected style={styles.card}>
        <Row gap={SPACE.md}>
          <Avatar name={client.name} />
          <View style={styles.words}>
            <Text variant="item">{client.name}</Text>
            <Text color="soft">{facts.join(' · ')}</Text>
          </View>
          <IconButton
            icon={X}
            label={t('booking.client.change')}
            onPress={onChange}
          />
        </Row>
        {!!client.preferences && <Text>{client.preferences}</Text>}
        {(noShow > 0 || next) && (
          <Row wrap>
            {noShow > 0 && (
              <Badge
                tone="bad"
                label={t('booking.client.noShows', { count: noShow })}
              />
            )}
            {next && (
              <Badge
                tone="info"
                label={t('booking.client.next', {
                  date: format.date(next.start),
                  time: format.time(next.start),
                })}
              />
            )}
          </Row>
        )}
      </Card>
      {elsewhere && (
        <Banner
          wrap
          tone="warn"
          icon={TriangleAlert}
          text={t('booking.client.elsewhere', {
            client: client.name,
            barber: barberName(book, elsewhere.memberId),
            times: format.times(elsewhere),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.md },
  words: { flex: 1 },
});
