import { useLocalSearchParams } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { OwnerOnly } from '@/src/components/shell/OwnerOnly';
import { MemberEditor } from '@/src/components/team/MemberEditor';
import { useBook } from '@/src/hooks/useBook';

/** One's own profile, or for the owner any barber's. */
export function MemberScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useBook((book) => book.me);
  const member = useBook((book) => book.members.get(id));
  if (me.role !== 'owner' && id !== me.id)
    return <OwnerOnly title={t('team.title')} />;
  if (member?.active) return <MemberEditor key={id} member={member} />;
  return (
    <Screen back title={t('team.title')}>
      <EmptyState icon={UserX} title={t('team.gone')} />
    </Screen>
  );
}
