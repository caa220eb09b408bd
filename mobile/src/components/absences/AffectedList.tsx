import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import type { Affected } from '@/src/hooks/absences/useAffected';
import { t } from '@/src/i18n';
import type { AffectedFilter } from '@/src/lib/affected';
import { AffectedCard } from './AffectedCard';

interface Props {
  affected: Affected;
  filter: AffectedFilter;
  intro: string;
}

export function AffectedList({ affected, filter, intro }: Props): ReactElement {
  const { items, open, toggleKept, cancelAll } = affected;
  return (
    <FlashList
      data={items}
      keyExtractor={({ was }) => was.id}
      renderItem={({ item }) => (
        <AffectedCard
          item={item}
          filter={filter}
          onToggleKept={() => toggleKept(item.was.id)}
        />
      )}
      ListHeaderComponent={
        <Text color="soft" style={styles.intro}>
          {intro}
        </Text>
      }
      ListFooterComponent={
        <View style={styles.end}>
          {open.length > 1 && !filter.leaving && (
            <Button
              small
              kind="dangerGhost"
              label={t('absences.affected.cancelAll', { count: open.length })}
              onPress={cancelAll}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  intro: { padding: SPACE.lg, paddingTop: SPACE.xs },
  end: { paddingBottom: SPACE.md },
});
