import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface Props extends TapProps {
  text: string;
  selected: boolean;
  ringed?: boolean;
}

/** One choice in the grid of a calendar or a clock. */
export function Cell({
  text,
  selected,
  ringed,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      {...rest}
      style={[
        styles.cell,
        {
          backgroundColor: selected ? colors.primary : colors.clear,
          borderColor: ringed ? colors.primary : colors.clear,
        },
        style,
      ]}
    >
      <Text
        variant="strong"
        color={selected ? 'onPrimary' : 'ink'}
        maxFontSizeMultiplier={1.4}
      >
        {text}
      </Text>
      {children}
    </Tap>
  );
}

const styles = StyleSheet.create({
  cell: {
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.tile,
  },
});
