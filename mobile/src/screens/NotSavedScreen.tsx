import type { ReactElement } from 'react';
import { NotSavedCard } from '@/src/components/offline/NotSavedCard';
import { TroubleList } from '@/src/components/offline/TroubleList';
import { t } from '@/src/i18n';
import { useDevice } from '@/src/store/useDevice';

export function NotSavedScreen(): ReactElement {
  const losses = useDevice((state) => state.notSaved);
  return (
    <TroubleList
      title={t('offline.notSaved.title')}
      intro={t('offline.notSaved.intro', { count: losses.length })}
      empty={{
        title: t('offline.notSaved.empty'),
        message: t('offline.notSaved.emptyHint'),
      }}
    >
      {losses.map((loss) => (
        <NotSavedCard key={loss.opId} loss={loss} />
      ))}
    </TroubleList>
  );
}
