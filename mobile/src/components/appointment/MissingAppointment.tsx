import CalendarX from 'lucide-react-native/icons/calendar-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Loading } from '@/src/components/common/Loading';
import { Screen } from '@/src/components/common/Screen';
import type { Missing } from '@/src/hooks/appointment/useAppointment';
import { t } from '@/src/i18n';

interface Props {
  reason: Missing;
  onRetry: () => void;
}

export function MissingAppointment({ reason, onRetry }: Props): ReactElement {
  return (
    <Screen back title={t('appointment.title')}>
      {reason === 'loading' && <Loading />}
      {reason === 'unknown' && (
        <EmptyState
          icon={CalendarX}
          title={t('appointment.missing.title')}
          message={t('appointment.missing.message')}
        />
      )}
      {reason === 'offline' && (
        <EmptyState
          icon={WifiOff}
          title={t('appointment.missing.offlineTitle')}
          message={t('appointment.missing.offlineMessage')}
        >
          <Button small label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      )}
    </Screen>
  );
}
