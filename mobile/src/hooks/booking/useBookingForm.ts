import type { Client } from '@barbershop/rules/records';
import type { Book } from '@barbershop/sync/book';
import { useEffect, useRef, useState } from 'react';
import { useFormState, type Control, type FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useHoldTexts } from '@/src/hooks/texts/useHoldTexts';
import { useBook } from '@/src/hooks/useBook';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { t } from '@/src/i18n';
import { planOf, type Plan } from '@/src/lib/booking/plan';
import { checkValues } from '@/src/lib/booking/schema';
import { usualServices } from '@/src/lib/booking/suggestions';
import type {
  BookingValues,
  FormRoute,
  Opening,
} from '@/src/lib/booking/values';
import { haptics } from '@/src/lib/haptics';
import { toastError } from '@/src/lib/toast';
import { saveBooking } from '@/src/services/booking';
import { currentBook } from '@/src/services/device';
import { useDraftedValues } from './useDraftedValues';

export type Part = 'client' | 'services' | 'slot' | 'series' | 'notes';

/** The part to scroll to. Each refusal is a new object, so each one scrolls. */
export type Fault = { part: Part } | null;

export interface BookingForm {
  route: FormRoute;
  book: Book;
  values: BookingValues;
  opening: Opening;
  plan: Plan;
  control: Control<BookingValues>;
  errors: FieldErrors<BookingValues>;
  fault: Fault;
  set: (changes: Partial<BookingValues>) => void;
  chooseClient: (client: Client) => void;
  save: (options?: { textSkipped?: boolean }) => void;
}

function faultInFields(errors: FieldErrors<BookingValues>): Fault {
  if (errors.clientId ?? errors.name ?? errors.phone) return { part: 'client' };
  return { part: errors.serviceIds ? 'services' : 'notes' };
}

function faultInPlan({ first, later }: Plan): Fault {
  if (first.problem) return { part: 'slot' };
  return later.some(({ problem }) => problem) ? { part: 'series' } : null;
}

export function useBookingForm(route: FormRoute): BookingForm {
  const { fields, values, opening, refusal } = useDraftedValues(route);
  const { control } = fields;
  const { errors } = useFormState({ control });
  // While the form slides away it must not see its own booking as being in the way.
  const bookAtSave = useRef<Book | null>(null);
  const book = useBook((live) => bookAtSave.current ?? live);
  const plan = planOf(book, values, opening);
  const [fault, setFault] = useState(refusal ? faultInPlan(plan) : null);
  const saving = useRef(false);
  const leave = useLeaveGuard(
    values.notes !== opening.initial.notes ||
      values.remedies.length > 0 ||
      (values.newClient && values.name + values.phone !== ''),
  );
  useHoldTexts();

  // A taken slot explains itself in the form; any other refusal needs saying.
  const [unexplained] = useState(fault ? undefined : refusal);
  useEffect(() => {
    if (unexplained) toastError(unexplained);
  }, [unexplained]);

  const set: BookingForm['set'] = (changes) => {
    for (const key of Object.keys(changes) as (keyof BookingValues)[]) {
      fields.setValue(key, changes[key] ?? null);
      if (errors[key]) fields.clearErrors(key);
    }
  };

  const refuse = (found: Fault): void => {
    saving.current = false;
    haptics.refuse();
    bookAtSave.current = null;
    setFault(found);
  };

  const submit = (clean: BookingValues, textSkipped: boolean): void => {
    const latest = currentBook();
    const checked = planOf(latest, clean, opening);
    const taken = faultInPlan(checked);
    Keyboard.dismiss();
    if (taken) return refuse(taken);
    if (opening.mode === 'move' && !checked.asksForSlot) {
      toastError(t('booking.move.unchanged'));
      return refuse(null);
    }
    bookAtSave.current = latest;
    const draft = { route, opening, values: fields.getValues() };
    saveBooking({ draft, clean, plan: checked, textSkipped, leave }).catch(
      (error: unknown) => {
        toastError(error);
        refuse(null);
      },
    );
  };

  return {
    route,
    book,
    values,
    opening,
    plan,
    control,
    errors,
    fault,
    set,
    chooseClient(client) {
      Keyboard.dismiss();
      haptics.tick();
      set({
        clientId: client.id,
        newClient: false,
        ...(!values.servicesChosen && {
          serviceIds: usualServices(book, client),
        }),
      });
    },
    save({ textSkipped = false } = {}) {
      if (saving.current) return;
      saving.current = true;
      const checked = checkValues(currentBook(), fields.getValues(), opening);
      // A sound form skips the library's submit, which renders it once more.
      if (!Object.keys(checked.errors).length)
        return submit(checked.values as BookingValues, textSkipped);
      void fields.handleSubmit(
        () => refuse(null),
        (found) => refuse(faultInFields(found)),
      )();
    },
  };
}
