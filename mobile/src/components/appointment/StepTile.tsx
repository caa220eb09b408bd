import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Tap } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { RADIUS, SPACE } from '@/src/constants/theme';
import type { Offer } from '@/src/hooks/appointment/useSteps';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { STEP_ICONS } from './step-icons';

interface Props extends Offer {
  /** It has a row to itself. */
  slim: boolean;
  onPress: () => void;
}

const LEAST_WIDTH = 88;

/** One that is not allowed stays pressable, so that it can say why. */
export function StepTile({ step, notYet, slim, onPress }: Props): ReactElement {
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
      <Tap
        accessibilityHint={notYet}
        onPress={onPress}
        style={[styles.target, slim && styles.slim]}
      >
        <Icon size={20} color={colors[ink]} />
        <Text variant={slim ? 'strong' : 'smallStrong'} color={ink} center>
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
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  target: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 10,
  },
  slim: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.sm },
  reason: {
    marginTop: -10,
    paddingBottom: SPACE.sm,
    pointerEvents: 'none',
  },
});
