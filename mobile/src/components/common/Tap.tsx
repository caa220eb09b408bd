import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Press } from '@/src/components/host/Press';
import type { PressProps } from '@/src/components/host/props';
import { TARGET } from '@/src/constants/theme';

export type TapProps = PressProps;

export function Tap({ style, ...rest }: TapProps): ReactElement {
  return (
    <Press
      role="button"
      {...rest}
      style={[styles.target, style, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  disabled: { opacity: 0.45 },
});
