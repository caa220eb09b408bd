import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface Props extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props): ReactElement {
  return (
    <Field
      hideLabel
      icon={Search}
      placeholder={props.label}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
            style={styles.clear}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -SPACE.sm } });
