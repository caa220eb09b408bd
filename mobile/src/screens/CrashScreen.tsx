import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { Providers } from '@/src/components/shell/Providers';
import { t } from '@/src/i18n';

/** It stands in for the root layout, so it brings its own providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Providers>
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title={t('common.crashed')}
          message={t('common.crashedHint')}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </Screen>
    </Providers>
  );
}
