import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { Labelled, type LabelledProps } from './Labelled';
import { Tap } from './Tap';
import { Text } from './Text';
import { useFieldBox } from './useFieldBox';

interface Props extends LabelledProps {
  /** The value in words. */
  text?: string;
  icon?: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a field and opens a picker. */
export function PickerField({
  text,
  icon: Icon = ChevronDown,
  disabled,
  onPress,
  ...labelled
}: Props): ReactElement {
  const { colors } = useTheme();
  const box = useFieldBox(labelled.error);
  const shown = text ?? t('common.choose');
  return (
    <Labelled {...labelled}>
      <Tap
        aria-label={`${labelled.label}, ${shown}`}
        disabled={disabled}
        style={box}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Text variant="item" color={text ? 'ink' : 'soft'} style={styles.value}>
          {shown}
        </Text>
        <Icon size={18} color={colors.soft} />
      </Tap>
    </Labelled>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
