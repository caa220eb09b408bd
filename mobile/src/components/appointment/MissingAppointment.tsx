import CalendarX from 'lucide-react-native/icons/calendar-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Loading } from '@/src/components/common/Loading';
import { Screen } from '@/src/components/common/Screen';
import { useLookUp } from '@/src/hooks/appointment/useLookUp';
import { t } from '@/src/i18n';

export function MissingAppointment({ id }: { id: string }): ReactElement {
  const { state, retry } = useLookUp(id);
  return (
    <Screen back title={t('appointment.title')}>
      {state === 'loading' && <Loading />}
      {state === 'unknown' && (
        <EmptyState
          icon={CalendarX}
          title={t('appointment.missing.title')}
          message={t('appointment.missing.message')}
        />
      )}
      {state === 'offline' && (
        <EmptyState
          icon={WifiOff}
          title={t('appointment.missing.offlineTitle')}
          message={t('appointment.missing.offlineMessage')}
        >
          <Button small label={t('common.retry')} onPress={retry} />
        </EmptyState>
      )}
    </Screen>
  );
}
