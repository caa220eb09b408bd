import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { Sheet } from '@/src/components/common/Sheet';
import { Text } from '@/src/components/common/Text';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { ClientSearch } from './ClientSearch';

interface Props {
  title: string;
  noneLabel: string;
  onPick: (id: string | null) => void;
  onClose: () => void;
}

export function ClientSheet({
  title,
  noneLabel,
  onPick,
  onClose,
}: Props): ReactElement {
  const clients = useBook((book) => book.clients);
  const shop = useBook((book) => book.shop);
  const pick = (id: string | null): void => {
    onPick(id);
    onClose();
  };
  return (
    <Sheet
      tall
      scroll={false}
      title={title}
      onClose={onClose}
      footer={
        <Button kind="secondary" label={noneLabel} onPress={() => pick(null)} />
      }
    >
      <ClientSearch
        clients={clients}
        shop={shop}
        onPick={pick}
        renderEmpty={(query) => (
          <Text color="soft" center>
            {t(query ? 'common.noMatches' : 'clients.empty')}
          </Text>
        )}
      />
    </Sheet>
  );
}
