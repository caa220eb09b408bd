import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { signOut } from '@/src/services/account';
import { useDevice } from '@/src/store/useDevice';

export function FindingShopScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useDevice((state) => state.online);
  return (
    <Screen>
      {online ? (
        <EmptyState icon={Store} title={t('auth.finding.title')} />
      ) : (
        <EmptyState
          icon={CloudOff}
          title={t('auth.finding.offline')}
          message={t('auth.finding.offlineHint')}
        >
          <Button
            kind="ghost"
            label={t('settings.signOut.action')}
            onPress={signOut}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
