import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ClientSearch } from '@/src/components/clients/ClientSearch';
import { NoClients } from '@/src/components/clients/NoClients';
import { Banner } from '@/src/components/common/Banner';
import { IconButton } from '@/src/components/common/IconButton';
import { Screen } from '@/src/components/common/Screen';
import { SPACE } from '@/src/constants/theme';
import { useFocusedBook } from '@/src/hooks/useFocusedBook';
import { t } from '@/src/i18n';
import { searchClients } from '@/src/lib/client-search';

const openClient = (id: string): void => router.push(`/client/${id}`);

const addClient = (searched?: string): void =>
  router.push({
    pathname: '/client/edit',
    params: searched ? { searched } : {},
  });

export function ClientsScreen(): ReactElement {
  const { clients, shop, allClients } = useFocusedBook();
  const count = searchClients(clients, '').length;

  return (
    <Screen
      scroll={false}
      title={t('common.tabs.clients')}
      subtitle={count && allClients ? t('clients.count', { count }) : undefined}
      actions={
        <IconButton
          icon={UserPlus}
          kind="filled"
          label={t('clients.add')}
          onPress={() => addClient()}
          style={styles.add}
        />
      }
    >
      {!allClients && (
        <Banner
          wrap
          tone="warn"
          text={t('clients.partial')}
          style={styles.notice}
        />
      )}
      {count === 0 ? (
        <NoClients onAdd={() => addClient()} />
      ) : (
        <ClientSearch
          clients={clients}
          shop={shop}
          onPick={openClient}
          renderEmpty={(query) => (
            <NoClients searched onAdd={() => addClient(query.trim())} />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  add: { marginRight: SPACE.sm },
  notice: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
});
