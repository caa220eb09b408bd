import { useLayoutEffect, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useHoldTexts } from '@/src/hooks/texts/useHoldTexts';
import { useBook } from '@/src/hooks/useBook';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useZodForm } from '@/src/hooks/useZodForm';
import { catchSecondTap } from '@/src/lib/booking/second-tap';
import {
  chargeForm,
  paymentFrom,
  runningTotal,
  startingValues,
  type ChargeValues,
  type Running,
  type Sale,
} from '@/src/lib/charge-form';
import { haptics } from '@/src/lib/haptics';
import { currentBook, now, save } from '@/src/services/device';

type ChargeForm = Running & {
  control: Control<ChargeValues>;
  charge: () => void;
};

export function useChargeForm(paymentId: string, sale: Sale): ChargeForm {
  const currency = useBook((book) => book.shop.currency);
  const [initial] = useState(() => startingValues(currentBook(), sale));
  const { control, dirty, submit } = useZodForm(chargeForm, initial);
  const [items, discount, tip] = useWatch({
    control,
    name: ['items', 'discount', 'tip'],
  });
  useLeaveGuard(dirty);
  useHoldTexts();
  // Charge sits where "Complete & charge" was, and only the owner can void.
  useLayoutEffect(catchSecondTap, []);

  const charge = submit(async (values) => {
    // A second tap can arrive after the save and before the next frame.
    if (currentBook().payments.has(paymentId)) return;
    // The booking may have gone to another barber while the form was open.
    const memberId = sale.booking?.memberId ?? values.memberId;
    const create = paymentFrom({ ...values, memberId }, currency, now());
    await save([{ table: 'payments', id: paymentId, create }]);
    haptics.success();
  });

  return {
    control,
    charge,
    ...runningTotal({ items, discount, tip }, currency),
  };
}
