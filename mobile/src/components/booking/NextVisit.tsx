import type { Appointment } from '@barbershop/rules/records';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/src/components/common/Banner';
import { Chip } from '@/src/components/common/Chip';
import { HeroCard } from '@/src/components/common/HeroCard';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { SPACE } from '@/src/constants/theme';
import type { BookingForm } from '@/src/hooks/booking/useBookingForm';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import {
  AGAIN_WEEKS,
  sameOrNearest,
  usualTimeIn,
} from '@/src/lib/booking/opening';
import { atTime } from '@/src/lib/booking/values';
import { timesWithBarber } from '@/src/lib/booking/wording';
import { formatFor } from '@/src/lib/format';
import { haptics } from '@/src/lib/haptics';

interface Props {
  form: BookingForm;
  /** The visit that is being repeated. */
  after: Appointment;
}

export function NextVisit({ form, after }: Props): ReactElement {
  const { book, values, plan } = form;
  const { weeksAhead, memberId, start } = values;
  const format = formatFor(book.shop);
  const now = useNow();
  const usualWeeks = book.clients.get(after.clientId)?.figures.usualWeeks;
  const wanted = weeksAhead ? usualTimeIn(book, after, weeksAhead, now) : start;

  const pick = (weeks: number): void => {
    const usual = { memberId, start: usualTimeIn(book, after, weeks, now) };
    haptics.tick();
    form.set({
      ...atTime(sameOrNearest(book, usual, plan.minutes, now)),
      weeksAhead: weeks,
      everyWeeks: weeks,
    });
  };

  return (
    <>
      <HeroCard
        label={t('booking.again.next')}
        value={format.date(start)}
        detail={timesWithBarber(book, plan.first)}
        style={styles.hero}
      />
      <Row
        wrap
        gap={SPACE.xs}
        role="radiogroup"
        aria-label={t('booking.again.interval')}
      >
        {AGAIN_WEEKS.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={String(count)}
            detail={t('booking.again.unit', { count })}
            aria-label={t('booking.again.in', { count })}
            selected={count === weeksAhead}
            onPress={() => pick(count)}
            style={styles.weeks}
          />
        ))}
      </Row>
      {!!usualWeeks && (
        <Text color="soft" center style={styles.usual}>
          {t('booking.again.usual', { count: usualWeeks })}
        </Text>
      )}
      {wanted !== start && (
        <Banner
          wrap
          icon={Info}
          text={t('booking.again.nearestInstead', {
            date: format.date(wanted),
            time: format.time(wanted),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: SPACE.lg },
  usual: { marginTop: -SPACE.sm },
  weeks: { flexGrow: 1, paddingHorizontal: 0 },
});
