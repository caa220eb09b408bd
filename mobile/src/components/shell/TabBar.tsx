import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Menu from 'lucide-react-native/icons/menu';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/src/components/banners/OfflineBanner';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';

const TABS = [
  ['agenda', CalendarDays],
  ['clients', Users],
  ['finance', Wallet],
  ['reports', ChartColumn],
  ['more', Menu],
] as const;

interface Props {
  current?: { name: string };
  onPick: (name: string) => void;
}

export function TabBar({ current, onPick }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <OfflineBanner>
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.card,
            borderColor: colors.line,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        {TABS.map(([name, Icon]) => {
          const on = name === current?.name;
          const ink = on ? 'primary' : 'soft';
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={on}
              onPress={() => onPick(name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.icon,
                  on && { backgroundColor: colors.fillStrong },
                ]}
              >
                <Icon
                  size={22}
                  strokeWidth={on ? 2.4 : 1.8}
                  color={colors[ink]}
                />
              </View>
              <Text
                variant="smallStrong"
                color={ink}
                maxFontSizeMultiplier={1.25}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Tap>
          );
        })}
      </View>
    </OfflineBanner>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginHorizontal: -1,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  tab: {
    flex: 1,
    maxWidth: 128,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.sm,
  },
  icon: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: 3,
    borderRadius: RADIUS.field,
  },
});
