import type { Appointment } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { NearestTimes } from '@/src/components/booking/NearestTimes';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Text } from '@/src/components/common/Text';
import { useBook } from '@/src/hooks/useBook';
import { useNow } from '@/src/hooks/useNow';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { waysOut } from '@/src/lib/conflicts';
import { toastError } from '@/src/lib/toast';
import { moveAndText } from '@/src/services/move';

export function ConflictCard({
  booking,
}: {
  booking: Appointment;
}): ReactElement {
  const { tints } = useTheme();
  const book = useBook((whole) => whole);
  const now = useNow();
  const { obstacle, times } = waysOut(book, booking, now);
  const move = (start: number): void =>
    void moveAndText(booking, { memberId: booking.memberId, start }).then(
      (refusal) => refusal && toastError(refusal),
      toastError,
    );
  return (
    <Card accent={tints.bad.edge}>
      <Text variant="item">{t('appointment.conflict.title')}</Text>
      <Text color="soft">
        {obstacle ?? t('appointment.conflict.freeAgain')}
      </Text>
      {!obstacle && (
        <Button
          small
          label={t('appointment.conflict.keepTime')}
          onPress={() => move(Date.parse(booking.start))}
        />
      )}
      {!!obstacle && times.length > 0 && (
        <>
          <Text variant="strong">{t('appointment.conflict.pick')}</Text>
          <NearestTimes times={times} onPick={({ start }) => move(start)} />
        </>
      )}
    </Card>
  );
}
