import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { RADIUS, SHADOW, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Announced as tabs instead of radio buttons. */
  tabs?: boolean;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tabs,
}: Props<Value>): ReactElement {
  const { colors, dark } = useTheme();
  const thumb = dark ? colors.primary : colors.card;
  const thumbInk = dark ? 'onPrimary' : 'ink';
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fillStrong }]}
    >
      {options.map((option) => {
        const on = option.value === value;
        return (
          <Tap
            key={option.value}
            role={tabs ? 'tab' : 'radio'}
            {...(tabs ? { 'aria-selected': on } : { 'aria-checked': on })}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              on && [styles.on, { backgroundColor: thumb }],
            ]}
          >
            <Text variant="strong" color={on ? thumbInk : 'soft'} center>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.field,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  on: { boxShadow: SHADOW.card },
});
