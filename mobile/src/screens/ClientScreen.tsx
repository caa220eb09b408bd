import Trash from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { ClientActions } from '@/src/components/clients/ClientActions';
import { ClientCard } from '@/src/components/clients/ClientCard';
import { ClientFigures } from '@/src/components/clients/ClientFigures';
import { ClientHistory } from '@/src/components/clients/ClientHistory';
import { ClientPreferences } from '@/src/components/clients/ClientPreferences';
import { EmptyState } from '@/src/components/common/EmptyState';
import { IconButton } from '@/src/components/common/IconButton';
import { Screen } from '@/src/components/common/Screen';
import { useClientDetail } from '@/src/hooks/clients/useClientDetail';
import { t } from '@/src/i18n';

export function ClientScreen(): ReactElement {
  const { book, client, history, coverage, askToDelete } = useClientDetail();
  const living = client && !client.deletedAt;

  return (
    <Screen
      back
      scroll={false}
      title={t('clients.detail.title')}
      actions={
        living && (
          <IconButton
            icon={Trash}
            label={t('clients.remove.button')}
            onPress={askToDelete}
          />
        )
      }
      footer={living && <ClientActions id={client.id} />}
    >
      {client ? (
        <ClientHistory {...{ book, history, coverage }}>
          <ClientCard client={client} />
          <ClientFigures client={client} />
          {living && <ClientPreferences book={book} client={client} />}
        </ClientHistory>
      ) : (
        <EmptyState icon={UserX} title={t('clients.detail.missing')} />
      )}
    </Screen>
  );
}
