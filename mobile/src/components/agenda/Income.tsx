import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { SPACE } from '@/src/constants/theme';
import { useTodayIncome } from '@/src/hooks/finance/useTodayIncome';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';

export function Income(): ReactElement {
  const { tints } = useTheme();
  const amount = useTodayIncome();
  return (
    <Tap
      aria-label={`${t('agenda.income')}, ${amount}`}
      onPress={() => router.navigate('/finance')}
      style={styles.income}
    >
      <Text variant="small" color="soft" maxFontSizeMultiplier={1.2}>
        {t('agenda.income')}
      </Text>
      <Text
        variant="item"
        maxFontSizeMultiplier={1.2}
        style={{ color: tints.good.text }}
      >
        {amount}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  // The amount lines up with the date, though it is read second.
  income: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xs,
  },
});
