import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SearchMatch } from '@/src/components/agenda/SearchMatch';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { SearchField } from '@/src/components/common/SearchField';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { useUpcoming } from '@/src/hooks/agenda/useUpcoming';
import { t } from '@/src/i18n';

export function SearchScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const { matches, more } = useUpcoming(query);
  return (
    <Screen
      back
      title={t('agenda.search.title')}
      pinned={
        <View style={styles.field}>
          <SearchField
            autoFocus
            label={t('agenda.search.field')}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
      }
    >
      {matches.map((match) => (
        <SearchMatch key={match.client.id} {...match} />
      ))}
      {more > 0 && (
        <Text color="soft" center>
          {t('common.moreMatches', { count: more })}
        </Text>
      )}
      {matches.length === 0 && (
        <EmptyState
          icon={CalendarSearch}
          title={t(
            query.trim() ? 'common.noMatches' : 'agenda.search.promptTitle',
          )}
          message={t('agenda.search.prompt')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
