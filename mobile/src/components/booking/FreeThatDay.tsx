import { formatDay } from '@barbershop/rules/dates';
import { dayOf } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { Text } from '@/src/components/common/Text';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { timesOn } from '@/src/lib/booking/find-times';
import { atTime } from '@/src/lib/booking/values';
import { bookableBarbers } from '@/src/lib/lookups';
import { DayTimes } from './DayTimes';

/** The chosen barber's room on the chosen day, so that most moves are one tap. */
export function FreeThatDay({ form }: { form: BookingForm }): ReactElement {
  const { book, values, plan } = form;
  const day = dayOf(values.start, book.shop.timeZone);
  const date = formatDay(day);
  const times = timesOn(book, day, {
    barbers: bookableBarbers(book).filter(({ id }) => id === values.memberId),
    minutes: plan.minutes,
    part: 'any',
    notBefore: useNow(),
    exceptId: values.id,
  });
  return times.length ? (
    <DayTimes
      title={t('booking.find.freeOn', { date })}
      day={day}
      times={times}
      few={12}
      chosen={values.start}
      onPick={(time) => form.set(atTime(time))}
    />
  ) : (
    <Text color="soft">{t('booking.find.fullOn', { date })}</Text>
  );
}
