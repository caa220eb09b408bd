import { formatDay } from '@barbershop/rules/dates';
import { dayOf } from '@barbershop/rules/time';
import { useState, type ReactElement } from 'react';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { freeDays } from '@/src/lib/booking/find-times';
import { atTime } from '@/src/lib/booking/values';
import { bookableBarbers } from '@/src/lib/lookups';
import { DayTimes } from './DayTimes';

const DAYS = 3;

/** The barber's room on the chosen day and the next ones, so that most moves are one tap. */
export function FreeSoon({ form }: { form: BookingForm }): ReactElement {
  const { book, values, plan } = form;
  const now = useNow();
  const chosenDay = dayOf(Math.max(now, values.start), book.shop.timeZone);
  const [from, setFrom] = useState(chosenDay);
  const search = {
    barbers: bookableBarbers(book).filter(({ id }) => id === values.memberId),
    minutes: plan.minutes,
    part: 'any' as const,
    notBefore: now,
    exceptId: values.id,
  };
  const days = freeDays(book, from, search, DAYS);
  // Picking one of the days shown must not move them.
  if (chosenDay !== from && !days.some(({ day }) => day === chosenDay))
    setFrom(chosenDay);

  return (
    <View>
      {days[0]?.day !== from && (
        <Text color="soft">
          {t('booking.find.fullOn', { date: formatDay(from) })}
        </Text>
      )}
      {days.map(({ day, times }) => (
        <DayTimes
          key={day}
          day={day}
          times={times}
          rows={day === from ? 2 : 1}
          chosen={values.start}
          onPick={(time) => form.set(atTime(time))}
        />
      ))}
    </View>
  );
}
