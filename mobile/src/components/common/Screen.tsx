import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from '@/src/components/host/View';
import { COLUMN_WIDTH, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Footer, type Summary } from './Footer';
import { Header, type HeaderProps } from './Header';

interface Props extends HeaderProps {
  /** False for a screen with its own list: no scrolling and no padding. */
  scroll?: boolean;
  /** Uses a tablet's whole width. */
  wide?: boolean;
  /** Stays between the header and the scrolling part. */
  pinned?: ReactNode;
  footer?: ReactNode;
  summary?: Summary;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  scroll = true,
  wide,
  pinned,
  footer,
  summary,
  scrollRef,
  children,
  ...header
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const column = !wide && styles.column;
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: aboveTabBar ? 0 : insets.bottom,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header.title !== undefined && <Header {...header} />}
        {pinned && <View style={column}>{pinned}</View>}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, column]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {footer && <Footer summary={summary}>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: SPACE.lg,
    padding: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xl,
  },
});
