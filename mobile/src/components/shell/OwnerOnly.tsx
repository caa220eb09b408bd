import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { t } from '@/src/i18n';

/** What a barber sees on following a link to one of the owner's screens. */
export function OwnerOnly({ title }: { title: string }): ReactElement {
  return (
    <Screen back title={title}>
      <EmptyState icon={Lock} title={t('settings.ownerOnly')} />
    </Screen>
  );
}
