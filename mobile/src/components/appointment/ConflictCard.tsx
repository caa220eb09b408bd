import { minutesLong } from '@barbershop/rules/appointments';
import { slotProblem } from '@barbershop/rules/availability';
import type { Appointment } from '@barbershop/rules/records';
import { spanOf } from '@barbershop/rules/time';
import { diaryOf } from '@barbershop/sync/book';
import type { ReactElement } from 'react';
import { NearestTimes } from '@/src/components/booking/NearestTimes';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Text } from '@/src/components/common/Text';
import { useBook } from '@/src/hooks/useBook';
import { useNow } from '@/src/hooks/useNow';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { nearestFree, type Destination } from '@/src/lib/moves';
import { explainSlot } from '@/src/lib/slot-reason';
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
  const { id, memberId } = booking;
  const slot = { id, memberId, ...spanOf(booking) };
  const member = book.members.get(memberId);
  const problem = member && slotProblem(diaryOf(book, member, slot), slot);
  const wanted = { ...slot, minutes: minutesLong(booking), exceptId: id };
  const times = problem ? nearestFree(book, wanted, now) : [];
  const move = (to: Destination): void =>
    void moveAndText(booking, to).then(
      (refusal) => refusal && toastError(refusal),
      toastError,
    );
  return (
    <Card accent={tints.bad.edge}>
      <Text variant="item">{t('appointment.conflict.title')}</Text>
      <Text color="soft">
        {problem
          ? explainSlot(book, problem, slot)
          : t('appointment.conflict.freeAgain')}
      </Text>
      {!problem && (
        <Button
          small
          label={t('appointment.conflict.keepTime')}
          onPress={() => move(slot)}
        />
      )}
      {times.length > 0 && (
        <>
          <Text variant="strong">{t('appointment.conflict.pick')}</Text>
          <NearestTimes times={times} onPick={move} />
        </>
      )}
    </Card>
  );
}
