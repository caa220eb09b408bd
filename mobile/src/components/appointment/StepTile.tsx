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
  const label = t(`appointment.steps.${step}`);
  const ink = notYet ? 'soft' : step === 'cancel' ? 'danger' : 'ink';
  return (
    <Tap
      aria-label={label}
      accessibilityHint={notYet}
      onPress={onPress}
      style={[
        styles.tile,
        {
          minWidth: LEAST_WIDTH * Math.min(fontScale, 2),
          backgroundColor: notYet ? colors.clear : colors.card,
          borderColor: colors.line,
        },
      ]}
    >
      <Icon size={20} color={colors[ink]} />
      <View>
        <Text variant="smallStrong" color={ink} center>
          {label}
        </Text>
        {!!notYet && (
          <Text variant="small" color="soft" center>
            {notYet}
          </Text>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 64,
    padding: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
