import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewProps } from '@/src/components/host/props';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';

interface Props extends ViewProps {
  gap?: number;
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

export function Row({
  gap = SPACE.sm,
  wrap,
  spread,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        { gap },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
