import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE, TARGET } from '@/src/constants/theme';
import type { AffectedItem } from '@/src/hooks/absences/useAffected';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import type { AffectedFilter } from '@/src/lib/affected';
import { appointmentHref } from '@/src/lib/appointment-href';
import { barberName, clientName, serviceNames } from '@/src/lib/lookups';
import { cancellation, saveOrExplain } from '@/src/services/appointments';
import { Outcome } from './Outcome';
import { RehomeChoices } from './RehomeChoices';

interface Props {
  item: AffectedItem;
  filter: AffectedFilter;
  onToggleKept: () => void;
}

export function AffectedCard({
  item,
  filter,
  onToggleKept,
}: Props): ReactElement {
  const { was, booking, state } = item;
  const format = useFormat();
  const name = useBook((book) => clientName(book, was.clientId));
  const barber = useBook((book) => barberName(book, was.memberId));
  const services = useBook((book) => serviceNames(book, was.serviceIds));
  const movable = !filter.clientId;
  const when = `${format.date(was.start)}, ${format.time(was.start)}`;
  return (
    <Card role="group" aria-label={`${name}, ${when}`} style={styles.card}>
      <Tap onPress={() => router.push(appointmentHref(was.id))}>
        <Text variant="label" color="soft">
          {when}
        </Text>
        <Text variant="item">{name}</Text>
        <Text color="soft">
          {t('absences.affected.detail', { services, barber })}
        </Text>
      </Tap>
      <View style={movable ? styles.twoRows : styles.oneRow}>
        {state !== 'open' && <Outcome item={item} onUnkeep={onToggleKept} />}
        {state === 'open' && movable && (
          <RehomeChoices booking={booking} barberLeaving={!!filter.leaving} />
        )}
        {state === 'open' && (
          <Row spread wrap style={styles.lesser}>
            <Button
              small
              kind="ghost"
              label={t('absences.affected.keep')}
              onPress={onToggleKept}
            />
            <Button
              small
              kind="dangerGhost"
              label={t('absences.affected.cancel')}
              onPress={() => void saveOrExplain([cancellation(booking)])}
            />
          </Row>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
  // The outcome is as tall as the choices, so the cards below stay where they are.
  oneRow: { minHeight: TARGET },
  twoRows: { minHeight: 48 + SPACE.xs + TARGET - SPACE.sm, gap: SPACE.xs },
  lesser: { marginHorizontal: -SPACE.lg, marginBottom: -SPACE.sm },
});
