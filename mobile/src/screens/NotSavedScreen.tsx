import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { type ReactElement, useEffect } from 'react';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { Text } from '@/src/components/common/Text';
import { NotSavedCard } from '@/src/components/offline/NotSavedCard';
import { t } from '@/src/i18n';
import { goBack } from '@/src/lib/navigation';
import { dismissToast } from '@/src/lib/toast';
import { useDevice } from '@/src/store/useDevice';

export function NotSavedScreen(): ReactElement {
  const losses = useDevice((state) => state.notSaved);
  // The toast about it would only cover the list.
  useEffect(dismissToast, []);
  const count = losses.length;
  return (
    <Screen back title={t('offline.notSaved.title')}>
      {count ? (
        <Text color="soft">{t('offline.notSaved.intro', { count })}</Text>
      ) : (
        <EmptyState
          icon={CloudCheck}
          title={t('offline.notSaved.empty')}
          message={t('offline.notSaved.emptyHint')}
        >
          <Button
            small
            kind="secondary"
            label={t('common.done')}
            onPress={goBack}
          />
        </EmptyState>
      )}
      {losses.map((loss) => (
        <NotSavedCard key={loss.opId} loss={loss} />
      ))}
    </Screen>
  );
}
