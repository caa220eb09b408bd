import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ConflictCard } from '@/src/components/offline/ConflictCard';
import { TroubleList } from '@/src/components/offline/TroubleList';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { conflictsIn } from '@/src/lib/conflicts';
import { goBack } from '@/src/lib/navigation';

export function ConflictsScreen(): ReactElement {
  const conflicts = useBook((book) => conflictsIn(book.appointments));
  const count = conflicts.length;
  const navigation = useNavigation();
  // The barber may have left while the server was ruling on the move.
  const leave = (): void => {
    if (navigation.isFocused()) goBack();
  };
  return (
    <TroubleList
      title={t('offline.conflicts.title', { count })}
      intro={t('offline.conflicts.intro', { count })}
      empty={{
        title: t('offline.conflicts.empty'),
        message: t('offline.conflicts.emptyHint'),
      }}
    >
      {conflicts.map((booking) => (
        <ConflictCard key={booking.id} booking={booking} onAllFixed={leave} />
      ))}
    </TroubleList>
  );
}
