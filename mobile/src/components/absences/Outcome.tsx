import { isAwaited } from '@barbershop/rules/status';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/src/components/common/Banner';
import { STATUS_TONES } from '@/src/constants/theme';
import type { AffectedItem } from '@/src/hooks/absences/useAffected';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { barberName } from '@/src/lib/lookups';

interface Props {
  item: AffectedItem;
  onUnkeep: () => void;
}

export function Outcome({
  item: { booking, state },
  onUnkeep,
}: Props): ReactElement {
  const format = useFormat();
  const barber = useBook((book) => barberName(book, booking.memberId));
  const { start, status } = booking;
  if (state === 'kept') {
    return (
      <Banner
        tone="neutral"
        text={t('absences.affected.kept')}
        action={t('absences.undo')}
        onPress={onUnkeep}
        style={styles.outcome}
      />
    );
  }
  const moved = isAwaited(status);
  const when = `${format.date(start)}, ${format.time(start)}`;
  return (
    <Banner
      wrap
      icon={moved ? Check : undefined}
      tone={moved ? 'good' : STATUS_TONES[status]}
      text={
        moved
          ? t('absences.affected.moved', { when, barber })
          : t(`common.status.${status}`)
      }
      style={styles.outcome}
    />
  );
}

const styles = StyleSheet.create({ outcome: { flexGrow: 1 } });
