import type { Appointment } from '@barbershop/rules/records';
import { followingVisits } from '@barbershop/rules/series';
import { type ReactElement, useState } from 'react';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { ListRow } from '@/src/components/common/ListRow';
import { Sheet } from '@/src/components/common/Sheet';
import { Text } from '@/src/components/common/Text';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { useNow } from '@/src/hooks/useNow';
import { t } from '@/src/i18n';
import { clientName } from '@/src/lib/lookups';
import { canText } from '@/src/lib/owed-texts';
import { cancellation, saveOrExplain } from '@/src/services/appointments';
import { offerText } from '@/src/services/texts';

interface Props {
  booking: Appointment;
  onClose: () => void;
}

export function CancelSheet({ booking, onClose }: Props): ReactElement {
  const book = useBook((whole) => whole);
  const format = useFormat();
  const now = useNow();
  const [following, setFollowing] = useState(false);
  const series = [
    booking,
    ...followingVisits(book.appointments.values(), booking),
  ];
  const visits = following ? series : [booking];
  const worthTexting =
    canText(book, 'cancellation', { ...booking, status: 'cancelled' }) &&
    visits.some(({ end }) => Date.parse(end) > now);

  const cancel = async (withText: boolean): Promise<void> => {
    onClose();
    const changes = visits.map((visit) => cancellation(visit, !withText));
    const appointmentIds = visits.map(({ id }) => id);
    if ((await saveOrExplain(changes)) && withText)
      offerText({ kind: 'cancellation', appointmentIds });
  };

  return (
    <Sheet
      title={t('appointment.cancel.title')}
      subtitle={`${clientName(book, booking.clientId)}, ${format.date(booking.start)}, ${format.time(booking.start)}`}
      onClose={onClose}
    >
      {series.length > 1 && (
        <Card
          flush
          role="radiogroup"
          aria-label={t('appointment.cancel.scope')}
        >
          <ListRow
            title={t('appointment.cancel.one')}
            selected={!following}
            onPress={() => setFollowing(false)}
          />
          <ListRow
            title={t('appointment.cancel.following')}
            subtitle={t('appointment.cancel.range', {
              count: series.length,
              date: format.date((series.at(-1) ?? booking).start),
            })}
            selected={following}
            onPress={() => setFollowing(true)}
          />
        </Card>
      )}
      <Text color="soft">{t('appointment.cancel.final')}</Text>
      {worthTexting && (
        <Button
          kind="danger"
          label={t('appointment.cancel.withText')}
          onPress={() => void cancel(true)}
        />
      )}
      <Button
        kind={worthTexting ? 'secondary' : 'danger'}
        label={t(
          `appointment.cancel.${worthTexting ? 'withoutText' : 'plain'}`,
        )}
        onPress={() => void cancel(false)}
      />
      <Button
        kind="ghost"
        label={t('appointment.cancel.keep')}
        onPress={onClose}
      />
    </Sheet>
  );
}
