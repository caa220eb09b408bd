import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '@/src/components/common/SearchField';
import { SPACE } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import { ClientMatches, type MatchesProps } from './ClientMatches';

export function ClientSearch(props: MatchesProps): ReactElement {
  const [typed, setTyped] = useState('');
  // The letter shows first, and quick typing skips the lists in between.
  const query = useDeferredValue(typed);
  return (
    <>
      <SearchField
        label={t('clients.search')}
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      <ClientMatches {...props} query={query} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
