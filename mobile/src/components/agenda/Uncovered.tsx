import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Loading } from '@/src/components/common/Loading';
import type { Coverage } from '@/src/hooks/useServerRead';
import { t } from '@/src/i18n';

/** Stands in for dates that the phone does not hold, which must not look free. */
export function Uncovered({
  coverage,
}: {
  coverage: Exclude<Coverage, 'ready'>;
}): ReactElement {
  return coverage === 'loading' ? (
    <Loading />
  ) : (
    <EmptyState
      icon={CloudOff}
      title={t('agenda.history.title')}
      message={t('agenda.history.message')}
    />
  );
}
