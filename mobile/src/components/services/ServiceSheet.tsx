import type { Service } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/common/Button';
import { FormField } from '@/src/components/common/FormField';
import { Segmented } from '@/src/components/common/Segmented';
import { Sheet } from '@/src/components/common/Sheet';
import { Text } from '@/src/components/common/Text';
import { useServiceForm } from '@/src/hooks/services/useServiceForm';

const USUAL_LENGTHS = ['15', '20', '30', '45', '60'].map((value) => ({
  value,
  label: value,
}));

interface Props {
  /** Null for a new one. */
  service: Service | null;
  onClose: () => void;
}

export function ServiceSheet({ service, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, currency, saveService, toggleArchived, dismiss } =
    useServiceForm(service, onClose);
  const { control } = form;
  const length = useController({ control, name: 'durationMin' }).field;
  return (
    <Sheet
      title={t(service ? 'services.editTitle' : 'services.newTitle')}
      onClose={dismiss}
      footer={
        <Button
          label={t('common.save')}
          busy={form.busy}
          onPress={saveService}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        label={t('services.name')}
        placeholder={t('services.nameExample')}
        autoFocus={!service}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('price')}
      />
      <FormField
        control={control}
        name="price"
        label={t('services.price')}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={saveService}
        trailing={
          <Text variant="strong" color="soft">
            {currency}
          </Text>
        }
      />
      <FormField
        control={control}
        name="durationMin"
        label={t('services.duration')}
        hint={service ? t('services.keepsBookings') : undefined}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={saveService}
      />
      <Segmented
        label={t('services.usualLengths')}
        options={USUAL_LENGTHS}
        value={length.value}
        onChange={length.onChange}
      />
      {service && (
        <Button
          small
          kind={service.archived ? 'secondary' : 'dangerGhost'}
          label={t(service.archived ? 'services.restore' : 'services.archive')}
          onPress={toggleArchived}
        />
      )}
    </Sheet>
  );
}
