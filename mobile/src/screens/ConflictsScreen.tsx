import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactElement, useEffect } from 'react';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { Text } from '@/src/components/common/Text';
import { ConflictCard } from '@/src/components/offline/ConflictCard';
import { useBook } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';
import { conflictsIn } from '@/src/lib/conflicts';
import { goBack } from '@/src/lib/navigation';
import { dismissToast } from '@/src/lib/toast';

export function ConflictsScreen(): ReactElement {
  const conflicts = useBook((book) => conflictsIn(book.appointments));
  const navigation = useNavigation();
  // The barber may have left while the server was ruling on the move.
  const leave = (): void => {
    if (navigation.isFocused()) goBack();
  };
  // The toast about it would only cover the list.
  useEffect(dismissToast, []);
  const count = conflicts.length;
  return (
    <Screen back title={t('offline.conflicts.title', { count })}>
      {count ? (
        <Text color="soft">{t('offline.conflicts.intro', { count })}</Text>
      ) : (
        <EmptyState
          icon={CalendarCheck}
          title={t('offline.conflicts.empty')}
          message={t('offline.conflicts.emptyHint')}
        >
          <Button
            small
            kind="secondary"
            label={t('common.done')}
            onPress={goBack}
          />
        </EmptyState>
      )}
      {conflicts.map((booking) => (
        <ConflictCard key={booking.id} booking={booking} onAllFixed={leave} />
      ))}
    </Screen>
  );
}
