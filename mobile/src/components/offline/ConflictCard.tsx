import type { Appointment } from '@barbershop/rules/records';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { NearestTimes } from '@/src/components/booking/NearestTimes';
import { Banner } from '@/src/components/common/Banner';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { useConflict } from '@/src/hooks/offline/useConflict';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { appointmentHref } from '@/src/lib/appointment-href';
import { clientName, serviceNames } from '@/src/lib/lookups';

interface Props {
  booking: Appointment;
  onAllFixed: () => void;
}

export function ConflictCard({ booking, onAllFixed }: Props): ReactElement {
  const { obstacle, times, moveTo } = useConflict(booking, onAllFixed);
  const client = useBook((book) => clientName(book, booking.clientId));
  const services = useBook((book) => serviceNames(book, booking.serviceIds));
  // As many as fit on one line.
  const room = useWindowDimensions().width < 385 ? 3 : 4;
  const format = useFormat();
  const { tints } = useTheme();
  return (
    <Card role="group" aria-label={client} accent={tints.bad.edge}>
      <View>
        <Text variant="subheading">{client}</Text>
        <Text color="soft">
          {`${format.date(booking.start)} · ${format.times(booking)} · ${services}`}
        </Text>
      </View>
      {obstacle ? (
        <>
          <Banner wrap tone="bad" icon={TriangleAlert} text={obstacle} />
          <Text variant="label" color="soft">
            {t(
              times.length
                ? 'offline.conflicts.nearest'
                : 'offline.conflicts.noneNear',
            )}
          </Text>
          <NearestTimes
            times={times.slice(0, room)}
            onPick={({ start }) => moveTo(start)}
          />
        </>
      ) : (
        <>
          <Banner wrap tone="good" text={t('offline.conflicts.free')} />
          <Button
            small
            label={t('offline.conflicts.keep')}
            onPress={() => moveTo(Date.parse(booking.start))}
          />
        </>
      )}
      <Row wrap style={styles.links}>
        <Button
          small
          kind="ghost"
          label={t('offline.conflicts.otherTime')}
          onPress={() => router.push(`/reschedule?id=${booking.id}`)}
          style={styles.half}
        />
        <Button
          small
          kind="ghost"
          label={t('offline.conflicts.details')}
          onPress={() => router.push(appointmentHref(booking.id))}
          style={styles.half}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { marginVertical: -6 },
  half: { flexGrow: 1 },
});
