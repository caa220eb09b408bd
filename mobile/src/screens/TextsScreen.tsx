import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { JustShared } from '@/src/components/texts/JustShared';
import { QueueActions } from '@/src/components/texts/QueueActions';
import { TextQueue } from '@/src/components/texts/TextQueue';
import { useTextQueue } from '@/src/hooks/texts/useTextQueue';

export function TextsScreen(): ReactElement {
  const { t } = useTranslation();
  const { texts, justShared, skip } = useTextQueue();
  const [next, ...later] = texts;
  return (
    <Screen
      back
      scroll={!next}
      title={t('texts.queue.title')}
      subtitle={next && t('texts.queue.waiting', { count: texts.length })}
      footer={
        <>
          {justShared && <JustShared text={justShared} />}
          <QueueActions next={next} onSkip={skip} />
        </>
      }
    >
      {next ? (
        <TextQueue next={next} later={later} onSkip={skip} />
      ) : (
        <EmptyState
          icon={CheckCheck}
          title={t('texts.queue.emptyTitle')}
          message={t('texts.queue.emptyMessage')}
        />
      )}
    </Screen>
  );
}
