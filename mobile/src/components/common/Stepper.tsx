import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/src/i18n';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** The value in words, such as "2 weeks". */
  text?: string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  text,
}: Props): ReactElement {
  return (
    <Row wrap spread>
      <Text variant="item">{label}</Text>
      <Row>
        <IconButton
          icon={Minus}
          kind="filled"
          label={t('common.less', { label })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text
          variant="item"
          center
          tabular
          aria-live="polite"
          style={styles.value}
        >
          {text ?? value}
        </Text>
        <IconButton
          icon={Plus}
          kind="filled"
          label={t('common.more', { label })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 64 } });
