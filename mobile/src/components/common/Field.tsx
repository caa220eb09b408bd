import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { View } from '@/src/components/host/View';
import { FONT, SPACE } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Labelled, type LabelledProps } from './Labelled';
import { useFieldBox } from './useFieldBox';

export interface FieldProps
  extends Omit<TextInputProps, 'style'>, LabelledProps {
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  icon: Icon,
  trailing,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox(error, focused);
  return (
    <Labelled {...{ label, hideLabel, hint, error, style }}>
      <View style={box}>
        {Icon && <Icon size={20} color={colors.soft} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.soft}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            { color: colors.ink },
          ]}
        />
        {trailing}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACE.md,
    fontFamily: FONT.regular,
    // Safari zooms into anything smaller.
    fontSize: 16,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
});
