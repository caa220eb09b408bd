import { LIMITS } from '@barbershop/rules/limits';
import type { Refusal } from '@barbershop/rules/refusal';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { type Control, useFieldArray, useFormState } from 'react-hook-form';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { Labelled } from '@/src/components/common/Labelled';
import { Sheet } from '@/src/components/common/Sheet';
import { t } from '@/src/i18n';
import type { ChargeValues } from '@/src/lib/charge-form';
import { ChargeItem } from './ChargeItem';
import { ServiceMenu } from './ServiceMenu';

interface Props {
  control: Control<ChargeValues>;
  fault: Refusal | null;
}

/** What is being paid for. Changing it leaves the booking as it was. */
export function ChargeItems({ control, fault }: Props): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const { errors } = useFormState({ control, name: 'items' });
  const [adding, setAdding] = useState(false);
  const menu = (
    <ServiceMenu
      onPick={(item) => {
        setAdding(false);
        append(item, { shouldFocus: item.price === '' });
      }}
    />
  );

  return (
    <Labelled
      label={t('finance.services')}
      error={errors.items?.message ?? errors.items?.root?.message}
    >
      {fields.length === 0 ? (
        menu
      ) : (
        <Card>
          {fields.map(({ id, name }, index) => (
            <ChargeItem
              key={id}
              {...{ control, index, name, fault }}
              onRemove={() => remove(index)}
            />
          ))}
          <Button
            small
            kind="secondary"
            icon={Plus}
            label={t('finance.charge.add')}
            disabled={fields.length >= LIMITS.itemsPerPayment}
            onPress={() => setAdding(true)}
          />
        </Card>
      )}
      {adding && (
        <Sheet title={t('finance.charge.add')} onClose={() => setAdding(false)}>
          {menu}
        </Sheet>
      )}
    </Labelled>
  );
}
