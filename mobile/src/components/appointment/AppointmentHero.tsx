import { minutesLong } from '@barbershop/rules/appointments';
import type { Appointment } from '@barbershop/rules/records';
import { followingVisits } from '@barbershop/rules/series';
import { isAwaited, isFinal, showsConflict } from '@barbershop/rules/status';
import { MINUTE, daysBetween, spanOf } from '@barbershop/rules/time';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge } from '@/src/components/common/Badge';
import { Row } from '@/src/components/common/Row';
import { StatusBadge } from '@/src/components/common/StatusBadge';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { LIGHT, RADIUS, SPACE } from '@/src/constants/theme';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useNow } from '@/src/hooks/useNow';
import { ThemeContext, useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import type { Format } from '@/src/lib/format';
import { barberName, serviceNames } from '@/src/lib/lookups';
import { priceOf } from '@/src/lib/booking/wording';
import { HeroFact } from './HeroFact';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;
/** Largest first: a narrow phone and a long range of times each take one step down. */
const TIME_SIZES = ['display', 'title', 'heading'] as const;

function dayInWords(start: string, now: number, format: Format): string {
  const [day, today] = [format.dayOf(start), format.dayOf(now)];
  const near = NEAR_DAYS[daysBetween(today, day) + 1];
  if (near) return `${t(`appointment.${near}`)}, ${format.date(start)}`;
  const thisYear = day.slice(0, 4) === today.slice(0, 4);
  return format.date(start, thisYear ? 'EEEE d MMM' : 'EEE d MMM yyyy');
}

export function AppointmentHero({
  booking,
}: {
  booking: Appointment;
}): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const format = useFormat();
  const now = useNow();
  const book = useBook((whole) => whole);
  const { start, end } = spanOf(booking);
  const late = isAwaited(booking.status) && now > start && now < end;
  const later = followingVisits(book.appointments.values(), booking).length;
  const times = format.times(booking);
  return (
    <View style={[styles.card, { backgroundColor: colors.hero }]}>
      <Row spread wrap>
        <Text variant="label" color="onHeroSoft">
          {dayInWords(booking.start, now, format)}
        </Text>
        {/* The card is dark in both themes, and pale badges stand out on it. */}
        <ThemeContext value={LIGHT}>
          <Row gap={SPACE.xs} wrap style={styles.badges}>
            {late && (
              <Badge
                tone="warn"
                label={t('appointment.late', {
                  count: Math.ceil((now - start) / MINUTE),
                })}
              />
            )}
            {showsConflict(booking) && <StatusBadge status="conflict" />}
            <StatusBadge status={booking.status} />
          </Row>
        </ThemeContext>
      </Row>
      <Text
        variant={TIME_SIZES[Number(width < 380) + Number(times.length > 14)]}
        color="onHero"
        style={booking.status === 'cancelled' && styles.struck}
      >
        {times}
      </Text>
      <Text variant="item" color="onHeroSoft">
        {serviceNames(book, booking.serviceIds)}
      </Text>
      <View style={[styles.rule, { backgroundColor: colors.onHeroSoft }]} />
      <View style={styles.facts}>
        <HeroFact
          label={t('appointment.barber')}
          value={barberName(book, booking.memberId)}
        />
        <HeroFact
          label={t('appointment.length')}
          value={t('appointment.minutes', { count: minutesLong(booking) })}
        />
        {!isFinal(booking.status) && (
          <HeroFact
            label={t('appointment.price')}
            value={priceOf(book, booking.serviceIds)}
          />
        )}
        {!!booking.seriesId && (
          <HeroFact
            label={t('appointment.standing')}
            value={
              later
                ? t('appointment.moreVisits', { count: later })
                : t('appointment.lastVisit')
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    padding: 20,
    paddingVertical: 18,
    borderRadius: RADIUS.sheet,
  },
  struck: { textDecorationLine: 'line-through' },
  rule: { height: 1, marginVertical: 10, opacity: 0.22 },
  badges: { flexShrink: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.sm,
    columnGap: SPACE.lg,
  },
});
