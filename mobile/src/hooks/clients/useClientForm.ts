import { differences } from '@barbershop/sync/change';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useHoldTexts } from '@/src/hooks/texts/useHoldTexts';
import { useBook } from '@/src/hooks/useBook';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useToday } from '@/src/hooks/useNow';
import { useZodForm } from '@/src/hooks/useZodForm';
import { catchSecondTap } from '@/src/lib/booking/second-tap';
import {
  clientFields,
  clientForm,
  clientValues,
  type ClientValues,
} from '@/src/lib/client-form';
import { haptics } from '@/src/lib/haptics';
import { currentBook, newId, save } from '@/src/services/device';

interface ClientForm {
  id: string;
  isNew: boolean;
  control: Control<ClientValues>;
  focusPhone: () => void;
  saveClient: () => void;
}

export function useClientForm(): ClientForm {
  const params = useLocalSearchParams<{ id?: string; searched?: string }>();
  const country = useBook((book) => book.shop.country);
  const today = useToday();
  const [id] = useState(() => params.id ?? newId());
  // Compared with the client as opened, so another phone's edits are not undone.
  const [opened] = useState(() => currentBook().clients.get(id));
  const { control, dirty, setFocus, submit } = useZodForm(
    clientForm,
    clientValues(opened, country, params.searched),
  );
  const leave = useLeaveGuard(dirty);
  useHoldTexts();

  const saveClient = submit(async (values) => {
    const fields = clientFields(values, country, today);
    if (params.id) {
      const patch = differences(opened ?? {}, fields);
      if (Object.keys(patch).length)
        await save([{ table: 'clients', id, patch }]);
      leave();
    } else if (!currentBook().clients.has(id)) {
      await save([{ table: 'clients', id, create: fields }]);
      leave(() => router.replace(`/client/${id}`));
    }
    catchSecondTap();
    haptics.success();
  });

  return {
    id,
    isNew: !params.id,
    control,
    focusPhone: () => setFocus('phone'),
    saveClient,
  };
}
