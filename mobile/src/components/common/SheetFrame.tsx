import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, RADIUS, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { useCoveredSheet } from '@/src/hooks/useTopLayer';
import { t } from '@/src/i18n';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { usePullDown } from './usePullDown';

export interface SheetFrameProps {
  visible?: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** iOS and the web only: the sheet has left the screen. */
  onDismiss?: () => void;
  /** Keeps its full height, so that a filtered list does not jump. */
  tall?: boolean;
  children: ReactNode;
}

/** The scrim, panel and title that sheets and dialogs share. */
export function SheetFrame({
  visible = true,
  title,
  subtitle,
  onClose,
  onDismiss,
  tall,
  children,
}: SheetFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { pulled, grip } = usePullDown(onClose);
  const covered = useCoveredSheet(visible);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      aria-hidden={Platform.OS === 'web' && covered}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, paddingTop: insets.top + SPACE.xl },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.panel,
            tall && styles.tall,
            {
              backgroundColor: colors.page,
              borderColor: colors.line,
              paddingBottom: insets.bottom,
              top: pulled,
            },
          ]}
        >
          <View {...grip} style={styles.grip}>
            <View
              style={[styles.handle, { backgroundColor: colors.fillStrong }]}
            />
            <View style={styles.head}>
              <View style={styles.titles}>
                <Text
                  role="heading"
                  variant="heading"
                  maxFontSizeMultiplier={1.4}
                >
                  {title}
                </Text>
                {!!subtitle && <Text color="soft">{subtitle}</Text>}
              </View>
              <IconButton
                icon={X}
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
          {children}
        </View>
        <ToastHost />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  // A browser would take the drag for a scroll or a text selection.
  grip: { touchAction: 'none', userSelect: 'none' } as ViewStyle,
  tall: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  titles: { flex: 1 },
});
