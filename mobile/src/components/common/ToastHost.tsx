import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from '@/src/components/host/View';
import { RADIUS, SHADOW, SPACE, TARGET } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { useTopLayer } from '@/src/hooks/useTopLayer';
import { dismissToast, useToast } from '@/src/lib/toast';
import { Tap } from './Tap';
import { Text } from './Text';

const GLANCE_MS = 3000;
const READ_MS = 7000;

/** At the top, clear of the keyboard and the main button; taps pass through. */
export function ToastHost({
  root = false,
}: {
  root?: boolean;
}): ReactElement | null {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const onTop = useTopLayer('toast', root);
  const toast = useToast((state) => state.current);

  useEffect(() => {
    if (!toast || !root) return;
    const timer = setTimeout(
      dismissToast,
      toast.error || toast.action ? READ_MS : GLANCE_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, root]);

  if (!toast || !onTop) return null;
  const { message, error, action } = toast;
  const Icon = error ? CircleAlert : CircleCheck;
  const ink = error ? 'onDanger' : 'onPrimary';
  return (
    <View style={[styles.host, { top: top + SPACE.sm }]}>
      <View
        style={[
          styles.toast,
          { backgroundColor: error ? colors.danger : colors.primary },
        ]}
      >
        <View role="alert" style={styles.message}>
          <View>
            <Icon size={20} color={colors[ink]} />
          </View>
          <Text variant="strong" color={ink} style={styles.text}>
            {message}
          </Text>
        </View>
        {action && (
          <Tap
            style={styles.action}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <Text variant="strong" color={ink} style={styles.link}>
              {action.label}
            </Text>
          </Tap>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    maxWidth: '100%',
    minHeight: TARGET,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.raised,
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
  action: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
