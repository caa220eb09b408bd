import type { Appointment } from '@barbershop/rules/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/src/components/common/Chip';
import { SPACE } from '@/src/constants/theme';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { barbersFreeFor, nearestHome } from '@/src/lib/affected';
import { barberName } from '@/src/lib/lookups';
import { moveChange, type Destination } from '@/src/lib/moves';
import { saveOrExplain } from '@/src/services/appointments';

interface Props {
  booking: Appointment;
  /** Its barber is about to be removed. */
  barberLeaving: boolean;
}

/** Where the booking could go instead. The new text queues up rather than opens. */
export function RehomeChoices({ booking, barberLeaving }: Props): ReactElement {
  const book = useBook((whole) => whole);
  const format = useFormat();
  const now = useNow();
  const goes = barberLeaving || !book.members.get(booking.memberId)?.active;
  const free = barbersFreeFor(book, booking);
  const nearest =
    goes && free.length ? undefined : nearestHome(book, booking, now, goes);
  const move = (to: Destination): void =>
    void saveOrExplain([moveChange(booking, to)]);
  const dateOf = ({ start, memberId }: Destination): string =>
    goes
      ? t('absences.affected.withBarber', {
          when: format.date(start),
          barber: barberName(book, memberId),
        })
      : format.date(start);

  return (
    <ScrollView
      key={booking.id}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {free.map(({ id, displayName }) => (
        <Chip
          key={id}
          label={displayName}
          detail={t('absences.affected.sameTime')}
          aria-label={t('absences.affected.giveTo', { barber: displayName })}
          onPress={() =>
            move({ memberId: id, start: Date.parse(booking.start) })
          }
        />
      ))}
      {nearest && (
        <Chip
          label={format.time(nearest.start)}
          detail={dateOf(nearest)}
          aria-label={t('absences.affected.moveTo', {
            when: `${format.time(nearest.start)}, ${dateOf(nearest)}`,
          })}
          onPress={() => move(nearest)}
        />
      )}
      <Chip
        label={t('absences.affected.otherTime')}
        onPress={() =>
          router.push({ pathname: '/reschedule', params: { id: booking.id } })
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  chips: { gap: 6, minHeight: 48, paddingHorizontal: SPACE.lg },
});
