import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { View } from '@/src/components/host/View';
import { Text } from './Text';

export interface LabelledProps {
  label: string;
  /** The label is then only spoken. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control between its label and its hint or error. */
export function Labelled({
  label,
  hideLabel,
  hint,
  error,
  style,
  children,
}: LabelledProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.group, style]}>
      {!hideLabel && (
        <Text variant="strong" color="soft">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="smallStrong" color="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="small" color="soft">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
