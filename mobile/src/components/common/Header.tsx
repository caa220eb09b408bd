import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { SPACE, TARGET } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import { goBack } from '@/src/lib/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** True goes back; a function replaces that. */
  back?: boolean | (() => void);
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  back,
  leading,
  actions,
}: HeaderProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {back ? (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={() => (back === true ? goBack() : back())}
          />
        ) : (
          (leading ?? <View style={styles.spacer} />)
        )}
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="subheading"
          center
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="label"
            color="soft"
            center
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.end]}>
        <View style={[styles.spacer, styles.end]}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACE.sm,
  },
  side: { flexGrow: 1, flexDirection: 'row' },
  // An empty side is as wide as a button, which keeps the title centred.
  spacer: { flexDirection: 'row', minWidth: TARGET },
  end: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1, paddingHorizontal: SPACE.xs },
});
