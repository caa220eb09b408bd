import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap, type TapProps } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { RADIUS, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

interface Props extends TapProps {
  date: string;
  time: string;
  barber?: string;
  /** False under a heading that gives the date, which is then only spoken. */
  showDate?: boolean;
  /** Makes it a radio button. */
  selected?: boolean;
}

/** A free time. Its name reads in the order that it is drawn, for voice control. */
export function TimeChip({
  date,
  time,
  barber,
  showDate,
  selected,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = selected ? colors.primary : colors.fillStrong;
  return (
    <Tap
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={[date, time, barber].filter(Boolean).join(', ')}
      {...rest}
      style={[styles.chip, { backgroundColor }, style]}
    >
      {showDate && (
        <Text variant="small" color="soft">
          {date}
        </Text>
      )}
      <Text variant="strong" color={selected ? 'onPrimary' : 'ink'} center>
        {time}
      </Text>
      {!!barber && (
        <Text variant="small" color="soft" numberOfLines={1}>
          {barber}
        </Text>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.tile,
  },
});
