import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { RADIUS, SHADOW, SPACE } from '@/src/constants/theme';
import type { MoveState } from '@/src/hooks/agenda/useMoveState';
import { useBook, useIsOwner } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { barberName, clientName } from '@/src/lib/lookups';
import { explainSlot } from '@/src/lib/slot-reason';
import { confirmMove } from '@/src/services/agenda';
import { setMove } from '@/src/store/useMove';

/** Says where the carried booking would go, and confirms it in one tap. */
export function MoveBar({ move }: { move: MoveState }): ReactElement {
  const { colors } = useTheme();
  const book = useBook((whole) => whole);
  const isOwner = useIsOwner();
  const format = useFormat();
  const { booking, to, span, problem, unmoved } = move;
  const allowed = !unmoved && (!problem || (isOwner && problem !== 'overlap'));
  const client = clientName(book, booking.clientId);
  const [title, detail] = problem
    ? [
        t('booking.slotTaken'),
        explainSlot(book, problem, {
          ...span,
          memberId: to.memberId,
          id: booking.id,
        }),
      ]
    : unmoved
      ? [client, t('agenda.move.hint')]
      : [
          t('agenda.move.to', {
            times: format.times(span),
            barber: barberName(book, to.memberId),
          }),
          `${format.date(span.start)} · ${client}`,
        ];
  return (
    <Row
      gap={0}
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: problem ? colors.danger : colors.outline,
        },
      ]}
    >
      <IconButton
        icon={X}
        label={t('common.cancel')}
        onPress={() => setMove(null)}
      />
      <View role="status" style={styles.words}>
        <Text variant="strong" color={problem ? 'danger' : 'ink'}>
          {title}
        </Text>
        <Text variant="small" color="soft">
          {detail}
        </Text>
      </View>
      {allowed && !move.held && (
        <Button
          small
          label={t(problem ? 'agenda.move.override' : 'agenda.move.confirm')}
          onPress={() => confirmMove(problem !== null)}
          style={styles.confirm}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    minHeight: 64,
    paddingVertical: 6,
    paddingLeft: 2,
    paddingRight: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.raised,
  },
  words: { flex: 1, paddingRight: SPACE.sm },
  confirm: { minWidth: 84, maxWidth: '45%', minHeight: 48 },
});
