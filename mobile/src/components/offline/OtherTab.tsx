import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { t } from '@/src/i18n';

export function OtherTab({
  onTakeOver,
}: {
  onTakeOver: () => void;
}): ReactElement {
  return (
    <Screen
      footer={
        <Button label={t('offline.otherTab.useHere')} onPress={onTakeOver} />
      }
    >
      <EmptyState
        icon={AppWindow}
        title={t('offline.otherTab.title')}
        message={t('offline.otherTab.message')}
      />
    </Screen>
  );
}
