import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap, type TapProps } from '@/src/components/common/Tap';
import { Text } from '@/src/components/common/Text';
import { SPACE } from '@/src/constants/theme';

/** A lesser action beside a heading. Its target is taller than the line it sits in. */
export function TextLink({
  label,
  ...rest
}: TapProps & { label: string }): ReactElement {
  return (
    <Tap {...rest} style={styles.target}>
      <Text variant="strong" color="soft" style={styles.words}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', marginVertical: -SPACE.sm },
  words: { textDecorationLine: 'underline' },
});
