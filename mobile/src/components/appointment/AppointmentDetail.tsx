import type { Appointment } from '@barbershop/rules/records';
import { isAwaited } from '@barbershop/rules/status';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useDeferredValue } from 'react';
import { Button } from '@/src/components/common/Button';
import { IconButton } from '@/src/components/common/IconButton';
import { Screen } from '@/src/components/common/Screen';
import { useSteps } from '@/src/hooks/appointment/useSteps';
import { t } from '@/src/i18n';
import { useDevice } from '@/src/store/useDevice';
import { AppointmentHero } from './AppointmentHero';
import { BillCard } from './BillCard';
import { CancelSheet } from './CancelSheet';
import { ClientHeader } from './ClientHeader';
import { NotesCard } from './NotesCard';
import { ReminderCard } from './ReminderCard';
import { STEP_ICONS } from './step-icons';
import { StepGrid } from './StepGrid';
import { TextStatusCard } from './TextStatusCard';
import { Warnings } from './Warnings';

interface Props {
  booking: Appointment;
  /** It was opened from a reminder. */
  reminding: boolean;
}

export function AppointmentDetail({ booking, reminding }: Props): ReactElement {
  const { main, others, unpaid, take, cancelling, stopCancelling } = useSteps(
    booking,
    reminding,
  );
  const waiting = useDevice(
    ({ online, unsynced }) => !online && unsynced.has(booking.id),
  );
  // What is below the hero card follows a frame later, so that the tap is answered first.
  const settled = useDeferredValue(true, false);
  const done = booking.status === 'completed';
  const bill = <BillCard booking={booking} unpaid={unpaid} />;
  const edit = (): void =>
    router.navigate({ pathname: '/book', params: { edit: booking.id } });

  return (
    <Screen
      back
      title={t('appointment.title')}
      subtitle={waiting ? t('appointment.pending') : undefined}
      actions={
        <IconButton icon={Pencil} label={t('common.edit')} onPress={edit} />
      }
      footer={
        main && (
          <Button
            icon={STEP_ICONS[main]}
            label={t(`appointment.steps.${main}`)}
            onPress={() => take(main)}
          />
        )
      }
    >
      <ClientHeader clientId={booking.clientId} settled={settled} />
      {reminding && <ReminderCard booking={booking} />}
      <AppointmentHero booking={booking} />
      {settled && (
        <>
          <Warnings booking={booking} />
          {done && bill}
          <StepGrid others={others} take={take} />
          <NotesCard booking={booking} />
          <TextStatusCard booking={booking} />
          {!done && bill}
        </>
      )}
      {cancelling && isAwaited(booking.status) && (
        <CancelSheet booking={booking} onClose={stopCancelling} />
      )}
    </Screen>
  );
}
