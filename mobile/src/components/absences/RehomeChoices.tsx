import type { Appointment } from '@barbershop/rules/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/src/components/common/Chip';
import { SPACE } from '@/src/constants/theme';
import { useFocusedBook } from '@/src/hooks/useFocusedBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { homesFor } from '@/src/lib/affected';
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
  const book = useFocusedBook();
  const format = useFormat();
  const now = useNow();

  const wordsFor = ({ start, memberId }: Destination) => {
    const barber = barberName(book, memberId);
    if (start === Date.parse(booking.start)) {
      return {
        label: barber,
        detail: t('absences.affected.sameTime'),
        'aria-label': t('absences.affected.giveTo', { barber }),
      };
    }
    const label = format.time(start);
    const sameDay = format.dayOf(start) === format.dayOf(booking.start);
    const when = sameDay ? t('absences.affected.sameDay') : format.date(start);
    const detail =
      memberId === booking.memberId
        ? when
        : t('absences.affected.withBarber', { when, barber });
    return {
      label,
      detail,
      'aria-label': t('absences.affected.moveTo', {
        when: `${label}, ${detail}`,
      }),
    };
  };

  return (
    <ScrollView
      key={booking.id}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {homesFor(book, booking, now, barberLeaving).map((home) => (
        <Chip
          key={home.memberId}
          {...wordsFor(home)}
          onPress={() => void saveOrExplain([moveChange(booking, home)])}
          style={styles.chip}
        />
      ))}
      <Chip
        label={t('absences.affected.otherTime')}
        style={styles.chip}
        onPress={() =>
          router.push({ pathname: '/reschedule', params: { id: booking.id } })
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  chip: { paddingHorizontal: SPACE.md },
  chips: { gap: 6, minHeight: 48, paddingHorizontal: SPACE.lg },
});
