import { parseAmount } from '@barbershop/rules/money';
import type { Service } from '@barbershop/rules/records';
import { newService } from '@barbershop/rules/schemas/services';
import { differences } from '@barbershop/sync/change';
import type { z } from 'zod';
import { useBook } from '@/src/hooks/useBook';
import { confirmDiscard } from '@/src/hooks/useLeaveGuard';
import { useZodForm, type ZodForm } from '@/src/hooks/useZodForm';
import { t } from '@/src/i18n';
import { toast, toastError } from '@/src/lib/toast';
import { typedNumber } from '@/src/lib/typed-number';
import { newId } from '@/src/services/device';
import { saveEdit } from '@/src/services/edit-record';

const schema = newService
  .pick({ name: true, price: true })
  .extend({ durationMin: typedNumber(newService.shape.durationMin) });

interface ServiceForm {
  form: ZodForm<z.input<typeof schema>, z.output<typeof schema>>;
  currency: string;
  saveService: () => void;
  toggleArchived: () => void;
  dismiss: () => void;
}

const setArchived = ({ id }: Service, archived: boolean): Promise<void> =>
  saveEdit({ table: 'services', id, patch: { archived } });

export function useServiceForm(
  service: Service | null,
  close: () => void,
): ServiceForm {
  const currency = useBook((book) => book.shop.currency);
  const form = useZodForm(schema, {
    name: service?.name ?? '',
    price: service?.price ?? '',
    durationMin: String(service?.durationMin ?? 30),
  });

  const saveService = form.submit(async (typed) => {
    const fields = {
      ...typed,
      price: parseAmount(typed.price, currency, 'price'),
    };
    await saveEdit(
      service
        ? {
            table: 'services',
            id: service.id,
            patch: differences(service, fields),
          }
        : { table: 'services', id: newId(), create: fields },
    );
    close();
  });

  const mayClose = async (): Promise<boolean> =>
    !form.dirty || confirmDiscard();

  async function toggleArchived(): Promise<void> {
    if (!service || !(await mayClose())) return;
    await setArchived(service, !service.archived);
    close();
    if (service.archived) return;
    const onPress = (): void =>
      void setArchived(service, false).catch(toastError);
    toast(t('services.wasArchived', { name: service.name }), {
      action: { label: t('services.undo'), onPress },
    });
  }

  return {
    form,
    currency,
    saveService,
    toggleArchived: () => toggleArchived().catch(toastError),
    dismiss: async () => (await mayClose()) && close(),
  };
}
