import { removeUnder } from '@barbershop/sync/keys';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { t } from '@/src/i18n';
import { confirm } from '@/src/lib/dialog';
import { toastError } from '@/src/lib/toast';
import { restartApp } from '@/src/services/start';

async function startAfresh(): Promise<void> {
  const sure = await confirm({
    title: t('offline.unreadable.eraseTitle'),
    message: t('offline.unreadable.eraseMessage'),
    confirmLabel: t('offline.unreadable.eraseConfirm'),
    danger: true,
  });
  if (!sure) return;
  await removeUnder(AsyncStorage, 'barbershop/');
  await restartApp();
}

export function Unreadable(): ReactElement {
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('common.retry')}
            onPress={() => void restartApp().catch(toastError)}
          />
          <Button
            small
            kind="dangerGhost"
            label={t('offline.unreadable.erase')}
            onPress={() => void startAfresh().catch(toastError)}
          />
        </>
      }
    >
      <EmptyState
        icon={DatabaseZap}
        title={t('offline.unreadable.title')}
        message={t('offline.unreadable.message')}
      />
    </Screen>
  );
}
