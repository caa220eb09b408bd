import { differences } from '@barbershop/sync/change';
import { useState } from 'react';
import { useBook } from '@/src/hooks/useBook';
import { useZodForm, type ZodForm } from '@/src/hooks/useZodForm';
import {
  type ParsedShop,
  shopForm,
  type ShopValues,
} from '@/src/lib/shop-form';
import { saveEdit } from '@/src/services/edit-record';
import { useLeaveAfterHours } from './useLeaveAfterHours';

interface ShopSettings {
  form: ZodForm<ShopValues, ParsedShop>;
  currencyFixed: boolean;
  saveShop: () => void;
}

export function useShopSettings(): ShopSettings {
  // The edit is measured against the shop as it was shown, not as it has since synced.
  const [shop] = useState(useBook((book) => book.shop));
  const currencyFixed = useBook((book) => book.payments.size > 0);
  const form = useZodForm(shopForm, {
    ...shop,
    reminderLeadHours: String(shop.reminderLeadHours),
  });
  const leave = useLeaveAfterHours(form.dirty);
  const saveShop = form.submit(async ({ displayName, bookable, ...edited }) => {
    const patch = differences(shop, edited);
    await saveEdit({ table: 'shops', id: shop.id, patch });
    leave('openingHours' in patch || 'timeZone' in patch);
  });
  return { form, currencyFixed, saveShop };
}
