import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { RADIUS, SPACE } from '@/src/constants/theme';
import type { Offer } from '@/src/hooks/appointment/useSteps';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { STEP_ICONS } from './step-icons';

const LEAST_WIDTH = 88;

/** One that is not allowed stays pressable, so that it can say why. */
export function StepTile({
  step,
  notYet,
  onPress,
}: Offer & { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const Icon = STEP_ICONS[step];
  const ink = notYet ? 'soft' : step === 'cancel' ? 'danger' : 'ink';
  return (
    <View
      style={[
        styles.tile,
        {
          minWidth: LEAST_WIDTH * Math.min(fontScale, 2),
          backgroundColor: notYet ? colors.clear : colors.card,
          borderColor: colors.line,
        },
      ]}
    >
      <Tap accessibilityHint={notYet} onPress={onPress} style={styles.target}>
        <Icon size={20} color={colors[ink]} />
        <Text variant="smallStrong" color={ink} center>
          {t(`appointment.steps.${step}`)}
        </Text>
      </Tap>
      {!!notYet && (
        <Text variant="small" color="soft" center style={styles.reason}>
          {notYet}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignSelf: 'stretch',
    minHeight: 66,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  target: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
  },
  reason: {
    marginTop: -SPACE.xs,
    paddingBottom: SPACE.xs,
    pointerEvents: 'none',
  },
});
