import type { Client } from '@barbershop/rules/records';
import { DAY } from '@barbershop/rules/time';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { ListRow } from '@/src/components/common/ListRow';
import { SearchField } from '@/src/components/common/SearchField';
import { Text } from '@/src/components/common/Text';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { livingClient } from '@/src/lib/booking/opening';
import { likelyClients } from '@/src/lib/booking/suggestions';
import { searchClients } from '@/src/lib/client-search';
import type { Destination } from '@/src/lib/moves';
import { currentBook, now } from '@/src/services/device';
import { ClientChoice } from './ClientChoice';

/** As many as fit above a keyboard. */
const ROWS = 4;
const MORE_ROWS = 20;
const SETTLE_MS = 250;

interface Props {
  slot: Destination;
  error?: string;
  onChoose: (client: Client) => void;
  onAdd: (typed: string) => void;
}

export function ClientPicker({
  slot,
  error,
  onChoose,
  onAdd,
}: Props): ReactElement {
  const clients = useBook((book) => book.clients);
  const allClients = useBook((book) => book.allClients);
  const [query, setQuery] = useState('');
  const [rows, setRows] = useState(ROWS);
  // Worked out once, so that a sync never reorders rows under the thumb.
  const [likely] = useState(() =>
    likelyClients(currentBook(), slot, now(), ROWS + 1),
  );
  const [since] = useState(() => now() - 300 * DAY);
  const typed = query.trim();
  const found = typed
    ? searchClients(clients, typed)
    : likely.flatMap(({ id }) => livingClient({ clients }, id) ?? []);
  const shown = typed ? found.slice(0, rows) : found;

  useEffect(() => {
    // The search index is then built before the first keystroke needs it.
    const timer = setTimeout(() => searchClients(clients, ''), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [clients]);

  return (
    <>
      <SearchField
        label={t('booking.client.search')}
        value={query}
        error={error}
        autoCapitalize="words"
        onChangeText={(text) => {
          setQuery(text);
          setRows(ROWS);
        }}
      />
      <Card flush>
        {shown.map((client, place) => (
          // By place, so that a keystroke rewrites rows and mounts none.
          <ClientChoice
            key={place}
            client={client}
            since={since}
            onChoose={onChoose}
          />
        ))}
        <ListRow
          icon={UserPlus}
          title={
            typed
              ? t('booking.client.addTyped', { typed })
              : t('booking.client.add')
          }
          subtitle={typed && t('booking.client.addHint')}
          trailing={null}
          onPress={() => onAdd(typed)}
        />
        {found.length > shown.length && (
          <Button
            small
            kind="ghost"
            label={t('booking.client.more', {
              count: found.length - shown.length,
            })}
            onPress={() => setRows(rows + MORE_ROWS)}
          />
        )}
      </Card>
      {!allClients && (
        <Text variant="small" color="soft">
          {t('booking.client.partial')}
        </Text>
      )}
    </>
  );
}
