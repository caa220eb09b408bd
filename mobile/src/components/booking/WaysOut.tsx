import { slotProblem, type SlotCode } from '@barbershop/rules/availability';
import { MINUTE } from '@barbershop/rules/time';
import { diaryOf, type Book } from '@barbershop/sync/book';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { Chip } from '@/src/components/common/Chip';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { useTimeColumns } from '@/src/hooks/booking/useTimeColumns';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { wellApart } from '@/src/lib/booking/find-times';
import type { Visit } from '@/src/lib/booking/plan';
import { formatFor } from '@/src/lib/format';
import { bookableBarbers } from '@/src/lib/lookups';
import { nearestFree, type Destination } from '@/src/lib/moves';
import { explainSlot } from '@/src/lib/slot-reason';
import { NearestTimes } from './NearestTimes';

interface Props {
  book: Book;
  visit: Visit;
  problem: SlotCode;
  onPick: (time: Destination) => void;
  onOverride: () => void;
}

/** Why a time is taken, and what can be had in its place. */
export function WaysOut({
  book,
  visit,
  problem,
  onPick,
  onOverride,
}: Props): ReactElement {
  const { id, memberId, start, end } = visit;
  const minutes = (end - start) / MINUTE;
  const now = useNow();
  // A booking written down afterwards is looking for room in the past too.
  const earliest = end < now ? 0 : now;
  const count = Math.max(3, useTimeColumns());
  const wanted = { memberId, start, minutes, exceptId: id };
  const times = wellApart(
    nearestFree(book, wanted, earliest, 4 * count),
    count,
  );
  const others = bookableBarbers(book).filter(
    (barber) =>
      barber.id !== memberId &&
      !slotProblem(diaryOf(book, barber, visit), visit),
  );
  return (
    <>
      <Text>{explainSlot(book, problem, visit)}</Text>
      {times.length ? (
        <NearestTimes times={times} onPick={onPick} />
      ) : (
        <Text color="soft">{t('booking.when.nothingNear')}</Text>
      )}
      {others.length > 0 && (
        <Row wrap gap={6}>
          <Text variant="smallStrong" color="soft">
            {t('booking.when.freeThen', {
              time: formatFor(book.shop).time(start),
            })}
          </Text>
          {others.map(({ id: otherId, displayName }) => (
            <Chip
              key={otherId}
              label={displayName}
              aria-label={t('booking.when.giveTo', { barber: displayName })}
              onPress={() => onPick({ memberId: otherId, start })}
            />
          ))}
        </Row>
      )}
      {problem !== 'overlap' && book.me.role === 'owner' && (
        <Button
          small
          kind="secondary"
          label={t(id ? 'booking.when.moveAnyway' : 'booking.when.anyway')}
          onPress={onOverride}
        />
      )}
    </>
  );
}
