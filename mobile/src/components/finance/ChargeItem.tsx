import type { Refusal } from '@barbershop/rules/refusal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/src/components/common/IconButton';
import { Labelled } from '@/src/components/common/Labelled';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { SPACE } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import type { ChargeValues } from '@/src/lib/charge-form';
import { AmountField } from './AmountField';

interface Props {
  control: Control<ChargeValues>;
  index: number;
  name: string;
  fault: Refusal | null;
  onRemove: () => void;
}

export function ChargeItem({
  control,
  index,
  name,
  fault,
  onRemove,
}: Props): ReactElement {
  const path = `items.${index}.price` as const;
  // The message gets the row's width; the price box is too narrow for it.
  const error = fault?.field === path ? fault.message : undefined;
  return (
    <Labelled label={name} hideLabel error={error}>
      <Row gap={SPACE.xs}>
        <Text variant="item" style={styles.name}>
          {name}
        </Text>
        <AmountField
          control={control}
          name={path}
          fault={null}
          label={t('finance.charge.price', { name })}
          hideLabel
          aria-invalid={!!error}
          style={styles.price}
        />
        <IconButton
          icon={X}
          label={t('finance.charge.remove', { name })}
          onPress={onRemove}
          style={styles.remove}
        />
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  price: { width: '42%' },
  remove: { marginRight: -SPACE.md },
});
