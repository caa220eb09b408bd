import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { t } from '@/src/i18n';

interface Props {
  /** There are clients, but none that match. */
  searched?: boolean;
  onAdd: () => void;
}

export function NoClients({ searched, onAdd }: Props): ReactElement {
  return (
    <EmptyState
      icon={Users}
      title={t(searched ? 'common.noMatches' : 'clients.empty')}
      message={searched ? undefined : t('clients.emptyHint')}
    >
      <Button icon={UserPlus} label={t('clients.addNew')} onPress={onAdd} />
    </EmptyState>
  );
}
